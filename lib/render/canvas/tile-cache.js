import {
  expandBounds,
  hasOverlap,
  intersectBounds,
  roundBoundsOut,
  scaleBounds,
  toRect,
  uniteBounds,
} from '../../geometry';

export const TILE_SIZE = 512;

const MAX_BYTE_SIZE = 120 * 1024 ** 2;
const RETAINED_SCALE_COUNT = 4;
const EMPTY_TILE_BYTE_SIZE = 32 * 1024;

/**
 * @typedef {object} Tile
 * @property {string} key
 * @property {string} spreadId
 * @property {object | null} segment The layers that it holds. Null for all.
 * @property {number} scale Device pixels per document pixel.
 * @property {Bounds} bounds In spread coordinates times `scale`.
 * @property {object | null} image Null where nothing is drawn.
 * @property {Bounds | null} dirtyBounds The stale part.
 */

function getTileByteSize({image, bounds}) {
  const {width, height} = toRect(bounds);
  return Math.max(EMPTY_TILE_BYTE_SIZE, image ? width * height * 4 : 0);
}

/** Returns the part of a tile that `boundsBySpreadId` makes stale, or null. */
export function getStaleBounds(tile, boundsBySpreadId) {
  if (!boundsBySpreadId) {
    return tile.bounds;
  }
  const bounds = boundsBySpreadId.get(tile.spreadId);
  // The margin covers anti-aliasing and resampling.
  return bounds
    ? intersectBounds(
        tile.bounds,
        expandBounds(roundBoundsOut(scaleBounds(bounds, tile.scale)), 3),
      )
    : null;
}

/** Owns the composited tiles. It evicts the least recently used, but never a visible one. */
export class TileCache {
  constructor() {
    this.tiles = new Map();
    this.byteSize = 0;
    this.frameIndex = 0;
    this.recentScales = [];
  }

  beginFrame() {
    this.frameIndex += 1;
  }

  getTile(key) {
    const tile = this.tiles.get(key);
    if (tile) tile.frameIndex = this.frameIndex;
    return tile;
  }

  setTile(tile) {
    // A pinch can end at any scale, so tiles of older scales are unlikely to be used again.
    this.recentScales = [...new Set([tile.scale, ...this.recentScales])].slice(
      0,
      RETAINED_SCALE_COUNT,
    );
    this.removeTiles(
      ({key, scale}) => key === tile.key || !this.recentScales.includes(scale),
    );
    this.tiles.set(tile.key, {...tile, frameIndex: this.frameIndex});
    this.byteSize += getTileByteSize(tile);
    if (this.byteSize > MAX_BYTE_SIZE) {
      const unusedTiles = [...this.tiles.values()]
        .filter(({frameIndex}) => frameIndex < this.frameIndex)
        .sort((first, second) => first.frameIndex - second.frameIndex);
      while (this.byteSize > MAX_BYTE_SIZE && unusedTiles.length > 0) {
        this.removeTile(unusedTiles.shift());
      }
    }
  }

  /** Returns complete tiles of other scales that overlap a missing tile, the nearest scale last. */
  findFallbackTiles({spreadId, scale, bounds}) {
    const getDistance = (tile) => Math.abs(Math.log(tile.scale / scale));
    return [...this.tiles.values()]
      .filter(
        (tile) =>
          tile.spreadId === spreadId &&
          !tile.segment &&
          tile.scale !== scale &&
          hasOverlap(scaleBounds(tile.bounds, scale / tile.scale), bounds),
      )
      .sort((first, second) => getDistance(second) - getDistance(first));
  }

  /** Stale tiles at `currentScale` stay visible until they are replaced. Others are removed. */
  markStale(boundsBySpreadId, currentScale) {
    this.tiles.forEach((tile) => {
      const staleBounds =
        !tile.segment && getStaleBounds(tile, boundsBySpreadId);
      if (!staleBounds) return;
      if (tile.scale === currentScale) {
        tile.dirtyBounds = uniteBounds(tile.dirtyBounds, staleBounds);
      } else {
        this.removeTile(tile);
      }
    });
  }

  removeTile(tile) {
    this.tiles.delete(tile.key);
    this.byteSize -= getTileByteSize(tile);
    tile.image?.dispose();
  }

  removeTiles(predicate) {
    this.tiles.forEach((tile) => {
      if (predicate(tile)) this.removeTile(tile);
    });
  }
}
