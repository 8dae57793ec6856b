import { ROW_FLOOR } from 'hamdigi-core/receiver/engine.js';
import { createFakeServices } from '../../../test/fakeServices';
import { goOnAir, onAir, T0, until, wait } from '../../../test/onAir';
import { selectContactNews, selectWaitingCallers } from '../contact/selectors';
import { clearOffsetRequested, cqPressed, decodeTapped, dxCallEntered, houndSwitched } from '../contact/slice';
import { slotEnded } from '../decodes/slice';
import { qsoCompleted } from '../log/slice';
import { txOffsetSet } from '../modem/slice';
import { dialRequested } from '../rig/slice';
import { settingsChanged } from '../settings/slice';
import { selectListRows, selectStationsHeard } from './selectors';
import { filterChosen } from './slice';

const listed = app =>
  app.select(selectListRows).flatMap(row => (row.slot ? [] : ((row.decode ?? row.sent)?.text ?? null)));

/** The USA and EN34 have been worked on this band, and Japan on another. */
async function withLog(options) {
  const app = await goOnAir(options);
  const made = { mode: 'FT8', startMs: 0, endMs: 0, sentDb: 0, rcvdDb: 0, stationCall: '', operator: '', demo: false };
  app.dispatch(qsoCompleted({ ...made, call: 'K0ZZB', grid: 'EN34', freqHz: 14_075_000 }));
  app.dispatch(qsoCompleted({ ...made, call: 'JA0ZZC', grid: 'PM95', freqHz: 7_075_000 }));
  return app;
}

const BEST_FIRST = [
  'G9ZZA K1ZZC EN34',
  'K2ZZC VK2ZZD -03',
  'CQ JA1ZZC PM95',
  'CQ W6ZZG CM97',
  'CQ K3ZZC EN34',
  'CQ K0ZZB EN34',
  'K4ZZC K5ZZC RR73',
];

test('a slot is listed best first, and CQ keeps what is for me', async () => {
  const app = await withLog();
  [...BEST_FIRST].reverse().forEach(text => app.hear(text));
  expect(listed(app)).toEqual(BEST_FIRST);
  app.dispatch(filterChosen('cq'));
  expect(listed(app)).toEqual([BEST_FIRST[0], ...BEST_FIRST.slice(2, 6)]);
});

test('the phone vibrates once for a new country, whoever is heard from it', async () => {
  const app = await withLog();
  for (const text of ['CQ VK2ZZD QF56', 'CQ VK6ZZD OF78', 'CQ JA1ZZC PM95', 'CQ ZS6ZZB KG33']) app.hear(text);
  expect(app.services.haptics.played).toEqual(['alert', 'alert']);
});

test('wanted stations keep their places, leave after two minutes, and do not follow to another dial', async () => {
  const app = await withLog();
  app.dispatch(filterChosen('wanted'));
  ['CQ W6ZZG CM97', 'CQ K3ZZC EN34', 'CQ JA1ZZC PM95'].forEach(text => app.hear(text));
  await wait(60_000);
  ['K1ZZC JA1ZZC -03', 'CQ VK2ZZD QF56'].forEach(text => app.hear(text));
  expect(listed(app)).toEqual(['CQ W6ZZG CM97', 'K1ZZC JA1ZZC -03', 'CQ VK2ZZD QF56']);
  expect(app.select(selectStationsHeard).heard).toHaveLength(4);
  app.dispatch(slotEnded({ mode: 'FT8', slotStartMs: T0 + 120_000, decodeCount: 1 }));
  expect(listed(app)).toEqual([null, 'K1ZZC JA1ZZC -03', 'CQ VK2ZZD QF56']);
  app.dispatch(dialRequested({ dialHz: 7_074_000 }));
  await wait(500);
  expect(listed(app)).toEqual([]);
});

test('Me holds what I sent, what was sent to me and all that my partner sent, and a new country is announced', async () => {
  const app = await withLog({ wholeAudio: true });
  app.dispatch(filterChosen('me'));
  ['CQ VK2ZZD QF56', 'CQ W6ZZG CM97'].forEach(text => app.hear(text));
  app.tap('CQ VK2ZZD QF56');
  for (const [slot, text] of [
    [1, 'K1ZZC VK2ZZD -03'],
    [3, 'G9ZZA VK2ZZD -07'],
    [5, 'G9ZZA VK2ZZD RR73'],
  ]) {
    await app.untilDecodesOf(slot);
    app.hear(text);
  }
  const [grid, report] = ['VK2ZZD G9ZZA IO91', 'VK2ZZD G9ZZA R-10'];
  expect(listed(app).reverse()).toEqual([
    'CQ VK2ZZD QF56',
    grid,
    'K1ZZC VK2ZZD -03',
    grid,
    'G9ZZA VK2ZZD -07',
    report,
    'G9ZZA VK2ZZD RR73',
  ]);
  expect(app.select(selectContactNews)).toEqual({ call: 'VK2ZZD', newEntity: 'Australia' });
});

