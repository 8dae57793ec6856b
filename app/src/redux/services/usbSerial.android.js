import { Buffer } from 'buffer';
import { DTR_RESTART_MS } from 'hamdigi-core/cat/radios.js';
import { createInTurn } from 'hamdigi-core/inTurn.js';
import { AppState } from 'react-native';
import { Codes, Parity, UsbSerialManager } from 'react-native-usb-serialport-for-android';
import { asBuffer, asBytes } from './bytes';
import { createGate } from './gate';
import { ServiceError, toServiceError } from './serviceError';

const POLL_MS = 250;
/** A prompt that has not covered the app by now is not coming. */
const PROMPT_APPEARS_MS = 2000;

/** @type {Record<string, import('./types').ServiceErrorCode>} */
const CAUSES = {
  [Codes.DEVICE_NOT_FOND]: 'notFound',
  [Codes.DRIVER_NOT_FOND]: 'unsupported',
  [Codes.PERMISSION_DENIED]: 'permissionDenied',
};

const pause = (/** @type {number} */ ms) => new Promise(resolve => setTimeout(() => resolve(undefined), ms));

/** The library keeps one port for each device, so a new `open` must not overtake the `close` before it. */
const inTurn = createInTurn();

/**
 * One entry for each serial port, and last those devices that have none. Android numbers a device anew each time it is
 * plugged in, so our id is made from what the device is.
 */
async function listPorts() {
  const found = (await UsbSerialManager.list()).sort((a, b) => a.deviceId - b.deviceId);
  const ports = found.flatMap((device, index) => {
    const { vendorId, productId } = device;
    const twins = found.slice(0, index).filter(other => other.vendorId === vendorId && other.productId === productId);
    const id = `${vendorId.toString(16)}:${productId.toString(16)}:${twins.length}`;
    return Array.from({ length: device.portCount || 1 }, (_, portIndex) => ({
      ...device,
      portIndex,
      id: portIndex ? `${id}:${portIndex}` : id,
    }));
  });
  return [...ports.filter(port => port.portCount), ...ports.filter(port => !port.portCount)];
}

/**
 * The library shows the prompt but never hears the answer. A refusal is the app coming back without the permission.
 * @param {number} deviceId @param {() => boolean} isWanted
 */
async function getPermission(deviceId, isWanted) {
  if (await UsbSerialManager.tryRequestPermission(deviceId)) return;
  for (let waitedMs = 0; isWanted(); waitedMs += POLL_MS) {
    await pause(POLL_MS);
    const isAnswered = waitedMs >= PROMPT_APPEARS_MS && AppState.currentState === 'active';
    if (await UsbSerialManager.hasPermission(deviceId)) return;
    if (isAnswered) break;
  }
  throw new ServiceError('permissionDenied');
}

/** @type {import('./types').UsbSerial} */
export const usbSerial = {
  supported: true,
  list: async () => (await listPorts()).map(({ deviceId: _, ...port }) => port),
  open({ deviceId, baudRate, stopBits = 1, dtr = false, onOpen, onData, onClose }) {
    /** @type {import('react-native-usb-serialport-for-android').UsbSerial | undefined} */
    let port;
    const gate = createGate(() => void inTurn(() => port?.close()).catch(() => {}));
    /** @param {{code: string, message: string}} error */
    const fail = error =>
      gate.end(onClose)(
        error.code in CAUSES ? new ServiceError(CAUSES[error.code], error.message) : toServiceError(error),
      );

    inTurn(async () => {
      const device = (await listPorts()).find(({ id }) => id === deviceId);
      if (!device) throw new ServiceError('notFound');
      await getPermission(device.deviceId, gate.isOpen);
      if (!gate.isOpen()) return;
      const line = { baudRate, stopBits, dataBits: 8, parity: Parity.None };
      port = await UsbSerialManager.open(device.deviceId, { ...line, portIndex: device.portIndex, dtr });
      port.onReceived(({ data }) => gate.pass(onData)(asBytes(Buffer.from(data, 'hex'))));
      // A radio that is asked while it restarts would count as lost, and the next opening would restart it again.
      if (dtr) await pause(DTR_RESTART_MS);
      gate.pass(onOpen)();
    }).catch(fail);

    return {
      // The library does not report an unplugged cable; the next write does.
      write: gate.pass(bytes => void inTurn(() => port?.send(asBuffer(bytes).toString('hex'))).catch(fail)),
      close: gate.close,
    };
  },
};
