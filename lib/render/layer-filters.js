import {compareByOrder, getAncestorIds} from '../document';

// Each function returns a `getDisplayOpacity` for a Pass.

function getPath(document, layerId) {
  return [layerId, ...getAncestorIds(document, layerId)]
    .reverse()
    .map((id) => document.layers.get(id));
}

/** Shows the layers below `layerId`, and that layer itself with `includesLayer`. */
export function showLayersBelow(
  document,
  layerId,
  {includesLayer = false} = {},
) {
  const path = getPath(document, layerId);
  const isOnMaster = ({pageId}) =>
    pageId !== path[0].pageId &&
    document.masterPages.some(({id}) => id === pageId);
  return (layer) => {
    if (layer.id === layerId) return Number(includesLayer);
    const sibling = path.find(({parentId}) => parentId === layer.parentId);
    return Number(
      !sibling || isOnMaster(layer) || compareByOrder(layer, sibling) <= 0,
    );
  };
}

/** Shows one layer that has no children, inside its groups. */
export function showOnlyLayer(document, layerId) {
  const path = getPath(document, layerId);
  return (layer) => Number(path.some(({id}) => id === layer.id));
}
