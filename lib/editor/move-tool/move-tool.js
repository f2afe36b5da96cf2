import {IDENTITY_MATRIX, multiplyMatrices} from '../../geometry';
import {createDragTool, createMarqueeDrag} from '../input/drag-tool';
import {
  findLayerAt,
  findLayersInMarquee,
  getSelectableId,
} from '../selection/hit-test';
import {getSelectionBox} from '../selection/selection-box';
import {createSnapper} from '../selection/snapper';
import {drawSelectionBox, findBoxHandle, isInsideBox} from './box-handles';
import {createMoveOptionsStore} from './move-options-store';
import {
  createMoveGesture,
  createRotateGesture,
  createScaleGesture,
} from './transform-gestures';

function startTransformDrag(createGesture, setup) {
  const {editor, box} = setup;
  const snapper = createSnapper(editor, {excludedLayerIds: box.layerIds});
  const {
    action,
    getChange,
    getFinalChange = getChange,
  } = createGesture({...setup, snapper});
  let matrix = IDENTITY_MATRIX;
  return {
    update(event) {
      const change = getChange(event);
      matrix = change.matrix;
      editor.preview(...change.recipes);
    },
    finish(event) {
      const {recipes, pageId} = getFinalChange(event);
      const {selectedLayerIds} = editor.store.getState();
      if (editor.execute(action, ...recipes) && pageId) {
        editor.setActivePage(pageId);
        editor.selectLayers(selectedLayerIds);
      }
    },
    drawOverlay(canvas, view) {
      snapper.drawOverlay(canvas, view);
      drawSelectionBox(
        canvas,
        view,
        {...box, matrix: multiplyMatrices(matrix, box.matrix)},
        {showsHandles: false},
      );
    },
  };
}

function startMarqueeDrag({editor, startEvent, options}) {
  const keptIds = options.addsToSelection
    ? editor.store.getState().selectedLayerIds
    : [];
  return createMarqueeDrag(startEvent, (bounds) =>
    editor.selectLayers([
      ...new Set([
        ...keptIds,
        ...findLayersInMarquee(editor, startEvent.pageId, bounds),
      ]),
    ]),
  );
}

/** A drag transforms the selection, moves the layer under the pointer, or else draws a marquee. */
function startDrag(editor, startEvent, options) {
  const setup = {editor, startEvent, options, box: getSelectionBox(editor)};
  const handle = setup.box && findBoxHandle(setup.box, startEvent);
  if (handle) {
    return startTransformDrag(
      handle.isRotation ? createRotateGesture : createScaleGesture,
      {...setup, handle},
    );
  }
  if (setup.box && isInsideBox(setup.box, startEvent)) {
    return startTransformDrag(createMoveGesture, setup);
  }
  const layer = !options.addsToSelection && findLayerAt(editor, startEvent);
  if (layer) editor.selectLayers([getSelectableId(editor, layer)]);
  const box = layer && getSelectionBox(editor);
  return box
    ? startTransformDrag(createMoveGesture, {...setup, box})
    : startMarqueeDrag(setup);
}

function handleTap(editor, event, {isDoubleTap, addsToSelection}) {
  const {selectedLayerIds} = editor.store.getState();
  const layer = findLayerAt(editor, event);
  if (!layer) {
    editor.selectLayers([]);
  } else if (addsToSelection) {
    const layerId = getSelectableId(editor, layer);
    editor.selectLayers(
      selectedLayerIds.includes(layerId)
        ? selectedLayerIds.filter((id) => id !== layerId)
        : [...selectedLayerIds, layerId],
    );
  } else if (isDoubleTap && selectedLayerIds.includes(layer.id)) {
    editor.studios.some(({onLayerDoubleTap}) =>
      onLayerDoubleTap?.(editor, layer, event),
    );
  } else {
    editor.selectLayers([
      getSelectableId(editor, layer, {entersSelection: isDoubleTap}),
    ]);
  }
}

export function createMoveTool(editor) {
  const optionsStore = editor.getResource(createMoveOptionsStore);
  return createDragTool(editor, {
    startDrag: (startEvent) =>
      startDrag(editor, startEvent, optionsStore.getState()),
    onTap: (event, {isDoubleTap}) =>
      handleTap(editor, event, {...optionsStore.getState(), isDoubleTap}),
    drawOverlay(canvas, view, drag) {
      const box = !drag && getSelectionBox(editor);
      if (box) drawSelectionBox(canvas, view, box, {showsHandles: true});
    },
  });
}
