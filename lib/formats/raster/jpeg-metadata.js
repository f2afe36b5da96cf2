import {CorruptFileError} from '../../runtime';
import {createDataView, hasSignature} from '../shared/bytes';
import {readFirstTiffDirectory} from '../shared/tiff-directory';

const MARKERS = {jfif: 0xe0, exif: 0xe1, startOfScan: 0xda, endOfImage: 0xd9};
const EXIF_TAGS = {xResolution: 282, resolutionUnit: 296};
const CENTIMETERS_PER_INCH = 2.54;

/** Returns the segments `{marker, offset, data}` up to and including the first scan header. */
export function readJpegSegments(bytes) {
  const view = createDataView(bytes);
  const segments = [];
  let offset = bytes.indexOf(0xff, 2);
  while (offset >= 0 && offset + 4 <= bytes.length) {
    const marker = bytes[offset + 1];
    // A marker can be preceded by fill bytes.
    const byteSize =
      marker === 0xff || marker === 0 ? 1 : 2 + view.getUint16(offset + 2);
    if (byteSize > 1)
      segments.push({
        marker,
        offset,
        data: bytes.subarray(offset + 4, offset + byteSize),
      });
    if (marker === MARKERS.startOfScan) return segments;
    offset = bytes.indexOf(0xff, offset + byteSize);
  }
  throw new CorruptFileError('JPEG has no scan');
}

function hasEndMarker(bytes, scanOffset) {
  let offset = bytes.lastIndexOf(MARKERS.endOfImage);
  while (offset > scanOffset && bytes[offset - 1] !== 0xff) {
    offset = bytes.lastIndexOf(MARKERS.endOfImage, offset - 1);
  }
  return offset > scanOffset;
}

function readExifDpi(segments) {
  const exif = segments.find(
    ({marker, data}) => marker === MARKERS.exif && hasSignature(data, 'Exif\0'),
  );
  if (!exif) return null;
  try {
    const tags = readFirstTiffDirectory(exif.data.subarray(6));
    return (
      (tags.get(EXIF_TAGS.xResolution)?.[0] ?? 0) *
      (tags.get(EXIF_TAGS.resolutionUnit)?.[0] === 3 ? CENTIMETERS_PER_INCH : 1)
    );
  } catch {
    // Damaged EXIF data is common, and the pixels do not depend on it.
    return null;
  }
}

function findJfifData(segments) {
  return segments.find(
    ({marker, data}) =>
      marker === MARKERS.jfif &&
      hasSignature(data, 'JFIF\0') &&
      data.length >= 12,
  )?.data;
}

function readJfifDpi(segments) {
  const data = findJfifData(segments);
  // Unit 0 gives only an aspect ratio.
  return (
    data &&
    createDataView(data).getUint16(8) * [0, 1, CENTIMETERS_PER_INCH][data[7]]
  );
}

/** Returns `{dpi}`, with null if none is stored. Throws if the file is truncated. */
export function readJpegMetadata(bytes) {
  const segments = readJpegSegments(bytes);
  if (!hasEndMarker(bytes, segments[segments.length - 1].offset)) {
    throw new CorruptFileError('JPEG has no end marker');
  }
  return {dpi: readExifDpi(segments) || readJfifDpi(segments) || null};
}

/** Stores the resolution in the JFIF header that Skia's encoder writes. Changes `bytes`. */
export function writeJpegMetadata(bytes, {dpi}) {
  const view = createDataView(findJfifData(readJpegSegments(bytes)));
  view.setUint8(7, 1);
  view.setUint16(8, Math.max(1, Math.round(dpi)));
  view.setUint16(10, Math.max(1, Math.round(dpi)));
  return [bytes];
}
