import {getLayerMatrix, getSpreadBounds, locatePage} from '../../document';
import {
  createScale,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  roundBoundsOut,
  scaleBounds,
  toRect,
  transformBounds,
} from '../../geometry';
import {SurfaceTarget, renderRegion} from '../compositor';
import {getLayerType} from '../layer-types';
import {readImagePixels} from '../skia';

// Pixel bounds here are layer coordinates times `scale`.

/** Returns the bounds of a layer's spread in the coordinates of the layer. */
export function getPaintableBounds(document, layerId) {
  const {spread} = locatePage(document, document.layers.get(layerId).pageId);
  return transformBounds(
    invertMatrix(getLayerMatrix(document, layerId)),
    getSpreadBounds(spread),
  );
}

/** Returns `{scale, pixelBounds}` for `bounds`, at the highest power of two up to 1 that fits `maxPixelCount`. */
export function fitPixelGrid(bounds, maxPixelCount) {
  const {width, height} = toRect(bounds);
  const scale = Math.min(
    1,
    2 ** Math.floor(Math.log2(maxPixelCount / (width * height)) / 2),
  );
  return {scale, pixelBounds: roundBoundsOut(scaleBounds(bounds, scale))};
}

/** A task that returns an image of a pixel layer's own pixels, which the caller owns. */
export function* sampleLayer(context, {layerId, scale, pixelBounds}) {
  const layer = context.document.layers.get(layerId);
  const target = new SurfaceTarget(context, pixelBounds);
  try {
    const canvas = target.getCanvas();
    const saveCount = canvas.save();
    canvas.scale(scale, scale);
    yield* getLayerType(layer).draw(canvas, layer, {
      context,
      scale,
      bounds: scaleBounds(pixelBounds, 1 / scale),
    });
    canvas.restoreToCount(saveCount);
    return target.readImage();
  } finally {
    target.dispose();
  }
}

/** Like sampleLayer, for all layers of its spread, at `offset` from `pixelBounds`. The result is null where nothing is drawn. */
export function sampleAllLayers(
  context,
  {layerId, scale, pixelBounds, offset = {x: 0, y: 0}, ...passOptions},
) {
  const {document} = context;
  return renderRegion(context, {
    ...passOptions,
    spread: locatePage(document, document.layers.get(layerId).pageId).spread,
    matrix: multiplyMatrices(
      createScale(scale),
      createTranslation(-offset.x, -offset.y),
      invertMatrix(getLayerMatrix(document, layerId)),
    ),
    bounds: pixelBounds,
  });
}

/** Returns the straight RGBA bytes of a sampled image, and disposes it. */
export function takeSampledPixels(image, pixelBounds) {
  const {width, height} = toRect(pixelBounds);
  const pixels = image
    ? readImagePixels(image)
    : new Uint8Array(4 * width * height);
  image?.dispose();
  return pixels;
}
