import tinycolor from 'tinycolor2';

import {clampNumber} from '../geometry';

/**
 * Components and alpha are in the range 0 to 1. Gray 0 is black, and CMYK 0 is no ink.
 * @typedef {{space: 'rgb' | 'cmyk' | 'gray', components: number[], alpha: number}} ProcessColor
 * @typedef {{swatchId: string, tint: number, alpha: number}} SwatchReference
 * @typedef {ProcessColor | SwatchReference} Color
 * @typedef {{id: string, name: string, color: ProcessColor, isSpot: boolean}} Swatch
 */

const HEX_COLOR_PATTERN = /^#[\da-f]{6}$/i;

export function createColor(space, components, alpha = 1) {
  return {space, components, alpha};
}

/** Parses a hex or CSS color. Returns null if `text` is not a color. */
export function parseColor(text) {
  // A drawing can have thousands of hex colors, which tinycolor reads only after trying six other notations.
  if (HEX_COLOR_PATTERN.test(text)) {
    const value = parseInt(text.slice(1), 16);
    return createColor('rgb', [
      (value >> 16) / 255,
      ((value >> 8) & 255) / 255,
      (value & 255) / 255,
    ]);
  }
  const parsedColor = tinycolor(text);
  if (!parsedColor.isValid()) {
    return null;
  }
  const {r, g, b, a} = parsedColor.toRgb();
  return createColor('rgb', [r / 255, g / 255, b / 255], a);
}

function formatHexComponent(component) {
  return Math.round(255 * clampNumber(component, 0, 1))
    .toString(16)
    .padStart(2, '0');
}

export function formatHexColor({components}) {
  return `#${components.map(formatHexComponent).join('')}`;
}

/** Returns the process color of `color`, with the tint of a swatch reference applied. */
export function resolveColor(color, swatches) {
  if (!color.swatchId) {
    return color;
  }
  const {space, components} = swatches.get(color.swatchId).color;
  const applyTint = (value) =>
    space === 'cmyk' ? value * color.tint : 1 - (1 - value) * color.tint;
  return createColor(space, components.map(applyTint), color.alpha);
}
