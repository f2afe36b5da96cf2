import {Button} from '../../../components';
import {useEditor, useEditorState} from '../../../editor';
import DevelopPanel from './DevelopPanel';
import {findDevelopedLayer} from './develop-actions';

const styles = {
  button: {position: 'absolute', top: 10, left: 10},
};

/** Floats over a spread that has a RAW photo, while nothing else needs the top of the canvas. */
export default function DevelopButton() {
  const editor = useEditor();
  const isShown = useEditorState(
    ({panel, temporaryTool, document}) =>
      !panel &&
      !temporaryTool &&
      !document.selection &&
      Boolean(findDevelopedLayer(editor)),
  );
  return (
    isShown && (
      <Button
        label="Develop"
        icon="camera-iris"
        onPress={() => editor.openPanel(DevelopPanel)}
        style={styles.button}
      />
    )
  );
}
