import {ColorButton, useEditor, useEditorState} from '../../../editor';
import {getPaintColor, setPaintColor, useSketchState} from '../sketch-store';

export default function PaintColorButton({label, prefix}) {
  const editor = useEditor();
  const [state] = useSketchState();
  const swatches = useEditorState(({document}) => document.swatches);
  return (
    <ColorButton
      label={label}
      prefix={prefix}
      color={getPaintColor(state, {swatches})}
      onChange={(color) => setPaintColor(editor, color)}
    />
  );
}
