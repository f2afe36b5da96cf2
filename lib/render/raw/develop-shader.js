import {convertTemperatureToNeutral, getCameraToSrgb} from '../../color';
import {SRGB_SOURCE} from '../adjustments/srgb-source';

// A camera exposes middle gray about this far below its value in a finished photo.
const BASE_GAIN = 2.6;
const BASE_CONTRAST = 0.5;

// Both define `readCamera`, which returns white-balanced camera colors at a position in photo pixels.
const AVERAGE_SOURCE = `
float3 readCamera(float2 position) {
  float4 texel = sensor.eval(position);
  return float3(texel.r, (texel.g + texel.b) / 2, texel.a) * balance;
}`;

// The gradient-corrected interpolation of Malvar, He and Cutler, with green taken along edges.
// Each 2 × 2 group is mirrored so that the position of the current pixel comes first.
const DEMOSAIC_SOURCE = `
float4 readGroup(float2 position, float2 site) {
  float4 group = sensor.eval(position) * balance.rggb;
  group = mix(group, group.yxwz, site.x);
  return mix(group, group.zwxy, site.y);
}
float3 readCamera(float2 position) {
  float2 center = floor(position / 2) * 2 + 1;
  float2 parity = step(center, position);
  float2 site = abs(parity - redOffset);
  float2 ahead = 2 - 4 * parity;
  float4 group = readGroup(center, site);
  float4 left = readGroup(center - float2(ahead.x, 0), site);
  float4 above = readGroup(center - float2(0, ahead.y), site);
  float2 near = float2(left.y + group.y, above.z + group.z) / 2;
  float2 bend = 2 * group.x - float2(
    left.x + readGroup(center + float2(ahead.x, 0), site).x,
    above.x + readGroup(center + float2(0, ahead.y), site).x);
  float diagonal = (group.w + left.w + above.w + readGroup(center - ahead, site).w) / 4;

  float2 change = abs(float2(left.y - group.y, above.z - group.z)) + abs(bend) + 0.0001;
  float green = dot(near + bend / 4, change.yx * change.yx) / dot(change, change);
  float3 atRed = float3(group.x, green, diagonal + 3 * (bend.x + bend.y) / 16);
  float2 others = near + bend / 8 - bend.yx / 16 + (group.x - diagonal) / 2;
  float3 color = mix(atRed, float3(others.x, group.x, others.y), abs(site.x - site.y));
  return max(mix(color, color.bgr, site.y), 0);
}`;

// A saturated channel is at least as bright as the other two. With two saturated, the color is unknown.
// The conditions only skip stages that would change nothing.
const DEVELOP_SOURCE = `
float3 recoverHighlights(float3 color) {
  float3 saturation = smoothstep(0.88, 0.98, color / balance);
  float3 c = mix(color, max(color, (color.gbr + color.brg) / 2), saturation);
  float3 pairs = min(saturation, saturation.gbr);
  return mix(c, float3(max(c.r, max(c.g, c.b))), max(pairs.r, max(pairs.g, pairs.b)));
}
float3 finishColor(float3 color) {
  float3 dark = (1 - color) * (1 - color);
  float3 c = color + whites * color * color * color + blacks * dark * dark;
  float high = max(c.r, max(c.g, c.b));
  c += (c - dot(c, float3(0.3, 0.59, 0.11))) * vibrance * (1 - high + min(c.r, min(c.g, c.b)));
  c = mix(c, float3(1, 0, 0), showsClipping * step(0.997, high));
  return mix(c, float3(0, 0.3, 1), showsClipping * step(high, 0.005));
}
half4 main(float2 position) {
  float3 c = readCamera(position);
  if (any(greaterThan(c, 0.88 * balance))) c = recoverHighlights(c);
  c = max(applyShading(c, position) * cameraToSrgb, 0) * gain;
  if (vignetting != 0) c *= exp2(vignetting * dot(position - halfSize, position - halfSize));
  if (float2(shadows, highlights) != float2(0)) {
    float light = dot(c, float3(0.2126, 0.7152, 0.0722));
    c *= exp2(shadows / (1 + light * 10) + highlights * light * light / (light * light + 1));
  }
  c = encodeSrgb(c * (1 + c * shoulder) / (1 + c));
  c += contrast * c * (1 - c) * (2 * c - 1);
  if (float4(whites, blacks, vibrance, showsClipping) != float4(0)) c = finishColor(c);
  return half4(saturate(c), 1);
}`;

const SHADING_SOURCE = `
uniform shader gainMap;
float3 applyShading(float3 color, float2 position) { return color * gainMap.eval(position).rga; }`;

/** Returns SkSL from sensor data to sRGB. It keeps floating-point precision up to its result. */
export function getDevelopSource({isDemosaiced, hasGainMap}) {
  return `
uniform shader sensor;
uniform float3x3 cameraToSrgb;
uniform float3 balance;
uniform float2 redOffset;
uniform float2 halfSize;
uniform float gain;
uniform float shoulder;
uniform float vignetting;
uniform float shadows;
uniform float highlights;
uniform float contrast;
uniform float whites;
uniform float blacks;
uniform float vibrance;
uniform float showsClipping;
${hasGainMap ? SHADING_SOURCE : 'float3 applyShading(float3 color, float2 position) { return color; }'}
${SRGB_SOURCE}
${isDemosaiced ? DEMOSAIC_SOURCE : AVERAGE_SOURCE}
${DEVELOP_SOURCE}`;
}

export function getDevelopUniforms(sensor, settings, {showsClipping}) {
  const {xyzToCamera, width, height} = sensor;
  const neutral = settings.whiteBalance
    ? convertTemperatureToNeutral(xyzToCamera, settings.whiteBalance)
    : sensor.neutral;
  const balance = neutral.map((value) => Math.max(...neutral) / value);
  // At 0 EV the sensor's white level maps to white.
  const whitePoint = BASE_GAIN * 2 ** sensor.baselineExposure;
  return [
    ...getCameraToSrgb(xyzToCamera),
    ...balance,
    ...(sensor.redOffset ?? [0, 0]),
    width / 2,
    height / 2,
    whitePoint * 2 ** settings.exposure,
    1 / whitePoint ** 2,
    settings.vignetting / 50 / ((width / 2) ** 2 + (height / 2) ** 2),
    settings.shadows / 50,
    settings.highlights / 60,
    BASE_CONTRAST + settings.contrast / 150,
    settings.whites / 500,
    settings.blacks / 800,
    settings.vibrance / 100,
    Number(showsClipping),
  ];
}
