import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import Label from './Label';
import Touchable from './Touchable';
import {CORNER_RADIUS, useColors} from './theme';

const styles = {
  control: {flexDirection: 'row', borderRadius: CORNER_RADIUS},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
};

/** Options are `{value, label, icon}`. With `hidesLabels`, only the icons are shown. */
export default function SegmentedControl({
  value,
  options,
  onChange,
  hidesLabels,
  style,
}) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.control, {backgroundColor: colors.workspace}, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorName = isSelected ? 'panel' : 'text';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors.text},
            ]}>
            {option.icon && (
              <Icon source={option.icon} size={22} color={colors[colorName]} />
            )}
            {!hidesLabels && <Label color={colorName}>{option.label}</Label>}
          </Touchable>
        );
      })}
    </View>
  );
}
