export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns whether `bytes` has the Latin-1 string `signature` at `offset`. */
export function hasSignature(bytes, signature, offset = 0) {
  return [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}

/** `parts` are typed arrays or arrays of bytes. */
export function concatenateBytes(parts) {
  const bytes = new Uint8Array(
    parts.reduce((sum, {length}) => sum + length, 0),
  );
  let offset = 0;
  parts.forEach((part) => {
    bytes.set(part, offset);
    offset += part.length;
  });
  return bytes;
}
