// `node:assert/strict`, from its port for browsers.
import assert from 'assert/build/assert.js';

export default assert.strict;
