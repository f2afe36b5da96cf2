import {assertImageSize} from '../../document';
import {CorruptFileError} from '../../runtime';
import {TAGS} from '../tiff/directory';
import {decodeLosslessJpeg, readLosslessJpegHeader} from './lossless-jpeg';
import {getNeutralFromGains} from './mosaic';

const RAW_TAGS = {pattern: 50656, slices: 50752};
const NOTE_TAGS = {modelId: 0x10, sensorInfo: 0xe0, colorData: 0x4001};
// By the value of the pattern tag.
const RED_OFFSETS = {1: [0, 0], 2: [1, 1], 3: [0, 1], 4: [1, 0]};
// By the length of the color data. All later versions have the gains at the default index.
const GAIN_INDEXES = {582: 0x19, 653: 0x22, 5120: 0x47};
const DEFAULT_GAIN_INDEX = 0x3f;
// The masked columns next to the image receive some light.
const MASK_MARGIN = 14;
const MAX_SLICE_COUNT = 64;

/** The samples fill vertical slices of the sensor, one after the other. */
function* decodeSlices(header, {width, height, sliceWidths}, {onProgress}) {
  const samples = new Uint16Array(width * height);
  const cursor = {sliceIndex: 0, sliceX: 0, x: 0, y: 0};
  yield* decodeLosslessJpeg(header, (row, rowIndex) => {
    for (
      let offset = 0;
      offset < row.length && cursor.sliceIndex < sliceWidths.length;
    ) {
      const sliceWidth = sliceWidths[cursor.sliceIndex];
      const part = row.subarray(offset, offset + sliceWidth - cursor.x);
      samples.set(part, cursor.y * width + cursor.sliceX + cursor.x);
      offset += part.length;
      cursor.x += part.length;
      if (cursor.x === sliceWidth)
        Object.assign(cursor, {x: 0, y: cursor.y + 1});
      if (cursor.y === height)
        Object.assign(cursor, {
          y: 0,
          sliceX: cursor.sliceX + sliceWidth,
          sliceIndex: cursor.sliceIndex + 1,
        });
    }
    if (rowIndex % 64 === 0) onProgress?.(rowIndex / header.height);
  });
  return samples;
}

/** Returns the RawImage of a CR2 file, or null for the reduced sRAW and mRAW sizes. */
export function describeCanon({directories, exif}) {
  const directory = directories
    .filter(
      (candidate) =>
        candidate.getNumber(TAGS.compression) === 6 &&
        candidate.hasTag(TAGS.stripOffsets),
    )
    .pop();
  const start = directory.getNumber(TAGS.stripOffsets);
  const end = start + directory.getNumber(TAGS.stripByteCounts);
  if (end > directory.bytes.length)
    throw new CorruptFileError(`CR2 data ends at ${end}, past the file`);
  const header = readLosslessJpegHeader(directory.bytes.subarray(start, end));
  const note = exif.tryDirectoryAt(exif.entries.get(TAGS.makerNote).start);
  if (header.isSubsampled || !note?.hasTag(NOTE_TAGS.sensorInfo)) return null;

  const [sliceCount, sliceWidth, lastWidth] = directory.getNumbers(
    RAW_TAGS.slices,
  ) ?? [0, 0, header.rowLength];
  if (sliceCount > MAX_SLICE_COUNT)
    throw new CorruptFileError(
      `CR2 has ${sliceCount} slices, and the limit is ${MAX_SLICE_COUNT}`,
    );
  const width = sliceCount * sliceWidth + lastWidth;
  const height = Math.floor((header.rowLength * header.height) / width);
  assertImageSize(width, height);
  const [left, top, right, bottom] = note
    .getNumbers(NOTE_TAGS.sensorInfo)
    .slice(5);
  const colorData = note.getBytes(NOTE_TAGS.colorData) ?? new Uint8Array();
  const gainIndex =
    GAIN_INDEXES[note.entries.get(NOTE_TAGS.colorData)?.count] ??
    DEFAULT_GAIN_INDEX;
  const gains = [0, 1, 2, 3].map(
    (index) =>
      colorData[2 * (gainIndex + index)] |
      (colorData[2 * (gainIndex + index) + 1] << 8),
  );
  const sliceWidths = [
    ...new Array(sliceCount).fill(sliceWidth),
    lastWidth,
  ].filter((value) => value > 0);
  return {
    width,
    height,
    samplesPerPixel: 1,
    bitDepth: header.bitDepth,
    decodeSamples: (options) =>
      decodeSlices(header, {width, height, sliceWidths}, options),
    redOffset:
      RED_OFFSETS[directory.getNumber(RAW_TAGS.pattern)] ?? RED_OFFSETS[1],
    crop: {x: left, y: top, width: right - left + 1, height: bottom - top + 1},
    maskedColumns: {start: 4, end: Math.max(6, left - MASK_MARGIN)},
    neutral: getNeutralFromGains(gains),
    matrixKey: note.getNumber(NOTE_TAGS.modelId)?.toString(16),
  };
}
