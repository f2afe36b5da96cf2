import {createColor} from './color-values';
import {convertColor} from './convert-color';
import {invertCurve} from './icc/curves';
import {LAB_PROFILE, SRGB_PROFILE} from './icc/profile';
import {createColorTransform} from './icc/transform';

/** A color is out of gamut if the nearest printable one is further away than this CIE94 difference. */
export const GAMUT_TOLERANCE = 3;

const DARK_LAB_COLORS = [0, 8].flatMap((lightness) =>
  [-8, 0, 8].flatMap((a) => [-8, 0, 8].map((b) => [lightness, a, b])),
);
const convertSrgbToLab = createColorTransform(SRGB_PROFILE, LAB_PROFILE);

/** Returns the CIE76 difference of two Lab colors. */
export function getDeltaE(first, second) {
  return Math.hypot(...first.map((value, index) => value - second[index]));
}

/** Returns the CIE94 difference, which allows for the eye's lower sensitivity among saturated colors. */
function getVisibleDifference(reference, sample) {
  const [chroma, sampleChroma] = [reference, sample].map(([, a, b]) =>
    Math.hypot(a, b),
  );
  const deltaL = reference[0] - sample[0];
  const deltaC = chroma - sampleChroma;
  const deltaH = Math.sqrt(
    Math.max(0, getDeltaE(reference, sample) ** 2 - deltaL ** 2 - deltaC ** 2),
  );
  return Math.hypot(
    deltaL,
    deltaC / (1 + 0.045 * chroma),
    deltaH / (1 + 0.015 * chroma),
  );
}

/** Returns the sum of CMYK components in percent. */
export function getInkCoverage(components) {
  return Math.round(100 * components.reduce((sum, value) => sum + value));
}

/** Returns the most ink that a press profile uses, to the nearest 10 percent. */
export function getInkLimit(pressProfile) {
  const convertToInks = createColorTransform(LAB_PROFILE, pressProfile);
  const coverages = DARK_LAB_COLORS.map((lab) =>
    getInkCoverage(convertToInks(lab)),
  );
  return 10 * Math.round(Math.max(...coverages) / 10);
}

/** Returns `{components, deltaE}`: the inks that come closest to sRGB components, and how far they miss. */
export function findNearestInks(rgb, colorTransforms) {
  const components = colorTransforms.convertToNearestInks(rgb);
  const printedRgb = colorTransforms.cmyk.rgb(components);
  return {
    components,
    deltaE: getVisibleDifference(
      convertSrgbToLab(rgb),
      convertSrgbToLab(printedRgb),
    ),
  };
}

/**
 * Returns null if the press can print a process color. Otherwise it returns `{cause, color}`, with
 * the cause 'gamut' or 'inkLimit' and the nearest printable color in whole percentages.
 */
export function findPrintableColor(color, colorTransforms) {
  const rgb = convertColor(color, 'rgb', colorTransforms).components;
  const {components, deltaE} = findNearestInks(rgb, colorTransforms);
  const isCmyk = color.space === 'cmyk';
  const isPrintable = isCmyk
    ? getInkCoverage(color.components) <=
      getInkLimit(colorTransforms.pressProfile)
    : deltaE <= GAMUT_TOLERANCE;
  if (isPrintable) return null;
  // Rounding down keeps the darkest colors within the ink limit.
  const roundPercent = isCmyk ? Math.floor : Math.round;
  return {
    cause: isCmyk ? 'inkLimit' : 'gamut',
    color: createColor(
      'cmyk',
      components.map((value) => roundPercent(100 * value) / 100),
      color.alpha,
    ),
  };
}

function isRgbBlack({space, components}) {
  return space === 'rgb' && components.every((value) => value === 0);
}

/**
 * Returns a process color as it goes to the press: CMYK, or RGB that is left to the profile. Gray,
 * pure RGB black and any neutral text use black ink alone, which needs no registration.
 */
export function getPressColor(color, colorTransforms, {isText = false} = {}) {
  const {space, components, alpha} = color;
  if (space !== 'rgb') return convertColor(color, 'cmyk', colorTransforms);
  if (isRgbBlack(color)) return createColor('cmyk', [0, 0, 0, 1], alpha);
  if (!isText || components.some((value) => value !== components[0]))
    return color;
  const findWhiteness = invertCurve(
    (whiteness) => colorTransforms.cmyk.gray([0, 0, 0, 1 - whiteness])[0],
  );
  const black = Math.round(100 * (1 - findWhiteness(components[0]))) / 100;
  return createColor('cmyk', [0, 0, 0, black], alpha);
}
