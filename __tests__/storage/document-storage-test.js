import fc from 'fast-check';

import {createMemoryFileSystem} from '../../dev/stand-ins/file-system';
import {
  DocumentHistory,
  appendOperation,
  createPixelLayer,
  renameDocument,
  updateLayer,
} from '../../lib/document';
import {createRange} from '../../lib/runtime';
import {DocumentStorage, startAutosave} from '../../lib/storage';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {failWritesFrom} from '../support/failing-writes';

const DIRECTORY = 'document';

async function storeDocument(layerCount = 40) {
  const fileSystem = createMemoryFileSystem({});
  const storage = new DocumentStorage(fileSystem, DIRECTORY);
  const document = await storage.saveDocument(
    createTestDocument(
      createRange(0, layerCount).map(() => createRectangleLayer({name: 'Old'})),
    ),
  );
  return {fileSystem, storage, document};
}

function loadDocument({entries}) {
  return new DocumentStorage(
    createMemoryFileSystem({entries}),
    DIRECTORY,
  ).loadDocument();
}

function renameLayers(document, name) {
  return {
    ...document,
    layers: new Map(
      [...document.layers].map(([id, layer]) => [id, {...layer, name}]),
    ),
  };
}

function getLayerNames(document) {
  return [...document.layers.values()].map(({name}) => name).join();
}

async function truncateFile(fileSystem, path) {
  await fileSystem.writeAscii(
    path,
    (await fileSystem.readAscii(path)).slice(0, 200),
  );
}

it('loads what it saved', async () => {
  const operationArbitrary = fc.record({
    id: fc.uuid(),
    label: fc.string({unit: 'binary'}),
    samples: fc.float32Array(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {maxLength: 60, size: 'max'}),
      async (operations) => {
        const fileSystem = createMemoryFileSystem({});
        const layer = createPixelLayer({
          payload: {
            operations: new Map(
              operations.map((operation) => [operation.id, operation]),
            ),
          },
        });

        const saved = await new DocumentStorage(
          fileSystem,
          DIRECTORY,
        ).saveDocument(createTestDocument([layer]));

        expect(await loadDocument(fileSystem)).toEqual(saved);
      },
    ),
    {seed: 1, numRuns: 25},
  );
});

it('opens the complete previous or new version after a save is interrupted at each step', async () => {
  const outcomes = new Set();
  for (let stepIndex = 0, isSaved = false; !isSaved; stepIndex += 1) {
    const {fileSystem, storage, document} = await storeDocument();
    await storage.saveDocument(renameLayers(document, 'Previous'));
    failWritesFrom(fileSystem, stepIndex);

    isSaved = await storage
      .saveDocument(renameLayers(document, 'New'))
      .then(Boolean, () => false);

    outcomes.add(getLayerNames(await loadDocument(fileSystem)));
  }
  expect([...outcomes]).toEqual([
    new Array(40).fill('Previous').join(),
    new Array(40).fill('New').join(),
  ]);
});

it('rewrites only the payload of a changed layer', async () => {
  const {fileSystem, storage, document} = await storeDocument(2000);
  const history = new DocumentHistory(document);
  history.execute('Rename', (draft) =>
    updateLayer(draft, {
      layerId: [...document.layers.keys()][1000],
      name: 'New',
    }),
  );
  const previousCount = (
    await fileSystem.listDirectory(`${DIRECTORY}/payloads`)
  ).length;

  await storage.saveDocument(history.document);

  expect(await fileSystem.listDirectory(`${DIRECTORY}/payloads`)).toHaveLength(
    previousCount + 1,
  );
});

