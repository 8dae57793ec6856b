// The ADIF fields that a contact carries along, beside those that have a place of their own.

/** @typedef {Record<string, string> | null} Extra */

/** Holds a value that made no sense in the field that it came in. TQSL would refuse the contact for it. */
export const UNREAD_PREFIX = 'APP_HAMDIGI_UNREAD_';

/** An empty value removes its field. @param {Extra} extra @param {Record<string, string | undefined>} changes @returns {Extra} */
export function withExtras(extra, changes) {
  const entries = Object.entries({ ...extra, ...changes }).filter(([, value]) => value);
  return entries.length > 0 ? /** @type {Extra} */ (Object.fromEntries(entries)) : null;
}

/** @param {Extra} extra @param {string[]} names */
export const withoutExtras = (extra, names) =>
  extra && withExtras(extra, Object.fromEntries(names.map(name => [name, ''])));
