const [SECOND_MS, MINUTE_MS, HOUR_MS] = [1000, 60_000, 3_600_000];
/** From the supervisor's fork until a new working process reaches the radio. */
export const RESPAWN_MS = 700;

export const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

/** What goes wrong, by name. Each ends by itself. */
export function listTroubles({ random, shack, soundCard, relay, phone, wifi, mobile, uplink }) {
  /** Mostly short, at times up to `longestMs`. */
  const spanMs = longestMs => Math.round(100 + longestMs * random.between(0, 1) ** 3);
  const signed = size => size * random.pick([-1, 1]);

  async function during(ms, begin, end) {
    await begin();
    await sleep(ms);
    end();
  }

  const weather = (paths, conditions) =>
    during(
      random.between(0.5, 4) * MINUTE_MS,
      () => paths.forEach(path => (path.conditions = conditions)),
      () => paths.forEach(path => (path.conditions = {})),
    );

  async function cut(paths) {
    const ms = spanMs(MINUTE_MS);
    for (const path of paths) path.cutUntilMs = Math.max(path.cutUntilMs, Date.now() + ms);
    await sleep(ms);
  }

  /** The phone's clock is wrong by this much until its own time service puts it right. */
  const stepClock = byMs =>
    during(
      random.between(0.2, 3) * MINUTE_MS,
      () => (phone.steppedMs += byMs),
      () => (phone.steppedMs -= byMs),
    );

  const restartCompanion = (stop, downMs) => shack.isRunning() && during(downMs, stop, shack.start);
  let isStopping = false;

  return {
    'lossy network': () => weather([wifi, mobile], { loss: random.between(0.03, 0.25), jitterMs: 80 }),
    'slow network': () => weather([wifi, mobile], { delayMs: random.between(50, 300), jitterMs: 200 }),
    'late and repeated packets': () => weather([wifi], { repeats: 0.2, stragglers: 0.05 }),
    'network cut': () => cut(random.pick([[wifi, mobile], [wifi, mobile], [uplink]])),
    'clock step under 2 s': () => stepClock(signed(random.between(150, 1800))),
    'clock step up to 1 h': () => stepClock(signed(random.pick([5 * SECOND_MS, 15 * SECOND_MS, 47_300, HOUR_MS]))),
    'app frozen': () => during(spanMs(MINUTE_MS), phone.freeze, phone.thaw),
    'sound card drift': () => void (soundCard.fastPpm = signed(random.between(20, 300))),
    'sound card dropout': () => sleep((soundCard.deafUntilMs = Date.now() + spanMs(10 * SECOND_MS)) - Date.now()),
    'CAT commands lost': () =>
      during(
        MINUTE_MS,
        () => (shack.catLoss = 0.05),
        () => (shack.catLoss = 0),
      ),
    'companion killed': () => isStopping || restartCompanion(shack.kill, RESPAWN_MS),
    async 'companion restarted'() {
      if (isStopping) return;
      isStopping = true;
      await restartCompanion(shack.stop, spanMs(MINUTE_MS));
      isStopping = false;
    },
    'relay restarted': () =>
      during(spanMs(MINUTE_MS), () => relay.stop(random.pick(['stop', 'kill', 'vanish'])), relay.start),
  };
}
