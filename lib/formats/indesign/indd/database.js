import {LRUCache} from 'lru-cache';

import {UserError, createDataView, hasSignature} from '../../../runtime';
import {MESSAGES} from '../messages';
import {assertValid} from '../publication';

// An INDD file is a sequence of pages. Two B+ trees map the id of each object to its class and to
// the segments of its bytes. These structures are little-endian, whatever the objects are.

const PAGE_SIZE = 4096;
const PAGES_PER_BLOCK = 16;
const CACHED_BLOCK_COUNT = 256;
const FIRST_SUPPORTED_VERSION = 6;

const HEADER_OFFSETS = {
  tag: 0x10,
  version1Tag: 0x5c,
  byteOrder: 0x18,
  version: 0x1d,
  sequenceNumber: 0x108,
  pageCount: 0x118,
  pageDirectory: 0x3a8,
  objectTree: 0xb7c,
  classTree: 0xb80,
};
const BIG_ENDIAN = 2;
const PAGE_TYPE_OFFSET = 0xff4;
const PAGE_TYPES = {
  directory: 4,
  table: 5,
  leaf: 6,
  branch: 7,
  data: 8,
  slotted: 9,
};
const TABLE_OFFSET = 0x80;
const ENTRIES_PER_TABLE = 989;
const LEAF_ENTRY_SIZE = 16;
const BRANCH_ENTRY_SIZE = 12;
const SLOT_DIRECTORY_END = 0xfdc;
const CONTINUED_RECORD_FLAG = 0x8000;
const MAX_RECORDS_PER_SEGMENT = 256;

function getPageBytes(page, offset, length) {
  assertValid(
    length >= 0 && offset + length <= PAGE_SIZE,
    `record of ${length} bytes leaves its page`,
  );
  return new Uint8Array(page.buffer, page.byteOffset + offset, length);
}

/** Its methods are tasks, which read the file in blocks. */
class Database {
  constructor(reader, header) {
    this.reader = reader;
    this.header = header;
    this.isLittleEndian =
      header.getUint8(HEADER_OFFSETS.byteOrder) !== BIG_ENDIAN;
    this.pageCount = header.getUint32(HEADER_OFFSETS.pageCount, true);
    this.blocks = new LRUCache({max: CACHED_BLOCK_COUNT});
  }

  *readPage(pageNumber, ...expectedTypes) {
    assertValid(
      pageNumber < this.pageCount,
      `page ${pageNumber} is past the end of the database`,
    );
    const blockIndex = Math.floor(pageNumber / PAGES_PER_BLOCK);
    const blockSize = PAGES_PER_BLOCK * PAGE_SIZE;
    if (!this.blocks.has(blockIndex)) {
      yield this.reader
        .readRange(blockIndex * blockSize, blockSize)
        .then((bytes) => this.blocks.set(blockIndex, bytes));
    }
    const offset = (pageNumber % PAGES_PER_BLOCK) * PAGE_SIZE;
    const page = createDataView(
      this.blocks.get(blockIndex).subarray(offset, offset + PAGE_SIZE),
    );
    const type = page.getUint32(PAGE_TYPE_OFFSET, true);
    assertValid(
      expectedTypes.includes(type),
      `page ${pageNumber} has the unexpected type ${type}`,
    );
    return page;
  }

  /** Tree and slotted pages move when they are rewritten, so a two-level table locates them. */
  *readLogicalPage(logicalNumber, ...expectedTypes) {
    const getEntry = (page, index) =>
      page.getUint32(TABLE_OFFSET + 4 * index, true);
    const directory = yield* this.readPage(
      this.header.getUint32(HEADER_OFFSETS.pageDirectory, true),
      PAGE_TYPES.directory,
    );
    const table = yield* this.readPage(
      getEntry(directory, Math.floor(logicalNumber / ENTRIES_PER_TABLE)),
      PAGE_TYPES.table,
    );
    return yield* this.readPage(
      getEntry(table, logicalNumber % ENTRIES_PER_TABLE),
      ...expectedTypes,
    );
  }

  /** Returns the leaf entries `{id, value, pageNumber}` of a tree, in key order. */
  *readTree(headerOffset) {
    const entries = [];
    const visitedNumbers = new Set();
    const pendingNumbers = [this.header.getUint32(headerOffset, true)];
    while (pendingNumbers.length > 0) {
      const logicalNumber = pendingNumbers.pop();
      assertValid(
        !visitedNumbers.has(logicalNumber),
        `tree page ${logicalNumber} is in a cycle`,
      );
      visitedNumbers.add(logicalNumber);
      const page = yield* this.readLogicalPage(
        logicalNumber,
        PAGE_TYPES.leaf,
        PAGE_TYPES.branch,
      );
      const count = page.getUint32(0, true);
      if (page.getUint32(PAGE_TYPE_OFFSET, true) === PAGE_TYPES.branch) {
        for (let index = count - 1; index >= 0; index -= 1)
          pendingNumbers.push(
            page.getUint32(4 + index * BRANCH_ENTRY_SIZE, true),
          );
      } else {
        for (let index = 0; index < count; index += 1) {
          const offset = 4 + index * LEAF_ENTRY_SIZE;
          entries.push({
            id: page.getUint32(offset + 4, true),
            value: page.getUint32(offset + 8, true),
            pageNumber: page.getUint32(offset + 12, true),
          });
        }
      }
      yield;
    }
    return entries;
  }

