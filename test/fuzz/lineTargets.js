import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dialTable } from '../../core/bands/dialTable.js';
import { createBench, watch } from '../../core/cat/fixtures/bench.js';
import { TRANSCRIPTS } from '../../core/cat/fixtures/transcripts.js';
import { RADIOS } from '../../core/cat/radios.js';
import { CatError } from '../../core/cat/rig.js';
import { createRigctldRig } from '../../core/cat/rigctldClient.js';
import { createRigctldSession } from '../../core/cat/rigctldServer.js';
import { createSerialRig } from '../../core/cat/serialRig.js';
import { createClusterSession } from '../../core/cluster/session.js';
import { placeOfSpot } from '../../core/cluster/spot.js';
import { createSimulatedRig } from '../../core/link/simulatedRig.js';
import { buildRequest, readReply } from '../../core/sntp/packet.js';
import { bytesToLatin1 } from '../../core/utf8.js';
import { ntpReply } from '../support/ntpReply.js';
import { assertSound } from './sound.js';

const NOW_MS = Date.UTC(2027, 0, 5, 12);
const CLUSTER_LINES = JSON.parse(readFileSync(new URL('../../core/cluster/fixtures/lines.json', import.meta.url)));
const READS = ['readDialHz', 'readMode', 'readSplit', 'readPtt', 'readSwr'];

/** Makes each call in turn, and gives `answer()` to every command. True if any call succeeded. */
async function drive(rig, bench, calls, answer) {
  let hasSucceeded = false;
  for (const [method, ...args] of calls) {
    const outcome = watch(rig[method](...args));
    for (let turns = 0; !outcome.settled; turns++) {
      assert.ok(turns < 100, `${method} never ends`);
      await bench.advance(bench.written.length > 0 ? 0 : 250);
      bench.written.splice(0).forEach(() => rig.receive(answer()));
    }
    if (outcome.error && !(outcome.error instanceof CatError)) throw outcome.error;
    assertSound(outcome.value, method);
    hasSucceeded ||= !outcome.error;
  }
  return hasSucceeded;
}

export const LINE_TARGETS = {
  /** One step of a recorded dialogue gets the damaged reply, after the steps before it went well. */
  'CAT replies'(random) {
    const { radioId, civAddress, steps } = random.pick(TRANSCRIPTS);
    const radio = RADIOS.find(({ id }) => id === radioId);
    const repliesOf = ([, , ...exchanges]) => exchanges.map(([, reply]) => reply);
    const step = random.pick(steps.slice(1).filter(each => repliesOf(each).length > 0));
    return {
      samples: repliesOf(step),
      async check(bytes) {
        const bench = createBench();
        const rig = createSerialRig({ radio, civAddress }, bench.port, bench.startTimer);
        const greetings = repliesOf(steps[0]);
        await drive(rig, bench, [steps[0][0]], () => greetings.shift() ?? bytes);
        return drive(rig, bench, [step[0]], () => bytes);
      },
    };
  },

  'rigctld replies': () => ({
    samples: ['14074000\n', 'PKTUSB\n3000\n', '0\nVFOA\n', '1\n', '1.250000\n', 'RPRT 0\n', 'RPRT -11\n'],
    async check(bytes) {
      const outcomes = READS.map(method => {
        const bench = createBench();
        const greetings = [Buffer.from('0\n')];
        return drive(
          createRigctldRig(bench.port, bench.startTimer),
          bench,
          [[method]],
          () => greetings.shift() ?? bytes,
        );
      });
      return (await Promise.all(outcomes)).includes(true);
    },
  }),

  'rigctld commands': () => ({
    samples: ['F 14074000\nf\n', 'M PKTUSB -1\nm\n', 'T 3\nt\nT 0\n', 'l SWR\n', '\\dump_state\n', 'S 0 VFOA\ns\nq\n'],
    async check(bytes) {
      const rig = createSimulatedRig();
      let answers = '';
      createRigctldSession({ rig, write: text => (answers += text), hangUp() {} }).receive(bytesToLatin1(bytes));
      await createBench().advance(0);
      assert.doesNotMatch(answers, /NaN|Infinity|undefined|null/);
      assert.ok(Number.isSafeInteger(await rig.readDialHz()));
      return answers !== '';
    },
  }),

  'cluster lines': () => ({
    samples: ['login: ', 'G9ZZA de GB7DJK 5-Jan-2027 1200Z dxspider >', ...CLUSTER_LINES.map(({ line }) => line)].map(
      line => `${line}\r\n`,
    ),
    check(bytes) {
      const { spots } = createClusterSession({ login: 'G9ZZA', now: () => NOW_MS }).receive(bytes);
      for (const spot of spots) assertSound([spot, placeOfSpot(spot, dialTable()), new Date(spot.timeMs).getTime()]);
      return spots.length > 0;
    },
  }),

  SNTP(random) {
    const request = buildRequest(() => random.between(0, 1));
    return {
      samples: [ntpReply(request, NOW_MS)],
      check(bytes) {
        const result = readReply(bytes, { request, sentMs: NOW_MS - 5, arrivedMs: NOW_MS + 5 });
        assertSound(result);
        return result !== null;
      },
    };
  },
};
