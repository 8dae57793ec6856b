/** @typedef {{ host: string, port: number }} Address */

/** @param {string} text @returns {number | null} */
export function parsePort(text) {
  const port = /^\d{1,5}$/.test(text.trim()) ? Number(text) : 0;
  return port >= 1 && port <= 65535 ? port : null;
}

/** A server's own port, for which 0 is allowed too. @param {string} text */
export const parseListeningPort = text => (text === '0' ? 0 : parsePort(text));

/** A host name or an IPv4 address. @param {string} text @returns {string | null} */
export function parseHost(text) {
  const host = text.trim().toLowerCase();
  if (/^[\d.]+$/.test(host)) {
    const parts = host.split('.');
    return parts.length === 4 && parts.every(part => part !== '' && Number(part) <= 255)
      ? parts.map(Number).join('.')
      : null;
  }
  return host.length <= 253 && /^[a-z0-9_][a-z0-9_-]*(\.[a-z0-9_][a-z0-9_-]*)*\.?$/.test(host) ? host : null;
}

/** `HOST:PORT`, or `HOST` alone where there is a default port. @param {string} text @param {number} [defaultPort] @returns {Address | null} */
export function parseAddress(text, defaultPort) {
  const [hostText, portText, ...rest] = text.split(':');
  const host = parseHost(hostText);
  const port = portText === undefined ? defaultPort : parsePort(portText);
  return host && port && rest.length === 0 ? { host, port } : null;
}
