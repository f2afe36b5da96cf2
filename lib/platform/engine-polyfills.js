import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// The standard APIs that Hermes lacks and that need no native module.
globalThis.TextDecoder ??= TextDecoder;
