import {
  COLOR_RANGES,
  INK_LABELS,
  createGroupedParameters,
  createParameter,
} from './parameters';

const GROUPS = {
  ...COLOR_RANGES,
  whites: 'Whites',
  neutrals: 'Neutrals',
  blacks: 'Blacks',
};

export const selectiveColor = {
  label: 'Selective color',
  icon: 'palette-swatch-outline',
  groups: GROUPS,
  parameters: [
    ...createGroupedParameters(GROUPS, () =>
      Object.entries(INK_LABELS).map(([ink, label]) =>
        createParameter(ink, label, {unit: '%'}),
      ),
    ),
    createParameter('isRelative', 'Relative', {
      type: 'switch',
      defaultValue: true,
    }),
  ],
  source: `
uniform float4 inks[9];
uniform float isRelative;
float3 getShift(float3 color, float4 ink) {
  float3 shift = -ink.xyz - (1 + ink.xyz) * ink.w;
  return clamp(shift * (1 - isRelative * color), -color, 1 - color);
}
float3 adjustColor(float3 color) {
  float high = getMaxChannel(color);
  float low = getMinChannel(color);
  float middle = dot(color, float3(1)) - high - low;
  float3 primary = max(color - middle, 0);
  float3 secondary = max(middle - color, 0);
  return saturate(color
    + primary.r * getShift(color, inks[0]) + secondary.b * getShift(color, inks[1])
    + primary.g * getShift(color, inks[2]) + secondary.r * getShift(color, inks[3])
    + primary.b * getShift(color, inks[4]) + secondary.g * getShift(color, inks[5])
    + max(2 * low - 1, 0) * getShift(color, inks[6])
    + (1 - abs(high - 0.5) - abs(low - 0.5)) * getShift(color, inks[7])
    + max(1 - 2 * high, 0) * getShift(color, inks[8]));
}`,
  getUniforms: (values) => [
    ...Object.keys(GROUPS).flatMap((group) =>
      Object.keys(INK_LABELS).map((ink) => values[group][ink] / 100),
    ),
    Number(values.isRelative),
  ],
};
