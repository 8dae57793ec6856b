import { selectChunks, selectLog } from '../src/redux/log/selectors';
import { selectSettings, selectSettingsProblem } from '../src/redux/settings/selectors';
import { createFakeServices } from './fakeServices';
import released from './fixtures/storage-v1.json';
import { startApp } from './startApp';

test('the storage that commit ceee68a wrote opens whole', async () => {
  const services = createFakeServices();
  for (const [key, text] of Object.entries(released.storage)) services.storage.data.set(key, text);
  const app = await startApp({ services });
  expect(app.select(selectSettings)).toMatchObject(JSON.parse(released.storage.settings).values);
  expect(Object.values(app.select(selectChunks)).flat()).toMatchObject(released.contacts);
  expect([app.select(selectSettingsProblem), app.select(selectLog).readFault]).toEqual([null, null]);
});
