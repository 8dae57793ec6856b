export class LinkError extends Error {
  /** @param {'catTimeout' | 'linkLost' | import('./types.js').TxFailure} code */
  constructor(code) {
    super(code);
    this.code = code;
  }
}
