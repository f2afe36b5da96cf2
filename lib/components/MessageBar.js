import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useApp} from '../stores';
import Label from './Label';
import {CORNER_RADIUS, FLOATING_SHADOW, useColors, useIsTablet} from './theme';

const BASE_DURATION_MS = 1200;
const DURATION_PER_CHARACTER_MS = 70;

const styles = {
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    maxWidth: 480,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
};

/** Shows the current message below the header and toolbars, where it covers no control. */
export default function MessageBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const {message, dismissMessage} = useStore(useApp().messageStore);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(
      dismissMessage,
      BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * message.text.length,
    );
    return () => clearTimeout(timeoutId);
  }, [message, dismissMessage]);

  return (
    message && (
      <View
        style={[styles.container, {top: insets.top + (isTablet ? 176 : 120)}]}>
        <View
          role="alert"
          style={[styles.message, {backgroundColor: colors.text}]}>
          <Label color="panel">{message.text}</Label>
        </View>
      </View>
    )
  );
}
