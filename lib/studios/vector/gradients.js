import {createColor} from '../../color';
import {createSolidPaint, transformPaint} from '../../document';
import {
  IDENTITY_MATRIX,
  clampNumber,
  getBoundsCenter,
  getDistance,
  getOffset,
  interpolateNumber,
  invertMatrix,
  multiplyMatrices,
  toRect,
  transformPoint,
  translatePoint,
} from '../../geometry';

// A gradient is edited through its axis `[start, end]` in layer coordinates. The axis of a radial
// gradient goes from its center to its edge.

export const GRADIENT_TYPE_OPTIONS = [
  {value: 'linear', label: 'Linear'},
  {value: 'radial', label: 'Radial'},
];

export function isGradient(paint) {
  return paint?.type === 'linear' || paint?.type === 'radial';
}

/** `target` is 'fill' or 'stroke'. */
export function getTargetPaint({fill, stroke}, target) {
  return target === 'fill' ? fill : (stroke?.paint ?? null);
}

/** Returns the color of a solid paint or of the first stop of a gradient. Other paints have none. */
export function getPaintColor(paint) {
  return paint?.color ?? paint?.stops?.[0].color;
}

export function getGradientAxis({
  type,
  start,
  end,
  center,
  radius,
  transform = IDENTITY_MATRIX,
}) {
  return (
    type === 'linear'
      ? [start, end]
      : [center, {x: center.x + radius, y: center.y}]
  ).map((point) => transformPoint(transform, point));
}

/** Returns the rotation, scale and translation that map the unit vector along x to an axis. */
function getAxisMatrix([start, end]) {
  const {x, y} = getOffset(start, end);
  return [x, y, -y, x, start.x, start.y];
}

/** Moves, turns and scales a gradient onto `axis`, keeping any skew or focus that it was imported with. */
export function setGradientAxis(gradient, axis) {
  if (getDistance(...getGradientAxis(gradient)) === 0)
    return createGradient(gradient.type, gradient.stops, axis);
  return transformPaint(
    multiplyMatrices(
      getAxisMatrix(axis),
      invertMatrix(getAxisMatrix(getGradientAxis(gradient))),
    ),
    gradient,
  );
}

function createGradient(type, stops, [start, end]) {
  return type === 'linear'
    ? {type, stops, start, end}
    : {type, stops, center: start, radius: getDistance(start, end)};
}

function getDefaultAxis(type, frame) {
  const center = getBoundsCenter(frame);
  const {width, height} = toRect(frame);
  const offset =
    width >= height ? {x: Math.max(1, width / 2), y: 0} : {x: 0, y: height / 2};
  return [
    type === 'linear' ? translatePoint(center, offset, -1) : center,
    translatePoint(center, offset),
  ];
}

function createDefaultStops(color) {
  const white =
    color.space === 'cmyk'
      ? createColor('cmyk', [0, 0, 0, 0])
      : createColor('rgb', [1, 1, 1]);
  return [
    {offset: 0, color},
    {offset: 1, color: white},
  ];
}

/**
 * Returns a paint of `type`, which can be 'none', with the colors of `paint` or else `defaultColor`.
 * A new gradient spans the bounds `frame`.
 */
export function convertPaint(paint, {type, defaultColor, frame}) {
  if (type === paint?.type) return paint;
  if (type === 'none') return null;
  const color = getPaintColor(paint) ?? defaultColor;
  return type === 'solid'
    ? createSolidPaint(color)
    : createGradient(
        type,
        paint?.stops ?? createDefaultStops(color),
        getDefaultAxis(type, frame),
      );
}

/** A stop cannot pass its neighbors, so the stops stay sorted and keep their indexes. */
export function updateStop(gradient, stopIndex, fields) {
  const {stops} = gradient;
  const stop = {...stops[stopIndex], ...fields};
  stop.offset = clampNumber(
    stop.offset,
    stops[stopIndex - 1]?.offset ?? 0,
    stops[stopIndex + 1]?.offset ?? 1,
  );
  return {
    ...gradient,
    stops: stops.map((other, index) => (index === stopIndex ? stop : other)),
  };
}

function interpolateColor(context, first, second, ratio) {
  const [start, end] =
    first.space && first.space === second.space
      ? [first, second]
      : [first, second].map((color) => context.getDisplayColor(color));
  return createColor(
    start.space,
    start.components.map((value, index) =>
      interpolateNumber(value, end.components[index], ratio),
    ),
    interpolateNumber(first.alpha, second.alpha, ratio),
  );
}

/** Adds a stop with the color that the gradient has at `offset`. Returns `{gradient, stopIndex}`. */
export function insertStop(context, gradient, offset) {
  const stops = [...gradient.stops];
  const stopIndex = stops.filter((stop) => stop.offset <= offset).length;
  const before = stops[stopIndex - 1] ?? stops[0];
  const after = stops[stopIndex] ?? before;
  const ratio =
    before === after
      ? 0
      : (offset - before.offset) / (after.offset - before.offset);
  stops.splice(stopIndex, 0, {
    offset,
    color: interpolateColor(context, before.color, after.color, ratio),
  });
  return {gradient: {...gradient, stops}, stopIndex};
}

export function deleteStop(gradient, stopIndex) {
  return {
    ...gradient,
    stops: gradient.stops.filter((stop, index) => index !== stopIndex),
  };
}

export function reverseGradient(gradient) {
  return {
    ...gradient,
    stops: gradient.stops
      .map((stop) => ({...stop, offset: 1 - stop.offset}))
      .reverse(),
  };
}
