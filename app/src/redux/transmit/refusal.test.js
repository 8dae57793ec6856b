import en from '../../../assets/locales/en.json';
import { goOnAir, until, wait } from '../../../test/onAir';
import { linkOpened, stopPressed } from '../connection/slice';
import { cqPressed, enablePressed, messageEdited } from '../contact/slice';
import { txOffsetSet, voiceChosen } from '../modem/slice';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { selectTxRefusal } from './refusal';
import { tunePressed, txRequested } from './slice';

const withClockOff = (state, offsetMs) => ({ ...state, clock: { ...state.clock, offsetMs } });

/** For each reason: how the station is set up, and what then happens. */
const REASONS = {
  listenOnly: [{}, app => app.dispatch(linkOpened({ role: 'listen', source: app.state().connection.source }))],
  noCallsign: [{ settings: { callsign: '' } }],
  notReceiving: [{}, app => app.dispatch(stopPressed())],
  catLost: [{ ptt: 'cat' }, app => (app.cat.isCut = true)],
  wrongMode: [{}, app => app.radio.setMode('FM')],
  split: [{}, app => (app.radio.split = true)],
  outOfBand: [{}, app => app.radio.setDialHz(14_349_000)],
  timeoutTimer: [{ ptt: 'cat', settings: { timeoutTimerConfirmed: false } }],
  heldBy: [
    {},
    app => {
      const rig = app.station.attach({ send() {} }).join({ id: 'other', role: 'full', call: 'DL0ZZE' });
      setInterval(() => rig.setDialHz(14_074_000), 500);
    },
  ],
};

test.each(Object.keys(REASONS))('%s refuses Enable TX, CQ, a tap, Tune and a direct request', async code => {
  const [options, happen] = REASONS[code];
  const app = await goOnAir(options);
  await happen?.(app);
  await until(1000);
  const request = txRequested({
    kind: 'digital',
    text: 'CQ G9ZZA IO91',
    step: 'cq',
    dxCall: null,
    offsetHz: 1500,
    slotStartMs: Date.now() - 1000,
  });
  const presses = [enablePressed(), cqPressed(), tunePressed(), request].map(action => () => app.dispatch(action));
  for (const press of [...presses, () => app.tap('CQ K0ZZB EN34', { offsetHz: 1500 })]) {
    press();
    await wait(100);
    expect([app.notice(), app.isArmed(), app.phase()]).toEqual([code, false, null]);
  }
  await until(35000);
  expect([app.radio.keyings, app.played]).toEqual([0, []]);
  expect(en.transmit.error[code] ?? en.transmit[code]).toBeDefined();
});

test('a clock off by more than 2 s either way refuses TX, and one that never synced does not', async () => {
  const state = (await goOnAir()).state();
  expect(state.clock.lastSyncMs).toBeNull();
  const clock = seconds => ({ code: 'clock', params: { seconds } });
  expect([0, 2000, -2000, 3000, -2140].map(ms => selectTxRefusal(withClockOff(state, ms)))).toEqual([
    null,
    null,
    null,
    clock(3),
    clock(2.1),
  ]);
});

test('the top of the signal counts for the band edge, and moving there while armed disarms', async () => {
  const app = await goOnAir();
  await app.radio.setDialHz(14_348_000);
  await wait(1500);
  app.dispatch(txOffsetSet(1950));
  app.dispatch(cqPressed());
  expect(app.isArmed()).toBe(true);
  app.dispatch(txOffsetSet(1951));
  expect([app.isArmed(), app.notice()]).toEqual([false, 'outOfBand']);
});

test('a call of more than 11 characters is refused, never shortened', async () => {
  const app = await goOnAir({ settings: { callsign: 'VP2E/G9ZZA/P' } });
  app.tap('CQ OH0/K0ZZB');
  expect([app.isArmed(), app.notice(), app.attempt().dxCall]).toEqual([false, 'callTooLong', 'OH0/K0ZZB']);
});

test('a message that would not arrive as typed is refused, and blocks no other', async () => {
  const app = await goOnAir();
  app.dispatch(messageEdited({ step: 'cq', text: 'FOURTEEN CHARS' }));
  app.dispatch(cqPressed());
  expect([app.isArmed(), app.notice()]).toEqual([false, 'doesNotFit']);
  app.tap('CQ K0ZZB EN34');
  expect([app.isArmed(), app.notice()]).toEqual([true, null]);
});

test('digital TX is refused while voice is chosen, and the reason goes with its cause', async () => {
  const app = await goOnAir();
  app.dispatch(voiceChosen(true));
  app.dispatch(cqPressed());
  expect(app.notice()).toBe('voiceChosen');
  app.dispatch(voiceChosen(false));
  await wait(2000);
  expect([app.notice(), app.isArmed()]).toEqual([null, false]);
});

test('nobody is asked about the time-out timer under a lease', async () => {
  expect(selectTxRefusal((await goOnAir({ settings: { timeoutTimerConfirmed: false } })).state())).toBeNull();
});

test('a station that was tapped before the word on the time-out timer is called on Resume, and not before', async () => {
  const app = await goOnAir({ ptt: 'cat', settings: { timeoutTimerConfirmed: false } });
  app.tap('CQ K0ZZB EN34');
  await wait(100);
  app.dispatch(settingsChanged({ timeoutTimerConfirmed: true }));
  await wait(100);
  expect([app.notice(), app.isArmed()]).toEqual([null, false]);
  app.dispatch(enablePressed());
  await until(14000);
  app.expectSent(['K0ZZB G9ZZA IO91']);
});

test('the word on the time-out timer holds for one radio', async () => {
  const app = await goOnAir({ ptt: 'cat' });
  app.dispatch(settingsChanged({ catHost: selectSettings(app.state()).catHost }));
  expect(selectTxRefusal(app.state())).toBeNull();
  app.dispatch(settingsChanged({ catHost: '192.0.2.99' }));
  expect(selectSettings(app.state()).timeoutTimerConfirmed).toBe(false);
});
