/** @typedef {{x: number, y: number}} Point */

export function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the direction from `origin` to `target` in radians, clockwise from the x axis. */
export function getAngle(origin, target) {
  return Math.atan2(target.y - origin.y, target.x - origin.x);
}

export function interpolatePoint(start, end, ratio) {
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
  };
}

/** Returns the vector from `origin` to `target`. */
export function getOffset(origin, target) {
  return {x: target.x - origin.x, y: target.y - origin.y};
}

export function translatePoint({x, y}, offset, factor = 1) {
  return {x: x + offset.x * factor, y: y + offset.y * factor};
}
