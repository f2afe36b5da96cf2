import {createParameter} from '../adjustments/parameters';

export const noiseReduction = {
  label: 'Noise reduction',
  icon: 'blur-off',
  parameters: [
    createParameter('luminance', 'Luminance', {min: 0, defaultValue: 30}),
    createParameter('color', 'Color', {min: 0, defaultValue: 50}),
    createParameter('radius', 'Radius', {
      min: 1,
      max: 6,
      step: 0.1,
      unit: ' px',
      defaultValue: 3,
    }),
  ],
  getMargin: ({radius}) => radius + 2,
  // A bilateral filter, with one range for luminosity and another for color.
  source: `
uniform float2 rangeWeights;
uniform float tapDistance;
float4 filterPixel(float3 color, float alpha, float2 position) {
  float light = getLuminosity(color);
  float4 sum = float4(0);
  float2 weightSum = float2(0.00001);
  for (float y = -2; y <= 2; y++) {
    for (float x = -2; x <= 2; x++) {
      float4 tap = neighbors.eval(position + tapDistance * float2(x, y));
      float3 difference = getStraightColor(tap) - color;
      float lightDifference = getLuminosity(difference);
      float2 distances = float2(lightDifference * lightDifference, dot(difference, difference) / 3);
      float2 weights = tap.a * exp(-(x * x + y * y) / 8 - rangeWeights * distances);
      sum += float4((difference - lightDifference) * weights.y, lightDifference * weights.x);
      weightSum += weights;
    }
  }
  return float4(color + sum.rgb / weightSum.y + sum.a / weightSum.x, 1) * alpha;
}`,
  getUniforms: ({luminance, color, radius}, {scale}) => [
    ...[luminance, color].map((amount) => 0.5 / (0.0001 + amount / 500) ** 2),
    (radius * scale) / 2,
  ],
};
