import {encodeHalfFloat} from '../../codecs/half-float';
import {clampNumber} from '../../geometry';

const NODES_PER_STEP = 64;

/**
 * A color transform sampled on a grid, laid out as an RGBA image of half floats. The first two
 * inputs run along x and y within a slice, and the third and fourth select the slice.
 * @typedef {{gridSize: number, width: number, height: number, halves: Uint16Array}} BakedTable
 */

/** A task that returns the BakedTable of `evaluate`, which maps 1 to 4 values in 0…1 to at most 4. */
export function* bakeTable({inputCount, gridSize}, evaluate) {
  const width = gridSize ** (inputCount > 2 ? 2 : 1);
  const height = gridSize ** inputCount / width;
  const halves = new Uint16Array(4 * width * height);
  const step = 1 / (gridSize - 1);
  for (let index = 0; index < width * height; index += 1) {
    const x = index % width;
    const y = Math.floor(index / width);
    const inputs = [
      (x % gridSize) * step,
      (y % gridSize) * step,
      Math.floor(x / gridSize) * step,
      Math.floor(y / gridSize) * step,
    ];
    const outputs = evaluate(inputs.slice(0, inputCount));
    for (let channel = 0; channel < 4; channel += 1) {
      halves[4 * index + channel] = encodeHalfFloat(
        clampNumber(outputs[channel] ?? 1, 0, 1),
      );
    }
    if (index % NODES_PER_STEP === 0) yield;
  }
  return {gridSize, width, height, halves};
}
