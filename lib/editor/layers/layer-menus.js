import {
  createGroupLayer,
  createPixelLayer,
  createUniqueLayerName,
  getSpreadLayerIds,
  releaseMask,
} from '../../document';
import RenameLayerDialog from './RenameLayerDialog';
import {
  canPaste,
  copySelection,
  cutSelection,
  pasteClipboard,
} from './clipboard';
import {
  addPaintedMask,
  deleteSelection,
  duplicateSelection,
  findLayerBelow,
  groupSelection,
  maskLayerBelow,
  restackSelection,
  ungroupSelection,
  updateSelection,
} from './layer-actions';
import {pickAndPlaceFile} from './place-file';

export function getAddMenuItems(editor) {
  const {filePicker, photoPicker} = editor.services;
  return [
    {
      label: 'Paint layer',
      icon: 'draw',
      onPress: () =>
        editor.addLayer(
          'Add layer',
          createPixelLayer({
            name: createUniqueLayerName(editor.getDocument(), 'Paint'),
          }),
        ),
    },
    {
      label: 'Empty group',
      icon: 'group',
      onPress: () => editor.addLayer('Add group', createGroupLayer()),
    },
    {
      label: 'Place photo',
      icon: 'image-multiple-outline',
      onPress: () => pickAndPlaceFile(editor, photoPicker.pickPhoto),
    },
    {
      label: 'Place file',
      icon: 'file-outline',
      onPress: () => pickAndPlaceFile(editor, filePicker.pickFile),
    },
  ];
}

function getMaskingItems(editor, layer) {
  if (layer.maskSettings) {
    return [
      {
        label: 'Release mask',
        icon: 'link-variant-off',
        onPress: () =>
          editor.execute('Release mask', (draft) =>
            releaseMask(draft, {maskId: layer.id}),
          ),
      },
    ];
  }
  const hasLayerBelow =
    findLayerBelow(editor.getDocument(), layer) !== undefined;
  const clipLabel = layer.isClipped
    ? 'Release clipping'
    : 'Clip to layer below';
  return [
    {
      label: 'Add mask',
      icon: 'circle-box',
      onPress: () => addPaintedMask(editor, layer),
    },
    hasLayerBelow &&
      layer.type !== 'adjustment' && {
        label: 'Mask layer below',
        icon: 'vector-intersection',
        onPress: () => maskLayerBelow(editor, layer),
      },
    (hasLayerBelow || layer.isClipped) && {
      label: clipLabel,
      icon: 'arrow-left-bottom',
      onPress: () =>
        updateSelection(editor, clipLabel, {isClipped: !layer.isClipped}),
    },
  ];
}

/** Returns the menu of actions on the selection. */
export function getLayerMenuItems(editor) {
  const layers = editor.getSelectedLayers();
  const pasteItem = {
    label: 'Paste',
    icon: 'content-paste',
    disabled: !canPaste(editor),
    onPress: () => pasteClipboard(editor),
  };
  const selectAllItem = {
    label: 'Select all',
    icon: 'select-all',
    onPress: () =>
      editor.selectLayers([
        ...getSpreadLayerIds(editor.getDocument(), editor.getActiveSpread()),
      ]),
  };
  if (layers.length === 0) {
    return [pasteItem, selectAllItem];
  }
  const isLocked = layers.every(({locked}) => locked);
  const lockLabel = isLocked ? 'Unlock' : 'Lock';
  const isStackable = layers.some(({maskSettings}) => !maskSettings);
  return [
    {label: 'Cut', icon: 'content-cut', onPress: () => cutSelection(editor)},
    {label: 'Copy', icon: 'content-copy', onPress: () => copySelection(editor)},
    pasteItem,
    {
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: () => duplicateSelection(editor),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: () => deleteSelection(editor),
    },
    layers.length === 1 && {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => editor.openDialog(RenameLayerDialog, {layer: layers[0]}),
    },
    {
      label: lockLabel,
      icon: isLocked ? 'lock-open-variant-outline' : 'lock-outline',
      onPress: () => updateSelection(editor, lockLabel, {locked: !isLocked}),
    },
    isStackable && {
      label: 'Group',
      icon: 'group',
      onPress: () => groupSelection(editor),
    },
    layers.some(({type}) => type === 'group') &&
      isStackable && {
        label: 'Ungroup',
        icon: 'ungroup',
        onPress: () => ungroupSelection(editor),
      },
    ...editor.studios.flatMap(
      (studio) => studio.getLayerMenuItems?.(editor, layers) ?? [],
    ),
    ...(layers.length === 1 ? getMaskingItems(editor, layers[0]) : []),
    isStackable && {
      label: 'Bring to front',
      icon: 'arrange-bring-to-front',
      onPress: () => restackSelection(editor, {isToFront: true}),
    },
    isStackable && {
      label: 'Send to back',
      icon: 'arrange-send-to-back',
      onPress: () => restackSelection(editor, {isToFront: false}),
    },
    selectAllItem,
  ];
}
