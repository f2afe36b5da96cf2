import {Label, Screen, Section, SliderField} from '../../components';
import {AUTOSAVE_SECONDS_RANGE, useApp, useSettings} from '../../stores';
import ColorSettings from './ColorSettings';
import DocumentSettings from './DocumentSettings';
import StylusSettings from './StylusSettings';

export default function SettingsScreen() {
  const {setState} = useApp().settingsStore;
  const autosaveSeconds = useSettings((settings) => settings.autosaveSeconds);
  return (
    <Screen title="Settings">
      <StylusSettings />
      <DocumentSettings />
      <ColorSettings />
      <Section title="Saving">
        <SliderField
          label="Autosave interval"
          unit=" s"
          step={10}
          {...AUTOSAVE_SECONDS_RANGE}
          value={autosaveSeconds}
          onCommit={(seconds) => setState({autosaveSeconds: seconds})}
        />
        <Label variant="caption">
          Deckle also saves when you leave the app, and keeps every edit between
          saves in case it closes unexpectedly.
        </Label>
      </Section>
    </Screen>
  );
}
