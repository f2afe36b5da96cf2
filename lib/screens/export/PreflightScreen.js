import {Button, Label, ReportList, Screen} from '../../components';

/** Lists what a printer would object to, before the file is written. */
export default function PreflightScreen({
  preflight: {findings, answer},
  document,
  onSelectLayer,
}) {
  const footer = (
    <>
      <Button label="Cancel" onPress={() => answer(false)} />
      <Button
        label="Export anyway"
        variant="primary"
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Screen title="Preflight" footer={footer} onBack={() => answer(false)}>
      <Label variant="title">
        {findings.length === 1 ? '1 problem' : `${findings.length} problems`}{' '}
        could show in print
      </Label>
      <Label color="secondaryText">Tap an object to go to it.</Label>
      <ReportList
        report={findings}
        layers={document.layers}
        isWarning
        onSelectLayer={onSelectLayer}
      />
    </Screen>
  );
}
