import {createSolidPaint} from '../../../../document';
import {
  createBounds,
  createPolygonSubpath,
  createTranslation,
  getBoundsCorners,
  getDeterminant,
  getMatrixScale,
  createScale,
  multiplyMatrices,
  toRect,
  transformSubpaths,
} from '../../../../geometry';
import {CorruptFileError, createRange} from '../../../../runtime';
import {createGroupNode} from '../../../common/layer-nodes';
import {createPattern} from '../../../common/layer-patterns';
import {readGradient} from '../color/gradients';
import {buildNodes} from '../layers/build-nodes';
import {REPORT_MESSAGES} from '../messages';
import {addPathClip, createGraphicsState} from './graphics-state';

/**
 * A Paint in page coordinates, or something that only layers can show: a LayerPattern, or `{type: 'mesh', shading, matrix, opacity}`.
 * @typedef {object} PdfPaint
 */

const GRADIENT_SHADING_TYPES = [2, 3];
const MAX_TILE_OVERLAP_COUNT = 4;
const STEP_TOLERANCE = 0.01;

/** Returns the outline of `bounds` under `matrix`. */
export function createBoxSubpaths(bounds, matrix) {
  const subpaths = [createPolygonSubpath(getBoundsCorners(bounds))];
  return matrix ? transformSubpaths(matrix, subpaths) : subpaths;
}

export function needsLayers(paint) {
  return paint?.type === 'layerPattern' || paint?.type === 'mesh';
}

export function applyAlpha(paint, alpha) {
  if (!paint || alpha === 1) return paint;
  const fadeColor = (owner) => ({
    ...owner,
    color: {...owner.color, alpha: owner.color.alpha * alpha},
  });
  if (paint.color) return fadeColor(paint);
  return paint.stops
    ? {...paint, stops: paint.stops.map(fadeColor)}
    : {...paint, opacity: alpha};
}

/** A task that returns the PdfPaint of a shading under `matrix`, for an area within `bounds`. */
export function* readShadingPaint(scope, shading, {matrix, bounds}) {
  if (!getDeterminant(matrix)) return null;
  return GRADIENT_SHADING_TYPES.includes(shading.get('ShadingType'))
    ? yield* readGradient(scope, shading, {matrix, bounds})
    : {type: 'mesh', shading, matrix, opacity: 1};
}

/** Returns the offsets of the cells that reach into one tile, along one axis. */
function listCellOffsets(cellSize, step) {
  return createRange(
    0,
    Math.min(
      MAX_TILE_OVERLAP_COUNT,
      Math.max(1, Math.ceil(cellSize / step - STEP_TOLERANCE)),
    ),
  )
    .map((index) => -index * step)
    .reverse();
}

function* readTilingPaint({importer, resources}, stream, {matrix, color}) {
  const box = stream.getBounds('BBox');
  const cell = box && toRect(box);
  if (!(cell?.width > 0 && cell.height > 0))
    throw new CorruptFileError('tiling pattern has no BBox');
  const stepX = Math.abs(stream.getNumber('XStep') || cell.width);
  const stepY = Math.abs(stream.getNumber('YStep') || cell.height);
  // The tile is built at the scale of the page, so that tolerances and hairlines mean the same in it.
  const scale = getMatrixScale(matrix);
  const [width, height] = [stepX * scale, stepY * scale];
  const isUncolored = stream.get('PaintType') === 2;
  const nodes = [];
  for (const x of listCellOffsets(cell.width, stepX)) {
    for (const y of listCellOffsets(cell.height, stepY)) {
      const state = createGraphicsState({
        matrix: multiplyMatrices(
          createScale(scale),
          createTranslation(x - cell.x, y - cell.y),
        ),
        clipBounds: createBounds(0, 0, width, height),
        color: isUncolored ? color : undefined,
      });
      state.isColorFixed = isUncolored;
      addPathClip(state, createBoxSubpaths(box, state.matrix));
      const items = yield* importer.interpretContent([stream], {
        resources: stream.getDictionary('Resources') ?? resources,
        state,
      });
      nodes.push(yield* buildNodes(importer, items));
    }
  }
  const transform = multiplyMatrices(
    matrix,
    createTranslation(cell.x, cell.y),
    createScale(1 / scale),
  );
  return createPattern(
    createGroupNode(nodes.flat()),
    {width, height, transform, opacity: 1},
    importer.getRasterScope(),
  );
}

/** A task that returns the PdfPaint of the 'fill' or 'stroke' `side`, without its alpha, or null. */
export function* readPaint(scope, side, bounds) {
  const {importer, state} = scope;
  const source = state[side];
  const {color, pattern} = source;
  if (!pattern) {
    if (!color) return null;
    importer.recordColor(color);
    if (
      state.overprints &&
      (color.swatchId || (color.space === 'cmyk' && color.components[3] < 1))
    )
      importer.addReportEntry(REPORT_MESSAGES.overprint);
    source.paint ??= createSolidPaint(color);
    return source.paint;
  }
  const matrix = multiplyMatrices(
    pattern.baseMatrix,
    pattern.dictionary.getMatrix('Matrix'),
  );
  const shading = pattern.dictionary.getDictionary('Shading');
  if (shading) return yield* readShadingPaint(scope, shading, {matrix, bounds});
  if (!getDeterminant(matrix)) return null;
  const paints = importer.tilingPaints.get(pattern.dictionary) ?? new Map();
  const key = JSON.stringify([matrix, color]);
  const paint =
    paints.get(key) ??
    (yield* readTilingPaint(scope, pattern.dictionary, {matrix, color}));
  // Layers can be used only once, and a Paint any number of times.
  if (!needsLayers(paint))
    importer.tilingPaints.set(pattern.dictionary, paints.set(key, paint));
  return paint;
}
