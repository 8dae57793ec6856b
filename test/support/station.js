import { waitFor } from './waitFor.js';

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Waits for the word on the Station screen's connection chip. */
export const waitForState = (page, word, timeout = 30_000) =>
  page.getByTestId('connection-state').getByText(word, { exact: true }).waitFor({ state: 'attached', timeout });

/** Resolves once the waterfall has drawn something, and then something else. */
export async function waitForMovingWaterfall(page) {
  const picture = () =>
    page
      .frameLocator('iframe[title^="Waterfall"]')
      .locator('canvas')
      .last()
      .evaluate(canvas => canvas.toDataURL());
  const seen = new Set();
  await waitFor(async () => seen.add(await picture()).size >= 4, { what: 'the waterfall to move' });
}

/** Playwright's mouse waits for a busy page between the taps, which a finger does not. So each event states its time. */
export async function doubleTap(page, name) {
  const { x, y, width, height } = await page.getByRole('button', { name, exact: true }).boundingBox();
  const input = await page.context().newCDPSession(page);
  const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
  const startMs = Date.now();
  for (const [step, type] of ['mousePressed', 'mouseReleased', 'mousePressed', 'mouseReleased'].entries()) {
    await input.send('Input.dispatchMouseEvent', { ...spot, type, timestamp: (startMs + 40 * step) / 1000 });
    await page.waitForTimeout(40);
  }
  await page.waitForTimeout(600);
}
