import {Button, FloatingSlider} from '../../../components';
import {runWithProgress, useEditor} from '../../../editor';
import SizeSlider from '../SizeSlider';
import {usePhotoState} from '../photo-store';
import {selectSubject} from './selection-actions';

async function findSubject(editor) {
  const {selection} = editor.getDocument();
  await runWithProgress(editor, 'Finding the subject', ({signal}) =>
    selectSubject(editor, signal),
  );
  if (
    editor.getDocument().selection &&
    editor.getDocument().selection !== selection
  ) {
    editor.showMessage('Tap an area to add it or remove it.');
  }
}

export default function SelectionControls() {
  const editor = useEditor();
  const [{selectionMethod, colorTolerance}, setState] = usePhotoState();
  const changeTolerance = (percent) =>
    setState({colorTolerance: percent / 100});

  function commitTolerance(percent) {
    changeTolerance(percent);
    editor.tool.repeatPick();
  }

  return (
    <>
      {selectionMethod === 'subject' && (
        <Button
          label="Select subject"
          icon="auto-fix"
          variant="primary"
          onPress={() => findSubject(editor)}
        />
      )}
      {selectionMethod === 'brush' && <SizeSlider field="selectionBrushSize" />}
      {selectionMethod === 'colorRange' && (
        <FloatingSlider
          label="Range"
          unit="%"
          min={0}
          max={100}
          value={colorTolerance * 100}
          onChange={changeTolerance}
          onCommit={commitTolerance}
        />
      )}
    </>
  );
}
