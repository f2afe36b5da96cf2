import {View} from 'react-native';

import {importPressProfile, listPressProfileOptions} from '../storage';
import {useApp} from '../stores';
import Button from './Button';
import Label from './Label';
import PickerField from './PickerField';
import Row from './Row';
import {useCancellableTask} from './use-cancellable-task';

const styles = {
  field: {gap: 4},
  row: {alignItems: 'flex-end'},
  picker: {flex: 1},
};

/** Chooses a CMYK profile, or imports a printer's own. With `document`, its profile is offered too. */
export default function PressProfileField({value, document, onChange}) {
  const {services} = useApp();
  const {startTask, isRunning, errorMessage} = useCancellableTask(
    'The profile could not be imported. Try again.',
  );

  async function importProfile() {
    const profileId = await startTask(async () => {
      const file = await services.filePicker.pickFile();
      return file && importPressProfile(services, file);
    });
    if (profileId) onChange(profileId);
  }

  return (
    <View style={styles.field}>
      <Row style={styles.row}>
        <PickerField
          label="CMYK profile"
          value={value}
          options={listPressProfileOptions(services, document)}
          onChange={onChange}
          style={styles.picker}
        />
        <Button
          label="Import"
          aria-label="Import profile"
          variant="flat"
          disabled={isRunning}
          onPress={importProfile}
        />
      </Row>
      {errorMessage && (
        <Label variant="caption" color="error" role="alert">
          {errorMessage}
        </Label>
      )}
    </View>
  );
}
