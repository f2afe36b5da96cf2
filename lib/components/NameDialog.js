import {useState} from 'react';

import {MAX_NAME_LENGTH} from '../document';
import Button from './Button';
import Dialog from './Dialog';
import TextField from './TextField';

/** Asks for a name, and passes it to `onConfirm` without surrounding spaces. */
export default function NameDialog({
  title,
  initialName = '',
  confirmLabel = 'Rename',
  onConfirm,
  onCancel,
}) {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState(null);
  const submitName = () =>
    name.trim() ? onConfirm(name.trim()) : setErrorMessage('Enter a name');
  const actions = (
    <>
      <Button label="Cancel" onPress={onCancel} />
      <Button label={confirmLabel} variant="primary" onPress={submitName} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={onCancel}>
      <TextField
        label="Name"
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={submitName}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
