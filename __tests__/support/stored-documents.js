import {readFileSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

export const FORMAT_1_DIRECTORY = join(__dirname, '../fixtures/format-1');

/** Copies the document that format version 1 stored into `fileSystem`, and resolves to its id. */
export async function installFormat1Document(fileSystem) {
  for (const path of readdirSync(FORMAT_1_DIRECTORY, {recursive: true})) {
    const sourcePath = join(FORMAT_1_DIRECTORY, path);
    await (statSync(sourcePath).isDirectory()
      ? fileSystem.makeDirectory(path)
      : fileSystem.writeBytes(path, readFileSync(sourcePath)));
  }
  return (await fileSystem.listDirectory('documents'))[0];
}
