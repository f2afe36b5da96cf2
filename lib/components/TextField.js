import {TextInput, View} from 'react-native';

import Label from './Label';
import {CORNER_RADIUS, TOUCH_TARGET_SIZE, useColors} from './theme';

const styles = {
  field: {gap: 4},
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    fontSize: 14,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
};

/** A labeled input with its error below it. Other props go to the TextInput. */
export default function TextField({label, errorMessage, style, ...props}) {
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <Label variant="caption">{label}</Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.workspace,
            borderColor: errorMessage ? colors.error : colors.workspace,
          },
        ]}
        {...props}
      />
      {errorMessage && (
        <Label variant="caption" color="error" role="alert">
          {errorMessage}
        </Label>
      )}
    </View>
  );
}
