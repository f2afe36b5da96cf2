import {
  addMask,
  createMaskSettings,
  createPixelLayer,
  getLayerMatrix,
  isLayerLocked,
} from '../../../document';
import {createPaintTarget, preparePaintTarget} from '../../../editor';
import {findPhotoLayer} from '../photo-layer';

/** Returns the selected mask, or else the first mask of the photo layer, that `isAccepted`. */
export function findMask(editor, isAccepted = () => true) {
  const {layers} = editor.getDocument();
  const [selectedLayer] = editor.getSelectedLayers();
  if (selectedLayer?.maskSettings && isAccepted(selectedLayer))
    return selectedLayer;
  let mask = layers.get(
    findPhotoLayer(editor, {acceptsAdjustment: true})?.maskId,
  );
  while (mask && !isAccepted(mask)) mask = layers.get(mask.maskId);
  return mask;
}

export function findPaintedMask(editor) {
  return findMask(
    editor,
    ({type, maskSettings}) =>
      type === 'pixel' && maskSettings.mode === 'luminance',
  );
}

/** Returns the PaintTarget of the photo layer's painted mask, which is created if there is none. */
export function prepareMaskTarget(editor) {
  const existingMask = findPaintedMask(editor);
  if (existingMask) {
    editor.selectLayers([existingMask.id]);
    return preparePaintTarget(editor, 'brush');
  }
  const layer = findPhotoLayer(editor, {acceptsAdjustment: true});
  if (!layer || isLayerLocked(editor.getDocument(), layer.id)) {
    editor.showMessage('Choose an unlocked layer to mask.');
    return null;
  }
  const mask = createPixelLayer({
    name: 'Mask',
    maskSettings: createMaskSettings(),
  });
  const target = createPaintTarget(editor, {
    layer: mask,
    layerMatrix: getLayerMatrix(editor.getDocument(), layer.id),
    recipes: [(draft) => addMask(draft, {layerId: layer.id, mask})],
  });
  return editor.preview(...target.recipes) ? target : null;
}
