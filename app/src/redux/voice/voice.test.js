import { createFakeServices } from '../../../test/fakeServices';
import { pass } from '../../../test/startApp';
import { createRadio, startReceiving } from '../rig/fixtures/shack';
import { selectTxEnabled } from '../transmit/selectors';
import { cqPressed, haltPressed } from '../transmit/slice';
import { selectVoice } from './selectors';
import { microphoneSettingsPressed, talkPressed, talkReleased, voiceChosen } from './slice';

async function startInVoice(microphoneState = { status: 'granted' }, panel = { dialHz: 14_250_000 }) {
  const services = createFakeServices();
  const microphone = Object.assign(services.microphone, microphoneState);
  const radio = createRadio(panel);
  const app = await startReceiving({ radio, services });
  await app.dispatch(voiceChosen(true));
  async function hold() {
    await app.dispatch(talkPressed());
    await pass(300);
  }
  return { app, radio, microphone, hold };
}

test('holding keys the radio and streams the microphone; letting go closes it at once and stores nothing', async () => {
  const { app, radio, microphone, hold } = await startInVoice();
  const stored = new Map(app.services.storage.data);
  expect(microphone.isOpen).toBe(false);
  await hold();
  microphone.speak(new Int16Array(480).fill(1234));
  await pass(100);
  expect([radio.keyed, app.shack.voice]).toEqual([true, Array(480).fill(1234)]);
  await app.dispatch(talkReleased());
  expect(microphone.isOpen).toBe(false);
  await pass(600);
  expect([radio.keyed, app.services.storage.data]).toEqual([false, stored]);
});

test('the hold that asks for permission does not key, and the next one does', async () => {
  const { app, radio, microphone, hold } = await startInVoice({ status: 'undetermined' });
  expect(microphone.status).toBe('undetermined');
  await hold();
  expect([microphone.status, microphone.isOpen, radio.keyed]).toEqual(['granted', false, false]);
  await app.dispatch(talkReleased());
  await hold();
  expect(radio.keyed).toBe(true);
});

test('a denied microphone keys nothing, and is noticed once it is allowed in the settings', async () => {
  const { app, radio, microphone, hold } = await startInVoice({ answer: 'denied' });
  await hold();
  expect([radio.keyed, app.select(selectVoice).microphone]).toEqual([false, 'denied']);
  await app.dispatch(microphoneSettingsPressed());
  expect(app.services.links.opened).toEqual(['settings']);
  app.services.appState.set('background');
  microphone.status = 'granted';
  app.services.appState.set('active');
  await pass(500);
  expect([radio.keyed, app.select(selectVoice).microphone]).toEqual([false, 'granted']);
});

test('a tap that is over before the permission is known keys nothing', async () => {
  const { app, radio } = await startInVoice();
  const setPtt = jest.spyOn(radio.rig, 'setPtt');
  app.store.dispatch(talkPressed());
  app.store.dispatch(talkReleased());
  await pass(1000);
  expect(setPtt).not.toHaveBeenCalledWith(true);
});

test.each([
  ['the app leaves the screen', app => app.services.appState.set('background')],
  ['Halt TX is pressed', app => app.dispatch(haltPressed())],
  ['the link is cut', app => (app.shack.cutOff = true)],
  ['digital is chosen', app => app.dispatch(voiceChosen(false))],
])('with the finger still down, it lets go for good when %s', async (_, interrupt) => {
  const { app, radio, microphone, hold } = await startInVoice();
  await hold();
  await interrupt(app);
  await pass(1000);
  expect(radio.keyed).toBe(false);
  await pass(3000);
  app.shack.cutOff = false;
  app.services.appState.set('active');
  await pass(10_000);
  expect([radio.keyed, microphone.isOpen]).toEqual([false, false]);
});

test('a refused hold opens no microphone', async () => {
  const { radio, microphone, hold } = await startInVoice(undefined, { dialHz: 14_349_000 });
  await hold();
  expect([radio.keyed, microphone.isOpen]).toEqual([false, false]);
});

test('a microphone that fails unkeys and says so', async () => {
  const open = ({ onClose }) => (setTimeout(onClose, 100, new Error('busy')), { close() {} });
  const { app, radio, hold } = await startInVoice({ status: 'granted', open });
  await hold();
  await pass(500);
  expect([radio.keyed, app.select(selectVoice).microphoneFailed]).toEqual([false, true]);
});

test('holding again straight after an over keys again', async () => {
  const { app, radio, hold } = await startInVoice();
  await hold();
  await app.dispatch(talkReleased());
  await hold();
  await pass(1000);
  expect(radio.keyed).toBe(true);
});

test('voice stops the sequencer and sets the sideband, and digital sets USB-data again', async () => {
  const radio = createRadio({ dialHz: 7_074_000 });
  const app = await startReceiving({ radio });
  await app.dispatch(cqPressed());
  await app.dispatch(voiceChosen(true));
  await pass(1000);
  expect([app.select(selectTxEnabled), radio.keyed, radio.mode]).toEqual([false, false, 'PKTLSB']);
  await app.dispatch(voiceChosen(false));
  expect(radio.mode).toBe('PKTUSB');
});

test('received audio is played in voice only, and not while talking', async () => {
  const { app, hold } = await startInVoice();
  const { speaker } = app.services;
  await pass(400);
  expect(speaker.played).toHaveLength(10);
  await hold();
  expect(speaker.isOpen).toBe(false);
  await app.dispatch(talkReleased());
  await pass(1000);
  expect(speaker.isOpen).toBe(true);
  await app.dispatch(voiceChosen(false));
  expect(speaker.isOpen).toBe(false);
});
