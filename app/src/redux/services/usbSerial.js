import { createGate } from './gate';
import { ServiceError } from './serviceError';

/** For iOS and the desktop, where a radio's USB port belongs to the companion. @type {import('./types').UsbSerial} */
export const usbSerial = {
  supported: false,
  list: async () => [],
  open({ onClose }) {
    const gate = createGate(() => {});
    void Promise.resolve(new ServiceError('unsupported')).then(gate.end(onClose));
    return { write() {}, close: gate.close };
  },
};
