import { qsoToAdif } from 'hamdigi-core/adif/writer.js';
import { encodeChunk } from 'hamdigi-core/log/chunks.js';
import { contact } from 'hamdigi-core/log/fixtures/contacts.js';
import released from 'hamdigi-core/log/fixtures/ceee68a/storage.json';
import { NO_FILTER } from 'hamdigi-core/log/search.js';
import { createFakeServices } from '../../../test/fakeServices';
import { pass, startApp } from '../../../test/startApp';
import { clearDataConfirmed } from '../settings/slice';
import { selectChunks, selectLog, selectNewFlags } from './selectors';
import {
  bandGiven,
  codePageAnswered,
  demoSaveAnswered,
  exportPressed,
  importPressed,
  importStopped,
  qsoCompleted,
  qsoDeleted,
  qsoEdited,
  recoveryDismissed,
  saveRetried,
} from './slice';

const completed = (call, demo = false) => qsoCompleted({ ...contact({ call, demo }), sentDb: -12, rcvdDb: 3 });
const recordsOf = app => Object.values(app.select(selectChunks)).flat();
const callsOf = app =>
  recordsOf(app)
    .map(({ call }) => call)
    .sort();
const logKeys = ({ storage }) => [...storage.data.keys()].filter(key => key.startsWith('log.'));
const isNew = (app, call) => app.select(selectNewFlags)({ call, freqHz: 14074000, mode: 'FT8' });

function servicesWith(stored) {
  const services = createFakeServices();
  for (const [key, text] of stored) services.storage.data.set(key, text);
  return services;
}

/** The app as it would start if it were killed now. */
const restart = app => startApp({ services: servicesWith(app.services.storage.data) });

function pickFileOf(app, count) {
  const lines = Array.from({ length: count }, (_, index) => qsoToAdif(contact({ call: `K${index}ZZ` })));
  app.services.files.toPick = { name: 'log.adi', bytes: new Uint8Array(Buffer.from(lines.join(''))) };
}

/** Makes each call of a storage method take this long. */
function slowDown({ storage, time }, method, ms) {
  const run = storage[method];
  storage[method] = (...args) => time.sleep(ms).then(() => run(...args));
}

test('a contact is stored, edited and deleted, and the "new" flags follow', async () => {
  const app = await startApp();
  expect(isNew(app, 'K0ZZB')).toEqual({ newEntity: true, newCall: true });
  await app.dispatch(completed('K0ZZB'));
  expect(isNew(app, 'K0ZZB')).toEqual({ newEntity: false, newCall: false });
  const [record] = recordsOf(app);
  await app.dispatch(qsoEdited({ ...record, band: '40m' }));
  expect(isNew(app, 'K0ZZB')).toEqual({ newEntity: false, newCall: true });
  expect(recordsOf(await restart(app))).toEqual([{ ...record, band: '40m' }]);
  await app.dispatch(qsoDeleted(record.id));
  expect(isNew(app, 'K0ZZB')).toEqual({ newEntity: true, newCall: true });
  expect(logKeys(app.services)).toEqual([]);
});

test('a save writes one small value, however long the log is', async () => {
  const app = await startApp();
  pickFileOf(app, 1100);
  await app.dispatch(importPressed());
  const again = await restart(app);
  const set = jest.spyOn(again.services.storage, 'set');
  await again.dispatch(completed('K0ZZB'));
  expect(set.mock.calls.map(([, text]) => JSON.parse(text).rows.length)).toEqual([101]);
});

test('contacts made while the log is loading or being written are all kept', async () => {
  const services = servicesWith([['log.old', encodeChunk([contact()])]]);
  slowDown(services, 'keys', 100);
  slowDown(services, 'set', 30);
  const app = await startApp({ services });
  expect(isNew(app, 'DL1ZZA')).toEqual({ newEntity: false, newCall: false });
  for (const call of ['K1ZZ', 'K2ZZ', 'K3ZZ', 'K4ZZ', 'K5ZZ', 'K6ZZ']) {
    await app.dispatch(completed(call));
    await pass(20);
  }
  await pass(200);
  expect(callsOf(app)).toHaveLength(7);
  expect(callsOf(await restart(app))).toEqual(callsOf(app));
});

