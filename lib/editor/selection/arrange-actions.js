import {getPageBounds, locatePage, transformLayers} from '../../document';
import {
  createTranslation,
  getAlignmentOffsets,
  getBoundsCenter,
  getDistributionOffsets,
  uniteBounds,
} from '../../geometry';
import {getSpreadFrame} from '../../render';
import {
  getBoxScaleMatrix,
  getEditableLayerIds,
  getSelectionBox,
} from './selection-box';

function getSpan(bounds, axis) {
  return axis === 'x'
    ? {min: bounds.minX, max: bounds.maxX}
    : {min: bounds.minY, max: bounds.maxY};
}

/** Moves each selected layer along `axis` by its entry in `getOffsets(frames)`. */
function offsetSelection(editor, action, axis, getOffsets) {
  const layerIds = getEditableLayerIds(editor).filter((id) =>
    getSpreadFrame(editor.context, id),
  );
  if (layerIds.length === 0) return;
  const offsets = getOffsets(
    layerIds.map((id) => getSpreadFrame(editor.context, id)),
  );
  editor.execute(action, (draft) =>
    offsets.forEach((offset, index) =>
      transformLayers(draft, {
        layerIds: [layerIds[index]],
        matrix:
          axis === 'x'
            ? createTranslation(offset, 0)
            : createTranslation(0, offset),
      }),
    ),
  );
}

/** Aligns several layers with each other, or a single layer with its page. */
export function alignSelection(editor, axis, ratio) {
  offsetSelection(editor, 'Align', axis, (frames) => {
    const reference =
      frames.length > 1
        ? frames.reduce(uniteBounds)
        : getPageBounds(
            locatePage(
              editor.getDocument(),
              editor.getSelectedLayers()[0].pageId,
            ),
          );
    return getAlignmentOffsets(
      frames.map((frame) => getSpan(frame, axis)),
      getSpan(reference, axis),
      ratio,
    );
  });
}

export function distributeSelection(editor, axis) {
  offsetSelection(editor, 'Distribute', axis, (frames) =>
    getDistributionOffsets(frames.map((frame) => getSpan(frame, axis))),
  );
}

export function flipSelection(editor, axis) {
  const box = getSelectionBox(editor);
  if (!box) return;
  const matrix = getBoxScaleMatrix(box, {
    scaleX: axis === 'x' ? -1 : 1,
    scaleY: axis === 'y' ? -1 : 1,
    pivot: getBoundsCenter(box.bounds),
  });
  editor.execute('Flip', (draft) =>
    transformLayers(draft, {layerIds: box.layerIds, matrix}),
  );
}

/** Returns the menu items that align, distribute and flip the selection. */
export function getArrangeItems(editor) {
  const disabled = editor.store.getState().selectedLayerIds.length < 3;
  return [
    {
      label: 'Align left',
      icon: 'align-horizontal-left',
      onPress: () => alignSelection(editor, 'x', 0),
    },
    {
      label: 'Align center',
      icon: 'align-horizontal-center',
      onPress: () => alignSelection(editor, 'x', 0.5),
    },
    {
      label: 'Align right',
      icon: 'align-horizontal-right',
      onPress: () => alignSelection(editor, 'x', 1),
    },
    {
      label: 'Distribute horizontally',
      icon: 'align-horizontal-distribute',
      disabled,
      onPress: () => distributeSelection(editor, 'x'),
    },
    {
      label: 'Flip horizontally',
      icon: 'flip-horizontal',
      onPress: () => flipSelection(editor, 'x'),
    },
    {
      label: 'Align top',
      icon: 'align-vertical-top',
      onPress: () => alignSelection(editor, 'y', 0),
    },
    {
      label: 'Align middle',
      icon: 'align-vertical-center',
      onPress: () => alignSelection(editor, 'y', 0.5),
    },
    {
      label: 'Align bottom',
      icon: 'align-vertical-bottom',
      onPress: () => alignSelection(editor, 'y', 1),
    },
    {
      label: 'Distribute vertically',
      icon: 'align-vertical-distribute',
      disabled,
      onPress: () => distributeSelection(editor, 'y'),
    },
    {
      label: 'Flip vertically',
      icon: 'flip-vertical',
      onPress: () => flipSelection(editor, 'y'),
    },
  ];
}
