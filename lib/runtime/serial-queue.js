/** Returns a function that runs async operations one at a time, in call order. */
export function createSerialQueue() {
  let previousResult = Promise.resolve();
  return function enqueueOperation(operation) {
    const result = previousResult.then(operation);
    // The caller receives the rejection. The queue itself continues.
    previousResult = result.catch(() => {});
    return result;
  };
}
