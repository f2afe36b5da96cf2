import {parseColor} from '../../color';
import {COLOR_RANGES, createParameter} from './parameters';

const DEFAULT_WEIGHTS = {
  reds: 40,
  yellows: 60,
  greens: 40,
  cyans: 60,
  blues: 20,
  magentas: 80,
};

export const blackAndWhite = {
  label: 'Black and white',
  icon: 'circle-half-full',
  parameters: [
    ...Object.entries(COLOR_RANGES).map(([key, label]) =>
      createParameter(key, label, {
        min: -200,
        max: 300,
        unit: '%',
        defaultValue: DEFAULT_WEIGHTS[key],
      }),
    ),
    createParameter('isTinted', 'Tint', {type: 'switch', defaultValue: false}),
    createParameter('tintColor', 'Tint color', {
      type: 'color',
      defaultValue: parseColor('#e1d3b3'),
      isShown: ({isTinted}) => isTinted,
    }),
  ],
  // A color is the sum of gray, one secondary and one primary. A secondary lacks one channel.
  source: `
uniform float3 primaryWeights;
uniform float3 secondaryWeights;
uniform float3 tint;
float3 adjustColor(float3 color) {
  float middle = dot(color, float3(1)) - getMaxChannel(color) - getMinChannel(color);
  float gray = getMinChannel(color) + dot(max(color - middle, 0), primaryWeights) + dot(max(middle - color, 0), secondaryWeights);
  return setLuminosity(tint, saturate(gray));
}`,
  getUniforms: (values, {context}) => [
    ...['reds', 'greens', 'blues', 'cyans', 'magentas', 'yellows'].map(
      (key) => values[key] / 100,
    ),
    ...(values.isTinted
      ? context.getDisplayColor(values.tintColor).components
      : [0, 0, 0]),
  ],
};