test('a pile-up goes to the new country before the unworked, and to those before the loud duplicate', async () => {
  const app = await withLog();
  app.dispatch(cqPressed());
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB EN34', { snrDb: 15 });
  app.hear('G9ZZA K1ZZC EN34', { snrDb: 0 });
  expect(app.attempt().dxCall).toBe('K1ZZC');
  app.hear('G9ZZA VK2ZZD QF56', { snrDb: -20 });
  expect([app.attempt().dxCall, app.select(selectWaitingCallers).map(({ call }) => call)]).toEqual([
    'VK2ZZD',
    ['K0ZZB', 'K1ZZC'],
  ]);
});

describe('the TX offset', () => {
  /** The band is full but for 900 to 1000 Hz. */
  async function onFullBand() {
    const bins = Uint8Array.from({ length: 320 }, (_, bin) => ROW_FLOOR + (bin >= 90 && bin <= 100 ? 0 : 60));
    const measure = async () => ({ bins, maxHz: 3200, rms: 0.01, peak: 0.04, clipped: false });
    const openEngine = async () => ({ ...(await createFakeServices().openEngine()), measure });
    const app = await goOnAir({ wholeAudio: true, services: { openEngine } });
    await until(5000);
    return app;
  }
  const isInGap = ({ offsetHz }) => offsetHz >= 900 && offsetHz <= 950;

  test('is found before the first transmission, and remembered', async () => {
    const app = await onFullBand();
    app.dispatch(cqPressed());
    await until(62_000);
    expect(app.played.map(isInGap)).toEqual([true, true]);
    expect(JSON.parse(app.services.storage.data.get('settings')).values.txOffsetHz).toBe(app.played[0].offsetHz);
  });

  test('stays where the operator set it, until a clear one is asked for', async () => {
    const app = await onFullBand();
    [txOffsetSet(2222), cqPressed()].forEach(app.dispatch);
    await until(50_000);
    app.dispatch(clearOffsetRequested());
    await until(62_000);
    expect([app.played[0].offsetHz, isInGap(app.played[1])]).toEqual([2222, true]);
  });

  test('stays when I tap a station that calls me, held or not', async () => {
    const app = await onAir({ settings: { holdTxOffset: false } });
    await app.untilDecodesOf(1);
    ['G9ZZA K0ZZB EN34', 'G9ZZA K1ZZC EN34'].forEach(text => app.hear(text));
    app.dispatch(decodeTapped(app.select(selectWaitingCallers)[0]));
    await until(32_000);
    app.expectSent(['CQ G9ZZA IO91', 'K1ZZC G9ZZA -10']);
    expect(app.played[1].offsetHz).toBe(app.played[0].offsetHz);
  });
});

test('a typed call is called unheard, as often as the setting says, and faced once he is heard', async () => {
  const app = await goOnAir();
  [settingsChanged({ repeats: 1 }), dxCallEntered('VK2ZZD')].forEach(app.dispatch);
  await app.untilDecodesOf(5);
  app.expectSent(['VK2ZZD G9ZZA IO91', 'VK2ZZD G9ZZA IO91']);
  expect([app.attempt().state, app.isArmed()]).toEqual(['abandoned', false]);

  await app.untilDecodesOf(6);
  app.hear('CQ VK2ZZD QF56');
  app.dispatch(dxCallEntered('VK2ZZD'));
  await app.untilDecodesOf(7);
  expect(app.played.at(-1).startMs).toBe(T0 + 105_500);
});

test('a Hound calls on while the Fox works others, until the watchdog', async () => {
  const app = await goOnAir({ settings: { holdTxOffset: false } });
  app.dispatch(houndSwitched(true));
  await app.untilDecodesOf(0);
  app.tap('K1ZZC ZL9ZZF -08', { offsetHz: 310 });
  for (let slot = 2; slot <= 26; slot += 2) {
    await app.untilDecodesOf(slot);
    app.hear('K1ZZC ZL9ZZF -08', { offsetHz: 310 });
  }
  expect([app.played.length, app.notice(), app.played.every(({ offsetHz }) => offsetHz > 1000)]).toEqual([
    12,
    'watchdog',
    true,
  ]);
});