describe('a truncated snapshot', () => {
  it('is recovered from the previous generation, and survives the next save unchanged', async () => {
    const {fileSystem, storage, document} = await storeDocument();
    await storage.saveDocument({...document, name: 'New'});
    await truncateFile(fileSystem, `${DIRECTORY}/snapshot-2`);
    const hash = await fileSystem.computeSha256(`${DIRECTORY}/snapshot-2`);
    const reopenedStorage = new DocumentStorage(fileSystem, DIRECTORY);

    const recovered = await reopenedStorage.loadDocument();
    await reopenedStorage.saveDocument(recovered);

    expect(recovered).toEqual(document);
    expect(await fileSystem.computeSha256(`${DIRECTORY}/snapshot-2`)).toBe(
      hash,
    );
  });

  it('gives an error and no write when it is the only one', async () => {
    const {fileSystem} = await storeDocument();
    await truncateFile(fileSystem, `${DIRECTORY}/snapshot-1`);
    const previousEntries = new Map(fileSystem.entries);

    await expect(loadDocument(fileSystem)).rejects.toThrow(
      'This document is damaged',
    );

    expect(fileSystem.entries).toEqual(previousEntries);
  });
});

it('refuses a document of a newer format version', async () => {
  const {fileSystem} = await storeDocument();
  await fileSystem.writeAscii(
    `${DIRECTORY}/snapshot-2`,
    '{"formatVersion":2,"content":0}',
  );

  await expect(loadDocument(fileSystem)).rejects.toThrow(
    'newer version of Deckle',
  );
});

describe('autosave', () => {
  let fileSystem;
  let history;
  let autosave;
  let onStatusChange;
  const executeRename = (name) =>
    history.execute('Rename', (draft) => renameDocument(draft, {name}));

  beforeEach(async () => {
    const stored = await storeDocument();
    jest.useFakeTimers();
    fileSystem = stored.fileSystem;
    history = new DocumentHistory(stored.document);
    onStatusChange = jest.fn();
    autosave = startAutosave({
      history,
      storage: stored.storage,
      intervalSeconds: 60,
      onSaved() {},
      onStatusChange,
    });
  });

  afterEach(async () => {
    await autosave.stop();
    jest.useRealTimers();
  });

  it('journals a command within a second', async () => {
    executeRename('Journaled');

    await jest.advanceTimersByTimeAsync(1000);

    expect((await loadDocument(fileSystem)).name).toBe('Journaled');
  });

  it('journals Maps, typed arrays and undo', async () => {
    const layer = createPixelLayer();
    history.execute('Add', (draft) => draft.layers.set(layer.id, layer));
    ['first', 'second'].forEach((id) =>
      history.execute('Paint', (draft) =>
        appendOperation(draft, {
          layerId: layer.id,
          operation: {id, samples: Float32Array.of(1.5, 2)},
        }),
      ),
    );
    history.undo();

    await jest.advanceTimersByTimeAsync(1000);

    expect(await loadDocument(fileSystem)).toEqual(history.document);
  });

  it('writes a snapshot at the configured interval', async () => {
    autosave.setIntervalSeconds(30);
    executeRename('Saved');

    await jest.advanceTimersByTimeAsync(30000);

    expect(await fileSystem.exists(`${DIRECTORY}/snapshot-2`)).toBe(true);
  });

  it('reports a full disk, and keeps the previous save and the edits in memory', async () => {
    failWritesFrom(fileSystem, 0);
    executeRename('Unsaved');

    await jest.advanceTimersByTimeAsync(60000);

    expect(onStatusChange).toHaveBeenLastCalledWith(new Error('ENOSPC'));
    expect((await loadDocument(fileSystem)).name).toBe('Untitled');
    expect(history.document.name).toBe('Unsaved');
  });

  it('journals the edits of a failed write once there is space again', async () => {
    const restoreWrites = failWritesFrom(fileSystem, 0);
    executeRename('First');
    await jest.advanceTimersByTimeAsync(1000);
    restoreWrites();

    executeRename('Second');
    await jest.advanceTimersByTimeAsync(1000);

    expect((await loadDocument(fileSystem)).name).toBe('Second');
  });
});
