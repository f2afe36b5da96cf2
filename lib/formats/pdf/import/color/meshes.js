import {convertColor, resolveColor} from '../../../../color';
import {
  clampNumber,
  getPointsBounds,
  multiplyMatrices,
  toRect,
  transformBounds,
} from '../../../../geometry';
import {
  BlendMode,
  DisposalScope,
  TRANSPARENT,
  TileMode,
  VertexMode,
  createPaint,
  toSkiaMatrix,
} from '../../../../render';
import {CorruptFileError, createRange} from '../../../../runtime';
import {
  createRasterFrame,
  storeRasterNode,
} from '../../../common/rasterize-node';
import {REPORT_MESSAGES} from '../messages';
import {readStream} from '../syntax/streams';
import {readColorSpace} from './color-spaces';
import {readFunction} from './functions';
import {
  MeshReader,
  createFunctionGrid,
  iterateLatticeRows,
  iteratePatches,
  iterateTriangles,
} from './mesh-geometry';

const SHADING_TYPES = {
  function: 1,
  triangles: 4,
  lattice: 5,
  coons: 6,
  tensor: 7,
};
const PIXELS_PER_CELL = 12;
const MAX_PATCH_GRID_SIZE = 24;
const RAMP_COLOR_COUNT = 256;

function listTriangleIndexes({vertices, columnCount}) {
  const indexes = [];
  for (let index = 0; index + columnCount + 1 < vertices.length; index += 1) {
    const below = index + columnCount;
    if ((index + 1) % columnCount !== 0)
      indexes.push(index, index + 1, below, index + 1, below, below + 1);
  }
  return indexes;
}

function iterateGrids(shading, reader, pixelMatrix) {
  const type = shading.getNumber('ShadingType');
  if (type === SHADING_TYPES.triangles) return iterateTriangles(reader);
  if (type === SHADING_TYPES.lattice)
    return iterateLatticeRows(reader, shading.getNumber('VerticesPerRow'));
  if (type !== SHADING_TYPES.coons && type !== SHADING_TYPES.tensor)
    throw new CorruptFileError(`ShadingType ${type} is unknown`);
  return iteratePatches(
    reader,
    type === SHADING_TYPES.coons ? 12 : 16,
    (points) => {
      const {width, height} = toRect(
        transformBounds(pixelMatrix, getPointsBounds(points)),
      );
      return clampNumber(
        Math.ceil(Math.max(width, height) / PIXELS_PER_CELL),
        3,
        MAX_PATCH_GRID_SIZE,
      );
    },
  );
}

/**
 * A task that returns `{grids, ramp}`. The values of a vertex are its RGBA color, or with a `ramp`
 * of `{colors, start, end}`, its position on that ramp.
 */
function* readMesh({importer, resources}, shading, pixelMatrix) {
  const space = yield* readColorSpace(
    importer,
    shading.get('ColorSpace'),
    resources,
  );
  const transforms = yield* importer.loadColorTransforms();
  function convertToRgba(components) {
    const color = resolveColor(
      space.toColor(components),
      importer.document.swatches,
    );
    importer.recordColor(color);
    return [...convertColor(color, 'rgb', transforms).components, 1];
  }
  const colorFunction =
    shading.get('Function') &&
    (yield* readFunction(importer, shading.get('Function')));
  const evaluateColor = (inputs) =>
    convertToRgba(colorFunction.evaluate(inputs));
  if (shading.get('ShadingType') === SHADING_TYPES.function)
    return {grids: [createFunctionGrid(shading, evaluateColor)]};

  const reader = new MeshReader(
    shading,
    yield* readStream(shading),
    colorFunction
      ? {componentCount: 1, convertValues: (values) => values}
      : {
          componentCount: space.initialComponents.length,
          convertValues: convertToRgba,
        },
  );
  const [start, end] = reader.decode.slice(4);
  const getRampColor = (index) =>
    evaluateColor([start + ((end - start) * index) / (RAMP_COLOR_COUNT - 1)]);
  return {
    grids: iterateGrids(shading, reader, pixelMatrix),
    ramp: colorFunction && {
      start,
      end,
      colors: createRange(0, RAMP_COLOR_COUNT).map(getRampColor),
    },
  };
}

function createSkiaVertices(Skia, grid, ramp) {
  const {vertices} = grid;
  // A ramp varies only along x. Skia skips a triangle whose texture has no area, so y is made irregular.
  const texturePoints = ramp
    ? vertices.map(({values}, index) => ({
        x: values[0] + (index % 7) * 1e-4 * (ramp.end - ramp.start),
        y: (index * index) % 11,
      }))
    : null;
  const colors = ramp
    ? undefined
    : vertices.map(({values}) => Float32Array.from(values));
  return Skia.MakeVertices(
    VertexMode.Triangles,
    vertices,
    texturePoints,
    colors,
    listTriangleIndexes(grid),
  );
}

/** A task that returns a pixel layer node for the part within `bounds` of a shading that no Paint can hold. */
export function* rasterizeMesh(scope, shading, {matrix, bounds}) {
  const {importer} = scope;
  const {Skia, createRasterSurface} = importer.services.graphics;
  const frame = createRasterFrame(importer.getRasterScope(), bounds);
  const pixelMatrix = multiplyMatrices(frame.matrix, matrix);
  const {grids, ramp} = yield* readMesh(scope, shading, pixelMatrix);
  const disposalScope = new DisposalScope();
  try {
    const surface = disposalScope.add(
      createRasterSurface(frame.width, frame.height),
    );
    const shader =
      ramp &&
      disposalScope.add(
        Skia.Shader.MakeLinearGradient(
          {x: ramp.start, y: 0},
          {x: ramp.end, y: 0},
          ramp.colors.map((color) => Float32Array.from(color)),
          null,
          TileMode.Clamp,
        ),
      );
    const paint = disposalScope.add(createPaint(Skia, {shader}));
    const canvas = surface.getCanvas();
    canvas.clear(TRANSPARENT);
    canvas.concat(toSkiaMatrix(pixelMatrix));
    for (const grid of grids) {
      const vertices = createSkiaVertices(Skia, grid, ramp);
      canvas.drawVertices(
        vertices,
        ramp ? BlendMode.Src : BlendMode.Dst,
        paint,
      );
      vertices.dispose();
      yield;
    }
    const node = yield* importer.writeAssets(
      storeRasterNode(importer, surface.makeImageSnapshot(), frame),
    );
    node.layer.name = 'Gradient mesh';
    importer.addReportEntry(REPORT_MESSAGES.mesh, node.layer.id);
    return node;
  } finally {
    disposalScope.dispose();
  }
}
