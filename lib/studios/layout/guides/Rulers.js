import {useRef} from 'react';
import {View, useWindowDimensions} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {useStore} from 'zustand';

import {
  MONOSPACE_FONT,
  TOUCH_TARGET_SIZE,
  useColors,
  useDrag,
} from '../../../components';
import {useDocumentUnits, useEditor, useEditorState} from '../../../editor';
import {startGuideDrag} from './guide-actions';
import {
  RULER_THICKNESS,
  createGuideStore,
  createLayoutViewStore,
} from './guide-store';
import {getRulerTicks} from './ruler-ticks';

const MINOR_TICK_LENGTH = 4;
const MIN_DRAG_DISTANCE = 10;
// Swaps x and y, so that both rulers are drawn as the horizontal one.
const TRANSPOSITION = 'matrix(0 1 1 0 0 0)';

const styles = {
  x: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    userSelect: 'none',
    touchAction: 'none',
  },
  y: {
    position: 'absolute',
    top: 0,
    left: 0,
    bottom: 0,
    userSelect: 'none',
    touchAction: 'none',
  },
  drawing: {position: 'absolute', pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    width: RULER_THICKNESS,
    height: RULER_THICKNESS,
  },
};

/** The ruler along `axis`. A drag from within `reach` points of its edge adds a guide parallel to it. */
function Ruler({axis, reach}) {
  const editor = useEditor();
  const colors = useColors();
  const units = useDocumentUnits();
  const window = useWindowDimensions();
  const [zoom, skew, , , x, y] = useStore(
    editor.getResource(createGuideStore),
    ({rulerMatrix}) => rulerMatrix,
  );
  const dragRef = useRef(null);
  const dragProps = useDrag({
    onStart() {
      dragRef.current = null;
    },
    onMove(screenPoint) {
      if (Math.hypot(screenPoint.dx, screenPoint.dy) >= MIN_DRAG_DISTANCE)
        dragRef.current ??= startGuideDrag(editor, {
          axis: axis === 'x' ? 'y' : 'x',
        });
      dragRef.current?.update({screenPoint});
    },
    onEnd: (screenPoint) => dragRef.current?.finish({screenPoint}),
    onCancel: () => dragRef.current?.cancel(),
  });

  const isHorizontal = axis === 'x';
  const length = isHorizontal ? window.width : window.height;
  // A rotated page has no axis along the ruler.
  const ticks =
    zoom > 0 && Math.abs(skew) < 1e-9
      ? getRulerTicks({...units, length, zoom, origin: isHorizontal ? x : y})
      : [];
  const pathData = ticks
    .map(
      ({position, label}) =>
        `M${position} ${RULER_THICKNESS}v${label === null ? -MINOR_TICK_LENGTH : -RULER_THICKNESS}`,
    )
    .join('');
  return (
    <View
      aria-label={isHorizontal ? 'Top ruler' : 'Left ruler'}
      style={[styles[axis], isHorizontal ? {height: reach} : {width: reach}]}
      {...dragProps}>
      <View style={styles.drawing}>
        <Svg
          width={isHorizontal ? length : RULER_THICKNESS}
          height={isHorizontal ? RULER_THICKNESS : length}>
          <G transform={isHorizontal ? undefined : TRANSPOSITION}>
            <Rect
              width={length}
              height={RULER_THICKNESS}
              fill={colors.bar}
              stroke={colors.divider}
            />
            <Path
              d={pathData}
              stroke={colors.secondaryText}
              strokeWidth={0.5}
            />
          </G>
          {ticks
            .filter(({label}) => label !== null)
            .map(({position, label}) => (
              <Text
                key={label}
                transform={
                  isHorizontal
                    ? `translate(${position + 3} 12)`
                    : `translate(12 ${position - 3}) rotate(-90)`
                }
                fontFamily={MONOSPACE_FONT}
                fontSize={10}
                fill={colors.secondaryText}>
                {label}
              </Text>
            ))}
        </Svg>
      </View>
    </View>
  );
}

export default function Rulers() {
  const editor = useEditor();
  const colors = useColors();
  const {showsRulers} = useStore(editor.app.getResource(createLayoutViewStore));
  const isGuideTool = useEditorState(
    ({toolDefinition}) => toolDefinition?.id === 'guide',
  );
  if (!showsRulers && !isGuideTool) return null;
  const reach = isGuideTool ? TOUCH_TARGET_SIZE : RULER_THICKNESS;
  return (
    <>
      <Ruler axis="x" reach={reach} />
      <Ruler axis="y" reach={reach} />
      <View style={[styles.corner, {backgroundColor: colors.bar}]} />
    </>
  );
}
