import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MODES } from '../../core/modes.js';
import { openStation } from '../support/contact.js';
import { press } from '../support/station.js';

for (const clockOffsetMs of [3000, -3000]) {
  test(`acceptance 9: with an NTP offset of ${clockOffsetMs / 1000} s, Enable TX is refused with the clock message`, async t => {
    const { page, ptt, screenshot } = await openStation(t, { clockOffsetMs });
    await page
      .getByTestId('clock-badge')
      .getByText(/[23]\.\d s/)
      .waitFor();
    await press(page, 'Enable TX');
    await page.getByText(/^Clock off by (2\.[89]|3|3\.[12]) s$/).waitFor();
    await screenshot('clock-refusal');
    await sleep(2 * MODES.FT2.slotMs);
    assert.equal(ptt.keyings(), 0);
    await page.getByRole('button', { name: 'Enable TX' }).waitFor();
  });
}
