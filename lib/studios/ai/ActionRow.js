import {Row} from '../../components';

const styles = {
  row: {justifyContent: 'flex-end', gap: 12},
};

export default function ActionRow({children}) {
  return (
    <Row wraps style={styles.row}>
      {children}
    </Row>
  );
}
