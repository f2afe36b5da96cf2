import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import Button from './Button';
import Label from './Label';

const styles = {
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
  },
  bar: {width: '100%', maxWidth: 320, height: 4},
};

/** `progress` is from 0 to 1. Until there is any, the bar is indeterminate. */
export default function ProgressView({label, progress, onCancel}) {
  return (
    <View style={styles.container}>
      <Label numberOfLines={2}>{label}</Label>
      <View style={styles.bar}>
        <ProgressBar progress={progress} indeterminate={!progress} />
      </View>
      {onCancel && <Button label="Cancel" onPress={onCancel} />}
    </View>
  );
}
