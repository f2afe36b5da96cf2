import {createStore} from 'zustand';

import {CANVAS_COLORS} from '../../components/canvas-colors';
import {bakeProofTable} from '../../render';
import {runTask} from '../../runtime';

const tablePromises = new WeakMap();

/** Resolves to the proof table of the document's press profile and rendering intent. */
export function loadProofTable(colorTransforms) {
  if (!tablePromises.has(colorTransforms))
    tablePromises.set(
      colorTransforms,
      runTask(bakeProofTable(colorTransforms)),
    );
  return tablePromises.get(colorTransforms);
}

/** An editor resource with the two print aids of the canvas. The preview is on in a CMYK document. */
export function createProofStore(editor) {
  const {context, renderer} = editor;
  const store = createStore(() => ({
    showsPrintColors: context.document.colorMode === 'CMYK',
    showsGamutWarning: false,
  }));
  let requestedTransforms = null;

  async function updateProof() {
    const state = store.getState();
    const {showsPrintColors, showsGamutWarning} = state;
    const {colorTransforms} = context;
    requestedTransforms = colorTransforms;
    const table =
      showsPrintColors || showsGamutWarning
        ? await loadProofTable(colorTransforms)
        : null;
    if (
      context.isDisposed ||
      state !== store.getState() ||
      colorTransforms !== requestedTransforms
    )
      return;
    const warningColor = showsGamutWarning
      ? context.Skia.Color(CANVAS_COLORS.outOfGamut)
      : null;
    renderer.setViewOptions({
      proof: table && {table, showsPrintColors, warningColor},
    });
  }
  const requestUpdate = () =>
    updateProof().catch((error) => editor.showError(error));

  store.subscribe(requestUpdate);
  editor.store.subscribe(({document: {colorMode}}, previous) => {
    if (colorMode !== previous.document.colorMode)
      store.setState({showsPrintColors: colorMode === 'CMYK'});
    else if (context.colorTransforms !== requestedTransforms) requestUpdate();
  });
  requestUpdate();
  return store;
}
