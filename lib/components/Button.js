import {Icon} from 'react-native-paper';

import Label from './Label';
import Touchable from './Touchable';
import {FLOATING_SHADOW, useColors} from './theme';

const styles = {
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
  },
  floating: {boxShadow: FLOATING_SHADOW},
  label: {flexShrink: 1},
};

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary', isFloating: true},
  raised: {background: 'bar', foreground: 'text', isFloating: true},
  danger: {background: 'bar', foreground: 'error', isFloating: true},
  flat: {background: 'workspace', foreground: 'text'},
};

export default function Button({
  label,
  icon,
  variant = 'raised',
  style,
  ...props
}) {
  const colors = useColors();
  const {background, foreground, isFloating} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isFloating && styles.floating,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...props}>
      {icon && <Icon source={icon} size={22} color={colors[foreground]} />}
      <Label
        variant={variant === 'primary' ? 'strong' : 'body'}
        color={foreground}
        style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}
