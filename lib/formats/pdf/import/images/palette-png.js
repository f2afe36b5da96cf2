import {Zlib} from 'fflate';

import {
  concatenateBytes,
  createDataView,
  createRange,
} from '../../../../runtime';
import {createPngChunk} from '../../../raster/png-metadata';
import {decodeValues} from './convert-samples';
import {getRowByteSize} from './decode-samples';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PALETTE_COLOR_TYPE = 3;
const ROWS_PER_STEP = 64;

function createPalette(coding) {
  const levels = createRange(0, coding.maxValue + 1).flatMap((value) => {
    const {components} = coding.space.toColor(decodeValues(coding, [value]));
    return [0, 1, 2].map(
      (channel) => 255 * components[channel % components.length],
    );
  });
  return Uint8ClampedArray.from(levels);
}

/**
 * A task that returns a PNG file of a gray or indexed Raster. The rows are copied as they are, so
 * a scanned page needs no pass over its pixels.
 */
export function* writePalettePng(raster, coding) {
  const {bytes, width, height, bitDepth} = raster;
  const rowByteSize = getRowByteSize(raster);
  const dataChunks = [];
  const compressor = new Zlib({level: 1}, (data) =>
    dataChunks.push(createPngChunk('IDAT', data)),
  );
  for (let top = 0; top < height; top += ROWS_PER_STEP) {
    const bottom = Math.min(height, top + ROWS_PER_STEP);
    // Each row starts with its filter type, which is 0.
    const rows = new Uint8Array((bottom - top) * (rowByteSize + 1));
    for (let y = top; y < bottom; y += 1)
      rows.set(
        bytes.subarray(y * rowByteSize, (y + 1) * rowByteSize),
        (y - top) * (rowByteSize + 1) + 1,
      );
    compressor.push(rows, bottom === height);
    yield;
  }
  const header = new Uint8Array(13);
  createDataView(header).setUint32(0, width);
  createDataView(header).setUint32(4, height);
  header.set([bitDepth, PALETTE_COLOR_TYPE], 8);
  return concatenateBytes([
    PNG_SIGNATURE,
    createPngChunk('IHDR', header),
    createPngChunk('PLTE', createPalette(coding)),
    ...dataChunks,
    createPngChunk('IEND', []),
  ]);
}
