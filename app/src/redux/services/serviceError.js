/** @typedef {import('./types').ServiceErrorCode} ServiceErrorCode */

export class ServiceError extends Error {
  /**
   * @param {ServiceErrorCode} code
   * @param {string} [message] The system's own words, untranslated.
   */
  constructor(code, message = code) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

/**
 * The phone libraries pass on Java's and Apple's messages without a code, so their text is all there is to go by.
 * The desktop host passes on Node's codes in the same way.
 * @type {[ServiceErrorCode, RegExp][]}
 */
const CAUSES = [
  ['addressInUse', /EADDRINUSE|address already in use/i],
  ['refused', /ECONNREFUSED|connection refused/i],
  ['unknownHost', /ENOTFOUND|EAI_|unable to resolve|UnknownHost|nodename nor servname|hostname could not be found/i],
  ['certificate', /CERT|UNABLE_TO_VERIFY|trust anchor|not verified/i],
  ['timeout', /ETIMEDOUT|timed out|timeout/i],
  ['unreachable', /ENETUNREACH|EHOSTUNREACH|ENETDOWN|unreachable|no route to host|host is down/i],
  ['storageFull', /ENOSPC|EDQUOT|SQLITE_FULL|disk is full|no space left/i],
  ['permissionDenied', /EACCES|EPERM|EROFS|NotAllowedError|permission denied|not permitted/i],
  ['notFound', /ENOENT|NotFoundError/],
];

/** @param {unknown} cause An Error, an error-like object or a bare message. */
export function toServiceError(cause) {
  if (cause instanceof ServiceError) return cause;
  const { name = '', code = '', message = String(cause) } = Object(cause);
  const text = `${name} ${code} ${message}`;
  return new ServiceError(CAUSES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'failed', message);
}

/** @param {unknown} cause @returns {never} */
export function throwServiceError(cause) {
  throw toServiceError(cause);
}
