import {createParameter} from '../adjustments/parameters';

export const clarity = {
  label: 'Clarity',
  icon: 'diamond-stone',
  parameters: [
    createParameter('amount', 'Amount', {defaultValue: 40}),
    createParameter('radius', 'Radius', {
      min: 2,
      max: 30,
      unit: ' px',
      isLength: true,
      defaultValue: 10,
    }),
  ],
  getBlurSigma: ({radius}) => radius,
  // It changes local contrast in the midtones, and less at strong edges, where it would draw halos.
  source: `
uniform float amount;
float4 filterPixel(float3 color, float alpha, float2 position) {
  float light = getLuminosity(color);
  float detail = light - getLuminosity(getStraightColor(neighbors.eval(position)));
  float change = 8 * amount * light * (1 - light) * detail / (1 + 6 * abs(detail));
  return float4(setLuminosity(color, saturate(light + change)), 1) * alpha;
}`,
  getUniforms: ({amount}) => [amount / 100],
};
