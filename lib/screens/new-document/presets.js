export const CUSTOM_PRESET_ID = 'custom';

function createScreenPreset(value, name, width, height) {
  return {
    value,
    label: `${name} (${width} × ${height} px)`,
    fields: {
      width: String(width),
      height: String(height),
      unit: 'px',
      dpi: '72',
      colorMode: 'RGB',
    },
  };
}

function createPrintPreset(value, name, width, height, unit) {
  return {
    value,
    label: `${name} (${width} × ${height} ${unit})`,
    fields: {
      width: String(width),
      height: String(height),
      unit,
      dpi: '300',
      colorMode: 'CMYK',
    },
  };
}

/** Each preset gives the text of the form fields that it sets. */
export const PRESETS = [
  createScreenPreset('sketch', 'Sketchbook', 1536, 2048),
  createScreenPreset('phone', 'Phone screen', 1170, 2532),
  createScreenPreset('tablet', 'Tablet screen', 2048, 2732),
  createScreenPreset('fullHd', 'Full HD', 1920, 1080),
  createScreenPreset('uhd', '4K', 3840, 2160),
  createScreenPreset('square', 'Square post', 1080, 1080),
  createPrintPreset('a3', 'A3', 297, 420, 'mm'),
  createPrintPreset('a4', 'A4', 210, 297, 'mm'),
  createPrintPreset('a5', 'A5', 148, 210, 'mm'),
  createPrintPreset('letter', 'US Letter', 8.5, 11, 'in'),
  {value: CUSTOM_PRESET_ID, label: 'Custom'},
];
