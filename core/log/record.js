/**
 * @typedef {object} QsoRecord One contact in the log. Times are UTC, in whole seconds, as ADIF has them.
 * @property {string} id
 * @property {string} call
 * @property {string | null} grid Upper case; 2, 4, 6 or 8 characters.
 * @property {string | null} band ADIF's name in lower case, such as `20m`.
 * @property {string} mode `FT8`, `FT4`, `FT2`, or any other ADIF mode.
 * @property {string | null} submode ADIF's submode, for modes other than our three.
 * @property {number | null} freqHz Dial plus transmit offset.
 * @property {number} startMs
 * @property {number | null} endMs
 * @property {string | null} rstSent As exchanged: `+00`, `-12`, `59`.
 * @property {string | null} rstRcvd
 * @property {number | null} dxccId 0 means "in no entity".
 * @property {string} notes
 * @property {string | null} stationCall The call used on the air.
 * @property {string | null} operator
 * @property {string | null} myGrid
 * @property {boolean} demo Made on the demo or on a simulated or replayed band.
 * @property {Record<string, string> | null} extra Imported ADIF fields that we do not use, by upper-case name.
 */

/** @typedef {Omit<QsoRecord, 'id'>} Qso A contact that has no place in the log yet. */

/**
 * @typedef {object} CompletedQso What the sequencer knows when a contact is complete.
 * @property {string} call
 * @property {string | null} grid
 * @property {string} mode
 * @property {number | null} freqHz Dial plus transmit offset; null when the dial is unknown.
 * @property {number} startMs
 * @property {number} endMs
 * @property {number | null} sentDb
 * @property {number | null} rcvdDb
 * @property {string} stationCall
 * @property {string | null} operator
 * @property {string | null} myGrid
 * @property {boolean} demo
 */

export {};
