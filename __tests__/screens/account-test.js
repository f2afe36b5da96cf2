import {render, screen, userEvent} from '@testing-library/react-native';
import {ThemeProvider} from 'react-native-paper';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {LIGHT_THEME} from '../../lib/components';
import {AccountScreen} from '../../lib/screens/account';
import {AppContext, createApp} from '../../lib/stores';

async function submitField(label, text, buttonName) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await userEvent.press(screen.getByRole('button', {name: buttonName}));
}

/** Asks for a code on the Account screen, and returns the fake server. */
async function requestCode(email, serverMode = 'normal') {
  const services = await createNodeServices();
  services.fakeServer.mode = serverMode;
  render(
    <AppContext value={createApp(services)}>
      <ThemeProvider theme={LIGHT_THEME}>
        <AccountScreen />
      </ThemeProvider>
    </AppContext>,
  );
  await submitField('Email', email, 'Send code');
  return services.fakeServer;
}

it('signs in with an email and a code as they are pasted', async () => {
  const {codesByEmail} = await requestCode(' Ada@Example.com ');
  const code = codesByEmail.get('ada@example.com');

  await submitField('Code', `${code.slice(0, 3)} ${code.slice(3)} `, 'Sign in');

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('explains a malformed email', async () => {
  await requestCode('ada');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Enter an email address/,
  );
});

it('keeps the email when the code cannot be sent', async () => {
  await requestCode('ada@example.com', 'fail');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be sent/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

it('explains an expired code', async () => {
  const {codesByEmail} = await requestCode('ada@example.com');
  codesByEmail.clear();

  await submitField('Code', '123456', 'Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});
