/** The first entry of a .deckle file. Its payloads and assets follow, under their paths in a document directory. */
export const SNAPSHOT_PATH = 'deckle-snapshot';
