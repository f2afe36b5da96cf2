export const UNIT_OPTIONS = [
  {value: 'px', label: 'Pixels'},
  {value: 'mm', label: 'Millimeters'},
  {value: 'in', label: 'Inches'},
];

export const COLOR_MODE_OPTIONS = [
  {value: 'RGB', label: 'RGB, for screens'},
  {value: 'CMYK', label: 'CMYK, for print'},
];

export const RENDERING_INTENT_OPTIONS = [
  {value: 'relative', label: 'Relative colorimetric, for exact colors'},
  {value: 'perceptual', label: 'Perceptual, for vivid photos'},
  {value: 'saturation', label: 'Saturation, for charts'},
];
