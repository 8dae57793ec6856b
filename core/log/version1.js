// Version 1 of the stored log kept modes, bands, frequencies and locators as a file spelt them. They are read here as
// an import now reads them, or the same file would double its contacts.
import { isBandName, readBand } from './bandNames.js';
import { UNREAD_PREFIX, withExtras } from './extras.js';
import { readMode } from './modeNames.js';
import { readLocator } from './record.js';

/** @typedef {import('./record.js').QsoRecord} QsoRecord */

/** @param {QsoRecord} record @param {string} name @param {string | undefined} unread */
function moveAside(record, name, unread) {
  record.extra = withExtras(record.extra, { [name]: '', ...(unread && { [UNREAD_PREFIX + name]: unread }) });
}

/** @param {QsoRecord} record */
function rereadBand(record) {
  const stated = record.freqHz ? String(record.freqHz / 1e6) : record.extra?.FREQ;
  Object.assign(record, readBand(record.band, stated));
  moveAside(record, 'FREQ', record.freqHz ? undefined : stated);
}

/** @param {QsoRecord} record @param {'grid' | 'myGrid'} field @param {string} name @param {string} stated */
function rereadLocator(record, field, name, stated) {
  const locator = record[field] === null ? readLocator(stated.toUpperCase()) : null;
  moveAside(record, name, locator ? undefined : stated);
  record[field] ??= locator?.grid ?? null;
  if (locator?.extension) record.extra = withExtras(record.extra, { [`${name}_EXT`]: locator.extension });
}

/** Changes a record that has just been read. @param {QsoRecord} record */
export function upgradeVersion1(record) {
  const { extra } = record;
  // It did not note whether a time had seconds. Where none show, it may have had none.
  record.toMinute = record.startMs % 60000 === 0 && (record.endMs ?? 0) % 60000 === 0;
  const { mode, submode } = readMode(record.mode, record.submode);
  record.mode = mode;
  record.submode = submode;
  if (!isBandName(record.band) || extra?.FREQ) rereadBand(record);
  // What it could not read, it left among the other fields.
  if (!extra) return;
  if (extra.GRIDSQUARE) rereadLocator(record, 'grid', 'GRIDSQUARE', extra.GRIDSQUARE);
  if (extra.MY_GRIDSQUARE) rereadLocator(record, 'myGrid', 'MY_GRIDSQUARE', extra.MY_GRIDSQUARE);
  if (extra.TIME_OFF) moveAside(record, 'TIME_OFF', extra.TIME_OFF);
  if (extra.QSO_DATE_OFF) moveAside(record, 'QSO_DATE_OFF', extra.QSO_DATE_OFF);
}
