import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { openRadio } from '../../companion/radio/index.js';
import { TRANSCRIPTS } from '../../core/cat/fixtures/transcripts.js';
import { scratchFolder } from '../support/cli.js';
import { plugInCable } from '../support/serialRadio.js';
import { waitFor } from '../support/waitFor.js';

const ptyPath = t => join(scratchFolder(t), 'radio');

/** A radio at the far end of a pseudo-terminal, which expects exactly the commands of `exchanges`. */
async function plugIn(t, path, exchanges) {
  const left = [...exchanges];
  let input = Buffer.alloc(0);
  const { write, unplug } = await plugInCable(t, path, bytes => {
    input = Buffer.concat([input, bytes]);
    while (left.length > 0 && input.subarray(0, left[0][0].length).equals(left[0][0])) {
      const [command, reply] = left.shift();
      input = input.subarray(command.length);
      write(reply);
    }
  });
  return { unplug, leftOver: () => ({ expected: left.map(([command]) => command), unexpected: [...input] }) };
}

const exchangesOf = steps => steps.flatMap(step => step.slice(2));
const NOTHING = { expected: [], unexpected: [] };

for (const { title, radioId, civAddress, steps } of TRANSCRIPTS) {
  test(`${title}: the exact bytes on a serial line, unkeyed after opening and before closing`, async t => {
    const path = ptyPath(t);
    const [opening, ...rest] = steps;
    const unkeying = opening.slice(radioId === 'ft817' ? -2 : -1);
    const cable = await plugIn(t, path, [...exchangesOf(steps), ...unkeying]);
    const radio = openRadio({ serial: { path, radioId, civAddress } });
    t.after(radio.close);

    assert.deepEqual(await radio.ready, { connected: true, problem: null });
    for (const [[method, ...args], expected] of rest) assert.equal(await radio[method](...args), expected, method);
    await radio.close();
    assert.deepEqual(cable.leftOver(), NOTHING);
  });
}

test('a cable pulled while keyed fails commands at once, and the radio is unkeyed first when it is back', async t => {
  const path = ptyPath(t);
  const { steps } = TRANSCRIPTS[0];
  const [unkey, read] = steps;
  const key = steps.find(([call]) => call[0] === 'setPtt' && call[1]);
  let connected = false;
  const radio = openRadio({ serial: { path, radioId: 'ic7300' } }, { onStatus: status => ({ connected } = status) });
  t.after(radio.close);
  assert.match((await radio.ready).problem, /There is no port .*radio\. This computer has/);

  const first = await plugIn(t, path, exchangesOf([unkey, key]));
  await waitFor(() => connected);
  await radio.setPtt(true);
  await first.unplug();
  await assert.rejects(radio.readDialHz(), { code: 'disconnected' });
  await waitFor(() => !connected);
  await assert.rejects(radio.setPtt(true), { code: 'disconnected' });

  const second = await plugIn(t, path, exchangesOf([unkey, read, unkey]));
  await waitFor(() => connected);
  assert.equal(await radio.readDialHz(), 14074000);
  await radio.close();
  assert.deepEqual(second.leftOver(), NOTHING);
});

test('a port with no RTS line is refused as a PTT port', async t => {
  const path = ptyPath(t);
  await plugIn(t, path, []);
  const radio = openRadio({ pttLine: { path, line: 'rts' } });
  t.after(radio.close);
  assert.match((await radio.ready).problem, /no RTS or DTR line/);
  await assert.rejects(radio.setPtt(true), { code: 'disconnected' });
});
