export const LIMITS = {
  /** For each network address. A club shares one, so right passwords are not counted. */
  wrongPasswords: { max: 20, timeWindow: '5 minutes' },
  /** For each address: a whole club in one evening, but no more than 20 an hour in the long run. */
  registrations: { max: 240, timeWindow: '12 hours' },
  changes: { max: 60, timeWindow: '1 minute' },
};
