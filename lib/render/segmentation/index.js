import {getDistanceToPolyline} from '../../geometry';
import {createLabImage} from './color-planes';
import {computePathCosts, createColorEdges} from './geodesic';
import {runGrabCut} from './grab-cut';
import {computeSaliency, getBorderWeight} from './saliency';
import {findSuperpixels} from './superpixels';

// The tasks here take reduced RGBA bytes `{pixels, width, height}`, and return one byte per pixel:
// 1 where it is selected.

/** The long side of the image that segmentSubject expects. */
export const SUBJECT_IMAGE_SIZE = 272;
/** The long side of the image that growRegion expects. */
export const REGION_IMAGE_SIZE = 200;

const FINE_STEP = 5;
const SALIENCY_SUPERPIXEL_COUNT = 300;
// A part of the subject is kept if its saliency is at least this share of the strongest part's.
const MIN_PART_SHARE = 0.2;
const SEED_PRIOR = 50;

/** Returns the indexes of each connected group of selected superpixels. */
function findParts(superpixels, isSelected) {
  const isVisited = isSelected.map((value) => !value);
  const parts = [];
  superpixels.forEach((superpixel, seedIndex) => {
    if (isVisited[seedIndex]) return;
    const part = [seedIndex];
    isVisited[seedIndex] = true;
    for (const index of part) {
      superpixels[index].neighbors.forEach((length, neighbor) => {
        if (!isVisited[neighbor]) part.push(neighbor);
        isVisited[neighbor] = true;
      });
    }
    parts.push(part);
  });
  return parts;
}

/** Returns the mask of `indexes`, without holes that are small beside it. */
function createMask({labels, superpixels}, indexes) {
  const selected = new Set(indexes);
  findParts(
    superpixels,
    superpixels.map((superpixel, index) => !selected.has(index)),
  )
    .filter(
      (hole) =>
        hole.length < indexes.length / 25 &&
        hole.every((index) => superpixels[index].sides.size === 0),
    )
    .forEach((hole) => hole.forEach((index) => selected.add(index)));
  return Uint8Array.from(labels, (label) => Number(selected.has(label)));
}

/** Finds the main subject: saliency gives the first estimate, and graph cuts refine it. */
export function* segmentSubject(rgbaImage) {
  const image = yield* createLabImage(rgbaImage);
  const coarse = yield* findSuperpixels(
    image,
    Math.max(
      2,
      Math.round(
        Math.sqrt((image.width * image.height) / SALIENCY_SUPERPIXEL_COUNT),
      ),
    ),
  );
  const coarseSaliency = yield* computeSaliency(image, coarse);
  const regions = yield* findSuperpixels(image, FINE_STEP);
  const {labels, superpixels} = regions;
  const saliency = superpixels.map(() => 0);
  labels.forEach((label, index) => {
    saliency[label] +=
      coarseSaliency[coarse.labels[index]] / superpixels[label].pixelCount;
  });

  const isForeground = yield* runGrabCut(image, regions, {
    priors: saliency.map(
      (value, index) =>
        3 * (Math.min(value, 0.6) - 0.3) - getBorderWeight(superpixels[index]),
    ),
    foregroundWeights: saliency.map((value) => Math.max(0, value - 0.3)),
    backgroundWeights: saliency.map((value) => Math.max(0, 0.2 - value)),
    iterationCount: 3,
    smoothness: 16,
  });
  const parts = findParts(superpixels, isForeground);
  const strengths = parts.map((part) =>
    part.reduce((sum, index) => sum + saliency[index], 0),
  );
  return createMask(
    regions,
    parts
      .filter(
        (part, index) =>
          strengths[index] >= MIN_PART_SHARE * Math.max(...strengths),
      )
      .flat(),
  );
}

/** Extends a stroke through `points` to the edges around it, up to about `reach` pixels away. */
export function* growRegion(rgbaImage, {points, radius, reach}) {
  const image = yield* createLabImage(rgbaImage);
  const regions = yield* findSuperpixels(image, FINE_STEP);
  const {labels, superpixels} = regions;
  const distances = superpixels.map((superpixel) =>
    getDistanceToPolyline(points, superpixel),
  );
  const touchedLabels = points
    .filter(({x}) => x >= 0 && x < image.width)
    .map(({x, y}) => labels[Math.floor(y) * image.width + Math.floor(x)]);
  const isSeed = distances.map(
    (distance, index) =>
      distance <= radius / 2 || touchedLabels.includes(index),
  );
  const costs = computePathCosts(
    createColorEdges(superpixels, 3),
    [...isSeed.keys()].filter((index) => isSeed[index]),
  );
  yield;

  const isForeground = yield* runGrabCut(image, regions, {
    priors: distances.map((distance, index) =>
      isSeed[index]
        ? SEED_PRIOR
        : 1 - Math.min(2, costs[index] / 12) - 4.5 * (distance / reach) ** 4,
    ),
    foregroundWeights: [...costs].map((cost, index) =>
      isSeed[index] ? 1 : 0.3 * Math.exp(-cost / 3),
    ),
    backgroundWeights: [...costs].map((cost) =>
      Math.min(1, Math.max(0, cost / 15 - 0.5)),
    ),
    iterationCount: 1,
    smoothness: 10,
  });
  return createMask(
    regions,
    findParts(superpixels, isForeground)
      .filter((part) => part.some((index) => isSeed[index]))
      .flat(),
  );
}
