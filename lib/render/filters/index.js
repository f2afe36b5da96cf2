import {clarity} from './clarity';
import {gaussianBlur} from './gaussian-blur';
import {grain} from './grain';
import {highPass} from './high-pass';
import {motionBlur} from './motion-blur';
import {noiseReduction} from './noise-reduction';
import {pixelate} from './pixelate';
import {unsharpMask} from './unsharp-mask';
import {vignette} from './vignette';

/**
 * Adjustments that depend on position. `source` defines `filterPixel(color, alpha, position)`,
 * which returns a premultiplied color. With `getMargin(values)` or `getBlurSigma(values)`, it can
 * sample the shader `neighbors`: the backdrop, after that blur or after `firstPass`.
 */
export const FILTERS = {
  gaussianBlur,
  motionBlur,
  unsharpMask,
  highPass,
  clarity,
  noiseReduction,
  grain,
  vignette,
  pixelate,
};
