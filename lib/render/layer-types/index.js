import {adjustmentLayerType} from './adjustment-layer';
import {aiResultLayerType} from './ai-result-layer';
import {imageLayerType} from './image-layer';
import {pixelLayerType} from './pixel-layer';
import {textLayerType} from './text-layer';
import {vectorLayerType} from './vector-layer';

/**
 * What a layer draws, in its own coordinates.
 * @typedef {object} View
 * @property {RenderContext} context
 * @property {Bounds} bounds The visible region.
 * @property {number} scale Device pixels per unit.
 * @property {number} pageIndex The page that shows the layer, or -1 on a master spread.
 * @property {boolean} isLive A yielded promise is not awaited, and a new frame follows it.
 * @property {(bounds: Bounds) => RenderTarget} createTarget For intermediate images.
 * @property {object | null} liveDrawing The paint operation in progress on this layer.
 */

/**
 * How one type of layer is drawn. It has one of `record`, `draw` and `applyToBackdrop`. The
 * compositor handles groups, transforms, opacity, blend modes, masks, clipping and effects.
 * @typedef {object} LayerType
 * @property {(layer, context) => Bounds | null} getBounds All that it draws, in its coordinates.
 * @property {(layer, context) => Bounds | null} [getFrame] Its selection box. Default: getBounds.
 * @property {(canvas, layer, context) => void} [record] Draws it for any zoom. The picture is
 *   cached until `params`, `payload` or a descendant changes.
 * @property {(canvas, layer, view: View) => Generator} [draw] A task that draws the visible part.
 * @property {(target, layer, {pass, coverage, matrix}) => Generator} [applyToBackdrop] A task.
 * @property {(layer) => number} [getBackdropMargin] How far applyToBackdrop reads around a pixel.
 * @property {(layer, path, context) => Bounds | null} [getPayloadPatchBounds] What a patch changes.
 * @property {(context, {previousDocument, patches}) => void} [onDocumentChange]
 * @property {Object<string, LayerType>} [kinds] Replaces the type for values of `params.kind`.
 */

export const LAYER_TYPES = {
  adjustment: adjustmentLayerType,
  'ai-result': aiResultLayerType,
  image: imageLayerType,
  pixel: pixelLayerType,
  text: textLayerType,
  vector: vectorLayerType,
};

const GROUP_LAYER_TYPE = {};

export function getLayerType(layer) {
  const layerType =
    layer.type === 'group' ? GROUP_LAYER_TYPE : LAYER_TYPES[layer.type];
  return layerType.kinds?.[layer.params.kind] ?? layerType;
}
