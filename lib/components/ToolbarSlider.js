import Label from './Label';
import Row from './Row';
import Slider from './Slider';

const styles = {
  slider: {flexGrow: 1, minWidth: 96},
  value: {minWidth: 36, textAlign: 'right'},
};

/** A slider on one line with its label. With a `unit`, it also shows its value. */
export default function ToolbarSlider({unit, style, ...sliderProps}) {
  return (
    <Row style={style}>
      <Label variant="caption">{sliderProps.label}</Label>
      <Slider {...sliderProps} style={styles.slider} />
      {unit !== undefined && (
        <Label variant="numeric" style={styles.value}>
          {Math.round(sliderProps.value)}
          {unit}
        </Label>
      )}
    </Row>
  );
}
