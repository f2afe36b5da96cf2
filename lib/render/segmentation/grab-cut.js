import {FlowGraph} from './minimum-cut';
import {getColorDistance} from './superpixels';

// Each axis of the color histogram has this many bins, including an empty one at each end.
const BIN_COUNTS = {lightness: 12, chroma: 30};
const LIGHTNESS_BIN_SIZE = 10.1;
const CHROMA_BIN_SIZE = 0.62;
const STRIDES = [1, BIN_COUNTS.chroma, BIN_COUNTS.chroma ** 2];
const MIN_DENSITY = 2e-5;
const MAX_EVIDENCE = 3;

/** Chroma bins are narrow near gray, where most colors of a photo are. */
function getChromaBin(value) {
  const bin = Math.round(
    (Math.sign(value) * (Math.sqrt(Math.abs(value) + 6) - Math.sqrt(6))) /
      CHROMA_BIN_SIZE,
  );
  return Math.max(-13, Math.min(13, bin)) + BIN_COUNTS.chroma / 2;
}

// By 8 times a chroma from -128 to 128.
const CHROMA_BINS = Uint8Array.from({length: 2048}, (value, index) =>
  getChromaBin((index + 0.5) / 8 - 128),
);

/** A task that returns, for each superpixel, a Map from color bin to its share of the pixels. */
function* countColors({lightness, a, b}, {labels, superpixels}) {
  const histograms = superpixels.map(() => new Map());
  for (let index = 0; index < labels.length; index += 1) {
    const bin =
      (1 + Math.floor(Math.max(0, lightness[index]) / LIGHTNESS_BIN_SIZE)) *
        STRIDES[2] +
      CHROMA_BINS[(8 * a[index] + 1024) | 0] * STRIDES[1] +
      CHROMA_BINS[(8 * b[index] + 1024) | 0];
    const histogram = histograms[labels[index]];
    histogram.set(
      bin,
      (histogram.get(bin) ?? 0) + 1 / superpixels[labels[index]].pixelCount,
    );
    if (index % 2048 === 0) yield;
  }
  return histograms;
}

/** Returns the smoothed distribution of colors in the superpixels, weighted by `weights`. */
function estimateDensity(histograms, weights) {
  const total = weights.reduce((sum, weight) => sum + weight, 1e-9);
  const counts = new Float32Array(BIN_COUNTS.lightness * STRIDES[2]);
  histograms.forEach((histogram, index) => {
    if (weights[index] === 0) return;
    histogram.forEach((share, bin) => {
      counts[bin] += (share * weights[index]) / total;
    });
  });
  return STRIDES.reduce((density, stride) => {
    const smoothed = new Float32Array(density.length);
    for (let bin = stride; bin < density.length - stride; bin += 1) {
      smoothed[bin] =
        0.6 * density[bin] +
        0.2 * (density[bin - stride] + density[bin + stride]);
    }
    return smoothed;
  }, counts);
}

/** A cut is cheap along a short border, and between different colors. */
function listBorders(superpixels, smoothness) {
  const borders = superpixels.flatMap((superpixel, start) =>
    [...superpixel.neighbors]
      .filter(([end]) => end > start)
      .map(([end, length]) => ({
        start,
        end,
        length,
        distance: getColorDistance(superpixel, superpixels[end]),
      })),
  );
  const meanDistance = Math.max(
    2,
    borders.reduce((sum, {distance}) => sum + distance, 0) / borders.length,
  );
  return borders.map(({start, end, length, distance}) => ({
    start,
    end,
    cost:
      smoothness *
      Math.min(length, 8) *
      (0.03 + Math.exp(-distance / meanDistance)),
  }));
}

/**
 * A task that returns whether each superpixel is foreground. As in GrabCut, it alternates between
 * learning the colors of both sides and a minimum cut. `priors` are log odds of foreground, and
 * the two lists of weights give the first color models.
 */
export function* runGrabCut(
  image,
  regions,
  {priors, foregroundWeights, backgroundWeights, iterationCount, smoothness},
) {
  const {superpixels} = regions;
  const histograms = yield* countColors(image, regions);
  const borders = listBorders(superpixels, smoothness);
  let weights = [foregroundWeights, backgroundWeights];
  let isForeground = null;
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    yield;
    const [foreground, background] = weights.map((sideWeights) =>
      estimateDensity(histograms, sideWeights),
    );
    yield;
    const graph = new FlowGraph(superpixels.length);
    borders.forEach(({start, end, cost}) => graph.addEdge(start, end, cost));
    histograms.forEach((histogram, index) => {
      let evidence = 0;
      histogram.forEach((share, bin) => {
        const logRatio = Math.log(
          (foreground[bin] + MIN_DENSITY) / (background[bin] + MIN_DENSITY),
        );
        evidence +=
          share * Math.max(-MAX_EVIDENCE, Math.min(MAX_EVIDENCE, logRatio));
      });
      graph.addPreference(
        index,
        (evidence + priors[index]) * superpixels[index].pixelCount,
      );
    });
    isForeground = yield* graph.findMinimumCut();
    weights = [
      isForeground.map(Number),
      isForeground.map((value) => Number(!value)),
    ];
  }
  return isForeground;
}
