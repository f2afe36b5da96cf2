import {
  Button,
  ErrorNotice,
  Label,
  Row,
  useCancellableTask,
} from '../../components';
import {useAccountStore, useApp, useShowMessage} from '../../stores';
import SingleFieldForm from './SingleFieldForm';
import {codeFormSchema} from './sign-in-schemas';

const styles = {
  button: {flexGrow: 1},
};

export default function CodeEntry({email, onChangeEmail}) {
  const {apiClient} = useApp().services;
  const {signIn} = useAccountStore();
  const showMessage = useShowMessage();
  const {startTask, isRunning, errorMessage} = useCancellableTask(
    'The code could not be sent. Please try again.',
  );

  async function resendCode() {
    await apiClient.requestCode({email});
    showMessage('We sent you a new code.');
  }

  return (
    <>
      <Label variant="title">Check your email</Label>
      <Label color="secondaryText">
        We sent a 6-digit code to {email}. It works for 10 minutes.
      </Label>
      <SingleFieldForm
        schema={codeFormSchema}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        submitLabel="Sign in"
        pendingLabel="Signing in…"
        onSubmit={(code) => signIn({email, code})}
      />
      <Row wraps>
        <Button
          label="Send a new code"
          variant="flat"
          disabled={isRunning}
          onPress={() => startTask(resendCode)}
          style={styles.button}
        />
        <Button
          label="Change email"
          variant="flat"
          onPress={onChangeEmail}
          style={styles.button}
        />
      </Row>
      {errorMessage && <ErrorNotice message={errorMessage} />}
    </>
  );
}
