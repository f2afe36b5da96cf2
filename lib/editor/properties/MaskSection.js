import {Section, SliderField, SwitchField} from '../../components';
import {createEditHandlers, useEditor} from '../editor-context';
import {useLengthScale} from './use-length-scale';

export default function MaskSection({layer}) {
  const editor = useEditor();
  const lengthScale = useLengthScale();
  const createHandlers = (action, field) =>
    createEditHandlers(editor, action, (draft, value) =>
      Object.assign(draft.layers.get(layer.id).maskSettings, {[field]: value}),
    );
  return (
    <Section title="Mask">
      <SwitchField
        label="Invert mask"
        value={layer.maskSettings.isInverted}
        onChange={createHandlers('Invert mask', 'isInverted').onCommit}
      />
      <SliderField
        label="Feather"
        unit=" px"
        min={0}
        max={50 * lengthScale}
        exponent={2}
        value={layer.maskSettings.feather}
        {...createHandlers('Feather mask', 'feather')}
      />
    </Section>
  );
}
