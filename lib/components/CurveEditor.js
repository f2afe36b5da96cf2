import {useRef, useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {clampNumber, createToneCurve} from '../geometry';
import {createRange} from '../runtime';
import Label from './Label';
import {TOUCH_TARGET_SIZE, useColors} from './theme';
import {useDrag} from './use-drag';

const INSET = 12;
const MIN_POINT_GAP = 0.02;
const MAX_POINT_COUNT = 16;
const REMOVAL_DISTANCE = 32;
const LINE_COUNT = 64;

const styles = {
  editor: {userSelect: 'none', touchAction: 'none'},
  graph: {pointerEvents: 'none'},
};

function movePoint(points, index, {x, y}) {
  const minX = index > 0 ? points[index - 1].x + MIN_POINT_GAP : 0;
  const maxX =
    index < points.length - 1 ? points[index + 1].x - MIN_POINT_GAP : 1;
  const moved = {
    x: minX <= maxX ? clampNumber(x, minX, maxX) : points[index].x,
    y: clampNumber(y, 0, 1),
  };
  return points.map((point, pointIndex) =>
    pointIndex === index ? moved : point,
  );
}

/** Returns `{points, index}` with the point under `position`, which is added if there is none. */
function grabPoint(points, position, size) {
  const distances = points.map(({x, y}) =>
    Math.hypot((x - position.x) * size.width, (y - position.y) * size.height),
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  const index = points.findIndex(({x}) => x > position.x);
  const canAdd =
    index > 0 &&
    points.length < MAX_POINT_COUNT &&
    distances[nearestIndex] > TOUCH_TARGET_SIZE / 2 &&
    points.every(({x}) => Math.abs(x - position.x) > MIN_POINT_GAP);
  return canAdd
    ? {
        index,
        points: [...points.slice(0, index), position, ...points.slice(index)],
      }
    : {index: nearestIndex, points};
}

/** Edits the points of a tone curve by touch. `histogram` holds bar heights from 0 to 1. */
export default function CurveEditor({
  label,
  points,
  color,
  histogram,
  height = 180,
  onPreview,
  onCommit,
}) {
  const colors = useColors();
  const [width, setWidth] = useState(2 * INSET + 1);
  const [draggedPoints, setDraggedPoints] = useState(null);
  const grabbed = useRef(null);
  const size = {width: width - 2 * INSET, height: height - 2 * INSET};

  function getPointsAt({y, dx, dy}) {
    const {points: startPoints, index} = grabbed.current;
    const isRemoved =
      index > 0 &&
      index < startPoints.length - 1 &&
      (y < -REMOVAL_DISTANCE || y > height + REMOVAL_DISTANCE);
    return isRemoved
      ? startPoints.filter((point, pointIndex) => pointIndex !== index)
      : movePoint(startPoints, index, {
          x: startPoints[index].x + dx / size.width,
          y: startPoints[index].y - dy / size.height,
        });
  }

  function finishDrag(drag) {
    setDraggedPoints(null);
    onCommit(getPointsAt(drag));
  }

  const dragProps = useDrag({
    onStart({x, y}) {
      grabbed.current = grabPoint(
        points,
        {x: (x - INSET) / size.width, y: 1 - (y - INSET) / size.height},
        size,
      );
    },
    onMove(drag) {
      setDraggedPoints(getPointsAt(drag));
      onPreview?.(getPointsAt(drag));
    },
    onEnd: finishDrag,
    onCancel: finishDrag,
  });

  const shownPoints = draggedPoints ?? points;
  const evaluateCurve = createToneCurve(shownPoints);
  const formatPoint = (x, y) => `${x * size.width},${(1 - y) * size.height}`;
  const curvePoints = createRange(0, LINE_COUNT + 1).map((index) =>
    formatPoint(index / LINE_COUNT, evaluateCurve(index / LINE_COUNT)),
  );
  const gridLines = [0.25, 0.5, 0.75].map(
    (ratio) => `M${formatPoint(ratio, 0)}V0M${formatPoint(1, ratio)}H0`,
  );
  const barPoints = histogram?.map((value, index) =>
    formatPoint(index / (histogram.length - 1), value),
  );
  const curveColor = color ?? colors.text;
  return (
    <View>
      <View
        aria-label={label}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={[styles.editor, {height}]}
        {...dragProps}>
        <Svg width={width} height={height} style={styles.graph}>
          <G transform={`translate(${INSET} ${INSET})`}>
            <Rect {...size} fill={colors.workspace} />
            {barPoints && (
              <Path
                d={`M${formatPoint(0, 0)}L${barPoints.join('L')}L${formatPoint(1, 0)}`}
                fill={colors.secondaryText}
                opacity={0.3}
              />
            )}
            <Path d={gridLines.join('')} stroke={colors.divider} />
            <Path
              d={`M${curvePoints.join('L')}`}
              fill="none"
              stroke={curveColor}
              strokeWidth={2}
            />
            {shownPoints.map(({x, y}) => (
              <Circle
                key={x}
                cx={x * size.width}
                cy={(1 - y) * size.height}
                r={7}
                fill={colors.panel}
                stroke={curveColor}
                strokeWidth={2}
              />
            ))}
          </G>
        </Svg>
      </View>
      <Label variant="caption">
        Tap to add a point. Drag one off the graph to remove it.
      </Label>
    </View>
  );
}
