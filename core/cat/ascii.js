/** CAT text is one byte a character. @param {string} text */
export const toBytes = text => Uint8Array.from(text, character => character.charCodeAt(0));

/** @param {Uint8Array} bytes */
export const toText = bytes => Array.from(bytes, byte => String.fromCharCode(byte)).join('');
