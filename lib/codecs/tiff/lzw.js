import {CorruptFileError} from '../../runtime';

const CLEAR_CODE = 256;
const END_CODE = 257;
const CODE_COUNT = 4096;
const CODES_PER_STEP = 8192;

/**
 * A task that returns `byteSize` bytes of a TIFF LZW stream. A table entry is a range of the
 * output: an earlier string, with the byte that followed it.
 */
export function* decompressLzw(bytes, byteSize) {
  const output = new Uint8Array(byteSize);
  const starts = new Int32Array(CODE_COUNT + 1);
  // The variant of 1988 packs codes from the low bit, and widens them one code later.
  const isOldVariant = bytes[0] === 0 && (bytes[1] & 1) === 1;
  let lastCode = END_CODE;
  let length = 0;
  for (let position = 0, count = 1; length < byteSize; count += 1) {
    const width = Math.min(
      12,
      32 - Math.clz32(isOldVariant ? lastCode : lastCode + 1),
    );
    const offset = position >>> 3;
    if (offset >= bytes.length) break;
    const bits = isOldVariant
      ? (bytes[offset] |
          (bytes[offset + 1] << 8) |
          (bytes[offset + 2] << 16)) >>
        (position & 7)
      : ((bytes[offset] << 16) |
          (bytes[offset + 1] << 8) |
          bytes[offset + 2]) >>
        (24 - width - (position & 7));
    const code = bits & ((1 << width) - 1);
    position += width;
    if (code === END_CODE) break;
    if (code > lastCode)
      throw new CorruptFileError(`LZW code ${code} is not in the table`);
    lastCode = code === CLEAR_CODE ? END_CODE : lastCode + 1;
    starts[lastCode] = length;
    if (code < CLEAR_CODE) {
      output[length] = code;
      length += 1;
    } else if (code > END_CODE) {
      for (
        let source = starts[code], end = starts[code + 1];
        source <= end;
        source += 1, length += 1
      )
        output[length] = output[source];
    }
    if (count % CODES_PER_STEP === 0) yield;
  }
  return output;
}
