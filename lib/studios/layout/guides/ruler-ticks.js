import {convertToPixels, roundToDecimals} from '../../../geometry';
import {createRange} from '../../../runtime';

const MIN_LABEL_DISTANCE = 44;

/** Returns the smallest round step of at least `minStep` units, and its number of parts. Inches are halved. */
function getStep(minStep, unit) {
  if (unit === 'in' && minStep <= 2)
    return {step: 2 ** Math.ceil(Math.log2(minStep)), partCount: 8};
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5, 10].find(
    (candidate) => candidate * magnitude >= minStep,
  );
  return {step: factor * magnitude, partCount: {2: 4, 5: 5}[factor] ?? 10};
}

/**
 * Returns `{position, label}` for the ticks of a ruler that is `length` points long and has its zero at
 * `origin`. `zoom` is points per pixel. A minor tick has a null label.
 */
export function getRulerTicks({length, origin, zoom, unit, dpi}) {
  const unitLength = convertToPixels(1, unit, dpi) * zoom;
  const {step, partCount} = getStep(MIN_LABEL_DISTANCE / unitLength, unit);
  const distance = (step * unitLength) / partCount;
  return createRange(
    Math.ceil(-origin / distance),
    Math.ceil((length - origin) / distance),
  ).map((index) => ({
    position: origin + index * distance,
    label:
      index % partCount === 0
        ? String(roundToDecimals((index * step) / partCount, 4))
        : null,
  }));
}
