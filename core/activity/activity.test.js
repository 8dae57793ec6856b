import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeMessage } from '../messages/index.js';
import { ROW_FLOOR, ROW_STEPS_PER_DB } from '../receiver/engine.js';
import { createSpectrumMemory, findClearOffsetHz } from './clearOffset.js';
import { byRank, isFree, rankOf } from './rank.js';
import { RECENT_MS, withoutSilent, withSightings } from './roster.js';
import { describePath } from './whereabouts.js';

test('a slot is ranked: to me, my partner, new DXCC, on this band, new square, other CQs, the rest', () => {
  const best = [
    ['G9ZZA K0ZZB EN34', null, true],
    ['DL0ZZE JA0ZZC -03', null],
    ['DL0ZZE VK9ZZD R-03', 'dxcc'],
    ['CQ EA8ZZF IL18', 'dxccOnBand'],
    ['CQ W6ZZG CM97', 'square'],
    ['CQ W1ZZH FN42', null],
    ['CQ W1ZZI FN42', null, true],
    ['W1ZZI W1ZZJ 73', null],
  ];
  const contact = { myCall: 'G9ZZA', dxCall: 'JA0ZZC' };
  const ranked = best.map(([text, want, isWorked], snrDb) => ({
    text,
    snrDb,
    rank: rankOf(encodeMessage(text), { want, isWorked }, contact),
  }));
  assert.deepEqual([...ranked].reverse().sort(byRank), ranked);
});

test('a station is free after CQ, RR73 or 73', () => {
  const texts = ['CQ K0ZZB EN34', 'W1ZZI K0ZZB RR73', 'W1ZZI K0ZZB 73', 'W1ZZI K0ZZB RRR', 'W1ZZI K0ZZB -03'];
  assert.deepEqual(
    texts.map(text => isFree(encodeMessage(text))),
    [true, true, true, false, false],
  );
});

test('the roster has each wanted station of the last two minutes once, and none changes its place', () => {
  const slots = fc.array(fc.uniqueArray(fc.nat(15), { maxLength: 5 }), { minLength: 30, maxLength: 30 });
  const holds = heardInSlots => {
    const lastMs = new Map();
    let roster = [];
    heardInSlots.forEach((stations, slot) => {
      const slotStartMs = 15_000 * slot;
      const decodes = stations.map(n => ({ call: `K${n}`, slotStartMs, snrDb: -n, rank: 'dxcc', isWanted: n < 12 }));
      for (const { call, isWanted } of decodes) if (isWanted) lastMs.set(call, slotStartMs);
      const before = roster.map(known => known?.call);
      roster = withoutSilent(withSightings(roster, decodes), slotStartMs);
      const recent = [...lastMs].filter(([, ms]) => slotStartMs - ms < RECENT_MS).map(([call]) => call);
      assert.deepEqual(roster.flatMap(known => known?.call ?? []).sort(), recent.sort());
      roster.forEach((known, place) => assert.ok(!known || [-1, place].includes(before.indexOf(known.call))));
    });
  };
  fc.assert(fc.property(slots, holds), { seed: 1 });
});

/** 10 Hz to a bin, and loud everywhere but in the gap. */
const rowWithGap = (utcMs, [fromHz, toHz]) => ({
  bins: Uint8Array.from(
    { length: 320 },
    (_, bin) => ROW_FLOOR + (10 * bin >= fromHz && 10 * bin <= toHz ? 0 : 12 * ROW_STEPS_PER_DB),
  ),
  minHz: 0,
  maxHz: 3200,
  utcMs,
});

test('a clear offset lies in the gap of my own parity, and avoids a station too faint for the spectrum', () => {
  const memory = createSpectrumMemory('FT8');
  for (let ms = 60_000; ms < 120_000; ms += 133)
    memory.add(rowWithGap(ms, ms % 30_000 < 15_000 ? [800, 1000] : [2100, 2200]));
  const find = (parity, more) =>
    findClearOffsetHz({
      mode: 'FT8',
      rows: memory.rowsOf(parity),
      decodedHz: [],
      presentHz: 1500,
      isAllowed: () => true,
      ...more,
    });
  const isWithin = (hz, fromHz, toHz) => assert.ok(hz >= fromHz && hz + 50 <= toHz, `${hz} Hz`);
  isWithin(find('even'), 800, 1000);
  isWithin(find('odd'), 2100, 2200);
  isWithin(find('even', { decodedHz: [900] }), 800, 900);
  assert.ok(find('even', { isAllowed: hz => hz > 1000 }) > 1000);
  assert.equal(find('even', { rows: [] }), 1500);
});

test('distance and bearing are those of the short path, and rough where only the country is known', () => {
  // London to New York is 5570 km, and starts at 288°.
  assert.match(describePath('IO91WM', { call: 'W2ZZB', grid: 'FN20XR' }), /^55[67]\d km 288°$/);
  assert.match(describePath('IO91', { call: 'JA0ZZC', grid: null }), /^~9\d00 km 3\d°$/);
  assert.equal(describePath(null, { call: 'JA0ZZC', grid: 'PM95' }), null);
});
