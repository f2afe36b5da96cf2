import {
  D50_WHITE,
  SRGB_TO_XYZ,
  SRGB_PROFILE,
  invertMatrix3,
  parseColor,
} from '../../color';
import {interpolateNumber} from '../../geometry';
import {createParameter} from './parameters';
import {SRGB_SOURCE, formatMatrix} from './srgb-source';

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
  // As in Photoshop, the filter multiplies XYZ.
  source: `${SRGB_SOURCE}
uniform float3 transmittance;
uniform float preservesLuminosity;
float3 adjustColor(float3 color) {
  float3 xyz = decodeSrgb(color) * ${formatMatrix(SRGB_TO_XYZ)};
  float3 c = encodeSrgb((xyz * transmittance) * ${formatMatrix(invertMatrix3(SRGB_TO_XYZ))});
  return mix(c, setLuminosity(c, getLuminosity(color)), preservesLuminosity);
}`,
  getUniforms: ({color, density, preservesLuminosity}, {context}) => [
    ...SRGB_PROFILE.convertToXyz(context.getDisplayColor(color).components).map(
      (value, index) =>
        interpolateNumber(1, value / D50_WHITE[index], density / 100),
    ),
    Number(preservesLuminosity),
  ],
};
