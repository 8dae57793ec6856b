import { Encoder } from 'cbor-x/encode';

/**
 * One tab's WebSocket, in CBOR. The page's half is app/src/redux/services/bridge.web.js.
 *
 *   page to host   {target, open: kind, options}       make a thing, known from now on by the number `target`
 *                  {target, method, args, reply?}      call it; `target` may also name a fixed object
 *                  {target, close: true}
 *   host to page   {target, event, args}               `onClose` is a thing's last event
 *                  {reply, result} or {reply, error}
 *
 * @typedef {(event: string, ...args: unknown[]) => void} Emit
 * @typedef {Record<string, Function>} Methods
 * @typedef {(options: never, emit: Emit) => Methods} Lender Makes a thing, which has a `close` method, and may
 *   have an `orphaned` method to run first if the tab has gone without closing it.
 * @typedef {{target: number | string, open?: string, options: never, method: string, args: unknown[], reply?: number,
 *   close?: true}} Request
 */

/** A frozen tab reads nothing, and would otherwise fill this process with audio that is of no use by then. */
const PERISHABLE = new Set(['onMessage', 'onTick']);
const MAX_BACKLOG_BYTES = 1 << 24;

const codec = new Encoder({ useRecords: false, copyBuffers: true });

/** `fetch` hides the system's error in `cause`. @param {unknown} error */
export function describeError(error) {
  const { name, code, message } = Object(Object(error).cause ?? error);
  return { name, code, message: message || String(code) };
}

/**
 * Serves one tab. When it goes, everything lent to it is closed.
 * @param {import('ws').WebSocket} socket
 * @param {{objects: Record<string, Methods>, lenders: Record<string, Lender>}} offer
 */
export function serveTab(socket, { objects, lenders }) {
  /** @type {Map<number | string, Methods>} */
  const lent = new Map();
  /** @param {object} message */
  const send = message => socket.send(codec.encode(message));

  /** @param {number | string} target */
  function takeBack(target) {
    const thing = lent.get(target);
    lent.delete(target);
    thing?.close();
  }

  /** @param {number | string} target @param {string} kind @param {never} options */
  function lend(target, kind, options) {
    /** @type {Emit} */
    const emit = (event, ...args) => {
      if (!lent.has(target) || (PERISHABLE.has(event) && socket.bufferedAmount > MAX_BACKLOG_BYTES)) return;
      send({ target, event, args });
      if (event === 'onClose') takeBack(target);
    };
    try {
      if (!Object.hasOwn(lenders, kind)) throw new Error(`Nothing called ${kind} is lent`);
      lent.set(target, lenders[kind](options, emit));
    } catch (error) {
      send({ target, event: 'onClose', args: [describeError(error)] });
    }
  }

  /** @param {Request} request */
  async function call({ target, method, args, reply }) {
    try {
      const thing = lent.get(target) ?? objects[target];
      if (!thing) throw new Error('Already closed');
      const result = await thing[method](...args);
      if (reply) send({ reply, result });
    } catch (error) {
      if (reply) send({ reply, error: describeError(error) });
    }
  }

  /** @param {Request} request */
  function handle(request) {
    if (request.open) lend(request.target, request.open, request.options);
    else if (request.close) takeBack(request.target);
    else void call(request);
  }

  socket.on('message', data => {
    try {
      handle(codec.decode(/** @type {Buffer} */ (data)));
    } catch {
      socket.close(1002, 'Malformed request');
    }
  });
  socket.on('close', () => {
    for (const [target, thing] of [...lent]) {
      thing.orphaned?.();
      takeBack(target);
    }
  });
}
