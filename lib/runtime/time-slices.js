import {throwIfCancelled} from './errors';

const TIME_SLICE_MS = 8;

export function yieldToEventLoop() {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
  });
}

/** Resolves after `durationMs`, or throws CancellationError as soon as `signal` is aborted. */
export async function waitForDuration(durationMs, signal) {
  throwIfCancelled(signal);
  await new Promise((resolve) => {
    const timeoutId = setTimeout(endWait, durationMs);
    function endWait() {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', endWait);
      resolve();
    }
    signal?.addEventListener('abort', endWait);
  });
  throwIfCancelled(signal);
}

/**
 * Returns an async function to await inside a long loop. It yields to the event loop once the
 * current time slice is used up, and throws CancellationError when `signal` is aborted.
 */
export function createTimeSlicer(signal) {
  let deadline = performance.now() + TIME_SLICE_MS;
  return async function yieldIfDue() {
    if (performance.now() >= deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + TIME_SLICE_MS;
    }
    throwIfCancelled(signal);
  };
}

/**
 * Runs a task in time slices and resolves to its return value. A task is a generator that yields
 * nothing where it can be suspended, or a promise to wait for. A rejection is thrown into it.
 */
export async function runTask(task, signal) {
  let deadline = performance.now() + TIME_SLICE_MS;
  try {
    throwIfCancelled(signal);
    let step = task.next();
    while (!step.done) {
      const outcome = step.value && (await Promise.allSettled([step.value]))[0];
      if (performance.now() >= deadline) {
        await yieldToEventLoop();
        deadline = performance.now() + TIME_SLICE_MS;
      }
      throwIfCancelled(signal);
      step =
        outcome?.status === 'rejected'
          ? task.throw(outcome.reason)
          : task.next();
    }
    return step.value;
  } finally {
    task.return();
  }
}

/** Runs a task without suspending it. Each promise that it yields is passed to `onPromise`. */
export function runTaskSync(task, onPromise) {
  for (;;) {
    const {done, value} = task.next();
    if (done) {
      return value;
    }
    if (value) {
      onPromise(value);
    }
  }
}

/** A task that returns the value of `promise`. */
export function* waitForResult(promise) {
  let result;
  yield promise.then((value) => {
    result = value;
  });
  return result;
}
