export { LEAN_RATE_HZ } from './format.js';
export { packLeanAudio } from './pack.js';
export { createLeanEncoder } from './stream.js';
export { unpackLeanAudio } from './unpack.js';
