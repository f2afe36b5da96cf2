import {TextInput, View} from 'react-native';

import IconButton from './IconButton';
import {CORNER_RADIUS, TOUCH_TARGET_SIZE, useColors} from './theme';

const styles = {
  field: {flexDirection: 'row', borderRadius: CORNER_RADIUS},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    fontSize: 14,
  },
};

export default function SearchField({label, value, onChange, onClose, style}) {
  const colors = useColors();
  return (
    <View style={[styles.field, {backgroundColor: colors.workspace}, style]}>
      <TextInput
        autoFocus
        autoCorrect={false}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        returnKeyType="search"
        style={[styles.input, {color: colors.text}]}
      />
      <IconButton icon="close" label="Close search" onPress={onClose} />
    </View>
  );
}
