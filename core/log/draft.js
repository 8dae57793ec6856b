import { bandOf } from '../bands/bands.js';
import { formatMhz, parseMhz, toAsciiNumber } from '../bands/frequencyText.js';
import { isCallsign, normalizeCallsign } from '../callsign.js';
import { normalizeLocator } from '../locator.js';
import { formatReport } from '../messages/fields.js';
import { contradictsBand, readBand } from './bandNames.js';
import { withoutOutdated } from './corrections.js';
import { withExtras } from './extras.js';
import { toWellFormed } from './letters.js';
import { reportsInDb } from './modeNames.js';
import { parkFields, parkOf, parsePark } from './park.js';
import { endOnOrAfter, readLocator, toWholeSecond, utcFromDigits } from './record.js';

/**
 * @typedef {import('./record.js').Qso} Qso
 * @typedef {'call' | 'grid' | 'date' | 'start' | 'end' | 'freq' | 'band' | 'mode' | 'rstSent' | 'rstRcvd' | 'notes'
 *   | 'comment' | 'stationCall' | 'operator' | 'myGrid' | 'park'} DraftField
 * @typedef {Record<DraftField, string>} Draft A contact as its form shows it.
 * @typedef {'call' | 'locator' | 'date' | 'future' | 'time' | 'beforeStart' | 'frequency' | 'band' | 'otherBand'
 *   | 'report' | 'notes' | 'park'} DraftError
 * @typedef {Partial<Record<DraftField, DraftError>>} DraftErrors
 */

export const MAX_NOTES_LENGTH = 2000;
/** A time that is typed from a watch may be a little ahead of ours. */
const MAX_AHEAD_MS = 10 * 60000;
/** An end before the start lies after midnight, unless the contact would then be longer than this. */
const MAX_OVERNIGHT_MS = 3 * 3600000;

/** @param {number} utcMs */
const isoOf = utcMs => new Date(utcMs).toISOString();

/** @param {Qso} qso @returns {Draft} */
export const toDraft = qso => ({
  call: qso.call,
  grid: qso.grid ? qso.grid + (qso.extra?.GRIDSQUARE_EXT ?? '') : '',
  date: isoOf(qso.startMs).slice(0, 10),
  start: isoOf(qso.startMs).slice(11, qso.toMinute ? 16 : 19),
  end: qso.endMs === null ? '' : isoOf(qso.endMs).slice(11, 19),
  freq: qso.freqHz === null ? '' : formatMhz(qso.freqHz),
  band: qso.band ?? '',
  mode: qso.mode,
  rstSent: qso.rstSent ?? '',
  rstRcvd: qso.rstRcvd ?? '',
  notes: qso.notes,
  comment: qso.extra?.COMMENT ?? '',
  stationCall: qso.stationCall ?? '',
  operator: qso.operator ?? '',
  myGrid: qso.myGrid ? qso.myGrid + (qso.extra?.MY_GRIDSQUARE_EXT ?? '') : '',
  park: parkOf(qso),
});

/**
 * What the form for a new contact starts from.
 * @param {{nowMs: number, mode: string, freqHz: number | null, callsign: string, locator: string, park?: string}} station
 * @returns {Qso}
 */
export const blankQso = ({ nowMs, mode, freqHz, callsign, locator, park }) => ({
  call: '',
  grid: null,
  band: bandOf(freqHz),
  mode,
  submode: null,
  freqHz,
  startMs: toWholeSecond(nowMs),
  toMinute: false,
  endMs: null,
  rstSent: null,
  rstRcvd: null,
  dxccId: null,
  notes: '',
  stationCall: callsign || null,
  operator: null,
  myGrid: locator || null,
  demo: false,
  extra: park ? parkFields(park) : null,
});

/** A frequency in MHz, or in kHz where only that puts it in a band. @param {string} text @param {string} band */
function parseFrequency(text, band) {
  const mhz = String((parseMhz(text) ?? 0) / 1e6);
  return readBand(band || null, mhz).freqHz ?? readBand(null, mhz).freqHz;
}

/** Keeps band and frequency in step. @param {Draft} draft @param {DraftField} field @param {string} text @returns {Draft} */
export function editDraft(draft, field, text) {
  const edited = { ...draft, [field]: text };
  return field === 'freq' ? { ...edited, band: bandOf(parseFrequency(text, draft.band)) ?? draft.band } : edited;
}

/** Takes any separator or none, since a numeric keypad has few. @param {string} text @param {RegExp} separated */
function toDigits(text, separated) {
  const typed = toAsciiNumber(text);
  return (
    separated
      .exec(typed)
      ?.slice(1)
      .map(part => part?.padStart(2, '0'))
      .join('') ?? typed
  );
}

/** @param {string} text */
const toTimeDigits = text => toDigits(text, /^(\d\d?)\D(\d\d)(?:\D(\d\d))?$/);

/** 59 is a report in RST whatever the mode, since no report in decibels is so high. @param {string} text @param {boolean} inDb */
function toReport(text, inDb) {
  const report = toAsciiNumber(text)
    .replace(/[\u2212\u2013]/, '-')
    .toUpperCase();
  return /^[+-]\d\d?$/.test(report) || (inDb && /^[0-4]?\d$/.test(report)) ? formatReport(Number(report)) : report;
}

