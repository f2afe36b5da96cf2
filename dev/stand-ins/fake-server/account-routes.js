import {createId} from '../../../lib/runtime';
import TEST_LOGINS from '../../server/test-logins.json';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export function createAccountRoutes(
  {accountsByEmail, emailsByToken, codesByEmail},
  sendCode,
) {
  function findOrCreateAccount(email) {
    if (!accountsByEmail.has(email)) {
      accountsByEmail.set(email, {
        userId: createId(),
        email,
        plan: 'free',
        premiumUntil: null,
      });
    }
    return accountsByEmail.get(email);
  }
  const grantPremium = (account, premiumUntil) =>
    Object.assign(account, {plan: 'premium', premiumUntil});
  grantPremium(
    findOrCreateAccount(TEST_LOGINS.premium),
    new Date(Date.now() + YEAR_MS).toISOString(),
  );

  return {
    'POST /auth/code': ({body: {email}}) => {
      codesByEmail.set(email, Math.random().toFixed(6).slice(2));
      sendCode(email, codesByEmail.get(email));
      return [204];
    },
    'POST /auth/verify': ({body: {email, code}}) => {
      if (codesByEmail.get(email) !== code) return [400];
      const token = createId();
      codesByEmail.delete(email);
      emailsByToken.set(token, email);
      return [200, {token, account: findOrCreateAccount(email)}];
    },
    'POST /auth/signout': ({token}) => {
      emailsByToken.delete(token);
      return [204];
    },
    'GET /account': ({account}) => [200, account],
    'DELETE /account': ({account}) => {
      accountsByEmail.delete(account.email);
      return [204];
    },
    'POST /account/receipt': ({account, body: {receipt}}) => [
      200,
      grantPremium(account, receipt.split('/')[1]),
    ],
  };
}
