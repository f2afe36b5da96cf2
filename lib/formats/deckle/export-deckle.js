import {strToU8} from 'fflate';

import {FORMAT_VERSION} from '../../document';
import {createTimeSlicer} from '../../runtime';
import {PayloadStore} from '../../storage';
import {createZipWriter} from '../common/zip-writer';
import {SNAPSHOT_PATH} from './archive-layout';
import {eraseLocation} from './erase-location';

// A photo is read whole, because its metadata can point anywhere in it. Larger files keep theirs at the start.
const READ_BYTE_SIZE = 128 * 1024 ** 2;
const WRITE_BYTE_SIZE = 1024 ** 2;
const DERIVED_FORMATS = ['font', 'icc', 'inks'];

/** Resolves to a Map from each path of the snapshot and its payloads to its text, with the snapshot first. */
async function encodeDocument(document, yieldIfDue) {
  const texts = new Map([[SNAPSHOT_PATH, '']]);
  const fileSystem = {
    writeAscii(path, text) {
      texts.set(path.slice('./'.length), text);
      return yieldIfDue();
    },
  };
  const {text} = await new PayloadStore(fileSystem, '.').writeValue({
    formatVersion: FORMAT_VERSION,
    document,
  });
  return texts.set(SNAPSHOT_PATH, text);
}

/** Resolves to whether the asset held a location. */
async function writeAsset(reader, {format}, entryOutput, yieldIfDue) {
  let hadLocation = false;
  for (let offset = 0; offset < reader.byteSize; offset += READ_BYTE_SIZE) {
    // The copy keeps the stored file safe from a file system that returns its own buffer.
    const bytes = new Uint8Array(
      await reader.readRange(offset, READ_BYTE_SIZE),
    );
    if (!DERIVED_FORMATS.includes(format) && eraseLocation(bytes))
      hadLocation = true;
    for (let start = 0; start < bytes.length; start += WRITE_BYTE_SIZE) {
      await entryOutput.write(bytes.subarray(start, start + WRITE_BYTE_SIZE));
      await yieldIfDue();
    }
  }
  return hadLocation;
}

export async function exportDocument({
  context: {document, assetStore},
  output,
  signal,
  onProgress,
}) {
  const yieldIfDue = createTimeSlicer(signal);
  const zipWriter = createZipWriter(output);
  for (const [path, text] of await encodeDocument(document, yieldIfDue)) {
    await zipWriter.addEntry(path, (entryOutput) =>
      entryOutput.write(strToU8(text, true)),
    );
    await yieldIfDue();
  }
  const report = [];
  for (const [index, asset] of [...document.assets.values()].entries()) {
    const hadLocation = await zipWriter.addEntry(
      asset.storedPath,
      (entryOutput) =>
        writeAsset(
          assetStore.createReader(asset),
          asset,
          entryOutput,
          yieldIfDue,
        ),
    );
    if (hadLocation)
      report.push({message: 'The place where a photo was taken was left out.'});
    onProgress((index + 1) / document.assets.size);
  }
  await zipWriter.finishArchive();
  return {report};
}
