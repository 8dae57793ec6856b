import { createLinkClient } from '../../core/link/client.js';
import { bindUdp } from './udp.js';
import { waitFor } from './waitFor.js';

/**
 * The app's end of the link on a real socket, without the app. Gives `{client, port, address, events}`, and:
 * `next(type, test?)` takes the first such event that has not been taken; `ready()` waits for audio and a source;
 * `kill()` ends it without a word, as the death of the app would.
 */
export async function startLinkApp(t, { host = '127.0.0.1', port, now = Date.now } = {}) {
  const socket = await bindUdp({ host, port });
  const events = [];
  const taken = new Set();
  const client = createLinkClient({
    now,
    monotonic: () => performance.now(),
    send: (bytes, to) => socket.send(bytes, to.port, to.address),
    emit: event => events.push(event),
  });
  socket.on('message', (bytes, { address, port }) => client.receive(bytes, { address, port }));
  let ticker = setInterval(client.tick, 50);

  function kill() {
    if (ticker) socket.close();
    clearInterval(ticker);
    ticker = null;
  }
  t.after(kill);

  async function next(type, test = () => true, timeoutMs = undefined) {
    const find = () => events.find(event => event.type === type && !taken.has(event) && test(event));
    const event = await waitFor(find, { timeoutMs, what: `a ${type} event` }).catch(error => {
      const others = events.filter(other => !['audio', 'stats'].includes(other.type));
      throw new Error(`${error.message}; there were ${JSON.stringify(others)}`);
    });
    taken.add(event);
    return event;
  }

  const ready = () => next('audio').then(() => next('source'));
  return {
    client,
    socket,
    events,
    next,
    ready,
    kill,
    ...socket.address(),
    address: `${host}:${socket.address().port}`,
  };
}
