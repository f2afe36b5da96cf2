import {applyMatrix3} from '../../color';
import {readImageLayout} from '../tiff/chunks';
import {TAGS} from '../tiff/directory';
import {
  createGainMap,
  createLevelMapping,
  hasLensWarp,
  readOpcodes,
} from './dng-opcodes';
import {CFA_PHOTOMETRIC, findRedOffset} from './mosaic';
import {
  decodeJpegChunk,
  decodeLosslessChunk,
  decodeUncompressedChunk,
  describeChunkedSensor,
} from './sensor-samples';

export const DNG_TAGS = {
  linearizationTable: 50712,
  blackRepeatDimensions: 50713,
  blackLevel: 50714,
  blackDeltaByColumn: 50715,
  blackDeltaByRow: 50716,
  whiteLevel: 50717,
  cropOrigin: 50719,
  cropSize: 50720,
  colorMatrices: [50721, 50722],
  calibrations: [50723, 50724],
  analogBalance: 50727,
  asShotNeutral: 50728,
  asShotWhite: 50729,
  baselineExposure: 50730,
  illuminants: [50778, 50779],
  activeArea: 50829,
  linearOpcodes: 51009,
  finalOpcodes: 51022,
};

const LINEAR_PHOTOMETRIC = 34892;
const D65_ILLUMINANT = 21;
const CHUNK_DECODERS = {
  1: decodeUncompressedChunk,
  7: decodeLosslessChunk,
  34892: decodeJpegChunk,
};

function getMean(values = [0]) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Of two matrices, it takes the one for daylight. */
function readColor(root) {
  const index =
    root.getNumber(DNG_TAGS.illuminants[0]) === D65_ILLUMINANT ||
    !root.hasTag(DNG_TAGS.colorMatrices[1])
      ? 0
      : 1;
  const balance = root.getNumbers(DNG_TAGS.analogBalance);
  const calibration = root.getNumbers(DNG_TAGS.calibrations[index]);
  const xyzToCamera = root
    .getNumbers(DNG_TAGS.colorMatrices[index])
    ?.map((value, position) => {
      const row = Math.floor(position / 3);
      return value * (balance?.[row] ?? 1) * (calibration?.[4 * row] ?? 1);
    });
  const [x, y] = root.getNumbers(DNG_TAGS.asShotWhite) ?? [];
  return {
    xyzToCamera,
    neutral:
      root.getNumbers(DNG_TAGS.asShotNeutral) ??
      (y && xyzToCamera
        ? applyMatrix3(xyzToCamera, [x / y, 1, (1 - x - y) / y])
        : null),
    baselineExposure: root.getNumber(DNG_TAGS.baselineExposure) ?? 0,
  };
}

/** Returns where red, the two greens and blue are, from the corner of the active area. */
function getSites(redOffset, samplesPerPixel) {
  return [0, 1, 2, 3].map((index) =>
    redOffset
      ? {
          x: redOffset[0] ^ (index % 2),
          y: redOffset[1] ^ (index >> 1),
          plane: 0,
        }
      : {x: 0, y: 0, plane: samplesPerPixel === 1 ? 0 : (index + 1) >> 1},
  );
}

function readLevels(directory, sites, {samplesPerPixel, bitDepth}) {
  const [rowCount, columnCount] = directory.getNumbers(
    DNG_TAGS.blackRepeatDimensions,
  ) ?? [1, 1];
  const blackLevels = directory.getNumbers(DNG_TAGS.blackLevel) ?? [0];
  const whiteLevels = directory.getNumbers(DNG_TAGS.whiteLevel) ?? [
    2 ** bitDepth - 1,
  ];
  const delta =
    getMean(directory.getNumbers(DNG_TAGS.blackDeltaByColumn)) +
    getMean(directory.getNumbers(DNG_TAGS.blackDeltaByRow));
  return {
    curve: directory.getNumbers(DNG_TAGS.linearizationTable),
    blackLevels: sites.map(
      ({x, y, plane}) =>
        delta +
        (blackLevels[
          ((y % rowCount) * columnCount + (x % columnCount)) * samplesPerPixel +
            plane
        ] ?? blackLevels[0]),
    ),
    whiteLevel: Math.min(...whiteLevels),
  };
}

/** Returns a RawImage, or null if its sensor data has a form that is not decoded. */
export function describeDng({root, directories}) {
  const directory = directories.find(
    (candidate) =>
      !candidate.getNumber(TAGS.subfileType) &&
      [CFA_PHOTOMETRIC, LINEAR_PHOTOMETRIC].includes(
        candidate.getNumber(TAGS.photometric),
      ),
  );
  const layout = readImageLayout(directory);
  const isMosaic = directory.getNumber(TAGS.photometric) === CFA_PHOTOMETRIC;
  const redOffset = isMosaic ? findRedOffset(directory) : null;
  const decodeChunk = CHUNK_DECODERS[layout.compression];
  if (
    !decodeChunk ||
    (isMosaic && !redOffset) ||
    layout.bitDepth > 16 ||
    directory.getNumber(TAGS.sampleFormat) === 3
  )
    return null;

  const [top, left, bottom, right] = directory.getNumbers(
    DNG_TAGS.activeArea,
  ) ?? [0, 0, layout.height, layout.width];
  const [x, y] = (directory.getNumbers(DNG_TAGS.cropOrigin) ?? [0, 0]).map(
    Math.round,
  );
  const [width, height] = (
    directory.getNumbers(DNG_TAGS.cropSize) ?? [right - left, bottom - top]
  ).map(Math.round);
  const sites = getSites(redOffset, layout.samplesPerPixel);
  const opcodes = readOpcodes(directory.getBytes(DNG_TAGS.linearOpcodes));
  const finalOpcodes = readOpcodes(directory.getBytes(DNG_TAGS.finalOpcodes));
  const toActiveArea = ({u, v}) => ({
    u: (x + u * width) / (right - left),
    v: (y + v * height) / (bottom - top),
  });
  const isMonochrome = !isMosaic && layout.samplesPerPixel === 1;
  return {
    ...describeChunkedSensor(layout, decodeChunk, {
      bitDepth: layout.bitDepth,
      isLittleEndian: directory.isLittleEndian,
    }),
    ...readLevels(directory, sites, layout),
    ...readColor(root),
    ...(isMonochrome && {neutral: [1, 1, 1]}),
    bitDepth: layout.bitDepth,
    redOffset: redOffset && [
      (redOffset[0] + left) % 2,
      (redOffset[1] + top) % 2,
    ],
    crop: {x: left + x, y: top + y, width, height},
    levelMappings: sites.map((site) => createLevelMapping(opcodes, site)),
    gainMap:
      createGainMap(opcodes, sites, toActiveArea) ??
      createGainMap(finalOpcodes, getSites(null, 3), toActiveArea),
    hasLensWarp: hasLensWarp(finalOpcodes),
  };
}
