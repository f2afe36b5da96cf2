import {UserError, createId, waitForDuration} from '../../lib/runtime';

const RECEIPT_KEY = 'fakeReceipt';
const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;
const SLOW_DELAY_MS = 5000;

/** The `billing` service. Its `mode` is 'normal', 'refuse' or 'slow'. */
export function createFakeBilling({keyValueStore, mode = 'normal'}) {
  const billing = {mode};

  async function contactStore() {
    if (billing.mode === 'slow') await waitForDuration(SLOW_DELAY_MS);
    if (billing.mode === 'refuse')
      throw new UserError(
        'The store declined. Check your payment method and try again.',
      );
  }

  return Object.assign(billing, {
    async getPlan() {
      const expiry = keyValueStore.getItem(RECEIPT_KEY)?.split('/')[1];
      return Date.parse(expiry) > Date.now() ? 'premium' : 'free';
    },
    async purchase() {
      await contactStore();
      const expiry = new Date(Date.now() + SUBSCRIPTION_DURATION_MS);
      keyValueStore.setItem(
        RECEIPT_KEY,
        `${createId()}/${expiry.toISOString()}`,
      );
      return keyValueStore.getItem(RECEIPT_KEY);
    },
    async restore() {
      await contactStore();
      return keyValueStore.getItem(RECEIPT_KEY);
    },
  });
}
