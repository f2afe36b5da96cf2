import fc from 'fast-check';

import {createMemoryFileSystem} from '../../dev/stand-ins/file-system';
import {DocumentHistory} from '../../lib/document';
import {createRange} from '../../lib/runtime';
import {DocumentStorage} from '../../lib/storage';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {failWritesFrom} from '../support/failing-writes';
import {applyRandomStep, randomStepArbitrary} from '../support/random-commands';

const DIRECTORY = 'document';
// With one more layer, the layers move from the snapshot into payload files.
const INITIAL_DOCUMENT = createTestDocument(
  createRange(0, 16).map(() => createRectangleLayer()),
);

const runArbitrary = fc.noBias(
  fc.record({
    steps: fc.array(
      fc.tuple(
        randomStepArbitrary,
        fc.constantFrom('none', 'journal', 'journal', 'save'),
      ),
      {minLength: 4, maxLength: 10},
    ),
    failingWriteIndex: fc.nat(12),
    storedShare: fc.constantFrom(0, 0.3, 0.99, 1),
    isDiskFull: fc.boolean(),
  }),
);

/**
 * Edits until a write fails. After a crash the app starts again from the files. After a full disk
 * it goes on from memory, once there is space. Resolves to the layers that the files then hold,
 * and those that the history had at the same record, which must include every confirmed write.
 */
async function simulateRun({
  steps,
  failingWriteIndex,
  storedShare,
  isDiskFull,
}) {
  const fileSystem = createMemoryFileSystem({});
  const storage = new DocumentStorage(fileSystem, DIRECTORY);
  const history = new DocumentHistory(
    await storage.saveDocument(INITIAL_DOCUMENT),
  );
  const layersBySeq = [history.document.layers];
  history.subscribe(({committedPatches, document}) => {
    storage.recordPatches(committedPatches);
    layersBySeq.push(document.layers);
  });
  const restoreWrites = failWritesFrom(
    fileSystem,
    failingWriteIndex,
    storedShare,
  );
  let confirmedSeq = 0;
  for (const [step, write] of steps) {
    applyRandomStep(history, step);
    try {
      if (write !== 'none') {
        await storage.flushJournal();
        confirmedSeq = storage.seq;
      }
      if (write === 'save') await storage.saveDocument(history.document);
    } catch {
      if (!isDiskFull) break;
      restoreWrites();
    }
  }
  const reopened = new DocumentStorage(fileSystem, DIRECTORY);
  const {layers} = await reopened.loadDocument();
  return {
    layers,
    expectedLayers: layersBySeq[Math.max(confirmedSeq, reopened.seq)],
  };
}

it('opens with every journaled edit after a crash or a full disk at any write', async () => {
  await fc.assert(
    fc.asyncProperty(runArbitrary, async (run) => {
      const {layers, expectedLayers} = await simulateRun(run);

      expect(layers).toEqual(expectedLayers);
    }),
    {seed: 1, numRuns: 1000, endOnFailure: true},
  );
}, 180000);
