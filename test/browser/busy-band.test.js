import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeMessage } from '../../core/messages/index.js';
import { openApp } from '../support/browser.js';
import { tapRow } from '../support/contact.js';
import { logOf, openOnBand } from '../support/scriptedBand.js';
import { press } from '../support/station.js';
import { withStore } from '../support/store.js';
import { waitFor } from '../support/waitFor.js';

/** Sixty stations from the USA, and one from the South Orkneys in their midst that is not the loudest. */
function gatherCrowd() {
  const texts = Array.from({ length: 60 }, (_, n) =>
    n === 37 ? 'CQ VP8ZZO GC79' : `CQ K${n % 10}ZZ${'BCDEFG'[Math.floor(n / 10)]} EN34`,
  );
  const sendings = texts.map((text, n) => ({
    message: encodeMessage(text),
    offsetHz: 220 + 46 * n,
    snrDb: n === 37 ? -12 : (n * 7) % 13,
    lateMs: 0,
  }));
  return { calls: () => [], playSlot: () => sendings, hearUser() {} };
}

/** The rows that lie whole within the list's window. */
const wholeRows = page =>
  page.getByTestId('decode').evaluateAll(rows =>
    rows.flatMap(row => {
      const { top, bottom, height, left, width } = row.getBoundingClientRect();
      const isWhole = [top + 1, bottom - 1].every(y => row.contains(document.elementFromPoint(left + width / 2, y)));
      return isWhole ? [{ name: row.ariaLabel, height }] : [];
    }),
  );

test('among sixty signals the new DXCC is on screen, with ten rows while idle, eight in a contact and six in landscape', async t => {
  const app = await openOnBand(t, { gather: gatherCrowd, storage: logOf([['K0ZZB', 'EN34']]) });
  const { page } = app;
  const full = page.getByTestId('slot-heading').filter({ hasText: /· (5[5-9]|60)/ });
  await full.first().waitFor({ timeout: 90_000 });
  const expectRows = (count, more = () => true) =>
    waitFor(
      async () => {
        const rows = await wholeRows(page);
        return rows.length >= count && rows.every(({ height }) => height >= 44) && more(rows);
      },
      { what: `${count} whole rows` },
    );
  await expectRows(10, rows => rows.some(({ name }) => /^CQ VP8ZZO.*New DXCC.* km \d+°/.test(name)));
  await app.screenshot('busy-band');

  // Rows are recycled, so the page's first may lie below the window, and reaching it would scroll the list.
  await page
    .getByRole('button', { name: /^CQ VP8ZZO/ })
    .first()
    .click({ delay: 900 });
  await page.getByRole('dialog').getByText('Not in the log').waitFor();
  await press(page, 'Done');
  assert.equal(await page.getByTestId('contact-panel').count(), 0, 'a long press starts nothing');

  await tapRow(page, /^CQ VP8ZZO/);
  await expectRows(8);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectRows(6);
  await app.screenshot('busy-band-landscape');
});

test('a tap that is timed across a change of the list never calls another station', async t => {
  const { page } = await openOnBand(t, {
    mode: 'FT2',
    gather: () => ({ calls: () => [], playSlot: () => [], hearUser() {} }),
  });
  /** Puts a station on top of the list, and taps the top row so many ms later. Gives whom that called. */
  const tapAfterChange = (call, afterMs) =>
    withStore(
      page,
      async (store, { decode, afterMs }) => {
        const pause = ms => new Promise(resolve => setTimeout(resolve, ms));
        const top = () =>
          [...document.querySelectorAll('[data-testid=decode]')].sort(
            (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )[0];
        store.dispatch({ type: 'decodes/decodesHeard', payload: { decodes: [decode] } });
        const changedMs = performance.now();
        while (!top()?.ariaLabel.includes(decode.call)) await pause(5);
        await pause(afterMs);
        top().dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }));
        const touchedMs = performance.now() - changedMs;
        // The finger stays down well past the 400 ms.
        await pause(450);
        top().dispatchEvent(new PointerEvent('pointerup', { bubbles: true }));
        top().click();
        const { attempt } = store.getState().contact.sequencer;
        for (const type of ['ptt/haltPressed', 'contact/contactDismissed']) store.dispatch({ type });
        await pause(800);
        return { called: attempt?.dxCall ?? null, touchedMs };
      },
      { afterMs, decode: decodeOf(call) },
    );
  let slotStartMs = Math.floor(Date.now() / 3750) * 3750;
  const decodeOf = call => {
    const { payload: _payload, ...message } = encodeMessage(`CQ ${call} EN34`);
    return {
      ...message,
      id: call,
      mode: 'FT2',
      slotStartMs: (slotStartMs += 3750),
      snrDb: 0,
      dtSec: 0,
      offsetHz: 900,
      dialHz: 14_084_000,
      rank: 'cq',
    };
  };
  await press(page, 'QSY');
  await page.getByTestId('dial').getByText('14.084').waitFor();

  let earlyTaps = 0;
  for (const [n, afterMs] of [0, 50, 150, 250].entries()) {
    const { called, touchedMs } = await tapAfterChange(`K${n}ZZB`, afterMs);
    if (touchedMs >= 400) continue;
    earlyTaps++;
    assert.equal(called, null, `${touchedMs} ms after the change`);
  }
  assert.ok(earlyTaps > 0, 'The machine was too slow for any tap to be early');
  assert.equal((await tapAfterChange('K9ZZB', 500)).called, 'K9ZZB');
});

for (const viewport of [
  { width: 568, height: 320 },
  { width: 640, height: 336 },
]) {
  test(`at ${viewport.width}x${viewport.height} the handle follows a drag out and back, and portrait keeps its own share`, async t => {
    const { page } = await openApp(t);
    const waterfall = page.getByRole('slider', { name: /^Waterfall/ });
    const portrait = await waitFor(async () => (await waterfall.boundingBox()).height > 64 && waterfall.boundingBox());
    const upright = page.viewportSize();
    await page.setViewportSize(viewport);
    await page.waitForTimeout(300);
    async function drag(dx) {
      const { x, y } = await page.getByRole('slider', { name: 'Size of the waterfall' }).boundingBox();
      await page.mouse.move(x + 22, y + 22);
      await page.mouse.down();
      await page.mouse.move(x + 22 + dx, y + 22, { steps: 20 });
      await page.mouse.up();
      await page.waitForTimeout(300);
      return (await waterfall.boundingBox()).width;
    }
    const widest = await drag(200);
    const narrower = await drag(-80);
    assert.ok(Math.abs(widest - narrower - 80) < 10, `${widest} to ${narrower}`);
    assert.equal(await drag(-200), 96);
    const labels = await waterfall.getByText(/^\d+$/).evaluateAll(all => all.map(one => one.getBoundingClientRect().x));
    assert.ok(
      labels.every((x, n) => n === 0 || x - labels[n - 1] >= 34),
      'The scale’s labels run together',
    );
    assert.ok(Math.abs((await drag(60)) - 156) < 10);

    await page.setViewportSize(upright);
    await waitFor(async () => Math.abs((await waterfall.boundingBox()).height - portrait.height) < 1);
  });
}
