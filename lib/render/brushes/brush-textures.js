import {createBounds} from '../../geometry';
import {drawRasterImage, fillBounds} from '../skia';

export const TIP_PADDING = 1;

const PAPER_SIZE = 256;

// Value noise that repeats after `period` cells.
const NOISE_SOURCE = `
float getHash(float2 cell) {
  float3 mixed = fract(cell.xyx * 0.1031 + 0.173);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}
float getNoise(float2 position, float period) {
  float2 low = mod(floor(position), period);
  float2 high = mod(low + 1, period);
  float2 ratio = smoothstep(0, 1, fract(position));
  return mix(
    mix(getHash(low), getHash(float2(high.x, low.y)), ratio.x),
    mix(getHash(float2(low.x, high.y)), getHash(high), ratio.x),
    ratio.y);
}`;

// `unit` is the position in a tip of radius 1. Each sets its `radius` there and its `density`.
const TIP_SOURCES = {
  round: '',
  chisel: 'radius = pow(pow(abs(unit.x), 6) + pow(abs(unit.y), 6), 1.0 / 6);',
  rough: `
    radius *= 1 + 0.4 * getNoise(unit * 2.5, 64);
    density = 0.45 + 0.55 * smoothstep(0.25, 0.65, getNoise(unit * 5 + 9, 64));`,
  bristle: `
    density = pow(smoothstep(0.15, 0.85, getNoise(float2(3, unit.y * 11), 64)), 2) * (1 - 0.6 * unit.y * unit.y);`,
  spray: `
    float2 cell = floor(unit * 22);
    float dotSize = 0.2 + 0.3 * getHash(cell + 40);
    float dotDistance = length(fract(unit * 22) - 0.5);
    density = step(getHash(cell + 90), 0.8 * exp(-5.5 * radius * radius))
      * saturate((dotSize - dotDistance) * diameter / 44 + 0.5);`,
  side: 'density = 1 - 0.85 * smoothstep(-0.8, 1, unit.x);',
};

function createTipSource(tip) {
  return `
uniform float diameter;
uniform float hardness;
uniform float roundness;
${NOISE_SOURCE}
half4 main(float2 position) {
  float2 radii = max(float2(1, roundness) * diameter / 2, 0.75);
  float2 unit = (position - ${TIP_PADDING} - diameter / 2) / radii;
  float radius = length(unit);
  float density = 1;
  ${TIP_SOURCES[tip]}
  float radiusPerPixel = length(normalize(unit) / radii);
  // Overlapping dabs add up along the edge, so its anti-aliasing ramp is squared.
  float edge = pow(saturate((1 - radius) / radiusPerPixel + 0.5), 2);
  return half4(density * edge * (1 - smoothstep(hardness, 1 + radiusPerPixel, radius) * step(hardness, 0.99)));
}`;
}

// The depth of the paper's texture is in the green channel.
const PAPER_SOURCE = `
${NOISE_SOURCE}
half4 main(float2 position) {
  float depth = 0.5 * getNoise(position / 2, ${PAPER_SIZE / 2})
    + 0.22 * getHash(floor(position))
    + 0.2 * getNoise(position / 4 + 17, ${PAPER_SIZE / 4})
    + 0.08 * getNoise(position / 16 + 5, ${PAPER_SIZE / 16});
  return half4(0, saturate(depth * 2.1 - 0.55), 0, 1);
}`;

function getTexture(context, {name, size, uniforms, getSource}) {
  const key = `brush/${name}/${uniforms}`;
  if (!context.imageCache.has(key)) {
    const shader = context
      .getRuntimeEffect(`brush/${name}`, getSource)
      .makeShader(uniforms);
    const image = drawRasterImage(
      context.graphics,
      {width: size, height: size},
      (canvas) =>
        fillBounds(context.Skia, canvas, createBounds(0, 0, size, size), {
          shader,
        }),
    );
    shader.dispose();
    context.imageCache.set(key, {image});
  }
  return context.imageCache.get(key).image;
}

/** Returns a white image of a tip, with TIP_PADDING around it. The context owns it. */
export function getTipImage(context, {tip, hardness, roundness}, diameter) {
  return getTexture(context, {
    name: tip,
    size: diameter + 2 * TIP_PADDING,
    uniforms: [diameter, hardness, roundness],
    getSource: () => createTipSource(tip),
  });
}

/** Returns a repeating image of paper grain. The context owns it. */
export function getPaperImage(context) {
  return getTexture(context, {
    name: 'paper',
    size: PAPER_SIZE,
    uniforms: [],
    getSource: () => PAPER_SOURCE,
  });
}
