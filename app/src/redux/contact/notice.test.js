import { goOnAir, onAir, until, wait } from '../../../test/onAir';
import { selectConnectionError, selectConnectionStatus } from '../connection/selectors';
import { demoPressed, receivePressed, stopPressed } from '../connection/slice';
import { selectIsVoice } from '../modem/selectors';
import { voiceChosen } from '../modem/slice';
import { haltPressed } from '../ptt/slice';
import { selectMoveProblem } from '../rig/selectors';
import { dialRequested } from '../rig/slice';
import { settingsChanged } from '../settings/slice';
import { cqPressed, messageEdited } from './slice';

test.each([
  ['the call', { callsign: 'VP2E/G9ZZA/P' }, [], settingsChanged({ callsign: 'G9ZZA' })],
  ['the text', {}, [messageEdited({ step: 'cq', text: 'FOURTEEN CHARS' })], messageEdited({ step: 'cq', text: null })],
])('"cannot be sent" goes when %s is mended, and does not come back as another', async (_, settings, before, mend) => {
  const app = await goOnAir({ settings });
  [...before, cqPressed()].forEach(app.dispatch);
  expect(app.notice()).toMatch(/callTooLong|doesNotFit/);
  app.dispatch(mend);
  expect(app.notice()).toBeNull();
  app.radio.split = true;
  await wait(2000);
  expect(app.notice()).toBeNull();
});

test('the reason that stopped TX gives way, once it is mended, to the word that TX is off', async () => {
  const app = await onAir();
  await until(14_000);
  app.radio.split = true;
  await wait(2000);
  expect([app.notice(), app.isArmed()]).toEqual(['split', false]);
  app.radio.split = false;
  await wait(2000);
  expect([app.notice(), app.isArmed()]).toEqual(['interrupted', false]);
});

test('that the dial cannot move is said only during that transmission', async () => {
  const app = await onAir();
  app.dispatch(dialRequested({ dialHz: 7_074_000 }));
  expect(app.select(selectMoveProblem)).toBe('transmitting');
  await until(14_000);
  expect(app.select(selectMoveProblem)).toBeNull();
  await until(34_000);
  expect([app.phase(), app.select(selectMoveProblem)]).toEqual(['onAir', null]);
});

test('a companion without its sound card is never said to be receiving', async () => {
  const app = await goOnAir();
  app.soundCard.isPlugged = false;
  await wait(4000);
  const seen = new Set();
  for (let tick = 0; tick < 300; tick++) {
    await wait(100);
    seen.add(`${app.select(selectConnectionStatus)} ${app.select(selectConnectionError)?.code}`);
  }
  expect([...seen].sort()).toEqual(['error audioStopped', 'reconnecting audioStopped']);
});

test('a LAN on which nothing arrives says so, with old decodes listed too, until something does', async () => {
  const app = await goOnAir();
  app.hear('CQ K0ZZB EN34');
  app.network.isCut = true;
  [stopPressed(), receivePressed()].forEach(app.dispatch);
  await wait(5000);
  expect(app.select(selectConnectionError)).toMatchObject({ code: 'nothing', params: { port: 5555 } });
  app.dispatch(cqPressed());
  expect(app.notice()).toBe('noStation');
  app.network.isCut = false;
  await wait(2000);
  expect([app.select(selectConnectionError), app.notice()]).toEqual([null, null]);
});

test('the demo turns Voice off, so that it can play its contact', async () => {
  const app = await goOnAir();
  [voiceChosen(true), demoPressed()].forEach(app.dispatch);
  await wait(100);
  expect(app.select(selectIsVoice)).toBe(false);
});

test('a fault in a saga stops TX with its reason, and what that saga held comes back', async () => {
  const app = await onAir();
  const { background, keepAwake, udp } = app.services;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fail = () => {
    throw new Error('broken');
  };
  jest.spyOn(app.services.haptics, 'alert').mockImplementationOnce(fail);
  app.hear('G9ZZA K0ZZB EN34');
  await wait(100);
  expect([app.radio.keyed, app.notice()]).toEqual([false, 'fault']);

  // The notification, and then NTP.
  app.dispatch(haltPressed());
  jest.spyOn(background, 'open').mockImplementationOnce(fail);
  [stopPressed(), receivePressed()].forEach(app.dispatch);
  await wait(3000);
  expect([keepAwake.on, background.notice.title]).toEqual([true, 'Receiving']);

  jest.spyOn(udp, 'open').mockImplementationOnce(fail);
  app.dispatch(settingsChanged({ ntpServer: '192.0.2.31' }));
  await wait(1500);
  app.dispatch(settingsChanged({ ntpServer: '192.0.2.32' }));
  await wait(3000);
  expect([logged.mock.calls.length, udp.sent.some(({ to }) => to.host === '192.0.2.32')]).toEqual([3, true]);
  logged.mockRestore();
});
