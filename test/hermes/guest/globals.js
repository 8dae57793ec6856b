// What Node has and a phone lacks. bundle.js lends it to tests, and never to the code that they test.
import { Buffer } from 'buffer';
import { refuse, unavailable } from './unavailable.js';

/** Enough to name a file beside a module, whose `import.meta.url` is its path here. */
class URL {
  constructor(relative, base = refuse('needs Node’s URL parser')) {
    const parts = String(base).split('/').slice(0, -1);
    for (const part of relative.split('/')) {
      if (part === '..') parts.pop();
      else if (part !== '.') parts.push(part);
    }
    this.pathname = parts.join('/');
  }

  toString() {
    return this.pathname;
  }
}

// Unlike the package's, Node's Buffer looks for a plain Uint8Array too.
const { indexOf } = Buffer.prototype;
Buffer.prototype.indexOf = function (sought, ...from) {
  return indexOf.call(this, sought instanceof Uint8Array ? Buffer.from(sought) : sought, ...from);
};

// In Hermes a part of a Buffer is a plain Uint8Array.
Buffer.prototype.subarray = function (...range) {
  return Object.setPrototypeOf(Uint8Array.prototype.subarray.apply(this, range), Buffer.prototype);
};

const METHODS = {
  toSorted: (list, compare) => list.slice().sort(compare),
  toReversed: list => list.slice().reverse(),
  with: (list, index, value) => list.slice().fill(value, index, index + 1 || undefined),
};

globalThis.fromNode = {
  global: name => ({ Buffer, URL })[name] ?? globalThis[name] ?? unavailable(`needs Node’s ${name}`),
  call: (owner, name, ...args) => (owner[name] ? owner[name](...args) : METHODS[name](owner, ...args)),
};
