import {createParameter} from './parameters';

export const vibrance = {
  label: 'Vibrance',
  icon: 'triangle-down-outline',
  parameters: [
    createParameter('vibrance', 'Vibrance'),
    createParameter('saturation', 'Saturation'),
  ],
  // Vibrance acts less on colors that are already strong.
  source: `
uniform float vibrance;
uniform float saturation;
float3 adjustColor(float3 color) {
  float gain = (1 + vibrance * (1 - getChroma(color))) * (1 + saturation);
  return setLuminosity(color * gain, getLuminosity(color));
}`,
  getUniforms: (values) => [values.vibrance / 100, values.saturation / 100],
};
