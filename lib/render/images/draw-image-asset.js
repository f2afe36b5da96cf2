import {
  clampNumber,
  createBounds,
  createTranslation,
  expandBounds,
  getGridCells,
  intersectBounds,
  scaleBounds,
  toRect,
} from '../../geometry';
import {createRange} from '../../runtime';
import {ClipOp, FilterMode, createImageShader, fillBounds} from '../skia';
import {
  IMAGE_TILE_GUTTER,
  IMAGE_TILE_SIZE,
  createImageTileLoader,
  getImageTileKey,
  getLastLevel,
  getLevelBounds,
} from './image-pyramid';

function getVisibleCells(visibleBounds, level) {
  return getGridCells(scaleBounds(visibleBounds, 2 ** -level), IMAGE_TILE_SIZE);
}

/** A live frame cannot wait, so it takes the nearest level that is completely in memory. */
function findLoadedLevel(context, asset, visibleBounds, idealLevel) {
  return createRange(Math.max(0, idealLevel - 2), getLastLevel(asset) + 1)
    .sort(
      (first, second) =>
        Math.abs(first - idealLevel) - Math.abs(second - idealLevel),
    )
    .find((level) =>
      getVisibleCells(visibleBounds, level).every((cell) =>
        context.imageCache.has(getImageTileKey(asset, level, cell)),
      ),
    );
}

/** Extends a cell past the edges of the image, which the anti-aliased clip then trims. */
export function extendOuterEdges(bounds, levelBounds, margin) {
  return {
    minX: bounds.minX === 0 ? -margin : bounds.minX,
    minY: bounds.minY === 0 ? -margin : bounds.minY,
    maxX:
      bounds.maxX >= levelBounds.maxX ? levelBounds.maxX + margin : bounds.maxX,
    maxY:
      bounds.maxY >= levelBounds.maxY ? levelBounds.maxY + margin : bounds.maxY,
  };
}

/** Draws the visible part of an image asset at the origin, with one unit per image pixel. */
export function* drawImageAsset(
  canvas,
  asset,
  {context, bounds, scale, isLive},
  filterMode = FilterMode.Linear,
) {
  const {Skia, imageCache} = context;
  const imageBounds = createBounds(0, 0, asset.width, asset.height);
  const visibleBounds = intersectBounds(
    expandBounds(bounds, 1 / scale),
    imageBounds,
  );
  if (!visibleBounds) return;
  const idealLevel = clampNumber(
    Math.floor(Math.log2(1 / scale)),
    0,
    getLastLevel(asset),
  );
  const level = isLive
    ? (findLoadedLevel(context, asset, visibleBounds, idealLevel) ?? idealLevel)
    : idealLevel;

  const saveCount = canvas.save();
  canvas.clipRect(toRect(imageBounds), ClipOp.Intersect, true);
  canvas.scale(2 ** level, 2 ** level);
  for (const cell of getVisibleCells(visibleBounds, level)) {
    const key = getImageTileKey(asset, level, cell);
    while (!imageCache.has(key)) {
      yield context
        .getResource(createImageTileLoader)
        .loadTile(asset, level, key);
      if (isLive) break;
    }
    if (imageCache.has(key)) {
      const matrix = createTranslation(
        cell.bounds.minX - IMAGE_TILE_GUTTER,
        cell.bounds.minY - IMAGE_TILE_GUTTER,
      );
      const shader = createImageShader(Skia, imageCache.get(key).image, {
        matrix,
        filterMode,
      });
      fillBounds(
        Skia,
        canvas,
        extendOuterEdges(cell.bounds, getLevelBounds(asset, level), 2),
        {shader},
      );
      shader.dispose();
    }
  }
  canvas.restoreToCount(saveCount);
}
