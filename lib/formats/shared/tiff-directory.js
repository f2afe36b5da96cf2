import {CorruptFileError, createRange} from '../../runtime';
import {createDataView, hasSignature} from './bytes';

const ENTRY_BYTE_SIZE = 12;

// By TIFF field type: SHORT, LONG and RATIONAL.
const FIELD_TYPES = {
  3: {
    byteSize: 2,
    read: (view, offset, isLittleEndian) =>
      view.getUint16(offset, isLittleEndian),
  },
  4: {
    byteSize: 4,
    read: (view, offset, isLittleEndian) =>
      view.getUint32(offset, isLittleEndian),
  },
  5: {
    byteSize: 8,
    read: (view, offset, isLittleEndian) =>
      view.getUint32(offset, isLittleEndian) /
      view.getUint32(offset + 4, isLittleEndian),
  },
};

/** Returns the numeric tags of the first directory of TIFF or EXIF data, as a Map to value arrays. */
export function readFirstTiffDirectory(bytes) {
  const view = createDataView(bytes);
  const isLittleEndian = hasSignature(bytes, 'II');
  if (!isLittleEndian && !hasSignature(bytes, 'MM')) {
    throw new CorruptFileError('TIFF header has no byte order mark');
  }
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const tags = new Map();
  createRange(0, view.getUint16(directoryOffset, isLittleEndian)).forEach(
    (entryIndex) => {
      const entryOffset = directoryOffset + 2 + entryIndex * ENTRY_BYTE_SIZE;
      const type = FIELD_TYPES[view.getUint16(entryOffset + 2, isLittleEndian)];
      if (!type) return;
      const valueCount = view.getUint32(entryOffset + 4, isLittleEndian);
      const offset =
        valueCount * type.byteSize <= 4
          ? entryOffset + 8
          : view.getUint32(entryOffset + 8, isLittleEndian);
      if (offset + valueCount * type.byteSize > bytes.length) return;
      tags.set(
        view.getUint16(entryOffset, isLittleEndian),
        createRange(0, valueCount).map((index) =>
          type.read(view, offset + index * type.byteSize, isLittleEndian),
        ),
      );
    },
  );
  return tags;
}
