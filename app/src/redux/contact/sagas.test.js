import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { createFakeServices } from '../../../test/fakeServices';
import { goOnAir, T0, until, wait } from '../../../test/onAir';
import { receivePressed, stopPressed } from '../connection/slice';
import { selectSlots } from '../decodes/selectors';
import { modeChosen, txOffsetSet } from '../modem/slice';
import { haltPressed } from '../ptt/slice';
import { selectReceiverSettings } from '../receiver/selectors';
import { dialRequested, dialStated } from '../rig/slice';
import { settingsChanged } from '../settings/slice';
import { selectNextSlotMs } from './selectors';
import { cqPressed, enablePressed, messageEdited, parityChosen, stepPicked } from './slice';

/** Answers K0ZZB's CQ and stops in slot 3, with our R-report sent. */
async function exchangeReports(options) {
  const app = await goOnAir(options);
  app.tap('CQ K0ZZB EN34');
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB -05', { snrDb: -12 });
  await app.untilDecodesOf(3);
  app.expectSent(['K0ZZB G9ZZA IO91', 'K0ZZB G9ZZA R-12']);
  return app;
}

test.each(['lease', 'cat', 'vox'])('a tapped CQ becomes one log record, with PTT by %s', async ptt => {
  const app = await exchangeReports({ ptt });
  app.hear('G9ZZA K0ZZB RR73');
  await app.untilDecodesOf(7);
  app.expectSent(['K0ZZB G9ZZA IO91', 'K0ZZB G9ZZA R-12', 'K0ZZB G9ZZA 73']);
  expect(app.played.map(({ startMs }) => Math.round(startMs - T0))).toEqual([500, 30500, 60500]);
  expect(app.log()).toMatchObject([
    { call: 'K0ZZB', grid: 'EN34', mode: 'FT8', rstSent: '-12', rstRcvd: '-05', startMs: T0, endMs: T0 + 60000 },
  ]);
  expect(app.log()[0].freqHz).toBe(14_075_500);
  expect([app.isArmed(), app.radio.keyed, app.radio.keyings]).toEqual([false, false, ptt === 'vox' ? 0 : 3]);
});

test('with no reply the attempt is abandoned after five repeats, and PTT is off', async () => {
  const app = await goOnAir({ settings: { mode: 'FT2' } });
  app.tap('CQ K0ZZB EN34', { slotStartMs: T0 - 3750 });
  await app.untilDecodesOf(16);
  app.expectSent(Array(6).fill('K0ZZB G9ZZA IO91'));
  expect([app.attempt().state, app.isArmed(), app.radio.keyed]).toEqual(['abandoned', false, false]);
});

test('a tap 1.5 s into my slot sends in that slot, aligned to the slot clock', async () => {
  const app = await goOnAir();
  await until(1500);
  app.tap('CQ K0ZZB EN34', { slotStartMs: T0 - 15000 });
  await wait(100);
  expect(app.played).toMatchObject([{ startMs: T0 + 500 }]);
  expect(app.phase()).toBe('onAir');
});

test('a tap just after Halt still uses the running slot', async () => {
  const app = await goOnAir();
  app.dispatch(cqPressed());
  await until(1000);
  app.dispatch(haltPressed());
  await until(1500);
  app.tap('CQ K0ZZB EN34', { slotStartMs: T0 - 15000 });
  await wait(100);
  app.expectSent(['CQ G9ZZA IO91', 'K0ZZB G9ZZA IO91']);
});

test('a tap past the cut-off waits, says until when, and is then sent whole', async () => {
  const app = await goOnAir();
  await until(3200);
  app.tap('CQ K0ZZB EN34', { slotStartMs: T0 - 15000 });
  expect(selectNextSlotMs(app.state(), Date.now())).toBe(T0 + 30000);
  await until(31000);
  expect(app.played).toMatchObject([{ startMs: T0 + 30500 }]);
  expect(app.played[0].handedMs).toBeLessThan(T0 + 30300);
});

test('TX does not wait for the decoder, and an RR73 found just after I began repeating gets its 73 at once', async () => {
  const app = await exchangeReports();
  await until(60900);
  expect([app.played.length, app.phase()]).toEqual([3, 'onAir']);
  app.hear('G9ZZA K0ZZB RR73', { slotStartMs: T0 + 45000 });
  await app.untilDecodesOf(7);
  app.expectSent(['K0ZZB G9ZZA IO91', 'K0ZZB G9ZZA R-12', 'K0ZZB G9ZZA R-12', 'K0ZZB G9ZZA 73']);
  expect(app.played[3].startMs).toBe(T0 + 60500);
  expect(app.log()).toHaveLength(1);
});

