import {useRef, useState} from 'react';
import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {
  Badge,
  CANVAS_COLORS,
  CORNER_RADIUS,
  FLOATING_SHADOW,
  TOUCH_TARGET_SIZE,
  useDrag,
} from '../../components';
import {useEditor} from '../../editor';
import {clampNumber} from '../../geometry';

const EDGE_RATIO = 0.02;
const ACCESSIBILITY_STEPS = {increment: 0.1, decrement: -0.1};
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({
  name,
}));

const styles = {
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    marginLeft: -TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  mark: {
    backgroundColor: CANVAS_COLORS.handle,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  line: {position: 'absolute', top: 0, bottom: 0, width: 2},
  grip: {padding: 5, borderRadius: CORNER_RADIUS},
  badges: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
};

export default function ComparisonDivider({comparison}) {
  const {viewport} = useEditor();
  const [ratio, setRatio] = useState(comparison.dividerRatio);
  const startRatio = useRef(ratio);

  function moveDivider(targetRatio) {
    comparison.setDividerRatio(
      clampNumber(targetRatio, EDGE_RATIO, 1 - EDGE_RATIO),
    );
    setRatio(comparison.dividerRatio);
  }
  const dragProps = useDrag({
    onStart() {
      startRatio.current = ratio;
    },
    onMove: ({dx}) =>
      moveDivider(startRatio.current + dx / viewport.size.width),
  });

  return (
    <>
      <View style={styles.badges}>
        <Badge label="Before" />
        <Badge label="After" />
      </View>
      <View
        accessible
        role="slider"
        aria-label="Before and after divider"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * ratio)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          moveDivider(ratio + ACCESSIBILITY_STEPS[nativeEvent.actionName])
        }
        style={[styles.divider, {left: `${100 * ratio}%`}]}
        {...dragProps}>
        <View style={[styles.mark, styles.line]} />
        <View style={[styles.mark, styles.grip]}>
          <Icon
            source="arrow-left-right"
            size={22}
            color={CANVAS_COLORS.selection}
          />
        </View>
      </View>
    </>
  );
}
