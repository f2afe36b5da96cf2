import {D50_WHITE} from '../color-spaces';

const DARKEST_COMPONENTS = {
  rgb: [0, 0, 0],
  gray: [0],
  lab: [0, 0, 0],
  cmyk: [1, 1, 1, 1],
};

/** Returns the luminance of the darkest color. For a press, that is within its ink limit. */
function getBlackLuminance(profile, intent) {
  const isInkLimited = profile.space === 'cmyk' && !profile.isInputOnly;
  const components = isInkLimited
    ? profile.convertFromXyz([0, 0, 0], 'perceptual')
    : DARKEST_COMPONENTS[profile.space];
  return profile.convertToXyz(components, intent)[1];
}

/**
 * Returns a function from components of `source` to components of `target`.
 * `intent` is 'relative', 'perceptual' or 'saturation'.
 */
export function createColorTransform(
  source,
  target,
  {intent = 'relative', blackPointCompensation = true} = {},
) {
  const sourceBlack = blackPointCompensation
    ? getBlackLuminance(source, intent)
    : 0;
  const targetBlack = blackPointCompensation
    ? getBlackLuminance(target, intent)
    : 0;
  const scale = (1 - targetBlack) / (1 - sourceBlack);
  const mapBlackPoint = (value, index) =>
    value * scale + D50_WHITE[index] * (1 - scale);
  return (components) =>
    target.convertFromXyz(
      source.convertToXyz(components, intent).map(mapBlackPoint),
      intent,
    );
}
