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
