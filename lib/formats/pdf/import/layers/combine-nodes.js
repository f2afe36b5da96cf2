import {
  MAX_LAYER_COUNT,
  createShapeLayer,
  isContainerLayer,
} from '../../../../document';
import {
  createTranslation,
  expandBounds,
  getMatrixScale,
  getSignedArea,
  intersectBounds,
  isIdentityMatrix,
  multiplyMatrices,
  reverseSubpath,
  toRect,
  uniteBounds,
} from '../../../../geometry';
import {UserError} from '../../../../runtime';
import {
  countLayers,
  createLayerNode,
  getNodeBounds,
} from '../../../common/layer-nodes';
import {ERROR_MESSAGES, REPORT_MESSAGES} from '../messages';

/**
 * A way to combine layers. Nodes with the same `getKey(node)` can become one, and null keeps a node apart.
 * @typedef {{getKey: Function, allowsOverlap: (node) => boolean, combine: (nodes, bounds) => LayerNode, message: string}} Strategy
 */

// It leaves room for the user's own layers.
const TARGET_LAYER_COUNT = 0.9 * MAX_LAYER_COUNT;
const LOOKBACK_BATCH_COUNT = 12;
const PASS_COUNT = 3;
const TILE_MARGIN_PX = 4;

function isPlainLeaf({layer, mask}) {
  return !mask && layer.visible && layer.blendMode === 'normal';
}

function isPlainPath(node) {
  return (
    isPlainLeaf(node) &&
    node.layer.type === 'vector' &&
    node.layer.params.kind === 'path'
  );
}

function isPlainText(node) {
  const {type, opacity, transform, payload} = node.layer;
  return (
    isPlainLeaf(node) &&
    type === 'text' &&
    opacity === 1 &&
    transform[0] === 1 &&
    payload.importedGlyphRuns.every((run) => !run.fillPaint && !run.stroke)
  );
}

function getPaintedBounds(node) {
  const {type, params, transform} = node.layer;
  if (type === 'group')
    return node.children.map(getPaintedBounds).reduce(uniteBounds, null);
  const bounds = getNodeBounds(node);
  const {stroke} = params;
  return stroke && bounds
    ? expandBounds(bounds, stroke.width * getMatrixScale(transform))
    : bounds;
}

/** Outlines that run the same way add up under the nonzero rule, where they could otherwise cancel. */
function orientOutline({params, payload: {subpaths}}) {
  const isCounterclockwise =
    !params.stroke && subpaths.length === 1 && getSignedArea(subpaths[0]) < 0;
  return isCounterclockwise ? subpaths.map(reverseSubpath) : subpaths;
}

function combinePaths(nodes) {
  return createLayerNode({
    ...nodes[0].layer,
    name: 'Combined paths',
    payload: {subpaths: nodes.flatMap(({layer}) => orientOutline(layer))},
  });
}

function combineText(nodes, bounds) {
  const {x, y, width, height} = toRect(bounds);
  const importedGlyphRuns = nodes.flatMap(({layer: {payload, transform}}) => {
    const offsets = [transform[4] - x, transform[5] - y];
    return payload.importedGlyphRuns.map((run) => ({
      ...run,
      positions: run.positions.map(
        (value, index) => value + offsets[index & 1],
      ),
    }));
  });
  const [{layer}] = nodes;
  return createLayerNode(
    {
      ...layer,
      transform: createTranslation(x, y),
      params: {...layer.params, sizing: 'autoHeight', width, height},
      payload: {importedGlyphRuns},
      paragraphs: nodes.flatMap((node) => node.layer.paragraphs),
    },
    {bounds: {minX: 0, minY: 0, maxX: width, maxY: height}},
  );
}

/** Keeps everything editable: paths with one style become one path, and text becomes one frame. */
const SAME_STYLE_STRATEGY = {
  message: REPORT_MESSAGES.combinedLayers,
  getKey(node) {
    if (isPlainText(node)) return 'text';
    const {params, opacity, transform} = node.layer;
    return isPlainPath(node) && isIdentityMatrix(transform)
      ? JSON.stringify([params, opacity])
      : null;
  },
  allowsOverlap({layer: {type, params, payload, opacity}}) {
    if (type === 'text') return true;
    const {fill, stroke, fillRule} = params;
    const isOpaque = opacity === 1 && (fill ?? stroke.paint).color?.alpha === 1;
    return (
      isOpaque &&
      (!fill ||
        (!stroke && fillRule === 'nonzero' && payload.subpaths.length === 1))
    );
  },
  combine: (nodes, bounds) =>
    nodes[0].layer.type === 'text'
      ? combineText(nodes, bounds)
      : combinePaths(nodes),
};

