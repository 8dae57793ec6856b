import { randomBytes, timingSafeEqual } from 'node:crypto';

const secretPath = () => `/${randomBytes(16).toString('hex')}/`;

/** @param {string} url @param {string} path */
function isUnder(url, path) {
  const given = Buffer.alloc(path.length);
  given.write(url);
  return timingSafeEqual(given, Buffer.from(path));
}

/**
 * The page lies under a secret path. An address that opens a browser stands on its command line, where other users of
 * the computer can read it, so that is another one, which leads to the page once.
 */
export function createEntrance() {
  const pagePath = secretPath();
  let ticketPath = secretPath();
  return {
    pagePath,
    ticketPath: () => ticketPath,
    /** @param {string} url */
    isInside: url => isUnder(url, pagePath),

    /** Uses the ticket up, and makes the next. @param {import('node:http').IncomingMessage} request */
    redeem({ url = '', method, headers }) {
      // A browser may fetch an address ahead, while it is still being pasted.
      if (method !== 'GET' || headers['sec-purpose'] || !isUnder(url, ticketPath)) return false;
      ticketPath = secretPath();
      return true;
    },
  };
}
