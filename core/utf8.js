// Hermes has no TextDecoder. The language's URI functions hold the one strict UTF-8 codec that every engine has.

/** More arguments than this can overflow the stack. */
const BLOCK_BYTES = 8192;

/** One character for each byte. @param {Uint8Array | number[]} bytes */
export function bytesToLatin1(bytes) {
  let text = '';
  for (let at = 0; at < bytes.length; at += BLOCK_BYTES) {
    text += String.fromCharCode.apply(null, /** @type {number[]} */ (bytes.slice(at, at + BLOCK_BYTES)));
  }
  return text;
}

/** @param {string} latin1 Bytes, as `bytesToLatin1` gives them. @returns {string | null} Null unless valid UTF-8. */
export function latin1ToUtf8Text(latin1) {
  try {
    return decodeURIComponent(escape(latin1));
  } catch {
    return null;
  }
}

/** `encodeURIComponent` that does not throw on half a surrogate pair. @param {string} text */
export const percentEncode = text =>
  encodeURIComponent(text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, hit => (hit[1] ? hit : '\ufffd')));

/** The inverse of `latin1ToUtf8Text`. @param {string} text */
const utf8TextToLatin1 = text => unescape(percentEncode(text));

/** @param {string} text */
export const encodeUtf8 = text => Uint8Array.from(utf8TextToLatin1(text), character => character.charCodeAt(0));
