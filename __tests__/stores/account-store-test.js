import {createNodeServices} from '../../dev/stand-ins/node-services';
import {billing as releaseBilling} from '../../lib/platform/billing';
import {createAccountStore, createApp, getAiAccess} from '../../lib/stores';
import {TEST_LOGINS, signInAs} from '../support/account';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startSession(email, overrides) {
  const services = {...(await createNodeServices()), ...overrides};
  const store = await signInAs(createApp(services), email);
  return {
    ...services,
    ...store.getState(),
    services,
    getAccess: () => getAiAccess(store.getState()),
  };
}

function advanceDays(dayCount) {
  const time = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

afterEach(() => jest.restoreAllMocks());

describe('session', () => {
  it('never calls the server for a guest', async () => {
    const services = await createNodeServices();

    await createAccountStore({services}).getState().refreshAccount();

    expect(services.fakeServer.requestLog).toEqual([]);
  });

  it('keeps the token in the secure store', async () => {
    const {secureStore, fakeServer} = await startSession(TEST_LOGINS.free);

    expect([secureStore.getItem('token')]).toEqual([
      ...fakeServer.emailsByToken.keys(),
    ]);
  });

  it('uses the cached account after a relaunch while the server fails', async () => {
    const {services, fakeServer} = await startSession(TEST_LOGINS.premium);
    fakeServer.mode = 'fail';
    const store = createAccountStore({services});

    await store.getState().refreshAccount();

    expect(getAiAccess(store.getState())).toBe('allowed');
  });

  it('clears the token and locks AI on a 401', async () => {
    const {fakeServer, secureStore, refreshAccount, getAccess} =
      await startSession(TEST_LOGINS.premium);
    fakeServer.emailsByToken.clear();

    await refreshAccount();

    expect([secureStore.getItem('token'), getAccess()]).toEqual([
      null,
      'locked',
    ]);
  });

  it('revokes the token on sign-out', async () => {
    const {fakeServer, signOut} = await startSession(TEST_LOGINS.free);

    await signOut();

    expect(fakeServer.emailsByToken.size).toBe(0);
  });

  it('signs out while the server fails', async () => {
    const {fakeServer, signOut, getAccess} = await startSession(
      TEST_LOGINS.premium,
    );
    fakeServer.mode = 'fail';

    await signOut();

    expect(getAccess()).toBe('locked');
  });

  it('discards an account that arrives after sign-out', async () => {
    const {refreshAccount, signOut, getAccess} = await startSession(
      TEST_LOGINS.premium,
    );

    await Promise.all([refreshAccount(), signOut()]);

    expect(getAccess()).toBe('locked');
  });

  it('rejects a reply that does not match the schema', async () => {
    const {apiClient, fakeServer, callRoute} = await startSession(
      TEST_LOGINS.free,
    );
    fakeServer.accountsByEmail.get(TEST_LOGINS.free).plan = 'gold';

    await expect(callRoute(apiClient.getAccount)).rejects.toMatchObject({
      issues: [{path: ['plan']}],
    });
  });
});

describe('AI access', () => {
  it.each([
    {dayCount: 6, isOnline: true, expected: 'allowed'},
    {dayCount: 8, isOnline: true, expected: 'unverified'},
    {dayCount: 364, isOnline: false, expected: 'offline'},
    {dayCount: 366, isOnline: false, expected: 'locked'},
  ])(
    'is $expected $dayCount days into a yearly plan',
    async ({dayCount, isOnline, expected}) => {
      const {network, getAccess} = await startSession(TEST_LOGINS.premium);

      network.setOnline(isOnline);
      advanceDays(dayCount);

      expect(getAccess()).toBe(expected);
    },
  );
});

describe('purchases', () => {
  it('stays free when the store refuses', async () => {
    const {billing, upgradePlan, getAccess} = await startSession(
      TEST_LOGINS.free,
    );
    billing.mode = 'refuse';

    await expect(upgradePlan()).rejects.toThrow('The store declined');
    expect(getAccess()).toBe('locked');
  });

  it('does not buy again after a receipt failed to reach the server', async () => {
    const {billing, upgradePlan, getAccess} = await startSession(
      TEST_LOGINS.free,
    );
    const receipt = await billing.purchase();

    await upgradePlan();

    expect([getAccess(), await billing.restore()]).toEqual([
      'allowed',
      receipt,
    ]);
  });

  it('reports that there is nothing to restore', async () => {
    const {restorePurchase} = await startSession(TEST_LOGINS.free);

    await expect(restorePurchase()).rejects.toThrow('no Deckle purchase');
  });

  it('reports that a release build has no purchases', async () => {
    const {upgradePlan} = await startSession(TEST_LOGINS.free, {
      billing: releaseBilling,
    });

    await expect(upgradePlan()).rejects.toThrow(
      'Purchases are not available yet.',
    );
  });
});
