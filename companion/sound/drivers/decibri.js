import { Microphone, Speaker } from 'decibri';
import { bytesToPcm, pcmToBytes } from '../../../core/link/pcm.js';
import { BASE_RATE_HZ } from '../../../core/modes.js';
import { steadyNow } from '../../clock.js';
import { BUFFER_MS, CARD_RATE_HZ, SAMPLES_PER_MS } from './card.js';

/** @import { SoundDevice, SoundDriver } from './types.js' */

const BLOCK_SAMPLES = 480;

/** A device's index changes with what is plugged in. @param {SoundDevice} device */
const selectorOf = device => (device.id ? { id: device.id } : device.name);

/** Both halves of a USB codec have the card's name. @param {SoundDevice & { isDefault: boolean }} device */
const listed = ({ id, name, isDefault }) => ({ id, name, card: name.trim(), isDefault });

/**
 * For macOS. Core Audio has no long buffer outside the process, so the library's own thread and queue stand in.
 * @type {SoundDriver}
 */
export const driver = {
  list: () => ({ inputs: Microphone.devices().map(listed), outputs: Speaker.devices().map(listed) }),

  openInput(device) {
    /** @type {Buffer[]} */
    const blocks = [];
    const options = { device: selectorOf(device), sampleRate: BASE_RATE_HZ, framesPerBuffer: BLOCK_SAMPLES };
    const microphone = new Microphone(options).on('data', block => blocks.push(block)).on('error', () => {});
    return {
      close: () => microphone.stop(),
      read() {
        if (microphone.errored) throw microphone.errored;
        return bytesToPcm(Buffer.concat(blocks.splice(0)));
      },
    };
  },

  openOutput(device) {
    const open = () => new Speaker({ device: selectorOf(device), sampleRate: CARD_RATE_HZ }).on('error', () => {});
    let speaker = open();
    let queuedUntilMs = -Infinity;
    return {
      close: () => speaker.stop(),
      capacityMs: BUFFER_MS,
      queuedMs() {
        if (speaker.errored) throw speaker.errored;
        return Math.max(0, queuedUntilMs - steadyNow());
      },
      write(samples) {
        speaker.write(pcmToBytes(samples));
        queuedUntilMs = Math.max(queuedUntilMs, steadyNow()) + samples.length / SAMPLES_PER_MS;
      },
      clear() {
        speaker.stop();
        queuedUntilMs = -Infinity;
        speaker = open();
      },
    };
  },
};
