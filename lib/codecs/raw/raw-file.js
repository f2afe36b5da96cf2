import {TAGS, readTiffDirectories} from '../tiff/directory';
import {describeCanon} from './canon';
import {describeDng} from './dng';
import {describeNikon} from './nikon';
import {describeSony} from './sony';
import {CorruptFileError, hasSignature} from '../../runtime';

/**
 * The sensor data of a file, before decoding. Lists of four are in the order red, green beside
 * red, green beside blue, blue.
 * @typedef {object} RawImage
 * @property {number} width
 * @property {number} height
 * @property {number} samplesPerPixel
 * @property {number} bitDepth
 * @property {({decodeJpeg, onProgress}) => Generator} decodeSamples A task that returns a Uint16Array.
 * @property {number[] | null} redOffset The position of red in the Bayer pattern. Null for full-color pixels.
 * @property {{x: number, y: number, width: number, height: number}} crop
 * @property {number[]} [curve] The linear value of each sample value.
 * @property {number[]} [blackLevels] Without them, they are measured in `maskedColumns`.
 * @property {number} [whiteLevel] Without it, it is measured.
 * @property {Function[]} [levelMappings] Applied to levels from 0 to 1.
 * @property {number[] | null} neutral The red, green and blue of white under the shot's light.
 * @property {number[]} [xyzToCamera] Only a DNG has its own matrix.
 */

function selectDescriber(root) {
  const make = root.getText(TAGS.make);
  if (root.hasTag(TAGS.dngVersion)) return describeDng;
  if (hasSignature(root.bytes, 'CR\x02', 8)) return describeCanon;
  if (make.startsWith('NIKON')) return describeNikon;
  return make.startsWith('SONY') ? describeSony : null;
}

/** Keeps the crop inside the sensor, with whole groups of the Bayer pattern. */
function limitCrop({crop, width, height, redOffset}) {
  const [x, y] = [crop.x, crop.y].map((position) => Math.max(0, position));
  const limitLength = (length, room) =>
    Math.min(length, room) & (redOffset ? ~1 : ~0);
  const limited = {
    x,
    y,
    width: limitLength(crop.width, width - x),
    height: limitLength(crop.height, height - y),
  };
  if (!(limited.width > 0 && limited.height > 0))
    throw new CorruptFileError(
      `crop ${JSON.stringify(crop)} is outside the sensor`,
    );
  return limited;
}

/** Returns the RawImage of a file, or null if Deckle does not decode its sensor data. */
export function describeRawFile(bytes) {
  if (!hasSignature(bytes, 'II*\0') && !hasSignature(bytes, 'MM\0*'))
    return null;
  const topDirectories = readTiffDirectories(bytes);
  const [root] = topDirectories;
  const image = selectDescriber(root)?.({
    root,
    directories: [...topDirectories, ...root.getChildren(TAGS.subdirectories)],
    exif: root.getChildren(TAGS.exif)[0],
  });
  return image ? {...image, crop: limitCrop(image)} : null;
}
