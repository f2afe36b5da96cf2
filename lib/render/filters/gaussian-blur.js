import {createParameter} from '../adjustments/parameters';

export const gaussianBlur = {
  label: 'Gaussian blur',
  icon: 'blur',
  parameters: [
    createParameter('radius', 'Radius', {
      min: 0,
      max: 50,
      step: 0.1,
      exponent: 2.5,
      unit: ' px',
      isLength: true,
      defaultValue: 4,
    }),
  ],
  getBlurSigma: ({radius}) => radius,
  source:
    'float4 filterPixel(float3 color, float alpha, float2 position) { return neighbors.eval(position); }',
};
