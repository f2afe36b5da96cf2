import {createStore} from 'zustand';

import {isLinkableFrame} from '../../../document';

/** An editor resource with the frame whose text continues. Unlike the selection, it lasts across spreads. */
export function createLinkStore() {
  return createStore(() => ({sourceId: null}));
}

export function getLinkSource(editor) {
  const layer = editor
    .getDocument()
    .layers.get(editor.getResource(createLinkStore).getState().sourceId);
  return layer && isLinkableFrame(layer) ? layer : null;
}
