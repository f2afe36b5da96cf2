import {applyMatrix3, invertMatrix3} from './color-spaces';

// A `neutral` is the red, green and blue that a camera records for white.

export const TEMPERATURE_RANGE = {min: 2000, max: 15000};
export const D65_WHITE = [0.9505, 1, 1.089];

const LINEAR_SRGB_TO_D65_XYZ = [
  0.4124, 0.3576, 0.1805, 0.2126, 0.7152, 0.0722, 0.0193, 0.1192, 0.9505,
];
// One unit of tint is this distance from the black-body line in CIE 1960 uv, as in Adobe's programs.
const TINT_DISTANCE = 1 / 3000;

/** Krystek's approximation of the black-body line. */
function getBlackBodyPoint(kelvin) {
  return {
    u:
      (0.860117757 + 1.54118254e-4 * kelvin + 1.28641212e-7 * kelvin ** 2) /
      (1 + 8.42420235e-4 * kelvin + 7.08145163e-7 * kelvin ** 2),
    v:
      (0.317398726 + 4.22806245e-5 * kelvin + 4.20481691e-8 * kelvin ** 2) /
      (1 - 2.89741816e-5 * kelvin + 1.61456053e-7 * kelvin ** 2),
  };
}

/** Returns the unit vector across the black-body line, towards green. */
function getTintDirection(kelvin) {
  const [first, second] = [kelvin, kelvin + 1].map(getBlackBodyPoint);
  const length = Math.hypot(second.u - first.u, second.v - first.v);
  return {u: (second.v - first.v) / length, v: (first.u - second.u) / length};
}

export function convertTemperatureToNeutral(xyzToCamera, {temperature, tint}) {
  const point = getBlackBodyPoint(temperature);
  const direction = getTintDirection(temperature);
  const [u, v] = ['u', 'v'].map(
    (axis) => point[axis] + direction[axis] * tint * TINT_DISTANCE,
  );
  return applyMatrix3(xyzToCamera, [
    (1.5 * u) / v,
    1,
    (4 - u - 10 * v) / (2 * v),
  ]).map((value) => Math.max(0.02, value));
}

/** Returns `{temperature, tint}`. */
export function convertNeutralToTemperature(xyzToCamera, neutral) {
  const [x, y, z] = applyMatrix3(invertMatrix3(xyzToCamera), neutral);
  const [u, v] = [4 * x, 6 * y].map((value) => value / (x + 15 * y + 3 * z));
  const getOffset = (kelvin) => ({
    u: u - getBlackBodyPoint(kelvin).u,
    v: v - getBlackBodyPoint(kelvin).v,
  });
  let {min, max} = TEMPERATURE_RANGE;
  while (max - min > 0.5) {
    const middle = (min + max) / 2;
    const isHotter =
      getOffset(middle).v * getTintDirection(middle).u >
      getOffset(middle).u * getTintDirection(middle).v;
    [min, max] = isHotter ? [middle, max] : [min, middle];
  }
  const distance =
    getOffset(min).u * getTintDirection(min).u +
    getOffset(min).v * getTintDirection(min).v;
  return {temperature: Math.round(min), tint: distance / TINT_DISTANCE};
}

/** Returns the matrix from white-balanced camera colors to linear sRGB. It keeps white. */
export function getCameraToSrgb(xyzToCamera) {
  const srgbToCamera = [0, 3, 6].flatMap((rowStart) => {
    const row = [0, 1, 2].map((column) =>
      [0, 1, 2].reduce(
        (sum, index) =>
          sum +
          xyzToCamera[rowStart + index] *
            LINEAR_SRGB_TO_D65_XYZ[3 * index + column],
        0,
      ),
    );
    return row.map((value) => value / (row[0] + row[1] + row[2]));
  });
  return invertMatrix3(srgbToCamera);
}
