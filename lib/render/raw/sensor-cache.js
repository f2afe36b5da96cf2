import {decodeHalfFloat} from '../../codecs/half-float';
import {
  SENSOR_TILE_GUTTER,
  SENSOR_TILE_SIZE,
  TEXEL_BYTE_SIZE,
  getSensorLevels,
  getSensorTileName,
  getSensorTileSize,
} from '../../codecs/raw/sensor-tiles';
import {clampNumber} from '../../geometry';
import {createSerialQueue, runTask} from '../../runtime';
import {assertFreeSpace} from '../../storage';
import {decodeImagePixels} from '../images';
import {createHalfFloatImage} from '../skia';

// The white balance picker reads the level whose texels average this many pixels a side.
const PICKED_TEXEL_SIZE = 8;

/** Decodes a RawImage into the cache of `asset`. `environment` has `graphics`, `fileSystem` and `assetStore`. */
export async function writeSensorCache(
  {graphics, fileSystem, assetStore},
  asset,
  {rawImage, signal, onProgress},
) {
  const {unpackSensor} = await import('../../codecs/raw/unpack-sensor');
  const byteSize = getSensorLevels(asset.sensor).reduce(
    (sum, {width, height}) => sum + width * height * TEXEL_BYTE_SIZE,
    0,
  );
  await assertFreeSpace(fileSystem, byteSize, 'develop this photo');
  await fileSystem.makeDirectory(assetStore.getCachePath(asset.id));
  const writeTile = (level, cell, bytes) =>
    fileSystem.writeBytes(
      assetStore.getCachePath(getSensorTileName(asset, level, cell)),
      bytes,
    );
  await runTask(
    unpackSensor(rawImage, {
      decodeJpeg: (bytes) => decodeImagePixels(graphics, bytes),
      writeTile,
      onProgress,
    }),
    signal,
  );
}

/** A context resource that loads sensor tiles, and unpacks a photo again if its cache is incomplete. */
export function createSensorLoader(context) {
  const {fileSystem, assetStore, imageCache} = context;
  const enqueueOperation = createSerialQueue();
  const pendingLoads = new Map();

  async function findTileFile(asset, level, cell) {
    const path = assetStore.getCachePath(getSensorTileName(asset, level, cell));
    const {width, height} = getSensorTileSize(level, cell);
    if (
      !(await fileSystem.exists(path)) ||
      (await fileSystem.getByteSize(path)) !== width * height * TEXEL_BYTE_SIZE
    ) {
      const {describeRawFile} = await import('../../codecs/raw/raw-file');
      await writeSensorCache(context, asset, {
        rawImage: describeRawFile(await assetStore.readBytes(asset)),
      });
    }
    return path;
  }

  async function readTile(asset, level, cell) {
    const data = await fileSystem.readData(
      await findTileFile(asset, level, cell),
    );
    if (!context.isDisposed) {
      const image = createHalfFloatImage(
        context.Skia,
        data,
        getSensorTileSize(level, cell),
      );
      imageCache.set(getSensorTileName(asset, level, cell), {
        image,
        bytesPerPixel: TEXEL_BYTE_SIZE,
      });
    }
    data.dispose();
  }

  return {
    /** Resolves once the tile is in `context.imageCache`, under its name. */
    loadTile(asset, level, cell) {
      const name = getSensorTileName(asset, level, cell);
      if (!pendingLoads.has(name)) {
        pendingLoads.set(
          name,
          enqueueOperation(() => readTile(asset, level, cell)).finally(() =>
            pendingLoads.delete(name),
          ),
        );
      }
      return pendingLoads.get(name);
    },

    /** Resolves to the linear red, green and blue that the sensor recorded around a point of it. */
    async readColor(asset, point) {
      const level = getSensorLevels(asset.sensor)
        .filter(({texelSize}) => texelSize <= PICKED_TEXEL_SIZE)
        .pop();
      const x = clampNumber(
        Math.floor(point.x / level.texelSize),
        0,
        level.width - 1,
      );
      const y = clampNumber(
        Math.floor(point.y / level.texelSize),
        0,
        level.height - 1,
      );
      const cell = {
        column: Math.floor(x / SENSOR_TILE_SIZE),
        row: Math.floor(y / SENSOR_TILE_SIZE),
      };
      const texelIndex =
        ((y % SENSOR_TILE_SIZE) + SENSOR_TILE_GUTTER) *
          getSensorTileSize(level, cell).width +
        (x % SENSOR_TILE_SIZE) +
        SENSOR_TILE_GUTTER;
      const path = await enqueueOperation(() =>
        findTileFile(asset, level, cell),
      );
      const bytes = await fileSystem.readBytes(
        path,
        texelIndex * TEXEL_BYTE_SIZE,
        TEXEL_BYTE_SIZE,
      );
      const [red, firstGreen, secondGreen, blue] = [0, 2, 4, 6].map((offset) =>
        decodeHalfFloat(bytes[offset] | (bytes[offset + 1] << 8)),
      );
      return [red, (firstGreen + secondGreen) / 2, blue];
    },
  };
}
