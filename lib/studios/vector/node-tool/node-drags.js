import {replaceNodes, setSubpaths} from '../../../document';
import {createMarqueeDrag} from '../../../editor/input/drag-tool';
import {createNodeSnapper} from '../../../editor/shapes/node-snapper';
import {
  bendSegment,
  containsPoint,
  findNodeReferences,
  getAdjacentReference,
  getNode,
  getOffset,
  moveHandle,
  translateNode,
  translatePoint,
} from '../../../geometry';
import {
  getNeighborReferences,
  getSelectedReferences,
  isAddingToSelection,
  selectNodes,
} from './node-selection';

/** Returns the recipes that replace nodes of an EditedPath. A shape first becomes a plain path. */
export function createNodeRecipes({layer, subpaths}, changes) {
  const layerId = layer.id;
  return [
    ...(layer.params.kind === 'path'
      ? []
      : [(draft) => setSubpaths(draft, {layerId, subpaths})]),
    (draft) => replaceNodes(draft, {layerId, changes}),
  ];
}

function createEditDrag(editor, path, {action, getChanges, snapper}) {
  return {
    update: (event) =>
      editor.preview(...createNodeRecipes(path, getChanges(event))),
    finish: (event) =>
      editor.execute(action, ...createNodeRecipes(path, getChanges(event))),
    drawOverlay: snapper?.drawOverlay,
  };
}

/** Moves the selected nodes, of which the one at `reference` snaps. */
export function startNodeDrag(editor, path, startEvent, reference) {
  const {layer, subpaths, toSpread, toLayer} = path;
  const references = getSelectedReferences(editor, path);
  const movedNodes = new Set(
    references.map((selected) => getNode(subpaths, selected)),
  );
  const node = getNode(subpaths, reference);
  const neighbors = getNeighborReferences(subpaths, reference)
    .map((neighbor) => getNode(subpaths, neighbor))
    .filter((neighbor) => !movedNodes.has(neighbor))
    .map(toSpread);
  const snapper = createNodeSnapper(editor, {
    excludedLayerIds: [layer.id],
    excludedNodes: movedNodes,
    alignmentPoints: neighbors,
  });
  function getChanges(event) {
    const position = translatePoint(
      toSpread(node),
      getOffset(startEvent, event),
    );
    const offset = getOffset(
      node,
      toLayer(snapper.snapPoint(position, neighbors[0] ?? toSpread(node))),
    );
    return references.map((selected) => ({
      ...selected,
      node: translateNode(getNode(subpaths, selected), offset),
    }));
  }
  return createEditDrag(editor, path, {
    action: 'Move nodes',
    getChanges,
    snapper,
  });
}

export function startHandleDrag(
  editor,
  path,
  startEvent,
  {reference, handleName},
) {
  const {subpaths, toSpread, toLayer} = path;
  const node = getNode(subpaths, reference);
  const snapper = createNodeSnapper(editor, {
    excludedLayerIds: [path.layer.id],
    alignmentPoints: [toSpread(node)],
  });
  function getChanges(event) {
    const position = translatePoint(
      toSpread(node[handleName]),
      getOffset(startEvent, event),
    );
    return [
      {
        ...reference,
        node: moveHandle(
          node,
          handleName,
          toLayer(snapper.snapPoint(position, toSpread(node))),
        ),
      },
    ];
  }
  return createEditDrag(editor, path, {
    action: 'Move handle',
    getChanges,
    snapper,
  });
}

export function startSegmentDrag(
  editor,
  path,
  startEvent,
  {subpathIndex, nodeIndex, t},
) {
  const {subpaths, toLayer} = path;
  const references = [0, 1].map((step) =>
    getAdjacentReference(subpaths, {subpathIndex, nodeIndex}, step),
  );
  const [start, end] = references.map((reference) =>
    getNode(subpaths, reference),
  );
  selectNodes(editor, path, references);
  const getChanges = (event) =>
    bendSegment(
      start,
      end,
      t,
      getOffset(toLayer(startEvent), toLayer(event)),
    ).map((node, index) => ({
      ...references[index],
      node,
    }));
  return createEditDrag(editor, path, {action: 'Bend segment', getChanges});
}

export function startNodeMarquee(editor, path, startEvent) {
  const {subpaths, toSpread} = path;
  const keptNodes = new Set(
    isAddingToSelection(editor)
      ? getSelectedReferences(editor, path).map((reference) =>
          getNode(subpaths, reference),
        )
      : [],
  );
  return createMarqueeDrag(startEvent, (bounds) =>
    selectNodes(
      editor,
      path,
      findNodeReferences(
        subpaths,
        (node) => keptNodes.has(node) || containsPoint(bounds, toSpread(node)),
      ),
    ),
  );
}
