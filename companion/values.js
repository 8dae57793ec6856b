// What the operator types, as a flag or as an answer. Each reader throws a UserError that says what is expected.
import { isIPv4 } from 'node:net';
import { UserError } from '../system/userError.js';
import { parseAddress, parseListeningPort } from '../core/address.js';
import { isCallsign, normalizeCallsign } from '../core/callsign.js';
import { BAUD_RATES, parseCivAddress, radioById } from '../core/cat/radios.js';
import { DEFAULT_CAT_PORT } from '../core/cat/rig.js';
import { DEFAULT_LAN_PORT } from '../core/link/packets.js';
import { isLocator, normalizeLocator } from '../core/locator.js';

/** @template T @param {string} expected @param {(text: string) => T | null | false} parse */
const reader = (expected, parse) => (/** @type {string} */ text) => {
  const value = parse(text);
  if (value === null || value === false) throw new UserError(`"${text}" is not ${expected}.`);
  return /** @type {T} */ (value);
};

/** A name will not do: packets are checked against this very address. */
export const readPhone = reader('an IP address such as 192.168.1.23 or 192.168.1.23:5555', text => {
  const address = parseAddress(text, DEFAULT_LAN_PORT);
  return address !== null && isIPv4(address.host) && address;
});
export const readRigctld = reader('an address such as 127.0.0.1:4533', text => parseAddress(text, DEFAULT_CAT_PORT));
export const readCatPort = reader('a port from 0 to 65535', parseListeningPort);
export const readCall = reader('a callsign', text => isCallsign(normalizeCallsign(text)) && normalizeCallsign(text));
export const readGrid = reader(
  'a locator such as JO62 or JO62QM',
  text => isLocator(normalizeLocator(text)) && normalizeLocator(text),
);
export const readRadioId = reader('a known radio; --list shows them', text => {
  const id = text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return (id === 'none' || radioById(id) !== null) && id;
});
export const readBaud = reader(`one of ${BAUD_RATES.join(', ')}`, text => BAUD_RATES.includes(+text) && +text);
export const readCivAddress = reader('a CI-V address such as 94', parseCivAddress);
export const readSeed = reader('a whole number', text => /^\d{1,9}$/.test(text) && Number(text));
