import {createColor} from '../../color';
import {createSolidPaint, transformPaint} from '../../document';
import {
  IDENTITY_MATRIX,
  getBoundsCenter,
  getDistance,
  getOffset,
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
