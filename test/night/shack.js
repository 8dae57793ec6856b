import { steadyNow } from '../../companion/clock.js';
import { connectRelay } from '../../companion/relay/index.js';
import { startCapture } from '../../companion/sound/capture.js';
import { CatError } from '../../core/cat/rig.js';
import { classifyPacket } from '../../core/link/packets.js';
import { createSimulatedRig } from '../../core/link/simulatedRig.js';
import { createStation } from '../../core/link/station.js';

const CAT_MS = 20;
const TICK_MS = 20;
const LAN_PEER = 'phone';

/**
 * The companion, put together from its real station, capture and relay client, with a made-up radio.
 * `onKeying` gets each period for which the radio was keyed, with the signal that the sound card played in it.
 */
export function createShack({ random, soundCard, relay, uplink, sendOnLan, onKeying }) {
  const simulated = createSimulatedRig();
  let dialHz = 14_074_000;
  let keying = null;
  let signal = null;
  let running = null;
  let orderedMs = 0;

  function notePtt(keyed) {
    if (keyed) return void (keying ??= { fromMs: Date.now(), dialHz });
    if (keying) onKeying({ ...keying, toMs: Date.now(), orderedMs, signal });
    keying = signal = null;
  }

  function setDialHz(wantedHz) {
    dialHz = wantedHz;
    return simulated.setDialHz(wantedHz);
  }

  /** One process's way to the radio. A command or its answer can be lost, and nothing leaves a dead process. */
  function openCat(isAlive) {
    const actions = { ...simulated, setDialHz, setPtt: keyed => simulated.setPtt(keyed).then(() => notePtt(keyed)) };
    const overCable = action => async argument => {
      await new Promise(resolve => setTimeout(() => isAlive() && resolve(), CAT_MS));
      const isLost = random.chance(shack.catLoss);
      const result = isLost && random.chance(0.5) ? null : await action(argument);
      if (isLost) throw new CatError('timeout');
      return result;
    };
    return Object.fromEntries(Object.entries(actions).map(([name, action]) => [name, overCable(action)]));
  }

  const output = {
    isReady: () => true,
    playTones: ({ startMs, ...rest }) => (signal = { ...rest, startMs: startMs - steadyNow() + Date.now() }),
    stop: () => signal && (signal.stoppedMs ??= Date.now()),
  };

  /** Notes when the app last asked for anything, by either way. */
  const watched = port => ({
    ...port,
    receive(id, bytes) {
      if (classifyPacket(bytes)?.needsControl) orderedMs = Date.now();
      port.receive(id, bytes);
    },
  });

  const shack = {
    catLoss: 0,
    dialHz: () => dialHz,
    turnKnob: setDialHz,
    isKeyed: () => keying !== null,
    isRunning: () => running !== null,
    receiveOnLan: bytes => running?.lan.receive(LAN_PEER, bytes),

    start() {
      const process = { isAlive: true };
      const rig = openCat(() => process.isAlive);
      const station = createStation({ now: steadyNow, rig, output, info: { live: true } });
      const lan = watched(station.attach({ send: (_id, bytes) => process.isAlive && sendOnLan(bytes) }));
      lan.join({ id: LAN_PEER, role: 'owner', call: '' });
      const capture = startCapture({
        driver: soundCard.driver,
        device: {},
        onStatus() {},
        onAudio(chunk) {
          soundCard.noteNumbering(chunk);
          station.pushAudio(chunk);
        },
      });
      const relayed = connectRelay({
        station: { attach: transport => watched(station.attach(transport)) },
        config: relay.config,
        report() {},
        openSocket: request => relay.openSocket(uplink, request),
      });
      const ticks = setInterval(() => [station, capture].forEach(part => part.tick()), TICK_MS);
      running = { process, station, lan, capture, relayed, ticks };
    },

    /** As on Ctrl+C. The process ends once the radio has confirmed that it is unkeyed. */
    async stop() {
      const { station } = running;
      station.close();
      while (station.state().mayBeKeyed) await new Promise(resolve => setTimeout(resolve, TICK_MS));
      shack.kill();
    },

    kill() {
      const { process, capture, relayed, ticks } = running;
      running = null;
      process.isAlive = false;
      clearInterval(ticks);
      output.stop();
      capture.close();
      relayed.close();
    },
  };
  return shack;
}
