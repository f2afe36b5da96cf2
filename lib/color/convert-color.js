import {createColor} from './color-values';
import {GRAY_PROFILE, SRGB_PROFILE} from './icc/profile';
import {createColorTransform} from './icc/transform';
import {loadBundledProfile} from './press-profiles';

/**
 * Returns the transforms that convertColor needs, as `transforms[sourceSpace][targetSpace]`. The
 * options, which a document has as fields, apply to the conversion from RGB to CMYK.
 */
export function createColorTransforms(
  pressProfile,
  {renderingIntent: intent, blackPointCompensation} = {},
) {
  return {
    pressProfile,
    convertToNearestInks: createColorTransform(SRGB_PROFILE, pressProfile),
    rgb: {
      cmyk: createColorTransform(SRGB_PROFILE, pressProfile, {
        intent,
        blackPointCompensation,
      }),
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

/** Resolves to the transforms of the default press profile. */
export async function loadColorTransforms(loadBundledAsset) {
  return createColorTransforms(await loadBundledProfile(loadBundledAsset));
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
