import {TAGS, readFirstTiffDirectory} from '../../codecs/tiff/directory';
import {hasSignature} from '../../runtime';

// CR2, CR3, RAF, ORF and RW2, as `[signature, offset]`.
const SIGNATURES = [
  ['CR\x02', 8],
  ['ftypcrx ', 4],
  ['FUJIFILMCCD-RAW', 0],
  ['IIRO', 0],
  ['IIRS', 0],
  ['MMOR', 0],
  ['IIU\0', 0],
];
const SENSOR_PHOTOMETRICS = [32803, 34892];
const SONY_COMPRESSION = 32767;

/** The other RAW formats have the signature of TIFF, and differ from it by their directories. */
async function hasSensorDirectory(header, reader) {
  if (!hasSignature(header, 'II*\0') && !hasSignature(header, 'MM\0*'))
    return false;
  // A first directory after the pixels is read with the whole file.
  const offset = new DataView(header.buffer, header.byteOffset).getUint32(
    4,
    header[0] === 0x49,
  );
  let root = readFirstTiffDirectory(
    offset < header.length / 2 ? header : await reader.readAll(),
  );
  if (root.hasTag(TAGS.dngVersion)) return true;
  if (root.hasTag(TAGS.subdirectories) && root.bytes === header)
    root = readFirstTiffDirectory(await reader.readRange(0, 1024 ** 2));
  return [root, ...root.getChildren(TAGS.subdirectories)].some(
    (directory) =>
      SENSOR_PHOTOMETRICS.includes(directory.getNumber(TAGS.photometric)) ||
      directory.getNumber(TAGS.compression) === SONY_COMPRESSION,
  );
}

export const rawFormat = {
  id: 'raw',
  label: 'RAW',
  extensions: ['dng', 'cr2', 'cr3', 'nef', 'arw', 'raf', 'orf', 'rw2'],
  mimeType: 'image/x-adobe-dng',
  importer: {
    matches: (header, reader) =>
      SIGNATURES.some(([signature, offset]) =>
        hasSignature(header, signature, offset),
      ) || hasSensorDirectory(header, reader),
    load: () => import('./import-raw'),
  },
};
