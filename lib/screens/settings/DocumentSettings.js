import {
  COLOR_MODE_OPTIONS,
  PickerField,
  Section,
  UNIT_OPTIONS,
} from '../../components';
import {useApp, useSettings} from '../../stores';

export default function DocumentSettings() {
  const {setState} = useApp().settingsStore;
  const settings = useSettings();
  return (
    <Section title="New documents">
      <PickerField
        label="Unit for custom sizes"
        value={settings.defaultUnit}
        options={UNIT_OPTIONS}
        onChange={(defaultUnit) => setState({defaultUnit})}
      />
      <PickerField
        label="Color mode for custom sizes"
        value={settings.defaultColorMode}
        options={COLOR_MODE_OPTIONS}
        onChange={(defaultColorMode) => setState({defaultColorMode})}
      />
    </Section>
  );
}
