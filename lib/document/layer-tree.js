import {getBaseState} from './drafts';

// A tree maps a container id (a page or a parent layer) to its child ids, bottom to top. Masks
// are not children: a layer refers to its mask by `maskId`. There is one tree per `layers` Map.
const trees = new WeakMap();

const NO_CHILDREN = Object.freeze([]);
const MAX_INCREMENTAL_CHANGE_COUNT = 32;

export function getContainerId(layer) {
  return layer.parentId ?? layer.pageId;
}

/** Sorts layers, or any records with `order` and `id`, from bottom to top. */
export function compareByOrder(first, second) {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

function buildTree(layers) {
  const childrenByContainer = new Map();
  const aiResultIds = [];
  layers.forEach((layer) => {
    if (layer.type === 'ai-result') aiResultIds.push(layer.id);
    if (layer.maskSettings) return;
    const containerId = getContainerId(layer);
    if (!childrenByContainer.has(containerId)) {
      childrenByContainer.set(containerId, []);
    }
    childrenByContainer.get(containerId).push(layer);
  });
  const childIds = new Map();
  childrenByContainer.forEach((children, containerId) => {
    childIds.set(
      containerId,
      children.sort(compareByOrder).map(({id}) => id),
    );
  });
  return {layerCount: layers.size, childIds, aiResultIds};
}

function findInsertionIndex(siblingIds, layer, layers) {
  let low = 0;
  let high = siblingIds.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compareByOrder(layers.get(siblingIds[middle]), layer) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Either layer can be undefined, for an insertion or a deletion. */
export function hasSameTreePosition(previous, next) {
  return (
    previous?.order === next?.order &&
    previous?.parentId === next?.parentId &&
    previous?.pageId === next?.pageId &&
    !previous?.maskSettings === !next?.maskSettings
  );
}

/** Derives the tree of `layers` from that of `previousLayers`, so that an edit does not sort again. */
export function deriveLayerTree(previousLayers, layers, changedLayerIds) {
  const previousTree = trees.get(previousLayers);
  const movedIds = [...changedLayerIds].filter(
    (id) => !hasSameTreePosition(previousLayers.get(id), layers.get(id)),
  );
  if (
    previousTree?.layerCount !== previousLayers.size ||
    movedIds.length > MAX_INCREMENTAL_CHANGE_COUNT
  ) {
    return;
  }
  const childIds =
    movedIds.length > 0
      ? new Map(previousTree.childIds)
      : previousTree.childIds;
  const getMovedChildren = (source) =>
    movedIds
      .map((id) => source.get(id))
      .filter((layer) => layer && !layer.maskSettings);
  const copySiblingIds = (layer) => {
    const siblingIds = (
      childIds.get(getContainerId(layer)) ?? NO_CHILDREN
    ).slice();
    childIds.set(getContainerId(layer), siblingIds);
    return siblingIds;
  };
  getMovedChildren(previousLayers).forEach((layer) => {
    const siblingIds = copySiblingIds(layer);
    siblingIds.splice(siblingIds.indexOf(layer.id), 1);
  });
  getMovedChildren(layers).forEach((layer) => {
    const siblingIds = copySiblingIds(layer);
    siblingIds.splice(
      findInsertionIndex(siblingIds, layer, layers),
      0,
      layer.id,
    );
  });
  const aiResultIds = [
    ...new Set([...previousTree.aiResultIds, ...changedLayerIds]),
  ].filter((id) => layers.get(id)?.type === 'ai-result');
  trees.set(layers, {layerCount: layers.size, childIds, aiResultIds});
}

function getTree(document) {
  const {layers} = getBaseState(document);
  // The size differs when appendLayer has extended a document under construction.
  if (trees.get(layers)?.layerCount !== layers.size) {
    trees.set(layers, buildTree(layers));
  }
  return trees.get(layers);
}

/** Returns the children of a page or a layer, bottom to top. */
export function getChildIds(document, containerId) {
  return getTree(document).childIds.get(containerId) ?? NO_CHILDREN;
}

export function getAiResultIds(document) {
  return getTree(document).aiResultIds;
}

/** Returns the ancestors of a layer, from its parent outward. */
export function getAncestorIds(document, layerId) {
  const {layers} = getBaseState(document);
  const ancestorIds = [];
  for (
    let id = layers.get(layerId).parentId;
    id;
    id = layers.get(id).parentId
  ) {
    ancestorIds.push(id);
  }
  return ancestorIds;
}

/** Returns `layerId`, followed by its masks and descendants. Parents precede their children. */
export function getSubtreeIds(document, layerId) {
  const {layers} = getBaseState(document);
  const subtreeIds = [layerId];
  for (let index = 0; index < subtreeIds.length; index += 1) {
    const {id, maskId} = layers.get(subtreeIds[index]);
    if (maskId) subtreeIds.push(maskId);
    getChildIds(document, id).forEach((childId) => subtreeIds.push(childId));
  }
  return subtreeIds;
}

/** Returns the members of `layerIds` that have no ancestor in it, from bottom to top. */
export function getOutermostLayerIds(document, layerIds) {
  const {layers} = getBaseState(document);
  const idSet = new Set(layerIds);
  return [...idSet]
    .map((id) => [...getAncestorIds(document, id).reverse(), id])
    .filter((path) => !path.slice(0, -1).some((id) => idSet.has(id)))
    .sort((first, second) => {
      const depth = first.findIndex((id, index) => id !== second[index]);
      return compareByOrder(
        layers.get(first[depth]),
        layers.get(second[depth]),
      );
    })
    .map((path) => path[path.length - 1]);
}

function getLayerWithAncestors(document, layerId) {
  return [layerId, ...getAncestorIds(document, layerId)].map((id) =>
    document.layers.get(id),
  );
}

/** Returns whether the layer or one of its ancestors is locked. */
export function isLayerLocked(document, layerId) {
  return getLayerWithAncestors(document, layerId).some(({locked}) => locked);
}

/** Returns whether the layer and all of its ancestors are visible. */
export function isLayerVisible(document, layerId) {
  return getLayerWithAncestors(document, layerId).every(({visible}) => visible);
}
