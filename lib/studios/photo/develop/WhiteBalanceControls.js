import {TEMPERATURE_RANGE, convertNeutralToTemperature} from '../../../color';
import {Button, Row, SliderField} from '../../../components';
import {createEditHandlers, useEditor} from '../../../editor';
import {pickWhiteBalance, updateDevelopSettings} from './develop-actions';

const styles = {
  button: {flex: 1},
};

export default function WhiteBalanceControls({layer, sensor}) {
  const editor = useEditor();
  const {settings} = layer.params;
  const whiteBalance =
    settings.whiteBalance ??
    convertNeutralToTemperature(sensor.xyzToCamera, sensor.neutral);
  const createHandlers = (getWhiteBalance) =>
    createEditHandlers(editor, 'White balance', (draft, value) =>
      updateDevelopSettings(draft, layer.id, {
        whiteBalance: getWhiteBalance(value),
      }),
    );
  return (
    <>
      <SliderField
        label="Temperature"
        unit=" K"
        {...TEMPERATURE_RANGE}
        step={10}
        exponent={2}
        value={whiteBalance.temperature}
        {...createHandlers((temperature) => ({...whiteBalance, temperature}))}
      />
      <SliderField
        label="Tint"
        min={-150}
        max={150}
        value={whiteBalance.tint}
        {...createHandlers((tint) => ({...whiteBalance, tint}))}
      />
      <Row>
        <Button
          label="Pick gray"
          icon="eyedropper"
          variant="flat"
          onPress={() =>
            pickWhiteBalance(editor, layer.id).catch((error) =>
              editor.showError(error),
            )
          }
          style={styles.button}
        />
        <Button
          label="As shot"
          icon="camera-outline"
          variant="flat"
          disabled={!settings.whiteBalance}
          onPress={createHandlers(() => null).onCommit}
          style={styles.button}
        />
      </Row>
    </>
  );
}
