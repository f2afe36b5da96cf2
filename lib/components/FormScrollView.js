import {useState} from 'react';
import {ScrollView} from 'react-native';

import {ScrollLockContext} from './use-drag';

/** A vertical ScrollView of controls. It holds still while a control in it is dragged vertically. */
export default function FormScrollView({children, ...props}) {
  const [isLocked, setIsLocked] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isLocked}
      {...props}>
      <ScrollLockContext value={setIsLocked}>{children}</ScrollLockContext>
    </ScrollView>
  );
}
