import {computePathCosts, createColorEdges} from './geodesic';
import {getColorDistance} from './superpixels';

const NOISE_LEVEL = 2.5;
const REGION_SIGMA = 9;
const CONTRAST_SIGMA = 0.4;
const CENTER_SIGMA = 0.36;
// The mean Laplacian of lightness from which a superpixel counts as sharp.
const FOCUSED_DETAIL = 6;
// A subject is often cut off by the bottom of a photo.
const SIDE_WEIGHTS = {top: 1, left: 1, right: 1, bottom: 0.6};

function getGaussian(distance, sigma) {
  return Math.exp(-(distance * distance) / (2 * sigma * sigma));
}

export function getBorderWeight({sides}) {
  return Math.max(0, ...[...sides].map((side) => SIDE_WEIGHTS[side]));
}

/** A region is background if it touches the border along a length that is large for its area. */
function* computeBackgroundness(superpixels) {
  const edges = createColorEdges(superpixels, NOISE_LEVEL);
  const borderWeights = superpixels.map(getBorderWeight);
  const backgroundness = [];
  for (let seedIndex = 0; seedIndex < superpixels.length; seedIndex += 1) {
    let area = 0;
    let borderLength = 0;
    computePathCosts(edges, [seedIndex], 3 * REGION_SIGMA).forEach(
      (cost, index) => {
        const membership =
          cost === Infinity ? 0 : getGaussian(cost, REGION_SIGMA);
        area += membership;
        borderLength += membership * borderWeights[index];
      },
    );
    backgroundness.push(1 - getGaussian(borderLength / Math.sqrt(area), 1));
    yield;
  }
  return backgroundness;
}

/** Returns, from 0 to 1, how much fine detail is in and around each superpixel. A subject is in focus. */
function* computeFocus({width, height, lightness}, {labels, superpixels}) {
  const details = new Float32Array(superpixels.length);
  for (let y = 1; y < height - 1; y += 1) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index += 1) {
      details[labels[index]] += Math.abs(
        4 * lightness[index] -
          lightness[index - 1] -
          lightness[index + 1] -
          lightness[index - width] -
          lightness[index + width],
      );
    }
    yield;
  }
  const levels = superpixels.map(({pixelCount}, index) =>
    Math.min(1, details[index] / pixelCount / FOCUSED_DETAIL),
  );
  return superpixels.map(
    ({neighbors}, index) =>
      [...neighbors.keys()].reduce(
        (sum, neighbor) => sum + levels[neighbor],
        levels[index],
      ) /
      (neighbors.size + 1),
  );
}

/**
 * A task that returns, from 0 to 1, how much each superpixel stands out: its color contrast to
 * the background nearby, after Zhu et al., "Saliency optimization from robust background detection".
 */
export function* computeSaliency(image, regions) {
  const {width, height} = image;
  const {superpixels} = regions;
  const focus = yield* computeFocus(image, regions);
  const backgroundness = yield* computeBackgroundness(superpixels);
  const background = superpixels
    .map((superpixel, index) => ({...superpixel, share: backgroundness[index]}))
    .filter(({share}) => share > 0);
  const saliency = [];
  for (const [index, superpixel] of superpixels.entries()) {
    const getOffset = ({x, y}) =>
      Math.hypot((superpixel.x - x) / width, (superpixel.y - y) / height);
    let contrast = 0;
    let weightSum = 1e-6;
    background.forEach((other) => {
      const weight =
        other.share * getGaussian(getOffset(other), CONTRAST_SIGMA);
      // A geometric mean is low as soon as a good part of the background is similar.
      contrast += weight * Math.log(1 + getColorDistance(superpixel, other));
      weightSum += weight;
    });
    const centrality = getGaussian(
      getOffset({x: width / 2, y: height / 2}),
      CENTER_SIGMA,
    );
    saliency.push(
      Math.expm1(contrast / weightSum) *
        (1 - backgroundness[index]) *
        centrality *
        (0.15 + 0.85 * focus[index] ** 2),
    );
    yield;
  }
  // Below this contrast, in CIELAB units, nothing stands out.
  const peak = Math.max(
    4,
    [...saliency].sort((first, second) => second - first)[
      Math.floor(saliency.length / 100)
    ],
  );
  return saliency.map((value) => Math.min(1, value / peak));
}
