import {Icon} from 'react-native-paper';

import {useShowMessage} from '../stores';
import Touchable from './Touchable';
import {useColors} from './theme';

const styles = {
  button: {alignItems: 'center', justifyContent: 'center'},
};

/** `icon` is a Material Design icon name. A long press shows `label`. */
export default function IconButton({icon, label, isSelected, style, ...props}) {
  const colors = useColors();
  const showMessage = useShowMessage();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onLongPress={() => showMessage(label)}
      style={[
        styles.button,
        isSelected && {backgroundColor: colors.primary},
        style,
      ]}
      {...props}>
      <Icon
        source={icon}
        size={22}
        color={isSelected ? colors.onPrimary : colors.text}
      />
    </Touchable>
  );
}
