import {createRange} from '../runtime';
import {
  createRotation,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from './matrix';
import {getDistance, interpolatePoint} from './point';

const RESAMPLED_POINT_COUNT = 64;
const ELLIPSE_POINT_COUNT = 120;
const MIN_LINE_STRAIGHTNESS = 0.88;
const MAX_ELLIPSE_GAP_RATIO = 0.25;
const MAX_ELLIPSE_ERROR = 0.13;
const MIN_CIRCLE_AXIS_RATIO = 0.88;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getPolylineLength(points) {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistance(points[index], point), 0);
}

/** Returns evenly spaced points, so that slow parts of a stroke do not weigh more. */
function resamplePolyline(points, step) {
  const resampled = [];
  let position = 0;
  points.slice(1).forEach((end, index) => {
    const length = getDistance(points[index], end);
    for (; position < length; position += step) {
      resampled.push(interpolatePoint(points[index], end, position / length));
    }
    position -= length;
  });
  return resampled;
}

/** Returns `{matrix, radiusX, radiusY}` from the extent of `points` along their principal axes. */
function fitEllipse(points) {
  const meanX = getMean(points.map(({x}) => x));
  const meanY = getMean(points.map(({y}) => y));
  const covariance = getMean(points.map(({x, y}) => (x - meanX) * (y - meanY)));
  const varianceDifference = getMean(
    points.map(({x, y}) => (x - meanX) ** 2 - (y - meanY) ** 2),
  );
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const alignedPoints = points.map((point) =>
    transformPoint(createRotation(-angle), point),
  );
  const [[minX, maxX], [minY, maxY]] = ['x', 'y'].map((axis) => {
    const values = alignedPoints.map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  return {
    matrix: multiplyMatrices(
      createRotation(angle),
      createTranslation((minX + maxX) / 2, (minY + maxY) / 2),
    ),
    radiusX: (maxX - minX) / 2,
    radiusY: (maxY - minY) / 2,
  };
}

function recognizeEllipse(points) {
  const {matrix, radiusX, radiusY} = fitEllipse(points);
  const errors = points.map((point) => {
    const {x, y} = transformPoint(invertMatrix(matrix), point);
    return Math.abs(Math.hypot(x / radiusX, y / radiusY) - 1);
  });
  if (!(getMean(errors) <= MAX_ELLIPSE_ERROR)) return null;
  const isCircle =
    Math.min(radiusX / radiusY, radiusY / radiusX) >= MIN_CIRCLE_AXIS_RATIO;
  const meanRadius = (radiusX + radiusY) / 2;
  const radii = isCircle
    ? {x: meanRadius, y: meanRadius}
    : {x: radiusX, y: radiusY};
  return {
    kind: 'ellipse',
    points: createRange(0, ELLIPSE_POINT_COUNT + 1).map((index) => {
      const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
      return transformPoint(matrix, {
        x: radii.x * Math.cos(angle),
        y: radii.y * Math.sin(angle),
      });
    }),
  };
}

/** Returns `{kind: 'line' | 'ellipse', points}` for freehand points, or null if they are neither. */
export function recognizeShape(points) {
  const length = getPolylineLength(points);
  if (length === 0) return null;
  const resampled = resamplePolyline(points, length / RESAMPLED_POINT_COUNT);
  const ends = [points[0], points[points.length - 1]];
  const gapRatio =
    getDistance(...ends) / getPolylineLength([...resampled, ends[1]]);
  if (gapRatio >= MIN_LINE_STRAIGHTNESS) return {kind: 'line', points: ends};
  return gapRatio <= MAX_ELLIPSE_GAP_RATIO ? recognizeEllipse(resampled) : null;
}
