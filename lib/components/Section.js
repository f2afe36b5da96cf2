import {View} from 'react-native';

import Label from './Label';

const styles = {
  section: {gap: 8, paddingVertical: 8},
};

export default function Section({title, children}) {
  return (
    <View style={styles.section}>
      {title && (
        <Label variant="heading" role="heading">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}
