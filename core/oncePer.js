/**
 * Keeps what is derived from an object that never changes, for as long as the object lives.
 * @template {object} Source @template {object} Derived
 * @param {(source: Source) => Derived} derive @returns {(source: Source) => Derived}
 */
export function oncePer(derive) {
  /** @type {WeakMap<Source, Derived>} */
  const known = new WeakMap();
  return source => {
    let derived = known.get(source);
    if (!derived) known.set(source, (derived = derive(source)));
    return derived;
  };
}
