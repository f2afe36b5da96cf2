import {createStore, useStore} from 'zustand';

import {ApiError} from '../api';
import {UserError} from '../runtime';
import {useApp} from './app-context';

const ACCOUNT_KEY = 'account';
const TOKEN_KEY = 'token';
const VERIFICATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export function isPremium(account) {
  return (
    account?.plan === 'premium' && Date.parse(account.premiumUntil) > Date.now()
  );
}

/** Returns 'allowed', or why a job cannot start: 'locked', 'offline' or 'unverified'. */
export function getAiAccess({account, isOnline}) {
  if (!isPremium(account)) return 'locked';
  if (!isOnline) return 'offline';
  return Date.now() - Date.parse(account.lastVerifiedAt) <=
    VERIFICATION_LIFETIME_MS
    ? 'allowed'
    : 'unverified';
}

/** For a request whose failure changes nothing for the user. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) console.error(error);
}

/** An app resource. `account` is the cached Account, or null for a guest. */
export function createAccountStore({
  services: {apiClient, billing, keyValueStore, network, secureStore},
}) {
  const getToken = () => secureStore.getItem(TOKEN_KEY);
  const store = createStore(() => ({
    account: getToken() && keyValueStore.getItem(ACCOUNT_KEY),
    isOnline: true,
    callRoute,
    signIn,
    signOut,
    refreshAccount,
    deleteAccount,
    upgradePlan,
    restorePurchase,
  }));
  network.subscribe((isOnline) => store.setState({isOnline}));

  function cacheAccount(reply) {
    const account = {...reply, lastVerifiedAt: new Date().toISOString()};
    keyValueStore.setItem(ACCOUNT_KEY, account);
    store.setState({account});
  }

  function clearSession() {
    secureStore.removeItem(TOKEN_KEY);
    keyValueStore.removeItem(ACCOUNT_KEY);
    store.setState({account: null});
  }

  /** Calls a route of `apiClient` with the token. A 401 signs out, and a 403 ends the cached plan. */
  async function callRoute(route, request) {
    const token = getToken();
    if (!token) throw new ApiError(401);
    try {
      return await route({...request, token});
    } catch (error) {
      if (token === getToken() && error.status === 401) clearSession();
      if (token === getToken() && error.status === 403)
        cacheAccount({...store.getState().account, plan: 'free'});
      throw error;
    }
  }

  /** Caches the account that `route` returns, unless the user has signed out meanwhile. */
  async function loadAccount(route, request) {
    const token = getToken();
    const reply = await callRoute(route, request);
    if (token === getToken()) cacheAccount(reply);
  }

  async function signIn({email, code}) {
    const {token, account} = await apiClient.verifyCode({email, code});
    secureStore.setItem(TOKEN_KEY, token);
    cacheAccount(account);
  }

  /** Takes effect at once, also offline. Resolves when the server has replied. */
  function signOut() {
    const revocation = callRoute(apiClient.signOut).catch(ignoreApiError);
    clearSession();
    return revocation;
  }

  /** Keeps the cached account if the server is unreachable. For a guest, it sends nothing. */
  function refreshAccount() {
    return loadAccount(apiClient.getAccount).catch(ignoreApiError);
  }

  async function deleteAccount() {
    await callRoute(apiClient.deleteAccount);
    clearSession();
  }

  async function restorePurchase() {
    const receipt = await billing.restore();
    if (!receipt)
      throw new UserError('The store has no Deckle purchase to restore.');
    await loadAccount(apiClient.submitReceipt, {receipt});
    if (!isPremium(store.getState().account))
      throw new UserError(
        'Your subscription has ended. Upgrade to start a new one.',
      );
  }

  /** A subscription that the store already has is restored, so that nobody pays twice. */
  async function upgradePlan() {
    if ((await billing.getPlan()) === 'premium') {
      await restorePurchase();
      return;
    }
    const receipt = await billing.purchase();
    if (receipt) await loadAccount(apiClient.submitReceipt, {receipt});
  }

  return store;
}

export function useAccountStore(selector) {
  return useStore(useApp().getResource(createAccountStore), selector);
}
