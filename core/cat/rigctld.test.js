import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSimulatedRig } from '../link/simulatedRig.js';
import { createBench, settle, watch } from './fixtures/bench.js';
import { ascii } from './fixtures/transcripts.js';
import { CatError } from './rig.js';
import { createLinkRig, createRigctldRig } from './rigctldClient.js';
import { answerRigctld, createRigctldSession } from './rigctldServer.js';

/** A client whose server answers from `replies`, in two pieces, and says nothing to any other line. */
function connect(replies, cut = 0) {
  const bench = createBench();
  function write(bytes) {
    bench.port.write(bytes);
    const reply = ascii(replies[bench.sentText().at(-1).trim()] ?? '');
    queueMicrotask(() => [reply.subarray(0, cut), reply.subarray(cut)].forEach(rig.receive));
  }
  const rig = createRigctldRig({ ...bench.port, write }, bench.startTimer);
  return { bench, rig };
}

const HAMLIB = { '\\chk_vfo': '0\n', f: '14074000.000000\r\n', m: 'PKTUSB\n0\n', s: '1\nVFOB\n', t: '3\n' };

test('the client reads the same wherever TCP splits a reply', async () => {
  for (let cut = 0; cut < 18; cut++) {
    const { rig } = connect({ ...HAMLIB, 'l SWR': '1.500000\n' }, cut);
    const reads = [rig.readDialHz(), rig.readMode(), rig.readSplit(), rig.readPtt(), rig.readSwr()];
    assert.deepEqual(await Promise.all(reads), [14074000, 'PKTUSB', true, true, 1.5]);
  }
});

test('an error is one line even where two were due, and no SWR is null rather than 1:1', async () => {
  const { rig } = connect({ ...HAMLIB, m: 'RPRT -11\n', s: 'RPRT -5\n', 'l SWR': '0.000000\n' });
  assert.equal(await rig.readMode(), null);
  await assert.rejects(rig.readSplit(), { code: 'timeout' });
  assert.equal(await rig.readSwr(), null);
  assert.equal(await rig.readDialHz(), 14074000);
});

test('Decolink gets plain one-letter commands, and its "done" is not taken for a reading', async () => {
  const done = 'RPRT 0\n';
  const { bench, rig } = connect({ '\\chk_vfo': done, 'F 14074000': done, 'T 1': done, t: '0\n', 'l SWR': done });
  await rig.setDialHz(14074000);
  await rig.setPtt(true);
  assert.deepEqual([await rig.readSplit(), await rig.readPtt(), await rig.readSwr()], [null, null, null]);
  assert.deepEqual(bench.sentText(), ['\\chk_vfo\n', 'F 14074000\n', 'T 1\n', 't\n', 'l SWR\n']);
});

test('a radio that refuses the data mode is set to the plain sideband', async () => {
  const { bench, rig } = connect({ ...HAMLIB, 'M PKTUSB -1': 'RPRT -1\n', 'M USB -1': 'RPRT 0\n' });
  await rig.setMode('PKTUSB');
  assert.equal(bench.sentText().at(-1), 'M USB -1\n');
});

test('after 2 s of silence the connection is closed, so that a late reply answers nothing', async () => {
  const { bench, rig } = connect({ '\\chk_vfo': '0\n' });
  const [first, second] = [watch(rig.readDialHz()), watch(rig.readSwr())];
  await bench.advance(1999);
  assert.equal(bench.closed, false);
  await bench.advance(1);
  assert.deepEqual([first.code, second.code, bench.closed], ['timeout', 'disconnected', true]);
});

test('unkeying does not wait for a slow reply, and that reply is not taken for its own', async () => {
  const { bench, rig } = connect({ '\\chk_vfo': '0\n' });
  const read = watch(rig.readDialHz());
  await settle();
  const unkey = watch(rig.setPtt(false));
  await bench.advance(150);
  assert.equal(bench.sentText().at(-1), 'T 0\n');
  for (const reply of ['7074000\nRPRT 0\n', '7074000\n']) {
    rig.receive(ascii(reply));
    await settle();
  }
  assert.deepEqual([unkey.settled, unkey.code, read.value], [true, undefined, 7074000]);
});

for (const [what, swrReply] of [
  ['never answered', ''],
  ['answered late', '2.500000\n'],
  ['given up by Hamlib', 'RPRT -5\n'],
]) {
  test(`an SWR reading that is ${what} keeps the connection, and is not taken for the next reply`, async () => {
    const { bench, rig } = connect({ '\\chk_vfo': '0\n' });
    const [swr, dial] = [watch(rig.readSwr()), watch(rig.readDialHz())];
    await bench.advance(3400);
    rig.receive(ascii(`${swrReply}7074000\n`));
    await settle();
    assert.deepEqual([swr.value, dial.value, bench.closed], [null, 7074000, false]);

    const asked = () => bench.sentText().filter(line => line === 'l SWR\n').length;
    for (let reading = 0; reading < 30; reading++) assert.equal(await rig.readSwr(), null);
    assert.equal(asked(), 1);
    watch(rig.readSwr());
    await settle();
    assert.equal(asked(), 2);
  });
}

