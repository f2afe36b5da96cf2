import {createApiClient} from '../api';
import PointerInputView from './PointerInputView';
import {billing} from './billing';
import {loadBundledAsset} from './bundled-assets';
import {clipboard} from './clipboard';
import {fileSharing} from './file-sharing';
import {fileSystem} from './file-system';
import {fileTransfer} from './file-transfer';
import {graphics} from './graphics';
import {incomingFiles} from './incoming-files';
import {createKeyValueStore, createSecureStore} from './key-value-stores';
import {memory} from './memory';
import {network} from './network';
import {filePicker, photoPicker} from './pickers';

/** docs/architecture.md describes each service. */
export function createPhoneServices({apiUrl}) {
  return {
    fileSystem,
    keyValueStore: createKeyValueStore(),
    secureStore: createSecureStore(),
    filePicker,
    photoPicker,
    incomingFiles,
    fileSharing,
    clipboard,
    network,
    memory,
    billing,
    apiClient: createApiClient({baseUrl: apiUrl, fileTransfer}),
    loadBundledAsset,
    graphics,
    PointerInputView,
  };
}
