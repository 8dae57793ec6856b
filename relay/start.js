import { readFileSync } from 'node:fs';
import { isIP, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { UserError } from '../system/userError.js';
import { isLoopback } from '../core/relay/address.js';
import { createRelay } from './server.js';

/** @typedef {{port: number, host?: string, cert?: string, key?: string, proxy?: string}} Network */

/** @param {string} dataDir */
export const databaseIn = dataDir => join(dataDir, 'relay.sqlite');

const inUrl = (/** @type {string} */ host) => (isIPv6(host) ? `[${host}]` : host);
const messageOf = (/** @type {unknown} */ error) => /** @type {Error} */ (error).message;

/** `::` takes IPv4 too, but fails on a machine that has IPv6 switched off. */
function everyAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.some(address => address?.family === 'IPv6') ? '::' : '0.0.0.0';
}

/** @param {Network} network */
function readCertificate({ cert, key }) {
  if (!cert || !key) throw new UserError('--cert and --key go together');
  try {
    const certificate = { cert: readFileSync(cert), key: readFileSync(key) };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    throw new UserError(`cannot use ${cert} with ${key}: ${messageOf(cause)}`, { cause });
  }
}

/**
 * Checks how the relay is to be reached, before anything is created. Plain HTTP is for a proxy alone.
 * @param {Network} network
 */
export function planNetwork(network) {
  const certificate = network.cert || network.key ? readCertificate(network) : undefined;
  const host = network.host ?? (certificate ? everyAddress() : '127.0.0.1');
  if (!certificate && !network.proxy && !isLoopback(inUrl(host))) {
    throw new UserError(`plain HTTP on ${host} would expose passwords. Give --cert and --key, or name your --proxy`);
  }
  if (network.proxy && !network.proxy.split(',').every(isAddressOrSubnet)) {
    throw new UserError(`--proxy takes an IP address or a subnet, not ${network.proxy}`);
  }
  return { ...network, host, certificate, proxy: network.proxy ?? (certificate ? undefined : 'loopback') };
}

/** @param {string} text */
function isAddressOrSubnet(text) {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(bits) >= 1 && Number(bits) <= (isIPv6(address) ? 128 : 32);
}

/** @param {import('./store/index.js').Store} store @param {ReturnType<typeof planNetwork>} plan */
export async function startRelay(store, plan) {
  const { port, host, certificate, proxy } = plan;
  const app = await createRelay({ store, certificate, proxy });
  await app.listen({ port, host }).catch(async cause => {
    await app.close();
    throw new UserError(`cannot listen on ${inUrl(host)}:${port}: ${messageOf(cause)}`, { cause });
  });
  const bound = /** @type {import('node:net').AddressInfo} */ (app.server.address());
  return {
    origin: `${certificate ? 'https' : 'http'}://${inUrl(host)}:${bound.port}`,

    /** Takes up a renewed certificate, and cuts nobody off. A bad one throws, and the old one stays. */
    reloadCertificate() {
      if (certificate) /** @type {import('node:https').Server} */ (app.server).setSecureContext(readCertificate(plan));
    },
    close: () => app.close(),
  };
}
