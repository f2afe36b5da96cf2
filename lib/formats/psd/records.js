import {BLEND_MODES} from '../../render';

// A record is a layer as ag-psd reads and writes it. This module holds what both directions need.

export const HEADER_BYTE_SIZE = 26;
export const HEADER_OFFSETS = {height: 14, width: 18, colorMode: 24};

export const COLOR_MODES = {
  bitmap: 0,
  gray: 1,
  indexed: 2,
  rgb: 3,
  cmyk: 4,
  multichannel: 7,
  duotone: 8,
  lab: 9,
};
export const CHANNEL_IDS = {alpha: -1, mask: -2, realMask: -3};
export const COMPRESSIONS = {raw: 0, packBits: 1, zip: 2, predictedZip: 3};
export const ARTBOARD_BACKGROUNDS = {
  white: 1,
  black: 2,
  transparent: 3,
  custom: 4,
};

/** The Gaussian sigma of a shadow or glow, per pixel of its size in Photoshop. */
export const SIGMA_PER_EFFECT_SIZE = 0.42;

export const TEXT_LINE_BREAK = '\u0003';
// By the numbers `fontCaps` and `fontBaseline` of a text style.
export const TEXT_CAPITALS = ['none', 'small', 'all'];
export const TEXT_POSITIONS = ['normal', 'superscript', 'subscript'];

/** ag-psd has the same names as Deckle, but as separate words. */
export function readBlendMode(name = 'normal') {
  const blendMode =
    name === 'subtraction'
      ? 'subtract'
      : name.replace(/ (.)/g, (match, letter) => letter.toUpperCase());
  return blendMode in BLEND_MODES ? blendMode : 'normal';
}

export function writeBlendMode(blendMode) {
  return blendMode.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** Returns the Bounds of a layer, mask or artboard, or null if it is empty. */
export function readBox({left, top, right, bottom}) {
  return right > left && bottom > top
    ? {minX: left, minY: top, maxX: right, maxY: bottom}
    : null;
}

export function writeBox(bounds) {
  const {minX = 0, minY = 0, maxX = 0, maxY = 0} = bounds ?? {};
  return {left: minX, top: minY, right: maxX, bottom: maxY};
}

export function writePixelLength(value) {
  return {units: 'Pixels', value};
}
