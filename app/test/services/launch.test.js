// The phone's entry point, over the stand-ins and without the globals that Hermes lacks.
import { startPhone } from './platforms';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

beforeAll(() => {
  for (const name of ['TextDecoder', 'structuredClone', 'crypto', 'WebAssembly']) globalThis[name] = undefined;
  delete Intl.PluralRules;
});

test('the app starts, every tab opens, and Setup lists the phone’s addresses', async () => {
  const phone = await startPhone();
  phone.device.addresses = ['192.0.2.10', '198.51.100.1'];
  const values = { firstStartDone: true, callsign: 'K1ABC', locator: 'FN42' };
  await phone.services.storage.set('settings', JSON.stringify({ version: 1, values }));
  const { AppRegistry } = require('react-native');
  const { createElement } = require('react');
  const { fireEvent, render } = require('@testing-library/react-native/pure');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[, getRoot]] = register.mock.calls;

  const view = await render(createElement(getRoot()));
  const tabs = await view.findAllByRole('tab', {}, { timeout: 20_000 });
  expect(tabs).toHaveLength(5);
  for (const tab of tabs) await fireEvent.press(tab);
  await view.findByText('192.0.2.10\n198.51.100.1', {}, { timeout: 20_000 });
  await view.unmount();
  await phone.stop();
}, 300_000);
