import {Icon} from 'react-native-paper';

import Label from './Label';
import Row from './Row';
import {CORNER_RADIUS, useColors} from './theme';

const styles = {
  notice: {padding: 12, borderWidth: 1, borderRadius: CORNER_RADIUS},
  message: {flex: 1},
};

export default function ErrorNotice({message, children}) {
  const colors = useColors();
  return (
    <Row
      role="alert"
      style={[
        styles.notice,
        {borderColor: colors.error, backgroundColor: colors.panel},
      ]}>
      <Icon source="alert-circle-outline" size={22} color={colors.error} />
      <Label style={styles.message}>{message}</Label>
      {children}
    </Row>
  );
}
