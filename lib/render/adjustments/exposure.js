import {createParameter} from './parameters';

export const exposure = {
  label: 'Exposure',
  icon: 'plus-minus-box',
  parameters: [
    createParameter('stops', 'Exposure', {
      min: -5,
      max: 5,
      step: 0.01,
      unit: ' EV',
    }),
    createParameter('offset', 'Offset', {min: -0.5, max: 0.5, step: 0.001}),
    createParameter('gamma', 'Gamma', {
      min: 0.1,
      max: 5,
      step: 0.01,
      exponent: 2.4,
      defaultValue: 1,
    }),
  ],
  // Photoshop linearizes with a plain power of 2.2, which differs from the sRGB curve in the shadows.
  source: `
uniform float gain;
uniform float offset;
uniform float exponent;
float3 adjustColor(float3 color) {
  return pow(saturate(pow(color, float3(2.2)) * gain + offset), float3(exponent / 2.2));
}`,
  getUniforms: ({stops, offset = 0, gamma = 1}) => [
    2 ** stops,
    offset,
    1 / gamma,
  ],
};
