import {
  forEachSegment,
  isIdentityMatrix,
  isStraightSegment,
  toRect,
} from '../../../geometry';

// PDF syntax is built as ASCII strings. Every operator ends with a space or newline.

const MAX_NUMBER = 2e9;

/** PDF numbers have no exponent, which JavaScript prints below 1e-6. */
export function formatNumber(value, precision = 1e4) {
  const limitedValue =
    Math.abs(value) <= MAX_NUMBER ? value : Math.sign(value) * MAX_NUMBER || 0;
  return String(Math.round(limitedValue * precision) / precision);
}

export function formatNumbers(values) {
  return values.map((value) => formatNumber(value, 1e6)).join(' ');
}

export function formatReference(objectId) {
  return `${objectId} 0 R`;
}

function formatHex(value, digitCount) {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatName(text) {
  const characters = Array.from(new TextEncoder().encode(text), (byte) => {
    const character = String.fromCharCode(byte);
    return /[\w.+-]/.test(character) ? character : `#${formatHex(byte, 2)}`;
  });
  return `/${characters.join('')}`;
}

/** Returns the UTF-16 code units of `text` as a hexadecimal string. */
export function formatCodeUnits(text) {
  return `<${text.replace(/[^]/g, (character) => formatHex(character.charCodeAt(0), 4))}>`;
}

export function formatText(text) {
  return /^[ -~]*$/.test(text)
    ? `(${text.replace(/[\\()]/g, '\\$&')})`
    : formatCodeUnits(`\ufeff${text}`);
}

/** A string is syntax already. An object is a dictionary, without its null and undefined entries. */
export function formatValue(value) {
  if (typeof value === 'number') return formatNumbers([value]);
  if (typeof value !== 'object') return String(value);
  if (Array.isArray(value)) return `[${value.map(formatValue).join(' ')}]`;
  const entries = Object.keys(value)
    .filter((key) => value[key] !== null && value[key] !== undefined)
    .map((key) => `/${key} ${formatValue(value[key])}`);
  return `<<${entries.join(' ')}>>`;
}

export function toBox({minX, minY, maxX, maxY}) {
  return [minX, minY, maxX, maxY];
}

export function formatRectangle(bounds) {
  const {x, y, width, height} = toRect(bounds);
  return `${formatNumbers([x, y, width, height])} re `;
}

function formatPoint({x, y}) {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function formatPath(subpaths) {
  let path = '';
  const appendSegment = (start, end) => {
    path += isStraightSegment(start, end)
      ? `${formatPoint(end)} l\n`
      : `${formatPoint(start.outHandle)} ${formatPoint(end.inHandle)} ${formatPoint(end)} c\n`;
  };
  subpaths.forEach((subpath) => {
    if (subpath.nodes.length === 0) return;
    path += `${formatPoint(subpath.nodes[0])} m\n`;
    forEachSegment(subpath, appendSegment);
    if (subpath.isClosed) path += 'h\n';
  });
  return path;
}

/** Returns `content` under the graphics state that the operators `setup` establish. */
export function wrapInState(setup, content) {
  return setup && content ? `q ${setup}${content}Q\n` : content;
}

export function transformContent(matrix, content) {
  return wrapInState(
    isIdentityMatrix(matrix) ? '' : `${formatNumbers(matrix)} cm\n`,
    content,
  );
}

export function clipContent(subpaths, fillRule, content) {
  const path = formatPath(subpaths);
  return (
    path &&
    wrapInState(`${path}${fillRule === 'evenodd' ? 'W*' : 'W'} n\n`, content)
  );
}
