import { contact } from 'hamdigi-core/log/fixtures/contacts.js';
import { readMessage } from 'hamdigi-core/wsjtx/fixtures/read.js';
import { goOnAir, until, wait } from '../../../test/onAir';
import { demoPressed, stopPressed } from '../connection/slice';
import { qsoAdded, qsoCompleted } from '../log/slice';
import { dialRequested } from '../rig/slice';
import { settingsChanged } from '../settings/slice';
import { selectHasLoggerFailed } from './selectors';

const LOGGER = { host: '192.0.2.30', port: 2237 };
const ON = { loggerAddress: LOGGER.host };

async function start(options) {
  const app = await goOnAir({ settings: ON, ...options });
  const datagrams = () => app.services.udp.sent.filter(({ to }) => to.host === LOGGER.host && to.port === LOGGER.port);
  const sent = type =>
    datagrams()
      .map(({ bytes }) => readMessage(bytes))
      .filter(message => !type || message.type === type);
  return { ...app, sent };
}

test('a whole contact reaches the logger: status first, each decode, the transmission, and the contact once', async () => {
  const app = await start();
  expect(app.sent().map(({ type }) => type)).toEqual(['heartbeat', 'status']);
  expect(app.sent()[1]).toMatchObject({ dialHz: 14074000, mode: 'FT8', myCall: 'G9ZZA', txEnabled: false });
  await app.untilDecodesOf(0);
  app.hear('CQ K0ZZB EN34');
  expect(app.sent().slice(-3)).toMatchObject([
    { decoding: true },
    { text: 'CQ K0ZZB EN34', snrDb: -10 },
    { decoding: false },
  ]);
  app.tap('CQ K0ZZB EN34');
  await until(20_000);
  expect(app.sent('status').at(-1)).toMatchObject({
    dxCall: 'K0ZZB',
    dxGrid: 'EN34',
    report: '-10',
    txEnabled: true,
    transmitting: true,
    txMessage: 'K0ZZB G9ZZA IO91',
  });
  await app.untilDecodesOf(2);
  app.hear('G9ZZA K0ZZB -05');
  await app.untilDecodesOf(4);
  app.hear('G9ZZA K0ZZB RR73');
  await wait(30_000);
  expect(app.sent('qsoLogged')).toMatchObject([
    { call: 'K0ZZB', rstSent: '-10', rstRcvd: '-05', startMs: app.log()[0].startMs },
  ]);
  expect(app.sent('loggedAdif')).toMatchObject([{ adif: expect.stringContaining('<CALL:5>K0ZZB') }]);
  expect(app.sent('heartbeat')).toHaveLength(8);

  app.dispatch(stopPressed());
  await wait(60_000);
  expect([app.sent().at(-1).type, app.services.udp.sockets.size]).toEqual(['close', 0]);
});

test.each([
  ['by default', { settings: {} }],
  ['from a simulated band', { live: false }],
  ['from the demo', { live: false, then: demoPressed() }],
])('nothing is sent %s', async (_, { then, ...options }) => {
  const app = await start(options);
  if (then) {
    app.dispatch(stopPressed());
    await wait(100);
    app.dispatch(then);
  }
  await app.untilDecodesOf(0);
  app.hear('CQ K0ZZB EN34');
  app.dispatch(qsoCompleted({ ...contact({ demo: options.live === false }), sentDb: 0, rcvdDb: 0 }));
  await wait(1000);
  app.dispatch(stopPressed());
  await wait(30_000);
  expect(app.sent()).toEqual([]);
});

test('a decode from the dial that was left is not filed under the new one', async () => {
  const app = await start();
  await app.untilDecodesOf(0);
  app.dispatch(dialRequested({ dialHz: 7074000, mode: 'FT8' }));
  await wait(1000);
  app.hear('CQ K0ZZB EN34');
  expect([app.sent('status').at(-1).dialHz, app.sent('decode')]).toEqual([7074000, []]);
});

test('nothing that the logger sends back is obeyed', async () => {
  const app = await start();
  await app.untilDecodesOf(0);
  app.hear('CQ K0ZZB EN34');
  const [socket] = [...app.services.udp.sockets].filter(([port]) => port !== 5555).map(([, options]) => options);
  const before = app.state();
  // A reply to a decode has the decode's own fields, and would make WSJT-X call that station.
  const decode = app.services.udp.sent.findLast(({ bytes, to }) => to.port === LOGGER.port && bytes[11] === 2).bytes;
  for (let type = 0; type <= 16; type++)
    socket.onMessage(Uint8Array.of(...decode.slice(0, 11), type, ...decode.slice(12, 23), ...decode.slice(24)), LOGGER);
  expect(app.state()).toBe(before);
  await wait(30_000);
  expect([app.radio.keyings, app.isArmed()]).toEqual([0, false]);
});

test('a contact added by hand goes while nothing is received, and waits while sending fails', async () => {
  const app = await start();
  const { udp } = app.services;
  app.dispatch(stopPressed());
  await wait(1000);
  udp.sendError = 'unreachable';
  app.dispatch(qsoAdded(contact()));
  await wait(40_000);
  expect([app.select(selectHasLoggerFailed), app.sent('qsoLogged')]).toEqual([true, []]);
  udp.sendError = null;
  await wait(40_000);
  expect(app.sent().slice(-4)).toMatchObject([
    { type: 'heartbeat' },
    { call: 'DL1ZZA' },
    { type: 'loggedAdif' },
    { type: 'close' },
  ]);
  expect([app.select(selectHasLoggerFailed), udp.sockets.size]).toEqual([false, 0]);
});

test('emptying the address says goodbye and ends it', async () => {
  const app = await start();
  app.dispatch(settingsChanged({ loggerAddress: '' }));
  await wait(30_000);
  expect(app.sent().map(({ type }) => type)).toEqual(['heartbeat', 'status', 'close']);
});
