import {clampNumber} from '../geometry';

export const D50_WHITE = [0.9642, 1, 0.8249];

/** Linear sRGB to XYZ, adapted to D50. Row-major. */
export const SRGB_TO_XYZ = [
  0.436035, 0.385117, 0.143051, 0.222488, 0.716905, 0.060607, 0.013916,
  0.097076, 0.713913,
];

const LAB_THRESHOLD = 6 / 29;

export function decodeSrgb(value) {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

export function encodeSrgb(linearValue) {
  const value = clampNumber(linearValue, 0, 1);
  return value <= 0.0031308
    ? value * 12.92
    : 1.055 * value ** (1 / 2.4) - 0.055;
}

export function applyMatrix3(m, v) {
  return [
    m[0] * v[0] + m[1] * v[1] + m[2] * v[2],
    m[3] * v[0] + m[4] * v[1] + m[5] * v[2],
    m[6] * v[0] + m[7] * v[1] + m[8] * v[2],
  ];
}

export function invertMatrix3([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

export function convertLabToXyz(lab) {
  const y = (lab[0] + 16) / 116;
  return [y + lab[1] / 500, y, y - lab[2] / 200].map(
    (value, index) =>
      D50_WHITE[index] *
      (value > LAB_THRESHOLD
        ? value ** 3
        : 3 * LAB_THRESHOLD ** 2 * (value - 4 / 29)),
  );
}

export function convertXyzToLab(xyz) {
  const roots = xyz.map((value, index) => {
    const ratio = value / D50_WHITE[index];
    return ratio > LAB_THRESHOLD ** 3
      ? Math.cbrt(ratio)
      : ratio / (3 * LAB_THRESHOLD ** 2) + 4 / 29;
  });
  return [
    116 * roots[1] - 16,
    500 * (roots[0] - roots[1]),
    200 * (roots[1] - roots[2]),
  ];
}
