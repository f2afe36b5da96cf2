import {
  Button,
  CurveEditor,
  Label,
  Section,
  SwitchField,
} from '../../components';
import {LINEAR_CURVE_POINTS} from '../../geometry';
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
      {settings.usesStylusPressure && (
        <>
          <Label>Pressure curve</Label>
          <Label variant="caption">
            Raise the curve to get a bolder line from a light hand.
          </Label>
          <CurveEditor
            label="Pressure curve"
            points={settings.pressureCurve}
            onCommit={(pressureCurve) => setState({pressureCurve})}
          />
          <Button
            label="Reset curve"
            variant="flat"
            onPress={() => setState({pressureCurve: LINEAR_CURVE_POINTS})}
          />
        </>
      )}
    </Section>
  );
}
