import {
  CIRCLE_HANDLE_RATIO,
  SubpathBuilder,
  createScale,
  createTranslation,
  getBoundsCenter,
  getBoundsCorners,
  getDistance,
  getOffset,
  getSubpathsBounds,
  inferNodeType,
  interpolatePoint,
  isStraightSegment,
  multiplyMatrices,
  toRect,
  transformBounds,
  transformSubpaths,
  translatePoint,
  uniteBounds,
} from '../../../geometry';

/**
 * The geometry of an item in the coordinates of its layer, whose origin is at its top left.
 * @typedef {object} Outline
 * @property {Bounds} bounds In the item's own coordinates.
 * @property {Matrix} toLayer From those to the layer's.
 * @property {number} width
 * @property {number} height
 * @property {Subpath[]} subpaths With the corner effects applied.
 * @property {boolean} isRectangle Apart from its corner effects.
 * @property {object | null} shape The `kind` and parameters of the shape layer that draws the same.
 */

// In points.
const TOLERANCE = 0.01;

/** Returns the bounds of an item in the coordinates of its parent, or null if it has no geometry. */
export function getItemBounds({transform, subpaths, children}) {
  const bounds = subpaths
    ? getSubpathsBounds(subpaths)
    : children.map(getItemBounds).reduce(uniteBounds, null);
  return bounds && transformBounds(transform, bounds);
}

function isClosedQuadrilateral(subpaths) {
  return (
    subpaths.length === 1 &&
    subpaths[0].isClosed &&
    subpaths[0].nodes.length === 4
  );
}

function isUprightRectangle(nodes, bounds) {
  return (
    getBoundsCorners(bounds).every((corner) =>
      nodes.some((node) => getDistance(node, corner) < TOLERANCE),
    ) &&
    nodes.every((node, index) => {
      const next = nodes[(index + 1) % nodes.length];
      return (
        isStraightSegment(node, next) &&
        Math.min(Math.abs(node.x - next.x), Math.abs(node.y - next.y)) <
          TOLERANCE
      );
    })
  );
}

function isUprightEllipse(nodes, bounds) {
  const center = getBoundsCenter(bounds);
  return nodes.every((node, index) => {
    const tangent = getOffset(center, nodes[(index + 1) % nodes.length]);
    return (
      Math.min(Math.abs(node.x - center.x), Math.abs(node.y - center.y)) <
        TOLERANCE &&
      getDistance(
        node.outHandle,
        translatePoint(node, tangent, CIRCLE_HANDLE_RATIO),
      ) < TOLERANCE &&
      getDistance(
        node.inHandle,
        translatePoint(node, tangent, -CIRCLE_HANDLE_RATIO),
      ) < TOLERANCE
    );
  });
}

/** Returns `{option, radius}`. Before CS5, all corners of an item had one setting. */
function getCorner(attributes, cornerName) {
  const option =
    attributes[`${cornerName}CornerOption`] ??
    attributes.CornerOption ??
    'None';
  const radius =
    attributes[`${cornerName}CornerRadius`] ?? attributes.CornerRadius ?? 0;
  return option === 'None'
    ? {option: 'RoundedCorner', radius: 0}
    : {option, radius};
}

/** Returns the nodes that replace a corner between two straight segments. */
function cutCorner(previous, node, next, {option, radius}) {
  const [inLength, outLength] = [previous, next].map((neighbor) =>
    getDistance(node, neighbor),
  );
  const size = Math.min(radius, inLength / 2, outLength / 2);
  if (!(
    size > 0 &&
    isStraightSegment(previous, node) &&
    isStraightSegment(node, next)
  ))
    return [node];
  const start = interpolatePoint(node, previous, size / inLength);
  const end = interpolatePoint(node, next, size / outLength);
  const inner = translatePoint(start, getOffset(node, end));
  const control = {RoundedCorner: node, InverseRoundedCorner: inner}[option];
  const builder = new SubpathBuilder().moveTo(start.x, start.y);
  if (option === 'InsetCorner') builder.lineTo(inner.x, inner.y);
  if (control)
    builder.quadraticTo(control.x, control.y, end.x, end.y, Math.SQRT1_2);
  else builder.lineTo(end.x, end.y);
  return builder.getSubpaths()[0].nodes;
}

function applyCorners({isClosed, nodes}, getNodeCorner) {
  const getNeighbor = (index) =>
    nodes[isClosed ? (index + nodes.length) % nodes.length : index];
  return {
    isClosed,
    nodes: nodes
      .flatMap((node, index) => {
        const previous = getNeighbor(index - 1);
        const next = getNeighbor(index + 1);
        const corner = getNodeCorner(node);
        return previous && next && corner.radius > 0
          ? cutCorner(previous, node, next, corner)
          : [node];
      })
      .map((node) => ({...node, type: inferNodeType(node)})),
  };
}

/** Returns the Outline of an item that is not a group, or null if its path has no segment. */
export function createOutline({scale}, {subpaths: sourceSubpaths, attributes}) {
  const subpaths = sourceSubpaths.filter(({nodes}) => nodes.length > 1);
  const bounds = getSubpathsBounds(subpaths);
  if (!bounds) return null;
  const {width, height} = toRect(bounds);
  const center = getBoundsCenter(bounds);
  const toLayer = multiplyMatrices(
    createScale(scale),
    createTranslation(-bounds.minX, -bounds.minY),
  );
  const [{nodes}] = subpaths;
  const isRectangle =
    isClosedQuadrilateral(subpaths) && isUprightRectangle(nodes, bounds);
  const firstCorner = getCorner(attributes, 'TopLeft');
  const getNodeCorner = ({x, y}) =>
    isRectangle
      ? getCorner(
          attributes,
          `${y < center.y ? 'Top' : 'Bottom'}${x < center.x ? 'Left' : 'Right'}`,
        )
      : firstCorner;
  const isEvenlyRounded = ({option, radius}) =>
    option === 'RoundedCorner' && radius === firstCorner.radius;

  let shape = null;
  if (isRectangle && nodes.map(getNodeCorner).every(isEvenlyRounded))
    shape = {kind: 'rectangle', cornerRadius: firstCorner.radius * scale};
  else if (isClosedQuadrilateral(subpaths) && isUprightEllipse(nodes, bounds))
    shape = {kind: 'ellipse'};
  return {
    bounds,
    toLayer,
    width: width * scale,
    height: height * scale,
    subpaths: transformSubpaths(
      toLayer,
      subpaths.map((subpath) => applyCorners(subpath, getNodeCorner)),
    ),
    isRectangle,
    shape,
  };
}