test('an RR73 found too late for this slot is logged at once, and its 73 goes in my next', async () => {
  const app = await exchangeReports();
  await until(64000);
  app.hear('G9ZZA K0ZZB RR73', { slotStartMs: T0 + 45000 });
  await wait(0);
  expect(app.log()).toHaveLength(1);
  await app.untilDecodesOf(7);
  expect(app.played.slice(2).map(({ startMs }) => startMs - T0)).toEqual([60500, 90500]);
  expect(app.isArmed()).toBe(false);
});

test('a caller found late never cuts off my RR73', async () => {
  const app = await goOnAir();
  app.dispatch(cqPressed());
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB EN34');
  await app.untilDecodesOf(3);
  app.hear('G9ZZA K0ZZB R-08');
  await until(61000);
  app.hear('G9ZZA JA0ZZC PM95', { slotStartMs: T0 + 45000 });
  await app.untilDecodesOf(6);
  app.expectSent(['CQ G9ZZA IO91', 'K0ZZB G9ZZA -10', 'K0ZZB G9ZZA RR73', 'JA0ZZC G9ZZA -10']);
  expect(app.log()).toMatchObject([{ call: 'K0ZZB', rstSent: '-10', rstRcvd: '-08' }]);
});

test('halting and resuming keeps even slots; a tap moves RX and parity, and TX unless its offset is held', async () => {
  const app = await goOnAir({ settings: { holdTxOffset: true } });
  app.dispatch(txOffsetSet(1850));
  app.dispatch(parityChosen('even'));
  app.dispatch(cqPressed());
  await until(4000);
  app.dispatch(haltPressed());
  await until(14000);
  app.dispatch(enablePressed());
  await until(35000);
  app.dispatch(haltPressed());
  await app.untilDecodesOf(2);
  app.tap('CQ K0ZZB EN34');
  await until(46000);
  expect(app.played.map(({ startMs, offsetHz }) => [startMs - T0, offsetHz])).toEqual([
    [500, 1850],
    [30500, 1850],
    [45500, 1850],
  ]);
  expect(selectReceiverSettings(app.state()).hints).toEqual({ myCall: 'G9ZZA', dxCall: 'K0ZZB', rxHz: 600 });

  app.dispatch(settingsChanged({ holdTxOffset: false }));
  app.tap('CQ JA0ZZC PM95', { offsetHz: 3400 });
  expect([app.state().modem.rxOffsetHz, app.state().settings.values.txOffsetHz]).toEqual([3000, 3000]);
});

test('after a 10 s loss of the link the reports are kept, nothing is sent, and one tap resumes', async () => {
  const app = await exchangeReports();
  await until(64000);
  app.network.isCut = true;
  await wait(1000);
  expect([app.radio.keyed, app.isArmed(), app.phase(), app.notice()]).toEqual([false, false, null, 'linkLost']);
  await wait(9000);
  app.network.isCut = false;
  await app.untilDecodesOf(7);
  expect([app.state().connection.conn, app.played.length]).toEqual(['receiving', 3]);
  expect(app.attempt()).toMatchObject({ dxCall: 'K0ZZB', sentDb: -12, rcvdDb: -5 });

  app.dispatch(enablePressed());
  await app.untilDecodesOf(8);
  expect([app.played.length, app.phase()]).toEqual([4, 'onAir']);
  await app.untilDecodesOf(9);
  app.hear('G9ZZA K0ZZB RR73');
  await wait(0);
  expect(app.log()).toMatchObject([{ call: 'K0ZZB', rstSent: '-12', rstRcvd: '-05' }]);
});

test('a partner who asks again after Stop and Receive is not logged a second time', async () => {
  const app = await goOnAir();
  app.dispatch(cqPressed());
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB EN34');
  await app.untilDecodesOf(3);
  app.hear('G9ZZA K0ZZB R-08');
  await app.untilDecodesOf(4);
  app.dispatch(stopPressed());
  await wait(1000);
  expect(app.attempt()).toBeNull();
  app.dispatch(receivePressed());
  await app.untilDecodesOf(5);
  app.tap('G9ZZA K0ZZB R-08');
  await app.untilDecodesOf(7);
  app.expectSent(['CQ G9ZZA IO91', 'K0ZZB G9ZZA -10', 'K0ZZB G9ZZA RR73', 'K0ZZB G9ZZA RR73']);
  expect(app.log()).toHaveLength(1);
});

