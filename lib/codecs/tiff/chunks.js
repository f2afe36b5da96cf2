import {assertImageSize} from '../../document';
import {CorruptFileError} from '../../runtime';
import {TAGS} from './directory';

const MAX_SAMPLES_PER_PIXEL = 16;

/**
 * A strip or tile. `width` and `height` can reach past the image.
 * @typedef {{x: number, y: number, width: number, height: number, plane: number, sampleCount: number, bytes: Uint8Array}} Chunk
 */

/** Returns `{width, height, bitDepth, samplesPerPixel, compression, chunks}`, after checking their limits. */
export function readImageLayout(directory) {
  const width = directory.getNumber(TAGS.width);
  const height = directory.getNumber(TAGS.height);
  const bitDepth = directory.getNumber(TAGS.bitsPerSample) ?? 1;
  const samplesPerPixel = directory.getNumber(TAGS.samplesPerPixel) ?? 1;
  const isTiled = directory.hasTag(TAGS.tileWidth);
  const chunkWidth = directory.getNumber(TAGS.tileWidth) ?? width;
  const chunkHeight =
    directory.getNumber(TAGS.tileHeight) ??
    Math.min(directory.getNumber(TAGS.rowsPerStrip) || height, height);
  if (
    ![width, height, chunkWidth, chunkHeight, bitDepth, samplesPerPixel].every(
      (value) => Number.isInteger(value) && value > 0,
    ) ||
    bitDepth > 64 ||
    samplesPerPixel > MAX_SAMPLES_PER_PIXEL
  ) {
    throw new CorruptFileError(
      `invalid TIFF layout: ${width} × ${height} × ${samplesPerPixel} samples of ${bitDepth} bits`,
    );
  }
  assertImageSize(width, height);
  assertImageSize(chunkWidth, chunkHeight);

  const planeCount =
    directory.getNumber(TAGS.planarConfiguration) === 2 ? samplesPerPixel : 1;
  const columnCount = Math.ceil(width / chunkWidth);
  const planeChunkCount = columnCount * Math.ceil(height / chunkHeight);
  const offsets =
    directory.getNumbers(TAGS.tileOffsets) ??
    directory.getNumbers(TAGS.stripOffsets) ??
    [];
  const byteCounts =
    directory.getNumbers(TAGS.tileByteCounts) ??
    directory.getNumbers(TAGS.stripByteCounts) ??
    [];
  if (offsets.length < planeCount * planeChunkCount) {
    throw new CorruptFileError(
      `TIFF has ${offsets.length} chunks, expected ${planeCount * planeChunkCount}`,
    );
  }
  const chunks = offsets
    .slice(0, planeCount * planeChunkCount)
    .map((offset, index) => {
      const end =
        offset +
        (byteCounts[index] || Math.max(0, directory.bytes.length - offset));
      if (end > directory.bytes.length)
        throw new CorruptFileError(
          `TIFF chunk ${index} ends at ${end}, past the file`,
        );
      const y =
        Math.floor((index % planeChunkCount) / columnCount) * chunkHeight;
      return {
        x: (index % columnCount) * chunkWidth,
        y,
        width: chunkWidth,
        height: isTiled ? chunkHeight : Math.min(chunkHeight, height - y),
        plane: Math.floor(index / planeChunkCount),
        sampleCount: samplesPerPixel / planeCount,
        bytes: directory.bytes.subarray(offset, end),
      };
    });
  return {
    width,
    height,
    bitDepth,
    samplesPerPixel,
    compression: directory.getNumber(TAGS.compression) ?? 1,
    chunks,
  };
}

/** Copies one row of a Chunk into the interleaved `samples` of its image. `row` has `stride` values a pixel. */
export function copyChunkRow(
  samples,
  {width, height, samplesPerPixel},
  chunk,
  {row, rowIndex, stride = chunk.sampleCount},
) {
  if (chunk.y + rowIndex >= height) return;
  const pixelCount = Math.min(chunk.width, width - chunk.x);
  const start =
    ((chunk.y + rowIndex) * width + chunk.x) * samplesPerPixel + chunk.plane;
  if (stride === samplesPerPixel && chunk.sampleCount === samplesPerPixel) {
    samples.set(row.subarray(0, pixelCount * stride), start);
    return;
  }
  for (
    let channel = 0;
    channel < chunk.sampleCount && chunk.plane + channel < samplesPerPixel;
    channel += 1
  ) {
    for (
      let source = channel, target = start + channel, end = pixelCount * stride;
      source < end;
      source += stride, target += samplesPerPixel
    ) {
      samples[target] = row[source];
    }
  }
}

/** Returns `count` unsigned samples of up to 32 bits. Other than whole bytes, they are packed from the high bit. */
export function unpackSamples(bytes, {count, bitDepth, isLittleEndian}) {
  if (bytes.length * 8 < count * bitDepth)
    throw new CorruptFileError(
      `row has ${bytes.length} bytes for ${count} samples of ${bitDepth} bits`,
    );
  if (bitDepth === 8) return new Uint8Array(bytes.subarray(0, count));
  if (bitDepth === 16 && isLittleEndian)
    return new Uint16Array(new Uint8Array(bytes.subarray(0, 2 * count)).buffer);
  const samples = new (bitDepth > 16 ? Uint32Array : Uint16Array)(count);
  if (bitDepth === 16) {
    for (let index = 0; index < count; index += 1)
      samples[index] = (bytes[2 * index] << 8) | bytes[2 * index + 1];
  } else if (bitDepth % 8 === 0) {
    const byteSize = bitDepth / 8;
    for (let offset = 0; offset < count * byteSize; offset += 1) {
      samples[Math.floor(offset / byteSize)] |=
        bytes[offset] <<
        (8 *
          (isLittleEndian
            ? offset % byteSize
            : byteSize - 1 - (offset % byteSize)));
    }
  } else {
    for (
      let index = 0, position = 0;
      index < count;
      index += 1, position += bitDepth
    ) {
      const offset = position >> 3;
      const word =
        (bytes[offset] << 24) |
        (bytes[offset + 1] << 16) |
        (bytes[offset + 2] << 8) |
        bytes[offset + 3];
      samples[index] = (word << (position & 7)) >>> (32 - bitDepth);
    }
  }
  return samples;
}
