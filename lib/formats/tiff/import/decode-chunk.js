import {unzlibSync} from 'fflate';

import {decodeCcitt} from '../../../codecs/ccitt';
import {decodeHalfFloat} from '../../../codecs/half-float';
import {decompressPackBits} from '../../../codecs/pack-bits';
import {decodeJpegChunk} from '../../../codecs/raw/sensor-samples';
import {unpackSamples} from '../../../codecs/tiff/chunks';
import {TAGS} from '../../../codecs/tiff/directory';
import {decompressLzw} from '../../../codecs/tiff/lzw';
import {UserError, createDataView} from '../../../runtime';

export const JPEG_COMPRESSION = 7;

const DEFLATE_COMPRESSIONS = [8, 32946];
const FAX_COMPRESSIONS = [2, 3, 4];
const LZW_COMPRESSION = 5;
const PACK_BITS_COMPRESSION = 32773;
const UNSUPPORTED_COMPRESSIONS = {
  6: 'old-style JPEG',
  34712: 'JPEG 2000',
  34925: 'LZMA',
  50000: 'Zstandard',
  50001: 'WebP',
};
const PREDICTORS = {horizontal: 2, floatingPoint: 3};
const SAMPLE_FORMATS = {signed: 2, float: 3};
const REVERSED_BYTES = Uint8Array.from({length: 256}, (value, byte) =>
  parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

function createCompressionError(name) {
  return new UserError(
    `This TIFF uses ${name} compression, which Deckle cannot open. Save it with LZW or ZIP compression.`,
  );
}

function getFaxCoding(compression, faxOptions) {
  if (compression === 2) return {k: 0, isByteAligned: true};
  return compression === 3 ? {k: faxOptions & 1, hasEndOfLine: true} : {k: -1};
}

function* decompressChunk(
  {width, height, ...chunk},
  rowByteSize,
  {directory, compression},
) {
  const bytes =
    directory.getNumber(TAGS.fillOrder) === 2
      ? chunk.bytes.map((byte) => REVERSED_BYTES[byte])
      : chunk.bytes;
  if (compression === 1) return bytes;
  if (DEFLATE_COMPRESSIONS.includes(compression))
    return unzlibSync(bytes, {out: new Uint8Array(rowByteSize * height)});
  if (FAX_COMPRESSIONS.includes(compression)) {
    return yield* decodeCcitt(bytes, {
      width,
      height,
      isBlackOne: true,
      ...getFaxCoding(compression, directory.getNumber(TAGS.faxOptions) ?? 0),
    });
  }
  if (compression === LZW_COMPRESSION)
    return yield* decompressLzw(bytes, rowByteSize * height);
  if (compression === PACK_BITS_COMPRESSION)
    return decompressPackBits(bytes, new Uint8Array(rowByteSize * height));
  throw createCompressionError(
    UNSUPPORTED_COMPRESSIONS[compression] ?? 'an unusual',
  );
}

function addLeftNeighbors(values, distance) {
  for (let index = distance; index < values.length; index += 1)
    values[index] += values[index - distance];
  return values;
}

/** The floating-point predictor stores the highest bytes of all samples first, as differences. */
function restoreFloatBytes(bytes, {count, sampleCount}) {
  const planes = addLeftNeighbors(new Uint8Array(bytes), sampleCount);
  const byteSize = bytes.length / count;
  return planes.map(
    (value, index) =>
      planes[(index % byteSize) * count + Math.floor(index / byteSize)],
  );
}

function readFloatRow(rowBytes, format) {
  const isPredicted = format.predictor === PREDICTORS.floatingPoint;
  const view = createDataView(
    isPredicted ? restoreFloatBytes(rowBytes, format) : rowBytes,
  );
  const isLittleEndian = format.isLittleEndian && !isPredicted;
  const readValue = {
    16: (index) => decodeHalfFloat(view.getUint16(2 * index, isLittleEndian)),
    32: (index) => view.getFloat32(4 * index, isLittleEndian),
    64: (index) => view.getFloat64(8 * index, isLittleEndian),
  }[format.bitDepth];
  return new Uint8ClampedArray(format.count).map(
    (value, index) => 255 * readValue(index),
  );
}

/** Returns one row as 8-bit levels, or as palette indexes with `isIndexed`. */
function readRow(rowBytes, format) {
  const {bitDepth, count, sampleFormat} = format;
  if (sampleFormat === SAMPLE_FORMATS.float)
    return readFloatRow(rowBytes, format);
  const values = unpackSamples(rowBytes, format);
  if (format.predictor === PREDICTORS.horizontal)
    addLeftNeighbors(values, format.sampleCount);
  const signOffset =
    sampleFormat === SAMPLE_FORMATS.signed ? 2 ** (bitDepth - 1) : 0;
  if (format.isIndexed || (bitDepth === 8 && !signOffset)) return values;
  const valueCount = 2 ** bitDepth;
  const factor = 255 / (valueCount - 1);
  const levels = new Uint8ClampedArray(count);
  for (let index = 0; index < count; index += 1)
    levels[index] = ((values[index] + signOffset) % valueCount) * factor;
  return levels;
}

/** The chunks of a JPEG-compressed TIFF share their tables. */
function prependJpegTables(bytes, tables) {
  if (!tables || tables.length <= 4) return bytes;
  const jpeg = new Uint8Array(tables.length + bytes.length - 4);
  jpeg.set(tables.subarray(0, -2));
  jpeg.set(bytes.subarray(2), tables.length - 2);
  return jpeg;
}

/** A task that decodes one Chunk of a TIFF, for decodeChunks. */
export function* decodeTiffChunk(chunk, writeRow, options) {
  const {directory, compression, bitDepth, isIndexed} = options;
  if (compression === JPEG_COMPRESSION) {
    if (bitDepth !== 8) throw createCompressionError(`${bitDepth}-bit JPEG`);
    yield* decodeJpegChunk(
      {
        ...chunk,
        bytes: prependJpegTables(
          chunk.bytes,
          directory.getBytes(TAGS.jpegTables),
        ),
      },
      writeRow,
      options,
    );
    return;
  }
  const format = {
    bitDepth,
    isIndexed,
    count: chunk.width * chunk.sampleCount,
    sampleCount: chunk.sampleCount,
    isLittleEndian: directory.isLittleEndian,
    predictor: compression === 1 ? 1 : directory.getNumber(TAGS.predictor),
    sampleFormat: directory.getNumber(TAGS.sampleFormat),
  };
  const rowByteSize = Math.ceil((format.count * bitDepth) / 8);
  const bytes = yield* decompressChunk(chunk, rowByteSize, options);
  for (let rowIndex = 0; rowIndex < chunk.height; rowIndex += 1) {
    writeRow({
      row: readRow(
        bytes.subarray(rowIndex * rowByteSize, (rowIndex + 1) * rowByteSize),
        format,
      ),
      rowIndex,
    });
    yield;
  }
}
