import {parseColor} from '../../../color';
import {
  IDENTITY_MATRIX,
  applyAboutPivot,
  clampNumber,
  createRotation,
  createScale,
  createTranslation,
  multiplyMatrices,
  toRadians,
} from '../../../geometry';
import {CSS_DPI} from '../constants';

const NUMBER_SOURCE = '[+-]?(?:\\d+(?:\\.\\d*)?|\\.\\d+)(?:[eE][+-]?\\d+)?';
const NUMBER_PATTERN = new RegExp(NUMBER_SOURCE, 'g');
const DIMENSION_PATTERN = new RegExp(
  `^\\s*(${NUMBER_SOURCE})([a-zA-Z%]*)\\s*$`,
);
const DIMENSION_LIST_PATTERN = new RegExp(`${NUMBER_SOURCE}[a-zA-Z%]*`, 'g');

export const DEFAULT_FONT_SIZE = 16;

const PIXELS_PER_UNIT = {
  '': 1,
  px: 1,
  in: CSS_DPI,
  cm: CSS_DPI / 2.54,
  mm: CSS_DPI / 25.4,
  q: CSS_DPI / 101.6,
  pt: CSS_DPI / 72,
  pc: CSS_DPI / 6,
  rem: DEFAULT_FONT_SIZE,
};
const FONT_SIZES_PER_UNIT = {em: 1, ex: 0.5, ch: 0.5};
const DEGREES_PER_UNIT = {
  '': 1,
  deg: 1,
  grad: 0.9,
  rad: 180 / Math.PI,
  turn: 360,
};

export function parseNumberList(text) {
  return text?.match(NUMBER_PATTERN)?.map(Number) ?? [];
}

export function parseFirstNumber(text, defaultValue = 0) {
  return parseNumberList(text)[0] ?? defaultValue;
}

/** Splits a list of numbers that can have units. */
export function splitDimensions(text) {
  return text?.match(DIMENSION_LIST_PATTERN) ?? [];
}

/** Returns a length in user units, or undefined if `text` is not one. 100% is `percentBase`. */
export function parseCssLength(
  text,
  percentBase = 0,
  fontSize = DEFAULT_FONT_SIZE,
) {
  const match = text?.match(DIMENSION_PATTERN);
  if (!match) return undefined;
  const unit = match[2].toLowerCase();
  const length =
    match[1] *
    (unit === '%'
      ? percentBase / 100
      : (PIXELS_PER_UNIT[unit] ?? FONT_SIZES_PER_UNIT[unit] * fontSize));
  return Number.isFinite(length) ? length : undefined;
}

/** Resolves a length in an ImportScope. `dimension` is 'width', 'height' or 'diagonal'. */
export function resolveLength(text, {viewport, style}, dimension) {
  if (text === undefined) return undefined;
  const percentBase =
    viewport[dimension] ??
    Math.hypot(viewport.width, viewport.height) / Math.SQRT2;
  return parseCssLength(text, percentBase, style['font-size']);
}

/** Returns the rectangle of the `x`, `y`, `width` and `height` in `attributes`. A missing one is 0. */
export function resolveRect(attributes, scope) {
  return {
    x: resolveLength(attributes.x, scope, 'width') ?? 0,
    y: resolveLength(attributes.y, scope, 'height') ?? 0,
    width: resolveLength(attributes.width, scope, 'width') ?? 0,
    height: resolveLength(attributes.height, scope, 'height') ?? 0,
  };
}

/** Parses a number or percentage, clamped between 0 and 1. */
export function parseRatio(text, defaultValue = 1) {
  if (text === undefined) return defaultValue;
  return clampNumber(parseCssLength(text, 1) ?? defaultValue, 0, 1);
}

/** Returns radians. */
export function parseAngle(text) {
  const match = text?.match(DIMENSION_PATTERN);
  return match ? toRadians(match[1] * (DEGREES_PER_UNIT[match[2]] ?? 0)) : 0;
}

