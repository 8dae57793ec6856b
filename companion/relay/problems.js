/** By `RelayError` code or close reason. @type {Record<string, string>} */
const TEXTS = {
  badAddress: 'that is not a relay address; give a host name such as relay.example.org',
  insecureAddress: 'plain http would expose the password, so it works only on this computer; use https',
  certificate: "the relay's certificate is not valid for its address",
  unreachable: 'the relay cannot be reached',
  notARelay: 'what answers at that address is not a Hamdigi relay',
  refused: 'sign-in refused; check the callsign and the password',
  tooManyAttempts: 'too many wrong passwords from this network; try again in five minutes',
  busy: 'the relay is busy signing others in; try again in a minute',
  cannotSave: "the relay's disk is full or failing; tell its administrator",
  noOwnStation: "this account owns no station; add one on the relay's web page",
  tokenRefused: 'this companion has been signed out; sign in again with --relay',
  notAllowed: "only a station's owner can attach its companion",
  replaced: 'another companion has taken over this station; restart this one to take it back',
  relayStopped: 'the relay has stopped',
  tooSlow: 'the connection is too slow for the audio',
  malformed: "the relay cannot read this companion's packets; update both to the same version",
};

/** @param {string} code */
export const describeProblem = code => TEXTS[code] ?? 'the connection was lost';

/** The `RelayError` code for a failure of `fetch` or ws. @param {Error & {code?: unknown}} error @returns {string} */
export function networkProblemOf(error) {
  if (error.cause instanceof Error) return networkProblemOf(error.cause);
  return /CERT|UNABLE_TO_VERIFY/.test(String(error.code)) ? 'certificate' : 'unreachable';
}
