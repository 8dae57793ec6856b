// What the phone's Hermes and React Native have, and the VM of 2022 lacks. Nothing else may be added here: code that
// needs more would fail on a phone.

const TypedArray = Object.getPrototypeOf(Int8Array);

function define(owner, methods) {
  for (const [name, value] of Object.entries(methods)) {
    Object.defineProperty(owner, name, { value, writable: true, configurable: true });
  }
}

for (const { prototype } of [Array, String, TypedArray]) {
  define(prototype, {
    at(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

const outcomeOf = promise =>
  Promise.resolve(promise).then(
    value => ({ status: 'fulfilled', value }),
    reason => ({ status: 'rejected', reason }),
  );
define(Promise, { allSettled: promises => Promise.all(Array.from(promises, outcomeOf)) });

const { print } = globalThis;
define(globalThis, {
  global: globalThis,
  process: { env: { NODE_ENV: 'production' } },
  console: { log: print, info: print, warn: print, error: print },
  performance: { now: () => Date.now() },
  queueMicrotask: callback => void Promise.resolve().then(callback),
  TextEncoder: class {
    encode(text) {
      const whole = text.replace(/[\ud800-\udbff][\udc00-\udfff]|([\ud800-\udfff])/g, (pair, lone) =>
        lone ? '\ufffd' : pair,
      );
      return Uint8Array.from(unescape(encodeURIComponent(whole)), char => char.charCodeAt(0));
    }
  },
});
