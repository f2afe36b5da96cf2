import {createParameter} from '../adjustments/parameters';

export const highPass = {
  label: 'High pass',
  icon: 'sine-wave',
  parameters: [
    createParameter('radius', 'Radius', {
      min: 0.3,
      max: 40,
      step: 0.1,
      exponent: 2.5,
      unit: ' px',
      isLength: true,
      defaultValue: 2,
    }),
  ],
  getBlurSigma: ({radius}) => radius,
  source: `
float4 filterPixel(float3 color, float alpha, float2 position) {
  return float4(color - getStraightColor(neighbors.eval(position)) + 128.0 / 255, 1) * alpha;
}`,
};
