import { serveLan } from '../../companion/lan.js';
import { formatMhz } from '../../core/bands/frequencyText.js';
import { createSimulatedRig } from '../../core/link/simulatedRig.js';
import { createStation } from '../../core/link/station.js';
import { encodeChunk, toChunk } from '../../core/log/chunks.js';
import { qsoFromCompleted } from '../../core/log/record.js';
import { createSimulatedBand } from '../../core/simulation/band.js';
import { openEngine } from '../../engine/node/index.js';
import { openApp } from './browser.js';
import { waitForDial } from './contact.js';
import { press, waitForState } from './station.js';
import { freeUdpPort } from './udp.js';

export const PHONE = { width: 390, height: 844 };

/** The app's storage with these `[call, grid]` worked on 20 m. */
export function logOf(stations, mode = 'FT8') {
  const made = {
    mode,
    freqHz: 14_075_000,
    sentDb: -5,
    rcvdDb: -9,
    stationCall: 'K1ABC',
    operator: 'K1ABC',
    myGrid: 'FN42',
  };
  const records = stations.map(([call, grid], index) => {
    const startMs = Date.UTC(2026, 5, 1) + 3_600_000 * index;
    return {
      id: `r${index}`,
      ...qsoFromCompleted({ ...made, call, grid, startMs, endMs: startMs + 60_000, demo: false }),
    };
  });
  return { 'log.r0': encodeChunk(toChunk(records)) };
}

/**
 * The app in Chromium, receiving a simulated band that passes for a live one, so that its contacts count. `gather`,
 * `busy` and `seed` go to the band, and other options to `openApp`. `sent` collects each signal that the radio is given.
 */
export async function openOnBand(t, { mode = 'FT8', dialHz, gather, busy, seed, settings, ...options } = {}) {
  const lanPort = await freeUdpPort();
  const sent = [];
  const band = createSimulatedBand({
    openEngine,
    now: Date.now,
    mode,
    gather,
    busy,
    seed,
    onAudio: chunk => station.pushAudio(chunk),
  });
  const output = {
    isReady: () => true,
    playTones(signal) {
      sent.push(signal);
      band.hear(signal);
    },
    playCarrier() {},
    playVoice() {},
    stop: band.hush,
  };
  const rig = createSimulatedRig();
  if (dialHz) await rig.setDialHz(dialHz);
  const station = createStation({ now: Date.now, rig, output, info: { live: true } });
  const lan = await serveLan({ station, phone: { host: '127.0.0.1', port: lanPort }, call: '', onStranger() {} });
  const ticker = setInterval(() => [station, band].forEach(part => part.tick()), 20);
  t.after(() => {
    clearInterval(ticker);
    band.close();
    return lan.close();
  });
  const app = await openApp(t, { viewport: PHONE, settings: { lanPort, mode, ...settings }, ...options });
  if (!settings?.language) {
    await press(app.page, 'Receive');
    await waitForState(app.page, 'Receiving');
    // Until the radio has been read, TX is refused.
    await waitForDial(app.page, formatMhz(await rig.readDialHz()));
  }
  return { ...app, station, rig, sent };
}
