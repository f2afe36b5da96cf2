import {getNode, multiplyMatrices} from '../../../geometry';
import {getVectorSubpaths, recordPicture} from '../../../render';
import {areArraysEqual} from '../../../runtime';
import {getSelectedPath} from '../edited-path';
import {
  drawControlHandles,
  drawNodeMarkers,
  drawPathOutline,
} from '../path-overlay';
import {getHandleReferences, getSelectedReferences} from './node-selection';

/** Draws the selected path with its nodes. A drag moves only selected nodes, so the others are recorded once. */
export function createNodeOverlay(editor) {
  let recording = null;

  function getUnselectedMarkers(view, {subpaths}, references, matrix) {
    const dependencies = [subpaths, editor.viewport.size].concat(
      matrix,
      references,
    );
    if (!recording || !areArraysEqual(recording.dependencies, dependencies)) {
      const selectedNodes = new Set(
        references.map((reference) => getNode(subpaths, reference)),
      );
      const nodes = subpaths.flatMap((subpath) =>
        subpath.nodes.filter((node) => !selectedNodes.has(node)),
      );
      recording?.picture.dispose();
      recording = {
        dependencies,
        picture: recordPicture(view.Skia, (canvas) =>
          drawNodeMarkers(canvas, view, nodes, matrix),
        ),
      };
    }
    return recording.picture;
  }

  function drawOverlay(canvas, view) {
    const path = getSelectedPath(editor);
    if (!path) return;
    const {context} = editor;
    const subpaths = getVectorSubpaths(
      context.document.layers.get(path.layer.id),
      context,
    );
    const matrix = multiplyMatrices(view.matrix, path.matrix);
    const getNodes = (references) =>
      references.map((reference) => getNode(subpaths, reference));
    drawPathOutline(
      canvas,
      view,
      {subpaths, fillRule: path.layer.params.fillRule},
      matrix,
    );
    if (path.layer.params.kind === 'boolean') return;
    const references = getSelectedReferences(editor, {...path, subpaths});
    drawControlHandles(
      canvas,
      view,
      getNodes(getHandleReferences(editor, {...path, subpaths})),
      matrix,
    );
    canvas.drawPicture(getUnselectedMarkers(view, path, references, matrix));
    drawNodeMarkers(canvas, view, getNodes(references), matrix, {
      isSelected: true,
    });
  }

  return {drawOverlay, dispose: () => recording?.picture.dispose()};
}
