import { goOnAir, wait } from '../../../test/onAir';
import { pass, startApp } from '../../../test/startApp';
import { demoPressed, receivePressed, sessionStarted, stopPressed } from '../connection/slice';
import { rigRead } from '../rig/slice';
import { clearDataConfirmed } from '../settings/slice';
import { selectIsVoice, selectMode, selectRxOffsetHz } from '../modem/selectors';
import { selectCluster, selectNetworkPause, selectSpotRefusal } from './selectors';
import { clusterConnectPressed, clusterDisconnectPressed, clusterResumed, spotTapped } from './slice';

const NODE = { host: 'node.test', port: 7300, login: 'G9ZZA' };
const spotLine = (call, kHz = 14074, time = 1200) => `DX de K1ABC: ${kHz} ${call} FT8 ${time}Z\r\n`;

async function connect({ answer = 'G9ZZA de NODE 5-Jan-2027 1200Z dxspider >\r\n' } = {}) {
  const app = await startApp();
  const { tcp } = app.services;
  const node = { heard: '', answering: true, say: text => node.peer.write(Buffer.from(text)) };
  node.server = tcp.listen(NODE, peer => {
    node.peer = peer;
    peer.onData = bytes => {
      node.heard += Buffer.from(bytes);
      if (node.answering) node.say(answer);
    };
    node.say('login: ');
  });
  await app.dispatch(clusterConnectPressed(NODE));
  return { app, node, tcp, state: () => app.select(selectCluster) };
}

test('logs in, and lists the latest spot of each call on each band, up to a limit', async () => {
  const { node, state } = await connect();
  expect([state().status, node.heard]).toEqual(['connected', 'G9ZZA\r\nsh/dx 30\r\n']);
  node.say(spotLine('JA0ZZC', 14074, 1158) + spotLine('JA0ZZC', 7074, 1159) + spotLine('JA0ZZC', 14075));
  await pass();
  expect(state().spots.map(({ freqHz }) => freqHz)).toEqual([14075000, 7074000]);
  for (let index = 0; index < 300; index++) node.say(spotLine(`K${index}ZZ`));
  await pass(500);
  expect([state().spots.length, state().spots[0].dxCall]).toEqual([200, 'K299ZZ']);
});

test('reconnects ever more slowly and keeps the spots, until Disconnect', async () => {
  const { app, node, tcp, state } = await connect();
  node.say(spotLine('JA0ZZC'));
  await pass(500);
  node.server.close();
  node.peer.close();
  await pass(80_000);
  const times = tcp.attempts.slice(1).map(({ atMs }) => atMs - tcp.attempts[0].atMs - 500);
  expect([times, state().problem, state().spots.length]).toEqual([[10_000, 30_000, 70_000], 'unreachable', 1]);
  await app.dispatch(clusterDisconnectPressed());
  await pass(600_000);
  expect(tcp.attempts).toHaveLength(4);
});

test('a refused login is not tried again', async () => {
  const { tcp, state } = await connect({ answer: 'Sorry G9ZZA is an invalid callsign\r\n' });
  await pass(600_000);
  expect([state().problem, state().node, tcp.attempts.length, tcp.peers.size]).toEqual(['callRefused', null, 1, 0]);
});

test('a quiet node is kept, and a dead connection is replaced', async () => {
  const { node, tcp } = await connect();
  await pass(1200_000);
  expect(tcp.attempts).toHaveLength(1);
  node.answering = false;
  await pass(490_000);
  expect([tcp.attempts.length, tcp.peers.size]).toEqual([2, 1]);
});

test('pauses while offline and during the demo, and ends with Clear all data', async () => {
  const { app, tcp } = await connect();
  app.services.network.set({ online: false, localIp: null });
  await pass(60_000);
  expect([app.select(selectNetworkPause), tcp.peers.size, tcp.attempts.length]).toEqual(['offline', 0, 1]);
  app.services.network.set({ online: true, localIp: null });
  await pass();
  expect(tcp.peers.size).toBe(1);
  await app.dispatch(clearDataConfirmed());
  expect(tcp.peers.size).toBe(0);
  await app.dispatch(clusterConnectPressed(NODE));
  await app.dispatch(sessionStarted('demo'));
  expect([app.select(selectNetworkPause), tcp.peers.size]).toEqual(['demo', 0]);
});

test('Stop ends the connection, unless it was the demo that stopped', async () => {
  const { app, tcp } = await connect();
  await app.dispatch(demoPressed());
  await app.dispatch(stopPressed());
  expect(tcp.peers.size).toBe(1);
  await app.dispatch(receivePressed());
  await app.dispatch(stopPressed());
  await pass(600_000);
  expect([tcp.peers.size, tcp.attempts.length]).toEqual([0, 2]);
});

test.each([
  ['Receive', receivePressed()],
  ['Connect', clusterResumed()],
])('after Stop the spots stay and the state says why, until %s', async (_, action) => {
  const { app, node, tcp, state } = await connect();
  node.say(spotLine('JA0ZZC'));
  await app.dispatch(receivePressed());
  await app.dispatch(stopPressed());
  expect([state().status, state().spots.length, tcp.peers.size]).toEqual(['stopped', 1, 0]);
  await app.dispatch(action);
  expect([state().status, state().spots.length, tcp.peers.size]).toEqual(['connected', 1, 1]);
});

test('a tap puts the radio where the spot can be heard, in its mode', async () => {
  const app = await goOnAir();
  async function tap(freqHz, comment) {
    app.dispatch(spotTapped({ freqHz, comment }));
    await wait(2000);
    const { dialHz, rigMode } = app.state().rig.reading;
    return [dialHz, rigMode, app.select(selectIsVoice)];
  }
  expect(await tap(7155000, 'ssb')).toEqual([7155000, 'PKTLSB', true]);
  expect(await tap(14020000, 'CW')).toEqual([14019300, 'PKTUSB', true]);
  expect(await tap(14088500, 'FT8')).toEqual([14087000, 'PKTUSB', false]);
  expect([app.select(selectRxOffsetHz), app.radio.keyings]).toEqual([1500, 0]);
});

test('a spot is only shown without CAT, and with CAT moves the receiver to it', async () => {
  const { app } = await connect();
  const spot = { freqHz: 14074800, comment: '' };
  await app.dispatch(spotTapped({ freqHz: 7048000, comment: 'FT4' }));
  expect([app.select(selectSpotRefusal), app.select(selectMode), app.select(selectRxOffsetHz)]).toEqual([
    'noCat',
    'FT8',
    1500,
  ]);
  await app.dispatch(rigRead({ dialHz: 14074000, rigMode: 'PKTUSB', split: false }));
  await app.dispatch(spotTapped(spot));
  expect(app.select(selectRxOffsetHz)).toBe(800);
});
