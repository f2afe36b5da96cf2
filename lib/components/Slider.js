import {useRef, useState} from 'react';
import {View} from 'react-native';

import {clampNumber, roundToDecimals} from '../geometry';
import {FLOATING_SHADOW, TOUCH_TARGET_SIZE, useColors} from './theme';
import {useDrag} from './use-drag';

const THUMB_SIZE = 22;
const DRAG_THRESHOLD = 4;

const styles = {
  slider: {
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: THUMB_SIZE / 2,
    userSelect: 'none',
  },
  content: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
  track: {height: 4, borderRadius: 2},
  fill: {position: 'absolute', height: 4},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
};

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * Calls `onChange` during a drag, then `onCommit` once. A vertical drag scrolls its container.
 * An `exponent` above 1 gives small values more of the track. `track` replaces the default track.
 */
export default function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  exponent = 1,
  onChange,
  onCommit,
  track,
  thumbColor,
  style,
}) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const draggedValue = useRef(null);
  const getPercent = (number) =>
    100 * clampNumber((number - min) / (max - min), 0, 1) ** (1 / exponent);
  const snapValue = (number) =>
    clampNumber(roundToDecimals(Math.round(number / step) * step, 6), min, max);
  const getValueAt = (x) =>
    snapValue(
      min +
        (max - min) *
          clampNumber((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), 0, 1) **
            exponent,
    );

  function commitValue(number) {
    draggedValue.current = null;
    (onCommit ?? onChange)(number);
  }

  const dragProps = useDrag({
    allowsScrolling: true,
    onMove({x, dx, dy}) {
      const isDragging =
        draggedValue.current !== null ||
        Math.abs(dx) > Math.max(DRAG_THRESHOLD, Math.abs(dy));
      if (isDragging && draggedValue.current !== getValueAt(x)) {
        draggedValue.current = getValueAt(x);
        onChange(draggedValue.current);
      }
    },
    onEnd({x, dy}) {
      if (draggedValue.current !== null || Math.abs(dy) <= DRAG_THRESHOLD)
        commitValue(getValueAt(x));
    },
    onCancel() {
      if (draggedValue.current !== null) commitValue(draggedValue.current);
    },
  });

  function handleAccessibilityAction({nativeEvent}) {
    const increment = Math.max(step, (max - min) / 20);
    commitValue(
      snapValue(
        value +
          (nativeEvent.actionName === 'increment' ? increment : -increment),
      ),
    );
  }

  const percent = getPercent(value);
  const originPercent = getPercent(0);
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={[styles.slider, style]}
      {...dragProps}>
      <View style={styles.content}>
        {track ?? (
          <View style={[styles.track, {backgroundColor: colors.divider}]}>
            <View
              style={[
                styles.fill,
                {
                  left: `${Math.min(percent, originPercent)}%`,
                  width: `${Math.abs(percent - originPercent)}%`,
                  backgroundColor: colors.primary,
                },
              ]}
            />
          </View>
        )}
        <View
          style={[
            styles.thumb,
            {
              left: `${percent}%`,
              backgroundColor: thumbColor ?? colors.primary,
            },
          ]}
        />
      </View>
    </View>
  );
}
