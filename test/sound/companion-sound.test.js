// A sound card that waits for the CPU runs dry, so this file has a folder of its own and runs with no other beside it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { levelDbOf } from '../../core/link/pcm.js';
import { encodeMessage } from '../../core/messages/index.js';
import { MODES } from '../../core/modes.js';
import { payloadToTones } from '../../core/protocol/tones.js';
import { synthesize } from '../../core/protocol/waveform.js';
import { startCompanion } from '../support/companion.js';
import { decodeWithJt9 } from '../support/jt9.js';
import { startLinkApp } from '../support/linkApp.js';
import { startSoundCard } from '../support/pulse.js';
import { startDummyRig } from '../support/rigctld.js';
import { startUdpProxy } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

const MESSAGE = 'K0ZZB G9ZZA IO91';
/** The PC's clock need not be right, so the phone's is set apart from it. */
const PHONE_AHEAD_MS = 1234;

async function startStation(t, conditions = {}) {
  const card = await startSoundCard(t);
  const recording = await card.record();
  const rig = await startDummyRig();
  const app = await startLinkApp(t, { now: () => Date.now() + PHONE_AHEAD_MS });
  const proxy = await startUdpProxy(t, { appPort: app.port, ...conditions });
  const args = ['--phone', proxy.address, '--input', 'Rig RX', '--output', 'Rig TX', '--rigctld', rig.address];
  const companion = await startCompanion(t, args, { env: card.env });
  t.after(rig.close);
  await app.ready();
  return {
    card,
    rig,
    app,
    companion,
    heard: (fromMs, toMs) => recording.between(fromMs - PHONE_AHEAD_MS, toMs - PHONE_AHEAD_MS),
  };
}

const phoneNow = () => Date.now() + PHONE_AHEAD_MS;
const signalOf = (mode, startMs) => ({
  mode,
  startMs,
  tones: payloadToTones(encodeMessage(MESSAGE).payload, mode),
  offsetHz: 1500,
  gain: 0.25,
});

/** How late `signal` is in `audio`, which begins at `fromMs`: the peak of their cross-correlation within 250 ms. */
function latenessMs(audio, fromMs, signal) {
  const wanted = synthesize({ ...signal, rateHz: 12000 });
  const expected = Math.round((signal.startMs - fromMs) * 12);
  const first = wanted.length - 20_000;
  let best = { sum: 0, lag: NaN };
  for (let lag = -3000; lag <= 3000; lag++) {
    let sum = 0;
    for (let at = first; at < wanted.length; at++) sum += wanted[at] * audio[at + expected + lag];
    if (Math.abs(sum) > best.sum) best = { sum: Math.abs(sum), lag };
  }
  return best.lag / 12;
}

/** The app's received audio, placed by its capture times. */
function receivedBy(app, fromMs, toMs) {
  const chunks = app.events.filter(event => event.type === 'audio').map(event => event.chunk);
  const anchor = chunks.find(chunk => chunk.captureMs >= fromMs);
  const audio = new Int16Array((toMs - fromMs) * 12);
  for (const { streamId, firstSample, samples } of chunks) {
    const at = Math.round((anchor.captureMs - fromMs) * 12) + firstSample - anchor.firstSample;
    if (streamId === anchor.streamId && at >= 0 && at + samples.length <= audio.length) audio.set(samples, at);
  }
  return audio;
}

for (const mode of ['FT8', 'FT4']) {
  test(`jt9 decodes the ${mode} that the companion played, on time over a 300 ms round trip with jitter`, async t => {
    const { app, heard } = await startStation(t, { delayMs: 130, jitterMs: 40 });
    const { slotMs, txStartMs } = MODES[mode];
    // jt9 cannot tell where the slot really was, so there is no need to wait for the UTC grid.
    await sleep(2000);
    const slotStartMs = phoneNow() + 400;
    const signal = signalOf(mode, slotStartMs + txStartMs);
    app.client.transmit(signal);
    const audio = await heard(slotStartMs, slotStartMs + slotMs);
    assert.equal((await app.next('ptt', event => !event.on)).reason, 'done');

    const playedMs = latenessMs(audio, slotStartMs, signal);
    const returnedMs = latenessMs(receivedBy(app, slotStartMs, slotStartMs + slotMs), slotStartMs, signal);
    t.diagnostic(`played ${playedMs.toFixed(0)} ms late; as received by the app, ${returnedMs.toFixed(0)} ms late`);
    assert.ok(Math.abs(playedMs) <= 50, `${playedMs} ms`);
    assert.ok(Math.abs(returnedMs - playedMs) <= 50, `${returnedMs} ms`);
    assert.deepEqual(await decodeWithJt9(mode, audio), [MESSAGE]);
  });
}

test('a late start drops only what is past, and Halt silences the sound card', async t => {
  const { app, heard } = await startStation(t);
  const fromMs = phoneNow();
  const signal = signalOf('FT2', fromMs - 500);
  app.client.transmit(signal);
  const lateMs = latenessMs(await heard(fromMs - 500, fromMs + 2500), fromMs - 500, signal);
  assert.ok(Math.abs(lateMs) <= 50, `${lateMs} ms`);

  app.client.tune({ offsetHz: 1000, gain: 0.1 });
  const tunedMs = phoneNow();
  assert.equal(levelDbOf(await heard(tunedMs + 800, tunedMs + 1000)), -23);
  app.client.halt();
  await app.next('ptt', event => event.reason === 'halted');
  assert.equal(levelDbOf(await heard(phoneNow() + 300, phoneNow() + 500)), -99);
});

