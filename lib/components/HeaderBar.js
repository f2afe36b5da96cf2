import {View} from 'react-native';

import {useColors} from './theme';

const styles = {
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
  },
};

export default function HeaderBar({children}) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.bar, borderColor: colors.divider},
      ]}>
      {children}
    </View>
  );
}
