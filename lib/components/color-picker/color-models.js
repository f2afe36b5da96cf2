import tinycolor from 'tinycolor2';

import {createColor} from '../../color';

function toTinyColor({components: [red, green, blue]}) {
  return tinycolor({
    r: Math.round(red * 255),
    g: Math.round(green * 255),
    b: Math.round(blue * 255),
  });
}

function fromTinyColor(input) {
  const {r, g, b} = tinycolor(input).toRgb();
  return createColor('rgb', [r / 255, g / 255, b / 255]);
}

function createChannels(labels, max) {
  return labels.map((label) => ({label, max: label === 'Hue' ? 360 : max}));
}

const HSL_MODEL = {
  space: 'rgb',
  channels: createChannels(['Hue', 'Saturation', 'Lightness'], 100),
  getValues(color) {
    const {h, s, l} = toTinyColor(color).toHsl();
    return [h, s * 100, l * 100];
  },
  createColor: ([hue, saturation, lightness]) =>
    fromTinyColor({h: hue, s: `${saturation}%`, l: `${lightness}%`}),
};

/** The tabs of the picker. `getValues` takes a process color in the model's `space`. */
export const COLOR_MODELS = {
  HEX: HSL_MODEL,
  HSL: HSL_MODEL,
  HSV: {
    space: 'rgb',
    channels: createChannels(['Hue', 'Saturation', 'Brightness'], 100),
    getValues(color) {
      const {h, s, v} = toTinyColor(color).toHsv();
      return [h, s * 100, v * 100];
    },
    createColor: ([hue, saturation, value]) =>
      fromTinyColor({h: hue, s: `${saturation}%`, v: `${value}%`}),
  },
  RGB: {
    space: 'rgb',
    channels: createChannels(['Red', 'Green', 'Blue'], 255),
    getValues: ({components}) =>
      components.map((component) => Math.round(component * 255)),
    createColor: (values) =>
      createColor(
        'rgb',
        values.map((value) => value / 255),
      ),
  },
  CMYK: {
    space: 'cmyk',
    channels: createChannels(['Cyan', 'Magenta', 'Yellow', 'Black'], 100),
    getValues: ({components}) =>
      components.map((component) => Math.round(component * 10000) / 100),
    createColor: (values) =>
      createColor(
        'cmyk',
        values.map((value) => value / 100),
      ),
  },
};
