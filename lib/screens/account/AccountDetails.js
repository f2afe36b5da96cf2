import {useState} from 'react';

import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  Label,
  Row,
  Section,
  useCancellableTask,
} from '../../components';
import {useAccountStore, useShowMessage} from '../../stores';
import PlanCard from './PlanCard';
import PremiumFeatures from './PremiumFeatures';

const styles = {
  actions: {gap: 12, marginTop: 8},
  button: {flexGrow: 1},
};

export default function AccountDetails({account}) {
  const {signOut, deleteAccount} = useAccountStore();
  const showMessage = useShowMessage();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const {startTask, isRunning, errorMessage} = useCancellableTask(
    'Your account was not deleted. Please try again.',
  );

  async function confirmDeletion() {
    setIsConfirmingDeletion(false);
    await deleteAccount();
    showMessage('Your account was deleted.');
  }

  return (
    <>
      <PlanCard account={account} />
      <PremiumFeatures />
      <Section title="Signed in as">
        <Label variant="strong">{account.email}</Label>
        <Label variant="caption">
          Your documents stay on this device when you sign out.
        </Label>
        {errorMessage && <ErrorNotice message={errorMessage} />}
        <Row wraps style={styles.actions}>
          <Button
            label="Sign out"
            disabled={isRunning}
            onPress={signOut}
            style={styles.button}
          />
          <Button
            label="Delete account"
            variant="danger"
            disabled={isRunning}
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.button}
          />
        </Row>
      </Section>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete your account?"
          message="This permanently deletes your account, its plan and any uploaded images. Your documents stay on this device. If you have a subscription, cancel it in your app store too."
          confirmLabel="Delete"
          onConfirm={() => startTask(confirmDeletion)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
