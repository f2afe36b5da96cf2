import {CorruptFileError, createDataView} from '../../runtime';

const FAST_BIT_COUNT = 12;
const LENGTH_MASK = 63;
const DIFFERENCE_SHIFT = 6;
// A row that is cut short reads zeros past the end, before the error for it is thrown.
export const STREAM_PADDING = 8;

/** A symbol holds the bit length of a difference. Nikon adds the number of omitted low bits above it. */
function getExtraBitCount(symbol) {
  return symbol === 16 ? 0 : (symbol & 15) - (symbol >> 4);
}

function decodeDifference(symbol, extraBits) {
  if (symbol === 16) return 32768;
  const length = symbol & 15;
  const omittedCount = symbol >> 4;
  const value = ((2 * extraBits + 1) << omittedCount) >> 1;
  return length === 0 || value >> (length - 1)
    ? value
    : value - (1 << length) + Number(omittedCount === 0);
}

function fillDifferences(differences, {symbol, length, totalLength, prefix}) {
  const span = 1 << (FAST_BIT_COUNT - totalLength);
  let index = prefix >> (16 - FAST_BIT_COUNT);
  for (
    let extraBits = 0;
    extraBits < 1 << (totalLength - length);
    extraBits += 1
  ) {
    const entry =
      (decodeDifference(symbol, extraBits) << DIFFERENCE_SHIFT) | totalLength;
    for (const end = index + span; index < end; index += 1)
      differences[index] = entry;
  }
}

/** `counts` gives the number of codes of each length from 1 to 16, as in a JPEG file. */
export function createHuffmanTable(counts, symbols) {
  // By the next 16 bits: the code's length and symbol. By the next 12: the whole difference, if it fits.
  const codes = new Uint16Array(1 << 16);
  const differences = new Int32Array(1 << FAST_BIT_COUNT);
  let prefix = 0;
  let symbolIndex = 0;
  counts.forEach((count, index) => {
    const length = index + 1;
    for (const symbol of symbols.slice(symbolIndex, symbolIndex + count)) {
      if (prefix >= codes.length || getExtraBitCount(symbol) < 0)
        throw new CorruptFileError(
          `Huffman table has an invalid code of length ${length} for symbol ${symbol}`,
        );
      codes.fill((length << 8) | symbol, prefix, prefix + (1 << (16 - length)));
      const totalLength = length + getExtraBitCount(symbol);
      if (totalLength <= FAST_BIT_COUNT)
        fillDifferences(differences, {symbol, length, totalLength, prefix});
      prefix += 1 << (16 - length);
    }
    symbolIndex += count;
  });
  return {codes, differences};
}

/** Reads Huffman-coded differences, as lossless JPEG and Nikon's compression store them. */
export class DifferenceDecoder {
  /** `bytes` end with STREAM_PADDING bytes that are not part of the stream. */
  constructor(bytes) {
    this.view = createDataView(bytes);
    this.position = 0;
  }

  readLongEntry(codes, position) {
    const peekBits = (start) =>
      (this.view.getInt32(start >>> 3) << (start & 7)) >>> 16;
    const code = codes[peekBits(position)];
    if (code === 0)
      throw new CorruptFileError(`invalid Huffman code at bit ${position}`);
    const extraBitCount = getExtraBitCount(code & 255);
    const extraBits = peekBits(position + (code >> 8)) >> (16 - extraBitCount);
    return (
      (decodeDifference(code & 255, extraBits) << DIFFERENCE_SHIFT) |
      ((code >> 8) + extraBitCount)
    );
  }

  /** Sets each sample of `row` from `start` on to the one `distance` before it, plus a difference. `tables` take turns. */
  decodeRow(row, {tables, start, distance}) {
    const {view} = this;
    const {length} = row;
    const tableCount = tables.length;
    let {position} = this;
    for (let index = start; index < length; index += 1) {
      const table = tables[index % tableCount];
      const entry =
        table.differences[
          (view.getInt32(position >>> 3) << (position & 7)) >>> 20
        ] || this.readLongEntry(table.codes, position);
      position += entry & LENGTH_MASK;
      row[index] = row[index - distance] + (entry >> DIFFERENCE_SHIFT);
    }
    this.position = position;
  }
}
