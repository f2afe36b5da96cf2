import {getSpreadBounds} from '../../document';
import {
  containsBounds,
  createScale,
  getGridCells,
  intersectBounds,
  roundBoundsOut,
  scaleBounds,
  toRect,
} from '../../geometry';
import {SurfaceTarget, compositeRegion, renderRegion} from '../compositor';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TRANSPARENT,
  beginLayer,
  clipToBounds,
  createPaint,
  fillBounds,
} from '../skia';
import {TILE_SIZE} from './tile-cache';

// More fallback tiles than this would cost more to draw than they add.
const MAX_FALLBACK_TILE_COUNT = 16;

export function getSpreadPixelBounds(spread, scale) {
  return roundBoundsOut(scaleBounds(getSpreadBounds(spread), scale));
}

/** Returns the tiles, without images, that cover the device `bounds` of a spread. */
export function listTiles({spread, scale, bounds}, segment = null) {
  const spreadBounds = getSpreadPixelBounds(spread, scale);
  // The grid starts at the bleed edge, so that the bleed needs no extra row and column.
  const {x, y} = toRect(spreadBounds);
  const offsetBounds = ({minX, minY, maxX, maxY}, sign) => ({
    minX: minX + sign * x,
    minY: minY + sign * y,
    maxX: maxX + sign * x,
    maxY: maxY + sign * y,
  });
  return getGridCells(offsetBounds(bounds, -1), TILE_SIZE).map((cell) => {
    const tileBounds = intersectBounds(
      offsetBounds(cell.bounds, 1),
      spreadBounds,
    );
    return {
      key: `${spread.id}/${segment?.id}/${scale}/${tileBounds.minX},${tileBounds.minY},${tileBounds.maxX},${tileBounds.maxY}`,
      spreadId: spread.id,
      segment,
      scale,
      bounds: tileBounds,
    };
  });
}

/** Renders a tile into `tileCache`. Of a stale tile, it composites only the stale part. */
export function* renderTile(context, tileCache, {spread, tile, passOptions}) {
  const dirtyBounds = tileCache.getTile(tile.key)?.dirtyBounds ?? tile.bounds;
  const options = {
    ...passOptions,
    spread,
    matrix: createScale(tile.scale),
    bounds: dirtyBounds,
    layerIds: tile.segment?.layerIds,
    includesMasters: tile.segment?.includesMasters,
    // Segments are proofed after they are composited.
    proof: tile.segment ? null : passOptions.proof,
  };
  if (containsBounds(dirtyBounds, tile.bounds)) {
    tileCache.setTile({
      ...tile,
      image: yield* renderRegion(context, options),
      dirtyBounds: null,
    });
    return;
  }
  const patch = yield* compositeRegion(context, options);
  const target = new SurfaceTarget(context, tile.bounds);
  try {
    const staleTile = tileCache.getTile(tile.key);
    if (!staleTile) return;
    const canvas = target.getCanvas();
    if (staleTile.image)
      canvas.drawImage(staleTile.image, tile.bounds.minX, tile.bounds.minY);
    clipToBounds(canvas, dirtyBounds);
    canvas.clear(TRANSPARENT);
    patch?.drawTo(canvas);
    tileCache.setTile({...tile, image: target.readImage(), dirtyBounds: null});
  } finally {
    patch?.dispose();
    target.dispose();
  }
}

function drawTileImage(canvas, {image, bounds}, paint = null) {
  canvas.drawImageOptions(
    image,
    bounds.minX,
    bounds.minY,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
}

/** Fills a missing tile from other scales. Each replaces what is below it, transparency included. */
function drawFallbackTiles(Skia, canvas, missingTile, fallbackTiles) {
  const paint = createPaint(Skia, {
    isAntiAliased: false,
    blendMode: BlendMode.Src,
  });
  const saveCount = canvas.save();
  clipToBounds(canvas, missingTile.bounds);
  beginLayer(Skia, canvas, null);
  fallbackTiles.forEach((tile) => {
    canvas.save();
    canvas.scale(
      missingTile.scale / tile.scale,
      missingTile.scale / tile.scale,
    );
    if (tile.image) drawTileImage(canvas, tile, paint);
    else fillBounds(Skia, canvas, tile.bounds, {blendMode: BlendMode.Clear});
    canvas.restore();
  });
  canvas.restoreToCount(saveCount);
  paint.dispose();
}

/** Draws `tiles` from the cache, including stale ones, on a canvas in their device space. */
export function drawTiles(Skia, canvas, tileCache, tiles) {
  tiles.forEach((tile) => {
    const cachedTile = tileCache.getTile(tile.key);
    const fallbackTiles = cachedTile
      ? []
      : tileCache.findFallbackTiles(tile).slice(-MAX_FALLBACK_TILE_COUNT);
    if (cachedTile?.image) drawTileImage(canvas, cachedTile);
    if (fallbackTiles.length > 0)
      drawFallbackTiles(Skia, canvas, tile, fallbackTiles);
  });
}
