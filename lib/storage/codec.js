import {fromBase64, toBase64} from '@exodus/bytes/base64.js';

// Values are stored as ASCII-only JSON, which is the fastest text for the phone to write. A Map
// or a typed array becomes an object with a `$type` key.

const TYPED_ARRAYS = {Float32Array, Uint8Array, Uint16Array};
const TYPE_KEY_TEXT = '"$type":';

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function encodeTypedArray(array) {
  const $type = array[Symbol.toStringTag];
  if (!TYPED_ARRAYS[$type]) {
    throw new Error(`cannot encode a typed array of type ${$type}`);
  }
  return {
    $type,
    base64: toBase64(
      new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
    ),
  };
}

/** `storeMap(map)` can store a Map elsewhere and return its payload paths, or null to inline it. */
export function encodeValue(root, storeMap = () => null) {
  const json = JSON.stringify(root, (key, value) => {
    if (typeof value !== 'object') {
      return value;
    }
    if (value instanceof Map) {
      const payloadPaths = storeMap(value);
      return payloadPaths
        ? {$type: 'Map', payloadPaths}
        : {$type: 'Map', entries: [...value]};
    }
    return ArrayBuffer.isView(value) ? encodeTypedArray(value) : value;
  });
  return json.replace(/[\u0080-\uffff]/g, escapeCharacter);
}

/** `loadMap(payloadPaths)` returns the Map for the paths that `storeMap` returned. */
export function decodeValue(text, loadMap) {
  // A reviver makes parsing several times slower, so it runs only where it has work.
  if (!text.includes(TYPE_KEY_TEXT)) {
    return JSON.parse(text);
  }
  return JSON.parse(text, (key, value) => {
    if (!value?.$type) {
      return value;
    }
    if (value.$type === 'Map') {
      return value.entries
        ? new Map(value.entries)
        : loadMap(value.payloadPaths);
    }
    // The copy starts at offset 0 of its own buffer, as the wider types require.
    return new TYPED_ARRAYS[value.$type](
      new Uint8Array(fromBase64(value.base64)).buffer,
    );
  });
}
