import { CLOSE_CODES, RELAY_PING_MS } from '../../core/relay/protocol.js';

/** @import { CloseReason } from '../../core/relay/protocol.js' */
/** @typedef {ReturnType<typeof guardSocket>} Connection */

/** A ping waits behind the audio, so a late answer shows a backlog even where the kernel's buffers hide it. */
const PONG_LIMIT_MS = 8000;
/** A frame costs about this many bytes' worth of work, however short it is. */
const FRAME_COST_BYTES = 200;
/** A stalled mobile link delivers this much of its traffic at once when it wakes. */
const BURST_SEC = 10;
const GOODBYE_MS = 1000;

/** Says why, and does not wait long for the other end to agree. @param {import('ws').WebSocket} socket @param {CloseReason} reason */
export function hangUp(socket, reason) {
  socket.close(CLOSE_CODES[reason], reason);
  setTimeout(() => socket.terminate(), GOODBYE_MS).unref();
}

/**
 * Holds one WebSocket to its limits, so that whatever it does harms only itself.
 * @param {import('ws').WebSocket} socket
 * @param {object} options
 * @param {number} options.bytesPerSec What it may make the relay carry.
 * @param {number} options.maxQueuedBytes The relay never waits for a reader, so this is all that a slow one can cost.
 * @param {() => number} options.monotonic
 * @param {(frame: Uint8Array) => void} options.onFrame
 * @param {() => void} options.onEnd Runs once, as soon as either side ends the connection. No frame follows it.
 */
export function guardSocket(socket, { bytesPerSec, maxQueuedBytes, monotonic, onFrame, onEnd }) {
  let isOpen = true;
  let allowance = bytesPerSec * BURST_SEC;
  let spentMs = monotonic();
  let pingedMs = monotonic();
  let awaitsPong = true;

  function end() {
    if (!isOpen) return;
    isOpen = false;
    onEnd();
  }

  /** @param {CloseReason} reason */
  function close(reason) {
    if (isOpen) hangUp(socket, reason);
    end();
  }

  /** @param {number} sizeBytes @returns {boolean} Whether the connection is still open. */
  function spend(sizeBytes) {
    const nowMs = monotonic();
    allowance = Math.min(bytesPerSec * BURST_SEC, allowance + (bytesPerSec * (nowMs - spentMs)) / 1000);
    allowance -= sizeBytes + FRAME_COST_BYTES;
    spentMs = nowMs;
    if (allowance < 0) close('tooFast');
    return isOpen;
  }

  socket.on('message', (/** @type {Buffer} */ frame, isBinary) => {
    if (!isBinary) close('malformed');
    else if (spend(frame.length)) onFrame(frame);
  });
  socket.on('ping', () => spend(0));
  socket.on('pong', () => {
    if (!awaitsPong) spend(0);
    awaitsPong = false;
  });
  socket.on('error', end);
  socket.on('close', end);
  // The first ping tells a companion that it is admitted.
  socket.ping();

  return {
    close,
    spend,

    /** @param {Uint8Array} frame */
    send(frame) {
      if (socket.bufferedAmount > maxQueuedBytes) close('tooSlow');
      else if (isOpen) socket.send(frame);
    },

    tick() {
      const waitedMs = monotonic() - pingedMs;
      if (awaitsPong && waitedMs > PONG_LIMIT_MS) close('tooSlow');
      if (awaitsPong || waitedMs < RELAY_PING_MS) return;
      pingedMs = monotonic();
      awaitsPong = true;
      socket.ping();
    },
  };
}
