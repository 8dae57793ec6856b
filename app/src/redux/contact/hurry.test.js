import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES, slotStartOf } from 'hamdigi-core/modes.js';
import { createRandom } from 'hamdigi-core/simulation/random.js';
import { goOnAir, wait } from '../../../test/onAir';
import { SEED } from '../../../test/startApp';
import { selectSlots } from '../decodes/selectors';
import { selectMode } from '../modem/selectors';
import { modeChosen } from '../modem/slice';
import { selectTransmission } from '../ptt/selectors';
import { haltPressed } from '../ptt/slice';
import { dialRequested } from '../rig/slice';
import { cqPressed, decodeTapped, enablePressed } from './slice';

const STEP_MS = 50;
const DIALS_HZ = [14_084_000, 14_086_000, 7_052_000];
const REPLIES = { grid: '-05', report: 'R-05', rReport: 'RR73' };

/**
 * Stations that each live on one dial in one mode, and are heard only if the radio itself stood there throughout their
 * signal. They answer what the radio sends there. Some decodes come late.
 */
function createBand(app, random) {
  const band = { homes: new Map(), signedOff: new Set(), strays: [] };
  const reports = new Map();
  let replies = [];
  let [place, sinceMs, playedCount, lastSlotMs] = ['', 0, 0, 0];

  function newStation() {
    const call = `K${band.homes.size % 10}Q${String.fromCharCode(65 + (Math.floor(band.homes.size / 10) % 26), 65 + Math.floor(band.homes.size / 260))}`;
    band.homes.set(call, place);
    return call;
  }

  function note(call, side) {
    reports.set(call, { ...reports.get(call), [side]: true });
  }

  function onSent() {
    const [{ to, kind }] = encodeMessage(app.select(selectTransmission).text).parts;
    if (!to) return void (random.chance(0.7) && replies.push([newStation(), 'FN42']));
    if (band.homes.get(to) !== place) return void band.strays.push(`${to} of ${band.homes.get(to)} on ${place}`);
    if (kind === 'report' || kind === 'rReport') note(to, 'sent');
    if (kind === 'rr73' && reports.get(to)?.rcvd) band.signedOff.add(to);
    replies = [...replies.filter(([call]) => call !== to), ...(REPLIES[kind] ? [[to, REPLIES[kind]]] : [])];
  }

  function deliver(call, words, decodeOf) {
    if (/^R?-/.test(words)) note(call, 'rcvd');
    if (words === 'RR73' && reports.get(call)?.sent && reports.get(call).rcvd) band.signedOff.add(call);
    decodeOf(`G9ZZA ${call} ${words}`);
  }

  band.step = async () => {
    const mode = app.select(selectMode);
    const now = `${await app.radio.readDialHz()} ${mode}`;
    if (now !== place) [place, sinceMs] = [now, Date.now()];
    if (app.radio.keyed && app.phase() === 'onAir' && playedCount < app.played.length) {
      playedCount = app.played.length;
      onSent();
    }
    const slotStartMs = slotStartOf(mode, Date.now());
    const isOver = Date.now() > slotStartMs + MODES[mode].txStartMs + MODES[mode].signalMs + 200;
    const weSent = app.played.at(-1)?.startMs > slotStartMs;
    if (!isOver || slotStartMs === lastSlotMs || sinceMs > slotStartMs || weSent) return;
    lastSlotMs = slotStartMs;
    const hear = text => app.hear(text, { slotStartMs, mode });
    const later = action => setTimeout(action, random.pick([0, 0, 0, 1200, 2500]));
    const cq = `CQ ${newStation()} FN42`;
    later(() => hear(cq));
    for (const [call, words] of replies.splice(0))
      if (band.homes.get(call) === place) later(() => deliver(call, words, hear));
  };
  return band;
}

function happenings(app, random) {
  const listed = () =>
    app
      .select(selectSlots)
      .slice(0, 4)
      .flatMap(({ decodes }) => decodes);
  const tap = () => listed().length && app.dispatch(decodeTapped(random.pick(listed())));
  const cut = path => () => {
    path.isCut = true;
    setTimeout(() => (path.isCut = false), random.between(500, 4000));
  };
  return [
    ...[tap, tap, tap, tap, tap],
    ...[cqPressed, enablePressed, enablePressed, enablePressed, haltPressed].map(press => () => app.dispatch(press())),
    () => app.dispatch(dialRequested({ dialHz: random.pick(DIALS_HZ) })),
    () => app.dispatch(modeChosen(random.pick(['FT2', 'FT2', 'FT4']))),
    // A knob that is turned once the radio has keyed, or is about to, cannot be helped.
    () => app.phase() === null && app.radio.setDialHz(random.pick(DIALS_HZ)),
    cut(random.chance(0.5) ? app.cat : app.network),
  ];
}

test.each([
  ['lease', 1],
  ['lease', 2],
  ['cat', 3],
  ['cat', 4],
])(
  'in a hurry, no station is called from another dial or mode, and each contact is logged once (%s, seed %i)',
  async (ptt, seed) => {
    const random = createRandom(seed + SEED);
    const app = await goOnAir({ ptt, settings: { mode: 'FT2' } });
    const band = createBand(app, random);
    const choices = happenings(app, random);
    for (let atMs = 0; atMs < 600_000; atMs += STEP_MS) {
      await band.step();
      if (random.chance(STEP_MS / 6000)) await random.pick(choices)();
      await wait(STEP_MS);
    }
    app.dispatch(haltPressed());
    await wait(3000);
    expect(band.strays).toEqual([]);
    expect(
      app
        .log()
        .map(({ call }) => call)
        .sort(),
    ).toEqual([...band.signedOff].sort());
    expect(band.signedOff.size).toBeGreaterThan(2);
  },
  120_000,
);
