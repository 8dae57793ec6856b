// Hermes has no TextDecoder, and only newer releases have a TextEncoder.
export { latin1toString as bytesToLatin1 } from '@exodus/bytes/single-byte.js';
export { utf8fromStringLoose as encodeUtf8, utf8toStringLoose as decodeUtf8 } from '@exodus/bytes/utf8.js';
