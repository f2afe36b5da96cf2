import {TextInput, View} from 'react-native';

import {roundToDecimals} from '../geometry';
import Label from './Label';
import {
  CORNER_RADIUS,
  MONOSPACE_FONT,
  TOUCH_TARGET_SIZE,
  useColors,
} from './theme';
import {useNumberInput} from './use-number-input';

const styles = {
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: 0, gap: 2},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: CORNER_RADIUS,
  },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: 88,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: 12,
    textAlign: 'right',
    fontSize: 14,
    fontFamily: MONOSPACE_FONT,
  },
};

/** A compact numeric input. Other props go to useNumberInput. */
export default function NumberField({label, unit = '', style, ...props}) {
  const colors = useColors();
  const {inputProps, errorMessage} = useNumberInput({
    formatValue: (value) => `${roundToDecimals(value, 2)}${unit}`,
    ...props,
  });
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, {backgroundColor: colors.workspace}]}>
        <Label variant="caption">{label}</Label>
        <TextInput
          aria-label={label}
          style={[styles.input, {color: colors.text}]}
          {...inputProps}
        />
      </View>
      {errorMessage && (
        <Label variant="caption" color="error" role="alert">
          {errorMessage}
        </Label>
      )}
    </View>
  );
}
