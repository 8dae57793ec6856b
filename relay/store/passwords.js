import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** 32 MB a hash, so that the four which Node runs at once stay within the relay's memory. `p` makes up the time. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;
const SALT_BYTES = 16;

/** @param {string} password @param {Buffer} salt @param {typeof COST} cost @returns {Promise<Buffer>} */
const derive = (password, salt, cost) =>
  new Promise((resolve, reject) => {
    // Keyboards differ in whether they compose accents.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });

/** The cost is stored with the hash, so it can rise without locking anyone out. @param {Buffer} salt @param {Buffer} key */
const format = (salt, key) => ['scrypt', COST.N, COST.r, COST.p, salt.toString('hex'), key.toString('hex')].join('$');

/** Matches no password, and takes as long to check as a real hash. */
export const DECOY_HASH = format(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

/** @param {string} password */
export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTES);
  return format(salt, await derive(password, salt, COST));
}

/** @param {string} password @param {string} hash */
export async function verifyPassword(password, hash) {
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, Buffer.from(salt, 'hex'), { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
