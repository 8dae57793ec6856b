import koffi from 'koffi';
import { BUFFER_MS, CARD_RATE_HZ, createRateConverter, SAMPLES_PER_MS } from './card.js';
import { ANY_CONTEXT, clearVariant, comInterface, createObject, freeMemory, guid, resultOf, using } from './com.js';
import { deviceOfEndpoint } from './wasapiDevices.js';

/** @import { ComObject } from './com.js' */
/** @import { ListedDevice, SoundDevice, SoundDriver } from './types.js' */

// Numbers, identifiers and slots are those of mmdeviceapi.h, audioclient.h and functiondiscoverykeys_devpkey.h.
const [RENDER, CAPTURE] = [0, 1];
const [CONSOLE_ROLE, ACTIVE, READ_ONLY, SHARED] = [0, 1, 0, 0];
/** Windows converts to and from whatever format the device is set to, with its better resampler. */
const CONVERT_FORMAT = 0x88000000;
const [DISCONTINUITY, SILENT] = [1, 2];
const TICKS_PER_MS = 10_000;
const WIDE_STRING = 31;
const ID_PREFIX = 'wasapi:';

const ENUMERATOR_CLASS = guid('bcde0395-e52f-467c-8e3d-c4579291692e');
const ENUMERATOR = guid('a95664d2-9614-4f35-a746-de8db63617e6');
const AUDIO_CLIENT = guid('1cb9ad4c-dbfa-4c32-b178-c2f568a703b2');
const RENDER_CLIENT = guid('f294acfc-3146-4483-a7bf-addca7c260e2');
const CAPTURE_CLIENT = guid('c8adbd64-e71e-48a0-a4de-185c395cd317');
/** "Microphone (USB Audio CODEC)", as the Sound control panel shows it. */
const FRIENDLY_NAME = Buffer.from([...guid('a45c254e-df1c-4efd-8020-67d146a850e0'), 14, 0, 0, 0]);

const asEnumerator = comInterface({
  listEndpoints: [3, 'int, uint, _Out_ void **'],
  getDefault: [4, 'int, int, _Out_ void **'],
  getDevice: [5, 'str16, _Out_ void **'],
});
const asCollection = comInterface({ getCount: [3, '_Out_ uint *'], item: [4, 'uint, _Out_ void **'] });
const asDevice = comInterface({
  activate: [3, 'void *, uint, void *, _Out_ void **'],
  openProperties: [4, 'uint, _Out_ void **'],
  getId: [5, '_Out_ void **'],
});
const asProperties = comInterface({ getValue: [5, 'void *, void *'] });
const asClient = comInterface({
  initialize: [3, 'int, uint, int64, int64, void *, void *'],
  getBufferSize: [4, '_Out_ uint *'],
  getPadding: [6, '_Out_ uint *'],
  start: [10],
  stop: [11],
  reset: [12],
  getService: [14, 'void *, _Out_ void **'],
});
const asRenderer = comInterface({ getBuffer: [3, 'uint, _Out_ void **'], releaseBuffer: [4, 'uint, uint'] });
const asCapturer = comInterface({
  getBuffer: [3, '_Out_ void **, _Out_ uint *, _Out_ uint *, void *, void *'],
  releaseBuffer: [4, 'uint'],
  getNextSize: [5, '_Out_ uint *'],
});

/** A WAVEFORMATEX: PCM, one channel of 16 bits. */
const FORMAT = Buffer.alloc(18);
FORMAT.writeUInt16LE(1, 0);
FORMAT.writeUInt16LE(1, 2);
FORMAT.writeUInt32LE(CARD_RATE_HZ, 4);
FORMAT.writeUInt32LE(2 * CARD_RATE_HZ, 8);
FORMAT.writeUInt16LE(2, 12);
FORMAT.writeUInt16LE(16, 14);

/** @template T @param {(enumerator: ComObject) => T} use */
const withEnumerator = use => using(asEnumerator(createObject(ENUMERATOR_CLASS, ENUMERATOR)), use);

/** @param {ComObject} device */
function idOf(device) {
  const text = resultOf(device.getId);
  const id = koffi.decode.string16(text);
  freeMemory(text);
  return ID_PREFIX + id;
}

