import {useState} from 'react';

import Button from '../Button';
import Dialog from '../Dialog';
import Label from '../Label';
import TextField from '../TextField';

export default function PasswordDialog({isRetry, onConfirm, onCancel}) {
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState(
    isRetry ? 'That password is not right. Try again.' : null,
  );
  const submitPassword = () =>
    password ? onConfirm(password) : setErrorMessage('Enter the password');
  const actions = (
    <>
      <Button label="Cancel" onPress={onCancel} />
      <Button label="Unlock" variant="primary" onPress={submitPassword} />
    </>
  );
  return (
    <Dialog title="This PDF is locked" actions={actions} onDismiss={onCancel}>
      <Label>
        Enter its password. Deckle does not keep the password, and the pages
        that you bring in are not locked.
      </Label>
      <TextField
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        errorMessage={errorMessage}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Dialog>
  );
}
