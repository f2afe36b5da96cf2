import {createDocument, createPixelLayer, getSpreads} from '../../document';
import {
  createBounds,
  createScale,
  createTranslation,
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  toRect,
} from '../../geometry';
import {
  createRenderContext,
  getRasterSize,
  renderSpreadImage,
} from '../../render';
import {waitForResult} from '../../runtime';
import {appendNode, createGroupNode, createLayerNode} from './layer-nodes';

const MIN_PIXELS_PER_UNIT = 2;
// An icon is usually shown much larger than its declared size.
const MIN_PAGE_PIXEL_SIZE = 1024;
const MAX_RASTER_SIZE = 2048;
const MAX_TOTAL_PIXEL_COUNT = 48e6;

/**
 * The pixels that cover a region. `matrix` maps user space to them.
 * @typedef {{width: number, height: number, pixelBounds: Bounds, matrix: Matrix}} RasterFrame
 */

/** `imageCount` is the number of images of this size that are in memory at once. */
export function createRasterFrame(
  {matrix, pageSize},
  bounds,
  {imageCount = 1} = {},
) {
  const rect = toRect(bounds);
  const pageScale = Math.max(
    MIN_PIXELS_PER_UNIT,
    MIN_PAGE_PIXEL_SIZE / pageSize,
  );
  const scale = Math.min(
    pageScale * getMatrixScale(matrix),
    MAX_RASTER_SIZE / Math.max(rect.width, rect.height),
    Math.sqrt(MAX_TOTAL_PIXEL_COUNT / (imageCount * rect.width * rect.height)),
  );
  const {width, height} = getRasterSize(bounds, scale);
  return {
    width,
    height,
    pixelBounds: createBounds(0, 0, width, height),
    matrix: multiplyMatrices(
      createScale(width / rect.width, height / rect.height),
      createTranslation(-rect.x, -rect.y),
    ),
  };
}

/** A task that returns the image of `node`, which the caller owns. */
export function* renderNode(
  {document: importedDocument, services, assetStore, signal},
  node,
  frame,
) {
  const {pages, layers, stories} = createDocument({
    width: frame.width,
    height: frame.height,
  });
  const document = {...importedDocument, pages, layers, stories};
  appendNode(document, createGroupNode([node], {transform: frame.matrix}));
  const context = yield* waitForResult(
    createRenderContext({services, document, assetStore}),
  );
  return yield* waitForResult(
    renderSpreadImage(context, {
      spread: getSpreads(document)[0],
      bounds: frame.pixelBounds,
      signal,
    }).finally(() => context.dispose()),
  );
}

/** A task that stores and disposes `image`, and returns its pixel layer in user space. */
export function* storeRasterNode({document, assetStore}, image, frame) {
  const asset = yield* waitForResult(
    assetStore.writeImage(image).finally(() => image.dispose()),
  );
  document.assets.set(asset.id, asset);
  return createLayerNode(
    createPixelLayer({
      baseAssetId: asset.id,
      transform: invertMatrix(frame.matrix),
    }),
    {bounds: frame.pixelBounds},
  );
}
