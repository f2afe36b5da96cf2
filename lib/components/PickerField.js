import {Picker} from '@react-native-picker/picker';
import {View} from 'react-native';

import Label from './Label';
import {CORNER_RADIUS, TOUCH_TARGET_SIZE, useColors} from './theme';

const styles = {
  field: {gap: 4},
  picker: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
    fontSize: 14,
    borderWidth: 0,
    borderRadius: CORNER_RADIUS,
  },
  wheelItem: {height: 96, fontSize: 15},
};

/** A labeled choice among `{value, label}` options in a form, with the system's picker. */
export default function PickerField({label, value, options, onChange, style}) {
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <Label variant="caption">{label}</Label>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(_, index) => onChange(options[index].value)}
        dropdownIconColor={colors.text}
        itemStyle={[styles.wheelItem, {color: colors.text}]}
        style={[
          styles.picker,
          {backgroundColor: colors.workspace, color: colors.text},
        ]}>
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            value={option.value}
            label={option.label}
          />
        ))}
      </Picker>
    </View>
  );
}
