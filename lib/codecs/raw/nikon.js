import {interpolateNumber} from '../../geometry';
import {createDataView, createRange, hasSignature} from '../../runtime';
import {readImageLayout} from '../tiff/chunks';
import {TAGS, readFirstTiffDirectory} from '../tiff/directory';
import {
  DifferenceDecoder,
  STREAM_PADDING,
  createHuffmanTable,
} from './difference-decoder';
import {CFA_PHOTOMETRIC, findRedOffset, getNeutralFromGains} from './mosaic';
import {decodeUncompressedChunk, describeChunkedSensor} from './sensor-samples';

const NOTE_TAGS = {
  gains: 0x0c,
  blackLevels: 0x3d,
  cropArea: 0x45,
  decodingTable: 0x96,
};
const NOTE_HEADER_BYTE_SIZE = 10;
const SPLIT_ROW_OFFSET = 562;
const VERSIONS = {lossy: 0x44, lossless: 0x46};
// High Efficiency files hold a JPEG XS stream.
const JPEG_XS_SIGNATURE = '\xff\x10\xff\x50';

// By mode and bit depth: the number of codes of each length, and their symbols.
const HUFFMAN_CODES = {
  lossy12: [
    [0, 1, 5, 1, 1, 1, 1, 1, 1, 2],
    [5, 4, 3, 6, 2, 7, 1, 0, 8, 9, 11, 10, 12, 0],
  ],
  split12: [
    [0, 1, 5, 1, 1, 1, 1, 1, 1, 2],
    [0x39, 0x5a, 0x38, 0x27, 0x16, 5, 4, 3, 2, 1, 0, 11, 12, 12],
  ],
  lossless12: [
    [0, 1, 4, 2, 3, 1, 2],
    [5, 4, 6, 3, 7, 2, 8, 1, 9, 0, 10, 11, 12],
  ],
  lossy14: [
    [0, 1, 4, 3, 1, 1, 1, 1, 1, 2],
    [5, 6, 4, 7, 8, 3, 9, 2, 1, 0, 10, 11, 12, 13, 14],
  ],
  split14: [
    [0, 1, 5, 1, 1, 1, 1, 1, 1, 1, 2],
    [8, 0x5c, 0x4b, 0x3a, 0x29, 7, 6, 5, 4, 3, 2, 1, 0, 13, 14],
  ],
  lossless14: [
    [0, 1, 4, 2, 2, 3, 1, 2],
    [7, 6, 8, 5, 9, 4, 10, 3, 11, 12, 2, 0, 1, 13, 14],
  ],
};

/** Returns the first predictions, the tone curve of a lossy file, and the row from which its codes change. */
function readDecodingTable(note, bitDepth) {
  const bytes = note.getBytes(NOTE_TAGS.decodingTable);
  const view = createDataView(bytes);
  const readShorts = (offset, count) =>
    createRange(0, count).map((index) =>
      view.getUint16(offset + 2 * index, note.isLittleEndian),
    );
  const [version, subversion] = bytes;
  const start = version === 0x49 || subversion === 0x58 ? 2112 : 2;
  const table = {
    mode: version === VERSIONS.lossless ? 'lossless' : 'lossy',
    predictions: readShorts(start, 4),
    splitRow: 0,
    curve: null,
  };
  if (version === VERSIONS.lossless) return table;
  const points = readShorts(start + 10, readShorts(start + 8, 1)[0]);
  if (
    version !== VERSIONS.lossy ||
    (subversion !== 0x20 && subversion !== 0x40)
  )
    return {...table, curve: points};

  const valueCount = 2 ** (subversion === 0x40 ? bitDepth - 2 : bitDepth);
  const step = Math.floor(valueCount / (points.length - 1));
  const curve = createRange(0, step * (points.length - 1)).map((value) => {
    const index = Math.floor(value / step);
    return interpolateNumber(
      points[index],
      points[index + 1],
      (value % step) / step,
    );
  });
  return {...table, curve, splitRow: readShorts(SPLIT_ROW_OFFSET, 1)[0]};
}

