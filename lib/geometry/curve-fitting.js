import fitCurve from 'fit-curve';

import {createRange} from '../runtime';
import {forEachSegment, getSegmentPoint} from './path';
import {getAngle, getDistance} from './point';
import {clampNumber, toRadians} from './scalar';
import {SubpathBuilder} from './subpath-builder';

const MIN_CORNER_ANGLE = toRadians(55);
// A direction is measured over this many times the tolerance, so that jitter is not a corner.
const DIRECTION_WINDOW = 4;
const MAX_SAMPLES_PER_SEGMENT = 32;

/** Returns the first point from `index`, in the direction `step`, that is `distance` away from it. */
function findPointAtDistance(points, index, step, distance) {
  let otherIndex = index + step;
  while (
    points[otherIndex] &&
    getDistance(points[index], points[otherIndex]) < distance
  )
    otherIndex += step;
  return points[otherIndex];
}

/** Splits a polyline at its corners. Adjacent runs share the corner point. */
function splitAtCorners(points, tolerance) {
  const turnAngles = points.map((point, index) => {
    const [before, after] = [-1, 1].map((step) =>
      findPointAtDistance(points, index, step, DIRECTION_WINDOW * tolerance),
    );
    return before && after
      ? Math.acos(Math.cos(getAngle(point, after) - getAngle(before, point)))
      : 0;
  });
  const cuts = [0];
  turnAngles.forEach((angle, index) => {
    if (angle < MIN_CORNER_ANGLE) return;
    if (turnAngles[index - 1] < MIN_CORNER_ANGLE) cuts.push(index);
    else if (
      getDistance(points[index], points[cuts.at(-1)]) >
      DIRECTION_WINDOW * tolerance
    )
      cuts.push(index);
    else if (angle > turnAngles[cuts.at(-1)]) cuts[cuts.length - 1] = index;
  });
  return cuts.map((start, index) =>
    points.slice(start, (cuts[index + 1] ?? points.length) + 1),
  );
}

/** Keeps both ends, and the points that are at least `spacing` from their kept neighbors. */
function decimatePoints(points, spacing) {
  const last = points.at(-1);
  const result = [points[0]];
  points.forEach((point) => {
    if (getDistance(result.at(-1), point) >= spacing) result.push(point);
  });
  if (result.length > 1 && getDistance(result.at(-1), last) < spacing)
    result.pop();
  return [...result, last];
}

function isStraightRun(points, tolerance) {
  const [start] = points;
  const end = points.at(-1);
  const maxArea = tolerance * getDistance(start, end);
  return points.every(
    ({x, y}) =>
      Math.abs(
        (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x),
      ) < maxArea,
  );
}

/** Continues the current subpath of `builder`, which is at the first of `points`, through the others. */
function addFittedRun(builder, points, tolerance) {
  if (points.length < 3 || isStraightRun(points, tolerance)) {
    builder.lineTo(points.at(-1).x, points.at(-1).y);
    return;
  }
  fitCurve(
    points.map(({x, y}) => [x, y]),
    tolerance ** 2,
  ).forEach(([, first, second, end]) =>
    builder.curveTo(...first, ...second, ...end),
  );
}

/** Returns a subpath with few nodes that stays near `points` and keeps their corners. */
export function fitSubpath(points, {tolerance, isClosed = false}) {
  const builder = new SubpathBuilder().moveTo(points[0].x, points[0].y);
  splitAtCorners(isClosed ? [...points, points[0]] : points, tolerance).forEach(
    (run) =>
      addFittedRun(builder, decimatePoints(run, 2 * tolerance), tolerance),
  );
  if (isClosed) builder.close();
  return builder.getSubpaths()[0];
}

/** Returns a subpath with fewer nodes and nearly the same shape, or else `subpath`. */
export function simplifySubpath(subpath, tolerance) {
  const {isClosed, nodes} = subpath;
  const points = [];
  forEachSegment(subpath, (start, end) => {
    const length =
      getDistance(start, start.outHandle) +
      getDistance(start.outHandle, end.inHandle) +
      getDistance(end.inHandle, end);
    const sampleCount = clampNumber(
      Math.ceil(length / tolerance),
      1,
      MAX_SAMPLES_PER_SEGMENT,
    );
    createRange(0, sampleCount).forEach((index) =>
      points.push(getSegmentPoint(start, end, index / sampleCount)),
    );
  });
  const result = fitSubpath(isClosed ? points : [...points, nodes.at(-1)], {
    tolerance,
    isClosed,
  });
  return result.nodes.length > 1 && result.nodes.length < nodes.length
    ? result
    : subpath;
}

/** Adds the outline of a run without corners, with a round cap at each end. */
function addRunOutline(builder, points, tolerance) {
  const angles = points.map((point, index) =>
    getAngle(points[index - 1] ?? point, points[index + 1] ?? point),
  );
  const getEdgePoint = (index, eighthTurns, factor = 1) => {
    const {x, y, width} = points[index];
    const angle = angles[index] + (eighthTurns * Math.PI) / 4;
    return {
      x: x + (factor * width * Math.cos(angle)) / 2,
      y: y + (factor * width * Math.sin(angle)) / 2,
    };
  };
  const addQuarterCircle = (index, eighthTurns) => {
    const control = getEdgePoint(index, eighthTurns - 1, Math.SQRT2);
    const end = getEdgePoint(index, eighthTurns);
    builder.quadraticTo(control.x, control.y, end.x, end.y, Math.SQRT1_2);
  };
  const leftEdge = points.map((point, index) => getEdgePoint(index, -2));
  const rightEdge = points
    .map((point, index) => getEdgePoint(index, 2))
    .reverse();
  builder.moveTo(leftEdge[0].x, leftEdge[0].y);
  addFittedRun(builder, leftEdge, tolerance);
  [0, 2].forEach((eighthTurns) =>
    addQuarterCircle(points.length - 1, eighthTurns),
  );
  addFittedRun(builder, rightEdge, tolerance);
  [4, 6].forEach((eighthTurns) => addQuarterCircle(0, eighthTurns));
  builder.close();
}

/** Returns subpaths whose nonzero fill is a stroke through `points`, each of which has a `width`. */
export function fitStrokeOutline(points, tolerance) {
  const builder = new SubpathBuilder();
  const maxWidth = points.reduce((max, {width}) => Math.max(max, width), 0);
  // An edge magnifies the jitter of the direction by the width.
  const spacing = Math.max(2 * tolerance, maxWidth / 4);
  splitAtCorners(points, spacing / 2).forEach((run) =>
    addRunOutline(builder, decimatePoints(run, spacing), tolerance),
  );
  return builder.getSubpaths();
}