test('an unkey behind an unanswered SWR reading gets its own reply', async () => {
  const { bench, rig } = connect({ '\\chk_vfo': '0\n', 'T 0': 'RPRT 0\n' });
  watch(rig.readSwr());
  await settle();
  const unkey = watch(rig.setPtt(false));
  await bench.advance(150);
  assert.deepEqual([unkey.settled, unkey.code], [true, undefined]);
});

test('fuzz: the client gives a sound value or a CatError for any reply', async () => {
  const word = fc.oneof(fc.constantFrom('RPRT ', '-', '0', '1', '.', '\n', '\r', 'USB', 'e9'), fc.string());
  const method = fc.constantFrom('readDialHz', 'readMode', 'readSplit', 'readPtt', 'readSwr');
  const property = fc.asyncProperty(method, fc.array(word), async (name, words) => {
    const { bench, rig } = connect({ '\\chk_vfo': '0\n' });
    const read = watch(rig[name]());
    await settle();
    rig.receive(ascii(words.join('')));
    await bench.advance(2000);
    assert.ok(read.settled && !Number.isNaN(read.value));
    assert.ok(!read.error || read.error instanceof CatError);
  });
  await fc.assert(property, { seed: 3, numRuns: 500 });
});

test('over the link, client and server agree, and a refusal keeps its meaning', async () => {
  const radio = { ...createSimulatedRig(), readSwr: async () => 2.5 };
  const rig = createLinkRig(line => answerRigctld(radio, line), createBench().startTimer);
  await rig.setDialHz(7047500);
  await rig.setMode('PKTLSB');
  await rig.setPtt(true);
  const reads = [rig.readDialHz(), rig.readMode(), rig.readPtt(), rig.readSplit(), rig.readSwr()];
  assert.deepEqual(await Promise.all(reads), [7047500, 'PKTLSB', true, false, 2.5]);
  radio.setDialHz = () => Promise.reject(new CatError('denied'));
  await assert.rejects(rig.setDialHz(14074000), { code: 'denied' });
});

function serve(overrides) {
  const peer = { text: '', hungUp: false, keyings: [] };
  const rig = { ...createSimulatedRig(), setPtt: async keyed => void peer.keyings.push(keyed), ...overrides };
  const session = createRigctldSession({ rig, write: text => (peer.text += text), hangUp: () => (peer.hungUp = true) });
  return { peer, session };
}

test('the server answers in order wherever TCP splits the requests', async () => {
  const requests = 'F 7074000.000000\r\nf\n\nF abc\nT 9\nM FOO 0\n+\\stream_caps\nl SWR\n\\get_lock_mode\nq\nf\n';
  for (let cut = 0; cut <= requests.length; cut++) {
    const { peer, session } = serve();
    session.receive(requests.slice(0, cut));
    session.receive(requests.slice(cut));
    await settle();
    const expected = 'RPRT 0\n7074000\nRPRT -1\nRPRT -1\nRPRT -1\nRPRT -11\nRPRT -11\n0\nRPRT 0\nRPRT 0\n';
    assert.deepEqual(peer, { text: expected, hungUp: true, keyings: [] });
  }
});

test('HTTP, a binary handshake or an endless line is hung up on, and keys nothing', async () => {
  const openings = [
    'POST / HTTP/1.1\r\nHost: x\r\n\r\n',
    'T 1 HTTP/1.1\r\n',
    '\x16\x03\x01\n',
    `POST /${'a'.repeat(300)}\n`,
  ];
  for (const opening of openings) {
    for (const pieces of [[`${opening}T 1\n`], [...`${opening}T 1\n`]]) {
      const { peer, session } = serve();
      pieces.forEach(session.receive);
      await settle();
      assert.deepEqual(peer, { text: '', hungUp: true, keyings: [] });
    }
  }
});

test('T 0 reaches the radio past a hung read, but never ahead of the T 1 before it', async () => {
  let finishRead;
  const { peer, session } = serve({ readDialHz: () => new Promise(resolve => (finishRead = resolve)) });
  session.receive('f\nT 0\n');
  assert.deepEqual(peer.keyings, [false]);
  session.receive('T 1\nT 0\n');
  finishRead(14074000);
  await settle();
  assert.deepEqual(peer.keyings, [false, true, false]);
  assert.equal(peer.text, '14074000\nRPRT 0\nRPRT 0\nRPRT 0\n');
});

test('fuzz: the server answers every line, and only a T command keys', async () => {
  const word = fc.oneof(fc.constantFrom('F', 'M', 'T', 'S', 'l', '1', '-1', 'constructor', '__proto__'), fc.string());
  const property = fc.asyncProperty(fc.array(word, { maxLength: 4 }), async words => {
    const rig = createSimulatedRig();
    const line = words.join(' ');
    assert.match(await answerRigctld(rig, line), /\n$/);
    assert.equal(await rig.readPtt(), /^\s*T\s+[123](\s|$)/.test(line));
  });
  await fc.assert(property, { seed: 4, numRuns: 2000 });
});

test('an SWR beyond any meter is high, and finite', async () => {
  assert.equal(await connect({ ...HAMLIB, 'l SWR': '1e999\n' }).rig.readSwr(), 99);
});
