const MAX_BASE_NAME_LENGTH = 60;

export function removeExtension(fileName) {
  return fileName.replace(/(.)\.[^.]+$/, '$1');
}

/** Returns a name that is one path segment on every platform. */
export function createSafeFileName(name, extension) {
  const characters = [...name].map((character) =>
    character < ' ' || '/\\:*?"<>|%#'.includes(character) ? '_' : character,
  );
  const baseName = characters
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return `${baseName || 'Untitled'}.${extension}`;
}