/** Returns null if `text` is not a color. `style` supplies currentColor. */
export function parseCssColor(text, style) {
  const lowerCaseText = text.trim().toLowerCase();
  if (lowerCaseText === 'currentcolor')
    return parseCssColor(style?.color ?? 'black');
  const match = lowerCaseText.match(/^(rgb|hsl)a?\((.*?)\)/);
  // An ICC color can follow the sRGB color.
  if (!match) return parseColor(lowerCaseText.split(' ')[0]);
  // tinycolor reads neither an alpha in rgb() nor one that is a percentage.
  const values = splitDimensions(match[2].replace('deg', ''));
  const color = parseColor(`${match[1]}(${values.slice(0, 3)})`);
  return color && {...color, alpha: parseRatio(values[3])};
}

/** Returns the color of the properties `<prefix>-color` and `<prefix>-opacity`. */
export function getStyleColor(style, prefix, defaultName = 'black') {
  const color =
    parseCssColor(style[`${prefix}-color`] ?? defaultName, style) ??
    parseColor(defaultName);
  return {
    ...color,
    alpha: color.alpha * parseRatio(style[`${prefix}-opacity`]),
  };
}

const parseOffset = (text) => parseCssLength(text) ?? 0;

const TRANSFORM_FUNCTIONS = new Map(
  Object.entries({
    matrix: (...values) => values.map(Number),
    translate: (x, y) => createTranslation(parseOffset(x), parseOffset(y)),
    translateX: (x) => createTranslation(parseOffset(x), 0),
    translateY: (y) => createTranslation(0, parseOffset(y)),
    scale: (x, y = x) => createScale(Number(x), Number(y)),
    scaleX: (x) => createScale(Number(x), 1),
    scaleY: (y) => createScale(1, Number(y)),
    rotate: (angle, x, y) =>
      applyAboutPivot(createRotation(parseAngle(angle)), {
        x: parseOffset(x),
        y: parseOffset(y),
      }),
    skewX: (angle) => [1, 0, Math.tan(parseAngle(angle)), 1, 0, 0],
    skewY: (angle) => [1, Math.tan(parseAngle(angle)), 0, 1, 0, 0],
  }),
);

/** Parses a transform attribute or property. An invalid one is the identity. */
export function parseTransform(text) {
  if (!text) return IDENTITY_MATRIX;
  const matrices = [...text.matchAll(/\b(\w+)\s*\(([^()]*)\)/g)].map((match) =>
    TRANSFORM_FUNCTIONS.get(match[1])?.(...splitDimensions(match[2])),
  );
  return matrices.every(
    (matrix) => matrix?.length === 6 && matrix.every(Number.isFinite),
  )
    ? multiplyMatrices(IDENTITY_MATRIX, ...matrices)
    : IDENTITY_MATRIX;
}

/** Returns `{x, y, width, height}`, or null if the attribute is missing or has no area. */
export function parseViewBox(text) {
  const [x, y, width, height] = parseNumberList(text);
  return width > 0 && height > 0 ? {x, y, width, height} : null;
}

const ALIGNMENT_RATIOS = {Min: 0, Mid: 0.5, Max: 1};

/** Returns the matrix that fits `viewBox`, which can be null, into a rectangle. */
export function getViewBoxMatrix(
  viewBox,
  {x = 0, y = 0, width, height},
  preserveAspectRatio = '',
) {
  if (!viewBox) return createTranslation(x, y);
  let scaleX = width / viewBox.width;
  let scaleY = height / viewBox.height;
  if (!preserveAspectRatio.includes('none')) {
    scaleX = (preserveAspectRatio.includes('slice') ? Math.max : Math.min)(
      scaleX,
      scaleY,
    );
    scaleY = scaleX;
  }
  const [, alignX = 'Mid', alignY = 'Mid'] =
    preserveAspectRatio.match(/x(Min|Mid|Max)Y(Min|Mid|Max)/) ?? [];
  return [
    scaleX,
    0,
    0,
    scaleY,
    x -
      viewBox.x * scaleX +
      (width - viewBox.width * scaleX) * ALIGNMENT_RATIOS[alignX],
    y -
      viewBox.y * scaleY +
      (height - viewBox.height * scaleY) * ALIGNMENT_RATIOS[alignY],
  ];
}
