import {Label, Row, Select} from '../../../components';

const styles = {
  label: {flex: 1},
  select: {flex: 1.4},
};

/** A Select after its label. */
export default function SelectField({label, ...props}) {
  return (
    <Row>
      <Label style={styles.label}>{label}</Label>
      <Select label={label} style={styles.select} {...props} />
    </Row>
  );
}
