import {transformPoint} from '../../../../geometry';
import {CorruptFileError, createRange} from '../../../../runtime';
import {BitReader, isBitCount} from '../syntax/bit-reader';

/**
 * Vertices `{x, y, values}` in rows of `columnCount`. A triangle is a grid whose last vertex is repeated.
 * @typedef {{vertices: object[], columnCount: number}} VertexGrid
 */

const FUNCTION_GRID_SIZE = 129;
// The position of each point of a patch, in the order of the stream, in its 4 × 4 net of control points.
const NET_INDEXES = [0, 1, 2, 3, 7, 11, 15, 14, 13, 12, 8, 4, 5, 6, 10, 9];
const BOUNDARY_POINT_COUNT = 12;
// An inner point of a Coons patch, in ninths of the boundary points from its nearest corner on.
const COONS_WEIGHTS = [-4, 6, 0, -2, 3, 0, -1, 0, 3, -2, 0, 6];

function createGrid(size, createVertex) {
  const steps = createRange(0, size).map((index) => index / (size - 1));
  return {
    columnCount: size,
    vertices: steps.flatMap((u) => steps.map((v) => createVertex(u, v))),
  };
}

/** Returns the grid of a function-based shading. `getValues([x, y])` gives the values of a vertex. */
export function createFunctionGrid(shading, getValues) {
  const [minX, maxX, minY, maxY] = shading.getNumbers('Domain', 4) ?? [
    0, 1, 0, 1,
  ];
  const matrix = shading.getMatrix('Matrix');
  return createGrid(FUNCTION_GRID_SIZE, (u, v) => {
    const point = {x: minX + u * (maxX - minX), y: minY + v * (maxY - minY)};
    return {
      ...transformPoint(matrix, point),
      values: getValues([point.x, point.y]),
    };
  });
}

/** Reads the records of a mesh stream. `convertValues` is applied to each color. */
export class MeshReader extends BitReader {
  constructor(shading, bytes, {componentCount, convertValues}) {
    super(bytes);
    this.decode = shading.getNumbers('Decode', 4 + 2 * componentCount);
    this.coordinateBitCount = shading.getNumber('BitsPerCoordinate');
    this.componentBitCount = shading.getNumber('BitsPerComponent');
    this.flagBitCount = shading.getNumber('BitsPerFlag') ?? 8;
    this.componentIndexes = createRange(0, componentCount);
    this.convertValues = convertValues;
    if (
      !this.decode ||
      ![
        this.coordinateBitCount,
        this.componentBitCount,
        this.flagBitCount,
      ].every(isBitCount)
    )
      throw new CorruptFileError('mesh shading lacks Decode or a bit count');
  }

  hasRecord() {
    this.alignToByte();
    return this.hasBits(2 * this.coordinateBitCount + this.componentBitCount);
  }

  readFlag() {
    return this.readBits(this.flagBitCount) & 3;
  }

  readPoint() {
    const {decode, coordinateBitCount} = this;
    return {
      x: this.readScaled(coordinateBitCount, decode[0], decode[1]),
      y: this.readScaled(coordinateBitCount, decode[2], decode[3]),
    };
  }

  readValues() {
    const {decode, componentBitCount} = this;
    return this.convertValues(
      this.componentIndexes.map((index) =>
        this.readScaled(
          componentBitCount,
          decode[4 + 2 * index],
          decode[5 + 2 * index],
        ),
      ),
    );
  }

  readVertex() {
    return {...this.readPoint(), values: this.readValues()};
  }
}

export function* iterateTriangles(reader) {
  let corners = [];
  while (reader.hasRecord()) {
    const flag = reader.readFlag();
    // The flag tells which edge of the previous triangle is shared.
    if (corners.length === 3)
      corners = flag === 0 ? [] : [corners[flag === 1 ? 1 : 0], corners[2]];
    corners.push(reader.readVertex());
    if (corners.length === 3)
      yield {columnCount: 2, vertices: [...corners, corners[2]]};
  }
}

export function* iterateLatticeRows(reader, columnCount) {
  let vertices = [];
  while (reader.hasRecord()) {
    vertices.push(reader.readVertex());
    if (vertices.length === 2 * columnCount) {
      yield {columnCount, vertices};
      vertices = vertices.slice(columnCount);
    }
  }
}

function sumPoints(points, getWeight) {
  const sum = {x: 0, y: 0};
  for (let index = 0; index < points.length; index += 1) {
    const weight = getWeight(index);
    sum.x += weight * points[index].x;
    sum.y += weight * points[index].y;
  }
  return sum;
}

function getBezierWeights(t) {
  const s = 1 - t;
  return [s * s * s, 3 * s * s * t, 3 * s * t * t, t * t * t];
}

function createPatchGrid(points, colors, size) {
  const innerPoints =
    points.length > BOUNDARY_POINT_COUNT
      ? []
      : [0, 3, 6, 9].map((corner) =>
          sumPoints(
            points,
            (index) =>
              COONS_WEIGHTS[
                (index - corner + BOUNDARY_POINT_COUNT) % BOUNDARY_POINT_COUNT
              ] / 9,
          ),
        );
  const controlPoints = [...points, ...innerPoints];
  return createGrid(size, (u, v) => {
    const rowWeights = getBezierWeights(u);
    const columnWeights = getBezierWeights(v);
    const vertex = sumPoints(
      controlPoints,
      (index) =>
        rowWeights[NET_INDEXES[index] >> 2] *
        columnWeights[NET_INDEXES[index] & 3],
    );
    vertex.values = colors[0].map(
      (value, index) =>
        (1 - u) * ((1 - v) * value + v * colors[1][index]) +
        u * (v * colors[2][index] + (1 - v) * colors[3][index]),
    );
    return vertex;
  });
}

/** `pointCount` is 12 for Coons patches and 16 for tensor patches. `getGridSize(points)` sets how finely each is divided. */
export function* iteratePatches(reader, pointCount, getGridSize) {
  let points = [];
  let colors = [];
  while (reader.hasRecord()) {
    const flag = reader.readFlag();
    const boundary = [
      ...points.slice(0, BOUNDARY_POINT_COUNT),
      ...points.slice(0, 1),
    ];
    points = flag === 0 ? [] : boundary.slice(3 * flag, 3 * flag + 4);
    colors = flag === 0 ? [] : [...colors, ...colors].slice(flag, flag + 2);
    while (points.length < pointCount) points.push(reader.readPoint());
    while (colors.length < 4) colors.push(reader.readValues());
    if (reader.hasBits(0))
      yield createPatchGrid(points, colors, getGridSize(points));
  }
}
