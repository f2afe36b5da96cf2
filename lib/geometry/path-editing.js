import {Bezier} from 'bezier-js';

import {containsPoint, expandBounds, getPointsBounds} from './bounds';
import {
  createNode,
  forEachSegment,
  getSegmentPoint,
  isStraightSegment,
  reverseSubpath,
} from './path';
import {
  getDistance,
  getOffset,
  interpolatePoint,
  translatePoint,
} from './point';
import {clampNumber} from './scalar';

/**
 * Identifies a node, or the segment that starts at it. The functions here never change their
 * arguments, and their results share every node that is unchanged.
 * @typedef {{subpathIndex: number, nodeIndex: number}} NodeReference
 */

const OPPOSITE_HANDLES = {inHandle: 'outHandle', outHandle: 'inHandle'};
// Near its ends, a segment would need very long handles to follow the pointer.
const MIN_BEND_PARAMETER = 0.15;

function getDirection(origin, target) {
  const distance = getDistance(origin, target) || 1;
  return {
    x: (target.x - origin.x) / distance,
    y: (target.y - origin.y) / distance,
  };
}

export function countNodes(subpaths) {
  return subpaths.reduce((sum, {nodes}) => sum + nodes.length, 0);
}

export function getNode(subpaths, {subpathIndex, nodeIndex}) {
  return subpaths[subpathIndex]?.nodes[nodeIndex];
}

/** Returns the reference of the node `step` positions along its subpath, or null past an open end. */
export function getAdjacentReference(
  subpaths,
  {subpathIndex, nodeIndex},
  step,
) {
  const {isClosed, nodes} = subpaths[subpathIndex];
  const index = isClosed
    ? (nodeIndex + step + nodes.length) % nodes.length
    : nodeIndex + step;
  return nodes[index] ? {subpathIndex, nodeIndex: index} : null;
}

/** Returns the references of the nodes for which `predicate(node)` is true. */
export function findNodeReferences(subpaths, predicate = () => true) {
  const references = [];
  subpaths.forEach(({nodes}, subpathIndex) =>
    nodes.forEach((node, nodeIndex) => {
      if (predicate(node)) references.push({subpathIndex, nodeIndex});
    }),
  );
  return references;
}

export function isSameReference(first, second) {
  return (
    first.subpathIndex === second.subpathIndex &&
    first.nodeIndex === second.nodeIndex
  );
}

export function listEndReferences(subpaths) {
  return subpaths.flatMap(({isClosed, nodes}, subpathIndex) =>
    isClosed
      ? []
      : [nodes.length - 1, 0].map((nodeIndex) => ({subpathIndex, nodeIndex})),
  );
}

export function translateNode(node, offset) {
  return {
    ...translatePoint(node, offset),
    inHandle: translatePoint(node.inHandle, offset),
    outHandle: translatePoint(node.outHandle, offset),
    type: node.type,
  };
}

/** Moves the 'inHandle' or 'outHandle' of a node. The other follows as the node's type requires. */
export function moveHandle(node, handleName, {x, y}) {
  const oppositeName = OPPOSITE_HANDLES[handleName];
  const length = getDistance(node, {x, y});
  if (node.type === 'sharp' || (node.type === 'smooth' && length === 0))
    return {...node, [handleName]: {x, y}};
  const oppositeLength =
    node.type === 'symmetric' ? length : getDistance(node, node[oppositeName]);
  return {
    ...node,
    [handleName]: {x, y},
    [oppositeName]: translatePoint(
      node,
      getDirection({x, y}, node),
      oppositeLength,
    ),
  };
}

