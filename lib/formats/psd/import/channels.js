import {Inflate} from 'fflate';

import {decompressPackBits, measurePackBits} from '../../../codecs/pack-bits';
import {encodeSrgb} from '../../../color';
import {CorruptFileError, createDataView, createRange} from '../../../runtime';
import {COMPRESSIONS} from '../records';

/**
 * One stored plane of an image. The planes of the composite share one `data` of `rowCount` rows, in
 * which this plane starts at `firstRow`.
 * @typedef {{compression: number, data: Uint8Array, width: number, firstRow: number, rowCount: number, bitDepth: number, isLarge: boolean}} Channel
 */

const ZLIB_HEADER_BYTE_SIZE = 2;
const INFLATE_STEP_BYTE_SIZE = 16 * 1024;
const MAX_DEFLATE_RATIO = 1032;
const MAX_LINEAR_LEVEL = 4095;
const SRGB_LEVELS = Uint8Array.from(
  createRange(0, MAX_LINEAR_LEVEL + 1),
  (level) => Math.round(255 * encodeSrgb(level / MAX_LINEAR_LEVEL)),
);

function getRowByteSize({width, bitDepth}) {
  return Math.ceil((width * bitDepth) / 8);
}

/** Returns the start of each PackBits row in `data`, and the end of the last. */
function readRowOffsets({data, rowCount, isLarge}) {
  const view = createDataView(data);
  const offsets = [rowCount * (isLarge ? 4 : 2)];
  for (let row = 0; row < rowCount; row += 1) {
    offsets.push(
      offsets[row] +
        (isLarge ? view.getUint32(4 * row) : view.getUint16(2 * row)),
    );
  }
  return offsets;
}

function getMinByteSize(channel) {
  const {compression, rowCount} = channel;
  if (compression === COMPRESSIONS.packBits)
    return readRowOffsets(channel)[rowCount];
  const byteSize = rowCount * getRowByteSize(channel);
  return compression === COMPRESSIONS.raw
    ? byteSize
    : byteSize / MAX_DEFLATE_RATIO;
}

/** Rejects a Channel whose data is too short for its size, without decoding it. */
export function assertChannelComplete(channel) {
  const {compression, data} = channel;
  if (
    compression > COMPRESSIONS.predictedZip ||
    data.length < getMinByteSize(channel)
  ) {
    throw new CorruptFileError(
      `channel with compression ${compression} has only ${data.length} bytes`,
    );
  }
}

function* sliceRows({data, firstRow, rowCount}, rowByteSize) {
  for (let index = firstRow; index < rowCount; index += 1)
    yield data.subarray(index * rowByteSize, (index + 1) * rowByteSize);
}

function* unpackRows(channel, rowByteSize) {
  const offsets = readRowOffsets(channel);
  const row = new Uint8Array(rowByteSize);
  for (let index = channel.firstRow; index < channel.rowCount; index += 1) {
    const packedRow = channel.data.subarray(offsets[index], offsets[index + 1]);
    // PSD has no checksums, so the length of a row is the only sign of damage.
    if (measurePackBits(packedRow) !== rowByteSize)
      throw new CorruptFileError(
        `PackBits row ${index} does not unpack to ${rowByteSize} bytes`,
      );
    yield decompressPackBits(packedRow, row);
  }
}

function* inflateChunks(data) {
  const chunks = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (
    let offset = ZLIB_HEADER_BYTE_SIZE;
    offset < data.length;
    offset += INFLATE_STEP_BYTE_SIZE
  ) {
    inflater.push(data.subarray(offset, offset + INFLATE_STEP_BYTE_SIZE));
    yield* chunks.splice(0);
  }
}

function* inflateRows({data, firstRow}, rowByteSize) {
  const row = new Uint8Array(rowByteSize);
  let position = 0;
  for (const chunk of inflateChunks(data)) {
    for (let start = 0; start < chunk.length;) {
      const rowOffset = position % rowByteSize;
      const part = chunk.subarray(start, start + rowByteSize - rowOffset);
      row.set(part, rowOffset);
      start += part.length;
      position += part.length;
      if (position % rowByteSize === 0 && position > firstRow * rowByteSize)
        yield row;
    }
  }
  throw new CorruptFileError(`ZIP channel ends after ${position} bytes`);
}

function accumulateBytes(row) {
  for (let index = 1; index < row.length; index += 1)
    row[index] += row[index - 1];
  return row;
}

function reduceBits(row, levels) {
  for (let x = 0; x < levels.length; x += 1)
    levels[x] = (row[x >> 3] << (x & 7)) & 128 ? 0 : 255;
  return levels;
}

function reduceWords(row, levels, {isPredicted}) {
  for (let x = 0, value = 0; x < levels.length; x += 1) {
    value =
      ((isPredicted ? value : 0) + (row[2 * x] << 8) + row[2 * x + 1]) & 0xffff;
    levels[x] = value >> 8;
  }
  return levels;
}

/** A predicted row holds the first byte of every float, then every second byte, and so on. */
function reduceFloats(row, levels, {isPredicted, isColor}) {
  const view = new DataView(new ArrayBuffer(4));
  const [pixelStep, byteStep] = isPredicted ? [1, levels.length] : [4, 1];
  if (isPredicted) accumulateBytes(row);
  for (let x = 0; x < levels.length; x += 1) {
    const offset = x * pixelStep;
    view.setInt32(
      0,
      (row[offset] << 24) |
        (row[offset + byteStep] << 16) |
        (row[offset + 2 * byteStep] << 8) |
        row[offset + 3 * byteStep],
    );
    const value = Math.min(1, Math.max(0, view.getFloat32(0)));
    levels[x] = isColor
      ? SRGB_LEVELS[Math.round(value * MAX_LINEAR_LEVEL)]
      : 255 * value + 0.5;
  }
  return levels;
}

const ROW_READERS = {
  [COMPRESSIONS.raw]: sliceRows,
  [COMPRESSIONS.packBits]: unpackRows,
  [COMPRESSIONS.zip]: inflateRows,
  [COMPRESSIONS.predictedZip]: inflateRows,
};

// By bit depth.
const ROW_REDUCERS = {
  1: reduceBits,
  8: (row, levels, {isPredicted}) => (isPredicted ? accumulateBytes(row) : row),
  16: reduceWords,
  32: reduceFloats,
};

/**
 * Returns a function that decodes the next row of a Channel to 8-bit levels, valid until its next
 * call. With `isColor`, linear 32-bit values get the sRGB curve.
 */
export function createRowReader(channel, {isColor}) {
  const {compression, bitDepth, width} = channel;
  const rows = ROW_READERS[compression](channel, getRowByteSize(channel));
  const levels = new Uint8Array(width);
  const options = {
    isPredicted: compression === COMPRESSIONS.predictedZip,
    isColor,
  };
  return () => ROW_REDUCERS[bitDepth](rows.next().value, levels, options);
}
