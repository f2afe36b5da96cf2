import {startTemporaryServer} from '../../../dev/server/temporary-server';
import {test as appTest} from './deckle';

export {default as TEST_LOGINS} from '../../../dev/server/test-logins.json';

/** Connects the app to a real API and worker, and adds `signIn(email)` for the Account screen. */
export const test = appTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, runTests) => {
      const server = await startTemporaryServer({hasWorker: true});
      await runTests(server);
      await server.stopServer();
    },
    {scope: 'worker'},
  ],

  async deckle({deckle, server}, runTest) {
    await deckle.page.goto(`/?apiPort=${new URL(server.url).port}`);
    await runTest(deckle);
  },

  async signIn({deckle, server}, runTest) {
    await runTest(async (email) => {
      await deckle.fillField('Email', email);
      await deckle.pressButton('Send code');
      await deckle.fillField('Code', await server.readSignInCode(email));
      await deckle.pressButton('Sign in');
      await deckle.getButton('Sign out').waitFor();
    });
  },
});
