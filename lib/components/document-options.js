export const UNIT_OPTIONS = [
  {value: 'px', label: 'Pixels'},
  {value: 'mm', label: 'Millimeters'},
  {value: 'in', label: 'Inches'},
];

export const COLOR_MODE_OPTIONS = [
  {value: 'RGB', label: 'RGB, for screens'},
  {value: 'CMYK', label: 'CMYK, for print'},
];
