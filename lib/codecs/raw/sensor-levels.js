// A sensor saturates above this share of its largest value. A lower maximum is just a dark photo.
const MIN_SATURATION_RATIO = 0.75;
const SAMPLING_STRIDE = 13;
export const MAX_LEVEL = 65535;

function measureBlackLevels(samples, {width, crop, redOffset, maskedColumns}) {
  const sums = [0, 0, 0, 0];
  const counts = [0, 0, 0, 0];
  for (let {y} = crop; y < crop.y + crop.height; y += 7) {
    for (
      let x = maskedColumns.start;
      x < Math.min(maskedColumns.end, 100);
      x += 1
    ) {
      const site = 2 * ((y ^ redOffset[1]) & 1) + ((x ^ redOffset[0]) & 1);
      sums[site] += samples[y * width + x];
      counts[site] += 1;
    }
  }
  return sums.map((sum, site) => sum / counts[site]);
}

function* measureWhiteLevel(samples, {width, crop, curve, bitDepth}) {
  let maxSample = 0;
  for (let {y} = crop; y < crop.y + crop.height; y += 1) {
    for (
      let index = y * width + crop.x, end = index + crop.width;
      index < end;
      index += SAMPLING_STRIDE
    ) {
      if (samples[index] > maxSample) maxSample = samples[index];
    }
    yield;
  }
  const limit = curve ? curve[curve.length - 1] : 2 ** bitDepth - 1;
  const maxLevel = Math.min(
    limit,
    curve ? (curve[maxSample] ?? limit) : maxSample,
  );
  return maxLevel >= MIN_SATURATION_RATIO * limit ? maxLevel : limit;
}

/** A task that returns, for the four colors of a RawImage, a table from sample to linear level. */
export function* createLevelTables(samples, image) {
  const {curve, levelMappings} = image;
  const blackLevels = image.blackLevels ?? measureBlackLevels(samples, image);
  const whiteLevel =
    image.whiteLevel ?? (yield* measureWhiteLevel(samples, image));
  const valueCount = Math.min(
    curve?.length ?? Math.ceil(whiteLevel) + 1,
    MAX_LEVEL + 1,
  );
  const tables = [];
  for (let site = 0; site < 4; site += 1) {
    const table = new Uint16Array(MAX_LEVEL + 1);
    const blackLevel = blackLevels[site];
    const mapLevel = levelMappings?.[site];
    for (let value = 0; value < valueCount; value += 1) {
      const level = Math.max(
        0,
        Math.min(
          1,
          ((curve ? curve[value] : value) - blackLevel) /
            (whiteLevel - blackLevel),
        ),
      );
      table[value] = (mapLevel ? mapLevel(level) : level) * MAX_LEVEL + 0.5;
      if (value % 8192 === 0) yield;
    }
    tables.push(table.fill(table[valueCount - 1], valueCount));
  }
  return tables;
}
