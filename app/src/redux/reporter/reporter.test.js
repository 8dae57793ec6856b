import { stampOf } from 'hamdigi-core/bands/placeHistory.js';
import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { createFakeServices } from '../../../test/fakeServices';
import { pass, startApp } from '../../../test/startApp';
import { linkOpened, sessionEnded, sessionStarted } from '../connection/slice';
import { decodesHeard } from '../decodes/slice';
import { dialStated, rigRead } from '../rig/slice';
import { clearDataConfirmed, settingsChanged } from '../settings/slice';
import { selectReporter, selectReportObstacle } from './selectors';

const SOURCE = { kind: 'companion', live: true, hasRadio: false, call: 'OH0ZZF', grid: 'JP90', address: null };
const BATCH_MS = 330_000;

async function listen({ type = 'relay', source, settings = { pskReportEnabled: true }, dialHz = 14074000 } = {}) {
  const app = await startApp({ settings: { callsign: 'G9ZZA', locator: 'IO91', ...settings } });
  await app.dispatch(sessionStarted(type));
  await app.dispatch(linkOpened({ role: 'full', source: { ...SOURCE, ...source } }));
  if (dialHz) await app.dispatch(rigRead({ dialHz }));
  return {
    ...app,
    hear(text, slotStartMs = Date.now()) {
      const { payload: _payload, ...message } = encodeMessage(text);
      const decode = {
        ...message,
        id: text,
        slotStartMs,
        mode: 'FT8',
        snrDb: -7,
        dtSec: 0,
        offsetHz: 1512,
        ...stampOf(app.store.getState().place, 'FT8', slotStartMs - Date.now() + app.services.time.monotonicMs()),
      };
      return app.dispatch(decodesHeard({ decodes: [decode] }));
    },
    sent: () =>
      app.services.udp.sent
        .filter(({ to }) => to.port === 4739)
        .map(({ bytes }) => Buffer.from(bytes).toString('latin1')),
  };
}

test('reports go after five minutes, once each, under the call and locator of the antenna', async () => {
  const app = await listen();
  for (const text of ['JA0ZZC K0ZZB EN34', 'CQ K0ZZB EN34', 'CQ G9ZZA IO91', 'CQ OH0ZZF JP90']) await app.hear(text);
  await pass(299_999);
  expect(app.sent()).toEqual([]);
  await pass(3 * BATCH_MS);
  expect(app.sent().map(text => text.match(/OH0ZZF|JP90|K0ZZB|EN34|G9ZZA|IO91|JA0ZZC/g))).toEqual([
    ['OH0ZZF', 'JP90', 'K0ZZB', 'EN34'],
  ]);
  expect(app.select(selectReporter)).toMatchObject({ sentCount: 1, waitingCount: 0 });
});

test('on a LAN the profile stands in for a station that does not name itself', async () => {
  const app = await listen({ type: 'lan', source: { kind: 'decolink', call: '', grid: '' } });
  await app.hear('CQ K0ZZB EN34');
  await pass(BATCH_MS);
  expect(app.sent()[0]).toMatch(/G9ZZA.IO91/);
});

test.each([
  ['by default', { settings: {} }, null],
  ['from the demo', { type: 'demo' }, 'notLive'],
  ['from a simulated or replayed band', { source: { live: false } }, 'notLive'],
  ['from a remote station with no locator', { source: { grid: '' } }, 'noStation'],
  ['without a dial frequency', { dialHz: null }, 'noDial'],
])('nothing is reported %s', async (_, options, obstacle) => {
  const app = await listen(options);
  await app.hear('CQ K0ZZB EN34');
  await pass(BATCH_MS);
  expect([app.sent(), app.select(selectReporter).waitingCount, app.select(selectReportObstacle)]).toEqual([
    [],
    0,
    obstacle,
  ]);
});

test('a slot in which the dial moved is not reported', async () => {
  const app = await listen();
  const slotStartMs = Date.now();
  await pass(5000);
  await app.dispatch(rigRead({ dialHz: 7074000 }));
  await app.hear('CQ K0ZZB EN34', slotStartMs);
  expect(app.select(selectReporter).waitingCount).toBe(0);
});

test.each([
  ['lan', 1],
  ['relay', 0],
])('a dial that the operator only stated gives, over %s, %i reports', async (type, waitingCount) => {
  const app = await listen({ type, dialHz: null });
  await app.dispatch(dialStated(14074000));
  await app.hear('CQ K0ZZB EN34');
  expect(app.select(selectReporter).waitingCount).toBe(waitingCount);
});

