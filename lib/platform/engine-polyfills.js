import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// The standard APIs that Hermes lacks and that need no native module.
globalThis.TextDecoder ??= TextDecoder;

// An engine need never call a cleanup callback, so this one conforms. @libpdf/core creates a registry on loading.
globalThis.FinalizationRegistry ??= function FinalizationRegistry() {
  return {register() {}, unregister: () => false};
};