/** Paths of any styles become the shapes of a pattern with one tile, which fills one rectangle. */
const ANY_STYLE_STRATEGY = {
  message: REPORT_MESSAGES.combinedArtwork,
  getKey: (node) => (isPlainPath(node) ? 'path' : null),
  allowsOverlap: () => true,
  combine(nodes, bounds) {
    const {x, y, width, height} = toRect(expandBounds(bounds, TILE_MARGIN_PX));
    const shapes = nodes.map(
      ({
        layer: {
          params: {fill, stroke, fillRule},
          payload: {subpaths},
          transform,
          opacity,
        },
      }) => ({
        subpaths,
        fill,
        stroke,
        fillRule,
        opacity,
        transform: multiplyMatrices(createTranslation(-x, -y), transform),
      }),
    );
    return createLayerNode(
      createShapeLayer({
        kind: 'rectangle',
        name: 'Combined artwork',
        width,
        height,
        transform: createTranslation(x, y),
        fill: {type: 'pattern', width, height, shapes},
      }),
    );
  },
};

function overlapsBatch(batch, bounds) {
  if (!batch.bounds) return true;
  return (
    Boolean(intersectBounds(batch.bounds, bounds)) &&
    batch.memberBounds.some((member) => intersectBounds(member, bounds))
  );
}

/** Returns a recent batch that `entry` can join without moving below anything that it overlaps. */
function findBatch(batches, entry, maxBatchSize) {
  for (
    let index = batches.length - 1;
    index >= Math.max(0, batches.length - LOOKBACK_BATCH_COUNT);
    index -= 1
  ) {
    const batch = batches[index];
    const isCandidate =
      batch.key === entry.key && batch.nodes.length < maxBatchSize;
    if (isCandidate && batch.allowsOverlap && entry.allowsOverlap) return batch;
    if (overlapsBatch(batch, entry.bounds)) return null;
    if (isCandidate) return batch;
  }
  return null;
}

function isPlainGroup({layer, mask}) {
  return (
    layer.type === 'group' &&
    !isContainerLayer(layer) &&
    layer.blendMode === 'passThrough' &&
    layer.opacity === 1 &&
    isIdentityMatrix(layer.transform) &&
    !mask
  );
}

function ungroupNodes(nodes) {
  return nodes.flatMap((node) =>
    isPlainGroup(node) ? ungroupNodes(node.children) : node,
  );
}

function* combineSiblings(nodes, strategy, maxBatchSize) {
  const batches = [];
  for (const node of ungroupNodes(nodes)) {
    if (node.children.length > 0)
      node.children = yield* combineSiblings(
        node.children,
        strategy,
        maxBatchSize,
      );
    const bounds = getPaintedBounds(node);
    const key = bounds && strategy.getKey(node);
    const entry = {
      key,
      bounds,
      allowsOverlap: key !== null && strategy.allowsOverlap(node),
    };
    const batch = key !== null && findBatch(batches, entry, maxBatchSize);
    if (batch) {
      batch.nodes.push(node);
      batch.memberBounds.push(bounds);
      batch.bounds = uniteBounds(batch.bounds, bounds);
      batch.allowsOverlap &&= entry.allowsOverlap;
    } else {
      batches.push({...entry, nodes: [node], memberBounds: [bounds]});
      yield;
    }
  }
  return batches.map((batch) =>
    batch.nodes.length > 1
      ? strategy.combine(batch.nodes, batch.bounds)
      : batch.nodes[0],
  );
}

/** A task that returns `nodeLists`, the nodes of each page, with no more layers than a document can have. */
export function* fitLayerLimit(importer, nodeLists) {
  const lists = [...nodeLists];
  let layerCount = countLayers(lists.flat());
  for (const strategy of [SAME_STYLE_STRATEGY, ANY_STYLE_STRATEGY]) {
    if (layerCount <= MAX_LAYER_COUNT) break;
    for (
      let pass = 0;
      pass < PASS_COUNT && layerCount > TARGET_LAYER_COUNT;
      pass += 1
    ) {
      const maxBatchSize =
        4 ** (pass + 1) * Math.ceil(layerCount / TARGET_LAYER_COUNT);
      for (let index = 0; index < lists.length; index += 1)
        lists[index] = yield* combineSiblings(
          lists[index],
          strategy,
          maxBatchSize,
        );
      const previousCount = layerCount;
      layerCount = countLayers(lists.flat());
      if (layerCount === previousCount) break;
      importer.addReportEntry(strategy.message);
    }
  }
  if (layerCount > MAX_LAYER_COUNT)
    throw new UserError(ERROR_MESSAGES.tooManyLayers);
  return lists;
}
