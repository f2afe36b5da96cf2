import {createColor} from '../../color';
import {
  appendLayer,
  createGroupLayer,
  createMaskSettings,
  createShapeLayer,
  createSolidPaint,
  createStory,
} from '../../document';
import {
  createTranslation,
  getDeterminant,
  getSubpathsBounds,
  invertMatrix,
  isIdentityMatrix,
  multiplyMatrices,
  transformBounds,
  uniteBounds,
} from '../../geometry';
import {getVectorSubpaths} from '../../render';

/**
 * A layer that is not in the document yet. `bounds` is its bounding box in its own coordinates,
 * which is derived for a vector layer or a group.
 * @typedef {{layer: object, children: LayerNode[], mask: LayerNode | null, bounds?: Bounds}} LayerNode
 */

export const CLIP_PAINT = createSolidPaint(createColor('rgb', [0, 0, 0]));

export function createLayerNode(layer, {children = [], bounds} = {}) {
  return {layer, children, mask: null, bounds};
}

export function createGroupNode(children, fields) {
  return createLayerNode(createGroupLayer(fields), {children});
}

/** The lengths of an effect are in the coordinates of the container. */
function transformEffect(matrix, effect) {
  const [a, b, c, d] = matrix;
  const {type, sigmaX, sigmaY, offsetX, offsetY, blur} = effect;
  return type === 'blur'
    ? {
        ...effect,
        sigmaX: Math.hypot(a * sigmaX, c * sigmaY),
        sigmaY: Math.hypot(b * sigmaX, d * sigmaY),
      }
    : {
        ...effect,
        offsetX: a * offsetX + c * offsetY,
        offsetY: b * offsetX + d * offsetY,
        blur: blur * Math.sqrt(Math.abs(getDeterminant(matrix))),
      };
}

/** Applies `matrix` after the transform of `node`. Returns `node`. */
export function transformNode(matrix, node) {
  if (isIdentityMatrix(matrix)) return node;
  const {layer} = node;
  layer.transform = multiplyMatrices(matrix, layer.transform);
  layer.effects = layer.effects.map((effect) =>
    transformEffect(matrix, effect),
  );
  return node;
}

function getLocalBounds({layer, children, bounds}) {
  if (bounds) return bounds;
  if (layer.type === 'vector')
    return getSubpathsBounds(getVectorSubpaths(layer));
  return children
    .filter((child) => child.layer.visible)
    .reduce((union, child) => uniteBounds(union, getNodeBounds(child)), null);
}

/** Returns the bounding box of a node without strokes, in the coordinates of its parent, or null. */
export function getNodeBounds(node) {
  const bounds = getLocalBounds(node);
  return bounds && transformBounds(node.layer.transform, bounds);
}

/** Adds a mask that is positioned in the coordinates of the parent of `node`. Returns `node`. */
export function attachMask(node, maskNode, mode = 'alpha') {
  if (getDeterminant(node.layer.transform) === 0) return node;
  transformNode(invertMatrix(node.layer.transform), maskNode);
  if (node.mask) {
    attachMask(node.mask, maskNode, mode);
  } else {
    maskNode.layer.maskSettings = createMaskSettings({mode, background: 0});
    node.mask = maskNode;
  }
  return node;
}

export function clipNodeToRect(node, {x = 0, y = 0, width, height}) {
  return attachMask(
    node,
    createLayerNode(
      createShapeLayer({
        kind: 'rectangle',
        name: 'Clip',
        width,
        height,
        fill: CLIP_PAINT,
        transform: createTranslation(x, y),
      }),
    ),
  );
}

export function countLayers(nodes) {
  return nodes.reduce(
    (sum, {children, mask}) =>
      sum + 1 + countLayers(children) + (mask ? countLayers([mask]) : 0),
    0,
  );
}

/** Replaces each group that does not change how its children look by those children. */
export function dissolvePlainGroups(nodes) {
  return nodes.flatMap((node) => {
    const {blendMode, visible, transform} = node.layer;
    const children = dissolvePlainGroups(node.children);
    return blendMode === 'passThrough' && visible && !node.mask
      ? children.map((child) => transformNode(transform, child))
      : [{...node, children}];
  });
}

export function appendNode(document, {layer, children, mask}, parentId = null) {
  const {paragraphs, ...fields} = layer;
  if (paragraphs) {
    const story = {...createStory({paragraphs}), frameIds: [layer.id]};
    document.stories.set(story.id, story);
    fields.params = {...layer.params, storyId: story.id};
  }
  appendLayer(document, {...fields, parentId});
  if (mask) appendNode(document, mask, layer.id);
  children.forEach((child) => appendNode(document, child, layer.id));
}
