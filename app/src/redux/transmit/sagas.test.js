import { createFakeServices } from '../../../test/fakeServices';
import { goOnAir, isOff, onAir, until, wait } from '../../../test/onAir';
import { stopPressed } from '../connection/slice';
import { cqPressed, enablePressed, operatorTouched } from '../contact/slice';
import { voiceChosen } from '../modem/slice';
import { selectTransmission } from '../ptt/selectors';
import { haltPressed } from '../ptt/slice';
import { selectSwr } from '../rig/selectors';
import { settingsChanged } from '../settings/slice';
import { selectLockoutSwr } from './selectors';
import { swrAcknowledged, tunePressed } from './slice';

describe.each(['lease', 'cat'])('with PTT by %s', ptt => {
  test('Halt drops PTT at once, ends the attempt, and nothing follows', async () => {
    const app = await goOnAir({ ptt });
    app.tap('CQ K0ZZB EN34');
    await until(4000);
    expect(app.radio.keyed).toBe(true);
    app.dispatch(haltPressed());
    await wait(50);
    expect([isOff(app), app.attempt().state]).toEqual([true, 'abandoned']);
    await app.untilDecodesOf(1);
    app.hear('G9ZZA K0ZZB -05');
    await app.untilDecodesOf(4);
    expect(app.radio.keyings).toBe(1);
  });

  test('Halt at any moment around keying leaves the radio off', async () => {
    const app = await goOnAir({ ptt, settings: { mode: 'FT2' } });
    for (let turn = 0; turn < 14; turn++) {
      app.dispatch(cqPressed());
      await until(7500 * turn - 200 + 25 * turn);
      app.dispatch(haltPressed());
      await until(7500 * turn + 1000);
      expect(isOff(app)).toBe(true);
    }
    expect(app.radio.keyings).toBeGreaterThan(0);
  });

  test('losing the link drops PTT within 1 s, and nothing is sent after reconnecting', async () => {
    const app = await onAir({ ptt });
    app.network.isCut = true;
    await wait(1000);
    expect([isOff(app), app.notice()]).toEqual([true, 'linkLost']);
    app.network.isCut = false;
    await app.untilDecodesOf(4);
    expect([app.state().connection.conn, app.radio.keyings]).toEqual(['receiving', 1]);
  });

  test('a link that is lost between transmissions is named as the cause', async () => {
    const app = await onAir({ ptt });
    await until(14000);
    app.network.isCut = true;
    await wait(5000);
    expect([isOff(app), app.notice()]).toEqual([true, 'linkLost']);
  });

  test('losing Wi-Fi drops PTT without waiting for the link to time out', async () => {
    const app = await onAir({ ptt });
    app.services.network.set({ online: false, localIp: null });
    await wait(50);
    expect([isOff(app), app.notice()]).toEqual([true, 'linkLost']);
  });

  test('Stop unkeys, and leaves no timer behind', async () => {
    const app = await onAir({ ptt });
    app.dispatch(stopPressed());
    await wait(100);
    expect(isOff(app)).toBe(true);
    await wait(5000);
    expect(jest.getTimerCount()).toBe(2); // The station's own.
  });

  test('a fault in the transmit sagas unkeys the radio at once, and TX works again afterwards', async () => {
    const app = await goOnAir({ ptt });
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(app.services.haptics, 'tick').mockImplementationOnce(() => {
      throw new Error('no vibrator');
    });
    app.dispatch(cqPressed());
    await until(500);
    logged.mockRestore();
    expect([app.radio.keyings, isOff(app)]).toEqual([1, true]);
    await wait(2000);
    app.dispatch(tunePressed());
    await wait(500);
    expect(app.radio.keyed).toBe(true);
  });

  test('a companion that was started again finds TX off', async () => {
    const app = await goOnAir({ ptt });
    app.dispatch(cqPressed());
    await until(20000);
    app.startStation();
    await until(34000);
    expect([isOff(app), app.notice(), app.radio.keyings]).toEqual([true, 'linkLost', 1]);
  });

  test('a turn of the dial disarms, also in mid-transmission', async () => {
    const app = await onAir({ ptt });
    await app.radio.setDialHz(14_075_000);
    await wait(1500);
    expect([isOff(app), app.notice()]).toEqual([true, 'moved']);
  });

  test('SWR 4:1 stops TX and locks it out until acknowledged', async () => {
    const app = await onAir({ ptt });
    expect(selectSwr(app.state())).toBeNull();
    app.radio.swr = 4;
    await wait(1000);
    expect([isOff(app), selectLockoutSwr(app.state())]).toEqual([true, 4]);
    app.radio.swr = 1.2;
    for (const press of [enablePressed, tunePressed]) app.dispatch(press());
    await until(35000);
    expect([app.radio.keyings, app.notice()]).toEqual([1, 'swr']);
    app.dispatch(swrAcknowledged());
    expect([app.isArmed(), app.notice()]).toEqual([false, null]);
    app.dispatch(enablePressed());
    await until(64000);
    expect(app.radio.keyed).toBe(true);
  });

  test('Tune sends a steady tone that ends by itself, by Halt, by a second press, or with the link', async () => {
    const app = await goOnAir({ ptt });
    const endings = [
      () => wait(19000),
      () => app.dispatch(haltPressed()),
      () => app.dispatch(tunePressed()),
      () => (app.network.isCut = true),
    ];
    for (const end of endings) {
      app.dispatch(tunePressed());
      await wait(500);
      expect(app.radio.keyed).toBe(true);
      await end();
      await wait(1000);
      expect(isOff(app)).toBe(true);
    }
    expect(app.played[0]).toMatchObject({ offsetHz: 1500, gain: expect.closeTo(0.1) });
  });
});