/** @param {string} text */
const toNotes = text => toWellFormed(text).replace(/\r\n?/g, '\n').trim();

/** @param {Draft} draft @param {number} nowMs @param {DraftErrors} errors */
function readTimes({ date, start, end }, nowMs, errors) {
  const dayMs = utcFromDigits(toDigits(date, /^(\d{4})\D(\d\d?)\D(\d\d?)$/), '0000');
  const startOfDayMs = utcFromDigits('19700101', toTimeDigits(start));
  const endOfDayMs = utcFromDigits('19700101', toTimeDigits(end));
  if (dayMs === null) errors.date = 'date';
  if (startOfDayMs === null) errors.start = 'time';
  if (endOfDayMs === null && end.trim()) errors.end = 'time';
  if (dayMs === null || startOfDayMs === null) return {};

  const startMs = dayMs + startOfDayMs;
  const endMs = endOfDayMs === null ? null : endOnOrAfter(startMs, dayMs + endOfDayMs);
  const latestMs = nowMs + MAX_AHEAD_MS;
  if (startMs > latestMs) errors[dayMs > latestMs ? 'date' : 'start'] = 'future';
  else if (endMs !== null && Number(endOfDayMs) < startOfDayMs && endMs - startMs > MAX_OVERNIGHT_MS)
    errors.end = 'beforeStart';
  else if (endMs !== null && endMs > latestMs) errors.end = 'future';
  return { startMs, toMinute: toTimeDigits(start).length === 4, endMs };
}

/** @param {Draft} draft @param {DraftErrors} errors */
function readFrequency({ freq, band }, errors) {
  const freqHz = parseFrequency(freq, band);
  if (freqHz === null && freq.trim()) errors.freq = 'frequency';
  else if (freqHz !== null && contradictsBand(freqHz, band || null)) errors.freq = 'otherBand';
  else if (!band) errors.band = 'band';
  return { freqHz, band };
}

/**
 * Applies a form to the contact that it was made from. Only what was changed is checked and replaced, so an imported
 * contact that breaks our rules can still be given a note.
 * @template {Qso} Contact
 * @param {Contact} before
 * @param {Draft} draft
 * @param {number} nowMs
 * @returns {{qso: Contact | null, errors: DraftErrors}}
 */
export function applyDraft(before, draft, nowMs) {
  const shown = toDraft(before);
  const isNew = before.call === '';
  const changed = (/** @type {DraftField[]} */ ...fields) =>
    isNew || fields.some(field => draft[field] !== shown[field]);
  /** @type {DraftErrors} */
  const errors = {};
  const qso = { ...before };
  /** @type {Record<string, string | undefined>} */
  const extras = {};

  if (changed('call')) {
    qso.call = normalizeCallsign(draft.call);
    if (!isCallsign(qso.call)) errors.call = 'call';
  }
  for (const field of /** @type {const} */ (['stationCall', 'operator'])) {
    if (!changed(field)) continue;
    const call = normalizeCallsign(draft[field]);
    if (call && !isCallsign(call)) errors[field] = 'call';
    qso[field] = call || null;
  }
  for (const field of /** @type {const} */ (['grid', 'myGrid'])) {
    if (!changed(field)) continue;
    const locator = readLocator(normalizeLocator(draft[field]));
    if (!locator && draft[field].trim()) errors[field] = 'locator';
    qso[field] = locator?.grid ?? null;
    extras[field === 'grid' ? 'GRIDSQUARE_EXT' : 'MY_GRIDSQUARE_EXT'] = locator?.extension;
  }
  if (changed('mode')) Object.assign(qso, { mode: draft.mode, submode: null });
  for (const field of /** @type {const} */ (['rstSent', 'rstRcvd'])) {
    if (!changed(field)) continue;
    const report = toReport(draft[field], reportsInDb(qso));
    if (!/^[0-9A-Z+-]{0,8}$/.test(report)) errors[field] = 'report';
    qso[field] = report || null;
  }
  if (changed('date', 'start', 'end')) Object.assign(qso, readTimes(draft, nowMs, errors));
  if (changed('freq', 'band')) Object.assign(qso, readFrequency(draft, errors));
  if (changed('notes')) qso.notes = toNotes(draft.notes);
  if (changed('comment')) extras.COMMENT = toNotes(draft.comment).replaceAll('\n', ' ');
  for (const field of /** @type {const} */ (['notes', 'comment'])) {
    if (draft[field].trim().length > Math.max(MAX_NOTES_LENGTH, shown[field].length)) errors[field] = 'notes';
  }
  if (draft.park !== shown.park) {
    const park = parsePark(draft.park);
    if (!park && draft.park.trim()) errors.park = 'park';
    Object.assign(extras, parkFields(park ?? ''));
  }
  if (Object.keys(errors).length > 0) return { qso: null, errors };
  return { qso: withoutOutdated(before, { ...qso, extra: withExtras(qso.extra, extras) }), errors };
}
