import {transformPoint} from './matrix';

/**
 * Handles are absolute positions. A handle at its node's position is retracted.
 * @typedef {{x: number, y: number, inHandle: Point, outHandle: Point, type: 'sharp' | 'smooth' | 'symmetric'}} Node
 * @typedef {{isClosed: boolean, nodes: Node[]}} Subpath
 */

/** The handle length of a cubic Bézier quarter circle with radius 1. */
export const CIRCLE_HANDLE_RATIO = 0.5522847498;

export function createNode({
  x,
  y,
  inHandle = {x, y},
  outHandle = {x, y},
  type = 'sharp',
}) {
  return {x, y, inHandle, outHandle, type};
}

export function createPolygonSubpath(points) {
  return {isClosed: true, nodes: points.map(({x, y}) => createNode({x, y}))};
}

/** It starts on the right, as in SVG, so that dashes are at the same positions. */
export function createEllipseSubpath(width, height) {
  const radiusX = width / 2;
  const radiusY = height / 2;
  const nodes = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ].map(([directionX, directionY]) => {
    const x = radiusX * (1 + directionX);
    const y = radiusY * (1 + directionY);
    const tangentX = -directionY * radiusX * CIRCLE_HANDLE_RATIO;
    const tangentY = directionX * radiusY * CIRCLE_HANDLE_RATIO;
    return createNode({
      x,
      y,
      inHandle: {x: x - tangentX, y: y - tangentY},
      outHandle: {x: x + tangentX, y: y + tangentY},
      type: 'symmetric',
    });
  });
  return {isClosed: true, nodes};
}

/** Calls `visit(startNode, endNode, index)` for each segment, including the closing one. */
export function forEachSegment({isClosed, nodes}, visit) {
  const segmentCount = isClosed ? nodes.length : nodes.length - 1;
  for (let index = 0; index < segmentCount; index += 1) {
    visit(nodes[index], nodes[(index + 1) % nodes.length], index);
  }
}

export function isStraightSegment(start, end) {
  return (
    start.outHandle.x === start.x &&
    start.outHandle.y === start.y &&
    end.inHandle.x === end.x &&
    end.inHandle.y === end.y
  );
}

export function transformSubpaths(matrix, subpaths) {
  return subpaths.map(({isClosed, nodes}) => ({
    isClosed,
    nodes: nodes.map((node) => ({
      ...transformPoint(matrix, node),
      inHandle: transformPoint(matrix, node.inHandle),
      outHandle: transformPoint(matrix, node.outHandle),
      type: node.type,
    })),
  }));
}

/** Extends `range` to the extrema of the one-dimensional cubic Bézier curve p0…p3. */
function extendRange(range, p0, p1, p2, p3) {
  range.min = Math.min(range.min, p0, p3);
  range.max = Math.max(range.max, p0, p3);
  if (
    p1 >= range.min &&
    p1 <= range.max &&
    p2 >= range.min &&
    p2 <= range.max
  ) {
    return;
  }
  const a = p3 - p0 + 3 * (p1 - p2);
  const b = p0 - 2 * p1 + p2;
  const c = p1 - p0;
  const root = Math.sqrt(b * b - a * c);
  const parameters =
    Math.abs(a) < 1e-9 ? [-c / (2 * b)] : [(-b + root) / a, (-b - root) / a];
  parameters.forEach((t) => {
    if (t > 0 && t < 1) {
      const value = p0 + t * (3 * c + t * (3 * b + t * a));
      range.min = Math.min(range.min, value);
      range.max = Math.max(range.max, value);
    }
  });
}

/** Returns the tight bounds of the curves, or null if there is no segment. */
export function getSubpathsBounds(subpaths) {
  const x = {min: Infinity, max: -Infinity};
  const y = {min: Infinity, max: -Infinity};
  subpaths.forEach((subpath) =>
    forEachSegment(subpath, (start, end) => {
      extendRange(x, start.x, start.outHandle.x, end.inHandle.x, end.x);
      extendRange(y, start.y, start.outHandle.y, end.inHandle.y, end.y);
    }),
  );
  return x.min <= x.max
    ? {minX: x.min, minY: y.min, maxX: x.max, maxY: y.max}
    : null;
}

/** Returns the point at the parameter `t`, from 0 to 1, of the segment between two nodes. */
export function getSegmentPoint(start, end, t) {
  const s = 1 - t;
  const getCoordinate = (axis) =>
    s * s * s * start[axis] +
    3 * s * t * (s * start.outHandle[axis] + t * end.inHandle[axis]) +
    t * t * t * end[axis];
  return {x: getCoordinate('x'), y: getCoordinate('y')};
}

/** Returns the exact area of a subpath as if it were closed. It is positive for a clockwise one. */
export function getSignedArea({nodes}) {
  const getCrossProduct = (first, second) =>
    first.x * second.y - first.y * second.x;
  let area = 0;
  forEachSegment({isClosed: true, nodes}, (p0, p3) => {
    const p1 = p0.outHandle;
    const p2 = p3.inHandle;
    area +=
      6 * (getCrossProduct(p0, p1) + getCrossProduct(p2, p3)) +
      3 *
        (getCrossProduct(p0, p2) +
          getCrossProduct(p1, p2) +
          getCrossProduct(p1, p3)) +
      getCrossProduct(p0, p3);
  });
  return area / 20;
}

export function reverseSubpath({isClosed, nodes}) {
  return {
    isClosed,
    nodes: nodes
      .map((node) => ({
        ...node,
        inHandle: node.outHandle,
        outHandle: node.inHandle,
      }))
      .reverse(),
  };
}
