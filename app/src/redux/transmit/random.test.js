import { createRandom } from 'hamdigi-core/simulation/random.js';
import { goOnAir, wait } from '../../../test/onAir';
import { demoPressed, receivePressed, stopPressed } from '../connection/slice';
import { cqPressed, enablePressed, parityChosen, stepPicked } from '../contact/slice';
import { voiceChosen } from '../modem/slice';
import { haltPressed, txReleased, txStopped } from '../ptt/slice';
import { catConnectPressed, dialRequested } from '../rig/slice';
import { tunePressed, txNoticeCleared, txRequested } from './slice';

const CALLS = ['G9ZZA K0ZZB EN34', 'G9ZZA K0ZZB -05', 'G9ZZA K0ZZB R-05', 'G9ZZA K0ZZB RR73', 'G9ZZA JA0ZZC PM95'];

function happenings(app, random) {
  const press = makeAction => () => app.dispatch(makeAction());
  const forAWhile = (path, ms) => async () => {
    path.isCut = true;
    await wait(random.between(0, ms));
    path.isCut = false;
  };
  return [
    ...[cqPressed, cqPressed, enablePressed, enablePressed, tunePressed, txReleased].map(press),
    press(() => txStopped(null)),
    press(() => stepPicked(random.pick(['grid', 'rr73', 'cq']))),
    press(() => parityChosen(random.pick(['even', 'odd']))),
    press(() => dialRequested({ dialHz: random.pick([14_084_000, 7_052_000]) })),
    press(() => voiceChosen(random.chance(0.3))),
    press(() => txRequested({ kind: 'voice' })),
    () => [stopPressed(), receivePressed()].forEach(app.dispatch),
    () => app.tap('CQ K0ZZB EN34'),
    ...CALLS.map(text => () => app.hear(text)),
    () => [demoPressed(), receivePressed()].forEach(app.dispatch),
    press(txNoticeCleared),
    press(catConnectPressed),
    () => (app.radio.missedUnkeys = 1),
    forAWhile(app.network, 1500),
    forAWhile(app.cat, 2500),
  ];
}

test.each([
  ['lease', 1],
  ['lease', 2],
  ['cat', 3],
  ['cat', 4],
])(
  'after any run of presses and faults, Halt leaves the radio off for good (PTT by %s, seed %i)',
  async (ptt, seed) => {
    const random = createRandom(seed);
    const app = await goOnAir({ ptt, settings: { mode: 'FT2' } });
    const choices = happenings(app, random);
    for (let round = 0; round < 8; round++) {
      for (let count = 0; count < 14; count++) {
        await random.pick(choices)();
        await wait(random.pick([0, 0, 30, 300, 2000]));
      }
      app.dispatch(haltPressed());
      // Without a lease, a CAT connection that was cut must first time out and be made again.
      await wait(ptt === 'lease' ? 1000 : 8000);
      const { keyings } = app.radio;
      expect([app.radio.keyed, app.isArmed(), app.phase()]).toEqual([false, false, null]);
      await wait(7500);
      expect(app.radio.keyings).toBe(keyings);
    }

    app.dispatch(voiceChosen(false));
    await wait(2000);
    app.dispatch(tunePressed());
    await wait(500);
    expect([app.notice(), app.radio.keyed, app.radio.keyings > 3]).toEqual([null, true, true]);
  },
);
