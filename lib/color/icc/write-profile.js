import {concatenateBytes} from '../../runtime';
import {D50_WHITE, SRGB_TO_XYZ} from '../color-spaces';

const HEADER_BYTE_SIZE = 128;
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const BRADFORD_D65_TO_D50 = [
  1.047882, 0.022919, -0.050217, 0.029587, 0.990479, -0.017075, -0.009247,
  0.015075, 0.751678,
];

function encodeSignature(text) {
  return [...text].map((character) => character.charCodeAt(0));
}

function encodeIntegers(...values) {
  return values.flatMap((value) =>
    [24, 16, 8, 0].map((shift) => (value >> shift) & 255),
  );
}

function encodeFixedNumbers(values) {
  return encodeIntegers(...values.map((value) => Math.round(value * 65536)));
}

/** Returns a tag's type signature, reserved bytes and content, padded to a multiple of 4 bytes. */
function encodeTag(type, content) {
  const padding = new Array(-content.length & 3).fill(0);
  return [...encodeSignature(type), 0, 0, 0, 0, ...content, ...padding];
}

function encodeTextTag(text) {
  return encodeTag('mluc', [
    ...encodeIntegers(1, 12),
    ...encodeSignature('enUS'),
    ...encodeIntegers(2 * text.length, 28),
    ...encodeSignature(text).flatMap((code) => [0, code]),
  ]);
}

function encodeHeader(byteSize, signatures) {
  const header = new Uint8Array(HEADER_BYTE_SIZE);
  header.set(encodeIntegers(byteSize, 0, 0x04000000));
  header.set(encodeSignature(signatures), 12);
  header.set(encodeIntegers((2026 << 16) | 1, 1 << 16), 24);
  header.set(encodeSignature('acsp'), 36);
  header.set(encodeFixedNumbers(D50_WHITE), 68);
  return header;
}

/** `signatures` holds the profile class, its color space and its connection space. A tag is `[name, bytes]`. */
function encodeProfile(signatures, tags) {
  let offset = HEADER_BYTE_SIZE + 4 + 12 * tags.length;
  const tagTable = tags.flatMap(([name, bytes]) => {
    offset += bytes.length;
    return [
      ...encodeSignature(name),
      ...encodeIntegers(offset - bytes.length, bytes.length),
    ];
  });
  return concatenateBytes([
    encodeHeader(offset, signatures),
    encodeIntegers(tags.length),
    tagTable,
    ...tags.map(([, bytes]) => bytes),
  ]);
}

/**
 * Returns the bytes of an ICC 4 display profile with a D65 white. `curve` is `[gamma]` or the five
 * parameters of an sRGB-like curve. Without `matrix`, from linear RGB to XYZ, it is a gray profile.
 */
export function writeDisplayProfile({description, matrix, curve = SRGB_CURVE}) {
  const curveTag = encodeTag('para', [
    ...encodeIntegers(curve.length === 1 ? 0 : 3 << 16),
    ...encodeFixedNumbers(curve),
  ]);
  const encodeColorant = (column) =>
    encodeTag(
      'XYZ ',
      encodeFixedNumbers([0, 3, 6].map((offset) => matrix[offset + column])),
    );
  const tags = [
    ['desc', encodeTextTag(description)],
    ['cprt', encodeTextTag('No copyright, use freely')],
    ['wtpt', encodeTag('XYZ ', encodeFixedNumbers(D50_WHITE))],
    ['chad', encodeTag('sf32', encodeFixedNumbers(BRADFORD_D65_TO_D50))],
    ...(matrix
      ? [...'rgb'].flatMap((channel, column) => [
          [`${channel}XYZ`, encodeColorant(column)],
          [`${channel}TRC`, curveTag],
        ])
      : [['kTRC', curveTag]]),
  ];
  return encodeProfile(`mntr${matrix ? 'RGB ' : 'GRAY'}XYZ `, tags);
}

/** Returns the bytes of a device link from RGB to RGB. `table` has the RGB bytes of each grid node, with blue changing fastest. */
export function writeLinkProfile({description, gridSize, table}) {
  const linearCurves = [0, 1, 2].flatMap(() =>
    encodeTag('curv', encodeIntegers(0)),
  );
  const getOffset = (elementIndex) => 32 + elementIndex * linearCurves.length;
  const lookupTable = concatenateBytes([
    [3, 3, 0, 0],
    // The offsets of the output curves, matrix, middle curves, grid and input curves.
    encodeIntegers(getOffset(0), 0, 0, getOffset(2), getOffset(1)),
    linearCurves,
    linearCurves,
    new Uint8Array(16).fill(gridSize, 0, 3),
    [Uint8Array.BYTES_PER_ELEMENT, 0, 0, 0],
    table,
  ]);
  return encodeProfile('linkRGB RGB ', [
    ['desc', encodeTextTag(description)],
    ['cprt', encodeTextTag('')],
    ['pseq', encodeTag('pseq', encodeIntegers(0))],
    ['A2B0', encodeTag('mAB ', lookupTable)],
  ]);
}

/** The RGB spaces that an image can be exported in, as arguments of writeDisplayProfile. */
export const RGB_SPACES = {
  srgb: {description: 'sRGB', matrix: SRGB_TO_XYZ},
  displayP3: {
    description: 'Display P3',
    matrix: [
      0.515121, 0.291977, 0.157104, 0.241196, 0.692245, 0.066574, -0.001053,
      0.041885, 0.784073,
    ],
  },
  adobeRgb: {
    description: 'Adobe RGB compatible',
    matrix: [
      0.609741, 0.205276, 0.149185, 0.311111, 0.625671, 0.063217, 0.01947,
      0.060867, 0.744568,
    ],
    curve: [563 / 256],
  },
};
