import {
  ITEM_ATTRIBUTES,
  TABLE_ATTRIBUTES,
  TEXT_ATTRIBUTES,
} from '../attributes';
import {readFamilyName} from './read-fonts';

const CHUNKS = {languageName: 0x2d0f, dashLengths: 0x5a4f};
const TAB_ALIGNMENTS = [
  'LeftAlign',
  'CenterAlign',
  'RightAlign',
  'CharacterAlign',
];
const STROKE_TYPE_NAMES = {
  0x5a29: 'Solid',
  0x5a2a: 'Dashed',
  0x5a37: 'Canned Dashed 4x4',
  0x5a38: 'Canned Dashed 3x2',
  0x5a39: 'Canned Dotted',
  0x5a3f: 'Japanese Dots',
  0x1040c: 'n',
};

/** Returns Stops from their offsets, and from the absolute position of the midpoint after each. */
export function createStops(offsets, midpointPositions) {
  return offsets.map((offset, index) => {
    const previousOffset = offsets[index - 1];
    return {
      offset,
      midpoint:
        offset > previousOffset
          ? (midpointPositions[index - 1] - previousOffset) /
            (offset - previousOffset)
          : 0.5,
    };
  });
}

function readNumber([value]) {
  if (value.length === 8) return value.readDouble();
  return value.length === 4 ? value.readUint32() : value.readUint16();
}

function readTabStop(value) {
  const position = value.readDouble();
  const alignment = TAB_ALIGNMENTS[value.readUint16()];
  if (alignment === 'CharacterAlign') value.skipBytes(2);
  const codes = value.readArray(value.readUint16(), () => value.readUint16());
  return {position, alignment, leader: String.fromCharCode(...codes)};
}

function readOpacityStops([value]) {
  const records = value.readArray(value.readUint32(), () =>
    value.readDoubles(3),
  );
  const [offsets, midpoints, percents] = [0, 1, 2].map((field) =>
    records.map((record) => record[field]),
  );
  return createStops(offsets, midpoints).map((stop, index) => ({
    ...stop,
    opacity: percents[index] / 100,
  }));
}

function readRuleType([code]) {
  return {name: STROKE_TYPE_NAMES[code.readUint32()] ?? 'Striped'};
}

function readStrokeType([reference, code], store) {
  const lengths = store.findChunk(reference.readUint32(), CHUNKS.dashLengths);
  if (lengths)
    return {name: 'Dashed', dashes: lengths.readDoubles(lengths.readUint32())};
  return code && readRuleType([code]);
}

// Each takes the Cursors over the values of one attribute.
const VALUE_READERS = {
  number: readNumber,
  leading: readNumber,
  boolean: (values) => readNumber(values) !== 0,
  percent: (values) => readNumber(values) * 100,
  permille: (values) => readNumber(values) * 1000,
  reference: ([value]) => value.readReference(),
  count: ([value]) => value.readUint32(),
  bullet: ([value]) => value.skipBytes(4).readUint32(),
  string: ([value]) => value.readString(),
  point: ([value]) => value.readPoint(),
  dashes: ([value]) => value.readDoubles(value.skipBytes(8).readUint32()),
  tabStops: ([value]) =>
    value.readArray(value.readUint16(), () => readTabStop(value)),
  opacityStops: readOpacityStops,
  strokeType: readStrokeType,
  ruleType: readRuleType,
  font: ([value], store) => readFamilyName(store, value.readUint32()),
  language: ([value], store) =>
    store.findChunk(value.readUint32(), CHUNKS.languageName)?.readString(),
};

/** Returns the `id` of the next attribute, and a Cursor over its `payload`. */
export function readAttributeRecord(cursor) {
  return {
    id: cursor.readUint32(),
    payload: cursor.readSlice(cursor.readUint16()),
  };
}

/** Returns a Cursor for each value in the payload of an attribute. */
export function readValues(payload) {
  return payload.readArray(payload.readUint16(), () =>
    payload.readSlice(payload.skipBytes(4).readUint16()),
  );
}

function createAttributeReader(declarations) {
  const declarationsById = new Map(
    Object.entries(declarations).map(([name, [id, type]]) => [
      id,
      {name, type},
    ]),
  );
  return (store, cursor, count = cursor?.readUint16()) => {
    const attributes = {};
    for (let index = 0; index < count; index += 1) {
      const {id, payload} = readAttributeRecord(cursor);
      const values = declarationsById.has(id) ? readValues(payload) : [];
      if (values.length === 0) continue;
      const {name, type} = declarationsById.get(id);
      const value =
        typeof type === 'string'
          ? VALUE_READERS[type](values, store)
          : type[readNumber(values)];
      if (value !== undefined) attributes[name] = value;
    }
    return attributes;
  };
}

// Each reads a list of attributes. Its count has 16 bits unless it is given, and no cursor is an empty list.
export const readItemAttributes = createAttributeReader(ITEM_ATTRIBUTES);
export const readTextAttributes = createAttributeReader(TEXT_ATTRIBUTES);
export const readTableAttributes = createAttributeReader(TABLE_ATTRIBUTES);