/** Returns a node with another type. 'sharp' retracts its handles, and the other types align them. */
export function convertNode(subpaths, reference, type) {
  const node = getNode(subpaths, reference);
  if (type === 'sharp') return createNode({x: node.x, y: node.y});
  const extendHandle = (handle, step) => {
    const neighbor = getAdjacentReference(subpaths, reference, step);
    return neighbor && getDistance(node, handle) === 0
      ? interpolatePoint(node, getNode(subpaths, neighbor), 1 / 3)
      : handle;
  };
  const inHandle = extendHandle(node.inHandle, -1);
  const outHandle = extendHandle(node.outHandle, 1);
  const tangent = getDirection(
    getDirection(node, inHandle),
    getDirection(node, outHandle),
  );
  const inLength = getDistance(node, inHandle);
  const outLength = getDistance(node, outHandle);
  const getLength = (length) =>
    type === 'symmetric' ? (inLength + outLength) / 2 : length;
  return {
    ...node,
    type,
    inHandle: translatePoint(node, tangent, -getLength(inLength)),
    outHandle: translatePoint(node, tangent, getLength(outLength)),
  };
}

/** Returns the two nodes of a segment whose point at the parameter `t` has moved by `offset`. */
export function bendSegment(start, end, t, offset) {
  const ratio = clampNumber(t, MIN_BEND_PARAMETER, 1 - MIN_BEND_PARAMETER);
  const startWeight = 3 * (1 - ratio) ** 2 * ratio;
  const endWeight = 3 * (1 - ratio) * ratio ** 2;
  // This is the least movement of the handles that achieves the offset.
  const gain = 1 / (startWeight ** 2 + endWeight ** 2);
  const isStraight = isStraightSegment(start, end);
  return [
    moveHandle(
      start,
      'outHandle',
      translatePoint(
        isStraight ? interpolatePoint(start, end, 1 / 3) : start.outHandle,
        offset,
        startWeight * gain,
      ),
    ),
    moveHandle(
      end,
      'inHandle',
      translatePoint(
        isStraight ? interpolatePoint(start, end, 2 / 3) : end.inHandle,
        offset,
        endWeight * gain,
      ),
    ),
  ];
}

/** Returns the nearest segment within `tolerance` of `point` as a reference with its parameter `t`, or null. */
export function findNearestSegment(subpaths, point, tolerance) {
  let nearest = null;
  subpaths.forEach((subpath, subpathIndex) =>
    forEachSegment(subpath, (start, end, nodeIndex) => {
      const controlPoints = [start, start.outHandle, end.inHandle, end];
      if (
        !containsPoint(
          expandBounds(getPointsBounds(controlPoints), tolerance),
          point,
        )
      )
        return;
      const {t, d: distance} = new Bezier(
        controlPoints.map(({x, y}) => ({x, y})),
      ).project(point);
      if (distance < (nearest?.distance ?? tolerance))
        nearest = {subpathIndex, nodeIndex, t, distance};
    }),
  );
  return nearest;
}

/** Returns the three nodes that draw the same segment, split at the parameter `t`. */
function splitSegment(start, end, t) {
  const point = getSegmentPoint(start, end, t);
  if (isStraightSegment(start, end)) return [start, createNode(point), end];
  const outHandle = interpolatePoint(start, start.outHandle, t);
  const middle = interpolatePoint(start.outHandle, end.inHandle, t);
  const inHandle = interpolatePoint(end.inHandle, end, t);
  const relaxType = ({type}) => (type === 'symmetric' ? 'smooth' : type);
  return [
    {...start, outHandle, type: relaxType(start)},
    createNode({
      ...point,
      inHandle: interpolatePoint(outHandle, middle, t),
      outHandle: interpolatePoint(middle, inHandle, t),
      type: 'smooth',
    }),
    {...end, inHandle, type: relaxType(end)},
  ];
}

export function replaceSubpath(subpaths, subpathIndex, subpath) {
  return subpaths.map((original, index) =>
    index === subpathIndex ? subpath : original,
  );
}

/** Inserts a node after `nodeIndex`, at the parameter `t`, without changing the shape. */
export function insertNode(subpaths, {subpathIndex, nodeIndex, t}) {
  const {
    isClosed,
    nodes: [...nodes],
  } = subpaths[subpathIndex];
  const endIndex = (nodeIndex + 1) % nodes.length;
  const [start, middle, end] = splitSegment(
    nodes[nodeIndex],
    nodes[endIndex],
    t,
  );
  nodes[endIndex] = end;
  nodes.splice(
    nodeIndex,
    1,
    {...start, inHandle: nodes[nodeIndex].inHandle},
    middle,
  );
  return replaceSubpath(subpaths, subpathIndex, {isClosed, nodes});
}

