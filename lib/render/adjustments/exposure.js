import {SRGB_SOURCE} from './srgb-source';

export const exposure = {
  label: 'Exposure',
  icon: 'plus-minus-box',
  parameters: [
    {
      key: 'stops',
      label: 'Exposure',
      min: -5,
      max: 5,
      step: 0.01,
      defaultValue: 0,
      unit: ' EV',
    },
  ],
  source: `${SRGB_SOURCE}
uniform float gain;
float3 adjustColor(float3 color) { return encodeSrgb(decodeSrgb(color) * gain); }`,
  getUniforms: ({stops}) => [2 ** stops],
};
