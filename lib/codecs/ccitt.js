import {CCITTFaxDecoder} from 'pdfjs-dist/lib/core/ccitt.js';

/** Data with end-of-line codes starts with one, which has 11 zero bits. */
function startsWithEndOfLine(bytes) {
  return bytes[0] === 0 && bytes[1] < 0x20;
}

/**
 * A task that decodes fax data to rows of packed bits. Rows that the data lacks are white.
 * `k` is negative for Group 4, 0 for one-dimensional Group 3, and positive for two-dimensional Group 3.
 */
export function* decodeCcitt(
  bytes,
  {
    width,
    height,
    k,
    hasEndOfLine = false,
    isByteAligned = false,
    isBlackOne = false,
  },
) {
  let inputOffset = -1;
  const source = {
    next() {
      inputOffset += 1;
      return bytes[inputOffset] ?? -1;
    },
  };
  const decoder = new CCITTFaxDecoder(source, {
    K: k,
    Columns: width,
    Rows: height,
    EndOfLine: hasEndOfLine && startsWithEndOfLine(bytes),
    EncodedByteAlign: isByteAligned,
    BlackIs1: isBlackOne,
  });
  const rowByteSize = Math.ceil(width / 8);
  const output = new Uint8Array(rowByteSize * height).fill(
    isBlackOne ? 0 : 255,
  );
  for (let rowStart = 0; rowStart < output.length; rowStart += rowByteSize) {
    for (let offset = rowStart; offset < rowStart + rowByteSize; offset += 1) {
      const byte = decoder.readNextChar();
      if (byte === -1) return output;
      output[offset] = byte;
    }
    yield;
  }
  return output;
}
