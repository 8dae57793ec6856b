/* global turboModule, finish */
import { createReceiver } from '../../../core/receiver/receiver.js';
import { createSimulatedBand } from '../../../core/simulation/band.js';
import { exerciseEngine } from './exercise.js';
import { openOverTurboModule } from '../../../engine/phone/channel.js';

const openEngine = async onEvent => openOverTurboModule(turboModule, onEvent);

/** The demo, on a clock that stands at the end of a slot. */
function hearOneSlot() {
  const now = () => 14_900;
  const heard = { texts: [], rows: 0 };
  return new Promise((resolve, reject) => {
    const receiver = createReceiver({
      openEngine,
      now,
      emit(event) {
        if (event.type === 'failed') reject(new Error(event.message));
        if (event.type === 'row') heard.rows++;
        if (event.type === 'decodes') heard.texts.push(...event.decodes.map(decode => decode.text));
        if (event.type !== 'slotEnded') return;
        receiver.close();
        band.close();
        resolve(heard);
      },
    });
    const band = createSimulatedBand({ openEngine, now, onAudio: receiver.pushAudio, onError: reject });
    // There are no timers here; the band has its engine after a few turns of the promise queue.
    Promise.resolve().then().then().then(band.tick);
  });
}

Promise.all([exerciseEngine(openEngine), hearOneSlot()]).then(
  ([exercise, demo]) => finish(JSON.stringify({ exercise, demo })),
  error => finish(JSON.stringify({ error: `${error}\n${error.stack}` })),
);
