import {setSubpaths} from '../../../document';
import {
  breakAtNodes,
  convertNode,
  countNodes,
  deleteNodes,
  findNodeReferences,
  getMatrixScale,
  isSameReference,
  joinEnds,
  listEndReferences,
  reverseSubpath,
  simplifySubpath,
} from '../../../geometry';
import {getSelectedPath} from '../edited-path';
import {createNodeRecipes} from './node-drags';
import {getSelectedReferences, selectNodes} from './node-selection';

// In points on the screen, so that the zoom decides how much detail is kept.
const SIMPLIFY_TOLERANCE = 1.5;

/** Returns the EditedPath whose nodes can be edited, or null. Those of a live boolean are derived. */
export function getNodePath(editor) {
  const path = getSelectedPath(editor);
  return path?.layer.params.kind === 'boolean' ? null : path;
}

export function setSelectedNodeType(editor, type) {
  const path = getNodePath(editor);
  const changes = getSelectedReferences(editor, path).map((reference) => ({
    ...reference,
    node: convertNode(path.subpaths, reference, type),
  }));
  editor.execute('Change node type', ...createNodeRecipes(path, changes));
}

function commitSubpaths(editor, path, action, subpaths) {
  selectNodes(editor, path, []);
  editor.execute(action, (draft) =>
    setSubpaths(draft, {layerId: path.layer.id, subpaths}),
  );
}

export function deleteSelectedNodes(editor) {
  const path = getNodePath(editor);
  commitSubpaths(
    editor,
    path,
    'Delete nodes',
    deleteNodes(path.subpaths, getSelectedReferences(editor, path)),
  );
}

/** Applies `changeSubpath` to the subpaths that have a selected node, or to all if none has. */
function mapSelectedSubpaths(editor, path, changeSubpath) {
  const indexes = new Set(
    getSelectedReferences(editor, path).map(({subpathIndex}) => subpathIndex),
  );
  return path.subpaths.map((subpath, index) =>
    indexes.size === 0 || indexes.has(index) ? changeSubpath(subpath) : subpath,
  );
}

function simplifyPath(editor, path) {
  const tolerance =
    SIMPLIFY_TOLERANCE /
    editor.viewport.getZoom() /
    getMatrixScale(path.matrix);
  const subpaths = mapSelectedSubpaths(editor, path, (subpath) =>
    simplifySubpath(subpath, tolerance),
  );
  const [previousCount, nodeCount] = [path.subpaths, subpaths].map(countNodes);
  if (nodeCount === previousCount) {
    editor.showMessage('No node can be removed. Zoom out to simplify more.');
    return;
  }
  commitSubpaths(editor, path, 'Simplify', subpaths);
  editor.showMessage(`Simplified from ${previousCount} to ${nodeCount} nodes.`);
}

export function getNodeMenuItems(editor) {
  const path = getNodePath(editor);
  if (!path) return [];
  const {subpaths} = path;
  const references = getSelectedReferences(editor, path);
  const allEnds = listEndReferences(subpaths);
  const ends =
    allEnds.length === 2
      ? allEnds
      : allEnds.filter((end) =>
          references.some((reference) => isSameReference(reference, end)),
        );
  return [
    {
      label: 'Select all nodes',
      icon: 'select-all',
      onPress: () => selectNodes(editor, path, findNodeReferences(subpaths)),
    },
    {
      label: 'Break at nodes',
      icon: 'content-cut',
      disabled: references.length === 0,
      onPress: () =>
        commitSubpaths(
          editor,
          path,
          'Break path',
          breakAtNodes(subpaths, references),
        ),
    },
    {
      label: 'Join ends',
      icon: 'vector-link',
      disabled: ends.length !== 2,
      onPress: () =>
        commitSubpaths(editor, path, 'Join ends', joinEnds(subpaths, ...ends)),
    },
    {
      label: 'Reverse direction',
      icon: 'swap-horizontal',
      onPress() {
        commitSubpaths(
          editor,
          path,
          'Reverse direction',
          mapSelectedSubpaths(editor, path, reverseSubpath),
        );
        editor.showMessage('Direction reversed.');
      },
    },
    {
      label: 'Simplify',
      icon: 'vector-polyline-minus',
      onPress: () => simplifyPath(editor, path),
    },
  ];
}