function getNodeIndexes(references, subpathIndex) {
  return references
    .filter((reference) => reference.subpathIndex === subpathIndex)
    .map(({nodeIndex}) => nodeIndex)
    .sort((first, second) => first - second);
}

/** A subpath that is left with fewer than two nodes is removed. */
export function deleteNodes(subpaths, references) {
  return subpaths.flatMap((subpath, subpathIndex) => {
    const indexes = new Set(getNodeIndexes(references, subpathIndex));
    const nodes = subpath.nodes.filter((node, index) => !indexes.has(index));
    return indexes.size === 0 || nodes.length > 1 ? [{...subpath, nodes}] : [];
  });
}

/** Cuts the path at each node, which becomes the end of one subpath and the start of the next. */
export function breakAtNodes(subpaths, references) {
  return subpaths.flatMap((subpath, subpathIndex) => {
    const {isClosed, nodes} = subpath;
    const indexes = getNodeIndexes(references, subpathIndex);
    if (indexes.length === 0) return [subpath];
    const cuts = [
      ...new Set(
        isClosed
          ? [...indexes, indexes[0] + nodes.length]
          : [0, ...indexes, nodes.length - 1],
      ),
    ];
    const repeatedNodes = nodes.concat(nodes);
    return cuts.slice(1).map((end, index) => ({
      isClosed: false,
      nodes: repeatedNodes.slice(cuts[index], end + 1),
    }));
  });
}

function mergeEnds(last, first) {
  return {
    ...first,
    inHandle: translatePoint(last.inHandle, getOffset(last, first)),
    type: 'sharp',
  };
}

/** Returns an open subpath in the direction in which `reference` is its last node. */
function orientToEnd(subpaths, {subpathIndex, nodeIndex}) {
  return nodeIndex === 0
    ? reverseSubpath(subpaths[subpathIndex])
    : subpaths[subpathIndex];
}

/** Connects two end nodes with a segment, or merges them if they are within `tolerance`. */
export function joinEnds(subpaths, first, second, tolerance = 1e-3) {
  const merges =
    getDistance(getNode(subpaths, first), getNode(subpaths, second)) <=
    tolerance;
  if (first.subpathIndex === second.subpathIndex) {
    const {nodes} = subpaths[first.subpathIndex];
    return replaceSubpath(subpaths, first.subpathIndex, {
      isClosed: true,
      nodes: merges
        ? [mergeEnds(nodes.at(-1), nodes[0]), ...nodes.slice(1, -1)]
        : nodes,
    });
  }
  const head = orientToEnd(subpaths, first).nodes;
  const tail = reverseSubpath(orientToEnd(subpaths, second)).nodes;
  const nodes = merges
    ? [...head.slice(0, -1), mergeEnds(head.at(-1), tail[0]), ...tail.slice(1)]
    : head.concat(tail);
  return replaceSubpath(subpaths, first.subpathIndex, {
    isClosed: false,
    nodes,
  }).filter((subpath, index) => index !== second.subpathIndex);
}

/** Joins all open subpaths into one, each time at the nearest pair of ends. */
export function joinOpenSubpaths(subpaths) {
  let result = subpaths;
  for (
    let ends = listEndReferences(result);
    ends.length > 2;
    ends = listEndReferences(result)
  ) {
    const current = result;
    const otherEnds = ends.slice(2);
    const [{first, second}] = ends
      .slice(0, 2)
      .flatMap((end) =>
        otherEnds.map((otherEnd) => ({
          first: end,
          second: otherEnd,
          distance: getDistance(
            getNode(current, end),
            getNode(current, otherEnd),
          ),
        })),
      )
      .sort((one, other) => one.distance - other.distance);
    result = joinEnds(current, first, second);
  }
  return result;
}
