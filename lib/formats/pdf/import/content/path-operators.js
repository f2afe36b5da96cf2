import {createPathLayer, transformPaint} from '../../../../document';
import {
  SubpathBuilder,
  expandBounds,
  getDeterminant,
  getMatrixScale,
  getSubpathsBounds,
  hasOverlap,
  intersectBounds,
  invertMatrix,
  transformSubpaths,
} from '../../../../geometry';
import {
  CLIP_PAINT,
  attachMask,
  createGroupNode,
  createLayerNode,
} from '../../../common/layer-nodes';
import {expandPattern} from '../../../common/layer-patterns';
import {rasterizeMesh} from '../color/meshes';
import {addPathClip, getStrokeStyle} from './graphics-state';
import {withNumbers} from './operands';
import {
  applyAlpha,
  createBoxSubpaths,
  needsLayers,
  readPaint,
  readShadingPaint,
} from './paints';

const UNIFORM_SCALE_TOLERANCE = 0.01;

function scalesUniformly(matrix) {
  const ratio = Math.abs(getDeterminant(matrix)) / getMatrixScale(matrix) ** 2;
  return !(ratio > 0 && ratio < 1 - UNIFORM_SCALE_TOLERANCE);
}

/** Nodes are in page coordinates, unless the pen of a stroke is distorted, which needs a layer transform. */
function createShapeLayer(
  state,
  {subpaths, fillRule},
  {fill = null, strokePaint = null},
) {
  const {matrix} = state;
  if (!strokePaint || scalesUniformly(matrix)) {
    const stroke =
      strokePaint &&
      getStrokeStyle(state, {
        paint: strokePaint,
        scale: getMatrixScale(matrix),
      });
    return createPathLayer({subpaths, fillRule, fill, stroke});
  }
  const inverse = invertMatrix(matrix);
  return createPathLayer({
    subpaths: transformSubpaths(inverse, subpaths),
    transform: matrix,
    fillRule,
    fill: transformPaint(inverse, fill),
    stroke: getStrokeStyle(state, {
      paint: transformPaint(inverse, strokePaint),
      scale: 1,
      pixelSize: 1 / getMatrixScale(matrix),
    }),
  });
}

/** A task that returns the node of `shape` with one PdfPaint, as its 'fill' or 'strokePaint'. */
export function* createPaintedNode(scope, shape, paintKey, paint) {
  if (!needsLayers(paint))
    return createLayerNode(
      createShapeLayer(scope.state, shape, {[paintKey]: paint}),
    );
  const clipLayer = {
    ...createShapeLayer(scope.state, shape, {[paintKey]: CLIP_PAINT}),
    name: 'Clip',
  };
  if (paint.type === 'layerPattern')
    return yield* scope.importer.writeAssets(
      expandPattern(paint, clipLayer, clipLayer.params),
    );
  const node = yield* rasterizeMesh(scope, paint.shading, {
    matrix: paint.matrix,
    bounds: intersectBounds(shape.bounds, scope.state.clipBounds),
  });
  node.layer.opacity = paint.opacity;
  return attachMask(node, createLayerNode(clipLayer));
}

function* paintPath(scope, subpaths, {fillRule, isStroked}) {
  const {state} = scope;
  const pathBounds = state.clipBounds && getSubpathsBounds(subpaths);
  if (!pathBounds) return;
  const bounds = isStroked
    ? expandBounds(
        pathBounds,
        (state.lineWidth * getMatrixScale(state.matrix) || 1) / 2,
      )
    : pathBounds;
  // Crop marks are often one path, which surrounds the page without touching it.
  const isInClip = (subpath) =>
    hasOverlap(
      expandBounds(getSubpathsBounds([subpath]), bounds.maxX - pathBounds.maxX),
      state.clipBounds,
    );
  if (
    !intersectBounds(bounds, state.clipBounds) ||
    (subpaths.length > 1 && !subpaths.some(isInClip))
  )
    return;
  const shape = {subpaths, fillRule, bounds};
  const fill = fillRule ? yield* readPaint(scope, 'fill', bounds) : null;
  const strokePaint = isStroked
    ? yield* readPaint(scope, 'stroke', bounds)
    : null;
  if (fill && strokePaint) {
    const paints = {
      fill: applyAlpha(fill, state.fillAlpha),
      strokePaint: applyAlpha(strokePaint, state.strokeAlpha),
    };
    const node =
      needsLayers(fill) || needsLayers(strokePaint)
        ? createGroupNode([
            yield* createPaintedNode(scope, shape, 'fill', paints.fill),
            yield* createPaintedNode(
              scope,
              shape,
              'strokePaint',
              paints.strokePaint,
            ),
          ])
        : createLayerNode(createShapeLayer(state, shape, paints));
    scope.addNode(node, bounds, 1);
  } else if (fill) {
    scope.addNode(
      yield* createPaintedNode(scope, shape, 'fill', fill),
      bounds,
      state.fillAlpha,
    );
  } else if (strokePaint) {
    scope.addNode(
      yield* createPaintedNode(scope, shape, 'strokePaint', strokePaint),
      bounds,
      state.strokeAlpha,
    );
  }
}

