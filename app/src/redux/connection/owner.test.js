import { createLinkClient } from 'hamdigi-core/link/client.js';
import { goOnAir, wait } from '../../../test/onAir';
import { haltPressed } from '../ptt/slice';
import { selectHolder, selectMayTakeOver } from './selectors';
import { stopPressed, takeOverPressed } from './slice';

/** The owner receives on the LAN, and a guest on the station's other port has a carrier on the air. */
async function startWithGuest() {
  const app = await goOnAir({ role: 'owner' });
  const failures = [];
  const soon = deliver => void Promise.resolve().then(deliver);
  const port = app.station.attach({ lean: true, send: (_, bytes) => soon(() => guest.receive(bytes)) });
  const guest = createLinkClient({
    now: Date.now,
    send: bytes => soon(() => port.receive(1, bytes)),
    emit: event => event.type === 'txFailed' && failures.push(event.code),
  });
  port.join({ id: 1, role: 'full', call: 'K2FUL' });
  setInterval(guest.tick, 50);
  async function key() {
    await wait(500);
    guest.tune({ offsetHz: 1500, gain: 0.1 });
    await wait(500);
  }
  await key();
  expect([app.radio.keyed, app.select(selectMayTakeOver)]).toEqual([true, true]);
  return { ...app, key, failures };
}

test.each([takeOverPressed, haltPressed])(
  "the LAN owner's %s ends a guest's transmission, and keeps the rig",
  async press => {
    const { dispatch, select, radio, key, failures } = await startWithGuest();
    dispatch(press());
    await wait(100);
    expect([radio.keyed, select(selectHolder).isMe, select(selectMayTakeOver)]).toEqual([false, true, false]);
    await key();
    expect([radio.keyed, failures]).toEqual([false, ['takenOver', 'rigHeld']]);
  },
);

test('an owner who only stops receiving leaves the guest on the air', async () => {
  const { dispatch, radio, failures } = await startWithGuest();
  dispatch(stopPressed());
  await wait(2000);
  expect([radio.keyed, failures]).toEqual([true, []]);
});
