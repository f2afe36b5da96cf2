import {FORMAT_VERSION, getDocumentKind} from '../document';
import {UserError, createSerialQueue} from '../runtime';
import {encodeJournalRecord, replayJournal} from './journal';
import {PAYLOAD_DIRECTORY, PayloadStore} from './payload-store';

const TEMPORARY_SNAPSHOT_NAME = 'snapshot.tmp';
const VERSION_PATTERN = /^\{"formatVersion":(\d+),/;

function listGenerations(fileNames, prefix) {
  return fileNames
    .filter((name) => name.startsWith(`${prefix}-`))
    .map((name) => Number(name.slice(prefix.length + 1)))
    .sort((first, second) => first - second);
}

/** The snapshots and journals in the directory of one document. */
export class DocumentStorage {
  constructor(fileSystem, directory) {
    this.fileSystem = fileSystem;
    this.directory = directory;
    this.payloadStore = new PayloadStore(fileSystem, directory);
    this.generation = 0;
    this.seq = 0;
    /** The newest valid snapshot: `{generation, seq, payloadPaths}`. */
    this.snapshot = null;
    this.pendingRecords = [];
    this.enqueueAppend = createSerialQueue();
    this.enqueueSave = createSerialQueue();
  }

  /** Loads the newest valid snapshot and replays the journals. It never writes. */
  async loadDocument() {
    const fileNames = await this.fileSystem.listDirectory(this.directory);
    const snapshotGenerations = listGenerations(fileNames, 'snapshot');
    const journalGenerations = listGenerations(fileNames, 'journal');
    this.generation = Math.max(
      0,
      ...snapshotGenerations,
      ...journalGenerations,
    );

    let state = await this.loadNewestSnapshot(snapshotGenerations);
    for (const generation of journalGenerations.filter(
      (value) => value >= this.snapshot.generation,
    )) {
      state = replayJournal(
        state,
        await this.fileSystem.readAscii(
          `${this.directory}/journal-${generation}`,
        ),
      );
    }
    this.seq = state.seq;
    return state.document;
  }

  async loadNewestSnapshot(generations) {
    let cause;
    for (const generation of [...generations].reverse()) {
      try {
        const text = await this.fileSystem.readAscii(
          `${this.directory}/snapshot-${generation}`,
        );
        if (Number(text.match(VERSION_PATTERN)[1]) > FORMAT_VERSION) {
          throw new UserError(
            'This document was saved by a newer version of Deckle. Update Deckle to open it.',
          );
        }
        const {value, payloadPaths} = await this.payloadStore.readValue(text);
        this.snapshot = {generation, seq: value.seq, payloadPaths};
        return value;
      } catch (error) {
        if (error instanceof UserError) throw error;
        cause = error;
      }
    }
    throw new UserError(
      'This document is damaged and could not be opened. Its files were left unchanged.',
      {cause},
    );
  }

  hasUnsavedChanges() {
    return this.seq !== this.snapshot?.seq;
  }

  /** Queues the patches of one command for flushJournal. */
  recordPatches(patches) {
    this.seq += 1;
    this.pendingRecords.push({seq: this.seq, patches});
  }

  /** Appends the queued records. After a failure they stay queued. */
  flushJournal() {
    return this.enqueueAppend(async () => {
      const recordCount = this.pendingRecords.length;
      if (recordCount === 0) return;
      const text = this.pendingRecords
        .map(({seq, patches}) => encodeJournalRecord(seq, patches))
        .join('');
      await this.fileSystem.appendAscii(
        `${this.directory}/journal-${this.generation}`,
        text,
      );
      this.pendingRecords.splice(0, recordCount);
    });
  }

  /**
   * Writes a new generation. `currentDocument` must include every recorded patch. Resolves to the
   * stored document, which has a current `kind` and `updatedAt`.
   */
  saveDocument(currentDocument) {
    this.generation += 1;
    const {generation, seq, fileSystem, directory} = this;
    return this.enqueueSave(async () => {
      const document = {
        ...currentDocument,
        kind: getDocumentKind(currentDocument),
        updatedAt: new Date().toISOString(),
      };
      await fileSystem.makeDirectory(`${directory}/${PAYLOAD_DIRECTORY}`);
      const {text, payloadPaths} = await this.payloadStore.writeValue({
        formatVersion: FORMAT_VERSION,
        seq,
        document,
      });
      await fileSystem.remove(`${directory}/${TEMPORARY_SNAPSHOT_NAME}`);
      await fileSystem.writeAscii(
        `${directory}/${TEMPORARY_SNAPSHOT_NAME}`,
        text,
      );
      await fileSystem.move(
        `${directory}/${TEMPORARY_SNAPSHOT_NAME}`,
        `${directory}/snapshot-${generation}`,
      );

      const previousSnapshot = this.snapshot;
      this.snapshot = {generation, seq, payloadPaths};
      if (previousSnapshot) {
        await this.removeObsoleteFiles(previousSnapshot);
      }
      return document;
    });
  }

  /** Removes the files that neither the newest snapshot nor `previousSnapshot` needs. */
  async removeObsoleteFiles(previousSnapshot) {
    const {fileSystem, directory} = this;
    const fileNames = await fileSystem.listDirectory(directory);
    const payloadNames = await fileSystem.listDirectory(
      `${directory}/${PAYLOAD_DIRECTORY}`,
    );
    const retainedPaths = new Set([
      ...previousSnapshot.payloadPaths,
      ...this.snapshot.payloadPaths,
    ]);
    const obsoletePaths = [
      ...['snapshot', 'journal'].flatMap((prefix) =>
        listGenerations(fileNames, prefix)
          .filter((generation) => generation < previousSnapshot.generation)
          .map((generation) => `${prefix}-${generation}`),
      ),
      ...payloadNames
        .map((name) => `${PAYLOAD_DIRECTORY}/${name}`)
        .filter((path) => !retainedPaths.has(path)),
    ];
    for (const path of obsoletePaths) {
      await fileSystem.remove(`${directory}/${path}`);
    }
  }
}
