import {Jbig2Image} from 'pdfjs-dist/lib/core/jbig2.js';

import {assertImageSize} from '../../../../document';
import {CorruptFileError, createDataView} from '../../../../runtime';
import {readStream} from '../syntax/streams';

const MAX_READS_PER_BYTE = 64;
// More references need the long form of a segment header, which the decoder misreads.
const MAX_REFERENCE_COUNT = 4;
const UNKNOWN_SIZE = 0xffffffff;
// The regions and the page information, which all start with a width and a height.
const SIZED_SEGMENT_TYPES = [6, 7, 22, 23, 38, 39, 48];

/** The decoder trusts segment headers, and would allocate or loop without limit on a bad one. */
function assertSegmentHeaders(bytes) {
  const view = createDataView(bytes);
  for (let offset = 0; offset < bytes.length;) {
    const number = view.getUint32(offset);
    const flags = bytes[offset + 4];
    const referenceCount = bytes[offset + 5] >> 5;
    if (referenceCount > MAX_REFERENCE_COUNT)
      throw new CorruptFileError(
        `JBIG2 segment ${number} has more than ${MAX_REFERENCE_COUNT} references`,
      );
    const referenceByteSize =
      [1, 2].find((byteSize) => number <= 256 ** byteSize) ?? 4;
    const pageNumberByteSize = flags & 0x40 ? 4 : 1;
    const dataOffset =
      offset + 10 + referenceCount * referenceByteSize + pageNumberByteSize;
    if (SIZED_SEGMENT_TYPES.includes(flags & 0x3f)) {
      const height = view.getUint32(dataOffset + 4);
      if (height === UNKNOWN_SIZE)
        throw new CorruptFileError(`JBIG2 segment ${number} has no height`);
      assertImageSize(Math.max(1, view.getUint32(dataOffset)), height);
    }
    offset = dataOffset + view.getUint32(dataOffset - 4);
  }
}

/** On damaged data, the JBIG2 decoder reads its last byte without end. This view of `bytes` stops it. */
function limitRepeatedReads(bytes) {
  const readCounts = new Uint8Array(bytes.length + 1);
  return new Proxy(bytes, {
    get(target, key) {
      if (key === 'length') return bytes.length;
      const offset = Math.min(Number(key), bytes.length);
      readCounts[offset] += 1;
      if (readCounts[offset] > MAX_READS_PER_BYTE)
        throw new CorruptFileError(
          `JBIG2 segment continues past its end at offset ${offset}`,
        );
      return bytes[offset];
    },
  });
}

/** A task that returns rows of packed bits, where 1 is black. */
export function* decodeJbig2(bytes, parameters) {
  const globals = parameters.getStream('JBIG2Globals');
  const parts = globals ? [yield* readStream(globals), bytes] : [bytes];
  parts.forEach(assertSegmentHeaders);
  return new Jbig2Image().parseChunks(
    parts.map((data) => ({
      data: limitRepeatedReads(data),
      start: 0,
      end: data.length,
    })),
  );
}
