import {Section, SwitchField} from '../../components';
import {useApp, useSettings} from '../../stores';

export default function StylusSettings() {
  const {setState} = useApp().settingsStore;
  const settings = useSettings();
  return (
    <Section title="Stylus and touch">
      <SwitchField
        label="Draw with a finger"
        description="When this is off, only the stylus draws and a finger pans."
        value={settings.fingerDraws}
        onChange={(fingerDraws) => setState({fingerDraws})}
      />
      <SwitchField
        label="Use stylus pressure"
        description="When this is off, every stroke has full pressure."
        value={settings.usesStylusPressure}
        onChange={(usesStylusPressure) => setState({usesStylusPressure})}
      />
    </Section>
  );
}
