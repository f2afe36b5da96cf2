import {FILTERS} from '../filters';
import {blackAndWhite} from './black-and-white';
import {brightnessContrast} from './brightness-contrast';
import {colorBalance} from './color-balance';
import {curves} from './curves';
import {exposure} from './exposure';
import {gradientMap} from './gradient-map';
import {highlightsShadows} from './highlights-shadows';
import {hueSaturation} from './hue-saturation';
import {invert} from './invert';
import {levels} from './levels';
import {posterize} from './posterize';
import {threshold} from './threshold';
import {vibrance} from './vibrance';
import {whiteBalance} from './white-balance';

export {FILTERS};
export * from './parameters';
export * from './srgb-source';
export {getNeutralizingBalance} from './white-balance';

/**
 * `source` is SkSL that defines `float3 adjustColor(float3 color)`, and `getUniforms(values, frame)`
 * gives its uniforms. `createTable(values, context)` returns a function from 0..1 to three values,
 * which the source reads through `lookUpValue` and `lookUpChannels`.
 */
export const COLOR_ADJUSTMENTS = {
  exposure,
  brightnessContrast,
  levels,
  curves,
  whiteBalance,
  highlightsShadows,
  hueSaturation,
  vibrance,
  colorBalance,
  blackAndWhite,
  gradientMap,
  invert,
  posterize,
  threshold,
};

/** By `params.kind`. */
export const ADJUSTMENTS = {...COLOR_ADJUSTMENTS, ...FILTERS};
