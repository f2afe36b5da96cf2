const DIRECTION_COUNT = 16;
const DISTANCE_RATIOS = [0.5, 0.75, 1];
const OVERLAP_COST = 1e5;

/** Returns the mean and variance over `indexes` of each channel of `getValue(index, channel)`, summed. */
function getMoments(indexes, getValue) {
  let variance = 0;
  let squaredMean = 0;
  for (let channel = 0; channel < 3; channel += 1) {
    let sum = 0;
    let squareSum = 0;
    for (let position = 0; position < indexes.length; position += 1) {
      const value = getValue(indexes[position], channel);
      sum += value;
      squareSum += value * value;
    }
    const mean = sum / (indexes.length || 1);
    squaredMean += mean * mean;
    variance += squareSum / (indexes.length || 1) - mean * mean;
  }
  return {variance: Math.max(0, variance), squaredMean};
}

function pickEvenly(indexes, count) {
  const stride = Math.ceil(indexes.length / count);
  return indexes.filter((index, position) => position % stride === 0);
}

/**
 * A task that returns the offset `{x, y}`, at most `maxDistance` pixels long, whose surroundings
 * best match those of the covered pixels, and which holds no blemish of its own. The image must
 * extend that far beyond the covered pixels.
 */
export function* findSourceOffset({pixels, isCovered, width}, maxDistance) {
  const indexes = [...isCovered.keys()].filter(
    (index) => pixels[4 * index + 3] > 250,
  );
  const inside = pickEvenly(
    indexes.filter((index) => isCovered[index]),
    100,
  );
  const ring = pickEvenly(
    indexes.filter(
      (index) =>
        !isCovered[index] &&
        [-2, 2, -2 * width, 2 * width].some((step) => isCovered[index + step]),
    ),
    100,
  );
  const ringVariance = getMoments(
    ring,
    (index, channel) => pixels[4 * index + channel],
  ).variance;

  function rateOffset(x, y) {
    const shift = y * width + x;
    const getSourceValue = (index, channel) =>
      pixels[4 * (index + shift) + channel] ?? 0;
    const unusableCount = inside.filter(
      (index) =>
        isCovered[index + shift] || !(pixels[4 * (index + shift) + 3] > 250),
    ).length;
    const mismatch = getMoments(
      ring,
      (index, channel) =>
        getSourceValue(index, channel) - pixels[4 * index + channel],
    );
    const detailError =
      Math.sqrt(getMoments(inside, getSourceValue).variance) -
      Math.sqrt(ringVariance);
    // Healing corrects a uniform difference of tone, so that counts little.
    return {
      x,
      y,
      cost:
        OVERLAP_COST * unusableCount +
        mismatch.variance +
        0.15 * mismatch.squaredMean +
        detailError ** 2,
    };
  }

  let best = {cost: Infinity};
  function tryOffset(x, y) {
    const candidate = rateOffset(Math.round(x), Math.round(y));
    if (candidate.cost < best.cost) best = candidate;
  }
  for (let direction = 0; direction < DIRECTION_COUNT; direction += 1) {
    const angle = (2 * Math.PI * direction) / DIRECTION_COUNT;
    DISTANCE_RATIOS.forEach((ratio) =>
      tryOffset(
        ratio * maxDistance * Math.cos(angle),
        ratio * maxDistance * Math.sin(angle),
      ),
    );
    yield;
  }
  // Small steps line up an edge that crosses the blemish.
  for (const step of [4, 2, 1]) {
    const {x, y} = best;
    [
      [step, 0],
      [-step, 0],
      [0, step],
      [0, -step],
    ].forEach(([stepX, stepY]) => tryOffset(x + stepX, y + stepY));
    yield;
  }
  return {x: best.x, y: best.y};
}
