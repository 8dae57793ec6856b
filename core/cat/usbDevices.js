/** Most IDs name the serial chip, and say nothing of the radio behind it. @type {Record<string, string>} */
const NAMES = {
  '0403:6001': 'FTDI',
  '0403:6010': 'FTDI',
  '0403:6015': 'FTDI',
  '0483:A34C': 'QRP Labs',
  '067B:2303': 'PL2303',
  '0C26:0036': 'Icom IC-705',
  '10C4:EA60': 'CP210x',
  '10C4:EA70': 'CP2105',
  '1A86:55D2': 'CH342',
  '1A86:7523': 'CH340',
};

/** @param {{vendorId: number, productId: number}} device */
export function nameOfUsbDevice({ vendorId, productId }) {
  const ids = [vendorId, productId].map(id => id.toString(16).toUpperCase().padStart(4, '0')).join(':');
  return NAMES[ids] ? `${NAMES[ids]} (${ids})` : ids;
}
