export { LEAN_RATE_HZ } from './format.js';
export { createLeanEncoder } from './stream.js';
export { unpackLeanAudio } from './unpack.js';
