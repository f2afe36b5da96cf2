import {crc32} from '@exodus/bytes/crc.js';
import {unzlibSync, zlibSync} from 'fflate';

import {
  CorruptFileError,
  concatenateBytes,
  createDataView,
} from '../../runtime';

const SIGNATURE_BYTE_SIZE = 8;
const CHUNK_OVERHEAD = 12;
const HEADER_END_OFFSET = 33;
const METERS_PER_INCH = 0.0254;
const COLOR_CHUNK_TYPES = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP'];
// Deflate expands data at most 1032 times, so this also limits the size of the profile.
const MAX_PROFILE_CHUNK_BYTE_SIZE = 128 * 1024;
// By color type.
const CHANNEL_COUNTS = {0: 1, 2: 3, 4: 2, 6: 4};

/** Returns the chunks `{type, offset, endOffset, data}`. Throws if the file is truncated. */
export function readPngChunks(bytes) {
  const view = createDataView(bytes);
  const chunks = [];
  let offset = SIGNATURE_BYTE_SIZE;
  while (offset + CHUNK_OVERHEAD <= bytes.length) {
    const endOffset = offset + view.getUint32(offset) + CHUNK_OVERHEAD;
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    if (type === 'IEND') return chunks;
    chunks.push({
      type,
      offset,
      endOffset,
      data: bytes.subarray(offset + 8, endOffset - 4),
    });
    offset = endOffset;
  }
  throw new CorruptFileError('PNG has no IEND chunk');
}

/** Returns `{width, height, channelCount, data}` of a PNG that Skia wrote. `data` is its filtered rows as a zlib stream. */
export function readPngImageData(bytes) {
  const chunks = readPngChunks(bytes);
  const header = createDataView(chunks[0].data);
  return {
    width: header.getUint32(0),
    height: header.getUint32(4),
    channelCount: CHANNEL_COUNTS[header.getUint8(9)],
    data: concatenateBytes(
      chunks.filter(({type}) => type === 'IDAT').map(({data}) => data),
    ),
  };
}

function readProfile(data) {
  if (!data || data.length > MAX_PROFILE_CHUNK_BYTE_SIZE) return null;
  try {
    // A name, its terminator and the compression method come first.
    return unzlibSync(data.subarray(data.indexOf(0) + 2));
  } catch {
    // The pixels do not depend on the profile.
    return null;
  }
}

/** Returns the same fields as readJpegMetadata. */
export function readPngMetadata(bytes) {
  const chunks = readPngChunks(bytes);
  const findData = (chunkType) =>
    chunks.find(({type}) => type === chunkType)?.data;
  const density = findData('pHYs');
  return {
    dpi:
      density?.[8] === 1
        ? createDataView(density).getUint32(0) * METERS_PER_INCH
        : null,
    profileBytes: readProfile(findData('iCCP')),
    profileRanges: chunks
      .filter(({type}) => COLOR_CHUNK_TYPES.includes(type))
      .map(({offset, endOffset}) => [offset, endOffset]),
  };
}

/** Writes the checksum of a whole chunk into its last four bytes. */
export function updateChunkChecksum(chunk) {
  createDataView(chunk).setUint32(
    chunk.length - 4,
    crc32(chunk.subarray(4, -4)),
  );
}

export function createPngChunk(type, data) {
  const chunk = new Uint8Array(data.length + CHUNK_OVERHEAD);
  createDataView(chunk).setUint32(0, data.length);
  chunk.set(new TextEncoder().encode(type), 4);
  chunk.set(data, 8);
  updateChunkChecksum(chunk);
  return chunk;
}

/** Returns the parts of a PNG that Skia wrote, with only this metadata. */
export function writePngMetadata(bytes, {dpi, profileBytes}) {
  const density = new Uint8Array(9);
  const view = createDataView(density);
  view.setUint32(0, Math.round(dpi / METERS_PER_INCH));
  view.setUint32(4, Math.round(dpi / METERS_PER_INCH));
  view.setUint8(8, 1);
  return [
    bytes.subarray(0, HEADER_END_OFFSET),
    createPngChunk(
      'iCCP',
      concatenateBytes([
        new TextEncoder().encode('Profile\0\0'),
        zlibSync(profileBytes),
      ]),
    ),
    createPngChunk('pHYs', density),
    bytes.subarray(
      readPngChunks(bytes).find(({type}) => type === 'IDAT').offset,
    ),
  ];
}
