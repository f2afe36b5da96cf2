import {toBase64} from '@exodus/bytes/base64.js';
import {toHex} from '@exodus/bytes/hex.js';

import {ImageFormat, createSkiaData} from '../../lib/render/skia';

const DEFAULT_CAPACITY = 16 * 1024 ** 3;

function getParentPath(path) {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

function getChunksByteSize(chunks) {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

/**
 * The `fileSystem` service in memory, with the phone's restrictions: a parent directory must
 * exist, and a move or copy fails when its target exists. `entries` maps a path to the byte chunks
 * of a file, or to null for a directory. `persistPaths(paths)` is awaited after each change.
 * A picked file is `{name, byteSize, readBytes()}`.
 */
export function createMemoryFileSystem({
  Skia,
  entries = new Map(),
  persistPaths = () => {},
}) {
  const listSubtree = (path) =>
    [...entries.keys()].filter(
      (other) => other === path || other.startsWith(`${path}/`),
    );

  function readFile(path) {
    const chunks = entries.get(path);
    if (!chunks) throw new Error(`ENOENT: no file at ${path}`);
    if (chunks.length !== 1) {
      const bytes = new Uint8Array(getChunksByteSize(chunks));
      chunks.reduce((offset, chunk) => {
        bytes.set(chunk, offset);
        return offset + chunk.length;
      }, 0);
      entries.set(path, [bytes]);
    }
    return entries.get(path)[0];
  }

  function assertParentExists(path) {
    if (getParentPath(path) && entries.get(getParentPath(path)) !== null)
      throw new Error(`ENOENT: no directory at ${getParentPath(path)}`);
  }

  function assertCanCreate(path) {
    assertParentExists(path);
    if (entries.has(path)) throw new Error(`EEXIST: ${path} already exists`);
  }

  async function writeChunks(path, previousChunks, bytes) {
    assertParentExists(path);
    previousChunks.push(new Uint8Array(bytes));
    entries.set(path, previousChunks);
    await persistPaths([path]);
  }

  const fileSystem = {
    entries,
    capacity: DEFAULT_CAPACITY,
    exists: async (path) => entries.has(path),
    listDirectory: async (path) =>
      [...entries.keys()]
        .filter((other) => getParentPath(other) === path)
        .map((other) => other.slice(path.length + 1)),
    getByteSize: async (path) => readFile(path).length,
    getFreeByteSize: async () =>
      fileSystem.capacity -
      getChunksByteSize(
        [...entries.values()].flatMap((chunks) => chunks ?? []),
      ),
    computeSha256: async (path) =>
      toHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', readFile(path))),
      ),
    async makeDirectory(path) {
      if (!path || entries.has(path)) return;
      await fileSystem.makeDirectory(getParentPath(path));
      entries.set(path, null);
      await persistPaths([path]);
    },
    async move(sourcePath, targetPath) {
      if (!entries.has(sourcePath))
        throw new Error(`ENOENT: nothing at ${sourcePath}`);
      assertCanCreate(targetPath);
      const changedPaths = listSubtree(sourcePath).flatMap((path) => {
        const movedPath = targetPath + path.slice(sourcePath.length);
        entries.set(movedPath, entries.get(path));
        entries.delete(path);
        return [path, movedPath];
      });
      await persistPaths(changedPaths);
    },
    async remove(path) {
      const paths = listSubtree(path);
      paths.forEach((removedPath) => entries.delete(removedPath));
      await persistPaths(paths);
    },
    async copyFile(sourcePath, targetPath) {
      assertCanCreate(targetPath);
      await fileSystem.writeBytes(targetPath, readFile(sourcePath));
    },
    async copyPickedFile(file, path) {
      assertCanCreate(path);
      await fileSystem.writeBytes(path, await file.readBytes());
    },
    readBytes: async (path, offset, length) =>
      readFile(path).slice(offset, offset + length),
    writeBytes: (path, bytes) => writeChunks(path, [], bytes),
    appendBytes: (path, bytes) =>
      writeChunks(path, entries.get(path) ?? [], bytes),
    readAscii: async (path) => new TextDecoder().decode(readFile(path)),
    writeAscii: (path, text) =>
      fileSystem.writeBytes(path, new TextEncoder().encode(text)),
    appendAscii: (path, text) =>
      fileSystem.appendBytes(path, new TextEncoder().encode(text)),
    readData: async (path) => createSkiaData(Skia, readFile(path)),
    writeImage: (path, image) =>
      fileSystem.writeBytes(path, image.encodeToBytes(ImageFormat.PNG)),
    getImageUri: async (path) =>
      `data:image/png;base64,${toBase64(readFile(path))}`,
  };
  return fileSystem;
}