test('a failed write is shown, keeps the contact, and is retried by hand and by itself', async () => {
  const app = await startApp();
  const { storage } = app.services;
  storage.writeError = 'storageFull';
  await app.dispatch(completed('K0ZZB'));
  expect([app.select(selectLog).writeError, callsOf(app)]).toEqual(['storageFull', ['K0ZZB']]);
  storage.writeError = 'failed';
  await app.dispatch(saveRetried());
  expect(app.select(selectLog).writeError).toBe('notSaved');
  storage.writeError = null;
  await pass(5000);
  expect([app.select(selectLog).writeError, callsOf(await restart(app))]).toEqual([null, ['K0ZZB']]);
});

test.each([
  ['unreadable', '{"version":1,"rows":[["cut'],
  ['newer', '{"version":3,"records":[]}'],
])('%s data is reported and never written over', async (fault, text) => {
  const app = await startApp({
    services: servicesWith([
      ['log.bad', text],
      ['log.good', encodeChunk([contact()])],
    ]),
  });
  await app.dispatch(completed('K0ZZB'));
  expect([app.select(selectLog).readFault, callsOf(app)]).toEqual([fault, ['DL1ZZA', 'K0ZZB']]);
  for (const { id } of recordsOf(app)) await app.dispatch(qsoDeleted(id));
  expect([logKeys(app.services), app.services.storage.data.get('log.bad')]).toEqual([['log.bad'], text]);
});

test('a demo contact is saved only if confirmed, and is then neither worked nor exported', async () => {
  const app = await startApp();
  await app.dispatch(completed('K0ZZB', true));
  await app.dispatch(completed('JA0ZZC', true));
  expect(logKeys(app.services)).toEqual([]);
  const [first, second] = app.select(selectLog).unconfirmed;
  await app.dispatch(demoSaveAnswered({ id: first.id, save: false }));
  await app.dispatch(demoSaveAnswered({ id: second.id, save: true }));
  await app.dispatch(demoSaveAnswered({ id: second.id, save: true }));
  expect(recordsOf(await restart(app))).toMatchObject([{ call: 'JA0ZZC', demo: true }]);
  expect(isNew(app, 'JA0ZZC')).toEqual({ newEntity: true, newCall: true });
  await app.dispatch(completed('VK9ZZD'));
  await app.dispatch(exportPressed({ scope: 'all' }));
  const [{ name, text }] = app.services.files.shared;
  expect([name, text.match(/<CALL:\d+>\w+/g)]).toEqual(['G9ZZA-20240610.adi', ['<CALL:6>VK9ZZD']]);
});

test.each([
  ['is stopped', app => app.dispatch(importStopped()), { stopped: true, error: null }],
  ['runs out of space', app => (app.services.storage.writeError = 'storageFull'), { error: 'notStored' }],
])('an import that %s keeps what it stored, and a second one adds the rest', async (_, interrupt, ending) => {
  const app = await startApp();
  slowDown(app.services, 'set', 10);
  pickFileOf(app, 1000);
  await app.dispatch(importPressed());
  await pass(25);
  expect(app.select(selectLog).importProgress).toBeGreaterThan(0.3);
  await interrupt(app);
  await pass(100);
  const { addedCount, ...result } = app.select(selectLog).importResult;
  expect(result).toMatchObject(ending);
  expect(addedCount).toBeLessThan(1000);
  const again = await restart(app);
  expect([callsOf(app).length, callsOf(again).length]).toEqual([addedCount, addedCount]);
  pickFileOf(again, 1000);
  await again.dispatch(importPressed());
  expect(again.select(selectLog).importResult).toMatchObject({
    addedCount: 1000 - addedCount,
    duplicateCount: addedCount,
    error: null,
  });
});

