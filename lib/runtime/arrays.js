export function areArraysEqual(first, second) {
  return (
    first.length === second.length &&
    first.every((value, index) => value === second[index])
  );
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function createRange(start, end) {
  return Array.from(
    {length: Math.max(0, end - start)},
    (_, index) => start + index,
  );
}
