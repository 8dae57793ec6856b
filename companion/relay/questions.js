import { UserError } from '../../system/userError.js';
import { signInToRelay } from './signIn.js';

/** @import { RelayStation } from '../../core/relay/protocol.js' */

/** @param {string} text */
function required(text) {
  if (!text) throw new UserError('This cannot be left empty.');
  return text;
}

/**
 * Signs the owner in, asking for what the flags leave open. The password has no flag, since other users of the
 * computer can read a command line; a script pipes it in.
 * @param {import('../questions.js').Interview} interview
 * @param {{address?: string, user?: string, station?: string}} given
 */
export async function askForRelay({ ask, askSecret, choose }, { address, user, station }) {
  /** @param {RelayStation[]} owned */
  async function chooseStation(owned) {
    if (station) {
      const named = owned.find(({ name }) => name.toLowerCase() === station.toLowerCase());
      if (named) return named;
      throw new UserError(`you own no station named ${station}, only ${owned.map(({ name }) => name).join(', ')}`);
    }
    if (owned.length === 1) return owned[0];
    return choose(
      'Which station is this?',
      owned.map(one => /** @type {[string, RelayStation]} */ ([one.name, one])),
    );
  }

  return signInToRelay({
    address: address ?? (await ask('The relay’s address:', required)),
    askCredentials: async () => ({
      user: user ?? (await ask('The station owner’s callsign:', required)),
      password: await askSecret('Relay password:'),
    }),
    chooseStation,
  });
}
