import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settle } from '../../core/cat/fixtures/bench.js';
import { ascii } from '../../core/cat/fixtures/transcripts.js';
import { findConfigProblem, openRadio } from './index.js';

/** A pseudo-terminal has no RTS or DTR, so these tests stand in for the port, with a radio that answers `ID;`. */
function fakePorts() {
  const history = [];
  const note = (path, { rts, dtr }) => history.push(`${path} rts=${Number(rts)} dtr=${Number(dtr)}`);
  async function openLine({ path, idle, onData }) {
    note(path, idle);
    return {
      write(bytes) {
        history.push(`${path} ${String.fromCharCode(...bytes)}`);
        queueMicrotask(() => onData(ascii('ID020;')));
      },
      setLevels: async levels => void note(path, levels),
      close: async () => void history.push(`${path} closed`),
    };
  }
  return { history, openLine };
}

test('a PTT line is low from opening, high only while keyed, and low before closing', async () => {
  const { history, openLine } = fakePorts();
  const radio = openRadio({ pttLine: { path: 'A', line: 'dtr' } }, { openLine });
  await radio.ready;
  assert.deepEqual(new Set(history.splice(0)), new Set(['A rts=0 dtr=0']));
  await radio.setPtt(true);
  assert.equal(await radio.readPtt(), true);
  await assert.rejects(radio.readDialHz(), { code: 'unsupported' });
  await radio.close();
  assert.deepEqual([...new Set(history)], ['A rts=0 dtr=1', 'A rts=0 dtr=0', 'A closed']);
});

test('RTS on the CAT port keys with no CAT command, and leaves DTR high for a (tr)uSDX', async () => {
  const { history, openLine } = fakePorts();
  const config = { serial: { path: 'A', radioId: 'trusdx' }, pttLine: { path: 'A', line: 'rts' } };
  const radio = openRadio(config, { openLine });
  await radio.ready;
  await Promise.all([radio.setPtt(true), radio.setPtt(false)]);
  await radio.close();
  assert.deepEqual(history.slice(0, 4), ['A rts=0 dtr=1', 'A rts=0 dtr=1', 'A rts=1 dtr=1', 'A rts=0 dtr=1']);
  assert.ok(!history.some(entry => entry.includes('TX')));
});

test('a setting that could not key safely is refused with its reason', () => {
  const serial = (radioId, more) => ({ path: 'A', radioId, ...more });
  assert.match(findConfigProblem({ serial: serial('ic9999') }), /not a known radio/);
  assert.match(findConfigProblem({ serial: serial('ic718') }), /RTS or DTR/);
  const pttLine = { path: 'A', line: 'rts' };
  assert.match(findConfigProblem({ serial: serial('ft991', { rtsHigh: true }), pttLine }), /RTS cannot/);
  assert.equal(findConfigProblem({ serial: serial('ic718'), pttLine }), null);
  assert.throws(() => openRadio({}), /Choose/);
});

test('while the CAT port is missing, the PTT port is opened once, stays low and keys nothing', async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { history, openLine } = fakePorts();
  let isPluggedIn = false;
  const opened = [];
  async function openIfThere(options) {
    opened.push(options.path);
    if (options.path === 'CAT' && !isPluggedIn) throw new Error('There is no port CAT');
    return openLine(options);
  }
  const config = { serial: { path: 'CAT', radioId: 'qdx' }, pttLine: { path: 'PTT', line: 'rts' } };
  const radio = openRadio(config, { openLine: openIfThere });
  const passSecond = () => settle().then(() => t.mock.timers.tick(1000));
  assert.deepEqual(await radio.ready, { connected: false, problem: 'There is no port CAT' });
  for (let second = 0; second < 5; second++) await passSecond();
  await assert.rejects(radio.setPtt(true), { code: 'disconnected' });
  assert.deepEqual(opened, ['PTT', ...Array(6).fill('CAT')]);
  assert.deepEqual(new Set(history), new Set(['PTT rts=0 dtr=0']));

  isPluggedIn = true;
  await passSecond();
  await settle();
  await radio.setPtt(true);
  assert.equal(history.at(-1), 'PTT rts=1 dtr=0');
  await radio.close();
  assert.equal(opened.filter(path => path === 'PTT').length, 1);
});
