import {createStandInApiClient} from '../stand-ins/api-client';
import {createFakeBilling} from '../stand-ins/billing';
import {createFakeServer} from '../stand-ins/fake-server';
import {incomingFiles} from '../stand-ins/incoming-files';
import {createKeyValueStore} from '../stand-ins/key-value-store';
import {createMemory} from '../stand-ins/memory';
import {createNetwork} from '../stand-ins/network';
import BrowserPointerInputView from './BrowserPointerInputView';
import {createBrowserFileSystem} from './browser-file-system';
import {createBrowserFileSharing, pickBrowserFile} from './browser-files';
import {createBrowserGraphics} from './browser-graphics';

const DEFAULT_API_PORT = process.env.NEXT_PUBLIC_API_PORT ?? 8000;

async function loadBundledAsset(path) {
  const response = await fetch(`/assets/${path}`);
  if (!response.ok)
    throw new Error(`bundled asset ${path} gave status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** docs/server.md lists the query parameters. */
function createBrowserApiClient(query, {fileSystem, graphics}) {
  if (!query.has('fakeServer')) {
    const port = Number(query.get('apiPort') ?? DEFAULT_API_PORT);
    return createStandInApiClient({
      fileSystem,
      baseUrl: `http://127.0.0.1:${port}`,
    });
  }
  const {adapter} = createFakeServer({
    graphics,
    mode: query.get('fakeServer'),
    sendCode: (email, code) =>
      console.log(`Sign-in code for ${email}: ${code}`),
  });
  return createStandInApiClient({fileSystem, adapter});
}

export async function createBrowserServices() {
  const query = new URLSearchParams(window.location.search);
  const graphics = createBrowserGraphics();
  const fileSystem = await createBrowserFileSystem(graphics.Skia);
  const network = createNetwork(navigator.onLine);
  ['online', 'offline'].forEach((type) =>
    window.addEventListener(type, () => network.setOnline(navigator.onLine)),
  );
  return {
    graphics,
    fileSystem,
    keyValueStore: createKeyValueStore({storage: localStorage, prefix: 'app/'}),
    secureStore: createKeyValueStore({
      storage: localStorage,
      prefix: 'secure/',
    }),
    filePicker: {pickFile: () => pickBrowserFile()},
    photoPicker: {pickPhoto: () => pickBrowserFile('image/jpeg,image/png')},
    incomingFiles,
    fileSharing: createBrowserFileSharing(fileSystem),
    clipboard: navigator.clipboard,
    network,
    memory: createMemory(),
    apiClient: createBrowserApiClient(query, {fileSystem, graphics}),
    billing: createFakeBilling({
      keyValueStore: createKeyValueStore({
        storage: localStorage,
        prefix: 'billing/',
      }),
      mode: query.get('billing'),
    }),
    loadBundledAsset,
    PointerInputView: BrowserPointerInputView,
  };
}
