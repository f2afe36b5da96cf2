import {getSiblingIds, getSpreadLayerIds} from '../../document';

/**
 * Returns the layer that a photo edit is about: the selected one, the owner of a selected mask, or
 * else the nearest visible layer below the selection that is not an adjustment.
 */
export function findPhotoLayer(editor, {acceptsAdjustment = false} = {}) {
  const document = editor.getDocument();
  let [layer] = editor.getSelectedLayers();
  while (layer?.maskSettings) layer = document.layers.get(layer.parentId);
  if (layer && (acceptsAdjustment || layer.type !== 'adjustment')) return layer;
  const siblingIds = layer
    ? getSiblingIds(document, layer)
    : getSpreadLayerIds(document, editor.getActiveSpread());
  return siblingIds
    .slice(0, layer ? siblingIds.indexOf(layer.id) : siblingIds.length)
    .map((id) => document.layers.get(id))
    .filter(({type, visible}) => visible && type !== 'adjustment')
    .pop();
}
