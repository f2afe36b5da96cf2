import {clampNumber} from '../../geometry';
import {createRange} from '../../runtime';
import {
  applyMatrix3,
  convertLabToXyz,
  convertXyzToLab,
  invertMatrix3,
} from '../color-spaces';

// The black points of black point compensation, as luminances, after ISO 18619.

const DARKEST_COMPONENTS = {
  rgb: [0, 0, 0],
  gray: [0],
  lab: [0, 0, 0],
  cmyk: [1, 1, 1, 1],
};
const MAX_BLACK_LIGHTNESS = 50;
const MAX_STRAIGHT_ERROR = 4;

/** Returns the darkest color. For a press under the relative intent, that is within its ink limit. */
export function getSourceBlack(profile, intent) {
  const isInkLimited =
    profile.space === 'cmyk' && !profile.isInputOnly && intent === 'relative';
  const components = isInkLimited
    ? profile.convertFromXyz([0, 0, 0], 'perceptual')
    : DARKEST_COMPONENTS[profile.space];
  return profile.convertToXyz(components, intent)[1];
}

/** Returns the x at which the least-squares parabola through `points` rises through zero. */
function findParabolaRoot(points) {
  const sumPowers = (power, isWeighted) =>
    points.reduce((sum, {x, y}) => sum + x ** power * (isWeighted ? y : 1), 0);
  const [c, b, a] = applyMatrix3(
    invertMatrix3(
      [0, 1, 2, 1, 2, 3, 2, 3, 4].map((power) => sumPowers(power, false)),
    ),
    [0, 1, 2].map((power) => sumPowers(power, true)),
  );
  return (-2 * c) / (b + Math.sqrt(b * b - 4 * a * c));
}

/** Returns the darkest color that a conversion to `profile` can ask for before the result stops getting darker. */
export function getTargetBlack(profile, intent) {
  if (profile.space !== 'cmyk') return getSourceBlack(profile, intent);
  const printedLightnesses = createRange(0, 101).map((lightness) => {
    const inks = profile.convertFromXyz(
      convertLabToXyz([lightness, 0, 0]),
      intent,
    );
    return convertXyzToLab(profile.convertToXyz(inks, 'relative'))[0];
  });
  const darkest = Math.min(...printedLightnesses);
  const points = printedLightnesses.map((printed, x) => ({
    x,
    y: (printed - darkest) / (printedLightnesses[100] - darkest),
    error: Math.abs(printed - x),
  }));
  const isRelative = intent === 'relative';
  if (
    isRelative &&
    points.every(({y, error}) => y <= 0.2 || error < MAX_STRAIGHT_ERROR)
  )
    return getSourceBlack(profile, intent);
  const [minY, maxY] = isRelative ? [0.1, 0.5] : [0.03, 0.25];
  const lightness =
    findParabolaRoot(points.filter(({y}) => y >= minY && y < maxY)) || 0;
  return convertLabToXyz([
    clampNumber(lightness, 0, MAX_BLACK_LIGHTNESS),
    0,
    0,
  ])[1];
}
