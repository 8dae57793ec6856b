import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeMessage } from '../../core/messages/index.js';
import { parityOf } from '../../core/modes.js';
import { tapRow, waitForPanel } from '../support/contact.js';
import { logOf, openOnBand } from '../support/scriptedBand.js';
import { openTab, press } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

/** In the order in which they should be worked: two new countries, three unworked calls, two duplicates. */
const CALLERS = [
  ['VK2ZZD', 'QF56', 4],
  ['JA0ZZC', 'PM97', -4],
  ['K1ZZC', 'EN34', 14],
  ['K2ZZC', 'EN34', 7],
  ['K3ZZC', 'EN34', 0],
  ['K4ZZC', 'EN34', 20],
  ['K5ZZC', 'EN34', 11],
];

test('a pile-up of seven is shown whole, and worked in the right order with no CQ between', async t => {
  const worked = [];
  let [cqCount, answered] = [0, null];
  const gather = () => ({
    calls: () => [],
    playSlot: slotStartMs =>
      CALLERS.flatMap(([call, grid, snrDb], n) => {
        if (!cqCount || worked.includes(call) || parityOf('FT2', slotStartMs) !== 'odd') return [];
        const message = encodeMessage(`K1ABC ${call} ${call === answered ? 'R-05' : grid}`);
        return [{ message, offsetHz: 400 + 300 * ((3 * n) % 7), snrDb, lateMs: 0 }];
      }),
    hearUser({ parts: [{ kind, to }] }) {
      if (kind === 'cq' && worked.length < CALLERS.length) cqCount++;
      if (kind === 'report') answered = to;
      if (kind === 'rr73' && !worked.includes(to)) worked.push(to);
    },
  });
  const storage = logOf(CALLERS.slice(-2), 'FT2');
  const app = await openOnBand(t, { mode: 'FT2', dialHz: 14_084_000, gather, storage });
  const { page } = app;
  await press(page, 'CQ');
  const waiting = page.getByRole('button', { name: /^Answer / });
  await waitFor(async () => (await waiting.count()) === 6, { timeoutMs: 60_000, what: 'six waiting callers' });
  for (const caller of await waiting.all()) assert.ok(await caller.isVisible());
  await app.screenshot('pile-up');
  await page.getByText('A new country with VK2ZZD: number 2 in your log.').waitFor({ timeout: 60_000 });
  await app.screenshot('new-country');

  const cqsBefore = cqCount;
  await waitFor(() => worked.length === CALLERS.length, { timeoutMs: 300_000, what: 'seven contacts' });
  assert.deepEqual([worked, cqCount], [CALLERS.map(([call]) => call), cqsBefore]);
  assert.equal(new Set(app.sent.map(({ offsetHz }) => offsetHz)).size, 1);
});

test('a Hound works the simulated Fox: calls above 1000 Hz in odd slots, the R-report on its frequency, and no 73', async t => {
  const { page, sent } = await openOnBand(t, { dialHz: 14_090_000, settings: { txOffsetHz: 700 } });
  await press(page, 'Ways to call');
  await page.getByRole('switch', { name: 'Hound' }).click();
  await press(page, 'Done');
  await tapRow(page, /^\w+ ZL9ZZF /);
  await waitForPanel(page, 'Done');
  await page.getByRole('button', { name: 'Enable TX' }).waitFor();

  const offsetsHz = sent.map(({ offsetHz }) => offsetHz);
  const reportHz = offsetsHz.pop();
  assert.ok(offsetsHz.length > 0 && offsetsHz.every(hz => hz > 1000), `called on ${offsetsHz}`);
  assert.ok(
    [310, 370].some(hz => Math.abs(reportHz - hz) <= 2),
    `reported on ${reportHz}`,
  );
  assert.ok(sent.every(({ startMs }) => parityOf('FT8', startMs) === 'odd'));
  await openTab(page, 'Log');
  await page.getByTestId('qso-row').getByText('ZL9ZZF').waitFor();
});
