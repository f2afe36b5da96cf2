import {UserError} from '../runtime';

/**
 * The subscription in the app store.
 * @typedef {object} Billing
 * @property {() => Promise<'free' | 'premium'>} getPlan What the store account has bought.
 * @property {() => Promise<string | null>} purchase A receipt, or null if the user leaves checkout.
 * @property {() => Promise<string | null>} restore The receipt of an earlier purchase, or null.
 */

async function rejectPurchase() {
  throw new UserError('Purchases are not available yet.');
}

/** The Billing of a build that is connected to no store. */
export const billing = {
  getPlan: async () => 'free',
  purchase: rejectPurchase,
  restore: rejectPurchase,
};
