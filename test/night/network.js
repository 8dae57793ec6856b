import { EventEmitter } from 'node:events';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];
const ABNORMAL = 1006;
/** What TCP waits before it sends a lost segment again. */
const RETRANSMIT_MS = 250;

/** A path through a network. Its `conditions` can be changed at any time. */
export function createPath(random, calm) {
  const path = {
    calm: { loss: 0, repeats: 0, stragglers: 0, ...calm },
    conditions: {},
    /** Until then datagrams vanish, and a stream's bytes wait. */
    cutUntilMs: 0,
    counts: { packets: 0, lost: 0, repeated: 0, straggling: 0 },

    datagram(deliver) {
      const { loss, repeats, stragglers } = current();
      path.counts.packets++;
      if (Date.now() < path.cutUntilMs || random.chance(loss)) return void path.counts.lost++;
      const isStraggler = random.chance(stragglers);
      setTimeout(deliver, travelMs() + (isStraggler ? random.between(500, 20_000) : 0));
      if (isStraggler) path.counts.straggling++;
      if (!random.chance(repeats)) return;
      path.counts.repeated++;
      setTimeout(deliver, travelMs() + random.between(0, 1) ** 4 * 20_000);
    },

    /** One direction of a TCP connection: nothing is lost, and whatever is late holds up the rest. */
    openStream() {
      const queue = [];
      let lastMs = 0;
      return deliver => {
        const extraMs = random.chance(current().loss) ? RETRANSMIT_MS : 0;
        lastMs = Math.max(lastMs, Math.max(Date.now(), path.cutUntilMs) + Math.round(travelMs()) + extraMs);
        queue.push(deliver);
        setTimeout(() => queue.shift()(), lastMs - Date.now());
      };
    },
  };
  const current = () => ({ ...path.calm, ...path.conditions });
  function travelMs() {
    const { delayMs, jitterMs } = current();
    return delayMs + random.between(0, jitterMs);
  }
  return path;
}

/** As much of a `ws` WebSocket as the relay and the companion use. */
class MemorySocket extends EventEmitter {
  readyState = CONNECTING;
  bufferedAmount = 0;

  constructor(carry) {
    super();
    this.tell = action => carry(() => this.other.readyState === CLOSED || action(this.other));
  }

  send(bytes) {
    if (this.readyState !== OPEN) return;
    this.bufferedAmount += bytes.length;
    this.tell(other => {
      this.bufferedAmount -= bytes.length;
      other.emit('message', bytes, true);
    });
  }

  ping() {
    this.tell(other => {
      other.emit('ping');
      other.tell(pinger => pinger.emit('pong'));
    });
  }

  close(code = 1000) {
    if (this.readyState === CLOSED) return;
    this.readyState = CLOSED;
    this.tell(other => other.close(code));
    queueMicrotask(() => this.emit('close', code));
  }

  terminate() {
    this.close(ABNORMAL);
  }
}

/** Returns the client's end at once. `accept` gets the server's when the request has arrived. */
export function connect(path, accept) {
  const [client, server] = [new MemorySocket(path.openStream()), new MemorySocket(path.openStream())];
  client.other = server;
  server.other = client;
  client.tell(() => {
    server.readyState = OPEN;
    server.tell(() => (client.readyState = OPEN));
    accept(server);
  });
  return client;
}