test('a slot that one station heard is not reported under the call of the next', async () => {
  const app = await listen({ type: 'lan' });
  const slotStartMs = Date.now();
  await pass(14_000);
  await app.dispatch(linkOpened({ role: 'full', source: { ...SOURCE, call: 'DL1ZZA', grid: 'JO62' } }));
  await app.hear('CQ K0ZZB EN34', slotStartMs);
  await app.hear('CQ JA0ZZC PM97');
  await pass(BATCH_MS);
  expect(app.sent().map(text => text.match(/DL1ZZA|K0ZZB|JA0ZZC/g))).toEqual([['DL1ZZA', 'JA0ZZC']]);
});

test('a batch is kept while offline and after a failed send', async () => {
  const app = await listen();
  const { network, udp } = app.services;
  await app.hear('CQ K0ZZB EN34');
  network.set({ online: false, localIp: null });
  await pass(BATCH_MS);
  udp.sendError = 'unreachable';
  network.set({ online: true, localIp: null });
  await pass(BATCH_MS);
  expect([app.sent(), app.select(selectReporter)]).toEqual([[], { waitingCount: 1, sentCount: 0, sendFailed: true }]);
  udp.sendError = null;
  await pass(BATCH_MS);
  expect(app.sent()).toEqual([expect.stringContaining('K0ZZB')]);
});

/** One batch goes, and a second report comes a minute later. */
async function withOneWaiting() {
  const app = await listen();
  await app.hear('CQ K0ZZB EN34');
  while (app.sent().length === 0) await pass(1000);
  await pass(60_000);
  await app.hear('CQ JA0ZZC PM97');
  return app;
}

test('what waits at Stop goes at once if no batch has gone for five minutes', async () => {
  const app = await listen();
  await app.hear('CQ K0ZZB EN34');
  await app.dispatch(sessionEnded({ error: null }));
  await pass(1);
  expect(app.sent()).toEqual([expect.stringContaining('K0ZZB')]);
});

test('otherwise it is shown, and goes five minutes after the last batch; then socket and timer end', async () => {
  const app = await withOneWaiting();
  await app.dispatch(sessionEnded({ error: null }));
  await pass(238_000);
  expect([app.sent().length, app.select(selectReporter).waitingCount]).toEqual([1, 1]);
  await pass(2000);
  expect(app.sent()[1]).toContain('JA0ZZC');
  expect([app.services.udp.sockets.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test.each([
  ['Stop', app => app.dispatch(sessionEnded({ error: null }))],
  ['a kill', () => pass(15_000)],
])('what waits at %s goes after a restart, once, and no sooner than the rule allows', async (_, end) => {
  const first = await withOneWaiting();
  await end(first);
  async function restart({ services: { storage } }) {
    const services = createFakeServices();
    for (const [key, text] of storage.data) services.storage.data.set(key, text);
    jest.clearAllTimers();
    return startApp({ services });
  }
  const second = await restart(first);
  await pass(220_000);
  expect([second.services.udp.sent, second.select(selectReporter).waitingCount]).toEqual([[], 1]);
  await pass(90_000);
  expect(second.services.udp.sent.map(({ bytes }) => Buffer.from(bytes).toString())).toEqual([
    expect.stringMatching(/OH0ZZF.*JA0ZZC/s),
  ]);
  const third = await restart(second);
  await pass(BATCH_MS);
  expect(third.services.udp.sent).toEqual([]);
});

test('clearing all data sends nothing and leaves nothing', async () => {
  const app = await listen();
  await app.hear('CQ K0ZZB EN34');
  await pass(20_000);
  await app.dispatch(clearDataConfirmed());
  await app.dispatch(sessionEnded({ error: null }));
  await pass(BATCH_MS);
  expect([app.sent(), app.services.storage.data.has('reports')]).toEqual([[], false]);
});

test('switching off drops what was waiting', async () => {
  const app = await listen();
  await app.hear('CQ K0ZZB EN34');
  await app.dispatch(settingsChanged({ pskReportEnabled: false }));
  await app.dispatch(settingsChanged({ pskReportEnabled: true }));
  await pass(BATCH_MS);
  expect(app.sent()).toEqual([]);
});
