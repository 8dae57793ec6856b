import { createInTurn } from 'hamdigi-core/inTurn.js';
import { createFakeServices } from '../../../test/fakeServices';
import { pass, startApp } from '../../../test/startApp';
import { selectIsSessionOpen, selectNetwork } from '../connection/selectors';
import { receivePressed } from '../connection/slice';
import { selectMode } from '../modem/selectors';
import { modeChosen } from '../modem/slice';
import { selectHasUnsaved } from '../data/selectors';
import { chooseLanguage } from './i18n';
import { selectSettings, selectSettingsLoaded, selectSettingsProblem } from './selectors';
import { clearDataConfirmed, settingsChanged } from './slice';

test('settings and the mode survive a restart', async () => {
  const first = await startApp({ settings: { callsign: 'G9ZZA', orientation: 'landscape' } });
  await first.dispatch(modeChosen('FT4'));
  first.stop();

  const second = await startApp({ services: createFakeServices({ storage: first.services.storage }) });
  expect(second.select(selectSettings).callsign).toBe('G9ZZA');
  expect(second.select(selectMode)).toBe('FT4');
  expect(second.services.orientation.lockedTo).toBe('landscape');
});

test('version 1 of the stored settings opens, and what it lacks takes the default', async () => {
  const services = createFakeServices();
  services.storage.data.set('settings', '{"version":1,"values":{"callsign":"G9ZZA","lanPort":6000}}');
  const app = await startApp({ services });
  expect(app.select(selectSettings)).toMatchObject({ callsign: 'G9ZZA', lanPort: 6000, pskReportEnabled: false });
});

test.each(['{"version":1,"val', '{"version":2,"values":{}}', 'null'])(
  'unreadable settings %s are kept and reported',
  async text => {
    const services = createFakeServices();
    services.storage.data.set('settings', text);
    const app = await startApp({ services });
    await app.dispatch(settingsChanged({ callsign: 'G9ZZA' }));
    expect(app.select(selectSettingsProblem)).toBe('unreadable');
    expect([...services.storage.data.values()]).toContain(text);
  },
);

test('a failed read is tried again rather than replaced by defaults', async () => {
  const services = createFakeServices();
  services.storage.data.set('settings', '{"version":1,"values":{"callsign":"G9ZZA"}}');
  jest.spyOn(services.storage, 'get').mockRejectedValueOnce(new Error('busy'));
  const app = await startApp({ services });
  expect(app.select(selectSettingsLoaded)).toBe(false);
  await pass(1000);
  expect(app.select(selectSettings).callsign).toBe('G9ZZA');
  expect(app.select(selectSettingsProblem)).toBeNull();
});

test('a failed save is shown until one succeeds', async () => {
  const app = await startApp();
  app.services.storage.writeError = 'storageFull';
  await app.dispatch(settingsChanged({ callsign: 'G9ZZA' }));
  expect(app.select(selectSettingsProblem)).toBe('notSaved');

  app.services.storage.writeError = null;
  await app.dispatch(settingsChanged({ locator: 'IO91' }));
  expect(app.select(selectSettingsProblem)).toBeNull();
  expect(app.services.storage.data.get('settings')).toContain('G9ZZA');
});

test('Clear all data stops receiving and wipes the profile, the storage and the keychain', async () => {
  const app = await startApp({ settings: { firstStartDone: true, callsign: 'G9ZZA' } });
  app.services.secrets.data.set('relayPassword', 'secret');
  await app.dispatch(receivePressed());
  await app.dispatch(clearDataConfirmed());
  await pass(1000);

  expect(app.select(selectIsSessionOpen)).toBe(false);
  expect(app.select(selectSettings)).toMatchObject({ firstStartDone: false, callsign: '' });
  expect(app.select(selectNetwork).localIp).not.toBeNull();
  expect([app.services.storage.data.size, app.services.secrets.data.size, app.services.udp.sockets.size]).toEqual([
    0, 0, 0,
  ]);
});

test('a Clear all data that fails says so, and settings are still saved afterwards', async () => {
  const app = await startApp({ settings: { callsign: 'G9ZZA' } });
  const { secrets, storage } = app.services;
  secrets.writeError = 'failed';
  await app.dispatch(clearDataConfirmed());
  await app.dispatch(settingsChanged({ locator: 'IO91' }));
  expect(app.select(selectSettingsProblem)).toBe('notCleared');
  expect(JSON.parse(storage.data.get('settings')).values).toMatchObject({ callsign: 'G9ZZA', locator: 'IO91' });
});

test('a change that is still waiting to be saved does not outlive Clear all data', async () => {
  const app = await startApp();
  const { storage, time } = app.services;
  const inTurn = createInTurn();
  for (const method of ['set', 'clear']) {
    const run = storage[method];
    storage[method] = (...args) => inTurn(() => time.sleep(50).then(() => run(...args)));
  }
  await app.dispatch(settingsChanged({ callsign: 'G9ZZA' }));
  await app.dispatch(settingsChanged({ locator: 'IO91' }));
  await app.dispatch(clearDataConfirmed());
  await pass(1000);
  expect([...storage.data]).toEqual([]);
  await app.dispatch(settingsChanged({ callsign: 'K0ZZB' }));
  await pass(1000);
  expect(storage.data.get('settings')).toContain('K0ZZB');
});

test.each([
  [['sv-SE', 'en-GB'], 'en'],
  [['ar-EG'], 'en'],
  [['constructor'], 'en'],
  [[], 'en'],
  [['de-AT', 'en-GB'], 'de'],
  [['sv-SE', 'nl-BE', 'fr-BE'], 'nl'],
  [['fr_CA'], 'fr'],
  [['es-419'], 'es'],
  [['it-CH'], 'it'],
  [['pt-BR'], 'pt'],
  [['pt-PT'], 'pt'],
  [['pl'], 'pl'],
  [['ru-KZ'], 'ru'],
  [['uk-UA', 'ru-UA'], 'uk'],
  [['TR-tr'], 'tr'],
  [['ja-JP'], 'ja'],
  [['ko-Kore-KR'], 'ko'],
  [['zh'], 'zh-Hans'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh_TW'], 'zh-Hant'],
  [['zh-Hant'], 'zh-Hant'],
])('the device languages %j give %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});

test('settings that a full disk refused are saved once there is room, with no further change', async () => {
  const app = await startApp();
  app.services.storage.writeError = 'storageFull';
  await app.dispatch(settingsChanged({ callsign: 'G9ZZA' }));
  expect([app.select(selectSettingsProblem), app.select(selectHasUnsaved)]).toEqual(['notSaved', true]);
  app.services.storage.writeError = null;
  await pass(5000);
  expect([app.select(selectSettingsProblem), app.select(selectHasUnsaved)]).toEqual([null, false]);
  expect(app.services.storage.data.get('settings')).toContain('G9ZZA');
});

test('a stored value that this release cannot use costs only that value, and the original is kept', async () => {
  const services = createFakeServices();
  const values = { callsign: 'G9ZZA', mode: 'FT1', theme: 'sepia', lanPort: null, userBands: [{ mode: 'FT1' }] };
  const text = JSON.stringify({ version: 1, values });
  services.storage.data.set('settings', text);
  const app = await startApp({ services });
  await app.dispatch(receivePressed());
  expect(app.select(selectSettings)).toMatchObject({ callsign: 'G9ZZA', mode: 'FT8', lanPort: 5555, userBands: [] });
  expect([app.select(selectSettingsProblem), app.select(selectIsSessionOpen)]).toEqual(['unreadable', true]);
  expect([...services.storage.data.values()]).toContain(text);
});
