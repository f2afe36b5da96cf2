import {expect} from './support/deckle';
import {test} from './support/server';

test('a user signs in with a code, upgrades, restores and signs out', async ({
  deckle,
  page,
  signIn,
}) => {
  await deckle.pressButton('Account');
  await signIn('ada@example.com');
  await expect(page.getByText('Free plan')).toBeVisible();

  await deckle.pressButton('Upgrade');
  await expect(page.getByText('Renewal date')).toBeVisible();

  await deckle.pressButton('Delete account');
  await deckle.pressButton('Delete');
  await signIn('ada@example.com');
  await expect(page.getByText('Free plan')).toBeVisible();

  await deckle.pressButton('Restore');
  await expect(page.getByText('Premium plan')).toBeVisible();

  await page.reload();
  await deckle.pressButton('Account');
  const [revocation] = await Promise.all([
    page.waitForResponse('**/auth/signout'),
    deckle.pressButton('Sign out'),
  ]);
  expect(revocation.status()).toBe(204);
  await expect(deckle.getButton('Send code')).toBeVisible();
});
