import {createFragment, locatePage} from '../../../document';
import {createBounds, transformBounds} from '../../../geometry';
import {FILTERS, getItemMatrix} from '../../../render';
import {hasExactInks, loadPlateContexts} from '../../common/ink-plates';
import {
  addAlphaImage,
  addPlateImage,
  addRgbImage,
  placeImage,
  takeBitmap,
} from './image-objects';
import {transformContent} from './syntax';
import {writeInvisibleText} from './write-text';

/** The pixels of a layer are written once, except for master text, which can hold the page number. */
function getRasterKey({layer, pageIndex}, key, {context, rasterizer}) {
  const variesByPage =
    locatePage(context.document, layer.pageId).spread.isMaster &&
    rasterizer.listDrawnLayers(layer).some(({type}) => type === 'text');
  return [layer.id, key, variesByPage ? pageIndex : ''].join();
}

/** Resolves to the operator that masks by the alpha of a layer under `overrides`, or to '' if that shows nothing. */
export function writeCoverageMask(item, {key, overrides}, exporter) {
  return exporter.writeOnce(getRasterKey(item, key, exporter), async () => {
    const raster = await exporter.rasterizer.renderLayer(item.layer, {
      overrides,
      pageIndex: item.pageIndex,
    });
    if (!raster) return '';
    const image = await addAlphaImage(takeBitmap(raster.image), exporter);
    const bounds = transformBounds(
      raster.matrix,
      createBounds(0, 0, image.width, image.height),
    );
    return exporter.writer.formatLuminosityMask(
      placeImage(image, raster.matrix),
      bounds,
    );
  });
}

function reportSpotColors(layer, {context, options, rasterizer}) {
  const {document} = context;
  const hasSpot = ({swatches}) =>
    [...swatches.values()].some(({isSpot}) => isSpot);
  if (
    options.isPrint &&
    hasSpot(document) &&
    hasSpot(createFragment(document, [layer.id]).resources)
  ) {
    rasterizer.report.push({
      message: 'A spot color in a layer of pixels prints with process inks.',
      layerId: layer.id,
    });
  }
}

async function writeLayerPixels({layer, pageIndex}, overrides, exporter) {
  const {context, options, rasterizer, signal} = exporter;
  const [, ...innerLayers] = rasterizer.listDrawnLayers(layer);
  const layers = [
    {...layer, ...overrides, blendMode: 'normal'},
    ...innerLayers,
  ];
  const keepsInks =
    options.isPrint &&
    context.document.colorMode === 'CMYK' &&
    layers.every((drawnLayer) => hasExactInks(context.document, drawnLayer));
  const bitmaps = [];
  let raster;
  for (const renderContext of keepsInks
    ? await loadPlateContexts(context, layers, signal)
    : [context]) {
    raster = await rasterizer.renderLayer(layer, {
      context: renderContext,
      overrides,
      pageIndex,
    });
    if (!raster) return '';
    bitmaps.push(takeBitmap(raster.image));
  }
  rasterizer.reportRasterization(layer);
  reportSpotColors(layer, exporter);
  return placeImage(
    await (keepsInks
      ? addPlateImage(bitmaps, exporter)
      : addRgbImage(bitmaps[0], exporter)),
    raster.matrix,
  );
}

/** People blur or pixelate text to hide it, so such text must not stay searchable. */
function canObscureText({type, params, effects}) {
  return (
    (type === 'adjustment' && params.kind in FILTERS) ||
    effects.some((effect) => effect.type === 'blur' && effect.isEnabled)
  );
}

async function writeNestedText(items, exporter) {
  let content = '';
  for (const item of items) {
    const bounds = exporter.getLocalBounds(getItemMatrix(item));
    if (!bounds) continue;
    const text = await (item.layer.type === 'text'
      ? writeInvisibleText(item, bounds, exporter)
      : writeNestedText(exporter.getChildItems(item), exporter));
    content += transformContent(item.layer.transform, text);
    content += await writeNestedText(exporter.getClippedItems(item), exporter);
  }
  return content;
}

function isTextLegible(items, {rasterizer}) {
  return !items.some(({layer}) =>
    rasterizer.listDrawnLayers(layer).some(canObscureText),
  );
}

/** Resolves to the pixels of an item under `overrides`, in its container. Its text stays searchable. */
export async function writeRasterizedItem(item, overrides, exporter) {
  const pixels = await exporter.writeOnce(
    getRasterKey(item, 'content', exporter),
    () => writeLayerPixels(item, overrides, exporter),
  );
  return (
    pixels +
    (isTextLegible([item], exporter)
      ? await writeNestedText([item], exporter)
      : '')
  );
}

/** Like writeRasterizedItem, for the result of splitRegion. */
export async function writeBackdrop({backdrop, mergedItems}, exporter) {
  if (!backdrop) return '';
  mergedItems.forEach(({layer}) => reportSpotColors(layer, exporter));
  let content = placeImage(
    await addRgbImage(takeBitmap(backdrop.image), exporter),
    backdrop.matrix,
  );
  for (const item of isTextLegible(mergedItems, exporter) ? mergedItems : []) {
    content += transformContent(
      item.parentMatrix,
      await writeNestedText([item], exporter),
    );
  }
  return content;
}
