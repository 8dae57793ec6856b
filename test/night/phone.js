import { NTP_PORT } from '../../core/sntp/packet.js';
import { ntpReply } from '../support/ntpReply.js';

const COMPANION = { host: '192.0.2.20', port: 40_000 };
const NTP = { host: '192.0.2.30', port: NTP_PORT };
const PSK_REPORTER = { host: '192.0.2.40', port: 4739 };
const LAN_PORT = 5555;
const SLOW_PPM = 40;
/** What the system keeps for a socket whose app is frozen. */
const SOCKET_BUFFER_PACKETS = 200;

/** The app's services on a phone whose clock drifts and steps, and which can freeze. Nothing leaves the process. */
export function createPhone({ app, wifi, mobile, relay, onLanPacket }) {
  const startMs = Date.now();
  let waiting = null;
  const whenAwake = action => (waiting ? waiting.push(action) : action());
  const monotonicMs = () => (Date.now() - startMs) * (1 - SLOW_PPM / 1e6);

  function after(ms, callback) {
    let isCancelled = false;
    const timer = setTimeout(() => whenAwake(() => isCancelled || callback()), ms);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }

  async function request() {
    const answer = await new Promise(resolve => mobile.openStream()(() => whenAwake(() => resolve(relay.answer()))));
    if (!answer) throw new app.ServiceError('refused');
    return { status: 200, text: JSON.stringify(answer) };
  }

  function openSocket({ onMessage, onClose, ...target }) {
    const socket = relay.openSocket(mobile, target);
    let isOurs = true;
    socket.on('message', bytes => whenAwake(() => isOurs && onMessage(bytes)));
    socket.on('close', code => whenAwake(() => isOurs && onClose({ code, reason: '', error: null })));
    return {
      send: bytes => socket.send(bytes),
      close() {
        isOurs = false;
        socket.close();
      },
    };
  }

  const services = app.createFakeServices({
    time: { ...app.createTime(after), monotonicMs, now: () => Math.round(startMs + monotonicMs() + phone.steppedMs) },
    relay: { request, openSocket },
    haptics: { tick() {}, alert() {} },
    launch: { ntp: NTP, pskReporter: PSK_REPORTER },
  });
  // The fake's record of what was sent would pass for a leak.
  services.udp.sent = { push() {} };
  services.udp.listen(NTP, (bytes, _from, reply) =>
    wifi.datagram(() => {
      const answer = ntpReply(bytes, Date.now());
      wifi.datagram(() => whenAwake(() => reply(answer)));
    }),
  );
  const lan = services.udp.listen(COMPANION, bytes => wifi.datagram(() => onLanPacket(bytes)));

  const phone = {
    services,
    steppedMs: 0,
    isFrozen: () => waiting !== null,

    sendToIt(bytes) {
      if (!services.udp.sockets.has(LAN_PORT)) return;
      wifi.datagram(() => waiting?.length > SOCKET_BUFFER_PACKETS || whenAwake(() => lan.send(bytes, LAN_PORT)));
    },

    freeze: () => void (waiting ??= []),
    thaw() {
      const due = waiting ?? [];
      waiting = null;
      for (const action of due) action();
    },
  };
  return phone;
}
