import { bandOf } from '../bands/bands.js';
import { formatMhz, parseMhz, toAsciiNumber } from '../bands/frequencyText.js';
import { isCallsign, normalizeCallsign } from '../callsign.js';
import { lookupDxcc } from '../dxcc/lookup.js';
import { normalizeLocator } from '../locator.js';
import { formatReport } from '../messages/fields.js';
import { contradictsBand, DAY_MS, endOnOrAfter, isLoggedGrid, utcFromDigits } from './record.js';

/**
 * @typedef {import('./record.js').Qso} Qso
 * @typedef {'call' | 'grid' | 'date' | 'start' | 'end' | 'freq' | 'band' | 'mode' | 'rstSent' | 'rstRcvd' | 'notes'
 *   | 'stationCall' | 'operator' | 'myGrid'} DraftField
 * @typedef {Record<DraftField, string>} Draft A contact as its form shows it.
 * @typedef {'call' | 'locator' | 'date' | 'future' | 'time' | 'frequency' | 'band' | 'otherBand' | 'report' | 'notes'} DraftError
 * @typedef {Partial<Record<DraftField, DraftError>>} DraftErrors
 */

export const MAX_NOTES_LENGTH = 2000;

/** @param {number} utcMs */
const isoOf = utcMs => new Date(utcMs).toISOString();

/** @param {Qso} qso @returns {Draft} */
export const toDraft = qso => ({
  call: qso.call,
  grid: qso.grid ?? '',
  date: isoOf(qso.startMs).slice(0, 10),
  start: isoOf(qso.startMs).slice(11, 19),
  end: qso.endMs === null ? '' : isoOf(qso.endMs).slice(11, 19),
  freq: qso.freqHz === null ? '' : formatMhz(qso.freqHz),
  band: qso.band ?? '',
  mode: qso.mode,
  rstSent: qso.rstSent ?? '',
  rstRcvd: qso.rstRcvd ?? '',
  notes: qso.notes,
  stationCall: qso.stationCall ?? '',
  operator: qso.operator ?? '',
  myGrid: qso.myGrid ?? '',
});

/**
 * What the form for a new contact starts from.
 * @param {{nowMs: number, mode: string, freqHz: number | null, callsign: string, locator: string}} station
 * @returns {Qso}
 */
export const blankQso = ({ nowMs, mode, freqHz, callsign, locator }) => ({
  call: '',
  grid: null,
  band: bandOf(freqHz),
  mode,
  submode: null,
  freqHz,
  startMs: 1000 * Math.floor(nowMs / 1000),
  endMs: null,
  rstSent: null,
  rstRcvd: null,
  dxccId: null,
  notes: '',
  stationCall: callsign || null,
  operator: null,
  myGrid: locator || null,
  demo: false,
  extra: null,
});

/** Keeps band and frequency in step. @param {Draft} draft @param {DraftField} field @param {string} text @returns {Draft} */
export function editDraft(draft, field, text) {
  const edited = { ...draft, [field]: text };
  return field === 'freq' ? { ...edited, band: bandOf(parseMhz(text)) ?? draft.band } : edited;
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

/** @param {string} date @param {string} time */
const toUtcMs = (date, time) =>
  utcFromDigits(toDigits(date, /^(\d{4})\D(\d\d?)\D(\d\d?)$/), toDigits(time, /^(\d\d?)\D(\d\d)(?:\D(\d\d))?$/));

/** @param {string} text */
function toReport(text) {
  const report = toAsciiNumber(text)
    .replace(/[\u2212\u2013]/, '-')
    .toUpperCase();
  return /^[+-]\d\d?$/.test(report) ? formatReport(Number(report)) : report;
}

/** @satisfies {Record<string, {normalize: (text: string) => string, isValid: (text: string) => boolean, error: DraftError}>} */
const RULES = {
  call: { normalize: normalizeCallsign, isValid: isCallsign, error: 'call' },
  locator: { normalize: normalizeLocator, isValid: isLoggedGrid, error: 'locator' },
  report: { normalize: toReport, isValid: text => /^[0-9A-Z+-]{1,8}$/.test(text), error: 'report' },
};
const OPTIONAL_FIELDS = /** @type {const} */ ([
  ['grid', RULES.locator],
  ['myGrid', RULES.locator],
  ['stationCall', RULES.call],
  ['operator', RULES.call],
  ['rstSent', RULES.report],
  ['rstRcvd', RULES.report],
]);

/** @param {Draft} draft @param {number} nowMs @param {DraftErrors} errors */
function readTimes({ date, start, end }, nowMs, errors) {
  const dayMs = toUtcMs(date, '0000');
  const startOfDayMs = toUtcMs('19700101', start);
  const endOfDayMs = toUtcMs('19700101', end);
  if (dayMs === null) errors.date = 'date';
  else if (dayMs > nowMs + DAY_MS) errors.date = 'future';
  if (startOfDayMs === null) errors.start = 'time';
  if (endOfDayMs === null && end.trim()) errors.end = 'time';
  if (dayMs === null || startOfDayMs === null) return {};
  const startMs = dayMs + startOfDayMs;
  return { startMs, endMs: endOfDayMs === null ? null : endOnOrAfter(startMs, dayMs + endOfDayMs) };
}

/** @param {Draft} draft @param {DraftErrors} errors */
function readFrequency({ freq, band }, errors) {
  const freqHz = parseMhz(freq) || null;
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

  if (changed('call')) {
    qso.call = normalizeCallsign(draft.call);
    if (!isCallsign(qso.call)) errors.call = 'call';
    if (qso.call !== before.call) qso.dxccId = lookupDxcc(qso.call)?.id ?? null;
  }
  for (const [field, { normalize, isValid, error }] of OPTIONAL_FIELDS) {
    if (!changed(field)) continue;
    const value = normalize(draft[field]);
    if (value && !isValid(value)) errors[field] = error;
    qso[field] = value || null;
  }
  if (changed('date', 'start', 'end')) Object.assign(qso, readTimes(draft, nowMs, errors));
  if (changed('freq', 'band')) Object.assign(qso, readFrequency(draft, errors));
  if (changed('mode')) Object.assign(qso, { mode: draft.mode, submode: null });
  if (changed('notes')) {
    qso.notes = draft.notes.replace(/\r\n?/g, '\n').trim();
    if (qso.notes.length > Math.max(MAX_NOTES_LENGTH, before.notes.length)) errors.notes = 'notes';
  }
  return { qso: Object.keys(errors).length === 0 ? qso : null, errors };
}
