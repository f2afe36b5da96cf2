import {
  IDENTITY_MATRIX,
  expandBounds,
  toDegrees,
  toRect,
} from '../../../../geometry';
import {BLUR_EXTENT} from '../../../../render';
import {
  enterDefinition,
  findDefinition,
  resolveEffectRegion,
  resolveUnits,
} from '../import-scope';
import {
  parseAngle,
  parseCssLength,
  parseNumberList,
  parseRatio,
  resolveLength,
} from '../values';

/**
 * `units` resolves the lengths of its primitives, and `region` is null for a filter that shows nothing.
 * @typedef {{name: string, attributes: object, children: XmlElement[], style: object}} Primitive
 * @typedef {{primitives: Primitive[], region: Bounds | null, units: {scope: ImportScope, matrix: Matrix}, scope: ImportScope}} Filter
 */

const FUNCTION_PATTERN = /([a-z-]{1,12})\(((?:[^()]|\([^()]*\))*)\)/g;

function createPrimitive(name, attributes, {children = [], style} = {}) {
  return {
    name,
    attributes,
    children,
    style: {'color-interpolation-filters': 'sRGB', ...style},
  };
}

function createLinearTransfer(slope, intercept, channels = 'RGB') {
  const attributes = {
    type: 'linear',
    slope: `${slope}`,
    intercept: `${intercept}`,
  };
  return createPrimitive(
    'feComponentTransfer',
    {},
    {
      children: [...channels].map((channel) => ({
        name: `feFunc${channel}`,
        attributes,
      })),
    },
  );
}

function createSepiaMatrix(amount) {
  const rows = [
    [0.393, 0.769, 0.189],
    [0.349, 0.686, 0.168],
    [0.272, 0.534, 0.131],
  ];
  const values = rows.flatMap((row, rowIndex) => [
    ...row.map(
      (value, index) => value * amount + (index === rowIndex ? 1 - amount : 0),
    ),
    0,
    0,
  ]);
  return createPrimitive('feColorMatrix', {values: `${values} 0 0 0 1 0`});
}

const parseAmount = (text) => parseCssLength(text, 1) ?? 1;

/** The primitive that equals each CSS filter function. */
const FILTER_FUNCTIONS = new Map(
  Object.entries({
    blur: (text, scope) =>
      createPrimitive('feGaussianBlur', {
        stdDeviation: `${resolveLength(text, scope, 'diagonal') ?? 0}`,
      }),
    'drop-shadow': (text, scope) => {
      const words = text.match(/[^\s(]+(\([^)]*\))?/g) ?? [];
      const lengths = words.map((word) =>
        resolveLength(word, scope, 'diagonal'),
      );
      const [dx, dy, stdDeviation = '0'] = lengths
        .filter((length) => length !== undefined)
        .map(String);
      const style = {
        color: scope.style.color,
        'flood-color': words[lengths.indexOf(undefined)] ?? 'currentColor',
      };
      return createPrimitive('feDropShadow', {dx, dy, stdDeviation}, {style});
    },
    brightness: (text) => createLinearTransfer(parseAmount(text), 0),
    contrast: (text) =>
      createLinearTransfer(parseAmount(text), (1 - parseAmount(text)) / 2),
    invert: (text) =>
      createLinearTransfer(1 - 2 * parseRatio(text), parseRatio(text)),
    opacity: (text) => createLinearTransfer(parseRatio(text), 0, 'A'),
    grayscale: (text) =>
      createPrimitive('feColorMatrix', {
        type: 'saturate',
        values: `${1 - parseRatio(text)}`,
      }),
    saturate: (text) =>
      createPrimitive('feColorMatrix', {
        type: 'saturate',
        values: `${parseAmount(text)}`,
      }),
    'hue-rotate': (text) =>
      createPrimitive('feColorMatrix', {
        type: 'hueRotate',
        values: `${toDegrees(parseAngle(text))}`,
      }),
    sepia: (text) => createSepiaMatrix(parseRatio(text)),
  }),
);

function createFunctionFilter(primitive, scope, bounds) {
  const {dx = 0, dy = 0, stdDeviation = 0} = primitive.attributes;
  const {width, height} = toRect(bounds);
  // A filter function has no region. The last term leaves room for strokes.
  const margin =
    Math.hypot(dx, dy) +
    BLUR_EXTENT * Math.abs(stdDeviation) +
    Math.max(width, height, 1) / 4;
  return {
    primitives: [primitive],
    region: expandBounds(bounds, margin),
    units: {scope, matrix: IDENTITY_MATRIX},
    scope,
  };
}

function readFilterElement(element, scope, bounds) {
  const {source} = scope;
  const {attributes, contentElement} = source.resolveTemplate(element);
  const primitives = contentElement.children
    .filter(({name}) => name.startsWith('fe'))
    .map((child) => ({...child, style: source.getTreeStyle(child)}));
  const units = resolveUnits(
    attributes.primitiveUnits ?? 'userSpaceOnUse',
    scope,
    bounds,
  );
  const region =
    units && primitives.length > 0
      ? resolveEffectRegion(
          attributes,
          resolveUnits(attributes.filterUnits, scope, bounds),
        )
      : null;
  return {primitives, region, units, scope: enterDefinition(scope, element)};
}

/** Returns the filters of an element whose bounding box is `bounds`, in the order of application. */
export function readFilters(scope, bounds) {
  return [...(scope.style.filter ?? '').matchAll(FUNCTION_PATTERN)].flatMap(
    ([value, name, argumentText]) => {
      if (FILTER_FUNCTIONS.has(name))
        return bounds
          ? [
              createFunctionFilter(
                FILTER_FUNCTIONS.get(name)(argumentText, scope),
                scope,
                bounds,
              ),
            ]
          : [];
      const element = findDefinition(scope, value, 'filter');
      return element ? [readFilterElement(element, scope, bounds)] : [];
    },
  );
}

/** Parses one or two numbers as `{x, y}`, scaled by `matrix`. */
export function parseScaledPair(text, matrix) {
  const [x = 0, y = x] = parseNumberList(text);
  return {x: x * matrix[0], y: y * matrix[3]};
}

/**
 * Returns the result of the last primitive. `evaluatePrimitive(primitive, getInput)` returns the
 * result of one, and `getSource(name)` that of 'SourceGraphic' or 'SourceAlpha'.
 */
export function* evaluateFilter({primitives}, {getSource, evaluatePrimitive}) {
  const namedResults = new Map();
  let lastResult = getSource('SourceGraphic');
  const getInput = (name) =>
    name === 'SourceGraphic' || name === 'SourceAlpha'
      ? getSource(name)
      : (namedResults.get(name) ?? lastResult);
  for (const primitive of primitives) {
    lastResult = evaluatePrimitive(primitive, getInput);
    if (!lastResult) return null;
    if (primitive.attributes.result)
      namedResults.set(primitive.attributes.result, lastResult);
    yield;
  }
  return lastResult;
}
