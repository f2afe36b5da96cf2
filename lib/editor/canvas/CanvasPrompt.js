import {
  Button,
  CORNER_RADIUS,
  FLOATING_SHADOW,
  Label,
  Row,
  useColors,
} from '../../components';

const styles = {
  prompt: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    maxWidth: '95%',
    paddingLeft: 16,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  text: {flexShrink: 1},
};

/** Tells the user what to do next on the canvas. */
export default function CanvasPrompt({text, onCancel}) {
  const colors = useColors();
  return (
    <Row style={[styles.prompt, {backgroundColor: colors.bar}]}>
      <Label role="status" style={styles.text}>
        {text}
      </Label>
      <Button label="Cancel" variant="flat" onPress={onCancel} />
    </Row>
  );
}