test('a message that is replaced in mid-signal is decoded as the new one, with the radio keyed throughout', async t => {
  const { app, rig, heard } = await startStation(t);
  const slotStartMs = phoneNow();
  const signal = signalOf('FT4', slotStartMs + MODES.FT4.txStartMs);
  app.client.transmit({ ...signal, tones: payloadToTones(encodeMessage('CQ G9ZZA IO91').payload, 'FT4') });
  await sleep(1000);
  app.client.transmit(signal);
  for (let look = 0; look < 10; look++) assert.ok(await rig.isKeyed());
  const audio = await heard(slotStartMs, slotStartMs + MODES.FT4.slotMs);
  assert.ok(Math.abs(latenessMs(audio, slotStartMs, signal)) <= 50);
  assert.deepEqual(await decodeWithJt9('FT4', audio), [MESSAGE]);
});

test('voice reaches the sound card over a link with jitter', async t => {
  const { app, heard } = await startStation(t, { delayMs: 30, jitterMs: 50 });
  app.client.startVoice({ gain: 0.5 });
  await app.next('ptt');
  const startMs = phoneNow();
  for (let piece = 0; piece < 50; piece++) {
    await sleep(startMs + 40 * piece - phoneNow());
    app.client.pushVoice(Int16Array.from({ length: 480 }, (_, at) => 6554 * Math.sin((2 * Math.PI * at) / 24)));
  }
  app.client.endVoice();
  assert.equal((await app.next('ptt')).reason, 'done');
  const levelDb = levelDbOf(await heard(startMs + 700, startMs + 1900));
  assert.ok(levelDb <= -23 && levelDb >= -24, `${levelDb} dB`);
});

test('an unplugged sound card unkeys the radio, and the station works again once it is back', async t => {
  const { card, rig, app, companion } = await startStation(t);
  app.client.tune({ offsetHz: 1000, gain: 0.1 });
  await app.next('ptt');
  await sleep(500);
  await card.unplug();
  await app.next('txFailed');
  assert.equal((await app.next('lost')).code, 'audioStopped');
  assert.equal(await rig.isKeyed(), false);
  await waitFor(() => /Sound input: .* Still trying/.test(companion.output()));

  await card.plugIn();
  const recording = await card.record();
  await waitFor(() => /Sound input: working again/.test(companion.output()));
  app.kill();
  const reconnected = await startLinkApp(t, { port: app.port });
  await reconnected.ready();
  reconnected.client.tune({ offsetHz: 1000, gain: 0.1 });
  await reconnected.next('ptt');
  assert.equal(levelDbOf(await recording.between(Date.now() + 800, Date.now() + 1000)), -23);
});

/** Holds up every thread of the working process, as a computer that has too much to do would. */
async function stall(companion, stallMs) {
  const pid = companion.workerPid();
  process.kill(pid, 'SIGSTOP');
  await sleep(stallMs);
  process.kill(pid, 'SIGCONT');
}

/** The weakest 10 ms of a steady signal, which shows any hole. */
const weakestDb = audio =>
  Math.min(
    ...Array.from({ length: audio.length / 120 }, (_, at) => levelDbOf(audio.subarray(120 * at, 120 * at + 120))),
  );

test('stalls of 65 and 300 ms leave no hole in what is played or what is received', async t => {
  const { app, companion, heard } = await startStation(t);
  await sleep(1000);
  const signal = signalOf('FT4', phoneNow() + 500);
  app.client.transmit(signal);
  await sleep(1000);
  for (const stallMs of [65, 300, 300]) {
    await stall(companion, stallMs);
    await sleep(700);
  }
  assert.equal((await app.next('ptt', event => !event.on)).reason, 'done');

  const [fromMs, toMs] = [signal.startMs - 500, signal.startMs + 5600];
  const played = await heard(fromMs, toMs);
  await app.next('audio', ({ chunk }) => chunk.captureMs > toMs);
  for (const [way, audio] of Object.entries({ played, received: receivedBy(app, fromMs, toMs) })) {
    const lateMs = latenessMs(audio, fromMs, signal);
    t.diagnostic(`${way} ${lateMs.toFixed(0)} ms late`);
    assert.ok(Math.abs(lateMs) <= 50, `${way} ${lateMs} ms late`);
    assert.equal(weakestDb(audio.subarray(12 * 700, 12 * 5300)), -15);
  }
  assert.doesNotMatch(companion.output(), /Sound (in|out)put/);
});

test('a stall that outlasts the buffers is reported as overload, and audio goes on at once', async t => {
  const { app, companion } = await startStation(t);
  await stall(companion, 1300);
  const resumedMs = phoneNow();
  await waitFor(() => /overloaded: the companion stood still for \d\.\d s/.test(companion.output()));
  const { chunk } = await app.next('audio', event => event.chunk.captureMs > resumedMs);
  assert.ok(chunk.captureMs - resumedMs < 1000, `${chunk.captureMs - resumedMs} ms`);
  assert.doesNotMatch(companion.output(), /Sound (in|out)put/);
});
