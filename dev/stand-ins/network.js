/** The `network` service, with `setOnline` to change its state. */
export function createNetwork(initialIsOnline = true) {
  const listeners = new Set();
  let isOnline = initialIsOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
