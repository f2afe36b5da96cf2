import {encodeHalfFloat} from '../half-float';
import {MAX_LEVEL, createLevelTables} from './sensor-levels';
import {
  SENSOR_TILE_SIZE,
  getSensorLevels,
  getSensorTileSize,
} from './sensor-tiles';

const DECODING_SHARE = 0.6;

/** Returns the position of red in the Bayer pattern of the cropped image, or null without a pattern. */
export function getCroppedRedOffset({redOffset, crop}) {
  return (
    redOffset && [(redOffset[0] + crop.x) % 2, (redOffset[1] + crop.y) % 2]
  );
}

function* createHalfFloatTable() {
  const table = new Uint16Array(MAX_LEVEL + 1);
  for (let level = 0; level <= MAX_LEVEL;) {
    // Above 2,048, runs of levels share one half float.
    const runLength = Math.max(1, level >> 11);
    table.fill(
      encodeHalfFloat(Math.min(1, (level + (runLength - 1) / 2) / MAX_LEVEL)),
      level,
      level + runLength,
    );
    level += runLength;
  }
  yield;
  return table;
}

/** Returns one row of texels as linear levels. */
function readTexelRow(
  samples,
  image,
  [redTable, firstGreenTable, secondGreenTable, blueTable],
  rowIndex,
) {
  const {width, crop, samplesPerPixel} = image;
  const redOffset = getCroppedRedOffset(image);
  const texelSize = redOffset ? 2 : 1;
  const [red, firstGreen, secondGreen, blue] = [0, 1, 2, 3].map((site) =>
    redOffset
      ? (redOffset[1] ^ (site >> 1)) * width + (redOffset[0] ^ (site % 2))
      : Math.min(samplesPerPixel - 1, (site + 1) >> 1),
  );
  const length = (4 * crop.width) / texelSize;
  const step = texelSize * samplesPerPixel;
  const texels = new Uint16Array(length);
  for (
    let index = 0,
      source =
        ((crop.y + rowIndex * texelSize) * width + crop.x) * samplesPerPixel;
    index < length;
    index += 4, source += step
  ) {
    texels[index] = redTable[samples[source + red]];
    texels[index + 1] = firstGreenTable[samples[source + firstGreen]];
    texels[index + 2] = secondGreenTable[samples[source + secondGreen]];
    texels[index + 3] = blueTable[samples[source + blue]];
  }
  return texels;
}

/** Averages 2 × 2 texels, two channels at a time in the halves of a 32-bit word. */
function halveRows(upperRow, lowerRow) {
  const upper = new Int32Array(upperRow.buffer);
  const lower = new Int32Array(lowerRow.buffer);
  const last = upper.length - 1;
  const length = 2 * Math.ceil(upper.length / 4);
  const result = new Int32Array(length);
  for (let index = 0; index < length; index += 1) {
    const left = 2 * index - (index & 1);
    const right = left + 2 > last ? left : left + 2;
    const a = upper[left];
    const b = upper[right];
    const c = lower[left];
    const d = lower[right];
    result[index] =
      (((a & 65535) + (b & 65535) + (c & 65535) + (d & 65535) + 2) >> 2) |
      ((((a >>> 16) + (b >>> 16) + (c >>> 16) + (d >>> 16) + 2) >> 2) << 16);
  }
  return new Uint16Array(result.buffer);
}

/** Returns a row as half floats, with its first and last texel repeated. */
function encodeRow(texels, halfFloats) {
  const pairs = new Int32Array(texels.buffer);
  const {length} = pairs;
  const encoded = new Int32Array(length + 4);
  for (let index = 0; index < length; index += 1) {
    const pair = pairs[index];
    encoded[index + 2] =
      halfFloats[pair & 65535] | (halfFloats[pair >>> 16] << 16);
  }
  return new Uint16Array(
    encoded.copyWithin(0, 2, 4).copyWithin(length + 2, length, length + 2)
      .buffer,
  );
}

/** Collects the rows of one level, and holds only those of one row of tiles. */
class LevelWriter {
  constructor([level, ...smallerLevels], {halfFloats, writeTile}) {
    Object.assign(this, {level, halfFloats, writeTile});
    this.nextWriter =
      smallerLevels.length > 0 ? new LevelWriter(smallerLevels, this) : null;
    this.encodedRows = [];
    this.tileRow = 0;
    this.rowCount = 0;
    this.upperRow = null;
  }

  *addRow(texels) {
    this.rowCount += 1;
    const isLast = this.rowCount === this.level.height;
    const encoded = encodeRow(texels, this.halfFloats);
    if (this.rowCount === 1) yield* this.addEncodedRow(encoded);
    yield* this.addEncodedRow(encoded);
    if (isLast) yield* this.addEncodedRow(encoded);

    if (this.rowCount % 2 === 1) this.upperRow = texels;
    if (this.nextWriter && (this.rowCount % 2 === 0 || isLast))
      yield* this.nextWriter.addRow(halveRows(this.upperRow, texels));
  }

  *addEncodedRow(encoded) {
    const {level, encodedRows, tileRow: row} = this;
    encodedRows.push(encoded);
    if (encodedRows.length < getSensorTileSize(level, {column: 0, row}).height)
      return;
    for (let column = 0; column * SENSOR_TILE_SIZE < level.width; column += 1) {
      const rowLength = 4 * getSensorTileSize(level, {column, row}).width;
      const start = 4 * column * SENSOR_TILE_SIZE;
      const tile = new Uint16Array(rowLength * encodedRows.length);
      encodedRows.forEach((encodedRow, index) =>
        tile.set(
          encodedRow.subarray(start, start + rowLength),
          index * rowLength,
        ),
      );
      yield this.writeTile(level, {column, row}, new Uint8Array(tile.buffer));
    }
    this.encodedRows = encodedRows.slice(-2);
    this.tileRow += 1;
  }
}

/** A task that decodes a RawImage, and calls the async `writeTile(level, cell, bytes)` for each sensor tile. */
export function* unpackSensor(image, {decodeJpeg, writeTile, onProgress}) {
  const samples = yield* image.decodeSamples({
    decodeJpeg,
    onProgress: (ratio) => onProgress?.(DECODING_SHARE * ratio),
  });
  const tables = yield* createLevelTables(samples, image);
  const levels = getSensorLevels({...image.crop, redOffset: image.redOffset});
  const writer = new LevelWriter(levels, {
    halfFloats: yield* createHalfFloatTable(),
    writeTile,
  });
  for (let rowIndex = 0; rowIndex < levels[0].height; rowIndex += 1) {
    yield* writer.addRow(readTexelRow(samples, image, tables, rowIndex));
    if (rowIndex % 64 === 0)
      onProgress?.(
        DECODING_SHARE + ((1 - DECODING_SHARE) * rowIndex) / levels[0].height,
      );
    yield;
  }
}
