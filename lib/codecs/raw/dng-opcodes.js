import {clampNumber, interpolateNumber} from '../../geometry';
import {createDataView, createRange} from '../../runtime';

const OPCODE_IDS = {
  warpRectilinear: 1,
  mapTable: 7,
  mapPolynomial: 8,
  gainMap: 9,
};
const GAIN_GRID = {width: 17, height: 13};

/** Returns `{id, view}` for each opcode of a list, which is always big-endian. */
export function readOpcodes(bytes) {
  if (!bytes) return [];
  const view = createDataView(bytes);
  const opcodes = [];
  for (
    let offset = 4;
    offset + 16 <= bytes.length;
    offset += 16 + view.getUint32(offset + 12)
  ) {
    opcodes.push({
      id: view.getUint32(offset),
      view: createDataView(bytes.subarray(offset + 16)),
    });
  }
  return opcodes;
}

export function hasLensWarp(opcodes) {
  return opcodes.some(({id}) => id === OPCODE_IDS.warpRectilinear);
}

/** An opcode starts with top, left, bottom, right, first plane, plane count, row pitch and column pitch. */
function selectOpcodes(opcodes, ids, {x, y, plane}) {
  return opcodes.filter(({id, view}) => {
    if (!ids.includes(id)) return false;
    const [top, left, , , firstPlane, planeCount, rowPitch, columnPitch] =
      createRange(0, 8).map((index) => view.getUint32(4 * index));
    return (
      plane >= firstPlane &&
      plane < firstPlane + planeCount &&
      (y - top) % rowPitch === 0 &&
      (x - left) % columnPitch === 0
    );
  });
}

/** Returns the function of a level from 0 to 1 that the opcodes apply at `site`, which is `{x, y, plane}`. */
export function createLevelMapping(opcodes, site) {
  const steps = selectOpcodes(
    opcodes,
    [OPCODE_IDS.mapTable, OPCODE_IDS.mapPolynomial],
    site,
  ).map(({id, view}) => {
    const count = view.getUint32(32);
    if (id === OPCODE_IDS.mapTable)
      return (level) =>
        view.getUint16(
          36 + 2 * Math.min(count - 1, Math.round(level * 65535)),
        ) / 65535;
    const coefficients = createRange(0, Math.min(count, 8) + 1).map((index) =>
      view.getFloat64(36 + 8 * index),
    );
    return (level) =>
      coefficients.reduceRight(
        (sum, coefficient) => sum * level + coefficient,
        0,
      );
  });
  return steps.length > 0
    ? (level) =>
        steps.reduce(
          (value, mapLevel) => clampNumber(mapLevel(value), 0, 1),
          level,
        )
    : null;
}

function sampleGainMap(view, plane, {u, v}) {
  const [rowCount, columnCount, planeCount] = [32, 36, 72].map((offset) =>
    view.getUint32(offset),
  );
  const row = clampNumber(
    (v - view.getFloat64(56)) / view.getFloat64(40) || 0,
    0,
    rowCount - 1,
  );
  const column = clampNumber(
    (u - view.getFloat64(64)) / view.getFloat64(48) || 0,
    0,
    columnCount - 1,
  );
  const sampleRow = (rowIndex) => {
    const getGain = (columnIndex) =>
      view.getFloat32(
        76 +
          4 *
            ((rowIndex * columnCount + columnIndex) * planeCount +
              Math.min(plane, planeCount - 1)),
      );
    return interpolateNumber(
      getGain(Math.floor(column)),
      getGain(Math.ceil(column)),
      column % 1,
    );
  };
  return interpolateNumber(
    sampleRow(Math.floor(row)),
    sampleRow(Math.ceil(row)),
    row % 1,
  );
}

/**
 * Returns the lens shading gains of the four `sites` on one grid over the crop, or null without
 * any. `toActiveArea({u, v})` maps a relative position in the crop to one in the active area.
 */
export function createGainMap(opcodes, sites, toActiveArea) {
  const mapsBySite = sites.map((site) =>
    selectOpcodes(opcodes, [OPCODE_IDS.gainMap], site),
  );
  if (mapsBySite.every((maps) => maps.length === 0)) return null;
  const {width, height} = GAIN_GRID;
  const gains = new Float32Array(4 * width * height).map((value, index) => {
    const position = toActiveArea({
      u: ((index >> 2) % width) / (width - 1),
      v: Math.floor((index >> 2) / width) / (height - 1),
    });
    return mapsBySite[index % 4].reduce(
      (gain, {view}) =>
        gain * sampleGainMap(view, sites[index % 4].plane, position),
      1,
    );
  });
  return {width, height, gains};
}
