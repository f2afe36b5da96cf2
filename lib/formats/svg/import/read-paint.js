import {createSolidPaint} from '../../../document';
import {getDeterminant, getDistance, multiplyMatrices} from '../../../geometry';
import {findChildren} from '../../common/xml';
import {findDefinition, resolveUnits} from './import-scope';
import {getNodeBounds} from '../../common/layer-nodes';
import {readPattern} from './read-pattern';
import {
  getStyleColor,
  parseCssColor,
  parseRatio,
  parseTransform,
  resolveLength,
  resolveRect,
} from './values';

const DEFAULT_PAINTS = {fill: 'black', stroke: 'none'};

function fadeColor(color, opacity) {
  return opacity === 1 ? color : {...color, alpha: color.alpha * opacity};
}

/** An importer resource: colors by their text. */
function createColorCache() {
  return new Map();
}

function readColor(text, {importer, style}) {
  const colors = importer.resources.getResource(createColorCache);
  const key = style.color ? `${text} ${style.color}` : text;
  if (!colors.has(key)) colors.set(key, parseCssColor(text, style));
  return colors.get(key);
}

function readStops(element, source, opacity) {
  let offset = 0;
  return findChildren(element, 'stop').map((stop) => {
    offset = Math.max(offset, parseRatio(stop.attributes.offset, 0));
    return {
      offset,
      color: fadeColor(
        getStyleColor(source.getTreeStyle(stop), 'stop'),
        opacity,
      ),
    };
  });
}

function readPoint(xText, yText, scope) {
  const {x, y} = resolveRect({x: xText, y: yText}, scope);
  return {x, y};
}

/** Each returns null for a gradient without extent. */
const GRADIENT_GEOMETRY_READERS = {
  linearGradient({x1, y1, x2 = '100%', y2}, scope) {
    const start = readPoint(x1, y1, scope);
    const end = readPoint(x2, y2, scope);
    return getDistance(start, end) > 0 ? {type: 'linear', start, end} : null;
  },
  radialGradient(
    {cx = '50%', cy = '50%', r = '50%', fx = cx, fy = cy, fr},
    scope,
  ) {
    const radius = resolveLength(r, scope, 'diagonal');
    if (!(radius > 0)) return null;
    return {
      type: 'radial',
      center: readPoint(cx, cy, scope),
      radius,
      focus: readPoint(fx, fy, scope),
      focusRadius: Math.max(0, resolveLength(fr, scope, 'diagonal') ?? 0),
    };
  },
};

function readGradient(element, scope, {bounds, opacity}) {
  const {attributes, contentElement} = scope.source.resolveTemplate(element);
  const stops = readStops(contentElement, scope.source, opacity);
  const units = resolveUnits(attributes.gradientUnits, scope, bounds);
  if (stops.length === 0 || !units) return null;
  const geometry = GRADIENT_GEOMETRY_READERS[element.name](
    attributes,
    units.scope,
  );
  if (stops.length === 1 || !geometry)
    return createSolidPaint(stops[stops.length - 1].color);
  const transform = multiplyMatrices(
    units.matrix,
    parseTransform(attributes.gradientTransform),
  );
  const spread = ['reflect', 'repeat'].includes(attributes.spreadMethod)
    ? attributes.spreadMethod
    : 'pad';
  return getDeterminant(transform) === 0
    ? null
    : {...geometry, stops, spread, transform};
}

/**
 * Returns the Paint or LayerPattern of the `property` 'fill' or 'stroke' in user space, or null.
 * `node` supplies the bounding box.
 */
export function* readPaint(property, scope, node) {
  const {style, contextStyle} = scope;
  let value = style[property] ?? DEFAULT_PAINTS[property];
  if (value === 'context-fill' || value === 'context-stroke') {
    const contextProperty = value.slice('context-'.length);
    value = contextStyle
      ? (contextStyle[contextProperty] ?? DEFAULT_PAINTS[contextProperty])
      : 'none';
  }
  if (value === 'none') return null;
  const opacity = parseRatio(style[`${property}-opacity`]);
  if (value.startsWith('url(')) {
    const element = findDefinition(
      scope,
      value,
      'linearGradient',
      'radialGradient',
      'pattern',
    );
    const options = {bounds: getNodeBounds(node), opacity};
    const paint =
      element &&
      (element.name === 'pattern'
        ? yield* readPattern(element, scope, options)
        : readGradient(element, scope, options));
    const fallbackColor = paint
      ? null
      : parseCssColor(value.slice(value.indexOf(')') + 1), style);
    return fallbackColor
      ? createSolidPaint(fadeColor(fallbackColor, opacity))
      : paint;
  }
  const color =
    readColor(value, scope) ?? parseCssColor(DEFAULT_PAINTS[property]);
  return color && createSolidPaint(fadeColor(color, opacity));
}
