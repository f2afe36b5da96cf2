import {CorruptFileError, createDataView, createRange} from '../../runtime';
import {
  D50_WHITE,
  SRGB_TO_XYZ,
  applyMatrix3,
  convertLabToXyz,
  convertXyzToLab,
  decodeSrgb,
  encodeSrgb,
  invertMatrix3,
} from '../color-spaces';
import {
  invertCurve,
  readCurve,
  readFixedNumbers,
  readSignature,
} from './curves';
import {readLookupTable} from './lookup-tables';

/**
 * Converts between device components in 0…1 and XYZ relative to D50.
 * @typedef {object} ColorProfile
 * @property {'rgb' | 'cmyk' | 'gray' | 'lab'} space
 * @property {Uint8Array} [bytes] The file of a parsed profile, which also has a `description`.
 * @property {(components: number[], intent: string) => number[]} convertToXyz
 * @property {(xyz: number[], intent: string) => number[]} convertFromXyz
 */

const HEADER_BYTE_SIZE = 132;
const MAX_DESCRIPTION_LENGTH = 100;
const SPACES = {'RGB ': 'rgb', CMYK: 'cmyk', GRAY: 'gray'};
const TABLE_INDEXES = {perceptual: 0, relative: 1, saturation: 2};
const XYZ_ENCODING_SCALE = 0xffff / 0x8000;

function createMatrixProfile(matrix, decodeCurves, encodeCurves) {
  const inverseMatrix = invertMatrix3(matrix);
  return {
    space: 'rgb',
    matrix,
    decodeCurves,
    convertToXyz: (rgb) =>
      applyMatrix3(
        matrix,
        rgb.map((value, index) => decodeCurves[index](value)),
      ),
    convertFromXyz: (xyz) =>
      applyMatrix3(inverseMatrix, xyz).map((value, index) =>
        encodeCurves[index](value),
      ),
  };
}

function createGrayProfile(decodeCurve, encodeCurve) {
  return {
    space: 'gray',
    // Three equal channels give a neutral color under any RGB matrix.
    matrix: SRGB_TO_XYZ,
    decodeCurves: new Array(3).fill(decodeCurve),
    convertToXyz: ([gray]) =>
      D50_WHITE.map((value) => value * decodeCurve(gray)),
    convertFromXyz: (xyz) => [encodeCurve(xyz[1])],
  };
}

function encodeLab(lab, labScale) {
  return [
    lab[0] / 100 / labScale,
    (lab[1] + 128) / 255 / labScale,
    (lab[2] + 128) / 255 / labScale,
  ];
}

function decodeLab(values, labScale) {
  return [
    values[0] * labScale * 100,
    values[1] * labScale * 255 - 128,
    values[2] * labScale * 255 - 128,
  ];
}

function createTableProfile(view, space, tagOffsets) {
  const isLab = readSignature(view, 20) === 'Lab ';
  const readTables = (prefix) =>
    createRange(0, 3).map((index) => {
      const offset =
        tagOffsets.get(`${prefix}${index}`) ?? tagOffsets.get(`${prefix}0`);
      return offset && readLookupTable(view, offset);
    });
  const inputTables = readTables('A2B');
  const outputTables = readTables('B2A');
  return {
    space,
    isInputOnly: !outputTables[0],
    convertToXyz(components, intent) {
      const {evaluate, labScale} = inputTables[TABLE_INDEXES[intent]];
      const values = evaluate(components);
      return isLab
        ? convertLabToXyz(decodeLab(values, labScale))
        : values.map((value) => value * XYZ_ENCODING_SCALE);
    },
    convertFromXyz(xyz, intent) {
      const {evaluate, labScale} = outputTables[TABLE_INDEXES[intent]];
      if (!isLab) {
        return evaluate(xyz.map((value) => value / XYZ_ENCODING_SCALE));
      }
      return evaluate(encodeLab(convertXyzToLab(xyz), labScale));
    },
  };
}

