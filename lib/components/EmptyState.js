import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import Label from './Label';
import Row from './Row';
import {useColors} from './theme';

const styles = {
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  text: {textAlign: 'center', maxWidth: 320},
  actions: {marginTop: 12, gap: 12, justifyContent: 'center'},
};

/** Explains why there is nothing to show. Its children are buttons for what to do next. */
export default function EmptyState({icon, title, message, children}) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {icon && <Icon source={icon} size={48} color={colors.primary} />}
      <Label variant="title" style={styles.text}>
        {title}
      </Label>
      {message && (
        <Label color="secondaryText" style={styles.text}>
          {message}
        </Label>
      )}
      {children && (
        <Row wraps style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}
