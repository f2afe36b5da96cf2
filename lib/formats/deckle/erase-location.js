import {readPngChunks, updateChunkChecksum} from '../raster/png-metadata';
import {createDataView, hasSignature} from '../../runtime';

// JPEG, PNG, TIFF, RAW and PSD files all hold EXIF as an embedded TIFF structure, and XMP as plain text.
// Both are overwritten in place, so that every offset in the file stays valid.

const GPS_DIRECTORY_TAG = 0x8825;
const MAX_GPS_TAG = 31;
const ENTRY_BYTE_SIZE = 12;
const MAX_ENTRY_COUNT = 500;
// By TIFF field type.
const VALUE_BYTE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const MAX_XMP_PROPERTY_LENGTH = 96;
const XMP_LOCATION_PATTERN =
  /^:G(?:PS|ps)\w*(?:Latitude|Longt?itude|Altitude)\s*(?:=\s*["']|>)([^"'<]*)/;
const ZERO_DIGIT = 0x30;

function* findByteOffsets(bytes, character) {
  const byte = character.charCodeAt(0);
  for (
    let offset = bytes.indexOf(byte);
    offset >= 0;
    offset = bytes.indexOf(byte, offset + 1)
  )
    yield offset;
}

/** Empties the GPS directory of the TIFF structure at the start of `bytes`. Returns whether it had one. */
function eraseGpsDirectory(bytes) {
  const view = createDataView(bytes);
  const isLittleEndian = hasSignature(bytes, 'II');
  const readShort = (offset) => view.getUint16(offset, isLittleEndian);
  const readLong = (offset) => view.getUint32(offset, isLittleEndian);
  function listEntries(offset) {
    const count = offset + 2 <= bytes.length ? readShort(offset) : 0;
    const isValid =
      count <= MAX_ENTRY_COUNT &&
      offset + 2 + count * ENTRY_BYTE_SIZE <= bytes.length;
    return Array.from(
      {length: isValid ? count : 0},
      (_, index) => offset + 2 + index * ENTRY_BYTE_SIZE,
    );
  }
  const pointer =
    bytes.length >= 8 &&
    listEntries(readLong(4)).find(
      (entry) => readShort(entry) === GPS_DIRECTORY_TAG,
    );
  const entries = pointer ? listEntries(readLong(pointer + 8)) : [];
  if (entries.length === 0 || readShort(entries[0]) > MAX_GPS_TAG) return false;
  entries.forEach((entry) => {
    const byteSize =
      (VALUE_BYTE_SIZES[readShort(entry + 2)] ?? 0) * readLong(entry + 4);
    if (byteSize > 4)
      bytes.fill(0, readLong(entry + 8), readLong(entry + 8) + byteSize);
  });
  bytes.fill(0, entries[0] - 2, entries[entries.length - 1] + ENTRY_BYTE_SIZE);
  return true;
}

function eraseExifLocation(bytes) {
  let hadLocation = false;
  for (const offset of findByteOffsets(bytes, '*')) {
    const start = offset - (bytes[offset - 1] === 0 ? 3 : 2);
    const isHeader =
      bytes[start] === bytes[start + 1] &&
      ['II*\0', 'MM\0*'].some((signature) =>
        hasSignature(bytes, signature, start),
      );
    if (isHeader && eraseGpsDirectory(bytes.subarray(start)))
      hadLocation = true;
  }
  return hadLocation;
}

function eraseXmpLocation(bytes) {
  let hadLocation = false;
  for (const offset of findByteOffsets(bytes, ':')) {
    const match =
      bytes[offset + 1] === 'G'.charCodeAt(0) &&
      XMP_LOCATION_PATTERN.exec(
        String.fromCharCode(
          ...bytes.subarray(offset, offset + MAX_XMP_PROPERTY_LENGTH),
        ),
      );
    if (!match) continue;
    const end = offset + match[0].length;
    bytes.fill(ZERO_DIGIT, end - match[1].length, end);
    hadLocation = true;
  }
  return hadLocation;
}

function eraseMetadataLocation(bytes) {
  return [eraseExifLocation(bytes), eraseXmpLocation(bytes)].includes(true);
}

/** Overwrites the GPS metadata in the bytes of a file. Returns whether there was any. */
export function eraseLocation(bytes) {
  const isWholePng =
    hasSignature(bytes, '\x89PNG') &&
    hasSignature(bytes, 'IEND', bytes.length - 8);
  if (!isWholePng) return eraseMetadataLocation(bytes);
  const changedChunks = readPngChunks(bytes).filter(
    ({type, data}) => type !== 'IDAT' && eraseMetadataLocation(data),
  );
  changedChunks.forEach(({offset, endOffset}) =>
    updateChunkChecksum(bytes.subarray(offset, endOffset)),
  );
  return changedChunks.length > 0;
}
