import Button from './Button';
import Dialog from './Dialog';
import Label from './Label';

/** Asks before an action that cannot be undone. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) {
  const actions = (
    <>
      <Button label="Cancel" onPress={onCancel} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={onCancel}>
      <Label>{message}</Label>
    </Dialog>
  );
}
