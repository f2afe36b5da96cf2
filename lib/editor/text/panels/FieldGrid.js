import {Children} from 'react';
import {View} from 'react-native';

import {Row} from '../../../components';

const styles = {
  grid: {alignItems: 'flex-start'},
  cell: {flexBasis: '40%', flexGrow: 1},
};

/** Arranges fields two to a row. */
export default function FieldGrid({children}) {
  return (
    <Row wraps style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </Row>
  );
}
