const ITERATION_COUNT = 3;
// The color distance that counts as much as one grid step.
const COMPACTNESS = 12;
// Shading changes lightness within one object, so it counts less than color.
const LIGHTNESS_WEIGHT = 0.5;

/**
 * A compact patch of similar pixels, with its mean position and color. `neighbors` maps the index
 * of each adjacent patch to the length of their border.
 * @typedef {{x: number, y: number, lightness: number, a: number, b: number, pixelCount: number, neighbors: Map<number, number>, sides: Set<string>}} Superpixel
 */

export function getColorDistance(first, second) {
  return Math.sqrt(
    LIGHTNESS_WEIGHT * (first.lightness - second.lightness) ** 2 +
      (first.a - second.a) ** 2 +
      (first.b - second.b) ** 2,
  );
}

function* computeMeans({width, height, lightness, a, b}, labels, labelCount) {
  const sums = Array.from({length: labelCount}, () => new Float64Array(6));
  for (let y = 0, index = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1, index += 1) {
      const sum = sums[labels[index]];
      sum[0] += 1;
      sum[1] += x;
      sum[2] += y;
      sum[3] += lightness[index];
      sum[4] += a[index];
      sum[5] += b[index];
    }
    yield;
  }
  return sums.map((sum) => ({
    pixelCount: sum[0],
    x: sum[1] / sum[0],
    y: sum[2] / sum[0],
    lightness: sum[3] / sum[0],
    a: sum[4] / sum[0],
    b: sum[5] / sum[0],
  }));
}

function* assignPixels(
  {width, height, lightness, a, b},
  labels,
  centers,
  step,
) {
  const distances = new Float32Array(width * height).fill(Infinity);
  const spatialWeight = (COMPACTNESS / step) ** 2;
  for (let label = 0; label < centers.length; label += 1) {
    const {
      x: centerX,
      y: centerY,
      lightness: centerLightness,
      a: centerA,
      b: centerB,
    } = centers[label];
    const minX = Math.max(0, Math.ceil(centerX - step));
    const maxX = Math.min(width - 1, centerX + step);
    const maxY = Math.min(height - 1, centerY + step);
    for (let y = Math.max(0, Math.ceil(centerY - step)); y <= maxY; y += 1) {
      const rowDistance = (y - centerY) * (y - centerY);
      for (
        let x = minX, index = y * width + minX;
        x <= maxX;
        x += 1, index += 1
      ) {
        const deltaL = lightness[index] - centerLightness;
        const deltaA = a[index] - centerA;
        const deltaB = b[index] - centerB;
        const distance =
          LIGHTNESS_WEIGHT * deltaL * deltaL +
          deltaA * deltaA +
          deltaB * deltaB +
          spatialWeight * (rowDistance + (x - centerX) * (x - centerX));
        if (distance < distances[index]) {
          distances[index] = distance;
          labels[index] = label;
        }
      }
    }
    yield;
  }
}

function* linkNeighbors({width, height}, labels, superpixels) {
  function addBorder(first, second) {
    if (first === second) return;
    const length = (superpixels[first].neighbors.get(second) ?? 0) + 1;
    superpixels[first].neighbors.set(second, length);
    superpixels[second].neighbors.set(first, length);
  }
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, index = y * width; x < width; x += 1, index += 1) {
      if (x > 0) addBorder(labels[index], labels[index - 1]);
      if (y > 0) addBorder(labels[index], labels[index - width]);
      if (y === 0 || y === height - 1)
        superpixels[labels[index]].sides.add(y === 0 ? 'top' : 'bottom');
    }
    superpixels[labels[y * width]].sides.add('left');
    superpixels[labels[y * width + width - 1]].sides.add('right');
    yield;
  }
}

/** A task that splits a LabImage into SLIC superpixels about `step` wide. Returns `{labels, superpixels}`. */
export function* findSuperpixels(image, step) {
  const {width, height} = image;
  const columnCount = Math.ceil(width / step);
  const labelCount = columnCount * Math.ceil(height / step);
  const labels = new Int32Array(width * height).map(
    (value, index) =>
      Math.floor(index / width / step) * columnCount +
      Math.floor((index % width) / step),
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    yield* assignPixels(
      image,
      labels,
      yield* computeMeans(image, labels, labelCount),
      step,
    );
  }
  const superpixels = [];
  const compactLabels = (yield* computeMeans(image, labels, labelCount)).map(
    (center) =>
      center.pixelCount > 0
        ? superpixels.push({
            ...center,
            neighbors: new Map(),
            sides: new Set(),
          }) - 1
        : -1,
  );
  const finalLabels = labels.map((label) => compactLabels[label]);
  yield* linkNeighbors(image, finalLabels, superpixels);
  return {labels: finalLabels, superpixels};
}
