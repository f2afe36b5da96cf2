import {
  createRotation,
  createScale,
  createTranslation,
  forEachSegment,
  getAngle,
  getDistance,
  multiplyMatrices,
  transformPoint,
  transformSubpaths,
} from '../../../geometry';
import {getVectorSubpaths} from '../../../render';
import {enterDefinition, findDefinition, transformScope} from './import-scope';
import {
  clipNodeToRect,
  createGroupNode,
  transformNode,
} from '../../common/layer-nodes';
import {clipsOverflow} from './read-structure';
import {
  getViewBoxMatrix,
  parseAngle,
  parseViewBox,
  resolveLength,
  resolveRect,
} from './values';

/** Returns the direction from `origin` to the first of `points` that differs from it. */
function getTangentAngle(origin, points) {
  return getAngle(
    origin,
    points.find((point) => getDistance(origin, point) > 0) ?? origin,
  );
}

/** Returns `{x, y, inAngle, outAngle}` for each vertex. A closed subpath ends at its first one. */
function listVertices(subpath) {
  const vertices = [{...subpath.nodes[0]}];
  forEachSegment(subpath, (start, end, index) => {
    vertices[index].outAngle = getTangentAngle(start, [
      start.outHandle,
      end.inHandle,
      end,
    ]);
    vertices.push({
      ...end,
      inAngle:
        getTangentAngle(end, [end.inHandle, start.outHandle, start]) + Math.PI,
    });
  });
  if (subpath.isClosed) {
    vertices[0].inAngle = vertices.at(-1).inAngle;
    vertices.at(-1).outAngle = vertices[0].outAngle;
  }
  return vertices;
}

function getMarkerAngle(orient, vertex, position) {
  if (!orient?.startsWith('auto')) return parseAngle(orient);
  const {inAngle = vertex.outAngle, outAngle = inAngle} = vertex;
  const bisector = Math.atan2(
    Math.sin(inAngle) + Math.sin(outAngle),
    Math.cos(inAngle) + Math.cos(outAngle),
  );
  return orient === 'auto-start-reverse' && position === 'start'
    ? bisector + Math.PI
    : bisector;
}

function* readMarker(element, scope, {vertex, position}) {
  const {
    refX,
    refY,
    markerWidth = '3',
    markerHeight = '3',
    markerUnits,
    orient,
    viewBox,
    preserveAspectRatio,
  } = element.attributes;
  const {x, y, ...size} = resolveRect(
    {x: refX, y: refY, width: markerWidth, height: markerHeight},
    scope,
  );
  if (size.width <= 0 || size.height <= 0) return null;
  const contentMatrix = getViewBoxMatrix(
    parseViewBox(viewBox),
    size,
    preserveAspectRatio,
  );
  const reference = transformPoint(contentMatrix, {x, y});
  const matrix = multiplyMatrices(
    createTranslation(vertex.x, vertex.y),
    createRotation(getMarkerAngle(orient, vertex, position)),
    createScale(
      markerUnits === 'userSpaceOnUse'
        ? 1
        : (resolveLength(scope.style['stroke-width'], scope, 'diagonal') ?? 1),
    ),
    createTranslation(-reference.x, -reference.y),
  );
  const markerScope = transformScope(
    {...enterDefinition(scope, element), contextStyle: scope.style},
    multiplyMatrices(matrix, contentMatrix),
  );
  const children = yield* scope.importer.readChildren(element, markerScope);
  if (children.length === 0) return null;
  const node = createGroupNode(children, {
    name: 'Marker',
    transform: contentMatrix,
  });
  return transformNode(
    matrix,
    clipsOverflow(markerScope.style) ? clipNodeToRect(node, size) : node,
  );
}

/** Returns one node for each marker on the outline of `layer`, in user space. */
export function* readMarkers(layer, scope) {
  const vertices = transformSubpaths(
    layer.transform,
    getVectorSubpaths(layer),
  ).flatMap(listVertices);
  const verticesByPosition = {
    start: vertices.slice(0, 1),
    mid: vertices.slice(1, -1),
    end: vertices.slice(-1),
  };
  const nodes = [];
  for (const [position, positionVertices] of Object.entries(
    verticesByPosition,
  )) {
    const element = findDefinition(
      scope,
      scope.style[`marker-${position}`],
      'marker',
    );
    if (!element) continue;
    for (const vertex of positionVertices) {
      nodes.push(yield* readMarker(element, scope, {vertex, position}));
    }
  }
  return nodes.filter(Boolean);
}
