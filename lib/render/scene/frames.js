import {getChildIds, getLayerMatrix, isLayerShown} from '../../document';
import {transformBounds, uniteBounds} from '../../geometry';
import {getLayerType} from '../layer-types';

/** Returns the selection box of a layer in its own coordinates, or null if it has no extent. */
export function getLayerFrame(context, layer) {
  if (layer.type === 'adjustment') {
    return null;
  }
  if (layer.type !== 'group') {
    const {getFrame, getBounds} = getLayerType(layer);
    return (getFrame ?? getBounds)(layer, context);
  }
  return getChildIds(context.document, layer.id).reduce((bounds, id) => {
    const child = context.document.layers.get(id);
    const frame =
      isLayerShown(context.document, child) && getLayerFrame(context, child);
    return frame
      ? uniteBounds(bounds, transformBounds(child.transform, frame))
      : bounds;
  }, null);
}

/** Returns the axis-aligned box around the frame of a layer, in spread coordinates, or null. */
export function getSpreadFrame(context, layerId) {
  const frame = getLayerFrame(context, context.document.layers.get(layerId));
  return (
    frame && transformBounds(getLayerMatrix(context.document, layerId), frame)
  );
}
