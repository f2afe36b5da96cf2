import {
  createBounds,
  createScale,
  createTranslation,
  getGridCells,
  intersectBounds,
  toRect,
} from '../../geometry';
import {createSerialQueue, createTimeSlicer} from '../../runtime';
import {resampleImage} from '../skia';
import {decodeImageAsset, decodeImageFile} from './decode-image';

export const IMAGE_TILE_SIZE = 512;
/** Each tile repeats this many pixels of its neighbors, so that filtering leaves no seam. */
export const IMAGE_TILE_GUTTER = 1;

// PNG encoding is several times slower than decoding the source, so a level up to this size is
// written to disk only when it has been evicted from memory once.
const MAX_MEMORY_ONLY_PIXEL_COUNT = 13e6;

export function needsStoredPyramid({width, height}) {
  return width * height > MAX_MEMORY_ONLY_PIXEL_COUNT;
}

/** Level 0 has the full size, each further level half of it, and the last at most 32 px. */
export function getLastLevel({width, height}) {
  return Math.max(0, Math.ceil(Math.log2(Math.max(width, height) / 32)));
}

export function getLevelBounds({width, height}, level) {
  return createBounds(
    0,
    0,
    Math.ceil(width / 2 ** level),
    Math.ceil(height / 2 ** level),
  );
}

export function getImageTileKey(asset, level, {column, row}) {
  return `${asset.id}/${level}-${column}-${row}.png`;
}

function cutTile(graphics, levelImage, bounds) {
  const {x, y, width, height} = toRect(bounds);
  return resampleImage(graphics, levelImage, {
    matrix: createTranslation(IMAGE_TILE_GUTTER - x, IMAGE_TILE_GUTTER - y),
    width: width + 2 * IMAGE_TILE_GUTTER,
    height: height + 2 * IMAGE_TILE_GUTTER,
  });
}

/** Calls `await storeTile(key, image)` for each tile from `firstLevel` on. It owns `fullImage`. */
async function cutPyramid(
  graphics,
  asset,
  fullImage,
  {firstLevel, storeTile, signal},
) {
  const yieldIfDue = createTimeSlicer(signal);
  let levelImage = fullImage;
  try {
    for (let level = 0; level <= getLastLevel(asset); level += 1) {
      const levelBounds = getLevelBounds(asset, level);
      if (level > 0) {
        const largerImage = levelImage;
        levelImage = resampleImage(graphics, largerImage, {
          ...toRect(levelBounds),
          matrix: createScale(0.5),
        });
        largerImage.dispose();
      }
      for (const cell of level >= firstLevel
        ? getGridCells(levelBounds, IMAGE_TILE_SIZE)
        : []) {
        await yieldIfDue();
        await storeTile(
          getImageTileKey(asset, level, cell),
          cutTile(
            graphics,
            levelImage,
            intersectBounds(cell.bounds, levelBounds),
          ),
        );
      }
    }
  } finally {
    levelImage.dispose();
  }
}

async function writeTile({fileSystem, assetStore}, key, image) {
  const path = assetStore.getCachePath(key);
  if (!(await fileSystem.exists(path))) {
    await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
    await fileSystem.writeImage(`${path}.tmp`, image);
    await fileSystem.move(`${path}.tmp`, path);
  }
}

/**
 * Decodes a newly stored image, and returns its asset with `width` and `height`. The pyramid of a
 * large image is written now, so that the editor never holds it in memory as a whole. With
 * `defersPyramid`, as for the many images of a layout, each level is written when it is first shown.
 */
export async function prepareImageAsset(
  environment,
  storedAsset,
  {signal, onProgress, defersPyramid = false} = {},
) {
  const fullImage = await decodeImageAsset(environment, storedAsset);
  const asset = {
    ...storedAsset,
    width: fullImage.width(),
    height: fullImage.height(),
  };
  const pixelCount = asset.width * asset.height;
  if (defersPyramid || !needsStoredPyramid(asset)) {
    fullImage.dispose();
    return asset;
  }
  let writtenPixelCount = 0;
  async function storeTile(key, image) {
    writtenPixelCount += image.width() * image.height();
    await writeTile(environment, key, image).finally(() => image.dispose());
    // All levels together have 4/3 of the pixels of the first.
    onProgress?.(Math.min(1, (0.75 * writtenPixelCount) / pixelCount));
  }
  await cutPyramid(environment.graphics, asset, fullImage, {
    firstLevel: 0,
    storeTile,
    signal,
  });
  return asset;
}

/** A render context resource that loads pyramid tiles into `context.imageCache`. */
export function createImageTileLoader(context) {
  const {graphics, fileSystem, assetStore, imageCache} = context;
  const enqueueLoad = createSerialQueue();
  const pendingLoads = new Map();
  const decodedLevels = new Set();

  function cacheTile(key, image) {
    if (context.isDisposed) image.dispose();
    else imageCache.set(key, {image});
  }

  async function decodeLevel(asset, level) {
    const levelKey = `${asset.id}/${level}`;
    const isWritten =
      decodedLevels.has(levelKey) ||
      (asset.width * asset.height) / 4 ** level > MAX_MEMORY_ONLY_PIXEL_COUNT;
    decodedLevels.add(levelKey);
    async function storeTile(key, image) {
      // The files are only a cache, so a full disk must not stop the image from being drawn.
      if (isWritten) await writeTile(context, key, image).catch(console.error);
      cacheTile(key, image);
    }
    await cutPyramid(graphics, asset, await decodeImageAsset(context, asset), {
      firstLevel: level,
      storeTile,
    });
  }

  async function loadMissingTile(asset, level, key) {
    const path = assetStore.getCachePath(key);
    if (!imageCache.has(key) && !(await fileSystem.exists(path))) {
      await decodeLevel(asset, level);
    }
    if (!imageCache.has(key)) {
      cacheTile(key, await decodeImageFile(context, path));
    }
  }

  return {
    loadTile(asset, level, key) {
      if (!pendingLoads.has(key)) {
        pendingLoads.set(
          key,
          enqueueLoad(() => loadMissingTile(asset, level, key)).finally(() =>
            pendingLoads.delete(key),
          ),
        );
      }
      return pendingLoads.get(key);
    },
  };
}
