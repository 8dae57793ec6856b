import { parsePort } from '../address.js';
import { RelayError } from './protocol.js';

// React Native's URL class is partial, and this pattern admits nothing that parsers read differently: no user name,
// escape or backslash.
const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(\/.*)?$/;
/** People paste an invitation, or whichever of the relay's pages they have open. */
const OWN_PAGE = /^\/(register|sign-in|account|stations\/\w+)?\/?([?#]\S*)?$/;
const LOOPBACK = /^(localhost|127(\.(25[0-5]|2[0-4]\d|1?\d?\d)){3}|\[::1\])$/;

/** @param {string} host A name, an IPv4 address, or an IPv6 address in brackets. */
export const isLoopback = host => LOOPBACK.test(host);

/**
 * The origin of a relay from its address as typed, or from a link to one of its pages. Without a scheme it is https.
 * @param {string} text
 * @throws {RelayError} badAddress; or insecureAddress, for plain http to another machine.
 */
export function relayOrigin(text) {
  const match = ADDRESS.exec(text.trim().toLowerCase());
  if (!match) throw new RelayError('badAddress');
  const [, scheme = 'https', host, port, path = '/'] = match;
  if (!OWN_PAGE.test(path) || (port && !parsePort(port))) throw new RelayError('badAddress');
  if (scheme === 'http' && !isLoopback(host)) throw new RelayError('insecureAddress');
  return `${scheme}://${host}${port ? `:${Number(port)}` : ''}`;
}

/** The station that an invitation names. @param {string} text An address as typed. */
export const invitedStationOf = text => /[?&]station=(\w+)/.exec(text.toLowerCase())?.[1] ?? null;

/** Whether a stored value is what `relayOrigin` gives. @param {unknown} value */
export function isRelayOrigin(value) {
  try {
    return relayOrigin(String(value)) === value;
  } catch {
    return false;
  }
}
