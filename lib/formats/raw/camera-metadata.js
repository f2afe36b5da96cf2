import {TAGS, readFirstTiffDirectory} from '../../codecs/tiff/directory';
import {hasSignature} from '../../runtime';

const EXIF_TAGS = {
  exposureSeconds: 33434,
  fNumber: 33437,
  iso: 34855,
  focalLengthMm: 37386,
};
const LENS_TAG = 42036;
const SEARCHED_BYTE_SIZE = 8192;

function findTiffAfter(bytes, name) {
  const offset = new TextDecoder('latin1')
    .decode(bytes.subarray(0, SEARCHED_BYTE_SIZE))
    .indexOf(name);
  return offset < 0
    ? null
    : readFirstTiffDirectory(bytes.subarray(offset + name.length));
}

/** CR3 has its directories in boxes, and RAF in its preview. The other formats start with theirs. */
function findDirectories(bytes) {
  if (hasSignature(bytes, 'ftyp', 4))
    return {
      root: findTiffAfter(bytes, 'CMT1'),
      exif: findTiffAfter(bytes, 'CMT2'),
    };
  const root = hasSignature(bytes, 'FUJI')
    ? findTiffAfter(bytes, 'Exif\0\0')
    : readFirstTiffDirectory(bytes);
  return {root, exif: root?.getChildren(TAGS.exif)[0]};
}

/** Returns `{orientation, camera}`. A setting that the file lacks is null or empty. */
export function readCameraMetadata(bytes) {
  const {root, exif} = findDirectories(bytes);
  const settings = Object.entries(EXIF_TAGS).map(([name, tag]) => [
    name,
    exif?.getNumber(tag) || root?.getNumber(tag) || null,
  ]);
  return {
    orientation: root?.getNumber(TAGS.orientation) ?? 1,
    camera: {
      make: root?.getText(TAGS.make) ?? '',
      model: root?.getText(TAGS.model) ?? '',
      lens: exif?.getText(LENS_TAG) ?? '',
      ...Object.fromEntries(settings),
    },
  };
}
