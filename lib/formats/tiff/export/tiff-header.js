import {concatenateBytes, createDataView, createRange} from '../../../runtime';

const FIELD_TYPES = {short: 3, long: 4, rational: 5, undefined: 7};
const DIRECTORY_OFFSET = 8;
const ENTRY_BYTE_SIZE = 12;
const ROWS_PER_STRIP = 64;

// The file is little-endian, as the typed arrays of every supported processor are.
function createField(tag, type, values) {
  const array =
    {short: Uint16Array, undefined: Uint8Array}[type] ?? Uint32Array;
  return {
    tag,
    type: FIELD_TYPES[type],
    count: type === 'rational' ? values.length / 2 : values.length,
    bytes: new Uint8Array(array.from(values).buffer),
  };
}

function listFields(
  {width, height, space, hasAlpha, dpi, profileBytes},
  dataOffset,
) {
  const channelCount = (space === 'cmyk' ? 4 : 3) + (hasAlpha ? 1 : 0);
  const rowByteSize = width * channelCount;
  const stripRows = createRange(0, Math.ceil(height / ROWS_PER_STRIP)).map(
    (index) => index * ROWS_PER_STRIP,
  );
  const resolution = [Math.round(dpi * 100), 100];
  const fields = {
    imageWidth: [256, 'long', [width]],
    imageLength: [257, 'long', [height]],
    bitsPerSample: [258, 'short', new Array(channelCount).fill(8)],
    compression: [259, 'short', [1]],
    photometricInterpretation: [262, 'short', [space === 'cmyk' ? 5 : 2]],
    stripOffsets: [
      273,
      'long',
      stripRows.map((row) => dataOffset + row * rowByteSize),
    ],
    samplesPerPixel: [277, 'short', [channelCount]],
    rowsPerStrip: [278, 'long', [ROWS_PER_STRIP]],
    stripByteCounts: [
      279,
      'long',
      stripRows.map(
        (row) => Math.min(ROWS_PER_STRIP, height - row) * rowByteSize,
      ),
    ],
    xResolution: [282, 'rational', resolution],
    yResolution: [283, 'rational', resolution],
    planarConfiguration: [284, 'short', [1]],
    resolutionUnit: [296, 'short', [2]],
    ...(hasAlpha && {extraSamples: [338, 'short', [2]]}),
    iccProfile: [34675, 'undefined', profileBytes],
  };
  return Object.values(fields).map((field) => createField(...field));
}

function encodeDirectory(fields) {
  const directory = new Uint8Array(
    DIRECTORY_OFFSET + 2 + fields.length * ENTRY_BYTE_SIZE + 4,
  );
  const view = createDataView(directory);
  directory.set([0x49, 0x49, 42, 0, DIRECTORY_OFFSET, 0, 0, 0, fields.length]);
  const parts = [directory];
  let valueOffset = directory.length;
  fields.forEach(({tag, type, count, bytes}, index) => {
    const offset = DIRECTORY_OFFSET + 2 + index * ENTRY_BYTE_SIZE;
    view.setUint16(offset, tag, true);
    view.setUint16(offset + 2, type, true);
    view.setUint32(offset + 4, count, true);
    if (bytes.length <= 4) {
      directory.set(bytes, offset + 8);
      return;
    }
    view.setUint32(offset + 8, valueOffset, true);
    const padding = new Uint8Array(bytes.length % 2);
    parts.push(bytes, padding);
    valueOffset += bytes.length + padding.length;
  });
  return concatenateBytes(parts);
}

/**
 * Returns the start of an uncompressed TIFF file. Its rows of interleaved 8-bit samples follow directly.
 * @param {{width, height, space: 'rgb' | 'cmyk', hasAlpha, dpi, profileBytes}} image
 */
export function createTiffHeader(image) {
  const dataOffset = encodeDirectory(listFields(image, 0)).length;
  return encodeDirectory(listFields(image, dataOffset));
}
