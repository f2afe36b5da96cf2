import {IDENTITY_MATRIX, invertMatrix, multiplyMatrices} from '../../geometry';
import {getBaseState} from '../drafts';
import {
  getAncestorIds,
  getChildIds,
  getContainerId,
  getOutermostLayerIds,
  getSubtreeIds,
} from '../layer-tree';
import {assertLayerCount, assertNestingDepth} from '../limits';
import {getContainerMatrix, getLayerMatrix} from '../spreads';
import {
  allocateOrders,
  deleteLayers,
  getPositionAbove,
  insertLayers,
} from './layers';

/** Applies `matrix`, in spread coordinates, to layers of which none contains another. */
export function transformLayers(draft, {layerIds, matrix}) {
  layerIds.forEach((layerId) => {
    const layer = getBaseState(draft).layers.get(layerId);
    draft.layers.get(layerId).transform = multiplyMatrices(
      invertMatrix(getContainerMatrix(draft, layer)),
      matrix,
      getLayerMatrix(draft, layerId),
    );
  });
}

/** Moves a layer into the container `{pageId, parentId}`, keeping its spread coordinates. */
function reparentLayer(draft, layerId, {pageId, parentId}) {
  const subtreeIds = getSubtreeIds(draft, layerId);
  if (subtreeIds.includes(parentId)) {
    throw new Error(
      `layer ${layerId} cannot be moved into its descendant ${parentId}`,
    );
  }
  const depthChange =
    (parentId ? getAncestorIds(draft, parentId).length + 1 : 0) -
    getAncestorIds(draft, layerId).length;
  subtreeIds.forEach((id) => {
    assertNestingDepth(getAncestorIds(draft, id).length + depthChange);
    if (getBaseState(draft).layers.get(id).pageId !== pageId)
      draft.layers.get(id).pageId = pageId;
  });
  const transform = multiplyMatrices(
    invertMatrix(getContainerMatrix(draft, {pageId, parentId})),
    getLayerMatrix(draft, layerId),
  );
  Object.assign(draft.layers.get(layerId), {parentId, transform});
}

/** Moves layers to a LayerPosition. They keep their order and their spread coordinates. */
export function moveLayers(draft, {layerIds, position}) {
  const outermostIds = getOutermostLayerIds(draft, layerIds);
  const container = {
    pageId: position.pageId,
    parentId: position.parentId ?? null,
  };
  allocateOrders(draft, position, outermostIds.length).forEach(
    (order, index) => {
      const layer = draft.layers.get(outermostIds[index]);
      if (getContainerId(layer) !== getContainerId(container))
        reparentLayer(draft, layer.id, container);
      layer.order = order;
    },
  );
}

/** Returns the recipes that move layers into the new layer `group`, placed at the topmost of them. */
export function createGroupRecipes({layerIds, group}) {
  return [
    (draft) =>
      insertLayers(draft, {
        layers: [group],
        position: getPositionAbove(
          draft,
          getOutermostLayerIds(draft, layerIds).pop(),
        ),
      }),
    (draft) =>
      moveLayers(draft, {
        layerIds,
        position: {
          pageId: draft.layers.get(group.id).pageId,
          parentId: group.id,
        },
      }),
  ];
}

/** Returns the recipes that replace a group by its children, which take on its opacity and visibility. */
export function createUngroupRecipes({layerId}) {
  function releaseChildren(draft) {
    const group = draft.layers.get(layerId);
    const childIds = getChildIds(draft, layerId);
    moveLayers(draft, {
      layerIds: childIds,
      position: getPositionAbove(draft, layerId),
    });
    childIds
      .map((id) => draft.layers.get(id))
      .forEach((child) =>
        Object.assign(child, {
          opacity: child.opacity * group.opacity,
          visible: child.visible && group.visible,
        }),
      );
  }
  return [
    releaseChildren,
    (draft) => deleteLayers(draft, {layerIds: [layerId]}),
  ];
}

/** Returns the layer that a further mask attaches to: the layer itself, or its last mask. */
function findUnmaskedLayer(draft, layerId) {
  const layer = draft.layers.get(layerId);
  return layer.maskId ? findUnmaskedLayer(draft, layer.maskId) : layer;
}

/** Adds `mask`, a new layer with `maskSettings` whose transform is relative to the masked layer. */
export function addMask(draft, {layerId, mask}) {
  assertLayerCount(draft.layers.size + 1);
  const owner = findUnmaskedLayer(draft, layerId);
  const correction =
    owner.id === layerId
      ? IDENTITY_MATRIX
      : multiplyMatrices(
          invertMatrix(getLayerMatrix(draft, owner.id)),
          getLayerMatrix(draft, layerId),
        );
  owner.maskId = mask.id;
  draft.layers.set(mask.id, {
    ...mask,
    pageId: owner.pageId,
    parentId: owner.id,
    transform: multiplyMatrices(correction, mask.transform),
  });
}

/** Makes the existing layer `maskId` a mask of `layerId`. */
export function convertToMask(draft, {layerId, maskId, maskSettings}) {
  const owner = findUnmaskedLayer(draft, layerId);
  reparentLayer(draft, maskId, {pageId: owner.pageId, parentId: owner.id});
  Object.assign(draft.layers.get(maskId), {
    maskSettings,
    isClipped: false,
    opacity: 1,
  });
  owner.maskId = maskId;
}

/** Makes a mask an ordinary layer, above the layer that it belonged to. */
export function releaseMask(draft, {maskId}) {
  const mask = draft.layers.get(maskId);
  const position = getPositionAbove(draft, maskId);
  draft.layers.get(mask.parentId).maskId = null;
  mask.maskSettings = null;
  moveLayers(draft, {layerIds: [maskId], position});
}
