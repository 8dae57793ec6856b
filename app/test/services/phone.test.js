// The services that only a phone has in this form. Their browser twins are in test/browser/desktop-services.test.js.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { Platform } from 'react-native';
import { waitFor } from '../../../test/support/waitFor';
import { startPhone } from './platforms';

const ignore = () => {};
const describeOn = (os, define) => Platform.OS === os && describe(`on ${os} alone`, define);
let phone, services, device;
beforeEach(async () => ({ services, device } = phone = await startPhone()), 120_000);
const opened = [];
afterEach(() => (opened.splice(0).forEach(thing => thing.close()), phone.stop()));

const nextNetwork = () => new Promise(resolve => services.network.subscribe(resolve));
async function changeNetwork(type, addresses) {
  await new Promise(setImmediate);
  device.addresses = addresses;
  device.emit('netInfo.networkStatusDidChange', { type, isConnected: type !== 'none', details: {} });
  return nextNetwork();
}

/** A socket of the app's, and a peer that has learned its port from a first datagram. */
async function openWithPeer() {
  const peer = createSocket('udp4').bind(0, '127.0.0.1');
  await once(peer, 'listening');
  const [heard, address] = [[], { host: '127.0.0.1', port: peer.address().port }];
  const socket = services.udp.open({ onMessage: bytes => heard.push(...bytes), onClose: error => heard.push(error) });
  opened.push(socket, peer);
  socket.send(Uint8Array.of(0), address);
  const [, from] = await once(peer, 'message');
  return { socket, heard, peer, address, port: from.port };
}

