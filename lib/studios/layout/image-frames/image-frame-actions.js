import {createStore} from 'zustand';

import {
  addAsset,
  fitFrameImage,
  relinkFrameImages,
  setFrameImage,
} from '../../../document';
import {pickImage} from '../../../editor';

/** An editor resource with the shape of new frames: a key of SHAPES, 'rounded' or 'freehand'. */
export function createFrameShapeStore() {
  return createStore(() => ({shape: 'rectangle'}));
}

export function getImageSourceItems(editor, layerId) {
  const {photoPicker, filePicker} = editor.services;
  async function chooseImage(pickFile) {
    const image = await pickImage(editor, pickFile);
    if (!image) return;
    const isMissing = editor.getDocument().layers.get(layerId)
      .params.missingLinkName;
    editor.execute(isMissing ? 'Relink image' : 'Place image', (draft) => {
      image.assets.forEach((asset) => addAsset(draft, {asset}));
      (isMissing ? relinkFrameImages : setFrameImage)(draft, {
        layerId,
        asset: image.asset,
      });
    });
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
