import {
  D50_WHITE,
  SRGB_TO_XYZ,
  applyMatrix3,
  invertMatrix3,
  writeDisplayProfile,
} from '../../../../color';

const XYZ_TO_BRADFORD_CONES = [
  0.8951, 0.2664, -0.1614, -0.7502, 1.7135, 0.0367, 0.0389, -0.0685, 1.0296,
];
const SRGB_GAMMA = 2.2;
const SRGB_TOLERANCE = 0.03;

/** Returns an ICC profile for the dictionary of a CalRGB space, or null if it only approximates sRGB or has no primaries. */
export function createCalibratedProfile(dictionary) {
  const primaries = dictionary.getNumbers('Matrix', 9);
  const whitePoint = dictionary.getNumbers('WhitePoint', 3);
  if (!primaries || !whitePoint) return null;
  const [gamma] = dictionary.getNumbers('Gamma') ?? [1];
  const getCones = (xyz) => applyMatrix3(XYZ_TO_BRADFORD_CONES, xyz);
  const gains = getCones(D50_WHITE).map(
    (cone, index) => cone / getCones(whitePoint)[index],
  );
  const columns = [0, 3, 6].map((start) =>
    applyMatrix3(
      invertMatrix3(XYZ_TO_BRADFORD_CONES),
      getCones(primaries.slice(start)).map(
        (cone, index) => cone * gains[index],
      ),
    ),
  );
  const matrix = [0, 1, 2].flatMap((row) =>
    columns.map((column) => column[row]),
  );
  const isSrgb = [
    gamma - SRGB_GAMMA,
    ...matrix.map((value, index) => value - SRGB_TO_XYZ[index]),
  ].every((difference) => Math.abs(difference) < SRGB_TOLERANCE);
  return isSrgb
    ? null
    : writeDisplayProfile({
        description: 'Calibrated RGB',
        matrix,
        curve: [gamma],
      });
}
