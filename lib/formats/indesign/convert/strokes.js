import {createPathLayer, createStrokeStyle} from '../../../document';
import {
  createEllipseSubpath,
  createPolygonSubpath,
  createRotation,
  createScale,
  createTranslation,
  forEachSegment,
  getAngle,
  getSegmentPoint,
  multiplyMatrices,
  reverseSubpath,
  transformSubpaths,
} from '../../../geometry';
import {getTextPathLength} from '../../../text';
import {convertPaint} from './colors';

const CAPS = {RoundEndCap: 'round', ProjectingEndCap: 'square'};
const JOINS = {RoundEndJoin: 'round', BevelEndJoin: 'bevel'};
const ALIGNMENTS = {InsideAlignment: 'inside', OutsideAlignment: 'outside'};

// In stroke weights. A dash of length 0 is a dot.
const DASH_PATTERNS = new Map([
  ['Solid', []],
  ['Dashed', [4, 4]],
  ['Canned Dashed 3x2', [3, 2]],
  ['Canned Dashed 4x4', [4, 4]],
  ['Canned Dotted', [0, 3]],
  ['Japanese Dots', [0, 2]],
]);

function createPolygon(...coordinates) {
  return createPolygonSubpath(coordinates.map(([x, y]) => ({x, y})));
}

// In stroke weights, for a path that arrives at the origin along the x axis. The first match applies.
const ARROWHEADS = [
  [
    /^Circle/,
    transformSubpaths(createTranslation(-2.5, -2.5), [
      createEllipseSubpath(5, 5),
    ])[0],
  ],
  [
    /^Square/,
    createPolygon([-2.5, -2.5], [2.5, -2.5], [2.5, 2.5], [-2.5, 2.5]),
  ],
  [
    /^BarArrow/,
    createPolygon([-0.5, -2.5], [0.5, -2.5], [0.5, 2.5], [-0.5, 2.5]),
  ],
  [/Wide/, createPolygon([1, 0], [-4, 3.5], [-4, -3.5])],
  [/ArrowHead$/, createPolygon([1.5, 0], [-5, 2.5], [-5, -2.5])],
];

export function isSupportedStrokeType({name} = {name: 'Solid'}) {
  return DASH_PATTERNS.has(name);
}

/** InDesign stretches a pattern so that a whole number of repeats lies between two corners. */
function fitDashes(dashes, subpath) {
  const period = dashes.reduce((sum, length) => sum + length, 0);
  let pathLength = 0;
  let repeatCount = 0;
  forEachSegment(subpath, (start, end) => {
    const length = getTextPathLength({isClosed: false, nodes: [start, end]});
    pathLength += length;
    repeatCount += Math.round(length / period);
  });
  const factor = pathLength / (period * repeatCount);
  return Math.abs(factor - 1) < 0.5
    ? dashes.map((length) => length * factor)
    : dashes;
}

function getDashes(
  {scale},
  {StrokeType, StrokeDashAndGap, StrokeWeight},
  outline,
) {
  const ownLengths =
    StrokeType?.dashes ??
    (StrokeType?.name === 'Dashed' ? StrokeDashAndGap : null);
  const lengths = ownLengths?.some((length) => length > 0)
    ? ownLengths
    : (DASH_PATTERNS.get(StrokeType?.name) ?? []).map(
        (ratio) => ratio * StrokeWeight,
      );
  if (lengths.length === 0) return [];
  const dashes = lengths.map((length) => Math.abs(length) * scale);
  return fitDashes(
    dashes.length % 2 === 0 ? dashes : [...dashes, ...dashes],
    outline.subpaths[0],
  );
}

/** Returns the stroke style of an item, or null. */
export function convertStroke(conversion, attributes, outline) {
  const paint =
    attributes.StrokeWeight > 0 &&
    convertPaint(conversion, attributes, 'Stroke', outline);
  if (!paint) return null;
  const dashes = getDashes(conversion, attributes, outline);
  return createStrokeStyle({
    paint,
    width: attributes.StrokeWeight * conversion.scale,
    cap: dashes[0] === 0 ? 'round' : (CAPS[attributes.EndCap] ?? 'butt'),
    join: JOINS[attributes.EndJoin] ?? 'miter',
    miterLimit: attributes.MiterLimit ?? 4,
    alignment: ALIGNMENTS[attributes.StrokeAlignment] ?? 'center',
    dashes,
    dashOffset: (dashes[0] ?? 0) / 2,
  });
}

/** Returns a path layer for each decorated end of an open path. */
export function createArrowheadLayers(
  {LeftLineEnd = '', RightLineEnd = ''},
  {subpaths},
  stroke,
) {
  function createEndLayers(lineEnd, {nodes: [end, neighbor]}) {
    const subpath = ARROWHEADS.find(([pattern]) => pattern.test(lineEnd))?.[1];
    if (!subpath) return [];
    const matrix = multiplyMatrices(
      createTranslation(end.x, end.y),
      createRotation(getAngle(getSegmentPoint(end, neighbor, 0.01), end)),
      createScale(stroke.width),
    );
    return [
      createPathLayer({
        name: 'Arrowhead',
        subpaths: transformSubpaths(matrix, [subpath]),
        fill: stroke.paint,
      }),
    ];
  }
  return subpaths
    .filter(({isClosed}) => stroke && !isClosed)
    .flatMap((subpath) => [
      ...createEndLayers(LeftLineEnd, subpath),
      ...createEndLayers(RightLineEnd, reverseSubpath(subpath)),
    ]);
}
