import {
  Label,
  Section,
  SegmentedControl,
  SliderField,
  SwitchField,
} from '../../components';
import {Panel, useEditor, useSelectedLayers} from '../../editor';
import {setAlphaLock} from './alpha-lock';
import {useSketchState} from './sketch-store';
import {SYMMETRIES} from './tools/brush-tools';

export default function DrawingAidsPanel() {
  const editor = useEditor();
  const [{stabilizer, symmetry}, store] = useSketchState();
  const [layer] = useSelectedLayers();

  function changeSymmetry(value) {
    store.setState({symmetry: value});
    editor.requestFrame();
  }

  return (
    <Panel title="Drawing aids">
      <SliderField
        label="Stabilizer"
        unit="%"
        min={0}
        max={100}
        value={stabilizer * 100}
        onCommit={(percent) => store.setState({stabilizer: percent / 100})}
      />
      <Section title="Mirror">
        <SegmentedControl
          value={symmetry}
          options={SYMMETRIES}
          onChange={changeSymmetry}
        />
      </Section>
      {layer?.type === 'pixel' && (
        <SwitchField
          label="Alpha lock"
          description="Paint only where this layer already has paint."
          value={Boolean(layer.params.isAlphaLocked)}
          onChange={(value) => setAlphaLock(editor, layer, value)}
        />
      )}
      <Label variant="caption">
        Hold still at the end of a stroke to make it a straight line or an
        ellipse.
      </Label>
    </Panel>
  );
}
