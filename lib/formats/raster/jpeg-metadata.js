import {TAGS, readFirstTiffDirectory} from '../../codecs/tiff/directory';
import {
  CorruptFileError,
  concatenateBytes,
  createDataView,
  hasSignature,
} from '../../runtime';

const MARKERS = {
  jfif: 0xe0,
  exif: 0xe1,
  profile: 0xe2,
  adobe: 0xee,
  startOfScan: 0xda,
  endOfImage: 0xd9,
};
// Baseline, extended and progressive, all with Huffman coding.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const CENTIMETERS_PER_INCH = 2.54;
const PROFILE_SIGNATURE = 'ICC_PROFILE\0';
// The signature is followed by the number of the part and the count of parts.
const PROFILE_HEADER_BYTE_SIZE = PROFILE_SIGNATURE.length + 2;

/** Returns the segments `{marker, offset, endOffset, data}` up to and including the first scan header. */
function readJpegSegments(bytes) {
  const view = createDataView(bytes);
  const segments = [];
  let offset = bytes.indexOf(0xff, 2);
  while (offset >= 0 && offset + 4 <= bytes.length) {
    const marker = bytes[offset + 1];
    // A marker can be preceded by fill bytes.
    const isFill = marker === 0xff || marker === 0;
    const endOffset = offset + (isFill ? 1 : 2 + view.getUint16(offset + 2));
    if (!isFill)
      segments.push({
        marker,
        offset,
        endOffset,
        data: bytes.subarray(offset + 4, endOffset),
      });
    if (marker === MARKERS.startOfScan) return segments;
    offset = bytes.indexOf(0xff, endOffset);
  }
  throw new CorruptFileError('JPEG has no scan');
}

/** Returns the offset after the first image. Cameras append previews and videos, with metadata of their own. */
function findImageEnd(bytes, segments) {
  const view = createDataView(bytes);
  let {offset} = segments[segments.length - 1];
  while (offset >= 0 && offset + 1 < bytes.length) {
    const marker = bytes[offset + 1];
    if (marker === MARKERS.endOfImage) return offset + 2;
    const isRestart = marker >= 0xd0 && marker <= 0xd7;
    const hasLength =
      marker >= 0xc0 &&
      marker < 0xff &&
      !isRestart &&
      offset + 4 <= bytes.length;
    offset = bytes.indexOf(
      0xff,
      offset + (hasLength ? 2 + view.getUint16(offset + 2) : 1),
    );
  }
  throw new CorruptFileError('JPEG has no end marker');
}

function selectSegments(segments, marker, signature) {
  return segments.filter(
    (segment) =>
      segment.marker === marker && hasSignature(segment.data, signature),
  );
}

function readExifDirectory(segments) {
  const [exif] = selectSegments(segments, MARKERS.exif, 'Exif\0');
  try {
    return exif ? readFirstTiffDirectory(exif.data.subarray(6)) : null;
  } catch {
    // Damaged EXIF data is common, and the pixels do not depend on it.
    return null;
  }
}

function readJfifDpi(segments) {
  const data = selectSegments(segments, MARKERS.jfif, 'JFIF\0')[0]?.data;
  // Unit 0 gives only an aspect ratio.
  return (
    data?.length >= 12 &&
    createDataView(data).getUint16(8) * [0, 1, CENTIMETERS_PER_INCH][data[7]]
  );
}

/** Returns the stored `{width, height, channelCount, isInverted, orientation}`, or null for a rare coding process. */
export function readJpegFrame(bytes) {
  const segments = readJpegSegments(bytes);
  const data = segments.find(({marker}) =>
    FRAME_MARKERS.includes(marker),
  )?.data;
  if (data?.[0] !== 8) return null;
  const orientation = readExifDirectory(segments)?.getNumber(TAGS.orientation);
  return {
    width: createDataView(data).getUint16(3),
    height: createDataView(data).getUint16(1),
    channelCount: data[5],
    // Adobe's programs store CMYK with 255 for no ink, and mark the file.
    isInverted:
      data[5] === 4 &&
      selectSegments(segments, MARKERS.adobe, 'Adobe').length > 0,
    orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
  };
}

/**
 * Returns `{dpi, profileBytes, profileRanges}`, with null for what is not stored. The ranges are the
 * `[start, end]` offsets of the profile in the file. Throws if the file is truncated.
 */
export function readJpegMetadata(bytes) {
  const segments = readJpegSegments(bytes);
  findImageEnd(bytes, segments);
  const profileSegments = selectSegments(
    segments,
    MARKERS.profile,
    PROFILE_SIGNATURE,
  );
  const profileParts = profileSegments
    .map(({data}) => data)
    .sort(
      (first, second) =>
        first[PROFILE_SIGNATURE.length] - second[PROFILE_SIGNATURE.length],
    )
    .map((data) => data.subarray(PROFILE_HEADER_BYTE_SIZE));
  return {
    dpi: readExifDirectory(segments)?.getDpi() || readJfifDpi(segments) || null,
    profileBytes:
      profileParts.length > 0 ? concatenateBytes(profileParts) : null,
    profileRanges: profileSegments.map(({offset, endOffset}) => [
      offset,
      endOffset,
    ]),
  };
}

/** Returns the parts of the file that decoding needs. The first is the start marker. */
export function removeJpegMetadata(bytes) {
  const segments = readJpegSegments(bytes);
  return [
    bytes.subarray(0, 2),
    ...segments
      .filter(({marker}) => marker < MARKERS.jfif || marker === MARKERS.adobe)
      .map(({offset, endOffset}) => bytes.subarray(offset, endOffset)),
    bytes.subarray(
      segments[segments.length - 1].endOffset,
      findImageEnd(bytes, segments),
    ),
  ];
}

function createSegment(marker, signature, content) {
  const length = 2 + signature.length + content.length;
  return concatenateBytes([
    [0xff, marker, length >> 8, length & 255],
    new TextEncoder().encode(signature),
    content,
  ]);
}

/** Returns the parts of the file with only this metadata. `profileBytes` must fit in one segment. */
export function writeJpegMetadata(bytes, {dpi, profileBytes}) {
  const [startMarker, ...imageParts] = removeJpegMetadata(bytes);
  const density = Math.max(1, Math.round(dpi));
  const densityBytes = [density >> 8, density & 255];
  return [
    startMarker,
    // Version 1.01, pixels per inch, and no thumbnail.
    createSegment(MARKERS.jfif, 'JFIF\0', [
      1,
      1,
      1,
      ...densityBytes,
      ...densityBytes,
      0,
      0,
    ]),
    createSegment(MARKERS.profile, PROFILE_SIGNATURE, [1, 1, ...profileBytes]),
    ...imageParts,
  ];
}
