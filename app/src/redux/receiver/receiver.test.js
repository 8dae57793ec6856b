import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { ntpReply } from '../../../../test/support/ntpReply';
import { goOnAir, T0, until, wait } from '../../../test/onAir';
import { selectBandErrorMs, selectClockBadge } from '../clock/selectors';
import { bandTimeTaken, clockStepped, correctionUndone } from '../clock/slice';
import { stopPressed } from '../connection/slice';
import { cqPressed } from '../contact/slice';
import { selectSlots } from '../decodes/selectors';
import { modeChosen, voiceChosen } from '../modem/slice';
import { afterTimeout, createTime } from '../services/time';
import { selectTxRefusal } from '../transmit/refusal';
import { selectWhyEmpty } from './selectors';

const TIME_SERVER = { host: 'time.cloudflare.com', port: 123 };
/** When `goOnAir`'s station captures its first sample. */
const STREAM_MS = T0 - 5000;

/** In place of the engine: `band.stations` send in every slot of jest's clock, and are found where a search looks. */
const engineOpener = band => async onEvent => {
  let origin = 0;
  return {
    writeAudio: audio => void (origin = audio.origin),
    measure: async () => ({ bins: new Uint8Array(8), maxHz: 3200, rms: band.rms, peak: band.rms, clipped: false }),
    async decode({ jobId, mode, position, minDtSec = -2.5, maxDtSec = 2.5 }) {
      const { slotMs } = MODES[mode];
      const lateMs = -(STREAM_MS + (position - origin) / 12) % slotMs;
      const dtSec = [-1, 0, 1]
        .map(slots => (lateMs + slots * slotMs) / 1000 + 0.1)
        .find(each => each >= minDtSec && each <= maxDtSec);
      for (let index = 0; index < band.stations && mode === band.mode && dtSec !== undefined; index++) {
        const { payload } = encodeMessage(`CQ K${index}ZZB EN34`);
        onEvent({ jobId, payload, dtSec, snrDb: -10, offsetHz: 500 + 100 * index });
      }
      return { cut: false, elapsedMs: 0 };
    },
    cancel() {},
    close() {},
  };
};

/** The app on a phone whose clock is `errorMs` ahead, with no time server until `answerTime` is called. */
async function listen({ errorMs = 0, live, ...conditions }) {
  const band = { mode: 'FT8', stations: 9, rms: 0.01, ...conditions };
  const time = { ...createTime(afterTimeout), now: () => Date.now() + errorMs };
  const app = await goOnAir({ live, wholeAudio: true, services: { time, openEngine: engineOpener(band) } });
  async function answerTime() {
    app.services.udp.listen(TIME_SERVER, (request, _, reply) => reply(ntpReply(request, Date.now())));
    while (app.select(selectClockBadge).source !== 'server') await wait(1000);
  }
  return { ...app, band, answerTime };
}

test('a clock 4.2 s fast is offered within two slots, one tap sets it, and TX is then on time', async () => {
  const app = await listen({ errorMs: 4200 });
  await until(25_000);
  expect([app.select(selectSlots), app.select(selectBandErrorMs)]).toEqual([[], 4200]);
  await until(40_000);
  expect(app.select(selectWhyEmpty)).toBeNull();

  app.dispatch(bandTimeTaken());
  app.dispatch(bandTimeTaken());
  expect(app.select(selectClockBadge)).toEqual({ source: 'operator', grade: 'unknown', offsetMs: -4200 });
  expect([app.select(selectBandErrorMs), app.select(selectWhyEmpty)]).toEqual([null, null]);
  await until(59_800);
  expect(app.select(selectSlots)[0].decodes.map(decode => decode.dtSec)).toEqual(Array(9).fill(0.1));
  app.dispatch(cqPressed());
  await until(61_000);
  expect(app.played.map(signal => Math.round(signal.startMs))).toEqual([T0 + 60_500]);
});

test('a correction in the middle of a transmission neither cuts it nor adds another', async () => {
  for (const errorMs of [7000, -7000]) {
    const app = await listen({ errorMs });
    await until(25_000);
    app.dispatch(cqPressed());
    while (!app.radio.keyed) await wait(100);
    await wait(1000);
    app.dispatch(bandTimeTaken());
    await wait(10_000);
    expect([app.radio.keyed, app.radio.keyings]).toEqual([true, 1]);
    await wait(30_000);
    expect([app.radio.keyings, app.played[1].startMs % 15_000]).toEqual([2, 500]);
    app.dispatch(stopPressed());
    await wait(2000);
  }
});

test('with no server ever reached and every DT near +1.4 s, the badge is not green and the error is named', async () => {
  const app = await listen({ errorMs: 1400 });
  await until(25_000);
  expect([app.select(selectClockBadge).grade, app.select(selectBandErrorMs)]).toEqual(['unknown', 1400]);
  await app.answerTime();
  expect([app.select(selectClockBadge).offsetMs, app.select(selectBandErrorMs)]).toEqual([-1400, null]);
});

test('the time server takes over from a correction, and an error of 3 s then refuses TX whatever is tapped', async () => {
  const app = await listen({ errorMs: 3000 });
  await until(25_000);
  app.dispatch(bandTimeTaken());
  expect(app.select(selectTxRefusal)).toBeNull();
  await app.answerTime();
  [clockStepped(100), bandTimeTaken(), correctionUndone()].forEach(app.dispatch);
  expect(app.select(selectClockBadge)).toEqual({ source: 'server', grade: 'bad', offsetMs: -3000 });
  expect(app.select(selectTxRefusal)).toEqual({ code: 'clock', params: { seconds: 3 } });
});

test('steps by hand count off the offer, and can be undone', async () => {
  const app = await listen({ errorMs: -4000 });
  await until(25_000);
  [1000, 1000, -100].map(clockStepped).forEach(app.dispatch);
  expect([app.select(selectClockBadge).offsetMs, app.select(selectBandErrorMs)]).toEqual([1900, -2100]);
  app.dispatch(correctionUndone());
  expect([app.select(selectClockBadge).source, app.select(selectBandErrorMs)]).toEqual(['none', -4000]);
  app.dispatch(stopPressed());
  expect(app.select(selectBandErrorMs)).toBeNull();
});

test('a replayed band never sets the clock', async () => {
  const app = await listen({ errorMs: 4200, live: false });
  await until(50_000);
  expect([app.select(selectBandErrorMs), app.select(selectWhyEmpty)]).toEqual([null, { cause: 'notOurClock' }]);
});

test.each([
  [{ stations: 0 }, { cause: 'quiet' }],
  [{ stations: 0, rms: 0.0005 }, { cause: 'faint' }],
  [{ stations: 2, errorMs: 4000 }, { cause: 'clock' }],
  [{ mode: 'FT4' }, { cause: 'mode', heardMode: 'FT4' }],
])(
  'after three empty slots on a band with %j, the reason is %j, until Voice or another mode is chosen',
  async (band, why) => {
    const app = await listen(band);
    await until(25_000);
    expect(app.select(selectWhyEmpty)).toBeNull();
    await until(45_000);
    expect(app.select(selectWhyEmpty)).toEqual(why);
    app.dispatch(voiceChosen(true));
    expect(app.select(selectWhyEmpty)).toBeNull();
    [voiceChosen(false), modeChosen('FT4')].forEach(app.dispatch);
    expect(app.select(selectWhyEmpty)).toBeNull();
  },
);

test('a radio in LSB is named as the reason', async () => {
  const app = await listen({ stations: 0 });
  await app.radio.setMode('LSB');
  await until(45_000);
  expect(app.select(selectWhyEmpty)).toEqual({ cause: 'radioMode' });
});
