import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { openRadio } from '../../companion/radio/index.js';
import { createRigctldSession } from '../../core/cat/rigctldServer.js';
import { createSimulatedRig } from '../../core/link/simulatedRig.js';
import { startDummyRig } from '../support/rigctld.js';
import { waitFor } from '../support/waitFor.js';

for (const vfoMode of [false, true]) {
  test(`our client drives Hamlib's dummy radio${vfoMode ? ' in VFO mode' : ''}`, async t => {
    const dummy = await startDummyRig({ dialHz: 145_000_000, mode: 'FM', vfoMode });
    t.after(dummy.close);
    await dummy.ask('T 1');
    const radio = openRadio({ rigctld: dummy });
    t.after(radio.close);
    await radio.ready;
    assert.equal(await dummy.isKeyed(), false, 'a PTT left on is let go on connecting');

    await radio.setDialHz(7_047_500);
    await radio.setMode('PKTUSB');
    assert.deepEqual([await dummy.ask('f'), await dummy.ask('m')], ['7047500', 'PKTUSB']);
    const reads = [radio.readDialHz(), radio.readMode(), radio.readSplit(), radio.readSwr(), radio.readPtt()];
    assert.deepEqual(await Promise.all(reads), [7_047_500, 'PKTUSB', false, null, false]);
    await dummy.ask('S 1 VFOB');
    assert.equal(await radio.readSplit(), true);

    await radio.setPtt(true);
    assert.deepEqual([await dummy.isKeyed(), await radio.readPtt()], [true, true]);
    await radio.close();
    assert.equal(await dummy.isKeyed(), false);
  });
}

test('the companion finds rigctld again after it has been restarted', async t => {
  const first = await startDummyRig();
  t.after(first.close);
  let connected = false;
  const radio = openRadio({ rigctld: first }, { onStatus: status => ({ connected } = status) });
  t.after(radio.close);
  await radio.ready;
  await first.close();
  await waitFor(() => !connected);
  const second = await startDummyRig({ port: first.port, dialHz: 21_074_000 });
  t.after(second.close);
  await waitFor(() => connected);
  assert.equal(await radio.readDialHz(), 21_074_000);
});

test("Hamlib's network client opens our server, and tunes, keys and reads through it", async t => {
  const keyings = [];
  const rig = { ...createSimulatedRig(), setPtt: async keyed => void keyings.push(keyed), readSwr: async () => 1.5 };
  const server = net.createServer(socket => {
    const session = createRigctldSession({ rig, write: text => socket.write(text), hangUp: () => socket.end() });
    socket.setEncoding('latin1').on('data', session.receive).on('close', session.ended).on('error', session.ended);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());

  const commands = 'f F 7074000 M LSB -1 T 1 T 0 l SWR'.split(' ');
  const { stdout } = await promisify(execFile)('rigctl', [
    '-m',
    '2',
    '-r',
    `127.0.0.1:${server.address().port}`,
    ...commands,
  ]);
  assert.deepEqual(stdout.trim().split('\n').map(Number), [14_074_000, 1.5]);
  assert.deepEqual([await rig.readDialHz(), await rig.readMode(), keyings], [7_074_000, 'LSB', [true, false]]);
});
