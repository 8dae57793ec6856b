// Plays `{pcm, rateHz}` messages (base64 of 16-bit samples) one after another. An empty one drops what is queued.
import { host } from '../host';

/** Sound is played this long after it arrives, so that late packets leave no holes. */
const CUSHION_S = 0.15;
/** More than this in the queue is a backlog after a stall, and is dropped. */
const MAX_QUEUED_S = 0.6;

// Without this, an iPhone's silent switch mutes Web Audio.
const audioSession = Reflect.get(navigator, 'audioSession');
if (audioSession) audioSession.type = 'playback';

/** @type {AudioContext | undefined} */
let context;
let nextSample = 0;
/** @type {Set<AudioBufferSourceNode>} */
const queued = new Set();

function hush() {
  for (const source of queued) source.stop();
  queued.clear();
  nextSample = 0;
}

host.onMessage((/** @type {{pcm?: string, rateHz: number}} */ { pcm, rateHz }) => {
  if (pcm === undefined) return hush();
  // A context at the stream's own rate joins chunks exactly; resampling each by itself would click at the seams.
  if (context?.sampleRate !== rateHz) {
    hush();
    void context?.close();
    context = new AudioContext({ sampleRate: rateHz });
  }
  // Its clock stands still until it runs, so what is queued meanwhile is not lost.
  if (context.state !== 'running') void context.resume();

  const samples = new Int16Array(Uint8Array.from(atob(pcm), char => char.charCodeAt(0)).buffer);
  const queuedS = nextSample / rateHz - context.currentTime;
  if (samples.length === 0 || queuedS > MAX_QUEUED_S) return;
  if (queuedS <= 0) nextSample = Math.round((context.currentTime + CUSHION_S) * rateHz);

  const buffer = context.createBuffer(1, samples.length, rateHz);
  buffer.getChannelData(0).set(Float32Array.from(samples, sample => sample / 32768));
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start(nextSample / rateHz);
  source.onended = () => queued.delete(source);
  queued.add(source);
  nextSample += samples.length;
});
