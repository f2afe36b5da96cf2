import {strFromU8} from 'fflate';

import {FORMAT_VERSION, createDocument} from '../../document';
import {loadPressProfile} from '../../color';
import {CorruptFileError, UserError} from '../../runtime';
import {ASSET_DIRECTORY, PayloadStore} from '../../storage';
import {openZipArchive} from '../common/zip-reader';
import {SNAPSHOT_PATH} from './archive-layout';
import {validateDocument} from './validate-document';

async function readSnapshot(archive) {
  const readPaths = new Set();
  async function readText(path) {
    // A payload that listed itself would be read forever.
    if (readPaths.has(path))
      throw new CorruptFileError(`payload ${path} is listed twice`);
    readPaths.add(path);
    return strFromU8(await archive.readEntry(path));
  }
  const text = await readText(SNAPSHOT_PATH);
  if (Number(text.match(/^\{"formatVersion":(\d+),/)?.[1]) > FORMAT_VERSION) {
    throw new UserError(
      'This file was saved by a newer version of Deckle. Update Deckle to open it.',
    );
  }
  const fileSystem = {readAscii: (path) => readText(path.slice('./'.length))};
  return (await new PayloadStore(fileSystem, '.').readValue(text)).value
    .document;
}

export async function importDocument({
  reader,
  assetStore,
  services,
  signal,
  onProgress,
}) {
  const {fileSystem} = services;
  const archive = await openZipArchive(reader, {signal});
  const document = await readSnapshot(archive);
  await validateDocument(document, signal);
  await fileSystem.makeDirectory(`${assetStore.directory}/${ASSET_DIRECTORY}`);
  for (const [index, asset] of [...document.assets.values()].entries()) {
    if (archive.getEntry(asset.storedPath).byteSize !== asset.byteSize) {
      throw new CorruptFileError(
        `asset ${asset.id} does not have its declared ${asset.byteSize} bytes`,
      );
    }
    const path = assetStore.getAssetPath(asset);
    await fileSystem.writeBytes(path, new Uint8Array(0));
    await archive.streamEntry(asset.storedPath, (bytes) =>
      fileSystem.appendBytes(path, bytes),
    );
    onProgress((index + 1) / document.assets.size);
  }
  // A document whose profile is damaged could not be opened.
  await loadPressProfile({services, assetStore}, document);
  const {id, thumbnailPath} = createDocument({
    width: document.width,
    height: document.height,
  });
  return {document: {...document, id, thumbnailPath}, report: []};
}
