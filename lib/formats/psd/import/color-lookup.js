import {parseLinkProfile} from '../../../color';
import {ADJUSTMENTS} from '../../../render';

/**
 * A task that returns the `table` of a color lookup adjustment, or null if it is not for RGB or Lab.
 * Photoshop stores every kind of lookup file as an ICC profile too, and none before one is chosen.
 */
export function* readLookupTable({profile}) {
  const convert =
    profile?.length > 0 ? parseLinkProfile(profile) : (color) => color;
  if (!convert) return null;
  const {gridSize} = ADJUSTMENTS.colorLookup;
  const table = new Uint8ClampedArray(3 * gridSize ** 3);
  for (let index = 0; index < gridSize ** 3; index += 1) {
    const color = [2, 1, 0].map(
      (axis) =>
        (Math.floor(index / gridSize ** axis) % gridSize) / (gridSize - 1),
    );
    table.set(
      convert(color).map((value) => 255 * value),
      3 * index,
    );
    if (index % gridSize === 0) yield;
  }
  return new Uint8Array(table.buffer);
}
