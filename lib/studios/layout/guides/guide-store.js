import {createStore} from 'zustand';

import {locatePage} from '../../../document';
import {createTranslation, multiplyMatrices} from '../../../geometry';
import {areArraysEqual} from '../../../runtime';
import {createPersistentStore} from '../../../stores';

export const RULER_THICKNESS = 20;

/** An app resource with what the Layout studio shows over the pages. */
export function createLayoutViewStore({services}) {
  return createPersistentStore(services.keyValueStore, 'layoutView', {
    showsRulers: false,
    showsMargins: true,
  });
}

/** An editor resource. `rulerMatrix` maps the active page to the screen. */
export function createGuideStore() {
  return createStore(() => ({
    rulerMatrix: [],
    draggedGuide: null,
    selectedGuideId: null,
  }));
}

export function publishRulerMatrix(editor) {
  const store = editor.getResource(createGuideStore);
  const {spread, x} = locatePage(
    editor.getDocument(),
    editor.store.getState().activePageId,
  );
  const rulerMatrix = multiplyMatrices(
    editor.viewport.getSpreadMatrix(spread),
    createTranslation(x, 0),
  );
  if (!areArraysEqual(rulerMatrix, store.getState().rulerMatrix))
    store.setState({rulerMatrix});
}
