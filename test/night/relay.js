import { bearerOf } from '../../relay/api.js';
import { createHub, HUB_TICK_MS } from '../../relay/forwarding/hub.js';
import { openStore } from '../../relay/store/index.js';
import { connect } from './network.js';

/** The real hub, rooms and database. The HTTP server in front of them is left out, and signing in always succeeds. */
export async function openRelay() {
  const store = await openStore(':memory:', () => Date.now());
  const accountId = store.accounts.create({ call: 'G9ZZA', passwordHash: 'unused' }).id;
  const stationName = 'Home';
  const stationId = store.stations.create(stationName, accountId);
  const token = store.tokens.issue({ kind: 'app', accountId });
  const companionToken = store.tokens.issue({ kind: 'companion', accountId, stationId });
  const config = { origin: 'https://relay.invalid', stationId, stationName, token: companionToken };
  const sockets = new Set();
  let hub = null;
  let ticks;

  return {
    config,
    close: store.close,

    start() {
      hub ??= createHub({ store });
      clearInterval(ticks);
      ticks = setInterval(hub.tick, HUB_TICK_MS);
    },

    /** `how` is 'stop', 'kill', or 'vanish' for a host that loses power and so closes nothing. */
    stop(how) {
      clearInterval(ticks);
      if (how === 'stop') hub?.close();
      hub = null;
      for (const socket of sockets) {
        socket.removeAllListeners();
        if (how === 'vanish') socket.tell = () => {};
        socket.terminate();
      }
      sockets.clear();
    },

    /** The body of the answer to a sign-in or to a request for the stations; null while the relay is down. */
    answer: () => hub && { token, stations: [{ id: stationId, name: stationName, role: 'full' }] },

    openSocket: (path, request) =>
      connect(path, socket => {
        if (!hub) return socket.terminate();
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
        const side = request.url.split('/').at(-1);
        hub.admit(socket, { side, stationId, secret: bearerOf(request) });
      }),
  };
}
