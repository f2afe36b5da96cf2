import {createAccountStore} from '../../lib/stores';

export {default as TEST_LOGINS} from '../../dev/server/test-logins.json';

/** Signs in to the fake server of `app`, and returns the account store. */
export async function signInAs(app, email) {
  const {apiClient, fakeServer} = app.services;
  const store = app.getResource(createAccountStore);
  await apiClient.requestCode({email});
  await store
    .getState()
    .signIn({email, code: fakeServer.codesByEmail.get(email)});
  return store;
}
