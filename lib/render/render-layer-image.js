import {
  assertImageSize,
  getContainerMatrix,
  getSpreadBounds,
  locatePage,
} from '../document';
import {
  createScale,
  getGridCells,
  intersectBounds,
  multiplyMatrices,
  roundBoundsOut,
  scaleBounds,
  toRect,
  transformBounds,
} from '../geometry';
import {SurfaceTarget, drawItems} from './compositor';
import {runRenderTask} from './render-image';
import {TRANSPARENT} from './skia';

const REGION_SIZE = 1024;

/** Returns what a layer covers with its effects, within its spread, or null if it shows nothing. */
export function getVisibleLayerBounds({document, scene}, layerId) {
  const layer = document.layers.get(layerId);
  const bounds = layer && scene.getBounds(layerId);
  return bounds
    ? intersectBounds(
        transformBounds(getContainerMatrix(document, layer), bounds),
        getSpreadBounds(locatePage(document, layer.pageId).spread),
      )
    : null;
}

function* drawLayerRegions(
  context,
  canvas,
  {layerId, matrix, pixelBounds, overrides, pageIndex, getDisplayOpacity},
) {
  const {document} = context;
  const layer = document.layers.get(layerId);
  canvas.clear(TRANSPARENT);
  if (!layer) return;
  const item = {
    layer: {...layer, opacity: 1, blendMode: 'normal', ...overrides},
    parentMatrix: multiplyMatrices(matrix, getContainerMatrix(document, layer)),
    pageIndex: pageIndex ?? locatePage(document, layer.pageId).pageIndex,
  };
  const createTarget = (bounds) => new SurfaceTarget(context, bounds);
  for (const cell of getGridCells(pixelBounds, REGION_SIZE)) {
    const target = createTarget(intersectBounds(cell.bounds, pixelBounds));
    try {
      yield* drawItems({context, createTarget, getDisplayOpacity}, target, [
        item,
      ]);
      const image = target.readImage();
      canvas.drawImage(
        image,
        target.bounds.minX - pixelBounds.minX,
        target.bounds.minY - pixelBounds.minY,
      );
      image.dispose();
    } finally {
      target.dispose();
    }
  }
}

/** Resolves to the image of one layer within `pixelBounds`. `matrix` maps its spread to pixels. */
export async function renderLayerRegion(
  context,
  layerId,
  {signal, ...options},
) {
  const {width, height} = toRect(options.pixelBounds);
  assertImageSize(width, height);
  const surface = context.graphics.createRasterSurface(width, height);
  try {
    await runRenderTask(
      context,
      () =>
        drawLayerRegions(context, surface.getCanvas(), {layerId, ...options}),
      signal,
    );
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/**
 * Renders one layer alone, with its masks, effects and clipped layers, at full opacity. Resolves
 * to `{image, bounds}` with bounds in spread coordinates, or to null if the layer shows nothing.
 * `overrides` replaces fields of the layer, as in `{effects: [], maskId: null}`. For a layer of a
 * master page, `pageIndex` is the page that shows it.
 */
export async function renderLayerImage(
  context,
  layerId,
  {scale = 1, overrides, pageIndex, signal} = {},
) {
  const bounds = getVisibleLayerBounds(context, layerId);
  if (!bounds) return null;
  const pixelBounds = roundBoundsOut(scaleBounds(bounds, scale));
  const {width, height} = toRect(pixelBounds);
  if (width * height === 0) return null;
  return {
    image: await renderLayerRegion(context, layerId, {
      matrix: createScale(scale),
      pixelBounds,
      overrides,
      pageIndex,
      signal,
    }),
    bounds: scaleBounds(pixelBounds, 1 / scale),
  };
}
