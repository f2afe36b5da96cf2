import {createParameter} from './parameters';

const BISECTION_STEP_COUNT = 12;

/** A gain up to middle gray, then a cubic that keeps white. */
function brightenValue(value, amount) {
  if (amount > 100)
    return brightenValue(brightenValue(value, 100), amount - 100);
  const gain = 2 ** (amount / 110);
  const knee = 0.5 / gain;
  if (value <= knee) return value * gain;
  const t = (value - knee) / (1 - knee);
  const endSlope = Math.max(0.1, 1 / (1 + 12 * (gain - 1)));
  return Math.min(
    1,
    0.5 +
      0.5 * t * t * (3 - 2 * t) +
      (1 - knee) * t * (1 - t) * (gain * (1 - t) - endSlope * t),
  );
}

/** The inverse of brightenValue. */
function darkenValue(value, amount) {
  let result = 0.5;
  for (let index = 2; index < BISECTION_STEP_COUNT; index += 1) {
    result += Math.sign(value - brightenValue(result, amount)) / 2 ** index;
  }
  return result;
}

/** Two parabolas that keep black, middle gray and white. */
function applyContrast(value, contrast) {
  if (value > 0.5) return 1 - applyContrast(1 - value, contrast);
  const endSlope = 1 - 0.0076 * contrast;
  return value * (endSlope + 2 * (1 - endSlope) * value);
}

export const brightnessContrast = {
  label: 'Brightness and contrast',
  icon: 'brightness-6',
  parameters: [
    createParameter('brightness', 'Brightness', {min: -150, max: 150}),
    createParameter('contrast', 'Contrast', {min: -50}),
  ],
  source: 'float3 adjustColor(float3 color) { return lookUpChannels(color); }',
  createTable:
    ({brightness, contrast}) =>
    (value) => {
      const result = applyContrast(
        brightness >= 0
          ? brightenValue(value, brightness)
          : darkenValue(value, -brightness),
        contrast,
      );
      return [result, result, result];
    },
};
