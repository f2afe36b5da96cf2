import {ColorPicker} from '../../components';
import {pickCanvasColor} from '../canvas/color-sampler';
import {useEditor, useEditorState} from '../editor-context';
import {addColorSwatch} from './color-actions';
import {createProofStore} from './proof-store';

/** The ColorPicker with the swatches, profile and canvas of the open document. */
export default function EditorColorPicker(props) {
  const editor = useEditor();
  const [swatches, colorMode] = useEditorState(({document}) => [
    document.swatches,
    document.colorMode,
  ]);
  const {showsPrintColors, showsGamutWarning} = editor
    .getResource(createProofStore)
    .getState();
  return (
    <ColorPicker
      swatches={swatches}
      colorTransforms={editor.context.colorTransforms}
      warnsForPrint={
        colorMode === 'CMYK' || showsPrintColors || showsGamutWarning
      }
      onAddSwatch={(color) => addColorSwatch(editor, color)}
      onSample={async () => (await pickCanvasColor(editor))?.color}
      {...props}
    />
  );
}
