/** Ends a link. The session tries again after a pause, unless the error is `final`: a refusal that waiting cannot mend. */
export class ConnectionError extends Error {
  /** @param {import('./slice').Problem} problem @param {{ final?: boolean, retryAfterMs?: number }} [options] */
  constructor(problem, { final = false, retryAfterMs = 0 } = {}) {
    super(`${problem.domain}: ${problem.code}`);
    this.problem = problem;
    this.final = final;
    this.retryAfterMs = retryAfterMs;
  }
}

/** @param {string} cause */
export const engineError = cause =>
  new ConnectionError({ domain: 'connection', code: 'engine', params: { cause } }, { final: true });
