import { constants } from 'node:os';
import koffi from 'koffi';
import { devicesOfHints, pcmNameOf } from './alsaDevices.js';
import { BUFFER_MS, CARD_RATE_HZ, createRateConverter, SAMPLES_PER_MS } from './card.js';

/** @import { SoundDevice, SoundDriver } from './types.js' */

const [PLAYBACK, CAPTURE] = [0, 1];
const [NONBLOCK, S16_LE, RW_INTERLEAVED] = [1, 2, 3];
const PERIOD_MS = 20;
const { EAGAIN, EPIPE } = constants.errno;
const ESTRPIPE = 86;

const alsa = koffi.load('libasound.so.2');
const free = koffi.load(null).func('void free(void *)');
const strerror = alsa.func('str snd_strerror(int)');
const listHints = alsa.func('int snd_device_name_hint(int, str, _Out_ void **)');
const readHint = alsa.func('void *snd_device_name_get_hint(void *, str)');
const freeHints = alsa.func('int snd_device_name_free_hint(void *)');
/** @param {string} name Without `snd_pcm_`. @param {string} [parameters] After the first, which is always a pointer. */
const pcmCall = (name, parameters, result = 'int') =>
  alsa.func(`${result} snd_pcm_${name}(void *${parameters ? `, ${parameters}` : ''})`);
const pcm = {
  open: alsa.func('int snd_pcm_open(_Out_ void **, str, int, int)'),
  paramsSize: alsa.func('size_t snd_pcm_hw_params_sizeof()'),
  anyParams: pcmCall('hw_params_any', 'void *'),
  setAccess: pcmCall('hw_params_set_access', 'void *, int'),
  setFormat: pcmCall('hw_params_set_format', 'void *, int'),
  setChannels: pcmCall('hw_params_set_channels', 'void *, uint'),
  setRate: pcmCall('hw_params_set_rate', 'void *, uint, int'),
  setBuffer: pcmCall('hw_params_set_buffer_size_near', 'void *, _Inout_ ulong *'),
  setPeriod: pcmCall('hw_params_set_period_size_near', 'void *, _Inout_ ulong *, void *'),
  applyParams: pcmCall('hw_params', 'void *'),
  prepare: pcmCall('prepare'),
  start: pcmCall('start'),
  drop: pcmCall('drop'),
  close: pcmCall('close'),
  avail: pcmCall('avail', '', 'long'),
  read: pcmCall('readi', 'void *, ulong', 'long'),
  write: pcmCall('writei', 'void *, ulong', 'long'),
};

// ALSA prints to the console unless it has a handler. Any C function that ignores its arguments will do.
alsa.func('int snd_lib_error_set_handler(void *)')(alsa.symbol('snd_asoundlib_version'));

/** @param {number} result */
function check(result) {
  if (result < 0) throw new Error(strerror(result));
  return result;
}

/** The buffer ran full or dry, or the computer slept. @param {number} result */
const isInterrupted = result => result === -EPIPE || result === -ESTRPIPE;

/** @param {SoundDevice} device @param {number} direction */
function open({ id }, direction) {
  const opened = [null];
  check(pcm.open(opened, pcmNameOf(id), direction, NONBLOCK));
  const [handle] = opened;
  try {
    const params = Buffer.alloc(pcm.paramsSize());
    const bufferSamples = [BUFFER_MS * SAMPLES_PER_MS];
    check(pcm.anyParams(handle, params));
    check(pcm.setAccess(handle, params, RW_INTERLEAVED));
    check(pcm.setFormat(handle, params, S16_LE));
    check(pcm.setChannels(handle, params, 1));
    check(pcm.setRate(handle, params, CARD_RATE_HZ, 0));
    check(pcm.setBuffer(handle, params, bufferSamples));
    check(pcm.setPeriod(handle, params, [PERIOD_MS * SAMPLES_PER_MS], null));
    check(pcm.applyParams(handle, params));
    if (direction === CAPTURE) check(pcm.start(handle));
    return { handle, bufferSamples: bufferSamples[0], close: () => void pcm.close(handle) };
  } catch (error) {
    pcm.close(handle);
    throw error;
  }
}

/** @param {unknown} hint @param {string} field @returns {string} */
function fieldOf(hint, field) {
  const text = readHint(hint, field);
  const value = text ? koffi.decode.string(text) : '';
  free(text);
  return value;
}

/** @type {SoundDriver} */
export const driver = {
  list() {
    const list = [null];
    check(listHints(-1, 'pcm', list));
    /** @type {{ name: string, description: string, only: string }[]} */
    const hints = [];
    for (let hint; (hint = koffi.decode(list[0], hints.length * koffi.sizeof('void *'), 'void *'));) {
      hints.push({ name: fieldOf(hint, 'NAME'), description: fieldOf(hint, 'DESC'), only: fieldOf(hint, 'IOID') });
    }
    freeHints(list[0]);
    return {
      inputs: devicesOfHints(hints.filter(({ only }) => only !== 'Output')),
      outputs: devicesOfHints(hints.filter(({ only }) => only !== 'Input')),
    };
  },

  openInput(device) {
    const { handle, bufferSamples, close } = open(device, CAPTURE);
    const recorded = new Int16Array(bufferSamples);
    const convert = createRateConverter();
    return {
      close,
      read() {
        const count = pcm.read(handle, recorded, bufferSamples);
        if (!isInterrupted(count)) return convert(recorded.subarray(0, count === -EAGAIN ? 0 : check(count)));
        check(pcm.prepare(handle));
        check(pcm.start(handle));
        return null;
      },
    };
  },

  openOutput(device) {
    const { handle, bufferSamples, close } = open(device, PLAYBACK);
    function clear() {
      pcm.drop(handle);
      check(pcm.prepare(handle));
    }
    return {
      close,
      clear,
      capacityMs: bufferSamples / SAMPLES_PER_MS,
      queuedMs() {
        const room = pcm.avail(handle);
        if (!isInterrupted(room)) return Math.max(0, bufferSamples - check(room)) / SAMPLES_PER_MS;
        clear();
        return 0;
      },
      write(samples) {
        const count = pcm.write(handle, samples, samples.length);
        // Whatever was not taken shows in the queue's length.
        if (count !== -EAGAIN && !isInterrupted(count)) check(count);
      },
    };
  },
};
