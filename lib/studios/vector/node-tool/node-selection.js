import {createStore} from 'zustand';

import {getAdjacentReference, getNode} from '../../../geometry';

// With more selected nodes, their handles would hide the path.
const MAX_HANDLE_NODE_COUNT = 16;

/** An editor resource with the selected nodes of the layer `layerId`, as NodeReferences. */
export function createNodeSelectionStore() {
  return createStore(() => ({
    layerId: null,
    references: [],
    addsToSelection: false,
  }));
}

export function selectNodes(editor, {layer}, references) {
  editor
    .getResource(createNodeSelectionStore)
    .setState({layerId: layer.id, references});
  editor.requestFrame();
}

/** Returns the selected nodes of an EditedPath, without those that an undo has removed. */
export function getSelectedReferences(editor, {layer, subpaths}) {
  const {layerId, references} = editor
    .getResource(createNodeSelectionStore)
    .getState();
  return layerId === layer.id
    ? references.filter((reference) => getNode(subpaths, reference))
    : [];
}

export function isAddingToSelection(editor) {
  return editor.getResource(createNodeSelectionStore).getState()
    .addsToSelection;
}

export function getNeighborReferences(subpaths, reference) {
  return [-1, 1]
    .map((step) => getAdjacentReference(subpaths, reference, step))
    .filter(Boolean);
}

/** Returns the nodes whose handles are shown and can be dragged. */
export function getHandleReferences(editor, path) {
  const references = getSelectedReferences(editor, path);
  return references.length > MAX_HANDLE_NODE_COUNT ? [] : references;
}
