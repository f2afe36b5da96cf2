import {createParameter} from '../adjustments/parameters';

export const grain = {
  label: 'Grain',
  icon: 'grain',
  parameters: [
    createParameter('amount', 'Amount', {min: 0, defaultValue: 30}),
    createParameter('size', 'Size', {
      min: 1,
      max: 20,
      step: 0.1,
      exponent: 2,
      unit: ' px',
      defaultValue: 2,
    }),
  ],
  source: `
uniform float amplitude;
uniform float size;
float4 filterPixel(float3 color, float alpha, float2 position) {
  float2 cell = getLayerPosition(position) / size - 0.5;
  float2 ratio = fract(cell);
  float noise = mix(
    mix(getPixelNoise(cell), getPixelNoise(cell + float2(1, 0)), ratio.x),
    mix(getPixelNoise(cell + float2(0, 1)), getPixelNoise(cell + 1), ratio.x),
    ratio.y);
  float light = getLuminosity(color);
  return float4(color + amplitude * (noise - 0.5) * (0.3 + 2.8 * light * (1 - light)), 1) * alpha;
}`,
  // Grains that are smaller than a pixel average out, as they do in a reduced export.
  getUniforms: ({amount, size}, {scale}) => [
    (amount / 150) * Math.min(1, size * scale),
    size,
  ],
};
