import {isLayerShown} from '../document';
import {
  containsPoint,
  createBounds,
  createScale,
  createTranslation,
  expandBounds,
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../geometry';
import {runTaskSync} from '../runtime';
import {
  PictureTarget,
  drawMaskedContent,
  findChildItems,
  findSpreadItems,
  getItemMatrix,
} from './compositor';
import {getLayerFrame} from './scene/frames';
import {drawRasterImage, readImagePixels} from './skia';

const MIN_HIT_ALPHA = 16;

/** A text frame or an empty image frame is hit anywhere inside, although it draws little there. */
function isHitByFrame({type, params}) {
  return type === 'text' || (type === 'image' && !params.assetId);
}

function isInsideFrame(context, item, {center, radius}) {
  const matrix = getItemMatrix(item);
  const frame = getLayerFrame(context, item.layer);
  return (
    frame &&
    containsPoint(
      expandBounds(frame, radius / getMatrixScale(matrix)),
      transformPoint(invertMatrix(matrix), center),
    )
  );
}

/** Content that is still loading counts as a hit. */
function drawsPixels(context, item, {bounds}) {
  const pass = {
    context,
    isLive: true,
    createTarget: (targetBounds) => new PictureTarget(context, targetBounds),
  };
  let isLoading = false;
  const image = drawRasterImage(
    context.graphics,
    {width: bounds.maxX, height: bounds.maxY},
    (canvas) =>
      runTaskSync(drawMaskedContent(pass, canvas, item, bounds), (promise) => {
        isLoading = true;
        promise.catch(console.error);
      }),
  );
  const pixels = readImagePixels(image);
  image.dispose();
  for (let offset = 3; offset < pixels.length; offset += 4) {
    if (pixels[offset] >= MIN_HIT_ALPHA) return true;
  }
  return isLoading;
}

function findHitInItem(context, item, probe) {
  const {layer} = item;
  if (
    layer.locked ||
    !isLayerShown(context.document, layer) ||
    layer.type === 'adjustment'
  ) {
    return null;
  }
  if (layer.type !== 'group') {
    return (isHitByFrame(layer) ? isInsideFrame : drawsPixels)(
      context,
      item,
      probe,
    )
      ? layer
      : null;
  }
  return layer.maskId && !drawsPixels(context, item, probe)
    ? null
    : findHitInItems(
        context,
        findChildItems(context, item, probe.bounds),
        probe,
      );
}

function findHitInItems(context, items, probe) {
  const {document, scene} = context;
  for (let index = items.length - 1; index >= 0; index -= 1) {
    const item = items[index];
    const clippedIds =
      item.layer.type === 'adjustment'
        ? null
        : scene.getStackIndex().clippedIds.get(item.layer.id);
    const clippedItems =
      clippedIds && drawsPixels(context, item, probe)
        ? clippedIds.map((id) => ({...item, layer: document.layers.get(id)}))
        : [];
    const layer =
      findHitInItems(context, clippedItems, probe) ??
      findHitInItem(context, item, probe);
    if (layer) return layer;
  }
  return null;
}

/**
 * Returns the topmost visible, unlocked layer that draws within `tolerance` of `point`, or null.
 * It is never a group. Lengths are in spread coordinates. `scale` should be that of the canvas,
 * so that the test uses the images and tiles that are already cached.
 */
export function hitTestSpread(context, spread, {point, tolerance, scale}) {
  const radius = Math.max(1, Math.round(tolerance * scale));
  const bounds = createBounds(0, 0, 2 * radius, 2 * radius);
  const matrix = multiplyMatrices(
    createTranslation(radius, radius),
    createScale(scale),
    createTranslation(-point.x, -point.y),
  );
  const {pageItems} = findSpreadItems(context, spread, {matrix, bounds});
  return findHitInItems(context, pageItems, {
    bounds,
    radius,
    center: {x: radius, y: radius},
  });
}
