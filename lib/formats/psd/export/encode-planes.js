import {compressPackBits} from '../../../codecs/pack-bits';
import {createBounds, toRect} from '../../../geometry';
import {concatenateBytes, createDataView} from '../../../runtime';

/**
 * One channel as PackBits rows. `rowLengths` holds the 16-bit length of each, and `bands` their data.
 * @typedef {{rowLengths: Uint8Array, bands: Uint8Array[]}} EncodedPlane
 */

const BAND_HEIGHT = 512;
const TILE_WIDTH = 1024;

/** A task that returns the RGBA images of `renderTile` for a band of rows, however wide it is. */
function* renderBand(bounds, renderTile) {
  const {x, y, width, height} = toRect(bounds);
  if (width <= TILE_WIDTH) return yield* renderTile(bounds);
  const images = [];
  for (let left = 0; left < width; left += TILE_WIDTH) {
    const tiles = yield* renderTile(
      createBounds(x + left, y, Math.min(TILE_WIDTH, width - left), height),
    );
    tiles.forEach((pixels, index) => {
      images[index] ??= new Uint8Array(4 * width * height);
      const rowByteSize = pixels.length / height;
      for (let row = 0; row < height; row += 1)
        images[index].set(
          pixels.subarray(row * rowByteSize, (row + 1) * rowByteSize),
          4 * (row * width + left),
        );
    });
    yield;
  }
  return images;
}

/** Returns whether all pixels of a row are equal, which one pass tells for its four channels. */
function isRowUniform(pixels, offset, width) {
  const words = new Int32Array(
    pixels.buffer,
    pixels.byteOffset + offset,
    width,
  );
  const firstWord = words[0];
  let x = 1;
  while (x < width && words[x] === firstWord) x += 1;
  return x === width;
}

function splitChannels(pixels, offset, [first, second, third, fourth]) {
  const width = first.length;
  const words = new Int32Array(
    pixels.buffer,
    pixels.byteOffset + offset,
    width,
  );
  for (let x = 0; x < width; x += 1) {
    const word = words[x];
    first[x] = word;
    second[x] = word >> 8;
    third[x] = word >> 16;
    fourth[x] = word >> 24;
  }
}

/** Returns a function from a row of RGBA pixels to its four PackBits rows. */
function createRowEncoder(width) {
  const channelRows = [0, 1, 2, 3].map(() => new Uint8Array(width));
  const uniformRows = new Map();
  function encodeUniformRow(level) {
    if (!uniformRows.has(level))
      uniformRows.set(level, compressPackBits(channelRows[0].fill(level)));
    return uniformRows.get(level);
  }
  return (pixels, offset) => {
    if (isRowUniform(pixels, offset, width))
      return Array.from(pixels.subarray(offset, offset + 4), encodeUniformRow);
    splitChannels(pixels, offset, channelRows);
    return channelRows.map(compressPackBits);
  };
}

/**
 * A task that returns four EncodedPlanes for each RGBA image that the task `renderTile(bounds)`
 * returns. Only one band of rows is ever held uncompressed.
 */
export function* encodePlanes(bounds, renderTile) {
  const {x, y, width, height} = toRect(bounds);
  const encodeRow = createRowEncoder(width);
  const planes = [];
  for (let top = 0; top < height; top += BAND_HEIGHT) {
    const rowCount = Math.min(BAND_HEIGHT, height - top);
    const images = yield* renderBand(
      createBounds(x, y + top, width, rowCount),
      renderTile,
    );
    const rows = [];
    for (let row = 0; row < rowCount; row += 1) {
      rows.push(images.flatMap((pixels) => encodeRow(pixels, 4 * row * width)));
      yield;
    }
    rows[0].forEach((firstRow, index) => {
      planes[index] ??= {rowLengths: new Uint8Array(2 * height), bands: []};
      const view = createDataView(planes[index].rowLengths);
      const planeRows = rows.map((row) => row[index]);
      planeRows.forEach(({length}, row) =>
        view.setUint16(2 * (top + row), length),
      );
      planes[index].bands.push(concatenateBytes(planeRows));
    });
  }
  return planes;
}

/** Returns whether every level of an EncodedPlane is 255. Its runs are then all pairs of a header and that level. */
export function isPlaneOpaque({bands}) {
  return bands.every((bytes) =>
    bytes.every((value, index) =>
      index % 2 ? value === 255 : value === 0 || value > 128,
    ),
  );
}
