import {parseColor} from '../../color';
import {createParameter} from './parameters';
import {SRGB_SOURCE} from './srgb-source';

export const photoFilter = {
  label: 'Photo filter',
  icon: 'camera-iris',
  parameters: [
    createParameter('color', 'Filter color', {
      type: 'color',
      defaultValue: parseColor('#ec8a00'),
    }),
    createParameter('density', 'Density', {
      min: 0,
      unit: '%',
      defaultValue: 25,
    }),
    createParameter('preservesLuminosity', 'Preserve luminosity', {
      type: 'switch',
      defaultValue: true,
    }),
  ],
  source: `${SRGB_SOURCE}
uniform float3 filterColor;
uniform float density;
uniform float preservesLuminosity;
float3 adjustColor(float3 color) {
  float3 c = encodeSrgb(decodeSrgb(color) * mix(float3(1), decodeSrgb(filterColor), density));
  return mix(c, setLuminosity(c, getLuminosity(color)), preservesLuminosity);
}`,
  getUniforms: ({color, density, preservesLuminosity}, {context}) => [
    ...context.getDisplayColor(color).components,
    density / 100,
    Number(preservesLuminosity),
  ],
};
