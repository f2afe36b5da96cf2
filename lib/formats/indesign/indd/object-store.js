import {createDataView, runTask} from '../../../runtime';
import {MESSAGES} from '../messages';
import {assertValid} from '../publication';
import {Cursor} from './cursor';

// Embedded files and previews, which can be most of the file. They are read when they are placed.
const RAW_DATA_CLASS = 0x129;
const CHUNK_HEADER_SIZE = 8;
const PROGRESS_INTERVAL = 256;

/** The objects of a document. Each is a sequence of chunks: an id, a length and that many bytes. */
export class ObjectStore {
  constructor(database, signal) {
    this.database = database;
    this.signal = signal;
    this.index = null;
    this.views = new Map();
    this.visitedIds = new Set();
    this.messages = new Set();
  }

  *loadObjects(onProgress) {
    this.index = yield* this.database.readIndex();
    for (const [id, entry] of this.index) {
      if (entry.classId === RAW_DATA_CLASS) continue;
      this.views.set(
        id,
        createDataView(yield* this.database.readObject(entry)),
      );
      if (this.views.size % PROGRESS_INTERVAL === 0) {
        onProgress(this.views.size / this.index.size);
        yield;
      }
    }
  }

  getClass(id) {
    return this.index.get(id)?.classId;
  }

  listIds(classId) {
    const ids = [];
    this.index.forEach((entry, id) => {
      if (entry.classId === classId) ids.push(id);
    });
    return ids;
  }

  /** Returns a Cursor over a chunk of an object, or undefined if either does not exist. */
  findChunk(id, chunkId) {
    const view = this.views.get(id);
    const {isLittleEndian} = this.database;
    let start = CHUNK_HEADER_SIZE;
    while (start <= view?.byteLength) {
      const end = start + view.getUint32(start - 4, isLittleEndian);
      if (
        view.getUint32(start - 8, isLittleEndian) === chunkId &&
        end <= view.byteLength
      )
        return new Cursor(view, isLittleEndian, start, end);
      start = end + CHUNK_HEADER_SIZE;
    }
    return undefined;
  }

  getChunk(id, chunkId) {
    const cursor = this.findChunk(id, chunkId);
    if (!cursor)
      throw new RangeError(
        `object ${id} has no chunk 0x${chunkId.toString(16)}`,
      );
    return cursor;
  }

  /** Returns a function that resolves to the bytes of a raw data object, or null if `id` is not one. */
  createDataReader(id) {
    const entry = this.index.get(id);
    return entry?.classId === RAW_DATA_CLASS && entry.byteSize > 0
      ? () => runTask(this.database.readObject(entry), this.signal)
      : null;
  }

  /** Spreads, pages, items and text each have one owner. A second visit is a cycle. */
  markVisited(id) {
    assertValid(!this.visitedIds.has(id), `object ${id} is reached twice`);
    this.visitedIds.add(id);
  }

  /** Returns `readObject(id)` for each id. An object with an unknown layout is reported and omitted. */
  readKnownObjects(ids, readObject, message = MESSAGES.unknownObject) {
    return ids.flatMap((id) => {
      try {
        return [readObject(id)];
      } catch (error) {
        if (!(error instanceof RangeError)) throw error;
        this.messages.add(message);
        return [];
      }
    });
  }

  /** Returns a Map from the id of each object of a class to `readObject(id)`. */
  readClass(classId, readObject) {
    return new Map(
      this.readKnownObjects(this.listIds(classId), (id) => [
        id,
        readObject(id),
      ]),
    );
  }
}
