import {Label, Row, Select, SliderField} from '../../../components';

const styles = {
  label: {flex: 1},
  select: {minWidth: 150},
  row: {marginBottom: 4},
};

/** One entry of BRUSH_SECTIONS. `onChange` takes the changed fields of the brush. */
export default function BrushControl({control, brush, onChange}) {
  const {field, options, factor = 1, ...props} = control;
  if (options) {
    return (
      <Row style={styles.row}>
        <Label style={styles.label}>{control.label}</Label>
        <Select
          label={control.label}
          value={brush[field]}
          options={options}
          onChange={(value) => onChange({[field]: value})}
          style={styles.select}
        />
      </Row>
    );
  }
  const changeValue = (value) => onChange({[field]: value / factor});
  return (
    <SliderField
      {...props}
      value={brush[field] * factor}
      onPreview={changeValue}
      onCommit={changeValue}
    />
  );
}