test('a file over the limit is refused unread, and one that is no ADIF is named as such', async () => {
  const app = await startApp();
  const file = { sizeBytes: 150e6 + 1, read: jest.fn(), close: jest.fn() };
  jest.spyOn(app.services.files, 'pick').mockResolvedValueOnce(file);
  await app.dispatch(importPressed());
  expect([app.select(selectLog).importResult.error, file.read.mock.calls, file.close.mock.calls]).toEqual([
    'tooLarge',
    [],
    [[]],
  ]);
  app.services.files.toPick = { name: 'log.csv', bytes: Buffer.from('call,date\nK0ZZB,20240610\n') };
  await app.dispatch(importPressed());
  expect(app.select(selectLog).importResult.error).toBe('notAdif');
});

test('clearing all data wipes the log, even during an import, and the log works afterwards', async () => {
  const app = await startApp();
  await app.dispatch(completed('K0ZZB'));
  pickFileOf(app, 1000);
  app.store.dispatch(importPressed());
  while (logKeys(app.services).length < 2) await Promise.resolve();
  await app.dispatch(clearDataConfirmed());
  expect([callsOf(app), logKeys(app.services)]).toEqual([[], []]);
  await app.dispatch(completed('JA0ZZC'));
  expect([app.select(selectLog).loaded, callsOf(await restart(app))]).toEqual([true, ['JA0ZZC']]);
});

test('a fault in the middle of an import loses nothing, and leaves Import usable', async () => {
  const app = await startApp();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  pickFileOf(app, 300);
  const file = await app.services.files.pick();
  jest.spyOn(app.services.files, 'pick').mockResolvedValueOnce({ ...file, close: () => JSON.parse('{') });
  await app.dispatch(importPressed());
  await app.dispatch(completed('JA0ZZC'));
  await pass(1000);
  logged.mockRestore();
  expect([app.select(selectLog).importProgress, callsOf(app).length]).toEqual([null, 301]);
  expect(callsOf(await restart(app))).toEqual(callsOf(app));
});

test('clearing all data removes the copy that an export left', async () => {
  const app = await startApp();
  await app.dispatch(completed('K0ZZB'));
  await app.dispatch(exportPressed({ scope: 'all' }));
  await app.dispatch(clearDataConfirmed());
  expect(app.services.files.shared).toEqual([]);
});

const servicesWithLog = (...records) => servicesWith([['log.first', encodeChunk(records)]]);

/** Exports, and gives the calls in the file. */
async function exportedCalls(app, scope, filter) {
  await app.dispatch(exportPressed({ scope, filter }));
  return app.services.files.shared.at(-1).text.match(/(?<=<CALL:\d+>)\w+/g) ?? [];
}

test('"since the last export" holds what was made or changed after it, across a restart and a clock set back', async () => {
  const app = await startApp({ services: servicesWithLog(contact({ call: 'K1ZZ' }), contact({ call: 'K2ZZ' })) });
  await app.dispatch(completed('K3ZZ'));
  expect(await exportedCalls(app, 'all')).toEqual(['K1ZZ', 'K2ZZ', 'K3ZZ']);
  expect(await exportedCalls(app, 'since')).toEqual([]);

  const again = await restart(app);
  jest.setSystemTime(Date.now() - 3600_000);
  await again.dispatch(completed('K4ZZ'));
  await again.dispatch(qsoEdited({ ...recordsOf(again)[1], notes: 'Grüße' }));
  pickFileOf(again, 1);
  await again.dispatch(importPressed());
  expect(await exportedCalls(again, 'shown', { ...NO_FILTER, text: 'k4' })).toEqual(['K4ZZ']);
  expect(await exportedCalls(again, 'since')).toEqual(['K2ZZ', 'K4ZZ']);
  expect(again.select(selectLog).exportResult).toEqual({ name: 'G9ZZA-20240610.adi', count: 2, respeltCount: 1 });
  expect(await exportedCalls(again, 'since')).toEqual([]);
});

test('an export that is dismissed or fails is not the last, and a contact made during one is in the next', async () => {
  const app = await startApp({ services: servicesWithLog(contact()) });
  const { files, time } = app.services;
  const share = jest.spyOn(files, 'share').mockImplementationOnce(() => time.sleep(9000));
  await app.dispatch(exportPressed({ scope: 'all' }));
  await app.dispatch(completed('K0ZZB'));
  await pass(9000);
  share.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('full'));
  for (const exporting of ['no', 'failed']) {
    await app.dispatch(exportPressed({ scope: 'all' }));
    expect(app.select(selectLog)).toMatchObject({ exporting, exportResult: null });
  }
  expect(await exportedCalls(app, 'since')).toEqual(['K0ZZB']);
});

