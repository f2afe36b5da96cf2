import {
  createPathLayer,
  createShapeLayer,
  createStrokeStyle,
  transformPaint,
} from '../../../document';
import {
  createPolygonSubpath,
  createRectangleSubpath,
  createTranslation,
  getMatrixScale,
  invertMatrix,
} from '../../../geometry';
import {createRange} from '../../../runtime';
import {
  CLIP_PAINT,
  createGroupNode,
  createLayerNode,
  getNodeBounds,
} from '../../common/layer-nodes';
import {parsePathData} from './path-data';
import {readMarkers} from './read-markers';
import {readPaint} from './read-paint';
import {expandPattern} from '../../common/layer-patterns';
import {isStyleVisible} from './read-structure';
import {
  parseNumberList,
  resolveLength,
  resolveRect,
  splitDimensions,
} from './values';

/** A missing or negative radius takes the value of the other one. */
function readRadii(attributes, scope) {
  const [x, y] = [
    resolveLength(attributes.rx, scope, 'width'),
    resolveLength(attributes.ry, scope, 'height'),
  ].map((radius) => (radius >= 0 ? radius : undefined));
  return {radiusX: x ?? y ?? 0, radiusY: y ?? x ?? 0};
}

function createEllipseLayer(attributes, scope, {radiusX, radiusY}) {
  if (!(radiusX > 0 && radiusY > 0)) return null;
  const {x, y} = resolveRect({x: attributes.cx, y: attributes.cy}, scope);
  return createShapeLayer({
    kind: 'ellipse',
    width: 2 * radiusX,
    height: 2 * radiusY,
    transform: createTranslation(x - radiusX, y - radiusY),
  });
}

function createPolylineLayer(attributes, isClosed) {
  const values = parseNumberList(attributes.points);
  const points = createRange(0, values.length >> 1).map((index) => ({
    x: values[2 * index],
    y: values[2 * index + 1],
  }));
  return points.length > 1
    ? createPathLayer({subpaths: [{...createPolygonSubpath(points), isClosed}]})
    : null;
}

/** Each returns an unstyled vector layer, or null for an element without geometry. */
const GEOMETRY_READERS = {
  rect(attributes, scope) {
    const {x, y, width, height} = resolveRect(attributes, scope);
    if (width <= 0 || height <= 0) return null;
    const {radiusX, radiusY} = readRadii(attributes, scope);
    const transform = createTranslation(x, y);
    const cornerRadius = Math.min(radiusX, width / 2);
    return cornerRadius === Math.min(radiusY, height / 2)
      ? createShapeLayer({
          kind: 'rectangle',
          width,
          height,
          cornerRadius,
          transform,
        })
      : createPathLayer({
          subpaths: [createRectangleSubpath(width, height, radiusX, radiusY)],
          transform,
        });
  },
  circle(attributes, scope) {
    const radius = resolveLength(attributes.r, scope, 'diagonal');
    return createEllipseLayer(attributes, scope, {
      radiusX: radius,
      radiusY: radius,
    });
  },
  ellipse: (attributes, scope) =>
    createEllipseLayer(attributes, scope, readRadii(attributes, scope)),
  line({x1, y1, x2, y2}, scope) {
    const start = resolveRect({x: x1, y: y1}, scope);
    const end = resolveRect({x: x2, y: y2}, scope);
    return createShapeLayer({
      kind: 'line',
      width: end.x - start.x,
      height: end.y - start.y,
      transform: createTranslation(start.x, start.y),
    });
  },
  polyline: (attributes) => createPolylineLayer(attributes, false),
  polygon: (attributes) => createPolylineLayer(attributes, true),
  path(attributes) {
    const subpaths = parsePathData(attributes.d ?? '');
    return subpaths.length > 0 ? createPathLayer({subpaths}) : null;
  },
};

export const SHAPE_ELEMENT_NAMES = Object.keys(GEOMETRY_READERS);

function readDashes(scope) {
  const lengths = splitDimensions(scope.style['stroke-dasharray']).map((text) =>
    resolveLength(text, scope, 'diagonal'),
  );
  if (
    !lengths.every((length) => length >= 0) ||
    !lengths.some((length) => length > 0)
  )
    return [];
  return lengths.length % 2 === 0 ? lengths : [...lengths, ...lengths];
}

function isPaintedBefore(style, first, second) {
  if (!style['paint-order']) return false;
  const order = [
    ...style['paint-order'].split(/\s+/),
    'fill',
    'stroke',
    'markers',
  ];
  return order.indexOf(first) < order.indexOf(second);
}

/** Returns the stroke style of an element whose stroke has `paint`, or null if it has no width. */
export function readStrokeStyle(paint, scope) {
  const {style} = scope;
  const scale =
    style['vector-effect'] === 'non-scaling-stroke'
      ? 1 / getMatrixScale(scope.matrix)
      : 1;
  const width = resolveLength(style['stroke-width'], scope, 'diagonal') ?? 1;
  const cap = style['stroke-linecap'];
  const join = style['stroke-linejoin'];
  const miterLimit = Number(style['stroke-miterlimit']);
  if (width <= 0) return null;
  return createStrokeStyle({
    paint,
    width: width * scale,
    cap: cap === 'round' || cap === 'square' ? cap : 'butt',
    join: join === 'round' || join === 'bevel' ? join : 'miter',
    miterLimit: miterLimit >= 1 ? miterLimit : 4,
    dashes: readDashes(scope).map((length) => length * scale),
    dashOffset:
      (resolveLength(style['stroke-dashoffset'], scope, 'diagonal') ?? 0) *
      scale,
    isBehindFill: isPaintedBefore(style, 'stroke', 'fill'),
  });
}

export function* readShape(element, scope) {
  const {style} = scope;
  const layer = GEOMETRY_READERS[element.name](element.attributes, scope);
  if (!layer) return null;
  const {params} = layer;
  const node = createLayerNode(layer);
  layer.visible = isStyleVisible(style);
  params.fillRule =
    style[scope.isClip ? 'clip-rule' : 'fill-rule'] === 'evenodd'
      ? 'evenodd'
      : 'nonzero';
  if (scope.isClip) {
    params.fill = CLIP_PAINT;
    return node;
  }

  const fill =
    element.name === 'line' ? null : yield* readPaint('fill', scope, node);
  const strokePaint = yield* readPaint('stroke', scope, node);
  const stroke = strokePaint && readStrokeStyle(strokePaint, scope);
  const inverseTransform = invertMatrix(layer.transform);
  let nodes = [node];
  if (fill?.type === 'layerPattern')
    nodes.unshift(
      yield* expandPattern(fill, layer, {fill: CLIP_PAINT, stroke: null}),
    );
  else params.fill = transformPaint(inverseTransform, fill);
  if (stroke?.paint.type === 'layerPattern')
    nodes.push(
      yield* expandPattern(strokePaint, layer, {
        fill: null,
        stroke: {...stroke, paint: CLIP_PAINT},
      }),
    );
  else
    params.stroke = stroke && {
      ...stroke,
      paint: transformPaint(inverseTransform, strokePaint),
    };

  if (style['marker-start'] || style['marker-mid'] || style['marker-end']) {
    const markers = yield* readMarkers(layer, scope);
    nodes = isPaintedBefore(style, 'markers', 'stroke')
      ? markers.concat(nodes)
      : nodes.concat(markers);
  }
  return nodes.length === 1
    ? node
    : {
        ...createGroupNode(nodes, {name: layer.name, visible: layer.visible}),
        bounds: getNodeBounds(node),
      };
}
