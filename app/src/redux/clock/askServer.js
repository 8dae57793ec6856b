import { buildRequest, readReply } from 'hamdigi-core/sntp/packet.js';
import { call, getContext, race } from 'redux-saga/effects';

/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('../services/types').Address} Address */

/** Long enough for a slow name look-up; the exchange itself may take only a second. */
const ANSWER_TIMEOUT_MS = 5000;
/** Whatever held an exchange up for longer, the network or our own busy thread, may have done so in one direction. */
const ROUGH_AFTER_MS = 100;
const NO_ANSWER = { problem: 'noAnswer' };

/** Where the server was given by name, only the echoed random field can show who answered. @param {Address} from @param {Address} server */
const isFrom = (from, server) => from.port === server.port && (from.host === server.host || /[^\d.]/.test(server.host));

/** One SNTP exchange. Gives `offsetMs` and `isRough`, or a `problem`. @param {Address} server @returns {import('redux-saga').SagaIterator} */
export function* askServer(server) {
  /** @type {Services} */
  const { udp, time } = yield getContext('services');
  const request = buildRequest(Math.random);
  const askedAtMs = time.monotonicMs();
  let sentAtMs = askedAtMs;
  /** @type {(result: object) => void} */
  let finish = () => {};
  const answered = new Promise(resolve => (finish = resolve));

  const socket = udp.open({
    onMessage(bytes, from) {
      const arrivedMs = time.now();
      const sentMs = arrivedMs - (time.monotonicMs() - sentAtMs);
      const result = isFrom(from, server) && readReply(bytes, { request, sentMs, arrivedMs });
      if (result) finish({ ...result, isRough: time.monotonicMs() - askedAtMs > ROUGH_AFTER_MS });
    },
    onClose: () => finish(NO_ANSWER),
  });
  try {
    socket.send(request, server).then(error => {
      // Sending first looks the name up, and that time would count as a one-way delay.
      sentAtMs = time.monotonicMs();
      if (error) finish(NO_ANSWER);
    });
    const { result } = yield race({ result: call(() => answered), late: call(time.sleep, ANSWER_TIMEOUT_MS) });
    return result ?? NO_ANSWER;
  } finally {
    socket.close();
  }
}
