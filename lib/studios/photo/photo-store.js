import {createStore, useStore} from 'zustand';

import {useEditor} from '../../editor/editor-context';

/** An editor resource with the settings of the Photo tools. Sizes are in points on the screen. */
function createPhotoStore() {
  return createStore(() => ({
    selectionMethod: 'subject',
    selectionMode: 'add',
    selectionBrushSize: 28,
    colorTolerance: 0.25,
    retouchMethod: 'spotHeal',
    retouchSize: 28,
    /** `{spreadId, point, offset}`. The first stroke sets `offset`, which later ones keep. */
    retouchSource: null,
    maskMethod: 'hide',
    maskBrushSize: 48,
    maskBrushHardness: 0.4,
    showsMaskOverlay: false,
  }));
}

export function getPhotoStore(editor) {
  return editor.getResource(createPhotoStore);
}

/** Returns `[state, setState]`. */
export function usePhotoState() {
  const editor = useEditor();
  const store = getPhotoStore(editor);
  function setState(fields) {
    store.setState(fields);
    editor.requestFrame();
  }
  return [useStore(store), setState];
}
