import {createStore} from 'zustand';

import {
  fitFrameImage,
  relinkFrameImages,
  setFrameImage,
} from '../../../document';
import {pickImageAsset} from '../../../editor';

/** An editor resource with the shape of new frames: a key of SHAPES, 'rounded' or 'freehand'. */
export function createFrameShapeStore() {
  return createStore(() => ({shape: 'rectangle'}));
}

export function getImageSourceItems(editor, layerId) {
  const {photoPicker, filePicker} = editor.services;
  async function chooseImage(pickFile) {
    const asset = await pickImageAsset(editor, pickFile);
    if (!asset) return;
    if (editor.getDocument().layers.get(layerId).params.missingLinkName)
      editor.execute('Relink image', (draft) =>
        relinkFrameImages(draft, {layerId, asset}),
      );
    else
      editor.execute('Place image', (draft) =>
        setFrameImage(draft, {layerId, asset}),
      );
  }
  return [
    {
      label: 'Choose photo',
      icon: 'image-multiple-outline',
      onPress: () => chooseImage(photoPicker.pickPhoto),
    },
    {
      label: 'Choose file',
      icon: 'file-outline',
      onPress: () => chooseImage(filePicker.pickFile),
    },
  ];
}

export function getFittingItems(editor, layerId) {
  return [
    {label: 'Fill frame', icon: 'arrow-expand-all', mode: 'fill'},
    {label: 'Fit in frame', icon: 'fit-to-screen-outline', mode: 'fit'},
  ].map(({label, icon, mode}) => ({
    label,
    icon,
    onPress: () =>
      editor.execute(label, (draft) => fitFrameImage(draft, {layerId, mode})),
  }));
}
