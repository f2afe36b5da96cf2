import {drawMaskOutline} from '../../../render';
import {getLoadedSelection, loadSelectionImage} from './selection-images';

function createLoadingAssetIds() {
  return new Set();
}

export function drawSelectionOutline(canvas, {editor, spread, matrix}) {
  const selection = getLoadedSelection(editor, spread);
  const loadingIds = editor.getResource(createLoadingAssetIds);
  if (selection?.image) {
    drawMaskOutline(editor.context, canvas, selection, matrix);
  } else if (selection && !loadingIds.has(selection.asset.id)) {
    loadingIds.add(selection.asset.id);
    loadSelectionImage(editor, selection.asset).then(() => {
      loadingIds.delete(selection.asset.id);
      editor.requestFrame();
    }, console.error);
  }
}
