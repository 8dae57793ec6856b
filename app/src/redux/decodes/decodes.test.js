import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { selectListRows } from '../activity/selectors';
import { audioJudged, linkOpened, sessionStarted } from '../connection/slice';
import { selectRxOffsetHz, selectTxOffsetHz } from '../modem/selectors';
import { rxOffsetMoved, txOffsetSet } from '../modem/slice';
import { selectReceiverSettings } from '../receiver/selectors';
import { rootReducer } from '../rootReducer';
import { settingsChanged } from '../settings/slice';
import { selectEmptyReason } from './selectors';
import { decodesHeard, slotsMissed } from './slice';

const stateAfter = (...actions) => [settingsChanged({ callsign: 'G9ZZA' }), ...actions].reduce(rootReducer, undefined);
const heard = (slotStartMs, texts, more) =>
  decodesHeard({
    decodes: texts.map(text => ({
      ...encodeMessage(text),
      id: `${slotStartMs} ${text}`,
      mode: 'FT8',
      slotStartMs,
      dtSec: 0,
      snrDb: 0,
      rank: 'rest',
      ...more,
    })),
  });
const listed = state => selectListRows(state).map(row => (row.kind === 'slot' ? row.slot.startMs : row.decode.text));

const BAND = ['CQ K0ZZB EN34', 'JA0ZZC VK9ZZD -10', 'G9ZZA JA0ZZC PM95', 'G9ZZB K0ZZB -03'];

test('slots are listed newest first, and a late decode joins the slot that it was heard in', () => {
  const state = stateAfter(heard(0, [BAND[0]]), heard(15000, [BAND[1]]), heard(0, [BAND[3]]));
  expect(listed(state)).toEqual([15000, BAND[1], 0, BAND[0], BAND[3]]);
});

test('the list is bounded, and shows slots that were missed', () => {
  const slots = Array.from({ length: 200 }, (_, index) => heard(index * 15000, [BAND[0]]));
  const rows = selectListRows(stateAfter(...slots, slotsMissed({ mode: 'FT8', fromMs: 3000000, toMs: 4200000 })));
  expect(rows.length).toBeLessThan(130);
  expect(rows[0].slot).toMatchObject({ startMs: 3000000, gapEndMs: 4200000 });
});

test('made-up stations are gone when a real session starts', () => {
  const state = stateAfter(
    heard(0, [BAND[0]], { demo: false }),
    heard(15000, [BAND[1]], { demo: true }),
    sessionStarted('lan'),
  );
  expect(listed(state)).toEqual([0, BAND[0]]);
});

test('not receiving, no audio, audio and silent audio look different', () => {
  const open = [sessionStarted('lan'), linkOpened({ role: 'full', source: { kind: 'companion', live: true } })];
  const cases = [[], open.slice(0, 1), open, [...open, audioJudged('silent')]];
  expect(cases.map(actions => selectEmptyReason(stateAfter(...actions)))).toEqual([
    'idle',
    'noAudio',
    'listening',
    'silent',
  ]);
});

test('offsets outside 200 to 3000 Hz are clamped', () => {
  const state = stateAfter(rxOffsetMoved(12), txOffsetSet(3180));
  expect([selectRxOffsetHz(state), selectTxOffsetHz(state)]).toEqual([200, 3000]);
});

test('after the clock is set back, what is heard still comes on top of a full list', () => {
  const before = Array.from({ length: 60 }, (_, slot) => heard(3_600_000 + 15000 * slot, [BAND[0]]));
  const state = stateAfter(...before, heard(0, [BAND[1]]), heard(30000, [BAND[1]]), heard(15000, [BAND[3]]));
  expect(listed(state).slice(0, 7)).toEqual([30000, BAND[1], 15000, BAND[3], 0, BAND[1], 3_600_000 + 15000 * 59]);
});

test('the decoder’s hints are not kept for every offset that was ever in use', () => {
  const hintsAt = rxOffsetHz => selectReceiverSettings(stateAfter(rxOffsetMoved(rxOffsetHz))).hints;
  const [first, same, , later] = [600, 600, 700, 600].map(hintsAt);
  expect([same === first, later === first]).toEqual([true, false]);
});
