import {IDENTITY_MATRIX} from '../../../geometry';
import {CorruptFileError} from '../../../runtime';
import {findChild, findChildren, getTextContent} from '../../common/xml';
import {MESSAGES} from '../messages';
import {assertValid} from '../publication';

const MAX_NUMBER = 1e12;

export function parseNumber(text, defaultValue = 0) {
  if (text === undefined) return defaultValue;
  const value = Number(text);
  assertValid(Math.abs(value) < MAX_NUMBER, `invalid number ${text}`);
  return value;
}

export function parseNumbers(text = '') {
  return (text.match(/\S+/g) ?? []).map((part) => parseNumber(part));
}

export function parsePoint(text) {
  const [x = 0, y = 0] = parseNumbers(text);
  return {x, y};
}

export function parseMatrix(text) {
  const values = parseNumbers(text);
  return values.length === 6 ? values : IDENTITY_MATRIX;
}

/** `$ID/` marks a name that InDesign translates. */
export function parseName(text = '') {
  return text.replace(/^\$ID\//, '');
}

export function parseReference(text) {
  return text && text !== 'n' ? text : null;
}

export function findProperty(element, name) {
  return findChild(findChild(element, 'Properties'), name);
}

/** Returns a value that IDML writes either as an attribute or as a child of `Properties`. */
export function getPropertyText(element, name) {
  const property = findProperty(element, name);
  return property ? getTextContent(property) : element.attributes[name];
}

export function readSides(element) {
  const {Top, Right, Bottom, Left} = element?.attributes ?? {};
  return {
    top: parseNumber(Top),
    right: parseNumber(Right),
    bottom: parseNumber(Bottom),
    left: parseNumber(Left),
  };
}

export function readStop({attributes}) {
  return {
    offset: parseNumber(attributes.Location) / 100,
    midpoint: parseNumber(attributes.Midpoint, 50) / 100,
  };
}

function readTabStop(listItem) {
  const fields = Object.fromEntries(
    listItem.children.map((child) => [child.name, getTextContent(child)]),
  );
  return {
    position: parseNumber(fields.Position),
    alignment: fields.Alignment,
    leader: fields.Leader ?? '',
  };
}

function parseStrokeType(text, {dashedStyles}) {
  return dashedStyles.get(text) ?? {name: text.split('/').pop()};
}

// `property` is the element that holds the value, or undefined for an XML attribute.
const VALUE_PARSERS = {
  boolean: (text) => text === 'true' || text === '1',
  number: (text) => parseNumber(text),
  percent: (text) => parseNumber(text),
  permille: (text) => parseNumber(text),
  leading: (text) => (text === 'Auto' ? -1 : parseNumber(text)),
  reference: parseReference,
  point: parsePoint,
  dashes: parseNumbers,
  strokeType: parseStrokeType,
  ruleType: parseStrokeType,
  font: (text) => parseName(text.replace(/^CompositeFont\//, '')),
  insets: (text, {property}) =>
    property?.children.length > 0
      ? property.children.map((child) => parseNumber(getTextContent(child)))
      : parseNumbers(text),
  sides: (text, {property}) => readSides(property),
  count: (text, {property}) => findChildren(property, 'ListItem').length,
  tabStops: (text, {property}) =>
    findChildren(property, 'ListItem').map(readTabStop),
  bullet: (text, {property}) =>
    parseNumber(property?.attributes.BulletCharacterValue),
  opacityStops: () => [],
};

/** Returns the Attributes of `element` that `declarations` lists under `prefix` and their name. */
export function readAttributes(
  {dashedStyles, messages},
  element,
  declarations,
  prefix = '',
) {
  const attributes = {};
  if (!element) return attributes;
  function addValue(name, text, property) {
    // A style says "Nothing" for a value that it leaves unchanged.
    if (text === 'Nothing') return;
    const type = declarations[prefix + name][1];
    const parseValue =
      (typeof type === 'string' && VALUE_PARSERS[type]) || parseName;
    try {
      attributes[prefix + name] = parseValue(text, {property, dashedStyles});
    } catch (error) {
      // Other programs write IDML with values such as "50%" for a length.
      if (!(error instanceof CorruptFileError)) throw error;
      messages.add(MESSAGES.invalidSetting);
    }
  }
  const isDeclared = (name) => Array.isArray(declarations[prefix + name]);
  Object.keys(element.attributes).forEach((name) => {
    if (isDeclared(name)) addValue(name, element.attributes[name]);
  });
  findChild(element, 'Properties')?.children.forEach((property) => {
    if (isDeclared(property.name))
      addValue(property.name, getTextContent(property), property);
  });
  return attributes;
}
