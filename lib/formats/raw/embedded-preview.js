import {createDataView, hasSignature} from '../../runtime';

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  exif: 0xe1,
};

/** Returns `{width, height, hasExif, scanOffset}` if a displayable color JPEG starts at `start`. */
function readJpegStart(bytes, start) {
  const view = createDataView(bytes);
  const jpeg = {start, hasExif: false};
  for (
    let offset = start + 2;
    offset + 10 < bytes.length && bytes[offset] === 0xff;
    offset += 2 + view.getUint16(offset + 2)
  ) {
    const marker = bytes[offset + 1];
    if (marker === MARKERS.startOfScan)
      return jpeg.width ? {...jpeg, scanOffset: offset} : null;
    if (marker === MARKERS.exif && hasSignature(bytes, 'Exif', offset + 4))
      jpeg.hasExif = true;
    if (
      FRAME_MARKERS.includes(marker) &&
      bytes[offset + 4] === 8 &&
      bytes[offset + 9] === 3
    ) {
      Object.assign(jpeg, {
        height: view.getUint16(offset + 5),
        width: view.getUint16(offset + 7),
      });
    }
  }
  return null;
}

/** A task that returns the position of the next `marker`, or -1. */
function* findMarker(bytes, marker, start) {
  for (
    let index = bytes.indexOf(marker, start), count = 0;
    index >= 0;
    index = bytes.indexOf(marker, index + 1), count += 1
  ) {
    if (bytes[index - 1] === 0xff) return index - 1;
    if (count % 1024 === 0) yield;
  }
  return -1;
}

/**
 * A task that returns the largest whole JPEG in a RAW file, as `{bytes, width, height, hasExif}`,
 * or null. Every maker stores its previews differently, so it looks for their signature.
 */
export function* findEmbeddedPreview(bytes) {
  const jpegs = [];
  for (
    let start = yield* findMarker(bytes, MARKERS.startOfImage, 0);
    start >= 0;
    start = yield* findMarker(bytes, MARKERS.startOfImage, start + 2)
  ) {
    const jpeg = readJpegStart(bytes, start);
    if (jpeg) jpegs.push(jpeg);
  }
  // Many JPEGs of one size are the tiles of a lossy DNG.
  const candidates = jpegs
    .filter(
      ({width, height}) =>
        jpegs.filter(
          (other) => other.width === width && other.height === height,
        ).length <= 3,
    )
    .sort(
      (first, second) =>
        second.width * second.height - first.width * first.height,
    );
  for (const jpeg of candidates) {
    const end = yield* findMarker(bytes, MARKERS.endOfImage, jpeg.scanOffset);
    if (end >= 0) return {...jpeg, bytes: bytes.subarray(jpeg.start, end + 2)};
  }
  return null;
}
