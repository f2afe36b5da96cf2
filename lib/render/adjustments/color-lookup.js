const GRID_SIZE = 32;

/** `values.table` holds the RGB bytes of each node of the grid. Blue changes fastest, and red slowest. */
export const colorLookup = {
  label: 'Color lookup',
  icon: 'table',
  parameters: [],
  gridSize: GRID_SIZE,
  source: 'float3 adjustColor(float3 color) { return lookUp3(color).rgb; }',
  createTable:
    ({table}) =>
    (color) => {
      const index = color.reduce(
        (sum, value) => sum * GRID_SIZE + Math.round(value * (GRID_SIZE - 1)),
        0,
      );
      return color.map((value, channel) => table[3 * index + channel] / 255);
    },
};
