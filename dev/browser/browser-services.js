import {createKeyValueStore} from '../stand-ins/key-value-store';
import {createNetwork} from '../stand-ins/network';
import BrowserPointerInputView from './BrowserPointerInputView';
import {createBrowserFileSystem} from './browser-file-system';
import {createBrowserFileSharing, pickBrowserFile} from './browser-files';
import {createBrowserGraphics} from './browser-graphics';

async function loadBundledAsset(path) {
  const response = await fetch(`/assets/${path}`);
  if (!response.ok)
    throw new Error(`bundled asset ${path} gave status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function createBrowserServices() {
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
    fileSharing: createBrowserFileSharing(fileSystem),
    network,
    loadBundledAsset,
    PointerInputView: BrowserPointerInputView,
  };
}
