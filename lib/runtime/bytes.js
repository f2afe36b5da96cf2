export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns whether `bytes` has the Latin-1 string `signature` at `offset`. */
export function hasSignature(bytes, signature, offset = 0) {
  return [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}
