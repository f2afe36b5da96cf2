import {Inflate} from 'fflate';
import {Ascii85Stream} from 'pdfjs-dist/lib/core/ascii_85_stream.js';
import {AsciiHexStream} from 'pdfjs-dist/lib/core/ascii_hex_stream.js';
import {LZWStream} from 'pdfjs-dist/lib/core/lzw_stream.js';
import {PredictorStream} from 'pdfjs-dist/lib/core/predictor_stream.js';
import {Dict} from 'pdfjs-dist/lib/core/primitives.js';
import {RunLengthStream} from 'pdfjs-dist/lib/core/run_length_stream.js';
import {Stream} from 'pdfjs-dist/lib/core/stream.js';

import {
  CorruptFileError,
  UserError,
  concatenateBytes,
  formatByteSize,
} from '../../../../runtime';
import {Dictionary, EMPTY_DICTIONARY, toArray} from './objects';

/** The limit for a stream other than an image, and for all content of one page. */
export const MAX_STREAM_BYTE_SIZE = 64 * 1024 ** 2;

const INFLATE_CHUNK_BYTE_SIZE = 8192;
const ZLIB_HEADER_BYTE_SIZE = 2;
const FILTER_ABBREVIATIONS = new Map(
  Object.entries({
    A85: 'ASCII85Decode',
    AHx: 'ASCIIHexDecode',
    CCF: 'CCITTFaxDecode',
    DCT: 'DCTDecode',
    Fl: 'FlateDecode',
    LZW: 'LZWDecode',
    RL: 'RunLengthDecode',
  }),
);
const IMAGE_FILTERS = [
  'CCITTFaxDecode',
  'DCTDecode',
  'JBIG2Decode',
  'JPXDecode',
];
const DECODER_FACTORIES = new Map(
  Object.entries({
    ASCII85Decode: (source) => new Ascii85Stream(source),
    ASCIIHexDecode: (source) => new AsciiHexStream(source),
    LZWDecode: (source, parameters) =>
      new LZWStream(source, 0, parameters.getNumber('EarlyChange') ?? 1),
    RunLengthDecode: (source) => new RunLengthStream(source),
    // The parser has decrypted the data already.
    Crypt: (source) => source,
  }),
);

export function assertStreamSize(byteSize) {
  if (byteSize > MAX_STREAM_BYTE_SIZE) {
    throw new UserError(
      `Part of this PDF expands past the limit of ${formatByteSize(MAX_STREAM_BYTE_SIZE)} for a page or font.`,
    );
  }
}

/** A task that inflates zlib data until it has `maxByteSize` bytes. Returns `{chunks, byteSize, isDamaged}`. */
export function* inflateBytes(bytes, maxByteSize) {
  const chunks = [];
  let byteSize = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push(chunk);
    byteSize += chunk.length;
  });
  for (
    let start = ZLIB_HEADER_BYTE_SIZE;
    start < bytes.length && byteSize < maxByteSize;
    start += INFLATE_CHUNK_BYTE_SIZE
  ) {
    try {
      inflater.push(bytes.subarray(start, start + INFLATE_CHUNK_BYTE_SIZE));
    } catch {
      return {chunks, byteSize, isDamaged: true};
    }
    yield;
  }
  return {chunks, byteSize, isDamaged: false};
}

/** A task that reads up to `maxByteSize` bytes of a pdf.js stream. */
function* readDecoder(decoder, maxByteSize) {
  const chunks = [];
  for (let byteSize = 0; byteSize < maxByteSize;) {
    const chunk = decoder.getBytes(8 * INFLATE_CHUNK_BYTE_SIZE);
    if (chunk.length === 0) break;
    chunks.push(chunk);
    byteSize += chunk.length;
    yield;
  }
  return concatenateBytes(chunks);
}

function* reversePredictor(bytes, parameters) {
  if (!(parameters.getNumber('Predictor') > 1)) return bytes;
  const dict = new Dict();
  ['Predictor', 'Colors', 'BitsPerComponent', 'Columns'].forEach((key) =>
    dict.set(key, parameters.getNumber(key)),
  );
  const decoder = new PredictorStream(new Stream(bytes), bytes.length, dict);
  if (!(decoder.rowBytes > 0 && decoder.rowBytes <= bytes.length))
    throw new CorruptFileError(
      `predictor row has ${decoder.rowBytes} bytes in a stream of ${bytes.length}`,
    );
  return yield* readDecoder(decoder, bytes.length);
}

function* applyFilter(bytes, {name, parameters}, maxByteSize) {
  if (name === 'FlateDecode') {
    const {chunks, isDamaged} = yield* inflateBytes(bytes, maxByteSize);
    if (isDamaged) throw new CorruptFileError('FlateDecode data is invalid');
    return concatenateBytes(chunks);
  }
  if (!DECODER_FACTORIES.has(name))
    throw new CorruptFileError(`stream filter ${name} is unknown`);
  return yield* readDecoder(
    DECODER_FACTORIES.get(name)(new Stream(bytes), parameters),
    maxByteSize,
  );
}

/**
 * A task that applies the filters of `stream`, and stops once it has `maxByteSize` bytes. Returns
 * `{bytes, imageFilter}`, where `imageFilter` is the `{name, parameters}` of an image codec that is still to apply.
 */
export function* decodeStream(stream, maxByteSize) {
  const parameterList = toArray(stream.get('DecodeParms'));
  const filters = toArray(stream.get('Filter')).map((name, index) => ({
    name: FILTER_ABBREVIATIONS.get(name) ?? name,
    parameters:
      parameterList[index] instanceof Dictionary
        ? parameterList[index]
        : EMPTY_DICTIONARY,
  }));
  let bytes = stream.data;
  for (const filter of filters) {
    if (IMAGE_FILTERS.includes(filter.name))
      return {bytes, imageFilter: filter};
    const isLast = filter === filters[filters.length - 1];
    bytes = yield* applyFilter(
      bytes,
      filter,
      isLast ? maxByteSize : Math.max(maxByteSize, MAX_STREAM_BYTE_SIZE),
    );
    bytes = yield* reversePredictor(bytes, filter.parameters);
  }
  return {bytes, imageFilter: null};
}

/** A task that returns the bytes of a stream that is not an image. */
export function* readStream(stream) {
  if (!stream?.data) throw new CorruptFileError('object is not a stream');
  const {bytes} = yield* decodeStream(stream, MAX_STREAM_BYTE_SIZE + 1);
  assertStreamSize(bytes.length);
  return bytes;
}
