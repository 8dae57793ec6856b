/** @import { ListedDevice } from './types.js' */
/** @typedef {{ name: string, description: string }} Hint What ALSA says of one of its devices. */

/** Converters that every ALSA has, and that lead nowhere by themselves. */
const PLUG_INS = /^(null|lavrate|samplerate|speex(rate)?|jack|oss|upmix|vdownmix)$/;
const SOUND_SERVERS = /^(default|pulse|pipewire)$/;
const CARD = /^(\w+):CARD=([^,]+)(?:,DEV=(\d+))?/;

/**
 * ALSA offers each card a dozen ways, all under one name. Only `plughw:` is kept: it takes any format, and while the
 * companion holds it no other program's sound can reach the radio. Some systems list only `sysdefault:` for a card.
 * @param {Hint[]} hints @returns {ListedDevice[]}
 */
export function devicesOfHints(hints) {
  /** @type {Map<string, ListedDevice>} */
  const devices = new Map();
  for (const { name, description } of hints) {
    const [, way, card, device = 0] = CARD.exec(name) ?? [];
    if (card ? !['hw', 'plughw', 'sysdefault'].includes(way) : PLUG_INS.test(name)) continue;
    const id = `alsa:${card ? `plughw:CARD=${card},DEV=${device}` : name}`;
    const title = description.split('\n')[0] || name;
    if (!devices.has(id)) devices.set(id, { id, name: title, card: card ?? name, isDefault: SOUND_SERVERS.test(name) });
  }
  return [...devices.values()];
}

/** Bare hardware seldom takes one channel. @param {string} id */
export const pcmNameOf = id => id.replace(/^alsa:/, '').replace(/^hw:/, 'plughw:');
