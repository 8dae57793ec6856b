import { Buffer } from 'buffer';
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

/** The library keeps one port for each device, so a new `open` must not overtake the `close` before it. */
const inTurn = createInTurn();

/** Android numbers a device anew each time it is plugged in, so ours is made from what the device is. */
async function listDevices() {
  const found = (await UsbSerialManager.list()).sort((a, b) => a.deviceId - b.deviceId);
  return found.map((device, index) => {
    const { vendorId, productId } = device;
    const twins = found.slice(0, index).filter(other => other.vendorId === vendorId && other.productId === productId);
    return { ...device, id: `${vendorId.toString(16)}:${productId.toString(16)}:${twins.length}` };
  });
}

/**
 * The library shows the prompt but never hears the answer. A refusal is the app coming back without the permission.
 * @param {number} deviceId @param {() => boolean} isWanted
 */
async function getPermission(deviceId, isWanted) {
  if (await UsbSerialManager.tryRequestPermission(deviceId)) return;
  for (let waitedMs = 0; isWanted(); waitedMs += POLL_MS) {
    await new Promise(resolve => setTimeout(resolve, POLL_MS));
    const isAnswered = waitedMs >= PROMPT_APPEARS_MS && AppState.currentState === 'active';
    if (await UsbSerialManager.hasPermission(deviceId)) return;
    if (isAnswered) break;
  }
  throw new ServiceError('permissionDenied');
}

/** @type {import('./types').UsbSerial} */
export const usbSerial = {
  supported: true,
  list: async () => (await listDevices()).map(({ id, vendorId, productId }) => ({ id, vendorId, productId })),
  open({ deviceId, baudRate, stopBits = 1, onOpen, onData, onClose }) {
    /** @type {import('react-native-usb-serialport-for-android').UsbSerial | undefined} */
    let port;
    const gate = createGate(() => void inTurn(() => port?.close()).catch(() => {}));
    /** @param {{code: string, message: string}} error */
    const fail = error =>
      gate.end(onClose)(
        error.code in CAUSES ? new ServiceError(CAUSES[error.code], error.message) : toServiceError(error),
      );

    inTurn(async () => {
      const device = (await listDevices()).find(({ id }) => id === deviceId);
      if (!device) throw new ServiceError('notFound');
      await getPermission(device.deviceId, gate.isOpen);
      if (!gate.isOpen()) return;
      port = await UsbSerialManager.open(device.deviceId, { baudRate, stopBits, dataBits: 8, parity: Parity.None });
      port.onReceived(({ data }) => gate.pass(onData)(asBytes(Buffer.from(data, 'hex'))));
      gate.pass(onOpen)();
    }).catch(fail);

    return {
      // The library does not report an unplugged cable; the next write does.
      write: gate.pass(bytes => void inTurn(() => port?.send(asBuffer(bytes).toString('hex'))).catch(fail)),
      close: gate.close,
    };
  },
};