describe('on either phone', () => {
  test('the microphone is asked for once, and a refusal is remembered', async () => {
    device.allows = false;
    expect([await services.microphone.permission(), device.prompts]).toEqual(['undetermined', []]);
    expect(await services.microphone.requestPermission()).toBe('denied');
    expect(await services.microphone.permission()).toBe('denied');
    device.granted.add(device.prompts[0]); // In the system's settings.
    expect(await services.microphone.permission()).toBe('granted');
  });

  test('the microphone and a CAT connection do not take each other’s data', async () => {
    const server = createServer(peer => peer.pipe(peer)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const [replies, chunks] = [[], []];
    const cat = services.tcp.open({
      host: '127.0.0.1',
      port: server.address().port,
      onData: bytes => replies.push(...bytes),
      onClose: ignore,
    });
    const microphone = services.microphone.open({ rateHz: 12000, onSamples: samples => chunks.push([...samples]) });
    device.emit('data', Buffer.from(Int16Array.of(-32768, 1, 32767).buffer).toString('base64'));
    cat.write(Uint8Array.of(102, 10));
    await waitFor(() => replies.length === 2);
    expect(device).toMatchObject({ isRecording: true, microphoneOptions: { sampleRate: 12000, channels: 1 } });
    microphone.close();
    device.emit('data', 'AAAA');
    expect([chunks, device.isRecording]).toEqual([[[-32768, 1, 32767]], false]);
    cat.close();
    await once(server.close(), 'close');
  });

  test.each([
    ['gives nothing', ''],
    ['falls silent', 'AAA='],
  ])('a microphone that %s is reported and let go', async (_, chunk) => {
    const error = await new Promise(onClose => {
      services.microphone.open({ rateHz: 12000, onSamples: ignore, onClose });
      device.emit('data', chunk);
    });
    expect([error.code, device.isRecording]).toEqual(['failed', false]);
  });

  test('an export reaches the share sheet as UTF-8, and dismissing the sheet is no failure', async () => {
    await services.files.share({ name: 'log.adi', mimeType: 'text/plain', parts: ['an older, longer export'] });
    await services.files.share({ name: 'log.adi', mimeType: 'text/plain', parts: ['Jürgen ', '東京'] });
    expect(device.shared).toEqual({ name: 'log.adi', mimeType: 'text/plain', text: 'Jürgen 東京' });
    await services.files.clear();
    await services.files.clear();
    expect(existsSync(`${device.cacheFolder}/export`)).toBe(false);
  });

  test.each([5, 0, undefined])(
    'a picked file whose stated size is %s is read in pieces, then its copy goes',
    async size => {
      expect(await services.files.pick()).toBeNull();
      device.toPick = { name: 'wsjtx.adi', size, bytes: Uint8Array.of(0, 200, 255, 3, 4) };
      const file = await services.files.pick();
      expect([file.name, file.sizeBytes, Boolean(device.copyPath)]).toEqual(['wsjtx.adi', 5, !size]);
      const pieces = await Promise.all([0, 3, 5].map(offset => file.read(offset, 3)));
      expect(pieces.map(piece => [...piece])).toEqual([[0, 200, 255], [3, 4], []]);
      file.close();
      await waitFor(() => !existsSync(device.copyPath));
    },
  );

  test('the network is followed without a request to anyone', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request may be made'));
    await waitFor(() => services.network.current().localIp === '192.0.2.10');
    expect(await changeNetwork('cellular', [])).toEqual({ online: true, localIp: null, otherIps: [] });
    expect(await changeNetwork('none', [])).toEqual({ online: false, localIp: null, otherIps: [] });
    expect(fetch).not.toHaveBeenCalled();
    fetch.mockRestore();
  });

  test('Wi-Fi without internet and the phone’s own hotspot give their addresses, with mobile data or without', async () => {
    await changeNetwork('cellular', []);
    device.addresses = ['169.254.7.7', '198.51.100.1', '192.0.2.10']; // The system does not announce these.
    expect(await nextNetwork()).toEqual({
      online: true,
      localIp: '198.51.100.1',
      otherIps: ['192.0.2.10', '169.254.7.7'],
    });
    expect(await changeNetwork('none', ['198.51.100.1'])).toMatchObject({ online: true, localIp: '198.51.100.1' });
  });

  test('a send that the system never answers ends in time, and the socket then works again', async () => {
    const { socket, heard, peer, address } = await openWithPeer();
    device.losesSends = true;
    expect(await socket.send(Uint8Array.of(1), address)).toMatchObject({ code: 'timeout' });
    device.losesSends = false;
    peer.on('message', (data, from) => peer.send(data, from.port, from.address));
    expect(await socket.send(Uint8Array.of(2), address)).toBeNull();
    await waitFor(() => heard.length);
    expect(heard).toEqual([2]);
  });

  test('the screen lock and orientation are set again for a new window', () => {
    services.keepAwake.set(true);
    services.orientation.lock('landscape');
    device.setAppState('inactive');
    expect(services.appState.current()).toBe('background');
    device.setAppState('active');
    services.keepAwake.set(false);
    services.orientation.lock('auto');
    expect(device.calls).toEqual(['screen on', 'lock 5', 'screen on', 'lock 5', 'screen free', 'unlock']);
  });

  test('haptics, languages and the settings link reach the system', async () => {
    services.haptics.tick();
    services.haptics.alert();
    await services.links.openSettings();
    expect(device.calls).toEqual(['haptic impactLight', 'haptic notificationWarning', 'openSettings']);
    expect(services.languages()).toEqual(['de-AT', 'zh-Hant-TW']);
  });
});

describeOn('ios', () => {
  test('a socket that was taken away during suspension hears on the same port after the return', async () => {
    const { heard, peer, port } = await openWithPeer();
    device.setAppState('background');
    device.killUdp();
    device.setAppState('active');
    await waitFor(() => (peer.send(Uint8Array.of(7), port, '127.0.0.1'), heard.length));
    expect(heard[0]).toBe(7);
  });

  test('there is no USB serial and no background receive', async () => {
    const error = await new Promise(onClose => services.usbSerial.open({ onClose }));
    expect([error.code, services.usbSerial.supported, services.background.keepsRunning]).toEqual([
      'unsupported',
      false,
      false,
    ]);
  });
});

