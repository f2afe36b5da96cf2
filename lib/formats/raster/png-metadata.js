import {crc32} from '@exodus/bytes/crc.js';

import {CorruptFileError} from '../../runtime';
import {createDataView} from '../shared/bytes';

const SIGNATURE_BYTE_SIZE = 8;
const CHUNK_OVERHEAD = 12;
const HEADER_END_OFFSET = 33;
const METERS_PER_INCH = 0.0254;

/** Returns the chunks `{type, data}`. Throws if the file is truncated. */
export function readPngChunks(bytes) {
  const view = createDataView(bytes);
  const chunks = [];
  let offset = SIGNATURE_BYTE_SIZE;
  while (offset + CHUNK_OVERHEAD <= bytes.length) {
    const length = view.getUint32(offset);
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    if (type === 'IEND') return chunks;
    chunks.push({type, data: bytes.subarray(offset + 8, offset + 8 + length)});
    offset += length + CHUNK_OVERHEAD;
  }
  throw new CorruptFileError('PNG has no IEND chunk');
}

/** Returns `{dpi}`, with null if none is stored. */
export function readPngMetadata(bytes) {
  const data = readPngChunks(bytes).find(({type}) => type === 'pHYs')?.data;
  return {
    dpi:
      data?.[8] === 1
        ? createDataView(data).getUint32(0) * METERS_PER_INCH
        : null,
  };
}

function createChunk(type, data) {
  const chunk = new Uint8Array(data.length + CHUNK_OVERHEAD);
  const view = createDataView(chunk);
  view.setUint32(0, data.length);
  chunk.set(new TextEncoder().encode(type), 4);
  chunk.set(data, 8);
  view.setUint32(chunk.length - 4, crc32(chunk.subarray(4, -4)));
  return chunk;
}

/** Returns the parts of the file, with the resolution inserted after the header chunk. */
export function writePngMetadata(bytes, {dpi}) {
  const data = new Uint8Array(9);
  const view = createDataView(data);
  view.setUint32(0, Math.round(dpi / METERS_PER_INCH));
  view.setUint32(4, Math.round(dpi / METERS_PER_INCH));
  view.setUint8(8, 1);
  return [
    bytes.subarray(0, HEADER_END_OFFSET),
    createChunk('pHYs', data),
    bytes.subarray(HEADER_END_OFFSET),
  ];
}
