import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { CLOSE_CODES } from '../../core/relay/protocol.js';
import { PASSWORD, startTestRelay } from '../../relay/fixtures/relay.js';
import { connectRelay } from './index.js';
import { signInToRelay } from './signIn.js';

function start(t) {
  const clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  t.after(() => clock.uninstall());
  const [sockets, states] = [[], []];
  connectRelay({
    station: { attach: () => ({ close() {} }) },
    config: { origin: 'https://relay.invalid', token: 't', stationId: 's', stationName: 'Home' },
    report: ({ state }) => states.push(state),
    openSocket() {
      sockets.push(Object.assign(new EventEmitter(), { terminate() {} }));
      return sockets.at(-1);
    },
  });
  /** The latest connection is admitted, lasts this long, and is replaced. Gives the state that follows. */
  function replaceAfter(seconds) {
    for (let second = 0; second < seconds; second++) {
      sockets.at(-1).emit('ping');
      clock.tick(1000);
    }
    sockets.at(-1).emit('close', CLOSE_CODES.replaced);
    return states.at(-1);
  }
  return { clock, replaceAfter };
}

test('a companion that another one replaces stays away', t => assert.equal(start(t).replaceAfter(5), 'stopped'));

test('a companion that its own delayed request may have replaced comes back, but not for ever', t => {
  const { clock, replaceAfter } = start(t);
  clock.tick(12_000);
  assert.equal(replaceAfter(5), 'retrying');
  clock.tick(1000);
  assert.equal(replaceAfter(120), 'stopped');
});

test('signing in waits while the relay is busy, and leaves no token but the companion’s', async t => {
  const { origin, store } = await startTestRelay(t);
  const issue = t.mock.method(store.tokens, 'issue');
  const busy = async () => Response.json({ status: 'busy', retryAfterSec: 0.01 }, { status: 503 });
  t.mock.method(globalThis, 'fetch', busy, { times: 3 });
  await signInToRelay({
    address: origin,
    askCredentials: async () => ({ user: 'K1OWN', password: PASSWORD }),
    chooseStation: async ([only]) => only,
  });
  const left = issue.mock.calls.map(({ arguments: [{ kind }], result }) => store.tokens.find(kind, result)?.kind);
  assert.deepEqual(left, [undefined, 'companion']);
});
