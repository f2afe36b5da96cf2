import {getAiResultIds, isLayerVisible} from './layer-tree';
import {locatePage} from './spreads';

const replacedIdsByLayers = new WeakMap();
const NO_IDS = new Set();

/** Returns the source of an ai-result layer on its spread, the source of that, and so on. */
function getSourceIds(document, layer) {
  const getSource = ({params}) => document.layers.get(params.sourceLayerId);
  const getSpread = ({pageId}) => locatePage(document, pageId).spread;
  const sourceIds = [];
  let source = getSource(layer);
  while (
    source &&
    getSpread(source) === getSpread(layer) &&
    !sourceIds.includes(source.id)
  ) {
    sourceIds.push(source.id);
    source = getSource(source);
  }
  return sourceIds;
}

/** Returns the layers that a visible ai-result layer, such as a cutout, is drawn in place of. */
export function getReplacedLayerIds(document) {
  const {layers} = document;
  const aiResultIds = getAiResultIds(document);
  if (aiResultIds.length === 0) return NO_IDS;
  if (!replacedIdsByLayers.has(layers)) {
    const replacedIds = aiResultIds
      .map((id) => layers.get(id))
      .filter(
        ({id, params}) => params.hidesSource && isLayerVisible(document, id),
      )
      .flatMap((layer) => getSourceIds(document, layer));
    replacedIdsByLayers.set(layers, new Set(replacedIds));
  }
  return replacedIdsByLayers.get(layers);
}

export function isLayerReplaced(document, layerId) {
  return getReplacedLayerIds(document).has(layerId);
}

/** Returns whether `layer` is drawn in its container. Renderers and exporters ask this, not `visible`. */
export function isLayerShown(document, layer) {
  return layer.visible && !isLayerReplaced(document, layer.id);
}
