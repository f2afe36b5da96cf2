import {useState} from 'react';

import {Button, Dialog, Label, SegmentedControl} from '../../../components';
import {runWithProgress, useEditor} from '../../../editor';
import {convertStrokes} from './convert-strokes';

const MODE_OPTIONS = [
  {
    value: 'centerLines',
    label: 'Center lines',
    description: 'Each stroke becomes a line of even width with few nodes.',
  },
  {
    value: 'outlines',
    label: 'Outlines',
    description:
      'Each stroke becomes a filled shape that keeps the pressure of your pen.',
  },
];

export default function ConvertStrokesDialog({layer, onClose}) {
  const editor = useEditor();
  const [mode, setMode] = useState('centerLines');
  const startConversion = () =>
    runWithProgress(editor, 'Converting to curves', (request) =>
      convertStrokes(editor, layer, {...request, mode}),
    );
  const actions = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label="Convert" variant="primary" onPress={startConversion} />
    </>
  );
  return (
    <Dialog title="Convert to curves" actions={actions} onDismiss={onClose}>
      <SegmentedControl
        value={mode}
        options={MODE_OPTIONS}
        onChange={setMode}
      />
      <Label>
        {MODE_OPTIONS.find(({value}) => value === mode).description}
      </Label>
      <Label variant="caption">The sketch stays in the Layers panel.</Label>
    </Dialog>
  );
}
