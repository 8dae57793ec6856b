import { startApp } from '../../../test/startApp';
import { settingsChanged } from '../settings/slice';
import { catConnectPressed } from './slice';

test.each([
  ['trusdx', true],
  ['ic7300', false],
])('over USB-OTG, %s is opened with DTR high: %s', async (usbRadioId, isHigh) => {
  const app = await startApp();
  const open = jest.spyOn(app.services.usbSerial, 'open');
  await app.dispatch(settingsChanged({ catKind: 'usb', usbDeviceId: 'cable', usbRadioId }));
  await app.dispatch(catConnectPressed());
  expect(Boolean(open.mock.calls[0][0].dtr)).toBe(isHigh);
});
