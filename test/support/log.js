import { encodeChunk } from '../../core/log/chunks.js';
import { press } from './station.js';

/** Stored values that hold these contacts, for `openApp`'s `storage`. */
export const storedLog = records => ({ 'log.first': encodeChunk(records) });

export const mapOf = page => page.frameLocator('iframe[title="Map"]');

/** Presses Import and picks a file, given as a path or as `{name, mimeType, buffer}`. */
export async function importFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Import')]);
  await chooser.setFiles(file);
}

/** By the keyboard, for a control that has just taken the place of the last one tapped, and would drop a second tap. */
export const pressAgain = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).press('Enter');
