import {toBase64} from '@exodus/bytes/base64.js';
import {MMKVLoader} from 'react-native-mmkv-storage';

// MMKV uses at most 16 characters of its key, which is 12 bytes in base64.
const KEY_BYTE_COUNT = 12;

function wrapStorage(storage) {
  return {
    getItem: (key) => JSON.parse(storage.getString(key) ?? 'null'),
    setItem: (key, value) => storage.setString(key, JSON.stringify(value)),
    removeItem: (key) => storage.removeItem(key),
  };
}

export function createKeyValueStore() {
  return wrapStorage(new MMKVLoader().withInstanceID('app').initialize());
}

/**
 * withEncryption() would derive its key from Math.random(), so the key is supplied here. The
 * library stores it in the keychain at the first launch, and ignores the new one afterward.
 */
export function createSecureStore() {
  const key = toBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  return wrapStorage(
    new MMKVLoader()
      .withInstanceID('secure')
      .withEncryption()
      .encryptWithCustomKey(key, true)
      .initialize(),
  );
}
