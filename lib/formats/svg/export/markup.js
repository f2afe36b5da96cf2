import {toBase64} from '@exodus/bytes/base64.js';

import {formatHexColor} from '../../../color';
import {
  forEachSegment,
  isIdentityMatrix,
  isStraightSegment,
  toRect,
} from '../../../geometry';
import {ImageFormat} from '../../../render';
import {formatXmlElement} from '../../common/xml';

/**
 * `content` is either child elements, or markup that is written as it is.
 * @typedef {{name: string, attributes: object, content: SvgElement[] | string}} SvgElement
 */

const JPEG_QUALITY = 95;

export function createElement(name, attributes = {}, content = []) {
  return {name, attributes, content};
}

/** Copies the attributes that are not null. Returns `target`. */
function copyAttributes(target, source) {
  Object.keys(source).forEach((name) => {
    if (source[name] !== null) target[name] = source[name];
  });
  return target;
}

/** Adds `attributes` to an element, or to a group around it if the element already has one of `conflictingNames`. */
export function addAttributes(element, attributes, conflictingNames = []) {
  const addedAttributes = copyAttributes({}, attributes);
  const names = Object.keys(addedAttributes);
  if (names.length === 0) return element;
  return names.concat(conflictingNames).some((name) => element.attributes[name])
    ? createElement('g', addedAttributes, [element])
    : createElement(
        element.name,
        copyAttributes(addedAttributes, element.attributes),
        element.content,
      );
}

export function serializeElement({name, attributes, content}, indent = '') {
  const hasChildren = typeof content !== 'string' && content.length > 0;
  const markup = hasChildren
    ? `\n${content.map((child) => serializeElement(child, `${indent}  `)).join('')}${indent}`
    : String(content);
  return `${indent}${formatXmlElement(name, attributes, markup)}\n`;
}

/** Keeps 5 decimals, or 6 significant digits of a value below 1. */
export function formatNumber(value) {
  const magnitude = Math.abs(value);
  if (magnitude >= 1) return Math.round(value * 1e5) / 1e5;
  return magnitude < 1e-9 ? 0 : Number(value.toPrecision(6));
}

/** Returns null for the default value, which omits the attribute. */
export function omitDefault(value, defaultValue) {
  if (value === defaultValue || value === undefined) return null;
  return typeof value === 'number' ? formatNumber(value) : value;
}

export function formatMatrix(matrix) {
  if (!matrix || isIdentityMatrix(matrix)) return null;
  const values = matrix.map(formatNumber);
  return isIdentityMatrix([...values.slice(0, 4), 0, 0])
    ? `translate(${values[4]} ${values[5]})`
    : `matrix(${values.join(' ')})`;
}

export function formatRect(bounds) {
  return Object.fromEntries(
    Object.entries(toRect(bounds)).map(([name, value]) => [
      name,
      formatNumber(value),
    ]),
  );
}

function formatPoint({x, y}) {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function formatPathData(subpaths) {
  const commands = [];
  subpaths.forEach((subpath) => {
    const {nodes, isClosed} = subpath;
    commands.push(`M${formatPoint(nodes[0])}`);
    forEachSegment(subpath, (start, end, index) => {
      if (!isStraightSegment(start, end))
        commands.push(
          `C${formatPoint(start.outHandle)} ${formatPoint(end.inHandle)} ${formatPoint(end)}`,
        );
      else if (index < nodes.length - 1) commands.push(`L${formatPoint(end)}`);
    });
    if (isClosed) commands.push('Z');
  });
  return commands.join('');
}

/** Returns a document color as the attributes `colorName` and `opacityName`. */
export function formatColor(
  context,
  color,
  {colorName, opacityName, opacity = 1},
) {
  return {
    [colorName]: formatHexColor(context.getDisplayColor(color)),
    [opacityName]: omitDefault(color.alpha * opacity, 1),
  };
}

/** Embeds and disposes a Skia image. */
export function createImageElement({image, matrix, format = 'png'}) {
  try {
    const bytes = image.encodeToBytes(
      format === 'jpeg' ? ImageFormat.JPEG : ImageFormat.PNG,
      JPEG_QUALITY,
    );
    return createElement('image', {
      width: image.width(),
      height: image.height(),
      transform: formatMatrix(matrix),
      'xlink:href': `data:image/${format};base64,${toBase64(bytes)}`,
    });
  } finally {
    image.dispose();
  }
}
