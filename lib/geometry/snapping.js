/** Returns the member of an ascending array that is nearest to `value`, or undefined if it is empty. */
export function findNearestValue(sortedValues, value) {
  let low = 0;
  let high = sortedValues.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < value) low = middle;
    else high = middle;
  }
  return value - sortedValues[low] <= sortedValues[high] - value
    ? sortedValues[low]
    : sortedValues[high];
}

/**
 * Returns `{offset, target}` for the smallest offset within `tolerance` that moves one of `values`
 * onto one of `getTargets(value)`, or null.
 */
export function findAxisSnap(values, getTargets, tolerance) {
  let snap = null;
  values.forEach((value) =>
    getTargets(value).forEach((target) => {
      if (Math.abs(target - value) < (snap ? Math.abs(snap.offset) : tolerance))
        snap = {offset: target - value, target};
    }),
  );
  return snap;
}

const ANGLE_STEP = Math.PI / 12;

/** Rounds an angle in radians to a multiple of 15°. */
export function snapAngle(radians) {
  return Math.round(radians / ANGLE_STEP) * ANGLE_STEP;
}
