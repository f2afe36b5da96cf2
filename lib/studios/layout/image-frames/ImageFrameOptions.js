import {useStore} from 'zustand';

import {IconButton, Label, MenuButton, Select} from '../../../components';
import {getEffectivePpi, isImageFrame, isLayerLocked} from '../../../document';
import {useEditor, useEditorState, useSelectedLayers} from '../../../editor';
import {
  createFrameShapeStore,
  getFittingItems,
  getImageSourceItems,
} from './image-frame-actions';

const SHAPE_OPTIONS = [
  {value: 'rectangle', label: 'Rectangle', icon: 'rectangle-outline'},
  {value: 'rounded', label: 'Rounded', icon: 'square-rounded-outline'},
  {value: 'ellipse', label: 'Ellipse', icon: 'ellipse-outline'},
  {value: 'polygon', label: 'Hexagon', icon: 'hexagon-outline'},
  {value: 'star', label: 'Star', icon: 'star-outline'},
  {value: 'freehand', label: 'Freehand', icon: 'gesture'},
];

export default function ImageFrameOptions() {
  const editor = useEditor();
  const store = editor.getResource(createFrameShapeStore);
  const {shape} = useStore(store);
  const document = useEditorState((state) => state.document);
  const frame = useSelectedLayers().find(
    (layer) => isImageFrame(layer) && !isLayerLocked(document, layer.id),
  );
  const hasImage = Boolean(frame?.params.assetId);
  return (
    <>
      <Select
        label="Frame shape"
        value={shape}
        options={SHAPE_OPTIONS}
        onChange={(value) => store.setState({shape: value})}
      />
      {frame && (
        <MenuButton
          icon={hasImage ? 'image-refresh-outline' : 'image-plus'}
          label={hasImage ? 'Replace image' : 'Add image'}
          isSelected={!hasImage}
          getItems={() => getImageSourceItems(editor, frame.id)}
        />
      )}
      {hasImage ? (
        <>
          {getFittingItems(editor, frame.id).map((item) => (
            <IconButton key={item.label} {...item} />
          ))}
          <Label variant="numeric">
            {Math.round(getEffectivePpi(document, frame.id))} ppi
          </Label>
        </>
      ) : (
        <Label variant="caption">
          {frame ? 'Add an image.' : 'Drag to draw a frame.'}
        </Label>
      )}
    </>
  );
}
