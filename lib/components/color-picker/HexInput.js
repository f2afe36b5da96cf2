import {useState} from 'react';
import {TextInput, View} from 'react-native';

import {parseColor} from '../../color';
import Label from '../Label';
import {MONOSPACE_FONT, TOUCH_TARGET_SIZE, useColors} from '../theme';

const styles = {
  field: {flex: 1},
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    fontSize: 20,
    fontFamily: MONOSPACE_FONT,
  },
};

export default function HexInput({hex, onChange}) {
  const colors = useColors();
  const [typedText, setTypedText] = useState(null);

  function handleChangeText(text) {
    setTypedText(text);
    const color = parseColor(text);
    if (color) onChange(color);
  }

  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Hex color"
        value={typedText ?? hex}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        style={[styles.input, {color: colors.text}]}
      />
      {typedText !== null && !parseColor(typedText) && (
        <Label variant="caption" color="error">
          Enter a color such as #247ba0
        </Label>
      )}
    </View>
  );
}
