import {
  compareByOrder,
  createGroupLayer,
  createPathLayer,
  createSolidPaint,
  createStrokeStyle,
  getPositionAbove,
  insertLayers,
  updateLayer,
} from '../../../document';
import {
  fitStrokeOutline,
  fitSubpath,
  getDistance,
  getSubpathsBounds,
  hasOverlap,
  interpolatePoint,
} from '../../../geometry';
import {
  combineSubpaths,
  createSkiaPath,
  getStabilizedPoints,
  getStrokeWidths,
  runInScope,
} from '../../../render';
import {UserError, createRange, createTimeSlicer} from '../../../runtime';

const MIN_FIT_TOLERANCE = 0.25;
const FIT_TOLERANCE_PER_WIDTH = 0.05;
// A center line has no edges to keep apart, so it can be fitted this many times more loosely.
const CENTER_LINE_TOLERANCE_FACTOR = 3;
// An eraser with less opacity only lightens a stroke.
const MIN_ERASER_OPACITY = 0.5;

export function hasBrushStrokes({type, maskSettings, payload}) {
  return (
    type === 'pixel' &&
    !maskSettings &&
    [...payload.operations.values()].some(
      (operation) => operation.type === 'brush',
    )
  );
}

/** Returns the `points` of a stroke with their widths, and its `outline`. */
function traceStroke(operation, document) {
  const widths = getStrokeWidths(operation, document);
  const points = getStabilizedPoints(operation).map(({x, y}, index) => ({
    x,
    y,
    width: widths[index],
  }));
  const meanWidth = widths.reduce((sum, width) => sum + width) / widths.length;
  const tolerance = Math.max(
    MIN_FIT_TOLERANCE,
    FIT_TOLERANCE_PER_WIDTH * meanWidth,
  );
  const outline = fitStrokeOutline(points, tolerance);
  return {
    points,
    meanWidth,
    tolerance,
    outline,
    bounds: getSubpathsBounds(outline),
  };
}

/** Adds points between samples that are further apart than `spacing`, so that no eraser falls between two. */
function resamplePoints(points, spacing) {
  return points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    const count = Math.max(1, Math.ceil(getDistance(point, next) / spacing));
    return createRange(0, count).map((step) =>
      interpolatePoint(point, next, step / count),
    );
  });
}

function splitAtErasers(Skia, {points, tolerance}, erasers) {
  if (erasers.length === 0) return [points];
  return runInScope((scope) => {
    const eraserPaths = erasers.map(({outline}) =>
      scope.add(createSkiaPath(Skia, outline)),
    );
    const runs = [[]];
    resamplePoints(points, 2 * tolerance).forEach((point) => {
      if (eraserPaths.some((path) => path.contains(point.x, point.y)))
        runs.push([]);
      else runs.at(-1).push(point);
    });
    return runs.filter((run) => run.length > 1);
  });
}

/** Each returns the fields of a path layer for a traced stroke, without what `erasers` removed. */
const CONVERTERS = {
  centerLines: (Skia, trace, erasers, paint) => ({
    subpaths: splitAtErasers(Skia, trace, erasers).map((run) =>
      fitSubpath(run, {
        tolerance: CENTER_LINE_TOLERANCE_FACTOR * trace.tolerance,
      }),
    ),
    stroke: createStrokeStyle({
      paint,
      width: trace.meanWidth,
      cap: 'round',
      join: 'round',
    }),
  }),
  outlines: (Skia, trace, erasers, paint) => ({
    subpaths:
      erasers.length > 0
        ? combineSubpaths(
            Skia,
            'subtract',
            [trace, ...erasers].map(({outline}) => ({subpaths: outline})),
          )
        : trace.outline,
    fill: paint,
  }),
};

async function createStrokeLayers(
  {Skia, document},
  operations,
  {mode, signal, onProgress},
) {
  const yieldIfDue = createTimeSlicer(signal);
  const laterErasers = [];
  const layers = [];
  for (const [index, operation] of [...operations]
    .sort(compareByOrder)
    .reverse()
    .entries()) {
    const {type, color, opacity} = operation;
    if (type === 'erase' && opacity >= MIN_ERASER_OPACITY)
      laterErasers.push(traceStroke(operation, document));
    if (type === 'brush') {
      const trace = traceStroke(operation, document);
      const erasers = laterErasers.filter(({bounds}) =>
        hasOverlap(bounds, trace.bounds),
      );
      const fields = CONVERTERS[mode](
        Skia,
        trace,
        erasers,
        createSolidPaint({...color, alpha: color.alpha * opacity}),
      );
      if (fields.subpaths.length > 0) layers.push(createPathLayer(fields));
    }
    onProgress?.((index + 1) / operations.length);
    await yieldIfDue();
  }
  return layers.reverse();
}

/**
 * Adds a group with a path for each brush stroke of a pixel layer. `options.mode` is 'centerLines' or
 * 'outlines'. The pixel layer is kept, and is hidden unless it shows more than strokes.
 */
export async function convertStrokes(editor, layer, options) {
  const operations = [...layer.payload.operations.values()];
  const pathLayers = await createStrokeLayers(
    editor.context,
    operations,
    options,
  );
  if (pathLayers.length === 0)
    throw new UserError('All strokes of this layer are erased.');
  const group = createGroupLayer({
    name: `${layer.name} curves`,
    transform: layer.transform,
    opacity: layer.opacity,
    blendMode: layer.blendMode,
  });
  const hasOnlyStrokes =
    !layer.params.baseAssetId &&
    operations.every(({type}) => type === 'brush' || type === 'erase');
  const isAdded = editor.execute('Convert to curves', (draft) => {
    insertLayers(draft, {
      layers: [
        group,
        ...pathLayers.map((pathLayer, order) => ({
          ...pathLayer,
          parentId: group.id,
          order,
        })),
      ],
      position: getPositionAbove(draft, layer.id),
    });
    if (hasOnlyStrokes) updateLayer(draft, {layerId: layer.id, visible: false});
  });
  if (isAdded) editor.selectLayers([group.id]);
}