  /** Returns a Map from the id of each live object to `{classId, segments, byteSize}`. */
  *readIndex() {
    const index = new Map();
    (yield* this.readTree(HEADER_OFFSETS.classTree)).forEach(({id, value}) =>
      index.set(id, {classId: value, segments: [], byteSize: 0}),
    );
    let totalByteSize = 0;
    (yield* this.readTree(HEADER_OFFSETS.objectTree)).forEach(
      ({id, value, pageNumber}) => {
        const entry = index.get(id);
        if (!entry) return;
        const segment = {
          slot: value >>> 16,
          length: value & 0xffff,
          pageNumber,
        };
        entry.segments.push(segment);
        entry.byteSize += segment.length;
        totalByteSize += segment.length;
      },
    );
    assertValid(
      totalByteSize <= this.reader.byteSize,
      `objects declare ${totalByteSize} bytes`,
    );
    return index;
  }

  /** Fills `target` from a record of a slotted page, and from the records that continue it. */
  *copyRecord(segment, target) {
    let {slot, pageNumber} = segment;
    let copiedLength = 0;
    for (let recordCount = 1; ; recordCount += 1) {
      assertValid(
        recordCount <= MAX_RECORDS_PER_SEGMENT,
        `record ${slot} of page ${pageNumber} is in a cycle`,
      );
      const page = yield* this.readLogicalPage(pageNumber, PAGE_TYPES.slotted);
      const offset = page.getUint32(SLOT_DIRECTORY_END - 4 * slot, true);
      const remainingLength = target.length - copiedLength;
      if (!(page.getUint16(offset + 2, true) & CONTINUED_RECORD_FLAG)) {
        target.set(
          getPageBytes(page, offset + 4, remainingLength),
          copiedLength,
        );
        return;
      }
      const length = Math.min(
        page.getUint16(offset, true) - 12,
        remainingLength,
      );
      target.set(getPageBytes(page, offset + 12, length), copiedLength);
      copiedLength += length;
      slot = page.getUint32(offset + 4, true) >>> 16;
      pageNumber = page.getUint32(offset + 8, true);
    }
  }

  /** Returns the bytes of an entry of readIndex. */
  *readObject({segments, byteSize}) {
    const bytes = new Uint8Array(byteSize);
    let offset = 0;
    for (const segment of segments) {
      if (segment.slot > 0) {
        yield* this.copyRecord(
          segment,
          bytes.subarray(offset, offset + segment.length),
        );
      } else {
        const page = yield* this.readPage(segment.pageNumber, PAGE_TYPES.data);
        bytes.set(getPageBytes(page, 0, segment.length), offset);
      }
      offset += segment.length;
    }
    return bytes;
  }
}

export async function openDatabase(reader) {
  const bytes = await reader.readRange(0, 2 * PAGE_SIZE);
  assertValid(
    bytes.length === 2 * PAGE_SIZE,
    `file ends after ${bytes.length} bytes`,
  );
  if (hasSignature(bytes, 'DOCUMENT', HEADER_OFFSETS.version1Tag))
    throw new UserError(MESSAGES.oldVersion);
  if (
    ['BOOK', 'LIBRARY'].some((tag) =>
      hasSignature(bytes, tag, HEADER_OFFSETS.tag),
    )
  )
    throw new UserError(MESSAGES.notDocument);
  assertValid(
    hasSignature(bytes, 'DOCUMENT', HEADER_OFFSETS.tag),
    'header has no DOCUMENT tag',
  );

  // Saves alternate between two header pages.
  const [first, second] = [0, PAGE_SIZE].map((offset) =>
    createDataView(bytes.subarray(offset)),
  );
  const getSequenceNumber = (header) =>
    header.getUint32(HEADER_OFFSETS.sequenceNumber, true);
  const header =
    getSequenceNumber(second) > getSequenceNumber(first) ? second : first;
  const database = new Database(reader, header);
  if (
    header.getUint32(HEADER_OFFSETS.version, database.isLittleEndian) <
    FIRST_SUPPORTED_VERSION
  )
    throw new UserError(MESSAGES.oldVersion);
  assertValid(
    database.pageCount * PAGE_SIZE <= reader.byteSize,
    `file of ${reader.byteSize} bytes declares ${database.pageCount} pages`,
  );
  return database;
}
