import {assertNestingDepth, createStrokeStyle} from '../../../../document';
import {
  containsBounds,
  expandBounds,
  getSubpathsBounds,
  intersectBounds,
  isStraightSegment,
} from '../../../../geometry';
import {GRAY_SPACE} from '../color/color-spaces';

/**
 * One step of a clip, in page coordinates: `subpaths` with a `fillRule`, or `textItems`. The result
 * is its intersection with `parent`.
 * @typedef {{parent: Clip | null, depth: number, bounds: Bounds, isRectangle: boolean}} Clip
 */

// In document pixels. Programs round the coordinates of a clip and of its content differently.
const CLIP_TOLERANCE = 0.1;
const HAIRLINE_WIDTH_PX = 1;

/** `matrix` maps user space to the page. `clipBounds` is null once nothing can be painted. */
export function createGraphicsState({
  matrix,
  clipBounds,
  color = GRAY_SPACE.toColor([0]),
}) {
  const source = {space: GRAY_SPACE, color, pattern: null};
  return {
    matrix,
    clipBounds,
    clip: null,
    fill: source,
    stroke: source,
    isColorFixed: false,
    fillAlpha: 1,
    strokeAlpha: 1,
    blendMode: 'normal',
    softMask: null,
    overprints: false,
    lineWidth: 1,
    cap: 'butt',
    join: 'miter',
    miterLimit: 10,
    dashes: [],
    dashOffset: 0,
    fontDictionary: null,
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    rise: 0,
    renderMode: 0,
  };
}

function isAxisAlignedRectangle(subpaths) {
  const [{nodes}] = subpaths;
  return (
    subpaths.length === 1 &&
    nodes.length === 4 &&
    nodes.every((node, index) => {
      const next = nodes[(index + 1) % 4];
      return (
        isStraightSegment(node, next) &&
        (node.x === next.x) !== (node.y === next.y)
      );
    })
  );
}

/** Returns whether one step of a clip leaves everything within `bounds` as it is. */
export function isClipRedundant(clip, bounds) {
  return (
    clip.isRectangle &&
    containsBounds(expandBounds(clip.bounds, CLIP_TOLERANCE), bounds)
  );
}

/** Intersects the clip of `state` with `shape`, which has the fields of a Clip. */
export function addClip(state, shape) {
  if (!state.clipBounds || isClipRedundant(shape, state.clipBounds)) return;
  state.clipBounds =
    shape.bounds && intersectBounds(state.clipBounds, shape.bounds);
  state.clip = {
    ...shape,
    parent: state.clip,
    depth: (state.clip?.depth ?? 0) + 1,
  };
  assertNestingDepth(state.clip.depth);
}

export function addPathClip(state, subpaths, fillRule = 'nonzero') {
  const closedSubpaths = subpaths.map(({nodes}) => ({isClosed: true, nodes}));
  const bounds = getSubpathsBounds(closedSubpaths);
  addClip(state, {
    subpaths: closedSubpaths,
    fillRule,
    bounds,
    isRectangle: bounds !== null && isAxisAlignedRectangle(subpaths),
  });
}

/** Returns the stroke style of `state`, with its lengths multiplied by `scale`. `pixelSize` is one document pixel in those units. */
export function getStrokeStyle(state, {paint, scale, pixelSize = 1}) {
  return createStrokeStyle({
    paint,
    width: state.lineWidth * scale || HAIRLINE_WIDTH_PX * pixelSize,
    cap: state.cap,
    join: state.join,
    miterLimit: state.miterLimit,
    dashes: state.dashes.map((length) => length * scale),
    dashOffset: state.dashOffset * scale,
  });
}
