import {
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {Icon, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {clampNumber} from '../geometry';
import Label from './Label';
import Touchable from './Touchable';
import {
  CORNER_RADIUS,
  FLOATING_SHADOW,
  TOUCH_TARGET_SIZE,
  useColors,
} from './theme';
import {useBackHandler} from './use-back-handler';

const MENU_WIDTH = 248;
const SCREEN_MARGIN = 8;

const styles = {
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
  },
  label: {flex: 1},
};

/** Lists `{label, icon, isSelected, disabled, onPress}` near the screen point `anchor`. */
export default function PopupMenu({anchor, items, onClose}) {
  const colors = useColors();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);
  const minTop = insets.top + SCREEN_MARGIN;
  const maxBottom = window.height - insets.bottom - SCREEN_MARGIN;
  const maxHeight = Math.min(
    items.length * TOUCH_TARGET_SIZE + 2,
    maxBottom - minTop,
  );
  const position = {
    left: clampNumber(
      anchor.x - MENU_WIDTH / 2,
      insets.left + SCREEN_MARGIN,
      window.width - insets.right - MENU_WIDTH - SCREEN_MARGIN,
    ),
    top: clampNumber(
      anchor.y + TOUCH_TARGET_SIZE / 2,
      minTop,
      maxBottom - maxHeight,
    ),
  };

  function chooseItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Portal>
      <Pressable
        aria-label="Close menu"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <View
        role="menu"
        style={[
          styles.menu,
          position,
          {
            maxHeight,
            backgroundColor: colors.panel,
            borderColor: colors.divider,
          },
        ]}>
        <ScrollView keyboardShouldPersistTaps="handled">
          {items.map((item) => (
            <Touchable
              key={item.key ?? item.label}
              role="menuitem"
              aria-label={item.label}
              disabled={item.disabled}
              style={styles.item}
              onPress={() => chooseItem(item)}>
              {item.icon && (
                <Icon source={item.icon} size={20} color={colors.text} />
              )}
              <Label style={styles.label} numberOfLines={1}>
                {item.label}
              </Label>
              {item.isSelected && (
                <Icon source="check" size={20} color={colors.primary} />
              )}
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </Portal>
  );
}
