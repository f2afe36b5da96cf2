import {ScrollView} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';

import Label from './Label';
import Row from './Row';
import {CORNER_RADIUS} from './theme';

const styles = {
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: CORNER_RADIUS,
  },
  title: {marginHorizontal: 20},
  content: {gap: 12, paddingHorizontal: 20, paddingTop: 12},
  actions: {justifyContent: 'flex-end', gap: 12, padding: 20},
};

/** A modal dialog that is open while it is mounted. */
export default function Dialog({title, actions, onDismiss, children}) {
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Label variant="title" role="heading" style={styles.title}>
          {title}
        </Label>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        <Row wraps style={styles.actions}>
          {actions}
        </Row>
      </PaperDialog>
    </Portal>
  );
}
