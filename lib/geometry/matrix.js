/**
 * An affine matrix [a, b, c, d, e, f], as in SVG and PDF: x' = ax + cy + e, y' = bx + dy + f.
 * @typedef {number[]} Matrix
 */

export const IDENTITY_MATRIX = Object.freeze([1, 0, 0, 1, 0, 0]);

export function createTranslation(x, y) {
  return [1, 0, 0, 1, x, y];
}

export function createScale(scaleX, scaleY = scaleX) {
  return [scaleX, 0, 0, scaleY, 0, 0];
}

export function createRotation(radians) {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [cosine, sine, -sine, cosine, 0, 0];
}

// These functions run per layer and per frame. They index the matrix, because array
// destructuring goes through the iterator protocol, which is slow without a JIT.

export function isIdentityMatrix(m) {
  return (
    m[0] === 1 &&
    m[1] === 0 &&
    m[2] === 0 &&
    m[3] === 1 &&
    m[4] === 0 &&
    m[5] === 0
  );
}

function multiplyPair(m, n) {
  return [
    m[0] * n[0] + m[2] * n[1],
    m[1] * n[0] + m[3] * n[1],
    m[0] * n[2] + m[2] * n[3],
    m[1] * n[2] + m[3] * n[3],
    m[0] * n[4] + m[2] * n[5] + m[4],
    m[1] * n[4] + m[3] * n[5] + m[5],
  ];
}

/** Returns the product of `matrices`. The last one is applied to a point first. */
export function multiplyMatrices(...matrices) {
  return matrices.reduce(multiplyPair);
}

export function getDeterminant(m) {
  return m[0] * m[3] - m[1] * m[2];
}

/** The result is not finite when the determinant is 0. */
export function invertMatrix(m) {
  const determinant = getDeterminant(m);
  return [
    m[3] / determinant,
    -m[1] / determinant,
    -m[2] / determinant,
    m[0] / determinant,
    (m[2] * m[5] - m[3] * m[4]) / determinant,
    (m[1] * m[4] - m[0] * m[5]) / determinant,
  ];
}

export function transformPoint(m, {x, y}) {
  return {x: m[0] * x + m[2] * y + m[4], y: m[1] * x + m[3] * y + m[5]};
}

/** Returns the larger of the scale factors along the x and y axes. */
export function getMatrixScale(m) {
  return Math.max(Math.hypot(m[0], m[1]), Math.hypot(m[2], m[3]));
}

/** Returns `matrix` with `pivot` as its origin. */
export function applyAboutPivot(matrix, pivot) {
  return multiplyMatrices(
    createTranslation(pivot.x, pivot.y),
    matrix,
    createTranslation(-pivot.x, -pivot.y),
  );
}
