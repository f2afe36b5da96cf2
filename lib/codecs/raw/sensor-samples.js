import {CorruptFileError, waitForResult} from '../../runtime';
import {copyChunkRow, unpackSamples} from '../tiff/chunks';
import {decodeLosslessJpeg, readLosslessJpegHeader} from './lossless-jpeg';

// Each task here decodes one Chunk, and calls `writeRow({row, rowIndex, stride})` for its rows.

export function* decodeUncompressedChunk(
  chunk,
  writeRow,
  {bitDepth, isLittleEndian},
) {
  const count = chunk.width * chunk.sampleCount;
  const rowByteSize = Math.ceil((count * bitDepth) / 8);
  for (let rowIndex = 0; rowIndex < chunk.height; rowIndex += 1) {
    writeRow({
      row: unpackSamples(chunk.bytes.subarray(rowIndex * rowByteSize), {
        count,
        bitDepth,
        isLittleEndian,
      }),
      rowIndex,
    });
    yield;
  }
}

/** The JPEG can have any shape with the same number of samples as the chunk. */
export function* decodeLosslessChunk(chunk, writeRow) {
  const header = readLosslessJpegHeader(chunk.bytes);
  const row = new Uint16Array(chunk.width * chunk.sampleCount);
  let filledCount = 0;
  let rowIndex = 0;
  yield* decodeLosslessJpeg(
    {
      ...header,
      height: Math.min(
        header.height,
        Math.ceil((row.length * chunk.height) / header.rowLength),
      ),
    },
    (samples) => {
      for (let offset = 0; offset < samples.length;) {
        const part = samples.subarray(
          offset,
          offset + row.length - filledCount,
        );
        row.set(part, filledCount);
        offset += part.length;
        filledCount = (filledCount + part.length) % row.length;
        if (filledCount === 0) {
          writeRow({row, rowIndex});
          rowIndex += 1;
        }
      }
    },
  );
}

/** `decodeJpeg(bytes)` returns or resolves to `{pixels, width, height}`, with four bytes a pixel. */
export function* decodeJpegChunk(chunk, writeRow, {decodeJpeg}) {
  const {pixels, width, height} = yield* waitForResult(
    Promise.resolve(decodeJpeg(chunk.bytes)),
  );
  if (width < chunk.width)
    throw new CorruptFileError(
      `JPEG is ${width} pixels wide in a chunk of ${chunk.width}`,
    );
  for (
    let rowIndex = 0;
    rowIndex < Math.min(height, chunk.height);
    rowIndex += 1
  ) {
    writeRow({row: pixels.subarray(4 * width * rowIndex), rowIndex, stride: 4});
    yield;
  }
}

/** A task that fills `samples` from the chunks of an image layout, and returns them. */
export function* decodeChunks(samples, layout, decodeChunk, options) {
  const totalRowCount = layout.chunks.reduce(
    (sum, {height}) => sum + height,
    0,
  );
  let rowCount = 0;
  const createRowWriter = (chunk) => (row) => {
    copyChunkRow(samples, layout, chunk, row);
    rowCount += 1;
    if (rowCount % 256 === 0) options.onProgress?.(rowCount / totalRowCount);
  };
  for (const chunk of layout.chunks)
    yield* decodeChunk(chunk, createRowWriter(chunk), options);
  return samples;
}

/** Returns the fields of a RawImage that an image layout gives. */
export function describeChunkedSensor(layout, decodeChunk, chunkOptions) {
  const {width, height, samplesPerPixel} = layout;
  return {
    width,
    height,
    samplesPerPixel,
    decodeSamples: (options) =>
      decodeChunks(
        new Uint16Array(width * height * samplesPerPixel),
        layout,
        decodeChunk,
        {...chunkOptions, ...options},
      ),
  };
}
