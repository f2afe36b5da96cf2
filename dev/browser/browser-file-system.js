import {openDB} from 'idb';

import {createMemoryFileSystem} from '../stand-ins/file-system';

const STORE_NAME = 'entries';

/** Returns the in-memory file system, loaded from and written through to IndexedDB. */
export async function createBrowserFileSystem(Skia) {
  const database = await openDB('deckle', 1, {
    upgrade: (newDatabase) =>
      newDatabase.createObjectStore(STORE_NAME, {keyPath: 'path'}),
  });
  const entries = new Map(
    (await database.getAll(STORE_NAME)).map(({path, chunks}) => [path, chunks]),
  );

  function persistPaths(paths) {
    const {store, done} = database.transaction(STORE_NAME, 'readwrite');
    return Promise.all([
      ...paths.map((path) =>
        entries.has(path)
          ? store.put({path, chunks: entries.get(path)})
          : store.delete(path),
      ),
      done,
    ]);
  }

  return createMemoryFileSystem({Skia, entries, persistPaths});
}
