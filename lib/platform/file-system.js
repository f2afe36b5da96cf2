import * as RNFS from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {ImageFormat, Skia} from '@shopify/react-native-skia';
import {getFreeDiskStorage} from 'react-native-device-info';

// Binary data crosses to native code as base64, so large files are transferred in chunks.
const CHUNK_BYTE_SIZE = 4 * 1024 ** 2;

export function resolvePath(path) {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

export function getFileUri(path) {
  return `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

async function readBytes(path, offset, length) {
  const bytes = new Uint8Array(length);
  for (let position = 0; position < length; position += CHUNK_BYTE_SIZE) {
    const chunkLength = Math.min(CHUNK_BYTE_SIZE, length - position);
    bytes.set(
      fromBase64(
        await RNFS.read(
          resolvePath(path),
          chunkLength,
          offset + position,
          'base64',
        ),
      ),
      position,
    );
  }
  return bytes;
}

async function appendBytes(path, bytes) {
  for (let position = 0; position < bytes.length; position += CHUNK_BYTE_SIZE) {
    await RNFS.appendFile(
      resolvePath(path),
      toBase64(bytes.subarray(position, position + CHUNK_BYTE_SIZE)),
      'base64',
    );
  }
}

/** Paths are relative to the app's data directory, which iOS moves on update. */
export const fileSystem = {
  exists: (path) => RNFS.exists(resolvePath(path)),
  makeDirectory: (path) => RNFS.mkdir(resolvePath(path)),
  listDirectory: async (path) =>
    (await RNFS.exists(resolvePath(path)))
      ? RNFS.readdir(resolvePath(path))
      : [],
  getByteSize: async (path) =>
    Number((await RNFS.stat(resolvePath(path))).size),
  getFreeByteSize: () => getFreeDiskStorage('important'),
  computeSha256: (path) => RNFS.hash(resolvePath(path), 'sha256'),
  move: (sourcePath, targetPath) =>
    RNFS.moveFile(resolvePath(sourcePath), resolvePath(targetPath)),
  copyFile: (sourcePath, targetPath) =>
    RNFS.copyFile(resolvePath(sourcePath), resolvePath(targetPath)),
  async remove(path) {
    if (await RNFS.exists(resolvePath(path)))
      await RNFS.unlink(resolvePath(path));
  },
  // The library takes a content:// URI as it is, but does not decode a file:// URI.
  copyPickedFile: ({uri}, path) =>
    RNFS.copyFile(
      uri.startsWith('file://') ? decodeURIComponent(uri) : uri,
      resolvePath(path),
    ),

  readBytes,
  appendBytes,
  async writeBytes(path, bytes) {
    await RNFS.writeFile(resolvePath(path), '', 'base64');
    await appendBytes(path, bytes);
  },
  // Hermes has native atob and btoa, which are much faster than the library's text encodings.
  readAscii: async (path) =>
    atob(await RNFS.readFile(resolvePath(path), 'base64')),
  writeAscii: (path, text) =>
    RNFS.writeFile(resolvePath(path), btoa(text), 'base64'),
  appendAscii: (path, text) =>
    RNFS.appendFile(resolvePath(path), btoa(text), 'base64'),

  async readData(path) {
    // fromURI never settles for a missing file, whereas stat rejects.
    await RNFS.stat(resolvePath(path));
    return Skia.Data.fromURI(getFileUri(path));
  },
  writeImage: (path, image) =>
    RNFS.writeFile(
      resolvePath(path),
      image.encodeToBase64(ImageFormat.PNG),
      'base64',
    ),
  // The query keeps the Image component from showing a cached, older version of the file.
  getImageUri: async (path) =>
    `${getFileUri(path)}?modified=${(await RNFS.stat(resolvePath(path))).mtime.getTime()}`,
};
