import {assertLayerCount} from '../limits';
import {getBaseState} from '../drafts';
import {getOutermostLayerIds, getSubtreeIds} from '../layer-tree';
import {getSiblingIds} from '../spreads';
import {detachTextFrames} from './text-frames';

const MIN_ORDER_GAP = 1e-6;

/**
 * Where layers are inserted. `index` counts the siblings below them, and defaults to all.
 * @typedef {{pageId: string, parentId?: string | null, index?: number}} LayerPosition
 */

/** Returns the position directly above a layer, or above the layer that a mask belongs to. */
export function getPositionAbove(document, layerId) {
  const {pageId, parentId, maskSettings} = document.layers.get(layerId);
  if (maskSettings) {
    return getPositionAbove(document, parentId);
  }
  return {
    pageId,
    parentId,
    index: getSiblingIds(document, {pageId, parentId}).indexOf(layerId) + 1,
  };
}

/** Returns `count` ascending order values at `position`. Renumbers the siblings if no gap is left. */
export function allocateOrders(draft, position, count) {
  const {layers} = getBaseState(draft);
  const siblingIds = getSiblingIds(draft, position);
  const index = position.index ?? siblingIds.length;
  const orderAbove = layers.get(siblingIds[index])?.order;
  let start =
    layers.get(siblingIds[index - 1])?.order ?? (orderAbove ?? 0) - count - 1;
  let gap = orderAbove === undefined ? 1 : (orderAbove - start) / (count + 1);
  if (gap < MIN_ORDER_GAP) {
    siblingIds.forEach((id, siblingIndex) => {
      draft.layers.get(id).order =
        siblingIndex < index ? siblingIndex : siblingIndex + count;
    });
    start = index - 1;
    gap = 1;
  }
  return Array.from({length: count}, (_, offset) => start + gap * (offset + 1));
}

/**
 * Inserts new layers at `position`, bottom to top. Members of `layers` whose parent is also in
 * `layers` keep their parent and order.
 */
export function insertLayers(draft, {layers, position}) {
  assertLayerCount(draft.layers.size + layers.length);
  const {pageId, parentId = null} = position;
  const insertedIds = new Set(layers.map(({id}) => id));
  const rootLayers = layers.filter((layer) => !insertedIds.has(layer.parentId));
  const orders = allocateOrders(draft, position, rootLayers.length);
  layers.forEach((layer) => draft.layers.set(layer.id, {...layer, pageId}));
  rootLayers.forEach((layer, index) =>
    Object.assign(draft.layers.get(layer.id), {parentId, order: orders[index]}),
  );
}

export function updateLayer(draft, {layerId, ...fields}) {
  Object.assign(draft.layers.get(layerId), fields);
}

export function updateLayerParams(draft, {layerId, ...params}) {
  Object.assign(draft.layers.get(layerId).params, params);
}

/** Deletes layers with their masks and descendants. */
export function deleteLayers(draft, {layerIds}) {
  const deletedIds = getOutermostLayerIds(draft, layerIds).flatMap(
    (layerId) => {
      const {maskSettings, parentId} = getBaseState(draft).layers.get(layerId);
      if (maskSettings) {
        draft.layers.get(parentId).maskId = null;
      }
      return getSubtreeIds(draft, layerId);
    },
  );
  detachTextFrames(draft, {layerIds: deletedIds});
  deletedIds.forEach((id) => draft.layers.delete(id));
}
