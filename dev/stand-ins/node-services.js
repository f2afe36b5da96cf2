import {readFile, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';

import {createStandInApiClient} from './api-client';
import {createFakeBilling} from './billing';
import {createFakeServer} from './fake-server';
import {createMemoryClipboard} from './clipboard';
import {createMemoryFileSystem} from './file-system';
import {incomingFiles} from './incoming-files';
import {createKeyValueStore} from './key-value-store';
import {createMemory} from './memory';
import {createNetwork} from './network';
import {createNodeGraphics} from './node-graphics';

const ASSET_DIRECTORY = join(__dirname, '../../assets');

export async function loadBundledAsset(path) {
  return new Uint8Array(await readFile(join(ASSET_DIRECTORY, path)));
}

/** Returns the services for tests, benchmarks and `convert`. Files are kept in memory. */
export async function createNodeServices() {
  const graphics = await createNodeGraphics();
  const fileSystem = createMemoryFileSystem({Skia: graphics.Skia});
  const fakeServer = createFakeServer({graphics, jobDurationMs: 0});
  return {
    graphics,
    fileSystem,
    fakeServer,
    apiClient: createStandInApiClient({
      fileSystem,
      adapter: fakeServer.adapter,
    }),
    billing: createFakeBilling({keyValueStore: createKeyValueStore()}),
    keyValueStore: createKeyValueStore(),
    secureStore: createKeyValueStore(),
    clipboard: createMemoryClipboard(),
    incomingFiles,
    network: createNetwork(),
    memory: createMemory(),
    loadBundledAsset,
  };
}

/** Returns a file on disk in the form that a picker would. */
export async function pickLocalFile(path) {
  return {
    name: basename(path),
    byteSize: (await stat(path)).size,
    readBytes: () => readFile(path),
  };
}
