import {Pressable} from 'react-native';

import {CORNER_RADIUS, TOUCH_TARGET_SIZE} from './theme';

const styles = {
  base: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: CORNER_RADIUS,
    userSelect: 'none',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
};

/** The base of everything that can be tapped: at least 44 pt, and dimmed while pressed. */
export default function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
