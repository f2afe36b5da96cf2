import {View} from 'react-native';

import Label from './Label';
import {CORNER_RADIUS, useColors} from './theme';

const styles = {
  badge: {
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  label: {fontSize: 11},
};

export default function Badge({label}) {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors.selected}]}>
      <Label variant="strong" color="primaryText" style={styles.label}>
        {label}
      </Label>
    </View>
  );
}
