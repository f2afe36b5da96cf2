import {CCITTFaxDecoder} from 'pdfjs-dist/lib/core/ccitt.js';

/* eslint no-underscore-dangle: ["error", {"allowAfterSuper": true}] */

/**
 * Some scanners write runs of length 0, and refer to them from the next row. libtiff keeps such runs.
 * pdf.js would merge them away and lose the rest of the image.
 */
class FaxDecoder extends CCITTFaxDecoder {
  keepEmptyRun(end, isBlack) {
    if (
      end === this.codingLine[this.codingPos] &&
      end < this.columns &&
      (this.codingPos & 1) !== isBlack
    ) {
      this.codingPos += 1;
      this.codingLine[this.codingPos] = end;
    }
  }

  _addPixels(end, isBlack) {
    this.keepEmptyRun(end, isBlack);
    super._addPixels(end, isBlack);
  }

  _addPixelsNeg(end, isBlack) {
    this.keepEmptyRun(end, isBlack);
    super._addPixelsNeg(end, isBlack);
  }
}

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
  const decoder = new FaxDecoder(source, {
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
