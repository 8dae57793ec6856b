import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { createSimulatedBand } from '../../core/simulation/band.js';
import { openEngine } from '../../engine/node/index.js';
import { bindUdp } from './udp.js';

// A stand-in for Decolink in its LAN-direct mode. It was written from a description of that program, which we have
// never run, and it builds its packets by hand so that it shares no mistake with our codec.

const HOST = '127.0.0.1';
const BAND_HZ = 12000;
const DEVICE_BUFFER_MS = 100;
const QUEUE_MS = 2000;
/** Its stamps are of no use for timing, and a client that trusted them should fail. */
const CLOCK_ERROR_MS = 4321;
const MODES = ['USB', 'LSB', 'CW', 'CWR', 'AM', 'FM', 'RTTY', 'RTTYR', 'PKTUSB', 'PKTLSB', 'PKTFM'];

function packet(type, sequence, rateHz, payload) {
  const header = Buffer.alloc(22);
  header.write('HFGW');
  header.set([2, type], 4);
  header.writeUInt32BE(sequence, 6);
  header.writeBigUInt64BE(BigInt(Date.now() + CLOCK_ERROR_MS), 10);
  header.writeUInt32BE(rateHz, 18);
  return Buffer.concat([header, payload]);
}

function answer(radio, line) {
  const [command, argument = ''] = line.trim().split(' ');
  radio.commands.push(line.trim());
  if (command === 'f') return `${radio.dialHz}\n`;
  if (command === 'm') return `${radio.mode}\n3000\n`;
  if (command === 't') return `${Number(radio.keyed)}\n`;
  if (command === 'l' || (command === 'F' && !/^\d+$/.test(argument))) return 'RPRT -1\n';
  if (command === 'M' && !MODES.includes(argument)) return 'RPRT -1\n';
  if (command === 'F') radio.dialHz = Number(argument);
  if (command === 'M') radio.mode = argument;
  if (command === 'T') radio.keyed = Boolean(Number.parseInt(argument));
  return 'RPRT 0\n';
}

function upsample(samples, factor, before) {
  return Int16Array.from({ length: samples.length * factor }, (_, index) => {
    const at = Math.floor(index / factor);
    const from = samples[at - 1] ?? before;
    return from + ((samples[at] - from) * ((index % factor) + 1)) / factor;
  });
}

/**
 * Streams a simulated band to an app on `appPort` until the test ends. The band hears what is played while the radio
 * is keyed; nothing ever unkeys by itself. Options beyond `appPort` and `rateHz` go to the band (`mode`, `seed`).
 * Gives `{catPort, radio: {dialHz, mode, keyed, commands}, played, rateHz, restart()}`; `rateHz` can be changed.
 */
export async function startDecolink(t, { appPort, rateHz = 48000, ...bandOptions }) {
  const radio = { dialHz: 14_074_000, mode: 'PKTUSB', keyed: false, commands: [] };
  const decolink = { radio, rateHz, played: [], restart };
  let socket = null;
  let sequence = 0;
  let lastSample = 0;
  let queueEndMs = 0;
  let waiting = [];

  function play(payload, headerHz) {
    const playHz = [12000, 24000].includes(headerHz) ? headerHz : 48000;
    const samples = new Int16Array(new Uint8Array(payload).buffer, 0, payload.length >> 1);
    const startMs = queueEndMs >= Date.now() + DEVICE_BUFFER_MS / 2 ? queueEndMs : Date.now() + DEVICE_BUFFER_MS;
    if (startMs > Date.now() + QUEUE_MS) return;
    queueEndMs = startMs + (1000 * samples.length) / playHz;
    waiting.push({ startMs, samples, rateHz: playHz });
  }

  function onMessage(bytes, from) {
    if (bytes.length < 22 || bytes.toString('latin1', 0, 4) !== 'HFGW') return;
    const payload = bytes.subarray(22);
    if (bytes[5] === 7) play(payload, bytes.readUInt32BE(18));
    if (bytes[5] !== 5) return;
    const reply = Buffer.from(answer(radio, payload.toString()));
    socket.send(packet(6, bytes.readUInt32BE(6), 48000, reply), from.port, from.address);
  }

  /** Stop and Start: a new source port, and numbers from 0. */
  async function restart() {
    const opened = (await bindUdp()).on('message', onMessage);
    socket?.close();
    socket = opened;
    sequence = 0;
  }

  function onAudio({ samples, captureMs }) {
    // The band opens with the past of its slot, which no sound card has.
    if (!sequence && Date.now() - captureMs > 100) return;
    const raised = upsample(samples, decolink.rateHz / BAND_HZ, lastSample);
    lastSample = samples.at(-1);
    const packetBytes = decolink.rateHz / 50;
    for (let at = 0; at < raised.byteLength; at += packetBytes) {
      socket.send(packet(0, sequence++, decolink.rateHz, Buffer.from(raised.buffer, at, packetBytes)), appPort, HOST);
    }
  }

  (await openEngine(() => {})).close();
  await restart();
  const band = createSimulatedBand({ openEngine, now: Date.now, onAudio, ...bandOptions });
  const ticker = setInterval(() => {
    const due = waiting.filter(piece => piece.startMs <= Date.now());
    waiting = waiting.slice(due.length);
    for (const piece of due) {
      decolink.played.push({ ...piece, keyed: radio.keyed });
      if (radio.keyed) band.hear(piece);
    }
    band.tick();
  }, 10);

  const connections = new Set();
  const server = createServer(connection => {
    connections.add(connection.on('error', () => {}));
    createInterface({ input: connection })
      .on('line', line => connection.write(answer(radio, line)))
      .on('error', () => {});
  });
  await once(server.listen(0, HOST), 'listening');
  t.after(() => {
    clearInterval(ticker);
    band.close();
    socket.close();
    connections.forEach(connection => connection.destroy());
    server.close();
  });
  return Object.assign(decolink, { catPort: server.address().port, setMode: band.setMode });
}
