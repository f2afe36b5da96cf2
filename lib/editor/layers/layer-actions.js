import {
  addMask,
  convertToMask,
  createGroupLayer,
  createGroupRecipes,
  createMaskSettings,
  createPixelLayer,
  createUngroupRecipes,
  deleteLayers,
  getChildIds,
  getFragmentRootIds,
  getSiblingIds,
  insertFragment,
  moveLayers,
  renewFragmentIds,
  updateLayer,
} from '../../document';
import {getEditableLayerIds} from '../selection/selection-box';
import {createShownFragment} from '../text/shown-text';

/** Returns the selected layers that can be restacked. If there are none, it says why. */
function getMovableLayerIds(editor, {includesMasks = false} = {}) {
  const layerIds = getEditableLayerIds(editor).filter(
    (id) => includesMasks || !editor.getDocument().layers.get(id).maskSettings,
  );
  if (layerIds.length === 0)
    editor.showMessage('This layer is locked. Unlock it first.');
  return layerIds;
}

/** Inserts a copy of `fragment` above the selection, and selects it. */
export function insertAndSelect(editor, action, sourceFragment, matrix) {
  const fragment = renewFragmentIds(sourceFragment);
  const position = editor.getInsertionPosition();
  if (
    editor.execute(action, (draft) =>
      insertFragment(draft, {fragment, position, matrix}),
    )
  ) {
    editor.selectLayers(getFragmentRootIds(fragment));
  }
}

export function updateSelection(editor, action, fields) {
  const {selectedLayerIds} = editor.store.getState();
  editor.execute(action, (draft) =>
    selectedLayerIds.forEach((layerId) =>
      updateLayer(draft, {layerId, ...fields}),
    ),
  );
}

export function deleteSelection(editor) {
  const layerIds = getMovableLayerIds(editor, {includesMasks: true});
  editor.execute('Delete', (draft) => deleteLayers(draft, {layerIds}));
}

export function duplicateSelection(editor) {
  insertAndSelect(
    editor,
    'Duplicate',
    createShownFragment(editor, editor.store.getState().selectedLayerIds),
  );
}

export function groupSelection(editor) {
  const layerIds = getMovableLayerIds(editor);
  const group = createGroupLayer();
  if (
    layerIds.length > 0 &&
    editor.execute('Group', ...createGroupRecipes({layerIds, group}))
  ) {
    editor.selectLayers([group.id]);
  }
}

export function ungroupSelection(editor) {
  const document = editor.getDocument();
  const groupIds = getMovableLayerIds(editor).filter(
    (id) => document.layers.get(id).type === 'group',
  );
  if (
    groupIds.length > 0 &&
    editor.execute(
      'Ungroup',
      ...groupIds.flatMap((layerId) => createUngroupRecipes({layerId})),
    )
  ) {
    editor.selectLayers(groupIds.flatMap((id) => getChildIds(document, id)));
  }
}

/** Moves each selected layer to the top or the bottom of its container. */
export function restackSelection(editor, {isToFront}) {
  const layers = getMovableLayerIds(editor).map((id) =>
    editor.getDocument().layers.get(id),
  );
  const recipes = (isToFront ? layers : layers.reverse()).map(
    ({id, pageId, parentId}) =>
      (draft) =>
        moveLayers(draft, {
          layerIds: [id],
          position: {pageId, parentId, index: isToFront ? undefined : 0},
        }),
  );
  editor.execute(isToFront ? 'Bring to front' : 'Send to back', ...recipes);
}

export function addPaintedMask(editor, layer) {
  const mask = createPixelLayer({
    name: 'Mask',
    maskSettings: createMaskSettings(),
  });
  if (
    editor.execute('Add mask', (draft) =>
      addMask(draft, {layerId: layer.id, mask}),
    )
  ) {
    editor.selectLayers([mask.id]);
    editor.showMessage(
      'Paint on the mask in black to hide, and in white to reveal.',
    );
  }
}

export function findLayerBelow(document, layer) {
  const siblingIds = getSiblingIds(document, layer);
  return document.layers.get(siblingIds[siblingIds.indexOf(layer.id) - 1]);
}

/** Makes `layer`, usually a shape, the mask of the layer below it. */
export function maskLayerBelow(editor, layer) {
  const layerId = findLayerBelow(editor.getDocument(), layer).id;
  editor.execute('Mask layer below', (draft) =>
    convertToMask(draft, {
      layerId,
      maskId: layer.id,
      maskSettings: createMaskSettings({mode: 'alpha'}),
    }),
  );
}
