import {createRange} from '../../../../runtime';
import {toArray} from '../syntax/objects';
import {readStream} from '../syntax/streams';
import {readCode, resolveCMap} from './cmaps';
import {
  getDefaultNames,
  getGlyphNameText,
  readEncodingNames,
} from './encodings';
import {readCollectionTexts} from './predefined-cmaps';

/**
 * What the character codes of a font stand for.
 * @typedef {object} CodeTable
 * @property {(bytes: Uint8Array, offset: number) => number} getCodeLength
 * @property {() => number[]} listCodes The codes that can have a glyph.
 * @property {(code: number) => {glyphId?: number, width?: number, text: string, vertical?: object}} describeCode Lengths are in ems.
 * @property {boolean} [isVertical]
 */

const SYMBOLIC_FLAG = 4;
const MAX_CID = 0xffff;

/** Returns the CodeTable of a font with one-byte codes. `widthScale` converts its widths to ems. */
export function readSimpleCodes(
  dictionary,
  {descriptor, program, fontName, widthScale},
) {
  const names = readEncodingNames(dictionary);
  const defaultNames = getDefaultNames(fontName, dictionary.get('Subtype'));
  const widths = toArray(dictionary.get('Widths'));
  const firstCode = dictionary.getNumber('FirstChar') ?? 0;
  const isSymbolic =
    names.length === 0 || (descriptor.getNumber('Flags') & SYMBOLIC_FLAG) !== 0;
  return {
    getCodeLength: () => 1,
    listCodes: () => createRange(0, 256),
    describeCode(code) {
      const name =
        names[code] || program?.builtInNames[code] || defaultNames[code];
      const width =
        Number(
          widths[code - firstCode] ?? descriptor.getNumber('MissingWidth'),
        ) || 0;
      const isAscii = code >= 32 && code < 127;
      return {
        glyphId: program?.findSimpleGlyphId({code, name, isSymbolic}),
        width: widths.length > 0 ? width * widthScale : undefined,
        // Fonts with invented glyph names usually keep the ASCII codes.
        text:
          getGlyphNameText(name, fontName) ||
          (isAscii ? String.fromCharCode(code) : ''),
      };
    },
  };
}

/** Reads a W or W2 array to a Map from CID to `size` numbers. */
function readCidMetrics(items, size) {
  const metrics = new Map();
  for (
    let index = 0, entryCount = 0;
    index < items.length && entryCount <= 2 * MAX_CID;
  ) {
    const [first, second] = [items[index], items[index + 1]];
    const isList = Array.isArray(second);
    const count = Math.min(
      MAX_CID + 1,
      isList ? second.length / size : second - first + 1,
    );
    for (let offset = 0; offset < count; offset += 1, entryCount += 1)
      metrics.set(
        first + offset,
        isList
          ? second.slice(offset * size, (offset + 1) * size)
          : items.slice(index + 2, index + 2 + size),
      );
    index += isList ? 2 : 2 + size;
  }
  return metrics;
}

function findCodeLength(codeRanges, bytes, offset) {
  const containsCode = ({low, high}) =>
    low.every(
      (min, index) =>
        bytes[offset + index] >= min && bytes[offset + index] <= high[index],
    );
  return (codeRanges.find(containsCode) ?? codeRanges[0]).low.length;
}

/** A task that returns the CodeTable of a Type 0 font. */
export function* readCompositeCodes(
  importer,
  dictionary,
  {descendant, program},
) {
  const encoding = dictionary.get('Encoding');
  const cmap = yield* resolveCMap(importer, encoding);
  const cidTexts = dictionary.getStream('ToUnicode')
    ? null
    : yield* readCollectionTexts(importer, descendant);
  const glyphMapStream = program && descendant.getStream('CIDToGIDMap');
  const glyphMap = glyphMapStream && (yield* readStream(glyphMapStream));
  const widths = readCidMetrics(descendant.get('W') ?? [], 1);
  const defaultWidth = descendant.getNumber('DW') ?? 1000;
  const verticalMetrics = readCidMetrics(descendant.get('W2') ?? [], 3);
  const [defaultOriginY, defaultAdvance] = descendant.getNumbers('DW2', 2) ?? [
    880, -1000,
  ];
  const isVertical =
    /\bV$/.test(encoding) ||
    dictionary.getStream('Encoding')?.get('WMode') === 1;
  const isUnicodeKeyed = dictionary.getName('ToUnicode') === 'Identity-H';
  const codePoints = new Map(
    [...(program?.unicodeGlyphIds ?? [])]
      .reverse()
      .map(([codePoint, glyphId]) => [glyphId, codePoint]),
  );

  function describeCode(code) {
    const value = cmap.values.get(code) ?? code;
    // Some programs write CIDs in the syntax of a ToUnicode map.
    const cid = typeof value === 'string' ? value.charCodeAt(0) : value;
    const glyphId = program?.findCidGlyphId(
      glyphMap ? readCode(glyphMap, 2 * cid, 2) : cid,
    );
    const width = Number(widths.get(cid)?.[0] ?? defaultWidth) || 0;
    const codePoint = isUnicodeKeyed ? code : codePoints.get(glyphId);
    const [advance, originX, originY] = verticalMetrics.get(cid) ?? [
      defaultAdvance,
      width / 2,
      defaultOriginY,
    ];
    return {
      glyphId,
      width: width / 1000,
      text:
        cidTexts?.get(cid) ??
        (codePoint ? String.fromCodePoint(codePoint) : ''),
      vertical: isVertical
        ? {
            advance: advance / 1000,
            originX: originX / 1000,
            originY: originY / 1000,
          }
        : null,
    };
  }
  return {
    isVertical,
    describeCode,
    getCodeLength:
      cmap.codeRanges.length > 0
        ? (bytes, offset) => findCodeLength(cmap.codeRanges, bytes, offset)
        : () => 2,
    listCodes: () =>
      cmap.values.size > 0
        ? [...cmap.values.keys()]
        : [
            ...widths.keys(),
            ...(glyphMap
              ? []
              : createRange(0, program.glyphCount).filter(program.hasOutline)),
          ],
  };
}
