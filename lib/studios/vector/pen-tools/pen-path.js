import {createStore} from 'zustand';

import {createPathLayer, insertLayers, setSubpaths} from '../../../document';
import {
  getNewLayerStyle,
  getNewLayerTransform,
  createDrawingOptionsStore,
} from '../../../editor';
import {
  IDENTITY_MATRIX,
  replaceSubpath,
  reverseSubpath,
} from '../../../geometry';
import {createId} from '../../../runtime';
import {getSelectedPath} from '../edited-path';

const NO_PEN_PATH = {firstNode: null, activeEnd: null};

/**
 * An editor resource. A new path has only its `firstNode`, in spread coordinates, until a second
 * node makes it a layer. Then `activeEnd` is `{layerId, subpathIndex, isAtStart}`.
 */
export function createPenStore() {
  return createStore(() => NO_PEN_PATH);
}

export function finishPenPath(editor) {
  editor.getResource(createPenStore).setState(NO_PEN_PATH);
  editor.requestFrame();
}

/** Returns a layer in the current style for `subpath`, which is in spread coordinates. */
export function createDrawnLayer(editor, subpath) {
  const {fillsPaths} = editor.getResource(createDrawingOptionsStore).getState();
  return createPathLayer({
    ...getNewLayerStyle(editor, {isFilled: fillsPaths}),
    subpaths: [subpath],
    transform: getNewLayerTransform(editor),
  });
}

/**
 * The subpath that the Pen extends. `nodes` end with the one at which it continues. `preview` and
 * `commit` take a subpath in the same direction.
 * @typedef {{nodes: Node[], matrix: Matrix, layerIds: string[], preview: Function, commit: Function}} PenPath
 */

function createNewPenPath(editor, firstNode) {
  const store = editor.getResource(createPenStore);
  const position = editor.getInsertionPosition();
  const id = createId();
  const createLayer = (subpath) => ({...createDrawnLayer(editor, subpath), id});
  return {
    nodes: firstNode ? [firstNode] : [],
    matrix: IDENTITY_MATRIX,
    layerIds: [],
    preview(subpath) {
      if (firstNode)
        editor.preview((draft) =>
          insertLayers(draft, {layers: [createLayer(subpath)], position}),
        );
    },
    commit(subpath) {
      if (subpath.nodes.length === 1) {
        editor.cancelPreview();
        store.setState({firstNode: subpath.nodes[0], activeEnd: null});
      } else if (editor.addLayer('Pen', createLayer(subpath))) {
        store.setState({
          firstNode: null,
          activeEnd: {layerId: id, subpathIndex: 0, isAtStart: false},
        });
      }
    },
  };
}

/** Returns the PenPath. It has no nodes after the path was closed, deselected or undone. */
export function getPenPath(editor) {
  const {firstNode, activeEnd} = editor.getResource(createPenStore).getState();
  const path = activeEnd && getSelectedPath(editor);
  const openSubpath =
    path?.layer.id === activeEnd?.layerId &&
    path?.subpaths[activeEnd.subpathIndex];
  if (!openSubpath || openSubpath.isClosed)
    return createNewPenPath(editor, firstNode);

  const {layerId, subpathIndex, isAtStart} = activeEnd;
  const orientSubpath = (subpath) =>
    isAtStart ? reverseSubpath(subpath) : subpath;
  const createRecipe = (subpath) => (draft) =>
    setSubpaths(draft, {
      layerId,
      subpaths: replaceSubpath(
        path.subpaths,
        subpathIndex,
        orientSubpath(subpath),
      ),
    });
  return {
    nodes: orientSubpath(openSubpath).nodes,
    matrix: path.matrix,
    layerIds: [layerId],
    preview: (subpath) => editor.preview(createRecipe(subpath)),
    commit: (subpath) => editor.execute('Pen', createRecipe(subpath)),
  };
}

export function closePenPath(editor) {
  const {nodes, commit} = getPenPath(editor);
  commit({isClosed: true, nodes});
}
