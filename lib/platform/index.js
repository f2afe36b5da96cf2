import PointerInputView from './PointerInputView';
import {loadBundledAsset} from './bundled-assets';
import {fileSharing} from './file-sharing';
import {fileSystem} from './file-system';
import {graphics} from './graphics';
import {createKeyValueStore, createSecureStore} from './key-value-stores';
import {network} from './network';
import {filePicker, photoPicker} from './pickers';

/** docs/architecture.md describes each service. */
export function createPhoneServices() {
  return {
    fileSystem,
    keyValueStore: createKeyValueStore(),
    secureStore: createSecureStore(),
    filePicker,
    photoPicker,
    fileSharing,
    network,
    loadBundledAsset,
    graphics,
    PointerInputView,
  };
}