/** Returns an operator that paints and ends the current path. Without `fillRule` it is not filled. */
function createPaintOperator({fillRule, isStroked = false, closes = false}) {
  return function* endPath(scope) {
    const {path, clipRule} = scope;
    scope.path = new SubpathBuilder();
    scope.clipRule = null;
    if (closes || !isStroked) path.close();
    const subpaths = path
      .getSubpaths()
      .filter(({nodes}) => isStroked || nodes.length > 1);
    if (fillRule || isStroked)
      yield* paintPath(scope, subpaths, {fillRule, isStroked});
    if (clipRule && path.subpaths.length > 0)
      addPathClip(scope.state, subpaths, clipRule);
  };
}

/** Fills the clip with a shading. The innermost clip path becomes the shape, so that the result is one editable layer. */
function* paintShading(scope, [name]) {
  const shading = scope.getResource('Shading', name);
  const state = {...scope.state};
  const box = shading.getBounds('BBox');
  if (box) addPathClip(state, createBoxSubpaths(box, state.matrix));
  const {clip, clipBounds, matrix} = state;
  const paint =
    clipBounds &&
    (yield* readShadingPaint(scope, shading, {matrix, bounds: clipBounds}));
  if (!paint) return;
  const shape = clip?.subpaths
    ? clip
    : {subpaths: createBoxSubpaths(clipBounds), bounds: clipBounds};
  if (shape === clip) state.clip = clip.parent;
  scope.addNode(
    yield* createPaintedNode(scope, shape, 'fill', paint),
    shape.bounds,
    state.fillAlpha,
    state,
  );
}

/** Maps the flat x and y `coordinates` to the page, in place. */
function transformCoordinates(m, coordinates) {
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    coordinates[index] = m[0] * x + m[2] * y + m[4];
    coordinates[index + 1] = m[1] * x + m[3] * y + m[5];
  }
  return coordinates;
}

function createSegmentOperator(pointCount, addSegment) {
  return withNumbers(2 * pointCount, ({path, state}, coordinates) => {
    addSegment(path, transformCoordinates(state.matrix, coordinates));
  });
}

export const PATH_OPERATORS = {
  m: createSegmentOperator(1, (path, p) => path.moveTo(p[0], p[1])),
  l: createSegmentOperator(1, (path, p) =>
    path.subpath ? path.lineTo(p[0], p[1]) : path.moveTo(p[0], p[1]),
  ),
  c: createSegmentOperator(3, (path, p) =>
    path.curveTo(p[0], p[1], p[2], p[3], p[4], p[5]),
  ),
  v: createSegmentOperator(2, (path, p) => {
    const {x, y} = path.getCurrentNode();
    path.curveTo(x, y, p[0], p[1], p[2], p[3]);
  }),
  y: createSegmentOperator(2, (path, p) =>
    path.curveTo(p[0], p[1], p[2], p[3], p[2], p[3]),
  ),
  h({path}) {
    path.close();
  },
  re: withNumbers(4, ({path, state}, [x, y, width, height]) => {
    const p = transformCoordinates(state.matrix, [
      x,
      y,
      x + width,
      y,
      x + width,
      y + height,
      x,
      y + height,
    ]);
    path
      .moveTo(p[0], p[1])
      .lineTo(p[2], p[3])
      .lineTo(p[4], p[5])
      .lineTo(p[6], p[7])
      .close();
  }),
  W(scope) {
    scope.clipRule = 'nonzero';
  },
  'W*': (scope) => {
    scope.clipRule = 'evenodd';
  },
  n: createPaintOperator({}),
  S: createPaintOperator({isStroked: true}),
  s: createPaintOperator({isStroked: true, closes: true}),
  f: createPaintOperator({fillRule: 'nonzero'}),
  F: createPaintOperator({fillRule: 'nonzero'}),
  'f*': createPaintOperator({fillRule: 'evenodd'}),
  B: createPaintOperator({fillRule: 'nonzero', isStroked: true}),
  'B*': createPaintOperator({fillRule: 'evenodd', isStroked: true}),
  b: createPaintOperator({fillRule: 'nonzero', isStroked: true, closes: true}),
  'b*': createPaintOperator({
    fillRule: 'evenodd',
    isStroked: true,
    closes: true,
  }),
  sh: paintShading,
};
