import {View} from 'react-native';

import {
  Button,
  CORNER_RADIUS,
  ErrorNotice,
  Label,
  ProgressView,
  Row,
  useCancellableTask,
  useColors,
} from '../../components';
import {isPremium, useAccountStore, useShowMessage} from '../../stores';

const styles = {
  card: {gap: 8, padding: 16, borderRadius: CORNER_RADIUS},
  actions: {gap: 12, marginTop: 8},
  button: {flexGrow: 1},
};

function describePlan(account) {
  if (!account.premiumUntil) return 'Upgrade to Premium to use the AI tools.';
  const date = new Date(account.premiumUntil).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  return isPremium(account)
    ? `Renewal date: ${date}`
    : `Premium ended on ${date}.`;
}

export default function PlanCard({account}) {
  const colors = useColors();
  const {upgradePlan, restorePurchase} = useAccountStore();
  const showMessage = useShowMessage();
  const {startTask, isRunning, errorMessage} = useCancellableTask(
    'The store did not respond. Please try again.',
  );

  async function restoreAndConfirm() {
    await restorePurchase();
    showMessage('Your purchase is restored.');
  }

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: isPremium(account)
            ? colors.selected
            : colors.workspace,
        },
      ]}>
      <Label variant="title">
        {isPremium(account) ? 'Premium plan' : 'Free plan'}
      </Label>
      <Label>{describePlan(account)}</Label>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      {isRunning ? (
        <ProgressView label="Waiting for the store" />
      ) : (
        <Row wraps style={styles.actions}>
          <Button
            label="Restore"
            onPress={() => startTask(restoreAndConfirm)}
            style={styles.button}
          />
          {!isPremium(account) && (
            <Button
              label="Upgrade"
              variant="primary"
              onPress={() => startTask(upgradePlan)}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </View>
  );
}
