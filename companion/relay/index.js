import { WebSocket } from 'ws';
import { spreadBackoffMs } from '../../core/link/backoff.js';
import { socketRequest } from '../../core/relay/api.js';
import { EVERYONE, MAX_FRAME_BYTES, openEnvelope, sealEnvelope } from '../../core/relay/envelope.js';
import { closeReasonOf, RELAY_PING_MS } from '../../core/relay/protocol.js';
import { describeProblem, networkProblemOf } from './problems.js';

/** @typedef {import('../../core/link/station.js').Station} Station */
/** @typedef {{state: 'connecting' | 'online' | 'retrying' | 'stopped', text: string}} RelayStatus */

const SILENCE_LIMIT_MS = 5 * RELAY_PING_MS;
/** Audio that has waited ten seconds is of no use to a decoder. */
const MAX_QUEUED_BYTES = 64_000;
/** Trying again cannot mend these; after `replaced`, two companions would push each other off for ever. */
const FINAL_PROBLEMS = ['tokenRefused', 'notAllowed', 'replaced'];
/** A request that we gave up on can still reach the relay for this long, and there replace our own later connection. */
const STRAY_REQUEST_MS = 120_000;

/** @param {{url: string, headers: Record<string, string>}} request */
const openWebSocket = ({ url, headers }) =>
  new WebSocket(url, { headers, rejectUnauthorized: true, perMessageDeflate: false, maxPayload: MAX_FRAME_BYTES });

/**
 * Keeps a station attached to its relay, and reconnects by itself.
 * @param {object} options
 * @param {Pick<Station, 'attach'>} options.station
 * @param {import('./signIn.js').RelayConfig} options.config
 * @param {(status: RelayStatus) => void} options.report
 * @param {typeof openWebSocket} [options.openSocket]
 */
export function connectRelay({ station, config, report, openSocket = openWebSocket }) {
  const request = socketRequest(config, 'companion');
  let failures = 0;
  let gaveUpMs = -Infinity;
  /** Ends the attempt or the wait that is under way. */
  let stop = () => {};

  function connect() {
    report({ state: 'connecting', text: `connecting to ${config.origin}` });
    stop = attachOnce(station, openSocket(request), {
      onAdmitted() {
        failures = 0;
        report({ state: 'online', text: `online as ${config.stationName} at ${config.origin}` });
      },
      onEnd(problem) {
        if (problem === 'unreachable') gaveUpMs = performance.now();
        if (problem === 'replaced' && performance.now() - gaveUpMs < STRAY_REQUEST_MS) problem = 'lost';
        if (FINAL_PROBLEMS.includes(problem)) return report({ state: 'stopped', text: describeProblem(problem) });
        const waitMs = spreadBackoffMs(failures++);
        const timer = setTimeout(connect, waitMs);
        stop = () => clearTimeout(timer);
        report({
          state: 'retrying',
          text: `${describeProblem(problem)}; trying again in ${Math.ceil(waitMs / 1000)} s`,
        });
      },
    });
  }

  connect();
  return { close: () => stop() };
}

/**
 * One connection. However it ends, its operators leave the station at once, which unkeys the radio.
 * @param {Pick<Station, 'attach'>} station @param {WebSocket} socket
 * @param {{onAdmitted: () => void, onEnd: (problem: string) => void}} handlers
 * @returns {() => void} Ends it without calling `onEnd`.
 */
function attachOnce(station, socket, { onAdmitted, onEnd }) {
  const silence = setTimeout(() => fail('unreachable'), SILENCE_LIMIT_MS);
  const port = station.attach({
    lean: true,
    send: (peerId, packet) => send(Number(peerId), packet),
    broadcast: packet => send(EVERYONE, packet),
  });
  let isOver = false;

  function stop() {
    if (isOver) return;
    isOver = true;
    clearTimeout(silence);
    port.close();
    socket.terminate();
  }

  /** @param {string} problem */
  function fail(problem) {
    if (isOver) return;
    stop();
    onEnd(problem);
  }

  /** @param {number} peerId @param {Uint8Array} packet */
  function send(peerId, packet) {
    if (socket.readyState !== WebSocket.OPEN) return;
    // Deferred, because the station is in the middle of serving these same operators.
    if (socket.bufferedAmount > MAX_QUEUED_BYTES) queueMicrotask(() => fail('tooSlow'));
    else socket.send(sealEnvelope({ kind: 'packet', peerId, packet }));
  }

  socket.on('message', (/** @type {Buffer} */ frame) => {
    if (isOver) return;
    const envelope = openEnvelope(frame);
    if (!envelope) fail('notARelay');
    else if (envelope.kind === 'packet') port.receive(envelope.peerId, envelope.packet);
    else if (envelope.kind === 'left') port.leave(envelope.peerId);
    else port.join({ id: envelope.peerId, role: envelope.role, call: envelope.call });
  });
  // A refusal also opens the socket, to give its reason. Only an admitted connection is pinged.
  socket.once('ping', () => isOver || onAdmitted());
  socket.on('ping', () => isOver || silence.refresh());
  socket.on('error', error => fail(networkProblemOf(error)));
  socket.on('close', code => fail(closeReasonOf(code) ?? 'lost'));
  return stop;
}
