import TinyQueue from 'tinyqueue';

import {getColorDistance} from './superpixels';

/** Returns `{index, cost}` for each neighbor of each superpixel. Differences up to `noiseLevel` are free. */
export function createColorEdges(superpixels, noiseLevel) {
  return superpixels.map((superpixel) =>
    [...superpixel.neighbors.keys()].map((index) => ({
      index,
      cost: Math.max(
        0,
        getColorDistance(superpixel, superpixels[index]) - noiseLevel,
      ),
    })),
  );
}

/** Returns the cost of the cheapest path from any of `seedIndexes`. It is Infinity above `maxCost`. */
export function computePathCosts(edges, seedIndexes, maxCost = Infinity) {
  const costs = new Float64Array(edges.length).fill(Infinity);
  seedIndexes.forEach((index) => {
    costs[index] = 0;
  });
  const queue = new TinyQueue(
    seedIndexes.map((index) => ({index, cost: 0})),
    (first, second) => first.cost - second.cost,
  );
  while (queue.length > 0) {
    const nearest = queue.pop();
    if (nearest.cost === costs[nearest.index]) {
      edges[nearest.index].forEach(({index, cost: edgeCost}) => {
        const cost = nearest.cost + edgeCost;
        if (cost < costs[index] && cost <= maxCost) {
          costs[index] = cost;
          queue.push({index, cost});
        }
      });
    }
  }
  return costs;
}
