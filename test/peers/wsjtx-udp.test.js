import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contact } from '../../core/log/fixtures/contacts.js';
import { STATUS } from '../../core/wsjtx/fixtures/status.js';
import {
  closeMessage,
  decodeMessage,
  heartbeatMessage,
  loggedMessages,
  statusMessage,
} from '../../core/wsjtx/messages.js';
import { bindUdp } from '../support/udp.js';
import { startUdpDaemon } from '../support/udpDaemon.js';

test("WSJT-X's udp_daemon shows our status, a decode and a logged contact", async t => {
  const { port, shows } = await startUdpDaemon(t);
  const socket = await bindUdp();
  t.after(() => socket.close());
  const decode = {
    slotStartMs: Date.UTC(2024, 5, 10, 6, 13, 7, 500),
    snrDb: -17,
    dtSec: -0.25,
    offsetHz: 1512,
    mode: 'FT4',
    text: 'CQ DL1ZZA JO62',
  };
  const qso = contact({ mode: 'FT4', freqHz: 14081500, operator: 'G9ZZB', notes: 'Grüße' });
  for (const bytes of [
    heartbeatMessage(),
    statusMessage(STATUS),
    decodeMessage(decode),
    ...loggedMessages(qso, 0),
    closeMessage(),
  ])
    socket.send(bytes, port, '127.0.0.1');
  await shows(/Removed WSJT-X instance/);
  const output = await shows(/ADIF:/);
  for (const shown of [
    /Discovered WSJT-X instance: Hamdigi.* v\d/,
    /Dial frequency changed to 14080000\n.*Mode changed to FT4/,
    /new: true t: QTime\("06:13:07.500"\) snr: -17 Dt: -0.25 Df: 1512 mode: "\+" Confidence: high On air: true/,
    /Decoded CQ DL1ZZA JO62/,
    /time_on: QDateTime\(2024-06-10 06:13:15.000 UTC .* mode: "FT4"/,
    /Logged DL1ZZA grid: JO62 .* sent: -12 recd: \+03 freq: 14081500 time_off: 2024-06-10 06:14:00/,
    /op: G9ZZB my_call: G9ZZA my_grid: IO91WM .* comments: Grüße/,
    /\n<CALL:6>DL1ZZA .*<MODE:4>MFSK <SUBMODE:3>FT4 .*<EOR>/,
  ])
    assert.match(output, shown);
});
