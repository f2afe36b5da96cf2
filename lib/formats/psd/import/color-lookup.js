import {ADJUSTMENTS} from '../../../render';

const NUMBER_ROW_PATTERN = /^\s*[-+.\d]/;

/** In a .cube file, red changes fastest and values are from 0 to 1. */
function readCube(rows) {
  const size = Math.round(Math.cbrt(rows.length));
  return {rows, size, strides: [1, size, size ** 2], maxValue: 1};
}

/** A .3dl file starts with the positions of its grid. Blue changes fastest, and values are integers of 10 to 16 bits. */
function read3dl([positions, ...rows]) {
  const size = positions.length;
  const largestValue = rows.reduce((max, row) => Math.max(max, ...row), 0);
  const maxValue =
    [1023, 4095, 16383].find((limit) => largestValue <= limit) ?? 65535;
  return {rows, size, strides: [size ** 2, size, 1], maxValue};
}

const TABLE_READERS = {cube: readCube, '3dl': read3dl};

/** Interpolates trilinearly at `position`, which is in steps of the table's grid. */
function sampleTable(table, position, axis = 0, rowIndex = 0) {
  const {rows, strides} = table;
  if (axis === 3) return rows[rowIndex];
  const step = Math.floor(position[axis]);
  const ratio = position[axis] - step;
  const low = sampleTable(
    table,
    position,
    axis + 1,
    rowIndex + step * strides[axis],
  );
  if (ratio === 0) return low;
  const high = sampleTable(
    table,
    position,
    axis + 1,
    rowIndex + (step + 1) * strides[axis],
  );
  return low.map((value, channel) => value + ratio * (high[channel] - value));
}

/** A task that returns the `table` of a color lookup adjustment, or null if its file has another format. */
export function* readLookupTable({lutFormat, lut3DFileData}) {
  if (!lut3DFileData || !TABLE_READERS[lutFormat]) return null;
  const rows = [];
  for (const line of new TextDecoder().decode(lut3DFileData).split(/[\r\n]+/)) {
    if (NUMBER_ROW_PATTERN.test(line))
      rows.push(line.trim().split(/\s+/).map(Number));
    yield;
  }
  const source = rows.length > 0 && TABLE_READERS[lutFormat](rows);
  if (!source || source.rows.length !== source.size ** 3) return null;
  const {gridSize} = ADJUSTMENTS.colorLookup;
  const table = new Uint8ClampedArray(3 * gridSize ** 3);
  for (let index = 0; index < gridSize ** 3; index += 1) {
    const position = [0, 1, 2].map(
      (axis) =>
        ((Math.floor(index / gridSize ** axis) % gridSize) *
          (source.size - 1)) /
        (gridSize - 1),
    );
    table.set(
      sampleTable(source, position)
        .slice(0, 3)
        .map((value) => (255 * value) / source.maxValue),
      3 * index,
    );
    yield;
  }
  return new Uint8Array(table.buffer);
}
