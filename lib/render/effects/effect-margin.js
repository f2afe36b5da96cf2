import {BLUR_EXTENT} from '../skia';

/** Returns how far the enabled `effects` of a layer reach from its content, in container units. */
export function getEffectMargin(effects) {
  let blurMargin = 0;
  let styleMargin = 0;
  effects
    .filter(({isEnabled}) => isEnabled)
    .forEach(
      ({
        offsetX = 0,
        offsetY = 0,
        blur = 0,
        spread = 0,
        width = 0,
        sigmaX = 0,
        sigmaY = 0,
      }) => {
        blurMargin += BLUR_EXTENT * Math.max(sigmaX, sigmaY);
        styleMargin = Math.max(
          styleMargin,
          Math.hypot(offsetX, offsetY) + BLUR_EXTENT * blur + spread + width,
        );
      },
    );
  return blurMargin + styleMargin;
}
