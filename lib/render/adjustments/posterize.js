import {createParameter} from './parameters';

export const posterize = {
  label: 'Posterize',
  icon: 'stairs',
  parameters: [
    createParameter('levelCount', 'Levels', {
      min: 2,
      max: 255,
      exponent: 3,
      defaultValue: 4,
    }),
  ],
  source: `
uniform float levelCount;
float3 adjustColor(float3 color) { return floor((color * 255 + 0.01) / 256 * levelCount) / (levelCount - 1); }`,
  getUniforms: ({levelCount}) => [Math.round(levelCount)],
};
