import {FILTERS} from '../filters';
import {blackAndWhite} from './black-and-white';
import {brightnessContrast} from './brightness-contrast';
import {channelMixer} from './channel-mixer';
import {colorBalance} from './color-balance';
import {colorLookup} from './color-lookup';
import {curves} from './curves';
import {exposure} from './exposure';
import {gradientMap} from './gradient-map';
import {highlightsShadows} from './highlights-shadows';
import {hueSaturation} from './hue-saturation';
import {inkCurves} from './ink-curves';
import {invert} from './invert';
import {levels} from './levels';
import {photoFilter} from './photo-filter';
import {posterize} from './posterize';
import {selectiveColor} from './selective-color';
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
 * which the source reads through `lookUpValue` and `lookUpChannels`. With a `gridSize`, that function
 * takes an RGB color, and the source reads it through `lookUp3`.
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
  photoFilter,
  channelMixer,
  selectiveColor,
  gradientMap,
  invert,
  posterize,
  threshold,
};

/** By `params.kind`. The last two only come from imported files. */
export const ADJUSTMENTS = {
  ...COLOR_ADJUSTMENTS,
  ...FILTERS,
  colorLookup,
  inkCurves,
};
