const OVER_RELAXATION = 1.8;
const MAX_ITERATION_COUNT = 120;
const TOLERANCE = 0.02;

/**
 * A task that replaces the entries of `values` at `unknownIndexes` with the smoothest surface that
 * meets the others: Laplace's equation, by successive over-relaxation. `neighbors` has four indexes
 * for each unknown.
 */
function* relaxValues(values, unknownIndexes, neighbors) {
  for (
    let iteration = 0, maxChange = Infinity;
    iteration < MAX_ITERATION_COUNT && maxChange > TOLERANCE;
    iteration += 1
  ) {
    maxChange = 0;
    for (
      let position = 0, offset = 0;
      position < unknownIndexes.length;
      position += 1, offset += 4
    ) {
      const index = unknownIndexes[position];
      const change =
        (values[neighbors[offset]] +
          values[neighbors[offset + 1]] +
          values[neighbors[offset + 2]] +
          values[neighbors[offset + 3]]) /
          4 -
        values[index];
      values[index] += OVER_RELAXATION * change;
      if (change > maxChange) maxChange = change;
      if (-change > maxChange) maxChange = -change;
    }
    yield;
  }
}

/**
 * A task that returns, for each of three channels, what to add to `source` so that it meets
 * `target` around the pixels where `isCovered` is 1. Both are RGBA bytes. Transparent pixels, such
 * as those past the edge of a photo, have no influence.
 */
export function* solveToneOffsets({target, source, isCovered, width}) {
  const isUsable = (index) =>
    isCovered[index] ||
    (target[4 * index + 3] > 250 && source[4 * index + 3] > 250);
  const unknownIndexes = [...isCovered.keys()].filter(
    (index) => isCovered[index],
  );
  const neighbors = Int32Array.from(
    unknownIndexes.flatMap((index) =>
      [
        index % width > 0 ? index - 1 : index,
        index % width < width - 1 ? index + 1 : index,
        index - width,
        index + width,
      ].map((neighbor) => (isUsable(neighbor) ? neighbor : index)),
    ),
  );
  const borderIndexes = neighbors.filter((index) => !isCovered[index]);
  const channels = [];
  for (let channel = 0; channel < 3; channel += 1) {
    const getDifference = (index) =>
      target[4 * index + channel] - source[4 * index + channel];
    const mean = borderIndexes.reduce(
      (sum, index) => sum + getDifference(index) / borderIndexes.length,
      0,
    );
    const values = Float32Array.from(isCovered, (covered, index) =>
      covered || !isUsable(index) ? mean : getDifference(index),
    );
    yield* relaxValues(values, unknownIndexes, neighbors);
    channels.push(values);
  }
  return channels;
}
