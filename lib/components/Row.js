import {View} from 'react-native';

const styles = {
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrapped: {flexWrap: 'wrap'},
};

export default function Row({wraps, style, ...props}) {
  return (
    <View style={[styles.row, wraps && styles.wrapped, style]} {...props} />
  );
}
