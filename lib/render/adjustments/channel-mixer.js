import {createGroupedParameters, createParameter} from './parameters';

const CHANNELS = {red: 'Red', green: 'Green', blue: 'Blue'};
const INPUTS = {...CHANNELS, constant: 'Constant'};

export const channelMixer = {
  label: 'Channel mixer',
  icon: 'tune-vertical',
  groups: CHANNELS,
  parameters: createGroupedParameters(CHANNELS, (channel) =>
    Object.entries(INPUTS).map(([input, label]) =>
      createParameter(input, label, {
        min: -200,
        max: 200,
        unit: '%',
        defaultValue: input === channel ? 100 : 0,
      }),
    ),
  ),
  source: `
uniform float4 weights[3];
float3 adjustColor(float3 color) {
  float4 inputs = float4(color, 1);
  return saturate(float3(dot(inputs, weights[0]), dot(inputs, weights[1]), dot(inputs, weights[2])));
}`,
  getUniforms: (values) =>
    Object.keys(CHANNELS).flatMap((channel) =>
      Object.keys(INPUTS).map((input) => values[channel][input] / 100),
    ),
};
