import {MAX_IMAGE_MEGAPIXELS} from '../../../document';
import {
  expandBounds,
  getMatrixScale,
  intersectBounds,
  roundBoundsOut,
  toRect,
  transformBounds,
} from '../../../geometry';
import {
  SurfaceTarget,
  bakeSeparationTable,
  createSeparationShader,
  drawItems,
  drawMaskedContent,
  drawWithEffects,
  getEffectMargin,
  getItemMatrix,
  getPaddedBounds,
  readImagePixels,
} from '../../../render';
import {waitForResult} from '../../../runtime';
import {hasExactInks, loadPlateContexts} from '../../common/ink-plates';
import {encodePlanes} from './encode-planes';

/**
 * The content of a layer. `colors` has one EncodedPlane for each channel of the file's color mode.
 * @typedef {{bounds: Bounds, colors: EncodedPlane[], alpha: EncodedPlane}} LayerPixels
 */

export const MAX_PSD_SIZE_PX = 30000;
const MAX_OVERHANG_RATIO = 4;

/** Returns the pixels to store for content within `bounds`. What lies off the canvas is kept, unless it is very large. */
export function getStoredBounds({canvasBounds}, bounds) {
  const pixelBounds = roundBoundsOut(bounds);
  const {width, height} = toRect(pixelBounds);
  const maxPixelCount = Math.min(
    MAX_IMAGE_MEGAPIXELS * 1e6,
    MAX_OVERHANG_RATIO * canvasBounds.maxX * canvasBounds.maxY,
  );
  const isKeptWhole =
    width * height <= maxPixelCount &&
    Math.max(width, height) <= MAX_PSD_SIZE_PX;
  const storedBounds = isKeptWhole
    ? pixelBounds
    : intersectBounds(pixelBounds, canvasBounds);
  return storedBounds?.maxX > storedBounds?.minX &&
    storedBounds.maxY > storedBounds.minY
    ? storedBounds
    : null;
}

/** A task that returns the RGBA bytes within `bounds` of what the task `draw(pass, target)` composites. */
export function* renderTile(context, {bounds, paddedBounds = bounds}, draw) {
  const createTarget = (targetBounds) =>
    new SurfaceTarget(context, targetBounds);
  const target = createTarget(paddedBounds);
  try {
    yield* draw({context, createTarget}, target);
    return readImagePixels(target.scope.add(target.readImage()), {
      ...toRect(bounds),
      x: bounds.minX - paddedBounds.minX,
      y: bounds.minY - paddedBounds.minY,
    });
  } finally {
    target.dispose();
  }
}

/** A task that returns the image of each ink plate. Without `isExact`, RGB goes through the press profile. */
function* renderPlateTiles(exporter, tile, draw, isExact) {
  const {context, plateContexts} = exporter;
  if (!isExact)
    exporter.separationTable ??= yield* bakeSeparationTable(
      context.colorTransforms,
    );
  const images = [];
  for (const plateContext of plateContexts) {
    const separation = {
      table: exporter.separationTable,
      inkIndexes: plateContext.plate.inkIndexes,
    };
    images.push(
      yield* renderTile(
        isExact ? plateContext : context,
        tile,
        function* drawPlate(pass, target) {
          yield* draw(pass, target);
          if (!isExact)
            target.setShader(
              createSeparationShader(context, target.getShader(), separation),
            );
        },
      ),
    );
  }
  return images;
}

/** A plate shows the paper that its inks leave uncovered, which is also what a PSD stores. */
function* encodePixels(exporter, {bounds, isExact = false, padBounds}, draw) {
  const planes = yield* encodePlanes(
    bounds,
    function* renderImages(tileBounds) {
      const tile = {bounds: tileBounds, paddedBounds: padBounds?.(tileBounds)};
      return exporter.isCmyk
        ? yield* renderPlateTiles(exporter, tile, draw, isExact)
        : [yield* renderTile(exporter.context, tile, draw)];
    },
  );
  return {
    bounds,
    colors: [...planes.slice(0, 3), ...planes.slice(4, 5)],
    alpha: planes[3],
  };
}

/** A task that returns the LayerPixels of an item with its masks and effects, even if it is hidden, or null if it is empty. */
export function* renderItemPixels(exporter, item) {
  const {context, isCmyk, signal} = exporter;
  const {layer, parentMatrix} = item;
  const contentBounds = context.scene.getContentBounds(layer);
  const margin = getEffectMargin(layer.effects) * getMatrixScale(parentMatrix);
  const bounds =
    contentBounds &&
    getStoredBounds(
      exporter,
      expandBounds(transformBounds(getItemMatrix(item), contentBounds), margin),
    );
  if (!bounds) return null;
  const isExact =
    isCmyk && layer.type !== 'group' && hasExactInks(context.document, layer);
  if (isExact)
    yield* waitForResult(loadPlateContexts(context, [layer], signal));
  return yield* encodePixels(exporter, {bounds, isExact}, (pass, target) => {
    const drawContent = (canvas, drawnBounds) =>
      drawMaskedContent(pass, canvas, item, drawnBounds);
    return layer.effects.length > 0
      ? drawWithEffects(
          pass,
          target,
          {item, bounds: target.bounds, blendMode: 'normal', opacity: 1},
          drawContent,
        )
      : drawContent(target.getCanvas(), target.bounds);
  });
}

/** A task that returns the LayerPixels of `items` composited over the whole canvas, without the layers in `omittedIds`. */
export function renderStackPixels(exporter, items, omittedIds) {
  const {context, spread, matrix, canvasBounds} = exporter;
  const getDisplayOpacity = ({id}) => (omittedIds.includes(id) ? 0 : 1);
  return encodePixels(
    exporter,
    {
      bounds: canvasBounds,
      padBounds: (bounds) => getPaddedBounds(context, spread, {matrix, bounds}),
    },
    (pass, target) => drawItems({...pass, getDisplayOpacity}, target, items),
  );
}
