import {crc32} from '@exodus/bytes/crc.js';
import {Inflate, strFromU8} from 'fflate';

import {
  CorruptFileError,
  UserError,
  createDataView,
  createTimeSlicer,
  formatByteSize,
  hasSignature,
} from '../../runtime';

const MAX_EXPANDED_BYTE_SIZE = 2 * 1024 ** 3;

// Signatures and record sizes of PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER = {signature: 'PK\x03\x04', size: 30};
const CENTRAL_HEADER = {signature: 'PK\x01\x02', size: 46};
const END_RECORD = {signature: 'PK\x05\x06', size: 22};
const ZIP64_END_RECORD = {signature: 'PK\x06\x06', size: 56};
const ZIP64_LOCATOR = {signature: 'PK\x06\x07', size: 20};
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const READ_CHUNK_BYTE_SIZE = 4 * 1024 ** 2;
// Deflate expands data at most 1032 times, so one step produces at most 17 MB.
const INFLATE_CHUNK_BYTE_SIZE = 16 * 1024;
const MAX_DEFLATE_RATIO = 1032;

export function isZipArchive(header) {
  return hasSignature(header, LOCAL_HEADER.signature);
}

function assertValid(condition, detail) {
  if (!condition) throw new CorruptFileError(detail);
}

function getUint64(view, offset) {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

/** Returns a view that starts at `offset`, after checking that a whole record is there. */
function viewRecord(bytes, offset, {signature, size}) {
  assertValid(
    offset + size <= bytes.length && hasSignature(bytes, signature, offset),
    `ZIP record is missing at offset ${offset}`,
  );
  return createDataView(bytes.subarray(offset));
}

async function readCentralDirectory(reader) {
  const tailSize = Math.min(
    reader.byteSize,
    ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH,
  );
  const tail = await reader.readRange(reader.byteSize - tailSize, tailSize);
  let endOffset = tail.length - END_RECORD.size;
  while (endOffset > 0 && !hasSignature(tail, END_RECORD.signature, endOffset))
    endOffset -= 1;
  const end = viewRecord(tail, endOffset, END_RECORD);
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (!hasSignature(tail, ZIP64_LOCATOR.signature, locatorOffset)) {
    return reader.readRange(end.getUint32(16, true), end.getUint32(12, true));
  }
  const zip64Offset = getUint64(
    viewRecord(tail, locatorOffset, ZIP64_LOCATOR),
    8,
  );
  const zip64End = viewRecord(
    await reader.readRange(zip64Offset, ZIP64_END_RECORD.size),
    0,
    ZIP64_END_RECORD,
  );
  return reader.readRange(getUint64(zip64End, 48), getUint64(zip64End, 40));
}

/** Replaces the sizes and offset of `entry` that its header defers to the ZIP64 extra field. */
function applyZip64Field(entry, extraBytes) {
  const view = createDataView(extraBytes);
  const keys = ['byteSize', 'compressedByteSize', 'headerOffset'].filter(
    (key) => entry[key] === ZIP64_MARKER,
  );
  for (
    let offset = 0;
    offset + 4 + 8 * keys.length <= extraBytes.length;
    offset += 4 + view.getUint16(offset + 2, true)
  ) {
    if (view.getUint16(offset, true) === ZIP64_FIELD_ID) {
      keys.forEach((key, index) => {
        entry[key] = getUint64(view, offset + 4 + 8 * index);
      });
    }
  }
}

function normalizeEntryPath(name) {
  const path = name.replace(/\\/g, '/');
  const segments = path.split('/');
  assertValid(
    !/^(\/|[a-z]:)/i.test(path) &&
      !path.includes('\0') &&
      !segments.includes('..'),
    `ZIP entry path leaves its directory: ${name}`,
  );
  return segments.filter((segment) => segment !== '.').join('/');
}

function parseEntries(directory) {
  const entries = new Map();
  for (let offset = 0; offset < directory.length;) {
    const header = viewRecord(directory, offset, CENTRAL_HEADER);
    const nameEnd = offset + CENTRAL_HEADER.size + header.getUint16(28, true);
    const extraEnd = nameEnd + header.getUint16(30, true);
    const entry = {
      path: normalizeEntryPath(
        strFromU8(directory.subarray(offset + CENTRAL_HEADER.size, nameEnd)),
      ),
      isEncrypted: Boolean(header.getUint16(8, true) & ENCRYPTED_FLAG),
      method: header.getUint16(10, true),
      checksum: header.getUint32(16, true),
      compressedByteSize: header.getUint32(20, true),
      byteSize: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
    applyZip64Field(entry, directory.subarray(nameEnd, extraEnd));
    if (entry.path !== '' && !entry.path.endsWith('/'))
      entries.set(entry.path, entry);
    offset = extraEnd + header.getUint16(32, true);
  }
  return entries;
}

/** Returns a function that takes the next compressed bytes of an entry, and returns its output chunks. */
function createDecompressor({path, method}) {
  if (method === STORED_METHOD) return (bytes) => [bytes];
  assertValid(
    method === DEFLATE_METHOD,
    `ZIP entry ${path} has the unsupported compression method ${method}`,
  );
  const chunks = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  return (bytes, isLast) => {
    try {
      inflater.push(bytes, isLast);
    } catch (error) {
      throw new CorruptFileError(
        `could not inflate ZIP entry ${path}: ${error.message}`,
      );
    }
    return chunks.splice(0);
  };
}

class ZipArchive {
  constructor(reader, entries, signal) {
    this.reader = reader;
    /** Maps the relative path of each file to `{path, byteSize}`. */
    this.entries = entries;
    this.yieldIfDue = createTimeSlicer(signal);
  }

  getEntry(path) {
    const entry = this.entries.get(path);
    assertValid(entry, `ZIP entry ${path} does not exist`);
    if (entry.isEncrypted)
      throw new UserError(
        'This file is protected by a password. Save a copy without one, and try again.',
      );
    assertValid(
      entry.compressedByteSize <= this.reader.byteSize &&
        entry.byteSize <= entry.compressedByteSize * MAX_DEFLATE_RATIO,
      `ZIP entry ${path} declares impossible sizes`,
    );
    return entry;
  }

  /** Passes the content of a file to `await writeChunk(bytes)`, without holding all of it in memory. */
  async streamEntry(path, writeChunk) {
    const {reader} = this;
    const entry = this.getEntry(path);
    const {headerOffset, compressedByteSize, byteSize} = entry;
    const header = viewRecord(
      await reader.readRange(headerOffset, LOCAL_HEADER.size),
      0,
      LOCAL_HEADER,
    );
    const dataOffset =
      headerOffset +
      LOCAL_HEADER.size +
      header.getUint16(26, true) +
      header.getUint16(28, true);
    const decompress = createDecompressor(entry);
    const stepSize =
      entry.method === STORED_METHOD
        ? READ_CHUNK_BYTE_SIZE
        : INFLATE_CHUNK_BYTE_SIZE;
    let writtenByteSize = 0;
    for (
      let offset = 0;
      offset < compressedByteSize;
      offset += READ_CHUNK_BYTE_SIZE
    ) {
      const bytes = await reader.readRange(
        dataOffset + offset,
        Math.min(READ_CHUNK_BYTE_SIZE, compressedByteSize - offset),
      );
      for (let start = 0; start < bytes.length; start += stepSize) {
        for (const chunk of decompress(
          bytes.subarray(start, start + stepSize),
          offset + start + stepSize >= compressedByteSize,
        )) {
          writtenByteSize += chunk.length;
          assertValid(
            writtenByteSize <= byteSize,
            `ZIP entry ${path} expands past its declared ${byteSize} bytes`,
          );
          await writeChunk(chunk);
        }
        await this.yieldIfDue();
      }
    }
    assertValid(
      writtenByteSize === byteSize,
      `ZIP entry ${path} has ${writtenByteSize} of its declared ${byteSize} bytes`,
    );
  }

  /** Resolves to the content of a file, after verifying its checksum. */
  async readEntry(path) {
    const {byteSize, checksum} = this.getEntry(path);
    const bytes = new Uint8Array(byteSize);
    let offset = 0;
    await this.streamEntry(path, (chunk) => {
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    assertValid(
      crc32(bytes) === checksum,
      `ZIP entry ${path} does not have its declared checksum`,
    );
    return bytes;
  }
}

/**
 * Reads the directory of a ZIP archive through a ranged `reader`. It rejects an archive with an
 * entry path that leaves its directory, or whose files expand past MAX_EXPANDED_BYTE_SIZE.
 */
export async function openZipArchive(reader, {signal} = {}) {
  const entries = parseEntries(await readCentralDirectory(reader));
  const expandedByteSize = [...entries.values()].reduce(
    (sum, {byteSize}) => sum + byteSize,
    0,
  );
  if (expandedByteSize > MAX_EXPANDED_BYTE_SIZE) {
    throw new UserError(
      `Could not read this file. It expands to ${formatByteSize(expandedByteSize)}, and the limit is ${formatByteSize(MAX_EXPANDED_BYTE_SIZE)}.`,
    );
  }
  return new ZipArchive(reader, entries, signal);
}
