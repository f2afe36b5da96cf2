import {
  convertColor,
  createColor,
  getPressColor,
  resolveColor,
} from '../../color';
import {
  RenderContext,
  createImageFromPixels,
  decodeImageAsset,
  getMaskItems,
  getTextEngine,
  readImagePixels,
} from '../../render';
import {IDENTITY_MATRIX} from '../../geometry';
import {runTask} from '../../runtime';
import {readInkSamples} from '../raster/ink-images';
import {forEachPixelRange} from './pixel-ranges';

// The compositor has three color channels, so exact inks take two passes. A plate shows the paper
// that its inks leave uncovered: `inkIndexes` gives the ink of its red, green and blue.
const PLATES = [
  {name: 'cmy', inkIndexes: [0, 1, 2]},
  {name: 'k', inkIndexes: [3, 3, 3]},
];
const COLORED_OPERATION_TYPES = ['brush', 'erase', 'fill', 'gradient'];

function createPlateAsset(asset, {name}) {
  return {
    ...asset,
    id: `${asset.id}/${name}`,
    storedPath: `cache/${asset.id}/${name}.png`,
  };
}

/** Draws the document of `context` with each color replaced by its inks on one plate. */
class PlateContext extends RenderContext {
  constructor(context, plate) {
    const {services, document, assetStore, colorTransforms} = context;
    const assets = new Map(
      [...document.assets].map(([id, asset]) => [
        id,
        asset.inkAssetId ? createPlateAsset(asset, plate) : asset,
      ]),
    );
    // The profile is part of the key of stored paint tiles, which a plate must not share.
    const iccProfile = `${document.iccProfile}/${plate.name}`;
    super({
      services,
      assetStore,
      colorTransforms,
      document: {...document, assets, iccProfile},
    });
    this.plate = plate;
    this.scene = context.scene;
    getTextEngine(this).reuseLayouts(getTextEngine(context));
  }

  getDisplayColor(color) {
    const {colorTransforms} = this;
    const pressColor = getPressColor(
      resolveColor(color, this.document.swatches),
      colorTransforms,
    );
    const {components, alpha} = convertColor(
      pressColor,
      'cmyk',
      colorTransforms,
    );
    return createColor(
      'rgb',
      this.plate.inkIndexes.map((index) => 1 - components[index]),
      alpha,
    );
  }
}

function listImageAssets({assets}, {params}) {
  return Object.keys(params)
    .filter((key) => /assetId$/i.test(key) && params[key])
    .map((key) => assets.get(params[key]));
}

/** Returns whether the plates can draw `layer`: it has no RGB pixels, and computes nothing from RGB values. */
export function hasExactInks(document, layer) {
  const masks = getMaskItems(document, {layer, parentMatrix: IDENTITY_MATRIX});
  return (
    layer.type !== 'adjustment' &&
    [layer, ...layer.effects].every(({blendMode}) =>
      ['normal', 'passThrough', 'multiply'].includes(blendMode),
    ) &&
    masks.every((mask) => mask.layer.maskSettings.mode === 'alpha') &&
    listImageAssets(document, layer).every(({inkAssetId}) => inkAssetId) &&
    [...(layer.payload?.operations?.values() ?? [])].every(({type}) =>
      COLORED_OPERATION_TYPES.includes(type),
    )
  );
}

/** A task that returns the CMYK bytes of the RGBA pixels of both plates. */
export function* combinePlates([cmyPixels, blackPixels]) {
  const cmyWords = new Int32Array(
    cmyPixels.buffer,
    cmyPixels.byteOffset,
    cmyPixels.length / 4,
  );
  const inkWords = new Int32Array(cmyWords.length);
  yield* forEachPixelRange(inkWords.length, (start, end) => {
    for (let index = start; index < end; index += 1) {
      inkWords[index] = ~(
        (cmyWords[index] & 0xffffff) |
        (blackPixels[4 * index] << 24)
      );
    }
  });
  return new Uint8Array(inkWords.buffer);
}

async function writePlateImages(context, asset, signal) {
  const {Skia, document, fileSystem, assetStore} = context;
  const paths = PLATES.map((plate) =>
    assetStore.getAssetPath(createPlateAsset(asset, plate)),
  );
  if (await fileSystem.exists(paths[paths.length - 1])) return;
  const inks = await readInkSamples(
    assetStore,
    document.assets.get(asset.inkAssetId),
    signal,
  );
  const displayImage = await decodeImageAsset(context, asset);
  const pixels = readImagePixels(displayImage);
  displayImage.dispose();
  await fileSystem.makeDirectory(assetStore.getCachePath(asset.id));
  for (const [plateIndex, path] of paths.entries()) {
    const [red, green, blue] = PLATES[plateIndex].inkIndexes;
    const copyInks = (start, end) => {
      for (let offset = 4 * start; offset < 4 * end; offset += 4) {
        pixels[offset] = ~inks[offset + red];
        pixels[offset + 1] = ~inks[offset + green];
        pixels[offset + 2] = ~inks[offset + blue];
      }
    };
    await runTask(forEachPixelRange(pixels.length / 4, copyInks), signal);
    const image = createImageFromPixels(Skia, {...asset, pixels});
    await fileSystem
      .writeImage(`${path}.tmp`, image)
      .finally(() => image.dispose());
    await fileSystem.remove(path);
    await fileSystem.move(`${path}.tmp`, path);
  }
}

function createPlateContexts(context) {
  const contexts = PLATES.map((plate) => new PlateContext(context, plate));
  return {
    contexts,
    dispose: () => contexts.forEach((plateContext) => plateContext.dispose()),
  };
}

/** Resolves to the render context of each plate, ready to draw `layers`, for which hasExactInks holds. */
export async function loadPlateContexts(context, layers, signal) {
  for (const asset of layers.flatMap((layer) =>
    listImageAssets(context.document, layer),
  )) {
    await writePlateImages(context, asset, signal);
  }
  return context.getResource(createPlateContexts).contexts;
}
