import {createParameter} from './parameters';

export const threshold = {
  label: 'Threshold',
  icon: 'square-wave',
  parameters: [
    createParameter('level', 'Level', {min: 1, max: 255, defaultValue: 128}),
  ],
  source: `
uniform float level;
float3 adjustColor(float3 color) { return float3(step(level, getLuminosity(color))); }`,
  getUniforms: ({level}) => [(level - 0.5) / 255],
};
