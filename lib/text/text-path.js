import {
  forEachSegment,
  getAngle,
  getDistance,
  getSegmentPoint,
  interpolatePoint,
  isStraightSegment,
} from '../geometry';

const CURVE_STEP_COUNT = 48;

const measuredPaths = new WeakMap();

/** Returns a polyline along `subpath`, with `stepCount` points for each curve. */
export function sampleSubpath(subpath, stepCount = CURVE_STEP_COUNT) {
  const points = subpath.nodes.slice(0, 1).map(({x, y}) => ({x, y}));
  forEachSegment(subpath, (start, end) => {
    const count = isStraightSegment(start, end) ? 1 : stepCount;
    for (let step = 1; step <= count; step += 1) {
      points.push(getSegmentPoint(start, end, step / count));
    }
  });
  return points;
}

function measurePath(subpath) {
  if (!measuredPaths.has(subpath)) {
    const points = sampleSubpath(subpath);
    let length = 0;
    const distances = points.map((point, index) => {
      if (index > 0) length += getDistance(points[index - 1], point);
      return length;
    });
    measuredPaths.set(subpath, {points, distances, length});
  }
  return measuredPaths.get(subpath);
}

export function getTextPathLength(subpath) {
  return measurePath(subpath).length;
}

/** Returns the distance along `subpath` to its leftmost point, from which text runs over the top of a clockwise shape. */
export function getLeftmostOffset(subpath) {
  const {points, distances} = measurePath(subpath);
  return distances[
    points.reduce(
      (leftIndex, {x}, index) => (x < points[leftIndex].x ? index : leftIndex),
      0,
    )
  ];
}

/**
 * Maps a point of straight text, whose baseline is y = 0, onto `path`. Returns `{x, y, angle,
 * isOnPath}`. A closed path repeats, and an open one is extended along its end tangents.
 */
export function mapToTextPath({subpath, startOffset}, {x, y}) {
  const {points, distances, length} = measurePath(subpath);
  const distance =
    subpath.isClosed && length > 0
      ? (((x + startOffset) % length) + length) % length
      : x + startOffset;
  const foundIndex = distances.findIndex((candidate) => candidate > distance);
  const index = foundIndex < 0 ? points.length - 1 : Math.max(1, foundIndex);
  const ratio =
    (distance - distances[index - 1]) /
    (distances[index] - distances[index - 1] || 1);
  const point = interpolatePoint(points[index - 1], points[index], ratio);
  const angle = getAngle(points[index - 1], points[index]);
  return {
    x: point.x - y * Math.sin(angle),
    y: point.y + y * Math.cos(angle),
    angle,
    isOnPath: distance >= 0 && distance <= length,
  };
}
