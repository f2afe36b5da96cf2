import tinycolor from 'tinycolor2';

import {
  GRAY_PROFILE,
  LAB_PROFILE,
  SRGB_PROFILE,
  createColor,
  createColorTransform,
  encodeSrgb,
  writeDisplayProfile,
} from '../../../color';
import {clampNumber} from '../../../geometry';
import {
  isSrgbEquivalent,
  readEmbeddedProfile,
} from '../../common/embedded-profile';

const convertLab = createColorTransform(LAB_PROFILE, SRGB_PROFILE);

/** Returns the ICC profile of the decoded levels. Those of a 32-bit file have its primaries and the sRGB curve. */
export function getProfileBytes({
  bitsPerChannel,
  imageResources: {iccProfile},
}) {
  // The copy lets the file's buffer be freed while tables that were baked from the profile live on.
  if (bitsPerChannel !== 32) return iccProfile?.slice();
  const matrix = readEmbeddedProfile(iccProfile, 'rgb')?.matrix;
  return matrix && writeDisplayProfile({description: 'Linear RGB', matrix});
}

/** Returns the RGB or gray ColorProfile of `profileBytes`, or null if its colors need no conversion. */
export function findSourceProfile(profileBytes, space) {
  const profile = readEmbeddedProfile(profileBytes, space);
  return profile && !isSrgbEquivalent(profile) ? profile : null;
}

function createLevelReader(profileBytes, space, targetProfile) {
  const profile = targetProfile && findSourceProfile(profileBytes, space);
  const convert = profile
    ? createColorTransform(profile, targetProfile)
    : (components) => components;
  return (...levels) =>
    createColor(
      space,
      convert(levels.map((level) => clampNumber(level / 255, 0, 1))),
    );
}

/** Returns a function from a color of ag-psd, in any of its models, to a document Color. */
export function createColorReader(profileBytes) {
  const readRgb = createLevelReader(profileBytes, 'rgb', SRGB_PROFILE);
  const readGray = createLevelReader(profileBytes, 'gray', GRAY_PROFILE);
  const readCmyk = createLevelReader(profileBytes, 'cmyk');
  const scaleLabAxis = (value) => value * (value < 0 ? 128 : 127);
  return function readColor(color = {r: 0, g: 0, b: 0}) {
    if ('r' in color) return readRgb(color.r, color.g, color.b);
    if ('c' in color) return readCmyk(color.c, color.m, color.y, color.k);
    if ('k' in color) return readGray(255 - color.k);
    if ('fr' in color)
      return readRgb(
        ...[color.fr, color.fg, color.fb].map(
          (value) => 255 * encodeSrgb(value),
        ),
      );
    if ('h' in color)
      return readColor(
        tinycolor.fromRatio({h: color.h, s: color.s, v: color.b}).toRgb(),
      );
    return createColor(
      'rgb',
      convertLab([100 * color.l, scaleLabAxis(color.a), scaleLabAxis(color.b)]),
    );
  };
}
