const MAX_BYTES = 60_000;
const EDGE_BYTES = [0, 1, 0x0a, 0x0d, 0x20, 0x7f, 0x80, 0xc3, 0xf0, 0xfd, 0xfe, 0xff];
const EDGE_WORDS = [
  ...[
    '0',
    '-0',
    '-1',
    '00',
    '0.5',
    '24',
    '60',
    '255',
    '9999',
    '65536',
    '4294967296',
    '9007199254740993',
    '9'.repeat(400),
  ],
  ...['1e21', '1e999', '-1e999', 'NaN', 'null', 'true', '[]', '{}', '[1]', '{"A":1}', '""', '\\ud800'],
  ...['__proto__', 'constructor', 'toString', 'ß', 'İ', '\u2028', '😀'],
].map(word => Buffer.from(word));

/** Numbers, words and single marks, with where each begins. */
const tokensOf = bytes => [...bytes.toString('latin1').matchAll(/-?\d+|[A-Za-z_]+|[^]/g)];

/** Makes new inputs from valid ones, by edits that know of binary fields, of words and numbers, and of repetition. */
export function createMutator(random, validInputs) {
  const samples = validInputs.map(input => Buffer.from(input));
  const words = [...new Set(samples.flatMap(tokensOf).map(([token]) => token))].map(word =>
    Buffer.from(word, 'latin1'),
  );
  const below = limit => Math.floor(random.between(0, limit));
  const short = limit => Math.floor(limit * random.between(0, 1) ** 3) + 1;
  const splice = (bytes, at, length, insert = []) =>
    Buffer.concat([bytes.subarray(0, at), Buffer.from(insert), bytes.subarray(at + length)]);
  const overwrite = (bytes, at, field) => splice(bytes, at, field.length, field).subarray(0, bytes.length);

  function replaceToken(bytes, at, choices) {
    const from = Math.max(0, at - 20);
    const token = tokensOf(bytes.subarray(from, at + 20)).findLast(({ index }) => from + index <= at);
    return token ? splice(bytes, from + token.index, token[0].length, random.pick(choices)) : bytes;
  }

  function edgeField() {
    const field = Buffer.alloc(random.pick([1, 2, 4, 6, 8]), random.pick([0, 0xff]));
    field[random.pick([0, field.length - 1])] = random.pick(EDGE_BYTES);
    return field;
  }

  const edits = [
    (bytes, at) => overwrite(bytes, at, [bytes[at] ^ (1 << below(8))]),
    (bytes, at) => overwrite(bytes, at, [bytes[at] + random.pick([-1, 1])]),
    (bytes, at) => overwrite(bytes, at, [below(256)]),
    (bytes, at) => overwrite(bytes, at, edgeField()),
    (bytes, at) => replaceToken(bytes, at, EDGE_WORDS),
    (bytes, at) => replaceToken(bytes, at, words),
    (bytes, at) => splice(bytes, at, 0, random.pick(words)),
    (bytes, at) => splice(bytes, at, short(40)),
    (bytes, at) => splice(bytes, at, 0, Buffer.concat(Array(short(3000)).fill(bytes.subarray(at, at + short(20))))),
    (bytes, at) => splice(bytes, at, Infinity, random.pick(samples).subarray(random.pick([at, below(at + 1)]))),
    (bytes, at) => bytes.subarray(0, at),
  ];

  return () => {
    let bytes = random.pick(samples);
    for (let count = short(6); count > 0; count--) {
      // A header is short, and is where the structure is.
      const at = below(random.chance(0.5) ? bytes.length : Math.min(bytes.length, 64));
      bytes = random.pick(edits)(bytes, at).subarray(0, MAX_BYTES);
    }
    return new Uint8Array(bytes);
  };
}
