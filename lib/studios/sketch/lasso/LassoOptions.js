import {useStore} from 'zustand';

import {IconButton, Label, Select} from '../../../components';
import {getDocumentBrush} from '../../../document';
import {ColorButton, useEditor, useSelectedLayers} from '../../../editor';
import {listBrushes, useSketchState} from '../sketch-store';
import {
  createStrokeSelectionStore,
  deleteSelectedStrokes,
  getStrokeSelection,
  recolorSelectedStrokes,
  setSelectedStrokesBrush,
} from './stroke-selection';

export default function LassoOptions() {
  const editor = useEditor();
  const [state] = useSketchState();
  useStore(editor.getResource(createStrokeSelectionStore));
  useSelectedLayers();
  const selection = getStrokeSelection(editor);
  if (!selection) {
    return (
      <Label variant="caption">
        Draw around strokes, or tap one, to edit them.
      </Label>
    );
  }
  const brushes = listBrushes(state);
  const color = selection.operations.find(
    (operation) => operation.color,
  )?.color;
  return (
    <>
      {color && (
        <ColorButton
          label="Stroke color"
          color={color}
          onChange={(value) => recolorSelectedStrokes(editor, value)}
        />
      )}
      <Select
        label="Change brush"
        options={brushes.map(({id, name}) => ({value: id, label: name}))}
        onChange={(brushId) =>
          setSelectedStrokesBrush(
            editor,
            getDocumentBrush(brushes.find(({id}) => id === brushId)),
          )
        }
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete strokes"
        onPress={() => deleteSelectedStrokes(editor)}
      />
      <Label variant="caption">{selection.operations.length} selected</Label>
    </>
  );
}
