import {assertImageSize} from '../document';
import {
  createBounds,
  createScale,
  createTranslation,
  getGridCells,
  intersectBounds,
  multiplyMatrices,
  toRect,
} from '../geometry';
import {CancellationError, runTask, throwIfCancelled} from '../runtime';
import {renderRegion} from './compositor';
import {TRANSPARENT} from './skia';

const REGION_SIZE = 1024;
const PREVIEW_POLL_INTERVAL_MS = 100;

/** Runs the task from `createTask()`, and starts it again if the document changes meanwhile. */
export async function runRenderTask(context, createTask, signal) {
  for (;;) {
    const {document} = context;
    const restartSignal = {
      get aborted() {
        return (
          signal?.aborted || context.isDisposed || context.document !== document
        );
      },
    };
    try {
      return await runTask(createTask(), restartSignal);
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    }
    // A drag changes the document every frame, so a restart would not finish before its end.
    do {
      await new Promise((resolve) => {
        setTimeout(resolve, PREVIEW_POLL_INTERVAL_MS);
      });
      throwIfCancelled({aborted: signal?.aborted || context.isDisposed});
    } while (context.isPreview);
  }
}

/** Returns the pixel size of `bounds` at `scale`, which is at least 1 × 1. */
export function getRasterSize(bounds, scale) {
  const {width, height} = toRect(bounds);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Renders `bounds` of a spread to a raster image of any size, which the caller owns.
 * `backgroundColor` is a CSS color. The remaining options are those of compositeRegion.
 */
export async function renderSpreadImage(
  context,
  {spread, bounds, scale = 1, backgroundColor, signal, onProgress, ...options},
) {
  const {width, height} = getRasterSize(bounds, scale);
  assertImageSize(width, height);
  const rect = toRect(bounds);
  const matrix = multiplyMatrices(
    createScale(width / rect.width, height / rect.height),
    createTranslation(-rect.x, -rect.y),
  );
  const imageBounds = createBounds(0, 0, width, height);
  const regions = getGridCells(imageBounds, REGION_SIZE).map((cell) =>
    intersectBounds(cell.bounds, imageBounds),
  );

  function* assembleRegions(canvas) {
    canvas.clear(
      backgroundColor ? context.Skia.Color(backgroundColor) : TRANSPARENT,
    );
    for (const [index, region] of regions.entries()) {
      const image = yield* renderRegion(context, {
        ...options,
        spread,
        matrix,
        bounds: region,
      });
      if (image) {
        canvas.drawImage(image, region.minX, region.minY);
        image.dispose();
      }
      onProgress?.((index + 1) / regions.length);
    }
  }

  const surface = context.graphics.createRasterSurface(width, height);
  try {
    await runRenderTask(
      context,
      () => assembleRegions(surface.getCanvas()),
      signal,
    );
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Renders a spread on white, without bleed, with `maxSize` pixels on its long side. */
export function renderSpreadThumbnail(context, spread, {maxSize, signal}) {
  return renderSpreadImage(context, {
    spread,
    bounds: createBounds(0, 0, spread.width, spread.height),
    scale: maxSize / Math.max(spread.width, spread.height),
    backgroundColor: 'white',
    signal,
    onLayerError: (layer, error) => console.error(error),
  });
}
