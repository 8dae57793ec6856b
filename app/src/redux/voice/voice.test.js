import { goOnAir, wait } from '../../../test/onAir';
import { cqPressed } from '../contact/slice';
import { voiceChosen } from '../modem/slice';
import { haltPressed } from '../ptt/slice';
import { dialRequested } from '../rig/slice';
import { selectVoice } from './selectors';
import { microphoneSettingsPressed, talkPressed, talkReleased } from './slice';

async function startInVoice(microphoneState = { status: 'granted' }, dialHz = 14_250_000) {
  const app = await goOnAir();
  const microphone = Object.assign(app.services.microphone, microphoneState);
  app.dispatch(voiceChosen(true));
  app.dispatch(dialRequested({ dialHz }));
  await wait(500);
  async function hold() {
    app.dispatch(talkPressed());
    await wait(300);
  }
  return { app, radio: app.radio, microphone, hold };
}

test('holding keys the radio and streams the microphone; letting go closes it at once and stores nothing', async () => {
  const { app, radio, microphone, hold } = await startInVoice();
  const stored = new Map(app.services.storage.data);
  expect(microphone.isOpen).toBe(false);
  await hold();
  microphone.speak(new Int16Array(480).fill(1234));
  await wait(100);
  expect([radio.keyed, app.spoken]).toEqual([true, Array(480).fill(1234)]);
  app.dispatch(talkReleased());
  expect(microphone.isOpen).toBe(false);
  await wait(600);
  expect([radio.keyed, app.services.storage.data]).toEqual([false, stored]);
});

test('the hold that asks for permission does not key, and the next one does', async () => {
  const { app, radio, microphone, hold } = await startInVoice({ status: 'undetermined' });
  expect(microphone.status).toBe('undetermined');
  await hold();
  expect([microphone.status, microphone.isOpen, radio.keyed]).toEqual(['granted', false, false]);
  app.dispatch(talkReleased());
  await hold();
  expect(radio.keyed).toBe(true);
});

test('a denied microphone keys nothing, and is noticed once it is allowed in the settings', async () => {
  const { app, radio, microphone, hold } = await startInVoice({ answer: 'denied' });
  await hold();
  expect([radio.keyed, app.select(selectVoice).microphone]).toEqual([false, 'denied']);
  app.dispatch(microphoneSettingsPressed());
  expect(app.services.links.opened).toEqual(['settings']);
  app.services.appState.set('background');
  microphone.status = 'granted';
  app.services.appState.set('active');
  await wait(500);
  expect([radio.keyed, app.select(selectVoice).microphone]).toEqual([false, 'granted']);
});

test('a tap that is over before the permission is known keys nothing', async () => {
  const { app, radio } = await startInVoice();
  app.dispatch(talkPressed());
  app.dispatch(talkReleased());
  await wait(1000);
  expect(radio.keyings).toBe(0);
});

test.each([
  ['the app leaves the screen', app => app.services.appState.set('background')],
  ['Halt TX is pressed', app => app.dispatch(haltPressed())],
  ['the link is cut', app => (app.network.isCut = true)],
  ['digital is chosen', app => app.dispatch(voiceChosen(false))],
])('with the finger still down, it lets go for good when %s', async (_, interrupt) => {
  const { app, radio, microphone, hold } = await startInVoice();
  await hold();
  await interrupt(app);
  await wait(1000);
  expect(radio.keyed).toBe(false);
  await wait(3000);
  app.network.isCut = false;
  app.services.appState.set('active');
  await wait(10_000);
  expect([radio.keyed, microphone.isOpen]).toEqual([false, false]);
});

test('a refused hold opens no microphone', async () => {
  const { radio, microphone, hold } = await startInVoice(undefined, 14_349_000);
  await hold();
  expect([radio.keyed, microphone.isOpen]).toEqual([false, false]);
});

test('a microphone that fails unkeys and says so', async () => {
  const open = ({ onClose }) => (setTimeout(onClose, 100, new Error('busy')), { close() {} });
  const { app, radio, hold } = await startInVoice({ status: 'granted', open });
  await hold();
  await wait(500);
  expect([radio.keyed, app.select(selectVoice).microphoneFailed]).toEqual([false, true]);
});

test('holding again straight after an over keys again', async () => {
  const { app, radio, hold } = await startInVoice();
  await hold();
  app.dispatch(talkReleased());
  await hold();
  await wait(1000);
  expect(radio.keyed).toBe(true);
});

test('voice stops the sequencer and sets the sideband, and digital sets USB-data again', async () => {
  const app = await goOnAir();
  const { radio } = app;
  app.dispatch(dialRequested({ dialHz: 7_074_000 }));
  await wait(500);
  app.dispatch(cqPressed());
  expect(app.isArmed()).toBe(true);
  app.dispatch(voiceChosen(true));
  await wait(1000);
  expect([app.isArmed(), radio.keyed, await radio.readMode()]).toEqual([false, false, 'PKTLSB']);
  app.dispatch(voiceChosen(false));
  await wait(500);
  expect(await radio.readMode()).toBe('PKTUSB');
});

test('received audio is played in voice only and not while talking, through a speaker that stays open', async () => {
  const { app, hold } = await startInVoice();
  const { speaker } = app.services;
  const reopen = jest.spyOn(speaker, 'open');
  async function chunksInASecond() {
    speaker.played.length = 0;
    await wait(1000);
    return speaker.played.length;
  }
  expect(await chunksInASecond()).toBe(4);
  await hold();
  expect([await chunksInASecond(), speaker.isOpen]).toEqual([0, true]);
  app.dispatch(talkReleased());
  await wait(1000);
  expect([await chunksInASecond(), reopen.mock.calls]).toEqual([4, []]);
  app.dispatch(voiceChosen(false));
  expect([await chunksInASecond(), speaker.isOpen]).toEqual([0, false]);
});
