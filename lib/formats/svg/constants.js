export const GZIP_SIGNATURE = '\x1f\x8b';
export const CSS_DPI = 96;

/** The value of `mix-blend-mode` for each blend mode that SVG has. */
export const CSS_BLEND_MODES = {
  normal: 'normal',
  darken: 'darken',
  multiply: 'multiply',
  colorBurn: 'color-burn',
  lighten: 'lighten',
  screen: 'screen',
  colorDodge: 'color-dodge',
  overlay: 'overlay',
  softLight: 'soft-light',
  hardLight: 'hard-light',
  difference: 'difference',
  exclusion: 'exclusion',
  hue: 'hue',
  saturation: 'saturation',
  color: 'color',
  luminosity: 'luminosity',
};

export const BLEND_MODES_BY_CSS_NAME = new Map(
  Object.entries(CSS_BLEND_MODES).map(([blendMode, name]) => [name, blendMode]),
);
