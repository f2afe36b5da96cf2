import {
  CorruptFileError,
  concatenateBytes,
  createDataView,
  createRange,
  hasSignature,
} from '../../../../runtime';

const DIRECTORY_OFFSET = 12;
const RECORD_BYTE_SIZE = 16;
const WINDOWS_PLATFORM = 3;

/** Returns the big-endian bytes of 16-bit `words`. */
export function packWords(words) {
  const bytes = new Uint8Array(2 * words.length);
  for (let index = 0; index < words.length; index += 1) {
    bytes[2 * index] = words[index] >> 8;
    bytes[2 * index + 1] = words[index];
  }
  return bytes;
}

function splitLong(value) {
  return [value >>> 16, value & 0xffff];
}

/** Returns a Map from tag to bytes for a TrueType or OpenType file, or for the first font of a collection. */
export function readSfntTables(bytes) {
  const view = createDataView(bytes);
  const start = hasSignature(bytes, 'ttcf') ? view.getUint32(12) : 0;
  const tableCount = view.getUint16(start + 4);
  if (start + DIRECTORY_OFFSET + tableCount * RECORD_BYTE_SIZE > bytes.length)
    throw new CorruptFileError(
      `font of ${bytes.length} bytes declares ${tableCount} tables`,
    );
  return new Map(
    createRange(0, tableCount).map((index) => {
      const record = start + DIRECTORY_OFFSET + index * RECORD_BYTE_SIZE;
      const offset = view.getUint32(record + 8);
      return [
        String.fromCharCode(...bytes.subarray(record, record + 4)),
        bytes.subarray(offset, offset + view.getUint32(record + 12)),
      ];
    }),
  );
}

/** Returns a font file of `tables`. The checksums are 0, because neither Skia nor fontkit reads them. */
export function writeSfnt(tables) {
  const tags = [...tables.keys()].sort();
  const exponent = Math.floor(Math.log2(tags.length));
  const searchRange = RECORD_BYTE_SIZE * 2 ** exponent;
  const encoder = new TextEncoder();
  const directory = [
    encoder.encode(tables.has('CFF ') ? 'OTTO' : '\0\x01\0\0'),
    packWords([
      tags.length,
      searchRange,
      exponent,
      RECORD_BYTE_SIZE * tags.length - searchRange,
    ]),
  ];
  const contents = [];
  let offset = DIRECTORY_OFFSET + RECORD_BYTE_SIZE * tags.length;
  tags.forEach((tag) => {
    const table = tables.get(tag);
    const padding = new Uint8Array(-table.length & 3);
    directory.push(
      encoder.encode(tag),
      packWords([0, offset, table.length].flatMap(splitLong)),
    );
    contents.push(table, padding);
    offset += table.length + padding.length;
  });
  return concatenateBytes([...directory, ...contents]);
}

/** Returns a format 12 table for a Map from code point to glyph id. */
export function createCmapTable(glyphIds) {
  const groups = [...glyphIds.keys()]
    .sort((first, second) => first - second)
    .flatMap((codePoint) => [codePoint, codePoint, glyphIds.get(codePoint)]);
  const header = [0, 1, WINDOWS_PLATFORM, 10, ...splitLong(12), 12, 0];
  return packWords([
    ...header,
    ...[16 + 4 * groups.length, 0, glyphIds.size, ...groups].flatMap(splitLong),
  ]);
}

/** Returns a table with `name` as the family name and the PostScript name. */
export function createNameTable(name) {
  const records = [1, 6].flatMap((nameId) => [
    WINDOWS_PLATFORM,
    1,
    0x409,
    nameId,
    2 * name.length,
    0,
  ]);
  return packWords([
    0,
    2,
    6 + 2 * records.length,
    ...records,
    ...name.split('').map((character) => character.charCodeAt(0)),
  ]);
}

/** Returns a table of version 3, which has no glyph names. */
export function createPostTable() {
  return packWords([3, ...new Array(15).fill(0)]);
}

/** Returns the tables that an OpenType file needs beside CFF outlines. `advances` has one entry for each glyph. */
export function createMetricTables({unitsPerEm, advances}) {
  const [ascent, descent] = [0.9 * unitsPerEm, -0.25 * unitsPerEm];
  const createZeros = (count) => new Array(count).fill(0);
  const magicNumber = splitLong(0x5f0f3cf5);
  const bounds = [-unitsPerEm, -unitsPerEm, 2 * unitsPerEm, 1.5 * unitsPerEm];
  return [
    [
      'head',
      packWords([
        1,
        0,
        1,
        0,
        0,
        0,
        ...magicNumber,
        3,
        unitsPerEm,
        ...createZeros(8),
        ...bounds,
        0,
        8,
        2,
        0,
        0,
      ]),
    ],
    [
      'hhea',
      packWords([
        1,
        0,
        ascent,
        descent,
        0,
        unitsPerEm,
        0,
        0,
        unitsPerEm,
        1,
        ...createZeros(7),
        advances.length,
      ]),
    ],
    ['maxp', packWords([0, 0x5000, advances.length])],
    [
      'hmtx',
      packWords(advances.flatMap((advance) => [Math.round(advance), 0])),
    ],
  ];
}
