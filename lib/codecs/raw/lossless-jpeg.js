import {CorruptFileError, createDataView} from '../../runtime';
import {
  DifferenceDecoder,
  STREAM_PADDING,
  createHuffmanTable,
} from './difference-decoder';

const MARKERS = {
  frame: 0xc3,
  huffmanTables: 0xc4,
  scan: 0xda,
  restartInterval: 0xdd,
};
const FULL_SAMPLING = 0x11;

// By predictor number, from the samples to the left, above, and above left. The decoder itself applies 1.
const PREDICTORS = {
  2: (left, above) => above,
  3: (left, above, corner) => corner,
  4: (left, above, corner) => left + above - corner,
  5: (left, above, corner) => left + ((above - corner) >> 1),
  6: (left, above, corner) => above + ((left - corner) >> 1),
  7: (left, above) => (left + above) >> 1,
};

function readHuffmanTables(data, tables) {
  for (let offset = 0; offset < data.length;) {
    const counts = data.subarray(offset + 1, offset + 17);
    const end = offset + 17 + counts.reduce((sum, count) => sum + count, 0);
    tables[data[offset] & 3] = createHuffmanTable(
      counts,
      data.subarray(offset + 17, end),
    );
    offset = end;
  }
}

/** Reads the segments before the compressed data. `rowLength` counts the samples of all components. */
export function readLosslessJpegHeader(bytes) {
  const view = createDataView(bytes);
  const tablesById = [];
  const header = {restartInterval: 0};
  for (let offset = 2; ;) {
    const marker = bytes[offset + 1];
    const data = bytes.subarray(
      offset + 4,
      offset + 2 + view.getUint16(offset + 2),
    );
    if (marker === MARKERS.huffmanTables) readHuffmanTables(data, tablesById);
    if (marker === MARKERS.restartInterval)
      header.restartInterval = view.getUint16(offset + 4);
    if (marker === MARKERS.frame) {
      const width = view.getUint16(offset + 7);
      Object.assign(header, {
        bitDepth: data[0],
        height: view.getUint16(offset + 5),
        width,
        componentCount: data[5],
        rowLength: width * data[5],
        isSubsampled: data[7] !== FULL_SAMPLING,
      });
    }
    offset += 4 + data.length;
    if (marker === MARKERS.scan) {
      if (!header.rowLength || data[0] !== header.componentCount)
        throw new CorruptFileError('lossless JPEG has no frame for its scan');
      const tables = Array.from(
        {length: data[0]},
        (value, index) => tablesById[data[2 + 2 * index] >> 4],
      );
      return {
        ...header,
        tables,
        predictor: data[1 + 2 * data[0]],
        data: bytes.subarray(offset),
      };
    }
  }
}

/** A task that removes stuffed zeros and markers. Returns the bytes and where each restart begins in them. */
function* removeStuffing(data) {
  const bytes = new Uint8Array(data.length + STREAM_PADDING);
  const restartOffsets = [];
  bytes.set(data);
  let start = 0;
  let length = 0;
  for (
    let index = data.indexOf(0xff), count = 0;
    index >= 0;
    index = data.indexOf(0xff, start), count += 1
  ) {
    const end = data[index + 1] === 0 ? index + 1 : index;
    bytes.copyWithin(length, start, end);
    length += end - start;
    if (end === index) restartOffsets.push(length);
    start = index + 2;
    if (count % 1024 === 0) yield;
  }
  bytes.copyWithin(length, start);
  return {bytes, restartOffsets};
}

/** A task that calls `onRow(samples, rowIndex)` for each row. The array is reused. */
export function* decodeLosslessJpeg(header, onRow) {
  const {
    bitDepth,
    width,
    height,
    componentCount,
    rowLength,
    tables,
    predictor,
    restartInterval,
  } = header;
  const {bytes, restartOffsets} = yield* removeStuffing(header.data);
  const decoder = new DifferenceDecoder(bytes);
  const predictSample = PREDICTORS[predictor];
  // Each row starts with the prediction of its first pixel.
  let [row, previous] = [0, 1].map(
    () => new Uint16Array(componentCount + rowLength),
  );
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const isFirst =
      rowIndex === 0 || (rowIndex * width) % restartInterval === 0;
    if (isFirst && rowIndex > 0) decoder.position = 8 * restartOffsets.shift();
    if (isFirst || !predictSample) {
      if (isFirst) row.fill(1 << (bitDepth - 1));
      else row.set(previous.subarray(componentCount, 2 * componentCount));
      decoder.decodeRow(row, {
        tables,
        start: componentCount,
        distance: componentCount,
      });
    } else {
      decoder.decodeRow(row.fill(0), {
        tables,
        start: componentCount,
        distance: 0,
      });
      for (let index = componentCount; index < 2 * componentCount; index += 1)
        row[index] += previous[index];
      for (
        let index = 2 * componentCount, left = componentCount;
        left < rowLength;
        index += 1, left += 1
      ) {
        row[index] += predictSample(row[left], previous[index], previous[left]);
      }
    }
    onRow(row.subarray(componentCount), rowIndex);
    [row, previous] = [previous, row];
    yield;
  }
}
