// Sensor data is cached as a pyramid of tiles. A texel is four half floats of linear light: red,
// two greens and blue. At level 0 it is one group of a Bayer pattern, or one full-color pixel.

export const SENSOR_TILE_SIZE = 512;
/** Each tile repeats this many texels of its neighbors. */
export const SENSOR_TILE_GUTTER = 1;
export const TEXEL_BYTE_SIZE = 8;

const MIN_LEVEL_SIZE = 48;

/** Returns `{width, height, texelSize}` for each level. `texelSize` is in pixels of the photo. */
export function getSensorLevels({width, height, redOffset}) {
  const levels = [];
  for (
    let texelSize = redOffset ? 2 : 1;
    levels.length === 0 ||
    Math.max(width, height) / texelSize >= MIN_LEVEL_SIZE;
    texelSize *= 2
  ) {
    levels.push({
      width: Math.ceil(width / texelSize),
      height: Math.ceil(height / texelSize),
      texelSize,
    });
  }
  return levels;
}

/** Returns the size of a stored tile, with its gutter. */
export function getSensorTileSize(level, {column, row}) {
  const getLength = (length, index) =>
    Math.min(SENSOR_TILE_SIZE, length - index * SENSOR_TILE_SIZE) +
    2 * SENSOR_TILE_GUTTER;
  return {
    width: getLength(level.width, column),
    height: getLength(level.height, row),
  };
}

/** Returns the name of a tile in the document's cache. */
export function getSensorTileName(asset, level, {column, row}) {
  return `${asset.id}/${level.texelSize}-${column}-${row}.f16`;
}
