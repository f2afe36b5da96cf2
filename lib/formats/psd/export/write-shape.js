import {getStrokeAlignment} from '../../../document';
import {
  containsBounds,
  createBounds,
  getDistance,
  getMatrixScale,
  getSignedArea,
  getSubpathsBounds,
  toRect,
  transformSubpaths,
} from '../../../geometry';
import {getItemMatrix, getVectorSubpaths} from '../../../render';
import {CLIP_PAINT} from '../../common/layer-nodes';
import {writePixelLength} from '../records';
import {MESSAGES} from './messages';
import {
  isSimilarityMatrix,
  writeGradientStops,
  writePaint,
} from './write-paints';

// Photoshop accepts path coordinates up to this many widths or heights of the canvas.
const MAX_COORDINATE_RATIO = 16;

/** Returns `{subpaths, bounds}` of a vector item on the canvas, or null if a PSD path cannot hold it. */
export function getCanvasOutline({context, canvasBounds}, item) {
  const subpaths = transformSubpaths(
    getItemMatrix(item),
    getVectorSubpaths(item.layer, context),
  );
  const bounds = getSubpathsBounds(subpaths);
  const [maxX, maxY] = [canvasBounds.maxX, canvasBounds.maxY].map(
    (size) => size * MAX_COORDINATE_RATIO,
  );
  return bounds &&
    containsBounds(createBounds(-maxX, -maxY, 2 * maxX, 2 * maxY), bounds)
    ? {subpaths, bounds}
    : null;
}

/** Only the first path has an operation, so that all form one component under its fill rule. */
export function writePaths({subpaths}, fillRule) {
  return subpaths.map(({isClosed, nodes}, index) => ({
    open: !isClosed,
    operation: index === 0 ? 'combine' : undefined,
    fillRule: fillRule === 'evenodd' ? 'even-odd' : 'non-zero',
    knots: nodes.map(({x, y, inHandle, outHandle, type}) => ({
      linked: type !== 'sharp',
      points: [inHandle.x, inHandle.y, x, y, outHandle.x, outHandle.y],
    })),
  }));
}

function isCanvasRectangle(
  {canvasBounds},
  {subpaths: [subpath, ...others], bounds},
) {
  const {width, height} = toRect(canvasBounds);
  const isCorner = (node) =>
    [0, width].includes(node.x) &&
    [0, height].includes(node.y) &&
    getDistance(node, node.inHandle) + getDistance(node, node.outHandle) === 0;
  return (
    others.length === 0 &&
    subpath.nodes.length === 4 &&
    subpath.nodes.every(isCorner) &&
    containsBounds(bounds, canvasBounds) &&
    getSignedArea(subpath) !== 0
  );
}

function writeStroke(exporter, stroke, {subpaths}, placement) {
  const content = writePaint(exporter, stroke.paint, placement);
  if (!content || !isSimilarityMatrix(placement.matrix)) return null;
  return {
    strokeEnabled: true,
    content,
    opacity: stroke.paint.color?.alpha ?? 1,
    blendMode: 'normal',
    lineWidth: writePixelLength(
      stroke.width * getMatrixScale(placement.matrix),
    ),
    lineCapType: stroke.cap,
    lineJoinType: stroke.join,
    miterLimit: stroke.miterLimit,
    lineAlignment: getStrokeAlignment(stroke, subpaths),
    // Dashes are in widths of the stroke.
    lineDashSet: stroke.dashes.map((length) => ({
      units: 'None',
      value: length / stroke.width,
    })),
    lineDashOffset: {units: 'Points', value: stroke.dashOffset / stroke.width},
    resolution: exporter.dpi,
  };
}

/** A fill color has no opacity in a PSD, but the stops of a gradient do. */
function writeTranslucentFill(exporter, {id, params: {fill}}) {
  exporter.addReportEntry(MESSAGES.translucentFill, id);
  const stops = [0, 1].map((offset) => ({offset, color: fill.color}));
  return {...writeGradientStops(exporter, stops), style: 'linear', angle: 0};
}

/** Returns the fields of the shape or fill layer for a vector item, or null if Photoshop cannot draw it. */
export function writeShape(exporter, item) {
  const {layer} = item;
  const {kind, fill, stroke, fillRule} = layer.params;
  const outline = getCanvasOutline(exporter, item);
  const hasStroke = stroke?.width > 0;
  if (!outline || (hasStroke && fill && stroke.isBehindFill)) return null;
  const isFillLayer =
    Boolean(fill) && !hasStroke && isCanvasRectangle(exporter, outline);
  const placement = {
    matrix: getItemMatrix(item),
    frame: outline.bounds,
    isAligned: !isFillLayer,
  };
  const vectorFill = writePaint(exporter, fill ?? CLIP_PAINT, placement);
  const vectorStroke = hasStroke
    ? writeStroke(exporter, stroke, outline, placement)
    : {};
  if (!vectorFill || !vectorStroke) return null;
  if (kind === 'boolean')
    exporter.addReportEntry(MESSAGES.combinedShape, layer.id);
  return {
    vectorFill:
      fill?.color?.alpha < 1
        ? writeTranslucentFill(exporter, layer)
        : vectorFill,
    ...(!isFillLayer && {vectorMask: {paths: writePaths(outline, fillRule)}}),
    ...((hasStroke || !fill) && {
      vectorStroke: {...vectorStroke, fillEnabled: Boolean(fill)},
    }),
  };
}
