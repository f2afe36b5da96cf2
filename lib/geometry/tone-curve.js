import {clampNumber} from './scalar';

export const LINEAR_CURVE_POINTS = [
  {x: 0, y: 0},
  {x: 1, y: 1},
];

/** Solves the tridiagonal system of a natural cubic spline for its second derivatives. */
function getCurvatures(points) {
  const curvatures = points.map(() => 0);
  const offsets = points.map(() => 0);
  for (let index = 1; index < points.length - 1; index += 1) {
    const [previous, point, next] = points.slice(index - 1, index + 2);
    const ratio = (point.x - previous.x) / (next.x - previous.x);
    const pivot = ratio * curvatures[index - 1] + 2;
    const slopeChange =
      (next.y - point.y) / (next.x - point.x) -
      (point.y - previous.y) / (point.x - previous.x);
    curvatures[index] = (ratio - 1) / pivot;
    offsets[index] =
      ((6 * slopeChange) / (next.x - previous.x) - ratio * offsets[index - 1]) /
      pivot;
  }
  for (let index = points.length - 2; index > 0; index -= 1) {
    curvatures[index] =
      curvatures[index] * curvatures[index + 1] + offsets[index];
  }
  return curvatures;
}

/**
 * Returns the natural cubic spline through `points`, as in Photoshop's Curves. Coordinates are
 * from 0 to 1, with x strictly increasing. The curve is level outside its end points.
 */
export function createToneCurve(points) {
  const curvatures = getCurvatures(points);
  const lastIndex = points.length - 1;
  return function evaluateCurve(x) {
    if (x <= points[0].x) return points[0].y;
    if (x >= points[lastIndex].x) return points[lastIndex].y;
    const index = points.findIndex((point) => point.x > x);
    const start = points[index - 1];
    const end = points[index];
    const width = end.x - start.x;
    const t = (x - start.x) / width;
    const s = 1 - t;
    const bend =
      (s ** 3 - s) * curvatures[index - 1] + (t ** 3 - t) * curvatures[index];
    return clampNumber(s * start.y + t * end.y + (bend * width ** 2) / 6, 0, 1);
  };
}
