import {D50_WHITE} from '../color-spaces';
import {getSourceBlack, getTargetBlack} from './black-point';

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
    ? getSourceBlack(source, intent)
    : 0;
  const targetBlack = blackPointCompensation
    ? getTargetBlack(target, intent)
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
