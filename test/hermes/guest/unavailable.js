/** Why the running test cannot run here. It is noted as well as thrown, because the code under test may catch it. */
export const obstacles = new Set();

export function refuse(reason) {
  obstacles.add(reason);
  throw new Error(`Not in Hermes: it ${reason}`);
}

/** Takes the place of something that only Node has. It may be imported and passed around, but not used. */
export const unavailable = reason =>
  new Proxy(function () {}, {
    apply: () => refuse(reason),
    construct: () => refuse(reason),
    get: () => refuse(reason),
  });