test.each([
  [
    'I was told to move the dial by hand',
    { ptt: 'vox' },
    [dialStated(14_074_000), dialRequested({ dialHz: 7_074_000, mode: 'FT8' })],
  ],
  ['CAT was disconnected', { ptt: 'cat' }, [settingsChanged({ catKind: 'none' })]],
])('TX waits for the band to be named after %s', async (_, options, actions) => {
  const app = await goOnAir(options);
  actions.forEach(app.dispatch);
  await wait(100);
  app.tap('G9ZZA K0ZZB -05');
  await app.untilDecodesOf(1);
  expect([app.played, app.notice()]).toEqual([[], 'noDial']);
});

test('a failure to key is an error and not a used repeat', async () => {
  const app = await goOnAir();
  app.radio.refusesToKey = true;
  app.tap('CQ K0ZZB EN34');
  const phases = new Set();
  while (Date.now() < T0 + 4000) phases.add((await wait(20), app.phase()));
  expect(phases.has('onAir')).toBe(false);
  expect([app.notice(), app.isArmed(), app.attempt().sends]).toEqual(['keyFailed', false, 0]);
});

test('a contact does not follow me to another mode, and a decode from there is not called', async () => {
  const app = await exchangeReports();
  const old = app.decode('CQ JA0ZZC PM95');
  app.dispatch(modeChosen('FT4'));
  expect([app.isArmed(), app.attempt(), app.notice()]).toEqual([false, null, 'moved']);
  await wait(2000);
  app.tap(old.text, old);
  expect([app.isArmed(), app.notice()]).toEqual([false, 'heardOn']);
});

test('a contact on a simulated band stays out of the log, even if it completes after the link has gone', async () => {
  const app = await exchangeReports({ live: false });
  const rr73 = app.decode('G9ZZA K0ZZB RR73');
  app.network.isCut = true;
  await wait(4000);
  app.hear(rr73.text, rr73);
  await wait(0);
  expect([app.log().length, app.state().log.unconfirmed.length]).toEqual([0, 1]);
});

test("a contact that completes after the link has gone is logged with the antenna's locator", async () => {
  const app = await goOnAir({ grid: 'JO62QM' });
  app.tap('G9ZZA K0ZZB -05');
  await app.untilDecodesOf(1);
  const rr73 = app.decode('G9ZZA K0ZZB RR73');
  app.network.isCut = true;
  await wait(4000);
  app.hear(rr73.text, rr73);
  await wait(0);
  expect(app.log()).toMatchObject([{ myGrid: 'JO62QM' }]);
});

test('a made-up station is not taken for a real one when a live band takes over within its slot', async () => {
  const { payload } = encodeMessage('CQ K0ZZB EN34');
  const openEngine = async onEvent => ({
    ...(await createFakeServices().openEngine()),
    async decode({ jobId }) {
      onEvent({ jobId, payload, snrDb: 0, dtSec: 0, offsetHz: 600 });
      return { cut: false, elapsedMs: 0 };
    },
  });
  const app = await goOnAir({ live: false, wholeAudio: true, services: { openEngine } });
  await until(10000);
  app.startStation({ isLive: true });
  await until(31000);
  const demoIn = startMs => selectSlots(app.state()).find(slot => slot.startMs === T0 + startMs).decodes[0].demo;
  expect([demoIn(0), demoIn(15000)]).toEqual([true, false]);
});

test("I send the antenna's locator, my own wording, and the message I pick", async () => {
  const app = await goOnAir({ grid: 'JO62QM' });
  app.dispatch(cqPressed());
  await app.untilDecodesOf(1);
  app.dispatch(messageEdited({ step: 'cq', text: 'cq dx g9zza jo62' }));
  await app.untilDecodesOf(3);
  app.tap('CQ K0ZZB EN34');
  app.dispatch(stepPicked('report'));
  await app.untilDecodesOf(4);
  app.expectSent(['CQ G9ZZA JO62', 'CQ DX G9ZZA JO62', 'K0ZZB G9ZZA -10']);
});

test('the phone vibrates once for each station that calls me, and ticks on keying and unkeying', async () => {
  const app = await goOnAir();
  for (const text of ['CQ K0ZZB EN34', 'G9ZZA K0ZZB EN34', 'G9ZZA K0ZZB -03', 'G9ZZA JA0ZZC PM95']) app.hear(text);
  expect([app.services.haptics.played, app.isArmed()]).toEqual([['alert', 'alert'], false]);
  app.dispatch(cqPressed());
  await until(14000);
  expect(app.services.haptics.played.slice(2)).toEqual(['tick', 'tick']);
});
