import './vm-globals';
import '../../lib/platform/engine-polyfills';

import {fromBase64} from '@exodus/bytes/base64.js';
import {TextEncoder} from '@exodus/bytes/encoding-lite.js';

globalThis.TextEncoder ??= TextEncoder;

export function readInputFile(name) {
  return fromBase64(globalThis.inputFiles[name]);
}

/** Prints the result or the error of `check()` as JSON. */
export async function runCheck(check) {
  try {
    globalThis.print(JSON.stringify({result: await check()}));
  } catch (error) {
    globalThis.print(
      JSON.stringify({error: `${error.detail ?? ''}\n${error.stack}`}),
    );
  }
}
