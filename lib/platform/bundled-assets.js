import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';

/** Reads a file of assets/, such as "profiles/cmyk.icm", from the app's package. */
export async function loadBundledAsset(path) {
  return fromBase64(
    await (Platform.OS === 'android'
      ? readFileAssets(path, 'base64')
      : readFile(`${MainBundlePath}/${path}`, 'base64')),
  );
}
