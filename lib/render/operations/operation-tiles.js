import {
  createTranslation,
  expandBounds,
  getGridCells,
  intersectBounds,
  roundBoundsOut,
  scaleBounds,
  uniteBounds,
} from '../../geometry';
import {areArraysEqual} from '../../runtime';
import {SurfaceTarget} from '../compositor/render-targets';
import {
  TRANSPARENT,
  clipToBounds,
  createImageShader,
  fillBounds,
} from '../skia';
import {
  drawOperations,
  getOperationBounds,
  getOperationIndex,
  replayOperations,
} from './replay';
import {createStoredTiles} from './stored-tiles';

// With a gutter of 1 px on each side, a tile fills a 512 px surface.
const TILE_SIZE = 510;
const TILE_GUTTER = 1;
// A tile is magnified by up to 2 ** 0.25 before the next level is used.
const LEVEL_BIAS = 0.25;

function getChangedBounds(context, previousOperations, operations) {
  const previousSet = new Set(previousOperations);
  const currentSet = new Set(operations);
  return [
    ...previousOperations.filter((operation) => !currentSet.has(operation)),
    ...operations.filter((operation) => !previousSet.has(operation)),
  ]
    .map((operation) => getOperationBounds(operation, context))
    .reduce(uniteBounds);
}

/** Draws only new operations if `previous` has all the others. Otherwise replays what differs. */
function* drawTileContent(
  canvas,
  layer,
  view,
  {pixelBounds, operations, previous},
) {
  const {context, scale} = view;
  let replayBounds = pixelBounds;
  if (previous) {
    canvas.drawImage(previous.image, pixelBounds.minX, pixelBounds.minY);
    if (
      areArraysEqual(
        previous.operations,
        operations.slice(0, previous.operations.length),
      )
    ) {
      canvas.scale(scale, scale);
      yield* drawOperations(
        canvas,
        operations.slice(previous.operations.length),
        view,
      );
      return;
    }
    const changedBounds = roundBoundsOut(
      scaleBounds(
        getChangedBounds(context, previous.operations, operations),
        scale,
      ),
    );
    replayBounds = intersectBounds(pixelBounds, expandBounds(changedBounds, 2));
    clipToBounds(canvas, replayBounds);
    canvas.clear(TRANSPARENT);
  }
  canvas.scale(scale, scale);
  yield* replayOperations(canvas, layer, {
    ...view,
    bounds: scaleBounds(expandBounds(replayBounds, 1), 1 / scale),
  });
}

function getCompleteTile(context, key) {
  const tile = context.imageCache.get(key);
  return tile?.isComplete ? tile : null;
}

/** Brings one tile of a pixel layer up to date, and returns its image or null. */
function* updateTile(layer, cell, view) {
  const {context, scale, isLive} = view;
  const {baseAssetId} = layer.params;
  const key = `${layer.id}_${baseAssetId}_${scale}_${cell.column}_${cell.row}`;
  const current = getCompleteTile(context, key);
  if (current?.payload === layer.payload) {
    return current.image;
  }
  const pixelBounds = expandBounds(cell.bounds, TILE_GUTTER);
  const bounds = scaleBounds(expandBounds(pixelBounds, 1), 1 / scale);
  const operations = getOperationIndex(context, layer).findOperations(bounds);
  if (!current && !isLive) {
    yield* context.getResource(createStoredTiles).restoreTile(key, operations);
  }
  const previous = getCompleteTile(context, key);
  if (previous && areArraysEqual(previous.operations, operations)) {
    previous.payload = layer.payload;
    return previous.image;
  }
  if (operations.length === 0 && !baseAssetId) {
    return null;
  }
  const target = new SurfaceTarget(context, pixelBounds);
  try {
    let isComplete = true;
    for (const promise of drawTileContent(
      target.getCanvas(),
      layer,
      {...view, bounds},
      {pixelBounds, operations, previous},
    )) {
      // A live frame does not wait, so it leaves out what is still loading.
      if (promise && isLive) isComplete = false;
      yield promise;
    }
    const image = target.readImage();
    context.imageCache.set(key, {
      image,
      operations,
      payload: layer.payload,
      isComplete,
    });
    return image;
  } finally {
    target.dispose();
  }
}

/** Draws a pixel layer from tiles in its own coordinates, which stay valid when the layer moves. */
export function* drawOperationTiles(canvas, layer, view, layerBounds) {
  const {Skia} = view.context;
  const scale = 2 ** Math.ceil(Math.log2(view.scale) - LEVEL_BIAS);
  const visibleBounds = intersectBounds(
    view.bounds,
    expandBounds(layerBounds, 2 / scale),
  );
  if (!visibleBounds) return;
  const saveCount = canvas.save();
  canvas.scale(1 / scale, 1 / scale);
  for (const cell of getGridCells(
    scaleBounds(visibleBounds, scale),
    TILE_SIZE,
  )) {
    const image = yield* updateTile(layer, cell, {...view, scale});
    if (image) {
      const matrix = createTranslation(
        cell.bounds.minX - TILE_GUTTER,
        cell.bounds.minY - TILE_GUTTER,
      );
      const shader = createImageShader(Skia, image, {matrix});
      fillBounds(Skia, canvas, cell.bounds, {shader});
      shader.dispose();
    }
  }
  canvas.restoreToCount(saveCount);
}
