import {createColor} from './color-values';
import {GRAY_PROFILE, SRGB_PROFILE, parseIccProfile} from './icc/profile';
import {createColorTransform} from './icc/transform';

/** The CMYK profiles in assets/profiles/. */
export const PRESS_PROFILES = [
  {fileName: 'ISOcoated_v2_300_bas.icc', label: 'ISO Coated v2 300%'},
  {fileName: 'cmyk.icm', label: 'Generic CMYK'},
];

export const DEFAULT_PRESS_PROFILE = PRESS_PROFILES[0].fileName;

/** Returns the transforms that convertColor needs, as `transforms[sourceSpace][targetSpace]`. */
export function createColorTransforms(pressProfile) {
  return {
    rgb: {
      cmyk: createColorTransform(SRGB_PROFILE, pressProfile),
      gray: createColorTransform(SRGB_PROFILE, GRAY_PROFILE),
    },
    cmyk: {
      rgb: createColorTransform(pressProfile, SRGB_PROFILE),
      gray: createColorTransform(pressProfile, GRAY_PROFILE),
    },
    gray: {
      rgb: ([gray]) => [gray, gray, gray],
      cmyk: ([gray]) => [0, 0, 0, 1 - gray],
    },
  };
}

export async function loadColorTransforms(loadBundledAsset) {
  return createColorTransforms(
    parseIccProfile(
      await loadBundledAsset(`profiles/${DEFAULT_PRESS_PROFILE}`),
    ),
  );
}

/** Converts a process color to `space`. A color that is already in `space` is returned as it is. */
export function convertColor(color, space, colorTransforms) {
  if (color.space === space) {
    return color;
  }
  return createColor(
    space,
    colorTransforms[color.space][space](color.components),
    color.alpha,
  );
}
