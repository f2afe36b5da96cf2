// A print file blends in CMYK, where only these modes look as they do on the RGB canvas.
const PRINT_BLEND_MODES = {
  normal: 'Normal',
  multiply: 'Multiply',
  screen: 'Screen',
  darken: 'Darken',
  lighten: 'Lighten',
};

const DIGITAL_BLEND_MODES = {
  ...PRINT_BLEND_MODES,
  overlay: 'Overlay',
  softLight: 'SoftLight',
  hardLight: 'HardLight',
  colorDodge: 'ColorDodge',
  colorBurn: 'ColorBurn',
  difference: 'Difference',
  exclusion: 'Exclusion',
  hue: 'Hue',
  saturation: 'Saturation',
  color: 'Color',
  luminosity: 'Luminosity',
};

/** Returns the PDF name of each blend mode that a variant can express. */
export function getBlendModeNames({isPrint}) {
  return isPrint ? PRINT_BLEND_MODES : DIGITAL_BLEND_MODES;
}
