import {UserError} from '../runtime';

/** The status of a request that received no reply. */
export const NO_REPLY = 0;

const STATUS_MESSAGES = {
  [NO_REPLY]: 'Could not reach Deckle. Check your connection and try again.',
  401: 'You were signed out. Sign in again.',
  403: 'AI tools need the Premium plan.',
};
const DEFAULT_MESSAGE =
  'Deckle is having trouble right now. Try again in a few minutes.';

/** A failed request. `routeMessages` words the HTTP statuses that are particular to its route. */
export class ApiError extends UserError {
  constructor(status, routeMessages = {}) {
    super(routeMessages[status] ?? STATUS_MESSAGES[status] ?? DEFAULT_MESSAGE);
    this.status = status;
  }
}
