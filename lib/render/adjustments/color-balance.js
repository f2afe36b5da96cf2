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

/** Returns the shifts of red, green and blue in each range. To preserve luminosity, only their differences count. */
function getShifts(values) {
  const [midtones, shadows, highlights] = Object.keys(GROUPS).map((group) =>
    Object.keys(AXES).map((axis) => values[group][axis]),
  );
  if (!values.preservesLuminosity)
    return {
      shadows,
      highlights,
      midtones: midtones.map(
        (shift, index) => shift + (shadows[index] + highlights[index]) / 2,
      ),
    };
  const subtractShift = (shifts, origin) =>
    shifts.map((shift) => shift - origin);
  return {
    shadows: subtractShift(shadows, Math.max(...shadows)),
    highlights: subtractShift(highlights, Math.min(...highlights)),
    midtones: subtractShift(
      midtones,
      (Math.max(...midtones) + Math.min(...midtones)) / 2,
    ),
  };
}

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
float3 adjustColor(float3 color) { return pow(saturate((color - black) / (white - black)), exponent); }`,
  getUniforms(values) {
    const {shadows, midtones, highlights} = getShifts(values);
    return [
      ...shadows.map((shift) => Math.max(0, -shift) / 255),
      ...highlights.map((shift) => 1 - Math.max(0, shift) / 255),
      ...midtones.map((shift) => 2 ** (-shift / 100)),
    ];
  },
};
