import {useState} from 'react';

import {Label} from '../../components';
import {useApp} from '../../stores';
import CodeEntry from './CodeEntry';
import PremiumFeatures from './PremiumFeatures';
import SingleFieldForm from './SingleFieldForm';
import {emailFormSchema} from './sign-in-schemas';

export default function SignIn() {
  const {apiClient} = useApp().services;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(typedEmail) {
    await apiClient.requestCode({email: typedEmail});
    setEmail(typedEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <CodeEntry email={email} onChangeEmail={() => setIsCodeSent(false)} />
    );
  }
  return (
    <>
      <Label variant="title">Sign in or create an account</Label>
      <Label color="secondaryText">
        You need an account only for Premium. We email you a code, so there is
        no password.
      </Label>
      <SingleFieldForm
        schema={emailFormSchema}
        name="email"
        label="Email"
        defaultValue={email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitLabel="Send code"
        pendingLabel="Sending…"
        onSubmit={sendCode}
      />
      <PremiumFeatures />
    </>
  );
}
