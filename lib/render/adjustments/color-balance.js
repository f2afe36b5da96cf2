import {createGroupedParameters, createParameter} from './parameters';

const GROUPS = {
  midtones: 'Midtones',
  shadows: 'Shadows',
  highlights: 'Highlights',
};
const AXES = {
  cyanRed: 'Cyan to red',
  magentaGreen: 'Magenta to green',
  yellowBlue: 'Yellow to blue',
};

export const colorBalance = {
  label: 'Color balance',
  icon: 'scale-balance',
  groups: GROUPS,
  parameters: [
    ...createGroupedParameters(GROUPS, () =>
      Object.entries(AXES).map(([key, label]) => createParameter(key, label)),
    ),
    createParameter('preservesLuminosity', 'Preserve luminosity', {
      type: 'switch',
      defaultValue: true,
    }),
  ],
  // Each channel gets a black point from the shadows, a white point from the highlights, and a gamma.
  source: `
uniform float3 black;
uniform float3 white;
uniform float3 exponent;
uniform float preservesLuminosity;
float3 adjustColor(float3 color) {
  float3 c = pow(saturate((color - black) / (white - black)), exponent);
  return mix(c, setLuminosity(c, getLuminosity(color)), preservesLuminosity);
}`,
  getUniforms: ({shadows, midtones, highlights, preservesLuminosity}) => [
    ...[
      (axis) => Math.max(0, -shadows[axis]) / 255,
      (axis) => 1 - Math.max(0, highlights[axis]) / 255,
      (axis) =>
        2 ** (-(shadows[axis] + 2 * midtones[axis] + highlights[axis]) / 200),
    ].flatMap((getValue) => Object.keys(AXES).map(getValue)),
    Number(preservesLuminosity),
  ],
};
