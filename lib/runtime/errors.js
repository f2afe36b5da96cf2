/** An error whose message is written for the user and shown as it is. */
export class UserError extends Error {}

/** `detail` is the technical cause. The user sees only the fixed message. */
export class CorruptFileError extends UserError {
  constructor(detail) {
    super('Could not read this file');
    this.detail = detail;
  }
}

export class CancellationError extends Error {
  constructor() {
    super('operation was cancelled');
  }
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new CancellationError();
  }
}

/** Returns the message of a UserError. Any other error is logged and gives `defaultMessage`. */
export function getUserMessage(error, defaultMessage) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.error(error);
  return defaultMessage;
}
