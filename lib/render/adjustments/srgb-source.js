/** SkSL for the sRGB transfer function. */
export const SRGB_SOURCE = `
float3 decodeSrgb(float3 c) {
  return mix(c / 12.92, pow((c + 0.055) / 1.055, float3(2.4)), step(0.04045, c));
}
float3 encodeSrgb(float3 linearColor) {
  float3 c = saturate(linearColor);
  return mix(c * 12.92, 1.055 * pow(c, float3(1.0 / 2.4)) - 0.055, step(0.0031308, c));
}`;

/** SkSL matrices are column-major, so `vector * matrix` applies a row-major one. */
export function formatMatrix(matrix) {
  return `float3x3(${matrix.map((value) => value.toFixed(7)).join(', ')})`;
}
