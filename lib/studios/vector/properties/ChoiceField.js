import {Label, Row, SegmentedControl} from '../../../components';

const styles = {
  label: {width: 56},
  control: {flexGrow: 1},
};

export default function ChoiceField({label, ...props}) {
  return (
    <Row wraps role="group" aria-label={label}>
      <Label style={styles.label}>{label}</Label>
      <SegmentedControl style={styles.control} {...props} />
    </Row>
  );
}
