import {hashText} from '../../runtime';
import {decodeImageFile} from '../images/decode-image';

// A tile with fewer operations is replayed about as fast as it is decoded.
const MIN_OPERATION_COUNT = 40;
const HASHED_ID_LENGTH = 8;
const DIRECTORY_NAME = 'paint-tiles';

/** Identifies the pixels of a tile: its operations, and all that their colors depend on. */
function getSignature({swatches, colorMode, iccProfile}, operations) {
  return operations.reduce(
    (hash, {id, color}) =>
      hashText(
        color?.swatchId
          ? id + JSON.stringify(swatches.get(color.swatchId))
          : id.slice(-HASHED_ID_LENGTH),
        hash,
      ),
    hashText(JSON.stringify([colorMode, iccProfile])),
  );
}

function getFileName(document, tileName, operations) {
  return `${tileName}=${operations.length}=${getSignature(document, operations)}.png`;
}

/** A context resource that keeps the tiles of large paint layers on disk between sessions. */
export function createStoredTiles(context) {
  const {fileSystem} = context;
  const directory = context.assetStore.getCachePath(DIRECTORY_NAME);
  const fileNamesByTile = new Map();
  let listing = null;
  let isListed = false;

  function listFiles() {
    listing ??= fileSystem.listDirectory(directory).then((names) => {
      names.forEach((name) => fileNamesByTile.set(name.split('=')[0], name));
      isListed = true;
    });
    return listing;
  }

  async function loadTile(tileName, fileName, operations) {
    const image = await decodeImageFile(
      context,
      `${directory}/${fileName}`,
    ).catch(() => null);
    if (!image) fileNamesByTile.delete(tileName);
    else if (context.isDisposed || context.imageCache.has(tileName))
      image.dispose();
    else
      context.imageCache.set(tileName, {image, operations, isComplete: true});
  }

  async function removeTile(tileName) {
    await fileSystem.remove(`${directory}/${fileNamesByTile.get(tileName)}`);
    fileNamesByTile.delete(tileName);
  }

  async function storeTile(tileName) {
    const {image, operations, isComplete} =
      context.imageCache.peek(tileName) ?? {};
    if (!isComplete || !(operations?.length >= MIN_OPERATION_COUNT)) return;
    const fileName = getFileName(context.document, tileName, operations);
    if (fileName === fileNamesByTile.get(tileName)) return;
    const temporaryPath = context.assetStore.getCachePath('paint-tile.tmp');
    await fileSystem.writeImage(temporaryPath, image);
    if (fileNamesByTile.has(tileName)) await removeTile(tileName);
    await fileSystem.remove(`${directory}/${fileName}`);
    await fileSystem.move(temporaryPath, `${directory}/${fileName}`);
    fileNamesByTile.set(tileName, fileName);
  }

  return {
    /** A task that puts the stored tile into the image cache, if `operations` start with its own. */
    *restoreTile(tileName, operations) {
      if (operations.length < MIN_OPERATION_COUNT) return;
      if (!isListed) yield listFiles();
      const fileName = fileNamesByTile.get(tileName);
      const storedOperations =
        fileName && operations.slice(0, Number(fileName.split('=')[1]));
      if (
        fileName &&
        fileName === getFileName(context.document, tileName, storedOperations)
      ) {
        yield loadTile(tileName, fileName, storedOperations);
      }
    },

    /** Writes the tiles in memory that changed, and removes those of deleted layers. */
    async storeTiles() {
      await listFiles();
      await fileSystem.makeDirectory(directory);
      for (const tileName of [...fileNamesByTile.keys()]) {
        if (!context.document.layers.has(tileName.split('_')[0]))
          await removeTile(tileName);
      }
      for (const tileName of [...context.imageCache.keys()])
        await storeTile(tileName);
    },
  };
}
