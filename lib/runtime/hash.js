/** Returns the 32-bit FNV-1a hash of `text`. `seed` continues from an earlier result. */
export function hashText(text, seed = 0x811c9dc5) {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
