import {
  CFF,
  CFFCharset,
  CFFCompiler,
  CFFHeader,
  CFFIndex,
  CFFParser,
  CFFPrivateDict,
  CFFTopDict,
} from 'pdfjs-dist/lib/core/cff_parser.js';
import {Stream} from 'pdfjs-dist/lib/core/stream.js';
import {Type1Font} from 'pdfjs-dist/lib/core/type1_font.js';

import {
  clampNumber,
  forEachSegment,
  isStraightSegment,
} from '../../../../geometry';
import {CorruptFileError, createRange} from '../../../../runtime';
import {STANDARD_NAMES, getGlyphNameText} from './encodings';
import {createMetricTables} from './sfnt';

export const DEFAULT_UNITS_PER_EM = 1000;
const DEFAULT_FONT_MATRIX = [0.001, 0, 0, 0.001, 0, 0];
const OPERATORS = {
  lineTo: 5,
  curveTo: 8,
  endGlyph: 14,
  moveTo: 21,
  shortInteger: 28,
};
const MAX_COORDINATE = 16000;

/**
 * `charset` has the name of each glyph, or its CID if `isCidKeyed`. `accents` has `[x, y, baseCode,
 * accentCode]` for each glyph that consists of two others.
 */
function createProgram({
  bytes,
  charset,
  fontMatrix = DEFAULT_FONT_MATRIX,
  builtInNames = [],
  accents = [],
  isCidKeyed = false,
}) {
  const unitsPerEm = clampNumber(
    Math.round(1 / Math.abs(fontMatrix[3])) || DEFAULT_UNITS_PER_EM,
    16,
    MAX_COORDINATE,
  );
  const glyphIds = new Map(charset.map((key, glyphId) => [key, glyphId]));
  const unicodeGlyphIds = new Map();
  (isCidKeyed ? [] : charset).forEach((name, glyphId) => {
    const text = getGlyphNameText(name);
    if (text.length === 1 && !name.includes('.'))
      unicodeGlyphIds.set(text.codePointAt(0), glyphId);
  });
  return {
    isTrueType: false,
    glyphCount: charset.length,
    builtInNames,
    unicodeGlyphIds,
    hasOutline: (glyphId) =>
      glyphId < charset.length && charset[glyphId] !== '.notdef',
    findSimpleGlyphId: ({code, name}) =>
      glyphIds.get(isCidKeyed ? code : name) ??
      unicodeGlyphIds.get(getGlyphNameText(name).codePointAt(0)),
    findCidGlyphId: (cid) => (isCidKeyed ? glyphIds.get(cid) : cid),
    getComponents(glyphId) {
      if (!accents[glyphId]) return null;
      const [x, y, baseCode, accentCode] = accents[glyphId];
      return [
        {id: glyphIds.get(STANDARD_NAMES[baseCode]), x: 0, y: 0},
        {
          id: glyphIds.get(STANDARD_NAMES[accentCode]),
          x: x / unitsPerEm,
          y: y / unitsPerEm,
        },
      ].filter(({id}) => id !== undefined);
    },
    listTables: (widths) => [
      ['CFF ', bytes],
      ...createMetricTables({
        unitsPerEm,
        advances: charset.map((_, glyphId) =>
          Math.max(0, unitsPerEm * (widths.get(glyphId) ?? 0)),
        ),
      }),
    ],
  };
}

/** Returns the FontProgram of CFF data. Compiling it again drops damaged glyphs. */
export function readCffProgram(data) {
  const cff = new CFFParser(new Stream(data.slice()), {}, true).parse();
  const charset = cff.charset.charset.slice(0, cff.charStrings.count);
  const bytes = Uint8Array.from(new CFFCompiler(cff).compile());
  return createProgram({
    bytes,
    charset,
    isCidKeyed: cff.isCIDFont,
    // The compiler has moved the matrix of a CID-keyed font into its subfonts.
    fontMatrix: (cff.isCIDFont ? cff.fdArray[0] : cff.topDict).getByName(
      'FontMatrix',
    ),
    builtInNames: createRange(0, 256).map(
      (code) => cff.encoding && charset[cff.encoding.encoding[code]],
    ),
    accents: cff.seacs,
  });
}

/** Converts a Type 1 font to a FontProgram with CFF outlines. */
export function readType1Program(data, stream) {
  const properties = {
    length1: stream.getNumber('Length1'),
    length2: stream.getNumber('Length2'),
    fontMatrix: DEFAULT_FONT_MATRIX,
    bbox: [0, 0, 0, 0],
    widths: {},
  };
  const font = new Type1Font('Embedded', new Stream(data), properties);
  if (font.numGlyphs === 1)
    throw new CorruptFileError('Type 1 font has no glyphs');
  return createProgram({
    bytes: Uint8Array.from(font.data),
    charset: font.getCharset(),
    fontMatrix: properties.fontMatrix,
    builtInNames: properties.builtInEncoding ?? [],
    accents: font.seacs,
  });
}

function encodeCharstring(subpaths) {
  const bytes = [];
  const pen = {x: 0, y: 0};
  function addOperation(operator, points) {
    points.forEach((point) =>
      ['x', 'y'].forEach((axis) => {
        const distance =
          Math.round(
            clampNumber(point[axis], -MAX_COORDINATE, MAX_COORDINATE),
          ) - pen[axis];
        pen[axis] += distance;
        bytes.push(
          OPERATORS.shortInteger,
          (distance >> 8) & 255,
          distance & 255,
        );
      }),
    );
    bytes.push(operator);
  }
  subpaths.forEach((subpath) => {
    addOperation(OPERATORS.moveTo, [subpath.nodes[0]]);
    forEachSegment(subpath, (start, end) =>
      isStraightSegment(start, end)
        ? addOperation(OPERATORS.lineTo, [end])
        : addOperation(OPERATORS.curveTo, [start.outHandle, end.inHandle, end]),
    );
  });
  return [...bytes, OPERATORS.endGlyph];
}

/** Returns a FontProgram for a Map from glyph name to subpaths, in thousandths of an em with y up. */
export function createOutlineProgram(outlines) {
  const cff = new CFF();
  const glyphNames = createRange(0, outlines.size).map((index) => `g${index}`);
  glyphNames.forEach((name) => cff.strings.add(name));
  Object.assign(cff, {
    header: new CFFHeader(1, 0, 4, 4),
    names: ['Embedded'],
    topDict: new CFFTopDict(),
    globalSubrIndex: new CFFIndex(),
    charset: new CFFCharset(false, 0, ['.notdef', ...glyphNames]),
    charStrings: new CFFIndex(),
  });
  ['charset', 'CharStrings', 'Private'].forEach((key) =>
    cff.topDict.setByName(key, null),
  );
  cff.topDict.privateDict = new CFFPrivateDict();
  cff.topDict.privateDict.setByName('defaultWidthX', 0);
  [[], ...outlines.values()].forEach((subpaths) =>
    cff.charStrings.add(encodeCharstring(subpaths)),
  );
  return {
    ...createProgram({
      bytes: Uint8Array.from(new CFFCompiler(cff).compile()),
      charset: ['.notdef', ...outlines.keys()],
    }),
    unicodeGlyphIds: new Map(),
  };
}
