import { goOnAir, isOff, onAir, T0, until, wait } from '../../../test/onAir';
import { demoPressed, stopPressed } from '../connection/slice';
import { cqPressed } from '../contact/slice';
import { unkeyConfirmed } from '../ptt/slice';

const MINUTE_MS = 60_000;
const SLOT_MS = 15_000;
/** The test's station ticks and sends audio for ever. */
const STATION_TIMERS = 2;

const gapsOf = app => app.state().decodes.slots.filter(slot => slot.gapEndMs);

test('behind a locked screen receiving goes on, and Stop in the notification ends sockets, timers and itself', async () => {
  const app = await goOnAir({ wholeAudio: true });
  const { appState, background, keepAwake, udp, tcp } = app.services;
  expect(background.notice).toMatchObject({ title: 'Receiving', text: 'FT8 · 14.074 MHz', stopLabel: 'Stop' });
  expect(keepAwake.on).toBe(true);

  appState.set('background');
  await wait(2 * MINUTE_MS);
  expect([app.state().connection.conn, gapsOf(app)]).toEqual(['receiving', []]);
  expect(app.state().decodes.lastEnd.slotStartMs).toBeGreaterThan(Date.now() - 2 * SLOT_MS);

  background.press('stop');
  await wait(3000);
  expect([app.state().connection.conn, background.notice, keepAwake.on]).toEqual(['idle', null, false]);
  expect([udp.sockets.size, tcp.peers.size, jest.getTimerCount()]).toEqual([0, 0, STATION_TIMERS]);
});

test('the notification shows TX, and its Halt TX unkeys the radio without ending reception', async () => {
  const app = await goOnAir();
  const { appState, background } = app.services;
  app.dispatch(cqPressed());
  appState.set('background');
  await wait(0);
  expect(background.notice.title).toBe('TX armed');
  await until(2000);
  expect([background.notice.title, app.radio.keyed]).toEqual(['TX', true]);

  background.press('halt');
  await wait(300);
  expect([background.notice.title, app.radio.keyed, app.isArmed()]).toEqual(['Receiving', false, false]);
});

describe.each([
  ['Stop', app => app.services.background.press('stop')],
  ['Demo', app => app.dispatch(demoPressed())],
])('with its own CAT cut in TX, after %s', (_, leave) => {
  const WARNING = { title: 'TX, stopping', text: 'The radio may still be transmitting. Check it now.' };

  async function strandRadio() {
    const app = await onAir({ ptt: 'cat' });
    const { background, keepAwake } = app.services;
    // Android would not let the service start again from behind a locked screen.
    const reopen = jest.spyOn(background, 'open');
    app.cat.isCut = true;
    leave(app);
    await wait(MINUTE_MS);
    expect([app.radio.keyed, keepAwake.on, reopen.mock.calls]).toEqual([true, true, []]);
    expect(background.notice).toMatchObject(WARNING);
    app.dispatch(stopPressed());
    await wait(2000);
    expect(background.notice).toMatchObject(WARNING);
    return app;
  }

  test('the service and its warning stay until the radio is unkeyed', async () => {
    const app = await strandRadio();
    app.cat.isCut = false;
    await wait(5000);
    expect([isOff(app), app.services.background.notice, app.services.keepAwake.on]).toEqual([true, null, false]);
  });

  test('they also go when the operator says that it is off', async () => {
    const app = await strandRadio();
    app.dispatch(unkeyConfirmed());
    expect([app.services.background.notice, app.services.keepAwake.on]).toEqual([null, false]);
  });
});

test.each([-2000, -900, -700, -300])(
  'frozen for 20 minutes, %i ms before its turn, the app sends nothing on waking and shows the gap',
  async frozenAtMs => {
    const app = await goOnAir({ wholeAudio: true });
    await until(20_000);
    app.dispatch(cqPressed());
    const turnMs = app.state().contact.sequencer.parity === 'even' ? 30_000 : 45_000;
    await until(turnMs + frozenAtMs);
    // No timer fires meanwhile, and the monotonic clock stands still, as in a sleeping phone.
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
    await wait(MINUTE_MS);

    expect([app.radio.keyings, app.isArmed()]).toEqual([0, false]);
    const gaps = gapsOf(app);
    expect(gaps.at(-1).startMs).toBeLessThanOrEqual(T0 + turnMs);
    expect(Math.abs(gaps[0].gapEndMs - (T0 + turnMs + 20 * MINUTE_MS))).toBeLessThanOrEqual(SLOT_MS);
  },
);

test('the demo keeps the screen on but shows no notification', async () => {
  const app = await goOnAir();
  app.dispatch(demoPressed());
  await wait(0);
  expect([app.services.keepAwake.on, app.services.background.notice]).toEqual([true, null]);
  app.dispatch(stopPressed());
  await wait(0);
  expect(app.services.keepAwake.on).toBe(false);
});
