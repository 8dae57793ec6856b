import { encodeMessage } from '../../../core/messages/index.js';
import { payloadToTones } from '../../../core/protocol/tones.js';
import { wholeSearch } from '../../../core/receiver/searches.js';
import { openSlotDecoder } from '../../../core/receiver/slotDecoder.js';

/** Makes each kind of call, and returns results that must be the same through either binding. */
export async function exerciseEngine(openEngine) {
  const decoder = await openSlotDecoder(openEngine);
  const { engine } = decoder;
  const tones = payloadToTones(encodeMessage('CQ K0ZZB EN34').payload, 'FT4');
  const signal = { mode: 'FT4', tones, offsetHz: 1234, amplitude: 0.01 };
  engine.addSignal({ ...signal, position: 6000 });
  const audio = await engine.mix({ position: 0, count: 90000, noiseRms: 0.02, seed: 7 });
  // Views that begin inside their buffer, out of order.
  engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: 30001, samples: audio.subarray(30001) });
  engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: 0, samples: audio.subarray(0, 30001) });

  const { bins, ...level } = await engine.measure({ endPosition: 40000 });
  const decodes = [];
  const job = { slot: { mode: 'FT4', slotStartMs: 0 }, position: 0, search: wholeSearch('FT4'), depth: 'normal' };
  const { cut } = await decoder.run(job, ({ text, snrDb, dtSec, offsetHz }) =>
    decodes.push({ text, snrDb, dtSec, offsetHz }),
  );
  const refusal = await engine.render({ ...signal, tones: new Uint8Array(0) }).catch(error => error.message);
  const rendered = await engine.render(signal);
  engine.close();
  return { bins: [...bins], level, decodes, cut, refusal, rendered: [...rendered.subarray(9000, 9010)] };
}
