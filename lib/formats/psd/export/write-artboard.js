import {getChildIds} from '../../../document';
import {roundBoundsOut} from '../../../geometry';
import {getItemMatrix, getMaskItems} from '../../../render';
import {areArraysEqual} from '../../../runtime';
import {ARTBOARD_BACKGROUNDS, writeBox} from '../records';
import {writeColor} from './write-paints';
import {getCanvasOutline} from './write-shape';

/** Returns the canvas bounds of an item that is an upright, sharp rectangle in one color, or null. */
function getRectangleBounds(exporter, item) {
  const {
    params: {kind, cornerRadius, fill, stroke},
    opacity,
    visible,
  } = item.layer;
  const [, skewY, skewX] = getItemMatrix(item);
  const isRectangle =
    kind === 'rectangle' && !cornerRadius && skewX === 0 && skewY === 0;
  const isPlain =
    visible && opacity === 1 && fill?.color?.alpha === 1 && !stroke;
  const outline = isRectangle && isPlain && getCanvasOutline(exporter, item);
  return outline ? roundBoundsOut(outline.bounds) : null;
}

/**
 * Returns `{artboard, backgroundId}` for a group that was imported as an artboard and is still cropped
 * to a rectangle, and otherwise null. The artboard's color replaces the child `backgroundId`.
 */
export function writeArtboard(exporter, item) {
  const {document} = exporter.context;
  const {id, params, parentId} = item.layer;
  const maskItems =
    params.isArtboard && !parentId ? getMaskItems(document, item) : [];
  const bounds =
    maskItems.length === 1 && getRectangleBounds(exporter, maskItems[0]);
  if (!bounds) return null;
  const layer = document.layers.get(getChildIds(document, id)[0]);
  const childBounds =
    layer &&
    getRectangleBounds(exporter, {layer, parentMatrix: getItemMatrix(item)});
  const rect = writeBox(bounds);
  if (
    !childBounds ||
    !areArraysEqual(Object.values(childBounds), Object.values(bounds))
  )
    return {artboard: {rect, backgroundType: ARTBOARD_BACKGROUNDS.transparent}};
  return {
    artboard: {
      rect,
      backgroundType: ARTBOARD_BACKGROUNDS.custom,
      color: writeColor(exporter, layer.params.fill.color),
    },
    backgroundId: layer.id,
  };
}
