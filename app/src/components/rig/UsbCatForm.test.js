import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../redux/settings/i18n';
import { UsbCatForm } from './UsbCatForm';

const DEVICE = { id: 'cable', vendorId: 0x10c4, productId: 0xea60, portIndex: 0, portCount: 1 };
const TWO_PORTS = [0, 1].map(portIndex => ({
  id: `port${portIndex}`,
  vendorId: 0x1a86,
  productId: 0x55d2,
  portIndex,
  portCount: 2,
}));

async function show(usbRadioId, devices = [DEVICE], usbDeviceId = null) {
  const onConnect = jest.fn();
  const saved = { usbDeviceId, usbRadioId, usbBaud: null, usbCivAddress: null };
  await render(
    <I18nextProvider i18n={createI18n()}>
      <UsbCatForm saved={saved} devices={devices} onRefresh={() => {}} onConnect={onConnect} />
    </I18nextProvider>,
  );
  return { onConnect, connect: () => screen.getByRole('button', { name: 'Connect' }) };
}

test("an Icom is offered at its factory address, which can be changed but not to the controller's", async () => {
  const { onConnect, connect } = await show('ic7300');
  expect(screen.getByLabelText('USB device: CP210x (10C4:EA60)')).toBeTruthy();
  await fireEvent.changeText(screen.getByDisplayValue('94'), 'E0');
  expect(connect()).toBeDisabled();
  await fireEvent.changeText(screen.getByDisplayValue('E0'), '7a');
  await fireEvent.press(connect());
  expect(onConnect).toHaveBeenCalledWith({
    usbDeviceId: 'cable',
    usbRadioId: 'ic7300',
    usbBaud: null,
    usbCivAddress: 0x7a,
  });
});

test.each([
  ['x6100', null, 2],
  ['ft991a', null, 1],
  ['ft991a', 'port1', 2],
])('of two ports, %s with the saved port %s is offered number %i', async (radioId, savedId, number) => {
  const { onConnect, connect } = await show(radioId, TWO_PORTS, savedId);
  expect(screen.getByLabelText(`USB device: Port ${number} · CH342 (1A86:55D2)`)).toBeTruthy();
  await fireEvent.press(connect());
  expect(onConnect.mock.calls[0][0].usbDeviceId).toBe(`port${number - 1}`);
});

test.each(['ic718', 'other'])('%s is not supported over USB', async radioId => {
  const { connect } = await show(radioId);
  expect(screen.getByText('Radio not supported over USB')).toBeTruthy();
  expect(connect()).toBeDisabled();
});

test('with nothing plugged in it says what to do', async () => {
  const { connect } = await show('ft991a', []);
  expect(screen.getByText(/OTG cable/)).toBeTruthy();
  expect(connect()).toBeDisabled();
});