describeOn('android', () => {
  const NOTICE = { title: 'Receiving', text: 'FT8', stopLabel: 'Stop', haltLabel: 'Halt TX', channelName: 'Receiving' };
  const CP2102 = { vendorId: 0x10c4, productId: 0xea60 };
  const openUsb = handlers =>
    services.usbSerial.open({ deviceId: '10c4:ea60:0', baudRate: 19200, onData: ignore, ...handlers });

  test('a refused local network ends LAN receive with that cause, and is not asked for again', async () => {
    device.allows = false;
    for (let attempt = 0; attempt < 2; attempt++) {
      const error = await new Promise(onClose => services.udp.open({ port: 5555, onMessage: ignore, onClose }));
      expect(error.code).toBe('permissionDenied');
    }
    expect(device.prompts).toEqual(['android.permission.ACCESS_LOCAL_NETWORK']);
  });

  test('the first Receive shows its two prompts one after the other', async () => {
    const notification = services.background.open(NOTICE, ignore);
    const socket = services.udp.open({ onMessage: ignore });
    await waitFor(() => device.granted.size === 2);
    socket.close();
    notification.close();
  });

  test('the foreground service holds its locks and its task until it is closed, and its buttons work', async () => {
    const { AppRegistry } = require('react-native');
    const pressed = [];
    const notification = services.background.open(NOTICE, button => pressed.push(button));
    notification.update({ ...NOTICE, title: 'TX' });
    await waitFor(() => device.notification?.title === 'TX');
    const { asForegroundService, foregroundServiceTypes, actions } = device.notification.android;
    expect([asForegroundService, foregroundServiceTypes, device.isLocked]).toEqual([true, [16], true]);

    AppRegistry.startHeadlessTask(1, 'app.notifee.foreground-service-headless-task', {});
    const press = ({ pressAction }) => ({ type: 2, detail: { pressAction } });
    device.emit('app.notifee.notification-event', press(actions[0]));
    AppRegistry.startHeadlessTask(2, 'app.notifee.notification-event', press(actions[1]));
    await waitFor(() => device.calls.includes('task ended 2'));
    expect([pressed, device.calls.includes('task ended 1')]).toEqual([['halt', 'stop'], false]);

    notification.close();
    await waitFor(() => device.calls.includes('task ended 1'));
    expect([device.notification, device.isLocked]).toEqual([null, false]);
  });

  test('a USB radio is found again after replugging, and an unplugged one ends its stream', async () => {
    device.usb = [{ deviceId: 1002, ...CP2102 }];
    const listed = await services.usbSerial.list();
    const radio = (device.usb[0] = { deviceId: 1007, ...CP2102 });
    expect(await services.usbSerial.list()).toEqual(listed);

    const [received, onClose] = [[], jest.fn()];
    const port = openUsb({ stopBits: 2, onData: bytes => received.push(...bytes), onClose });
    port.write(Uint8Array.of(0xfe, 0xfe, 0x03));
    await waitFor(() => radio.written);
    device.emit('usbSerialPortDataReceived', { deviceId: 1007, data: 'FE0AFD' });
    expect([radio.settings, radio.written, received]).toEqual([
      [19200, 8, 2, 0, 0, false],
      'fefe03',
      [0xfe, 0x0a, 0xfd],
    ]);

    device.usb = [];
    port.write(Uint8Array.of(0));
    await waitFor(() => onClose.mock.calls.length);
    expect(onClose.mock.calls).toMatchObject([[{ code: 'failed' }]]);
  });

  test.each([
    ['notFound', [], true],
    ['unsupported', [{ deviceId: 1, ...CP2102, noDriver: true }], true],
    ['permissionDenied', [{ deviceId: 1, ...CP2102 }], false],
  ])('opening a USB radio can end with %s', async (code, usb, allows) => {
    Object.assign(device, { usb, allows });
    expect(await new Promise(onClose => openUsb({ onClose }))).toMatchObject({ code });
  });
});
