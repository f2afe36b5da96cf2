import {Button, IconButton, Row, SliderField} from '../../components';
import {useEditor} from '../editor-context';
import ColorButton from '../panels/ColorButton';
import {
  deleteStop,
  insertStop,
  reverseGradient,
  updateStop,
} from './gradient-stops';

const styles = {
  position: {flex: 1, marginTop: 8},
  button: {flexGrow: 1},
};

/** Returns the offset in the middle of the widest gap between stops. */
function findFreeOffset({stops}) {
  const offsets = [0, ...stops.map(({offset}) => offset), 1];
  const gaps = offsets.slice(1).map((offset, index) => offset - offsets[index]);
  const index = gaps.indexOf(Math.max(...gaps));
  return offsets[index] + gaps[index] / 2;
}

export default function GradientStops({
  gradient,
  hasAlpha = true,
  onPreview,
  onCommit,
  onEditOnCanvas,
}) {
  const editor = useEditor();
  const stops = gradient.stops.map((stop, index) => ({
    ...stop,
    label: `Stop ${index + 1}`,
  }));

  return (
    <>
      {stops.map(({label, color, offset}, index) => (
        <Row key={label}>
          <ColorButton
            label={`${label} color`}
            hasAlpha={hasAlpha}
            color={color}
            onChange={(nextColor) =>
              onCommit(updateStop(gradient, index, {color: nextColor}))
            }
          />
          <SliderField
            label={label}
            min={0}
            max={100}
            unit="%"
            value={offset * 100}
            onPreview={(percent) =>
              onPreview(updateStop(gradient, index, {offset: percent / 100}))
            }
            onCommit={(percent) =>
              onCommit(updateStop(gradient, index, {offset: percent / 100}))
            }
            style={styles.position}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${label.toLowerCase()}`}
            disabled={stops.length <= 2}
            onPress={() => onCommit(deleteStop(gradient, index))}
          />
        </Row>
      ))}
      <Row wraps>
        <Button
          variant="flat"
          label="Add stop"
          onPress={() =>
            onCommit(
              insertStop(editor.context, gradient, findFreeOffset(gradient))
                .gradient,
            )
          }
          style={styles.button}
        />
        <Button
          variant="flat"
          label="Reverse"
          onPress={() => onCommit(reverseGradient(gradient))}
          style={styles.button}
        />
        {onEditOnCanvas && (
          <Button
            variant="flat"
            label="Edit on canvas"
            onPress={onEditOnCanvas}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}
