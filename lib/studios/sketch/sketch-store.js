import {useStore} from 'zustand';

import {parseColor, resolveColor} from '../../color';
import {BUILT_IN_BRUSHES, createBrush} from '../../document';
import {createId} from '../../runtime';
import {createPersistentStore, useApp} from '../../stores';

export const BRUSH_SIZE_RANGE = {min: 1, max: 500, exponent: 3};

/** An app resource with the settings of the Sketch tools. */
function createSketchStore({services}) {
  return createPersistentStore(services.keyValueStore, 'sketch', {
    brushId: 'ink',
    /** By id: custom brushes, and built-in ones that the user changed. */
    savedBrushes: {},
    color: parseColor('#333333'),
    swatchReference: null,
    stabilizer: 0.1,
    symmetry: 'none',
    eraserSize: 40,
    eraserHardness: 1,
    eraserOpacity: 1,
    smudgeSize: 60,
    smudgeStrength: 0.8,
    fillTolerance: 0.25,
    fillSamplesAllLayers: false,
  });
}

export function getSketchStore(editor) {
  return editor.app.getResource(createSketchStore);
}

/** Returns `[state, store]`. */
export function useSketchState() {
  const store = useApp().getResource(createSketchStore);
  return [useStore(store), store];
}

export function isBuiltInBrush(brushId) {
  return BUILT_IN_BRUSHES.some(({id}) => id === brushId);
}

export function listBrushes({savedBrushes}) {
  const customBrushes = Object.values(savedBrushes).filter(
    ({id}) => !isBuiltInBrush(id),
  );
  return [
    ...customBrushes,
    ...BUILT_IN_BRUSHES.map((brush) => savedBrushes[brush.id] ?? brush),
  ];
}

export function getCurrentBrush(state) {
  return listBrushes(state).find(({id}) => id === state.brushId);
}

function saveBrush(store, brush) {
  store.setState(({savedBrushes}) => ({
    brushId: brush.id,
    savedBrushes: {...savedBrushes, [brush.id]: brush},
  }));
}

export function updateCurrentBrush(store, fields) {
  saveBrush(store, {...getCurrentBrush(store.getState()), ...fields});
}

export function duplicateCurrentBrush(store, name) {
  saveBrush(
    store,
    createBrush({...getCurrentBrush(store.getState()), id: createId(), name}),
  );
}

/** Deletes the current brush if it is a custom one, and otherwise restores its settings. */
export function removeSavedBrush(store) {
  store.setState(({brushId, savedBrushes}) => ({
    brushId: isBuiltInBrush(brushId) ? brushId : BUILT_IN_BRUSHES[0].id,
    savedBrushes: Object.fromEntries(
      Object.entries(savedBrushes).filter(([id]) => id !== brushId),
    ),
  }));
}

/** The color is kept across documents, so a swatch is used only in a document that has it. */
export function getPaintColor({color, swatchReference}, {swatches}) {
  return swatches.has(swatchReference?.swatchId) ? swatchReference : color;
}

export function setPaintColor(editor, color) {
  getSketchStore(editor).setState({
    color: resolveColor(color, editor.getDocument().swatches),
    swatchReference: color.swatchId ? color : null,
  });
}