function* decodeCompressedChunk(
  chunk,
  writeRow,
  {mode, predictions, splitRow, bitDepth},
) {
  const bytes = new Uint8Array(chunk.bytes.length + STREAM_PADDING);
  bytes.set(chunk.bytes);
  const decoder = new DifferenceDecoder(bytes);
  // Even and odd rows each start from the first two samples of the row two above.
  const rows = [0, 2].map((offset) => {
    const row = new Int16Array(2 + chunk.width);
    row.set(predictions.slice(offset, offset + 2), 2);
    return row;
  });
  let tables = [createHuffmanTable(...HUFFMAN_CODES[mode + bitDepth])];
  for (let rowIndex = 0; rowIndex < chunk.height; rowIndex += 1) {
    if (splitRow > 0 && rowIndex === splitRow)
      tables = [createHuffmanTable(...HUFFMAN_CODES[`split${bitDepth}`])];
    const row = rows[rowIndex % 2].copyWithin(0, 2, 4);
    decoder.decodeRow(row, {tables, start: 2, distance: 2});
    // The coarse differences after the split can overshoot below zero.
    writeRow({
      row:
        splitRow > 0 && rowIndex >= splitRow
          ? row.subarray(2).map((value) => Math.max(0, value))
          : row.subarray(2),
      rowIndex,
    });
    yield;
  }
}

/** Older files give no crop. Their images are 3:2, and any further columns on the right are masked. */
function estimateCrop({width, height}) {
  const imageWidth =
    width / height < 1.56 ? Math.min(width, Math.floor(1.5 * height)) : width;
  return [8, 6, imageWidth - 18, height - 12];
}

/** Returns the RawImage of a NEF file, or null if its compression is not decoded. */
export function describeNikon({directories, exif}) {
  const directory = directories.find(
    (candidate) => candidate.getNumber(TAGS.photometric) === CFA_PHOTOMETRIC,
  );
  const redOffset = directory && findRedOffset(directory);
  if (!redOffset) return null;
  const layout = readImageLayout(directory);
  const {
    bitDepth,
    chunks: [chunk],
  } = layout;
  const note = readFirstTiffDirectory(
    exif.getBytes(TAGS.makerNote).subarray(NOTE_HEADER_BYTE_SIZE),
  );
  const storedBitDepth =
    (8 * chunk.bytes.length) / (chunk.width * chunk.height);
  const isPlain =
    storedBitDepth === 16 ||
    (storedBitDepth === bitDepth && !directory.isLittleEndian);
  const isCompressed =
    layout.compression !== 1 &&
    storedBitDepth < bitDepth &&
    note.hasTag(NOTE_TAGS.decodingTable) &&
    !hasSignature(chunk.bytes, JPEG_XS_SIGNATURE);
  if (!isPlain && !isCompressed) return null;

  const table = isCompressed ? readDecodingTable(note, bitDepth) : null;
  const [redGain, blueGain] = note.getNumbers(NOTE_TAGS.gains) ?? [];
  const [x, y, width, height] =
    note.getNumbers(NOTE_TAGS.cropArea) ?? estimateCrop(layout);
  return {
    ...(table
      ? describeChunkedSensor(layout, decodeCompressedChunk, {
          ...table,
          bitDepth,
        })
      : describeChunkedSensor(layout, decodeUncompressedChunk, {
          bitDepth: storedBitDepth,
          isLittleEndian: directory.isLittleEndian,
        })),
    bitDepth,
    redOffset,
    crop: {x, y, width, height},
    curve: table?.curve,
    // The note always gives them for 14 bits.
    blackLevels: (note.getNumbers(NOTE_TAGS.blackLevels) ?? [0, 0, 0, 0]).map(
      (level) => level / 2 ** (14 - bitDepth),
    ),
    neutral: getNeutralFromGains([redGain, 1, 1, blueGain]),
  };
}
