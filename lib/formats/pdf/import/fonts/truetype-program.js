import {
  CorruptFileError,
  createDataView,
  createRange,
} from '../../../../runtime';
import {MAC_ROMAN_NAMES, getGlyphNameText} from './encodings';

const REQUIRED_TAGS = ['glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp'];
// Some fonts assemble their glyphs in hinting programs. OS/2 holds the embedding license.
const OPTIONAL_TAGS = ['cvt ', 'fpgm', 'prep', 'OS/2'];
const SYMBOL_CODE_BASE = 0xf000;
const MAX_CODE_POINT = 0x10ffff;
const STANDARD_GLYPH_NAME_COUNT = 258;

/** Returns a function that reads 16-bit words. Past the end of `bytes` it gives 0. */
function createWordReader(bytes) {
  return (offset) => (bytes[offset] << 8) | bytes[offset + 1];
}

/** Returns a Map from code to glyph id. Ranges must ascend, which bounds the work. */
function readCmapSubtable(bytes) {
  const readWord = createWordReader(bytes);
  const readLong = (offset) =>
    readWord(offset) * 0x10000 + readWord(offset + 2);
  const glyphIds = new Map();
  let nextCode = 0;
  function addRange(start, end, getGlyphId) {
    for (
      let code = Math.max(start, nextCode);
      code <= Math.min(end, MAX_CODE_POINT);
      code += 1
    ) {
      const glyphId = getGlyphId(code - start);
      if (glyphId) glyphIds.set(code, glyphId);
      nextCode = code + 1;
    }
  }
  const format = readWord(0);
  if (format === 0) addRange(0, 255, (index) => bytes[6 + index]);
  if (format === 6)
    addRange(readWord(6), readWord(6) + readWord(8) - 1, (index) =>
      readWord(10 + 2 * index),
    );
  if (format === 4) {
    const arrayByteSize = readWord(6);
    for (let offset = 16; offset < 16 + arrayByteSize; offset += 2) {
      const [start, delta, distance] = [1, 2, 3].map((arrayIndex) =>
        readWord(offset + arrayIndex * arrayByteSize),
      );
      addRange(start, readWord(offset - 2), (index) => {
        if (distance === 0) return (start + index + delta) & 0xffff;
        const glyphId = readWord(
          offset + 3 * arrayByteSize + distance + 2 * index,
        );
        return glyphId && (glyphId + delta) & 0xffff;
      });
    }
  }
  if (format === 12) {
    for (
      let offset = 16;
      offset < Math.min(bytes.length, 16 + 12 * readLong(12));
      offset += 12
    )
      addRange(
        readLong(offset),
        readLong(offset + 4),
        (index) => readLong(offset + 8) + index,
      );
  }
  return glyphIds;
}

/** Returns the `unicode`, `symbol` and `mac` subtables, each of which can be empty. */
function readCmaps(bytes = new Uint8Array(0)) {
  const readWord = createWordReader(bytes);
  const recordOffsets = createRange(0, readWord(2)).map(
    (index) => 4 + 8 * index,
  );
  function readSubtable(encodingPattern) {
    const record = recordOffsets.find((offset) =>
      encodingPattern.test(`${readWord(offset)},${readWord(offset + 2)}`),
    );
    return record
      ? readCmapSubtable(
          bytes.subarray(readWord(record + 4) * 0x10000 + readWord(record + 6)),
        )
      : new Map();
  }
  return {
    unicode: readSubtable(/^(0,[0-4]|3,10?)$/),
    symbol: readSubtable(/^3,0$/),
    mac: readSubtable(/^1,0$/),
  };
}

/** Returns a Map from name to glyph id, for the glyphs whose names the `post` table spells out. */
function readGlyphNames(bytes = new Uint8Array(0)) {
  const readWord = createWordReader(bytes);
  const glyphCount = readWord(0) === 2 ? readWord(32) : 0;
  const names = [];
  for (
    let offset = 34 + 2 * glyphCount;
    offset < bytes.length;
    offset += bytes[offset] + 1
  )
    names.push(
      String.fromCharCode(
        ...bytes.subarray(offset + 1, offset + 1 + bytes[offset]),
      ),
    );
  return new Map(
    createRange(0, glyphCount).map((glyphId) => [
      names[readWord(34 + 2 * glyphId) - STANDARD_GLYPH_NAME_COUNT],
      glyphId,
    ]),
  );
}

/** Subsetters cut these tables short, which fontkit does not accept. */
function padTable(table, byteSize) {
  const paddedTable = new Uint8Array(Math.max(byteSize, table.length));
  paddedTable.set(table);
  return paddedTable;
}

/** Returns the FontProgram of a font with TrueType outlines. */
export function readTrueTypeProgram(tables) {
  const missingTag = REQUIRED_TAGS.find((tag) => !tables.has(tag));
  if (missingTag)
    throw new CorruptFileError(`TrueType font has no ${missingTag} table`);
  const readWord = (tag, offset) =>
    createDataView(tables.get(tag)).getUint16(offset);
  const glyphCount = readWord('maxp', 4);
  const offsetFormat = readWord('head', 50);
  if (offsetFormat > 1)
    throw new CorruptFileError(
      `indexToLocFormat must be 0 or 1, got ${offsetFormat}`,
    );
  const offsetByteSize = offsetFormat === 0 ? 2 : 4;
  const offsets = createDataView(tables.get('loca'));
  const getOffset = (index) =>
    offsetByteSize === 2
      ? offsets.getUint16(2 * index)
      : offsets.getUint32(4 * index);
  const locatedGlyphCount = Math.min(
    glyphCount,
    Math.floor(offsets.byteLength / offsetByteSize) - 1,
  );
  const {unicode, symbol, mac} = readCmaps(tables.get('cmap'));
  let glyphIdsByName = null;

  function findByName(name) {
    if (!name) return undefined;
    const glyphId =
      unicode.get(getGlyphNameText(name).codePointAt(0)) ??
      mac.get(MAC_ROMAN_NAMES.indexOf(name));
    if (glyphId) return glyphId;
    glyphIdsByName ??= readGlyphNames(tables.get('post'));
    return glyphIdsByName.get(name);
  }
  function findByCode(code) {
    if (!tables.has('cmap')) return code;
    return (
      symbol.get(SYMBOL_CODE_BASE + code) ?? symbol.get(code) ?? mac.get(code)
    );
  }
  return {
    isTrueType: true,
    glyphCount,
    builtInNames: [],
    unicodeGlyphIds: unicode,
    hasOutline: (glyphId) =>
      glyphId < locatedGlyphCount &&
      getOffset(glyphId + 1) > getOffset(glyphId),
    findSimpleGlyphId({code, name, isSymbolic}) {
      const glyphId = isSymbolic
        ? (findByCode(code) ?? findByName(name))
        : (findByName(name) ?? findByCode(code));
      return (
        glyphId ?? unicode.get(code) ?? unicode.get(SYMBOL_CODE_BASE + code)
      );
    },
    findCidGlyphId: (cid) => cid,
    getComponents: () => null,
    listTables: () => [
      ...[...REQUIRED_TAGS, ...OPTIONAL_TAGS]
        .filter((tag) => tables.has(tag))
        .map((tag) => [tag, tables.get(tag)]),
      ['hmtx', padTable(tables.get('hmtx'), 4 * glyphCount)],
      ['loca', padTable(tables.get('loca'), offsetByteSize * (glyphCount + 1))],
    ],
  };
}
