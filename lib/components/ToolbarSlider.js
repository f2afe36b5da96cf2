import Label from './Label';
import Row from './Row';
import Slider from './Slider';

const styles = {
  slider: {flexGrow: 1, minWidth: 96},
  value: {minWidth: 36, textAlign: 'right'},
  decimalValue: {minWidth: 52},
};

/** A slider on one line with its label. With a `unit`, it also shows its value. */
export default function ToolbarSlider({unit, style, ...sliderProps}) {
  return (
    <Row style={style}>
      <Label variant="caption">{sliderProps.label}</Label>
      <Slider {...sliderProps} style={styles.slider} />
      {unit !== undefined && (
        <Label
          variant="numeric"
          style={[styles.value, sliderProps.step < 1 && styles.decimalValue]}>
          {sliderProps.value.toFixed(sliderProps.step < 1 ? 1 : 0)}
          {unit}
        </Label>
      )}
    </Row>
  );
}
