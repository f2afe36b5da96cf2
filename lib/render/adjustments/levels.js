import {
  CHANNEL_GROUPS,
  createGroupedParameters,
  createParameter,
} from './parameters';

const LEVEL_RANGE = {min: 0, max: 255};

export const levels = {
  label: 'Levels',
  icon: 'chart-histogram',
  groups: CHANNEL_GROUPS,
  parameters: createGroupedParameters(CHANNEL_GROUPS, () => [
    createParameter('inputBlack', 'Black point', LEVEL_RANGE),
    createParameter('gamma', 'Midtones', {
      min: 0.1,
      max: 9.99,
      step: 0.01,
      exponent: 3.45,
      defaultValue: 1,
    }),
    createParameter('inputWhite', 'White point', {
      ...LEVEL_RANGE,
      defaultValue: 255,
    }),
    createParameter('outputBlack', 'Output black', LEVEL_RANGE),
    createParameter('outputWhite', 'Output white', {
      ...LEVEL_RANGE,
      defaultValue: 255,
    }),
  ]),
  // Each uniform holds red, green and blue, and then the value that follows for all three.
  source: `
uniform float4 inputBlack;
uniform float4 inputRange;
uniform float4 exponent;
uniform float4 outputBlack;
uniform float4 outputWhite;
float3 adjustColor(float3 color) {
  float3 c = mix(outputBlack.rgb, outputWhite.rgb, pow(saturate((color - inputBlack.rgb) / inputRange.rgb), exponent.rgb));
  return mix(outputBlack.aaa, outputWhite.aaa, pow(saturate((c - inputBlack.a) / inputRange.a), exponent.aaa));
}`,
  getUniforms: ({red, green, blue, rgb}) =>
    [
      ({inputBlack}) => inputBlack / 255,
      ({inputBlack, inputWhite}) => Math.max(1, inputWhite - inputBlack) / 255,
      ({gamma}) => 1 / gamma,
      ({outputBlack}) => outputBlack / 255,
      ({outputWhite}) => outputWhite / 255,
    ].flatMap((getValue) => [red, green, blue, rgb].map(getValue)),
};
