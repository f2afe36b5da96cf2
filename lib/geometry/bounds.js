/**
 * An axis-aligned box. Empty bounds are `null`.
 * @typedef {{minX: number, minY: number, maxX: number, maxY: number}} Bounds
 */

/** The bounds of content that covers any page. They are finite, so they can be transformed. */
export const UNBOUNDED = Object.freeze({
  minX: -1e7,
  minY: -1e7,
  maxX: 1e7,
  maxY: 1e7,
});

export function createBounds(x, y, width, height) {
  return {minX: x, minY: y, maxX: x + width, maxY: y + height};
}

/** Returns `{x, y, width, height}`, which Skia accepts as a rectangle. */
export function toRect({minX, minY, maxX, maxY}) {
  return {x: minX, y: minY, width: maxX - minX, height: maxY - minY};
}

export function getBoundsCenter({minX, minY, maxX, maxY}) {
  return {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
}

/** Returns the corners clockwise from the top left. */
export function getBoundsCorners({minX, minY, maxX, maxY}) {
  return [
    {x: minX, y: minY},
    {x: maxX, y: minY},
    {x: maxX, y: maxY},
    {x: minX, y: maxY},
  ];
}

export function uniteBounds(first, second) {
  if (!first || !second) {
    return first ?? second;
  }
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

export function getPointsBounds(points) {
  return points.reduce(
    (bounds, {x, y}) => uniteBounds(bounds, createBounds(x, y, 0, 0)),
    null,
  );
}

/** Bounds that only touch count as overlapping. */
export function hasOverlap(first, second) {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

/** Returns null unless the intersection has an area. */
export function intersectBounds(first, second) {
  const minX = Math.max(first.minX, second.minX);
  const minY = Math.max(first.minY, second.minY);
  const maxX = Math.min(first.maxX, second.maxX);
  const maxY = Math.min(first.maxY, second.maxY);
  return minX < maxX && minY < maxY ? {minX, minY, maxX, maxY} : null;
}

/** Returns up to four bounds that cover `outer` without `inner`, which lies inside it. */
export function subtractBounds(outer, inner) {
  return [
    {...outer, maxY: inner.minY},
    {...outer, minY: inner.maxY},
    {...inner, minX: outer.minX, maxX: inner.minX},
    {...inner, minX: inner.maxX, maxX: outer.maxX},
  ].filter(({minX, minY, maxX, maxY}) => minX < maxX && minY < maxY);
}

export function containsPoint(bounds, {x, y}) {
  return (
    x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY
  );
}

export function containsBounds(outer, inner) {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

export function expandBounds({minX, minY, maxX, maxY}, margin) {
  return {
    minX: minX - margin,
    minY: minY - margin,
    maxX: maxX + margin,
    maxY: maxY + margin,
  };
}

const ROUNDING_TOLERANCE = 1e-6;

/** Returns the smallest integer bounds that contain `bounds`, ignoring floating-point error. */
export function roundBoundsOut({minX, minY, maxX, maxY}) {
  return {
    minX: Math.floor(minX + ROUNDING_TOLERANCE),
    minY: Math.floor(minY + ROUNDING_TOLERANCE),
    maxX: Math.ceil(maxX - ROUNDING_TOLERANCE),
    maxY: Math.ceil(maxY - ROUNDING_TOLERANCE),
  };
}

export function scaleBounds({minX, minY, maxX, maxY}, scale) {
  return {
    minX: minX * scale,
    minY: minY * scale,
    maxX: maxX * scale,
    maxY: maxY * scale,
  };
}

export function transformBounds(m, {minX, minY, maxX, maxY}) {
  const width = maxX - minX;
  const height = maxY - minY;
  const x = m[0] * minX + m[2] * minY + m[4];
  const y = m[1] * minX + m[3] * minY + m[5];
  return {
    minX: x + Math.min(0, m[0] * width) + Math.min(0, m[2] * height),
    minY: y + Math.min(0, m[1] * width) + Math.min(0, m[3] * height),
    maxX: x + Math.max(0, m[0] * width) + Math.max(0, m[2] * height),
    maxY: y + Math.max(0, m[1] * width) + Math.max(0, m[3] * height),
  };
}

/** Returns the cells of a square grid, anchored at the origin, that cover `bounds`. */
export function getGridCells(bounds, cellSize) {
  const cells = [];
  for (
    let row = Math.floor(bounds.minY / cellSize);
    row * cellSize < bounds.maxY;
    row += 1
  ) {
    for (
      let column = Math.floor(bounds.minX / cellSize);
      column * cellSize < bounds.maxX;
      column += 1
    ) {
      cells.push({
        column,
        row,
        bounds: createBounds(
          column * cellSize,
          row * cellSize,
          cellSize,
          cellSize,
        ),
      });
    }
  }
  return cells;
}
