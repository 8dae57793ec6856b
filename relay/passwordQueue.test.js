import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { createPasswordQueue, PATIENCE } from './passwordQueue.js';

const from = (ip, destroyed = false) => ({ ip, socket: { destroyed } });
const outcomeOf = promise => promise.catch(error => error.detail?.status ?? 'failed');

test('addresses take turns, and one /64 is one address', async () => {
  const queue = createPasswordQueue();
  const order = [];
  const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '192.0.2.1'];
  await Promise.all(addresses.map(ip => queue(from(ip), PATIENCE.app, async () => order.push(ip))));
  assert.equal(order[1], '192.0.2.1');
});

test('one address cannot fill the queue', async () => {
  const queue = createPasswordQueue();
  const flood = Array.from({ length: 500 }, () => outcomeOf(queue(from('192.0.2.1'), PATIENCE.form, async () => 'in')));
  assert.equal(await queue(from('192.0.2.2'), PATIENCE.app, async () => 'in'), 'in');
  assert.equal((await Promise.all(flood)).filter(outcome => outcome === 'in').length, PATIENCE.form.ahead);
});

test('a slow server starts no check that an app would not wait for', async () => {
  let nowMs = 0;
  const queue = createPasswordQueue(() => nowMs);
  const slowly = async () => (nowMs += 2500);
  const outcomes = [1, 2, 3, 4, 5].map(n => outcomeOf(queue(from(`192.0.2.${n}`), PATIENCE.app, slowly)));
  assert.deepEqual(await Promise.all(outcomes), [2500, 5000, 7500, 'busy', 'busy']);
});

test('whatever arrives, one job runs at a time, each request is answered, and the queue ends empty', async () => {
  const arrival = fc.record({ host: fc.nat(30), isGone: fc.boolean(), fails: fc.boolean(), pauses: fc.boolean() });
  const property = fc.asyncProperty(fc.array(arrival, { maxLength: 80, size: 'max' }), async arrivals => {
    const queue = createPasswordQueue();
    let running = 0;
    const answers = [];
    for (const { host, isGone, fails, pauses } of arrivals) {
      const job = async () => {
        const wasAlone = ++running === 1;
        await settle();
        running--;
        if (fails) throw new Error();
        return wasAlone && !isGone ? 'in' : 'wrong';
      };
      answers.push(outcomeOf(queue(from(`192.0.2.${host}`, isGone), PATIENCE.app, job)));
      if (pauses && host < 5) await settle();
    }
    assert.ok(!(await Promise.all(answers)).includes('wrong'));
    assert.equal(await queue(from('192.0.2.0'), { ahead: 0, waitMs: 1e6 }, async () => 'in'), 'in');
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
