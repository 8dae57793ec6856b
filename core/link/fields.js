/**
 * The kinds of field that packets are made of. Numbers are big-endian. Reading a malformed field throws a RangeError.
 * @typedef {{ bytes: Uint8Array, at: number }} Cursor
 */

/**
 * @template T
 * @typedef {{ size(value: T): number, write(cursor: Cursor, value: T): void, read(cursor: Cursor): T }} Field
 */

/** @param {Cursor} cursor @param {number} count */
function take(cursor, count) {
  if (cursor.at + count > cursor.bytes.length) throw new RangeError('The packet ends inside a field');
  cursor.at += count;
  return cursor.at - count;
}

/** @param {number} width In bytes. @returns {Field<number>} */
export const unsigned = width => ({
  size: () => width,
  write(cursor, value) {
    const start = take(cursor, width);
    let left = Math.round(value);
    for (let index = width - 1; index >= 0; index--) {
      cursor.bytes[start + index] = left % 256;
      left = Math.floor(left / 256);
    }
  },
  read(cursor) {
    let value = 0;
    for (let at = take(cursor, width); at < cursor.at; at++) value = value * 256 + cursor.bytes[at];
    return value;
  },
});

/**
 * @template Wire, T
 * @param {Field<Wire>} field @param {(value: T) => Wire} toWire @param {(wire: Wire) => T} fromWire
 * @returns {Field<T>}
 */
const converted = (field, toWire, fromWire) => ({
  size: value => field.size(toWire(value)),
  write: (cursor, value) => field.write(cursor, toWire(value)),
  read: cursor => fromWire(field.read(cursor)),
});

/** One byte: a position in `values`. @template const T @param {readonly T[]} values @returns {Field<T>} */
export const oneOf = values =>
  converted(
    unsigned(1),
    value => {
      if (!values.includes(value)) throw new RangeError(`A packet cannot carry ${value}`);
      return values.indexOf(value);
    },
    index => {
      if (index >= values.length) throw new RangeError('Unknown value');
      return values[index];
    },
  );

/** @type {Field<boolean>} */
export const flag = oneOf([false, true]);

/** 0 to 1. @type {Field<number>} */
export const fraction = converted(
  unsigned(2),
  value => Math.min(1, Math.max(0, value)) * 0xffff,
  wire => wire / 0xffff,
);

/** Everything up to the end of the packet. @type {Field<Uint8Array>} */
export const rest = {
  size: value => value.length,
  write: (cursor, value) => cursor.bytes.set(value, take(cursor, value.length)),
  read: cursor => cursor.bytes.subarray(take(cursor, cursor.bytes.length - cursor.at)),
};

/** A length byte, then that many bytes. @type {Field<Uint8Array>} */
const counted = {
  size: value => 1 + value.length,
  write(cursor, value) {
    cursor.bytes[take(cursor, 1)] = value.length;
    rest.write(cursor, value);
  },
  read: cursor => cursor.bytes.subarray(take(cursor, cursor.bytes[take(cursor, 1)]), cursor.at),
};

/** Control characters would act on a terminal that shows the text. @param {Field<Uint8Array>} field */
const ascii = field =>
  converted(
    field,
    (/** @type {string} */ text) => Uint8Array.from(text.replace(/[^\n -~]/g, '?'), char => char.charCodeAt(0)),
    bytes => String.fromCharCode(...bytes.filter(byte => byte === 10 || (byte >= 32 && byte < 127))),
  );

export const shortText = ascii(counted);
export const restText = ascii(rest);

/** @type {Field<number[]>} */
export const restSequences = {
  size: values => 4 * values.length,
  write: (cursor, values) => values.forEach(value => unsigned(4).write(cursor, value)),
  read: cursor => Array.from({ length: (cursor.bytes.length - cursor.at) >> 2 }, () => unsigned(4).read(cursor)),
};
