import {DRAG_THRESHOLD, createNodeSnapper, findHandleAt} from '../../../editor';
import {
  createNode,
  getDistance,
  getNode,
  invertMatrix,
  listEndReferences,
  moveHandle,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry';
import {
  createEditedPath,
  findVectorLayerAt,
  getSelectedPath,
} from '../edited-path';
import {
  drawControlHandles,
  drawNodeMarkers,
  drawPathOutline,
} from '../path-overlay';
import {createPenStore, finishPenPath, getPenPath} from './pen-path';

function findOpenEnd(path, event) {
  const end =
    path &&
    findHandleAt(
      listEndReferences(path.subpaths).map((reference) => ({
        ...reference,
        ...path.toSpread(getNode(path.subpaths, reference)),
      })),
      event,
    );
  return (
    end && {
      layerId: path.layer.id,
      subpathIndex: end.subpathIndex,
      isAtStart: end.nodeIndex === 0,
    }
  );
}

/** Makes the Pen continue the open path that ends at a ToolEvent. Returns whether there is one. */
function resumePathAt(editor, event) {
  const layer = findVectorLayerAt(editor, event);
  const activeEnd =
    findOpenEnd(getSelectedPath(editor), event) ??
    findOpenEnd(layer && createEditedPath(editor, layer), event);
  if (!activeEnd) return false;
  editor.selectLayers([activeEnd.layerId]);
  editor.getResource(createPenStore).setState({activeEnd});
  return true;
}

// A press has `tappedSubpath`, its result without a drag, and `getDraggedSubpath(handle)`, where
// `handle` is the point that is pulled out of `node`.

function createAppendingPress(nodes, position) {
  const node = createNode(position);
  return {
    node,
    tappedSubpath: {isClosed: false, nodes: [...nodes, node]},
    getDraggedSubpath: (handle) => ({
      isClosed: false,
      nodes: [
        ...nodes,
        moveHandle({...node, type: 'symmetric'}, 'outHandle', handle),
      ],
    }),
  };
}

function createClosingPress(nodes) {
  return {
    node: nodes[0],
    tappedSubpath: {isClosed: true, nodes},
    getDraggedSubpath: (handle) => ({
      isClosed: true,
      nodes: [
        moveHandle({...nodes[0], type: 'symmetric'}, 'outHandle', handle),
        ...nodes.slice(1),
      ],
    }),
  };
}

/** A drag from the last node shapes the next segment without changing the previous one. */
function createCornerPress(nodes) {
  return {
    node: nodes.at(-1),
    tappedSubpath: null,
    getDraggedSubpath: (outHandle) => ({
      isClosed: false,
      nodes: [
        ...nodes.slice(0, -1),
        {...nodes.at(-1), outHandle, type: 'sharp'},
      ],
    }),
  };
}

function startPress(editor, event) {
  const isResumed =
    getPenPath(editor).nodes.length === 0 && resumePathAt(editor, event);
  const path = getPenPath(editor);
  const {nodes, matrix} = path;
  const ends =
    nodes.length === 0
      ? []
      : [nodes.at(-1), nodes[0]].map((node) => transformPoint(matrix, node));
  const snapper = createNodeSnapper(editor, {
    excludedLayerIds: path.layerIds,
    alignmentPoints: ends,
  });
  const pressedEnd = findHandleAt(ends, event);
  const state = {
    path,
    snapper,
    isResumed,
    startEvent: event,
    draggedSubpath: null,
  };
  if (pressedEnd)
    return {
      ...state,
      ...(pressedEnd === ends[0] ? createCornerPress : createClosingPress)(
        nodes,
      ),
    };
  return {
    ...state,
    ...createAppendingPress(
      nodes,
      transformPoint(invertMatrix(matrix), snapper.snapPoint(event, ends[0])),
    ),
  };
}

export function createPenTool(editor) {
  let press = null;
  const getPressedSubpath = () => press?.draggedSubpath ?? press?.tappedSubpath;

  return {
    onPointerDown(event) {
      press = startPress(editor, event);
      if (press.tappedSubpath) press.path.preview(press.tappedSubpath);
    },
    onPointerMove(event) {
      const {path, snapper, node, startEvent, draggedSubpath} = press;
      if (
        !draggedSubpath &&
        getDistance(startEvent.screenPoint, event.screenPoint) < DRAG_THRESHOLD
      )
        return;
      const handle = snapper.snapDirection(
        event,
        transformPoint(path.matrix, node),
      );
      press.draggedSubpath = press.getDraggedSubpath(
        transformPoint(invertMatrix(path.matrix), handle),
      );
      path.preview(press.draggedSubpath);
    },
    onPointerUp() {
      if (getPressedSubpath()) press.path.commit(getPressedSubpath());
      else if (!press.isResumed) finishPenPath(editor);
      press = null;
    },
    onCancel() {
      press = null;
      editor.cancelPreview();
    },
    drawOverlay(canvas, view) {
      const penPath = press?.path ?? getPenPath(editor);
      const subpath = getPressedSubpath() ?? {
        isClosed: false,
        nodes: penPath.nodes,
      };
      const path =
        subpath.nodes.length > 0
          ? {matrix: penPath.matrix, subpaths: [subpath]}
          : getSelectedPath(editor);
      if (!path) return;
      const matrix = multiplyMatrices(view.matrix, path.matrix);
      const activeNodes = subpath.isClosed
        ? subpath.nodes.slice(0, 1)
        : subpath.nodes.slice(-1);
      press?.snapper.drawOverlay(canvas, view);
      drawPathOutline(canvas, view, path, matrix);
      drawControlHandles(canvas, view, activeNodes, matrix);
      drawNodeMarkers(
        canvas,
        view,
        path.subpaths.flatMap(({nodes}) => nodes),
        matrix,
      );
      drawNodeMarkers(canvas, view, activeNodes, matrix, {isSelected: true});
    },
    dispose: () => finishPenPath(editor),
  };
}
