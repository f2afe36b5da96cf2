import {resolvePaintTarget} from '../../../editor/painting';
import {sampleAllLayers, showLayersBelow} from '../../../render';
import {findPhotoLayer} from '../photo-layer';

/**
 * Returns a PaintTarget with the task `sampleImage(options)`, which reads that layer and all below
 * it. A new layer goes under the adjustments, so that they still apply to the retouched pixels.
 */
export function prepareRetouchTarget(editor) {
  const layer = findPhotoLayer(editor);
  if (!layer) {
    editor.showMessage('Add a photo to retouch first.');
    return null;
  }
  editor.selectLayers([layer.id]);
  const target = resolvePaintTarget(editor, 'heal', {
    name: 'Retouch',
    params: {baseAssetId: null, isRetouch: true},
  });
  if (!target || !editor.preview(...target.recipes)) return null;
  const {context} = editor;
  const {layerId} = target;
  const getDisplayOpacity = showLayersBelow(context.document, layerId, {
    includesLayer: true,
  });
  return {
    ...target,
    sampleImage: (options) =>
      sampleAllLayers(context, {...options, layerId, getDisplayOpacity}),
  };
}

/** Returns an offset in the spread as whole units of the target's layer. */
export function getLayerOffset({matrix}, {x, y}) {
  return {
    x: Math.round(matrix[0] * x + matrix[2] * y),
    y: Math.round(matrix[1] * x + matrix[3] * y),
  };
}
