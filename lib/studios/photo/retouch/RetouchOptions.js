import {Button, Label} from '../../../components';
import MethodSelect from '../MethodSelect';
import {usePhotoState} from '../photo-store';
import {RETOUCH_METHODS} from './retouch-tools';

export default function RetouchOptions() {
  const [{retouchMethod, retouchSource}, setState] = usePhotoState();
  const {needsSource, hint = 'Tap the area to copy from.'} =
    RETOUCH_METHODS.find(({value}) => value === retouchMethod);
  return (
    <>
      <MethodSelect
        label="Retouch method"
        field="retouchMethod"
        methods={RETOUCH_METHODS}
      />
      {needsSource && retouchSource ? (
        <Button
          label="New source"
          icon="crosshairs"
          variant="flat"
          onPress={() => setState({retouchSource: null})}
        />
      ) : (
        <Label variant="caption">{hint}</Label>
      )}
    </>
  );
}
