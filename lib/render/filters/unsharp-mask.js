import {createParameter} from '../adjustments/parameters';

export const unsharpMask = {
  label: 'Unsharp mask',
  icon: 'triangle-outline',
  parameters: [
    createParameter('amount', 'Amount', {
      min: 0,
      max: 500,
      unit: '%',
      defaultValue: 100,
    }),
    createParameter('radius', 'Radius', {
      min: 0.3,
      max: 100,
      step: 0.1,
      exponent: 3,
      unit: ' px',
      defaultValue: 1.5,
    }),
    createParameter('threshold', 'Threshold', {min: 0, max: 255, exponent: 2}),
  ],
  getBlurSigma: ({radius}) => radius,
  source: `
uniform float amount;
uniform float threshold;
float4 filterPixel(float3 color, float alpha, float2 position) {
  float3 detail = color - getStraightColor(neighbors.eval(position));
  return float4(color + amount * sign(detail) * max(abs(detail) - threshold, 0), 1) * alpha;
}`,
  getUniforms: ({amount, threshold}) => [amount / 100, threshold / 255],
};