test('Tune takes over from a CQ, and gives a tuner 5 s at a high SWR', async () => {
  const app = await onAir();
  app.dispatch(tunePressed());
  await wait(200);
  app.radio.swr = 6;
  await wait(4000);
  expect([selectTransmission(app.state()).kind, app.isArmed(), app.radio.keyed]).toEqual(['tune', false, true]);
  await wait(2000);
  expect([isOff(app), selectLockoutSwr(app.state())]).toEqual([true, 6]);
});

test('with VOX the app says that no radio has confirmed the transmission', async () => {
  const app = await onAir({ ptt: 'vox' });
  expect(selectTransmission(app.state()).vox).toBe(true);
});

test('the watchdog ends TX six minutes after the last touch, whatever is heard meanwhile', async () => {
  const app = await goOnAir();
  app.dispatch(cqPressed());
  await wait(60_000);
  app.dispatch(operatorTouched());
  await wait(300_000);
  app.hear('G9ZZA K0ZZB EN34');
  await wait(59_000);
  expect(app.isArmed()).toBe(true);
  await wait(1500);
  expect([isOff(app), app.notice()]).toEqual([true, 'watchdog']);
});

test('no overdue transmission fires when the phone wakes', async () => {
  const app = await goOnAir();
  app.dispatch(cqPressed());
  await wait(500);
  jest.setSystemTime(Date.now() + 20 * 60_000 + 3000);
  await wait(40_000);
  expect([app.radio.keyings, app.isArmed()]).toEqual([0, false]);
});

test.each([
  ['iOS disarms', false],
  ['Android goes on', true],
])('in the background %s', async (_, keepsRunning) => {
  const app = await onAir({ services: { background: { ...createFakeServices().background, keepsRunning } } });
  app.services.appState.set('background');
  await wait(100);
  expect([app.radio.keyed, app.isArmed()]).toEqual([keepsRunning, keepsRunning]);
});

test.each([
  ['choosing voice', voiceChosen(true)],
  ['changing my call', settingsChanged({ callsign: 'G9ZZB' })],
])('%s stops the sequencer', async (_, action) => {
  const app = await goOnAir();
  app.dispatch(cqPressed());
  app.dispatch(action);
  await until(4000);
  expect([app.isArmed(), app.radio.keyings]).toEqual([false, 0]);
});
