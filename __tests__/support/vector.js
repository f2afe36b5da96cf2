import {getSignedArea} from '../../lib/geometry';
import {getVectorSubpaths} from '../../lib/render';
import {createTestDocument} from './documents';
import {dragPointer, openTestEditor, selectTool} from './editor';

export * from './vector-layers';

/** Opens a page of 400 × 400 px in the Vector studio, with `layers` selected and snapping off. */
export async function openVectorEditor(
  toolId,
  layers = [],
  {isSnappingEnabled = false, ...fields} = {},
) {
  const editor = await openTestEditor(
    createTestDocument(layers, {width: 400, height: 400, ...fields}),
  );
  editor.app.settingsStore.setState({isSnappingEnabled});
  selectTool(editor, 'vector', toolId);
  editor.selectLayers(layers.map(({id}) => id));
  return editor;
}

let gestureCount = 0;

/** Drags through `[x, y]` points, or taps at one. Gestures are a second apart, so none is a double tap. */
export function dragThrough(editor, ...points) {
  gestureCount += 1;
  dragPointer(
    editor,
    points.map(([x, y]) => ({x, y})),
    {time: 1000 * gestureCount},
  );
  editor.recordFrame().dispose();
}

export function tapEach(editor, ...points) {
  points.forEach((point) => dragThrough(editor, point));
}

export function getSelectedSubpaths(editor) {
  return getVectorSubpaths(editor.getSelectedLayers()[0], editor.context);
}

/** Returns the rounded `[x, y]` of each node of the selected layer's first subpath. */
export function getNodePositions(editor) {
  return getSelectedSubpaths(editor)[0].nodes.map(({x, y}) => [
    Math.round(x),
    Math.round(y),
  ]);
}

export function getSelectedArea(editor) {
  return Math.abs(
    getSelectedSubpaths(editor).reduce(
      (sum, subpath) => sum + getSignedArea(subpath),
      0,
    ),
  );
}
