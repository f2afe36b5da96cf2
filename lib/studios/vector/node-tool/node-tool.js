import {setSubpaths} from '../../../document';
import {HANDLE_HIT_RADIUS, findHandleAt} from '../../../editor/canvas/overlay';
import {createDragTool} from '../../../editor/input/drag-tool';
import {
  containsPoint,
  expandBounds,
  findNodeReferences,
  getNode,
  getPointsBounds,
  insertNode,
  invertMatrix,
  isSameReference,
  transformBounds,
} from '../../../geometry';
import {findSegmentAt, findVectorLayerAt} from '../edited-path';
import {getNodePath, setSelectedNodeType} from './node-actions';
import {
  startHandleDrag,
  startNodeDrag,
  startNodeMarquee,
  startSegmentDrag,
} from './node-drags';
import {createNodeOverlay} from './node-overlay';
import {
  getHandleReferences,
  getSelectedReferences,
  isAddingToSelection,
  selectNodes,
} from './node-selection';

const HANDLE_NAMES = ['inHandle', 'outHandle'];

/** Returns the node `{reference}` or the handle `{reference, handleName}` at a ToolEvent, or null. */
function findControlAt(editor, path, event) {
  const {subpaths, toSpread} = path;
  const hitBounds = transformBounds(
    invertMatrix(path.matrix),
    expandBounds(getPointsBounds([event]), HANDLE_HIT_RADIUS / event.zoom),
  );
  const nodes = findNodeReferences(subpaths, (node) =>
    containsPoint(hitBounds, node),
  ).map((reference) => ({
    reference,
    ...toSpread(getNode(subpaths, reference)),
  }));
  const handles = getHandleReferences(editor, path).flatMap((reference) =>
    HANDLE_NAMES.map((handleName) => ({
      reference,
      handleName,
      ...toSpread(getNode(subpaths, reference)[handleName]),
    })),
  );
  // Nodes come first, so that they take precedence over their retracted handles.
  return findHandleAt([...nodes, ...handles], event);
}

function startDrag(editor, startEvent) {
  const path = getNodePath(editor);
  if (!path) return null;
  const control = findControlAt(editor, path, startEvent);
  if (control?.handleName)
    return startHandleDrag(editor, path, startEvent, control);
  if (control) {
    const references = getSelectedReferences(editor, path);
    if (
      !references.some((reference) =>
        isSameReference(reference, control.reference),
      )
    )
      selectNodes(editor, path, [
        ...(isAddingToSelection(editor) ? references : []),
        control.reference,
      ]);
    return startNodeDrag(editor, path, startEvent, control.reference);
  }
  const segment = findSegmentAt(path, startEvent);
  return segment
    ? startSegmentDrag(editor, path, startEvent, segment)
    : startNodeMarquee(editor, path, startEvent);
}

function handleNodeTap(editor, path, reference, isDoubleTap) {
  if (isAddingToSelection(editor)) {
    const references = getSelectedReferences(editor, path);
    const otherReferences = references.filter(
      (other) => !isSameReference(other, reference),
    );
    selectNodes(
      editor,
      path,
      otherReferences.length < references.length
        ? otherReferences
        : [...references, reference],
    );
    return;
  }
  const [selectedReference] = getSelectedReferences(editor, path);
  selectNodes(editor, path, [reference]);
  if (
    isDoubleTap &&
    selectedReference &&
    isSameReference(selectedReference, reference)
  )
    setSelectedNodeType(
      editor,
      getNode(path.subpaths, reference).type === 'sharp' ? 'smooth' : 'sharp',
    );
}

function handleTap(editor, event, {isDoubleTap}) {
  const path = getNodePath(editor);
  const control = path && findControlAt(editor, path, event);
  const segment = path && !control && findSegmentAt(path, event);
  if (control) {
    if (!control.handleName)
      handleNodeTap(editor, path, control.reference, isDoubleTap);
  } else if (segment) {
    editor.execute('Insert node', (draft) =>
      setSubpaths(draft, {
        layerId: path.layer.id,
        subpaths: insertNode(path.subpaths, segment),
      }),
    );
    selectNodes(editor, path, [
      {subpathIndex: segment.subpathIndex, nodeIndex: segment.nodeIndex + 1},
    ]);
  } else {
    const layer = findVectorLayerAt(editor, event);
    if (path) selectNodes(editor, path, []);
    editor.selectLayers(layer ? [layer.id] : []);
  }
}

export function createNodeTool(editor) {
  const {drawOverlay, dispose} = createNodeOverlay(editor);
  return {
    ...createDragTool(editor, {
      startDrag: (startEvent) => startDrag(editor, startEvent),
      onTap: (event, tap) => handleTap(editor, event, tap),
      drawOverlay,
    }),
    dispose,
  };
}