test.each([
  ['windows-1251', 1001],
  [null, 0],
])('a file that turns out not to be UTF-8 stores nothing until it is answered with %s', async (codePage, count) => {
  const app = await startApp();
  const { files } = app.services;
  pickFileOf(app, 1000);
  const last = qsoToAdif(contact({ extra: { QTH: 'TVER.' } })).replace('TVER.', '\xd2\xe2\xe5\xf0\xfc');
  files.toPick.bytes = Uint8Array.from(Buffer.concat([files.toPick.bytes, Buffer.from(last, 'latin1')]));
  await app.dispatch(importPressed());
  expect([app.select(selectLog).importSample, logKeys(app.services)]).toEqual([expect.any(String), []]);
  await app.dispatch(codePageAnswered(codePage));
  expect([recordsOf(app).length, recordsOf(app).at(-1)?.extra.QTH]).toEqual([count, codePage ? 'Тверь' : undefined]);
  expect(app.select(selectLog)).toMatchObject({ importSample: null, importProgress: null });
});

test('a chunk cut short by two bytes gives its 200 contacts, says so until that is seen, and its text is kept', async () => {
  const text = encodeChunk(Array.from({ length: 200 }, () => contact())).slice(0, -2);
  const first = await startApp({ services: servicesWith([['log.cut', text]]) });
  const app = await restart(first);
  expect([recordsOf(app).length, app.select(selectLog).recoveredCount]).toEqual([200, 200]);
  await app.dispatch(recoveryDismissed());
  const again = await restart(app);
  expect([recordsOf(again).length, again.select(selectLog).recoveredCount]).toEqual([200, 0]);
  expect([...again.services.storage.data].filter(([, value]) => value === text)).toEqual([
    [expect.stringMatching(/^damagedLog\./), text],
  ]);
});

test('a damaged chunk is not written over until its text has a copy', async () => {
  const text = encodeChunk([contact(), contact({ call: 'K0ZZB' })]).slice(0, -9);
  const app = await startApp({ services: servicesWith([['log.cut', text]]) });
  const { storage } = app.services;
  jest.spyOn(storage, 'set').mockRejectedValueOnce(new Error('full'));
  await app.dispatch(qsoDeleted(recordsOf(app)[0].id));
  expect(storage.data.get('log.cut')).toBe(text);
  await pass(5000);
  expect([logKeys(app.services), [...storage.data.values()].includes(text)]).toEqual([[], true]);
});

test('many contacts are given a band at once, and then count as worked', async () => {
  const records = [
    contact({ band: null, freqHz: null }),
    contact({ band: null, freqHz: 27555000 }),
    contact({ band: null, freqHz: null }),
    contact({ band: '40m', freqHz: null }),
  ];
  const app = await startApp({
    services: servicesWith(records.map(record => [`log.${record.id}`, encodeChunk([record])])),
  });
  expect(isNew(app, 'DL1ZZA').newCall).toBe(true);
  await app.dispatch(bandGiven({ ids: [0, 1, 3].map(index => records[index].id), band: '20m' }));
  expect(isNew(app, 'DL1ZZA').newCall).toBe(false);
  expect(recordsOf(await restart(app))).toMatchObject([
    { band: '20m' },
    { band: '20m', freqHz: null, extra: { APP_HAMDIGI_UNREAD_FREQ: '27.555' } },
    { band: null },
    { band: '40m' },
  ]);
});

test('opening a log stored by ceee68a writes nothing, and a save keeps all of it', async () => {
  const app = await startApp({ services: servicesWith(Object.entries(released)) });
  expect([recordsOf(app).length, app.select(selectLog).readFault]).toEqual([25, null]);
  expect(Object.fromEntries(app.services.storage.data)).toMatchObject(released);
  await app.dispatch(completed('K9ZZ'));
  expect(recordsOf(await restart(app))).toEqual(recordsOf(app));
});
