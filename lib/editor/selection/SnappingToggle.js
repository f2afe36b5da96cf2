import {IconButton} from '../../components';
import {useApp, useSettings} from '../../stores';

export default function SnappingToggle() {
  const {settingsStore} = useApp();
  const isSnappingEnabled = useSettings(
    (settings) => settings.isSnappingEnabled,
  );
  return (
    <IconButton
      icon="magnet"
      label="Snapping"
      isSelected={isSnappingEnabled}
      onPress={() =>
        settingsStore.setState({isSnappingEnabled: !isSnappingEnabled})
      }
    />
  );
}
