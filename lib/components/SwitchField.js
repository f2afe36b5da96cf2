import {View} from 'react-native';
import {Switch} from 'react-native-paper';

import Label from './Label';
import Touchable from './Touchable';

const styles = {
  field: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1, gap: 2},
  indicator: {pointerEvents: 'none'},
};

export default function SwitchField({label, description, value, onChange}) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.field}>
      <View style={styles.text}>
        <Label>{label}</Label>
        {description && <Label variant="caption">{description}</Label>}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}
