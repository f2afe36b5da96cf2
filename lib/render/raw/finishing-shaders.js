// These run on the developed image, whose pixels are the coordinates of their shaders.

// Four taps between pixels cover 3 × 3, for smoothing and sharpening. Four wider ones average color.
export const DETAIL_SOURCE = `
uniform shader image;
uniform float2 inverseRanges;
uniform float sharpening;
uniform float colorRadius;
const float3 LUMINOSITY = float3(0.3, 0.59, 0.11);
half4 main(float2 position) {
  float3 color = image.eval(position).rgb;
  float4 steps = float4(
    dot(image.eval(position + float2(0.9, 0.4)).rgb, LUMINOSITY),
    dot(image.eval(position + float2(-0.4, 0.9)).rgb, LUMINOSITY),
    dot(image.eval(position + float2(-0.9, -0.4)).rgb, LUMINOSITY),
    dot(image.eval(position + float2(0.4, -0.9)).rgb, LUMINOSITY)) - dot(color, LUMINOSITY);
  float smoothed = dot(steps, max(0.24 - abs(steps) * inverseRanges.x, 0));
  float detail = smoothed - dot(steps, float4(0.24));

  float2 across = float2(colorRadius, -colorRadius);
  float3 shift = (image.eval(position + colorRadius).rgb + image.eval(position - colorRadius).rgb
    + image.eval(position + across).rgb + image.eval(position - across).rgb) / 4 - color;
  shift = (shift - dot(shift, LUMINOSITY)) * max(1 - dot(shift, shift) * inverseRanges.y, 0);
  return half4(saturate(color + shift + smoothed + sharpening * detail / (1 + 10 * abs(detail))), 1);
}`;

/** Returns null where the result would not differ. At a `scale` below 1, averaging has already hidden most detail. */
export function getDetailUniforms(
  {sharpening, luminanceNoise, colorNoise},
  scale,
) {
  if (scale < 0.35 || sharpening + luminanceNoise + colorNoise === 0)
    return null;
  const getInverseRange = (amount) => 1 / (0.0001 + (amount / 200) * scale);
  return [
    0.24 * getInverseRange(luminanceNoise),
    getInverseRange(colorNoise) ** 2,
    (sharpening / 30) * scale ** 2,
    Math.floor((1 + colorNoise / 40) * scale) + 0.5,
  ];
}

export const LENS_SOURCE = `
uniform shader image;
uniform float2 halfSize;
uniform float2 distortion;
uniform float2 fringes;
half4 main(float2 position) {
  float2 offset = position - halfSize;
  offset *= distortion.x + distortion.y * dot(offset, offset) / dot(halfSize, halfSize);
  return half4(image.eval(halfSize + offset * fringes.x).r, image.eval(halfSize + offset).g, image.eval(halfSize + offset * fringes.y).b, 1);
}`;

/**
 * Returns `{distortion, fringes}`, or null without lens corrections. A point at the relative radius
 * r shows the one at r · (distortion[0] + distortion[1] · r²), which never leaves the photo.
 */
export function getLensCorrection(
  {width, height},
  {distortion, redFringe, blueFringe},
) {
  if (distortion === 0 && redFringe === 0 && blueFringe === 0) return null;
  const curvature = -distortion / 700;
  const widestRadius =
    curvature > 0 ? 1 : Math.min(width, height) / Math.hypot(width, height);
  const zoom = 1 / (1 + curvature * widestRadius ** 2);
  return {
    distortion: [zoom, zoom * curvature],
    fringes: [1 + redFringe / 50000, 1 + blueFringe / 50000],
  };
}

/** Returns the point of the sensor that a corrected photo shows at `point`. */
export function findSensorPoint({width, height}, correction, {x, y}) {
  if (!correction) return {x, y};
  const [offsetX, offsetY] = [x - width / 2, y - height / 2];
  const factor =
    correction.distortion[0] +
    (correction.distortion[1] * 4 * (offsetX ** 2 + offsetY ** 2)) /
      (width ** 2 + height ** 2);
  return {x: width / 2 + offsetX * factor, y: height / 2 + offsetY * factor};
}
