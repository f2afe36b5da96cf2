import {useState} from 'react';
import {TextInput, View} from 'react-native';

import Label from './Label';
import Slider from './Slider';
import {MONOSPACE_FONT, TOUCH_TARGET_SIZE, useColors} from './theme';
import {useNumberInput} from './use-number-input';

const styles = {
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -12,
    marginBottom: -16,
  },
  label: {flexGrow: 1, flexShrink: 0, maxWidth: '75%'},
  input: {
    width: 104,
    minWidth: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    height: TOUCH_TARGET_SIZE,
    padding: 0,
    textAlign: 'right',
    fontSize: 14,
    fontFamily: MONOSPACE_FONT,
  },
};

function createFormatter({min, step, unit}) {
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  return (value) =>
    `${min < 0 && value > 0 ? '+' : ''}${value.toFixed(decimalCount)}${unit}`;
}

/** A labeled slider whose value can be typed. It calls `onPreview` during a drag, then `onCommit`. */
export default function SliderField({
  label,
  value,
  min,
  max,
  step = 1,
  unit = '',
  formatValue = createFormatter({min, step, unit}),
  parseValue,
  onPreview,
  onCommit,
  style,
  ...sliderProps
}) {
  const colors = useColors();
  const [draggedValue, setDraggedValue] = useState(null);
  const shownValue = draggedValue ?? value;
  const {inputProps, errorMessage} = useNumberInput({
    value: shownValue,
    min,
    max,
    formatValue,
    parseValue,
    onCommit,
  });

  function handleChange(number) {
    setDraggedValue(number);
    onPreview?.(number);
  }

  function handleCommit(number) {
    setDraggedValue(null);
    onCommit(number);
  }

  return (
    <View style={style}>
      <View style={styles.header}>
        <Label style={styles.label} numberOfLines={1}>
          {label}
        </Label>
        <TextInput
          aria-label={`${label} value`}
          style={[styles.input, {color: colors.secondaryText}]}
          {...inputProps}
        />
      </View>
      <Slider
        {...sliderProps}
        label={label}
        value={shownValue}
        min={min}
        max={max}
        step={step}
        onChange={handleChange}
        onCommit={handleCommit}
      />
      {errorMessage && (
        <Label variant="caption" color="error" role="alert">
          {errorMessage}
        </Label>
      )}
    </View>
  );
}
