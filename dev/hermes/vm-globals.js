// The standalone Hermes VM is older than the phone's, and has no native modules. This module adds
// only what the phone has and the VM lacks.

globalThis.performance ??= {now: Date.now};
globalThis.console ??= {log() {}, warn() {}, error() {}};
globalThis.crypto ??= {
  getRandomValues(array) {
    array.set(array.map(() => Math.random() * 2 ** 32));
    return array;
  },
};

Promise.allSettled ??= (promises) =>
  Promise.all(
    promises.map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({status: 'fulfilled', value}),
        (reason) => ({status: 'rejected', reason}),
      ),
    ),
  );

const BASE64_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

globalThis.atob ??= (text) =>
  text.replace(/=/g, '').replace(/.{2,4}/g, (group) => {
    const bits = [...group.padEnd(4, 'A')].reduce(
      (sum, digit) => (sum << 6) | BASE64_ALPHABET.indexOf(digit),
      0,
    );
    return String.fromCharCode(bits >> 16, (bits >> 8) & 255, bits & 255).slice(
      0,
      group.length - 1,
    );
  });

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

[Array, String, Object.getPrototypeOf(Uint8Array)].forEach(({prototype}) => {
  Object.defineProperty(prototype, 'at', {
    value: getElementAt,
    writable: true,
    configurable: true,
  });
});

globalThis.WeakRef ??= function WeakRef(target) {
  return {deref: () => target};
};
