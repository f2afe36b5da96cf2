import {createParameter} from './parameters';

export const highlightsShadows = {
  label: 'Highlights and shadows',
  icon: 'theme-light-dark',
  parameters: [
    createParameter('highlights', 'Highlights'),
    createParameter('shadows', 'Shadows'),
  ],
  // The two bumps peak at a luminosity of 0.25 and 0.75. Color is scaled with its luminosity.
  source: `
uniform float highlights;
uniform float shadows;
float3 adjustColor(float3 color) {
  float light = getLuminosity(color);
  float dark = 1 - light;
  float target = light + light * dark * (shadows * dark * dark + highlights * light * light);
  return setLuminosity(color * target / max(light, 0.0001), target);
}`,
  getUniforms: ({highlights, shadows}) => [
    (highlights < 0 ? 0.018 : 0.01) * highlights,
    (shadows > 0 ? 0.018 : 0.01) * shadows,
  ],
};
