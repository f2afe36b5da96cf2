import {createDataView, createRange} from '../../runtime';
import {readImageLayout} from '../tiff/chunks';
import {TAGS, TiffDirectory} from '../tiff/directory';
import {DNG_TAGS} from './dng';
import {decodeLosslessJpeg, readLosslessJpegHeader} from './lossless-jpeg';
import {CFA_PHOTOMETRIC, findRedOffset, getNeutralFromGains} from './mosaic';
import {decodeUncompressedChunk, describeChunkedSensor} from './sensor-samples';

const SONY_TAGS = {
  toneCurve: 0x7010,
  privateOffset: 0x7200,
  privateLength: 0x7201,
  privateKey: 0x7221,
  earlyBlackLevels: 0x7300,
  blackLevels: 0x7310,
  gains: 0x7313,
  whiteLevel: 0x787f,
};
const EXIF_SIZE_TAGS = [0xa002, 0xa003];
const BLOCK_BYTE_SIZE = 16;

/** Returns the directory with the color data, which the camera masks with a shift-register sequence. */
function readPrivateDirectory(root) {
  const pointer = root.getBytes(TAGS.privateData);
  const index =
    pointer && root.tryDirectoryAt(createDataView(pointer).getUint32(0, true));
  if (!index?.hasTag(SONY_TAGS.privateKey)) return null;
  const start = index.getNumber(SONY_TAGS.privateOffset);
  const bytes = new Uint8Array(
    root.bytes.subarray(0, start + index.getNumber(SONY_TAGS.privateLength)),
  );
  const view = createDataView(bytes);

  const words = [];
  for (
    let seed = createDataView(index.getBytes(SONY_TAGS.privateKey)).getUint32(
      0,
      true,
    );
    words.length < 4;
  ) {
    seed = Math.imul(seed, 48828125) + 1;
    words.push(seed);
  }
  words[3] = (words[3] << 1) | ((words[0] ^ words[2]) >>> 31);
  for (let count = 4; count < 127; count += 1) {
    words.push(
      ((words[count - 4] ^ words[count - 2]) << 1) |
        ((words[count - 3] ^ words[count - 1]) >>> 31),
    );
  }
  for (let offset = start; offset + 4 <= bytes.length; offset += 4) {
    const word = words[words.length - 127] ^ words[words.length - 63];
    words.push(word);
    view.setInt32(offset, view.getInt32(offset) ^ word);
  }
  return new TiffDirectory({bytes, isLittleEndian: true}, start);
}

/**
 * A block holds 16 samples of one color: the highest and lowest in 11 bits with their positions,
 * and the others as 7-bit steps above the lowest. Two blocks interleave over 32 columns.
 */
function* decodeBlockChunk(chunk, writeRow) {
  const {bytes, width} = chunk;
  const view = createDataView(bytes);
  const row = new Uint16Array(width);
  for (let rowIndex = 0; rowIndex < chunk.height; rowIndex += 1) {
    for (let block = 0; block < width >> 4; block += 1) {
      const start = rowIndex * width + block * BLOCK_BYTE_SIZE;
      const head = view.getInt32(start, true);
      const highest = head & 0x7ff;
      const lowest = (head >> 11) & 0x7ff;
      const shift = Math.max(0, 25 - Math.clz32(highest - lowest));
      const first = (block >> 1) * 32 + (block & 1);
      const highestX = first + 2 * ((head >> 22) & 15);
      const lowestX = first + 2 * ((head >> 26) & 15);
      for (let x = first, end = first + 32, bit = 30; x < end; x += 2) {
        if (x !== highestX && x !== lowestX) {
          const offset = start + (bit >> 3);
          row[x] =
            lowest +
            ((((bytes[offset] | (bytes[offset + 1] << 8)) >> (bit & 7)) &
              127) <<
              shift);
          bit += 7;
        }
      }
      row[lowestX] = lowest;
      row[highestX] = highest;
    }
    writeRow({row, rowIndex});
    yield;
  }
}

/** The four components of each JPEG pixel are a 2 × 2 group of the sensor. */
function decodeGroupedChunk(chunk, writeRow) {
  const row = new Uint16Array(chunk.width);
  return decodeLosslessJpeg(
    readLosslessJpegHeader(chunk.bytes),
    (samples, jpegRowIndex) =>
      [0, 1].forEach((half) => {
        for (let x = 0; x < row.length; x += 2) {
          row[x] = samples[2 * x + 2 * half];
          row[x + 1] = samples[2 * x + 2 * half + 1];
        }
        writeRow({row, rowIndex: 2 * jpegRowIndex + half});
      }),
  );
}

/** The curve from 11 to 14 bits doubles its slope at each of four knees. */
function createToneCurve(directory) {
  const knees = directory
    .getNumbers(SONY_TAGS.toneCurve)
    .map((knee) => (knee >> 2) & 0xfff);
  return createRange(0, 2048).map((value) =>
    knees.reduce(
      (sum, knee, index) => sum + Math.max(0, 2 * value - knee) * 2 ** index,
      2 * value,
    ),
  );
}

function selectChunkDecoder({compression, chunks: [chunk]}) {
  if (compression === 7) return decodeGroupedChunk;
  return {1: decodeBlockChunk, 2: decodeUncompressedChunk}[
    chunk.bytes.length / (chunk.width * chunk.height)
  ];
}

/** Returns the RawImage of an ARW file, or null if its compression is not decoded. */
export function describeSony({root, directories, exif}) {
  const directory = directories.find(
    (candidate) => candidate.getNumber(TAGS.photometric) === CFA_PHOTOMETRIC,
  );
  const redOffset = directory && findRedOffset(directory);
  const layout = redOffset && readImageLayout(directory);
  const decodeChunk = layout && selectChunkDecoder(layout);
  if (!decodeChunk) return null;

  const privateDirectory = readPrivateDirectory(root);
  const getNumbers = (tag) =>
    directory.getNumbers(tag) ?? privateDirectory?.getNumbers(tag);
  const [width = layout.width, height = layout.height] =
    directory.getNumbers(DNG_TAGS.cropSize) ??
    EXIF_SIZE_TAGS.map((tag) => exif?.getNumber(tag));
  const [x, y] = directory.getNumbers(DNG_TAGS.cropOrigin) ?? [
    Math.min(8, (layout.width - width) >> 1),
    (layout.height - height) >> 1,
  ];
  return {
    ...describeChunkedSensor(layout, decodeChunk, {
      bitDepth: 16,
      isLittleEndian: true,
    }),
    bitDepth: 14,
    redOffset,
    crop: {x, y, width, height},
    curve: decodeChunk === decodeBlockChunk ? createToneCurve(directory) : null,
    blackLevels: getNumbers(SONY_TAGS.blackLevels) ??
      getNumbers(SONY_TAGS.earlyBlackLevels) ?? [512, 512, 512, 512],
    whiteLevel: getNumbers(SONY_TAGS.whiteLevel)?.[0],
    neutral: getNeutralFromGains(getNumbers(SONY_TAGS.gains)),
  };
}