/** @param {ComObject} device */
function nameOf(device) {
  const variant = Buffer.alloc(24);
  using(asProperties(resultOf(out => device.openProperties(READ_ONLY, out))), ({ getValue }) =>
    getValue(FRIENDLY_NAME, variant),
  );
  const name = variant.readUInt16LE(0) === WIDE_STRING ? koffi.decode(variant, 8, 'str16') : 'Sound device';
  clearVariant(variant);
  return name;
}

/** @param {ComObject} enumerator @param {number} flow @returns {ListedDevice[]} */
function listEndpoints(enumerator, flow) {
  const found = using(
    asCollection(resultOf(out => enumerator.listEndpoints(flow, ACTIVE, out))),
    ({ getCount, item }) =>
      Array.from({ length: resultOf(getCount) }, (_, index) =>
        using(asDevice(resultOf(out => item(index, out))), device => ({ id: idOf(device), name: nameOf(device) })),
      ),
  );
  if (!found.length) return [];
  const defaultId = using(asDevice(resultOf(out => enumerator.getDefault(flow, CONSOLE_ROLE, out))), idOf);
  return found.map(endpoint => deviceOfEndpoint(endpoint, defaultId));
}

/** @param {SoundDevice} device @param {Buffer} serviceId @param {(pointer: unknown) => ComObject} asService */
function open({ id }, serviceId, asService) {
  const endpoint = withEnumerator(({ getDevice }) => resultOf(out => getDevice(id.replace(ID_PREFIX, ''), out)));
  const client = asClient(
    using(asDevice(endpoint), ({ activate }) => resultOf(out => activate(AUDIO_CLIENT, ANY_CONTEXT, null, out))),
  );
  try {
    client.initialize(SHARED, CONVERT_FORMAT, BUFFER_MS * TICKS_PER_MS, 0, FORMAT, null);
    const bufferSamples = resultOf(client.getBufferSize);
    if (serviceId === CAPTURE_CLIENT) client.start();
    const service = asService(resultOf(out => client.getService(serviceId, out)));
    return { client, service, bufferSamples, close: () => [service, client].forEach(object => object.release()) };
  } catch (error) {
    client.release();
    throw error;
  }
}

/** @type {SoundDriver} */
export const driver = {
  list: () =>
    withEnumerator(enumerator => ({
      inputs: listEndpoints(enumerator, CAPTURE),
      outputs: listEndpoints(enumerator, RENDER),
    })),

  openInput(device) {
    const { service, bufferSamples, close } = open(device, CAPTURE_CLIENT, asCapturer);
    const recorded = new Int16Array(2 * bufferSamples);
    const convert = createRateConverter();
    return {
      close,
      read() {
        let length = 0;
        let isBroken = false;
        while (length < bufferSamples && resultOf(service.getNextSize) > 0) {
          const [data, count, flags] = [[null], [0], [0]];
          service.getBuffer(data, count, flags, null, null);
          if (flags[0] & SILENT) recorded.fill(0, length, length + count[0]);
          else recorded.set(koffi.decode(data[0], 'int16', count[0]), length);
          service.releaseBuffer(count[0]);
          length += count[0];
          isBroken ||= Boolean(flags[0] & DISCONTINUITY);
        }
        return isBroken ? null : convert(recorded.subarray(0, length));
      },
    };
  },

  openOutput(device) {
    const { client, service, bufferSamples, close } = open(device, RENDER_CLIENT, asRenderer);
    let isRunning = false;
    return {
      close,
      capacityMs: bufferSamples / SAMPLES_PER_MS,
      queuedMs: () => resultOf(client.getPadding) / SAMPLES_PER_MS,
      write(samples) {
        const memory = resultOf(out => service.getBuffer(samples.length, out));
        new Int16Array(koffi.view(memory, samples.byteLength)).set(samples);
        service.releaseBuffer(samples.length, 0);
        if (!isRunning) client.start();
        isRunning = true;
      },
      clear() {
        isRunning = false;
        client.stop();
        client.reset();
      },
    };
  },
};
