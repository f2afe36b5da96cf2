import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button while `isActive`. The handler that became active last wins. */
export function useBackHandler(onBack, isActive = true) {
  const onBackRef = useRef(onBack);
  onBackRef.current = onBack;
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
