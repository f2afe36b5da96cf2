import {getPageBounds, locatePage} from '../../document';
import {
  containsPoint,
  createScale,
  createTranslation,
  getBoundsCenter,
  multiplyMatrices,
  transformPoint,
  uniteBounds,
} from '../../geometry';
import {getSpreadFrame} from '../../render';
import {getUserMessage} from '../../runtime';
import {createShownFragment} from '../text/shown-text';
import {deleteSelection, insertAndSelect} from './layer-actions';

/** An app resource, so that layers can be pasted into another document. */
function createClipboard() {
  return {content: null};
}

export function canPaste(editor) {
  return editor.app.getResource(createClipboard).content !== null;
}

export function copySelection(editor) {
  const document = editor.getDocument();
  const {selectedLayerIds} = editor.store.getState();
  editor.app.getResource(createClipboard).content = {
    fragment: createShownFragment(editor, selectedLayerIds),
    bounds: selectedLayerIds.reduce(
      (bounds, id) => uniteBounds(bounds, getSpreadFrame(editor.context, id)),
      null,
    ),
    pageX: locatePage(document, document.layers.get(selectedLayerIds[0]).pageId)
      .x,
    physicalDpi: document.unit === 'px' ? null : document.dpi,
    sourceDirectory: editor.assetStore.directory,
  };
}

export function cutSelection(editor) {
  copySelection(editor);
  deleteSelection(editor);
}

/**
 * Content keeps its position on the page, or is centered if that is off the page. Between two
 * documents with physical units, it keeps its physical size.
 */
function getPasteMatrix(editor, {bounds, pageX, physicalDpi}) {
  const document = editor.getDocument();
  const pageBounds = getPageBounds(
    locatePage(document, editor.store.getState().activePageId),
  );
  const scale =
    physicalDpi && document.unit !== 'px' ? document.dpi / physicalDpi : 1;
  const matrix = multiplyMatrices(
    createTranslation(pageBounds.minX, 0),
    createScale(scale),
    createTranslation(-pageX, 0),
  );
  const center = bounds && transformPoint(matrix, getBoundsCenter(bounds));
  if (!center || containsPoint(pageBounds, center)) {
    return matrix;
  }
  const pageCenter = getBoundsCenter(pageBounds);
  return multiplyMatrices(
    createTranslation(pageCenter.x - center.x, pageCenter.y - center.y),
    matrix,
  );
}

export async function pasteClipboard(editor) {
  const {content} = editor.app.getResource(createClipboard);
  try {
    for (const asset of content.fragment.resources.assets.values()) {
      await editor.assetStore.copyAssetFrom(content.sourceDirectory, asset);
    }
  } catch (error) {
    editor.showMessage(
      getUserMessage(
        error,
        'Could not paste. The original document may be deleted, or storage may be full.',
      ),
    );
    return;
  }
  insertAndSelect(
    editor,
    'Paste',
    content.fragment,
    getPasteMatrix(editor, content),
  );
}
