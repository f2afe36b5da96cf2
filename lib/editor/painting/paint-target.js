import {
  createPixelLayer,
  getContainerMatrix,
  getLayerMatrix,
  insertLayers,
  isLayerLocked,
  isLayerVisible,
} from '../../document';
import {invertMatrix} from '../../geometry';

/**
 * Returns where a paint operation goes: the selected pixel layer or painted mask, or else a new
 * layer. `recipes` create that layer, and `matrix` maps the spread to it. Returns null, with a
 * message, if the selected layer cannot be painted.
 */
export function resolvePaintTarget(editor) {
  const document = editor.getDocument();
  const [selectedLayer] = editor.getSelectedLayers();
  if (selectedLayer?.type !== 'pixel') {
    const layer = createPixelLayer();
    const position = editor.getInsertionPosition();
    return {
      layerId: layer.id,
      matrix: invertMatrix(getContainerMatrix(document, position)),
      recipes: [(draft) => insertLayers(draft, {layers: [layer], position})],
    };
  }
  if (isLayerLocked(document, selectedLayer.id)) {
    editor.showMessage(
      'This layer is locked. Unlock it or choose another layer.',
    );
    return null;
  }
  if (!isLayerVisible(document, selectedLayer.id)) {
    editor.showMessage(
      'This layer is hidden. Show it or choose another layer.',
    );
    return null;
  }
  return {
    layerId: selectedLayer.id,
    matrix: invertMatrix(getLayerMatrix(document, selectedLayer.id)),
    recipes: [],
  };
}
