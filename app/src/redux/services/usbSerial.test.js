import { NativeModules, Platform } from 'react-native';

const CODEC = { deviceId: 1, vendorId: 0x0d8c, productId: 0x0012, portCount: 0 };
const CH342 = { deviceId: 2, vendorId: 0x1a86, productId: 0x55d2, portCount: 2 };

const native = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({}),
  list: async () => [CODEC, CH342],
  tryRequestPermission: async () => 1,
  open: jest.fn(),
  close: async () => {},
};
Platform.OS = 'android';
NativeModules.UsbSerialportForAndroid = native;
const { usbSerial } = require('./usbSerial.android');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function open(options) {
  const onOpen = jest.fn();
  const stream = usbSerial.open({ baudRate: 19200, onOpen, onData() {}, onClose() {}, ...options });
  return { ...stream, onOpen, portAndDtr: () => native.open.mock.calls.at(-1).slice(-2) };
}

test('each port of a device is offered, the first under the id that was stored for the whole device', async () => {
  expect((await usbSerial.list()).map(({ id }) => id)).toEqual(['1a86:55d2:0', '1a86:55d2:0:1', 'd8c:12:0']);
  const stream = open({ deviceId: '1a86:55d2:0:1' });
  await jest.advanceTimersByTimeAsync(0);
  expect([stream.portAndDtr(), stream.onOpen.mock.calls.length]).toEqual([[1, false], 1]);
  stream.close();
});

test('DTR is raised on request, and the radio is given time to restart', async () => {
  const stream = open({ deviceId: '1a86:55d2:0', dtr: true });
  await jest.advanceTimersByTimeAsync(2499);
  expect([stream.portAndDtr(), stream.onOpen.mock.calls.length]).toEqual([[0, true], 0]);
  await jest.advanceTimersByTimeAsync(1);
  expect(stream.onOpen).toHaveBeenCalledTimes(1);
  stream.close();
});
