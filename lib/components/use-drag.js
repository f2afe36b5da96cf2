import {createContext, useContext, useMemo, useRef} from 'react';
import {PanResponder} from 'react-native';

export const ScrollLockContext = createContext(() => {});

/**
 * Returns the props of a view that tracks one finger. Each handler receives `{x, y, dx, dy}` in
 * the view's coordinates. The view's children need `pointerEvents: 'none'`.
 */
export function useDrag(handlers) {
  const handlersRef = useRef(handlers);
  handlersRef.current = handlers;
  const setScrollLocked = useContext(ScrollLockContext);
  return useMemo(() => {
    let origin;
    const createListener =
      (name) =>
      (event, {dx, dy}) => {
        if (name !== 'onMove' && !handlersRef.current.allowsScrolling)
          setScrollLocked(name === 'onStart');
        handlersRef.current[name]?.({
          x: origin.x + dx,
          y: origin.y + dy,
          dx,
          dy,
        });
      };
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onShouldBlockNativeResponder: () => !handlersRef.current.allowsScrolling,
      onPanResponderGrant(event, gesture) {
        origin = {
          x: event.nativeEvent.locationX,
          y: event.nativeEvent.locationY,
        };
        createListener('onStart')(event, gesture);
      },
      onPanResponderMove: createListener('onMove'),
      onPanResponderRelease: createListener('onEnd'),
      onPanResponderTerminate: createListener('onCancel'),
    }).panHandlers;
  }, [setScrollLocked]);
}
