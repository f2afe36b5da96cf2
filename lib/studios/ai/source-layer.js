import {
  getSpreadLayerIds,
  getSubtreeIds,
  isImageFrame,
  isLayerReplaced,
  isLayerVisible,
} from '../../document';

const PHOTO_LAYER_TYPES = ['image', 'ai-result'];
const SOURCE_LAYER_TYPES = [...PHOTO_LAYER_TYPES, 'pixel'];

/** Returns whether a layer shows pixels that an AI tool can take. */
export function isSourceLayer({document, scene}, layer) {
  return (
    SOURCE_LAYER_TYPES.includes(layer?.type) &&
    !layer.maskSettings &&
    (!isImageFrame(layer) || Boolean(layer.params.assetId)) &&
    isLayerVisible(document, layer.id) &&
    !isLayerReplaced(document, layer.id) &&
    scene.getContentBounds(layer) !== null
  );
}

/** Returns the selected layer or the owner of the selected mask, or else the spread's top photo. */
export function findSourceLayer(editor) {
  const {context} = editor;
  const {document} = context;
  const [selectedLayer] = editor.getSelectedLayers();
  const layer = selectedLayer?.maskSettings
    ? document.layers.get(selectedLayer.parentId)
    : selectedLayer;
  if (isSourceLayer(context, layer)) return layer;
  return getSpreadLayerIds(document, editor.getActiveSpread())
    .flatMap((id) => getSubtreeIds(document, id))
    .map((id) => document.layers.get(id))
    .findLast(
      (other) =>
        PHOTO_LAYER_TYPES.includes(other.type) && isSourceLayer(context, other),
    );
}