function readTagOffsets(view) {
  const isProfile =
    view.byteLength >= HEADER_BYTE_SIZE && readSignature(view, 36) === 'acsp';
  if (
    !isProfile ||
    HEADER_BYTE_SIZE + 12 * view.getUint32(128) > view.byteLength
  ) {
    throw new CorruptFileError('ICC profile has an invalid header');
  }
  return new Map(
    createRange(0, view.getUint32(128)).map((index) => {
      const entryOffset = HEADER_BYTE_SIZE + 12 * index;
      return [
        readSignature(view, entryOffset),
        view.getUint32(entryOffset + 4),
      ];
    }),
  );
}

/** Reads a `desc` tag of version 2, in ASCII, or the first record of an `mluc` tag, in UTF-16. */
function readDescription(view, offset) {
  const isUnicode = readSignature(view, offset) === 'mluc';
  const start = offset + (isUnicode ? view.getUint32(offset + 24) : 12);
  const length = isUnicode
    ? view.getUint32(offset + 20) / 2
    : view.getUint32(offset + 8);
  const codes = createRange(0, Math.min(length, MAX_DESCRIPTION_LENGTH)).map(
    (index) =>
      isUnicode
        ? view.getUint16(start + 2 * index)
        : view.getUint8(start + index),
  );
  return String.fromCharCode(...codes.filter((code) => code >= 32)).trim();
}

function readTransforms(view, tagOffsets) {
  const space = SPACES[readSignature(view, 16)];
  const readCurveTag = (name) => readCurve(view, tagOffsets.get(name)).evaluate;
  if (space && tagOffsets.has('A2B0')) {
    return createTableProfile(view, space, tagOffsets);
  }
  if (space === 'gray' && tagOffsets.has('kTRC')) {
    const curve = readCurveTag('kTRC');
    return createGrayProfile(curve, invertCurve(curve));
  }
  if (space === 'rgb' && tagOffsets.has('rXYZ')) {
    const columns = ['rXYZ', 'gXYZ', 'bXYZ'].map((name) =>
      readFixedNumbers(view, tagOffsets.get(name) + 8, 3),
    );
    const matrix = createRange(0, 3).flatMap((row) =>
      columns.map((column) => column[row]),
    );
    const curves = ['rTRC', 'gTRC', 'bTRC'].map(readCurveTag);
    return createMatrixProfile(matrix, curves, curves.map(invertCurve));
  }
  throw new CorruptFileError(
    `ICC profile for "${readSignature(view, 16)}" has no supported transform`,
  );
}

/** Parses an RGB, gray or CMYK profile of ICC version 2 or 4. */
export function parseIccProfile(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const tagOffsets = readTagOffsets(view);
    return {
      ...readTransforms(view, tagOffsets),
      bytes,
      description: tagOffsets.has('desc')
        ? readDescription(view, tagOffsets.get('desc'))
        : '',
    };
  } catch (error) {
    // An offset or count in a damaged profile makes the DataView throw.
    throw error instanceof CorruptFileError
      ? error
      : new CorruptFileError(`ICC profile is invalid: ${error.message}`);
  }
}

export const SRGB_PROFILE = createMatrixProfile(
  SRGB_TO_XYZ,
  new Array(3).fill(decodeSrgb),
  new Array(3).fill(encodeSrgb),
);

export const GRAY_PROFILE = createGrayProfile(decodeSrgb, encodeSrgb);

/** Its components are L, a and b in their usual ranges, not 0…1. */
export const LAB_PROFILE = {
  space: 'lab',
  convertToXyz: convertLabToXyz,
  convertFromXyz: convertXyzToLab,
};

/** Returns the function from sRGB to sRGB of an RGB device link or an abstract Lab profile, or null for another kind. */
export function parseLinkProfile(bytes) {
  const view = createDataView(bytes);
  const tableOffset = readTagOffsets(view).get('A2B0');
  const spaces = readSignature(view, 16) + readSignature(view, 20);
  if (!tableOffset || !['RGB RGB ', 'Lab Lab '].includes(spaces)) return null;
  const {evaluate, labScale} = readLookupTable(view, tableOffset);
  if (spaces === 'RGB RGB ') return evaluate;
  return (rgb) => {
    const lab = convertXyzToLab(SRGB_PROFILE.convertToXyz(rgb));
    return SRGB_PROFILE.convertFromXyz(
      convertLabToXyz(decodeLab(evaluate(encodeLab(lab, labScale)), labScale)),
    );
  };
}
