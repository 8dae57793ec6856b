import { CatError } from 'hamdigi-core/cat/rig.js';
import { goOnAir, until } from '../../../test/onAir';
import { pass, startApp } from '../../../test/startApp';
import { demoPressed, linkOpened, linkReported, sessionStarted, stopPressed } from '../connection/slice';
import { cqPressed } from '../contact/slice';
import { selectMode } from '../modem/selectors';
import { modeChosen } from '../modem/slice';
import { haltPressed } from '../ptt/slice';
import { settingsChanged } from '../settings/slice';
import { selectTxRefusal } from '../transmit/refusal';
import { tunePressed } from '../transmit/slice';
import {
  selectCanMoveDial,
  selectDialHint,
  selectDialHz,
  selectIsDialStale,
  selectMoveProblem,
  selectRig,
  selectSwr,
} from './selectors';
import { catConnectPressed, dialRequested, dialStated, rigModeRequested, wishDropped } from './slice';

const CAT = { catKind: 'network', catHost: '192.0.2.20' };

const panelOf = async radio => [await radio.readDialHz(), await radio.readMode()];

describe('network CAT', () => {
  test('the radio is left alone until Connect or Receive', async () => {
    const app = await startApp({ settings: CAT });
    await pass(10_000);
    expect(app.services.tcp.attempts).toEqual([]);
  });

  test('the dial follows the radio, and the radio follows a typed frequency without a change of mode', async () => {
    const { radio, select, dispatch } = await goOnAir({ ptt: 'cat' });
    await Promise.all([radio.setDialHz(7_075_000), radio.setMode('USB'), pass(1000)]);
    expect(select(selectDialHz)).toBe(7_075_000);
    dispatch(dialRequested({ dialHz: 14_074_000 }));
    await pass();
    expect([await panelOf(radio), select(selectDialHz)]).toEqual([[14_074_000, 'USB'], 14_074_000]);
  });

  test('a table entry sets the dial, then USB-data, and chooses its mode', async () => {
    const { cat, select, dispatch } = await goOnAir({ ptt: 'cat' });
    dispatch(dialRequested({ dialHz: 3_568_000, mode: 'FT4' }));
    await pass();
    expect(cat.lines.filter(line => /^[FM]/.test(line))).toEqual(['F 3568000', 'M PKTUSB -1']);
    expect(select(selectMode)).toBe('FT4');
  });

  test('2 s of silence lose CAT and keep the last dial as stale; on reconnecting T 0 comes first', async () => {
    const { radio, cat, select } = await goOnAir({ ptt: 'cat' });
    cat.isCut = true;
    await radio.setPtt(true);
    await pass(1999);
    expect(select(selectIsDialStale)).toBe(false);
    await pass(1001);
    expect([select(selectIsDialStale), select(selectDialHz), select(selectCanMoveDial)]).toEqual([
      true,
      14_074_000,
      false,
    ]);

    Object.assign(cat, { isCut: false }).lines.length = 0;
    await pass(1000);
    expect(cat.lines.slice(0, 2)).toEqual(['\\chk_vfo', 'T 0']);
    expect([radio.keyed, select(selectIsDialStale)]).toEqual([false, false]);
  });

  test('after Stop it goes on trying for as long as the radio may be keyed, and no longer', async () => {
    const { radio, cat, services, dispatch } = await goOnAir({ ptt: 'cat' });
    dispatch(tunePressed());
    await pass(1000);
    cat.isCut = true;
    dispatch(stopPressed());
    await pass(10_000);
    expect(radio.keyed).toBe(true);
    cat.isCut = false;
    await pass(10_000);
    expect([radio.keyed, services.tcp.peers.size]).toEqual([false, 0]);
  });

  test('an unreachable server is tried after 1, 2, 4 and 8 s, until Disconnect', async () => {
    const app = await startApp({ settings: CAT });
    await app.dispatch(catConnectPressed());
    await pass(15_000);
    expect(app.select(selectRig)).toMatchObject({ cat: 'lost', problem: 'unreachable' });
    await app.dispatch(settingsChanged({ catKind: 'none' }));
    await pass(60_000);
    const times = app.services.tcp.attempts.map(({ atMs }) => atMs);
    expect(times.map(atMs => atMs - times[0])).toEqual([0, 1000, 3000, 7000, 15_000]);
    expect(app.select(selectRig).cat).toBe('off');
  });

  test('a radio that says "done" and stays where it was is reported', async () => {
    const { radio, select, dispatch } = await goOnAir({ ptt: 'cat' });
    radio.setDialHz = async () => {};
    dispatch(dialRequested({ dialHz: 144_174_000 }));
    await pass(1000);
    expect([select(selectMoveProblem), select(selectDialHz)]).toEqual(['refused', 14_074_000]);
  });

  test.each([
    ['Stop', stopPressed],
    ['the demo', demoPressed],
  ])('%s closes it, and nothing tunes the radio afterwards', async (_, press) => {
    const { radio, services, select, dispatch } = await goOnAir({ ptt: 'cat' });
    dispatch(press());
    await pass(1000);
    dispatch(dialRequested({ dialHz: 21_074_000 }));
    await pass(1000);
    expect([services.tcp.peers.size, await radio.readDialHz(), select(selectCanMoveDial)]).toEqual([
      0,
      14_074_000,
      false,
    ]);
  });

  test.each(['listen', 'full'])(
    'through a relay, the configured radio is not the one heard, and role %s sends it nothing',
    async role => {
      const app = await startApp({ settings: CAT });
      await app.dispatch(sessionStarted('relay'));
      await app.dispatch(catConnectPressed());
      await app.dispatch(linkOpened({ role, source: { kind: 'companion', live: true, hasRadio: false } }));
      await pass(5000);
      expect(app.services.tcp.attempts).toEqual([]);
    },
  );
});

describe("CAT through the companion's radio", () => {
  test("it wins over a configured address, which may be another radio's", async () => {
    const { services, select } = await goOnAir({ settings: CAT });
    expect([select(selectDialHz), services.tcp.attempts]).toEqual([14_074_000, []]);
  });

  test('switching from FT8 to FT4 on the air disarms TX, unkeys, and only then moves to 14.080 MHz', async () => {
    const { radio, dispatch, isArmed } = await goOnAir();
    dispatch(cqPressed());
    await until(2000);
    expect([isArmed(), radio.keyed]).toEqual([true, true]);
    const { setDialHz } = radio;
    radio.setDialHz = dialHz => (radio.keyed ? Promise.reject(new Error('tuned while keyed')) : setDialHz(dialHz));
    dispatch(modeChosen('FT4'));
    await pass(1000);
    expect([isArmed(), radio.keyed, await radio.readDialHz()]).toEqual([false, false, 14_080_000]);
  });

  test('a turn of the dial at the radio disarms TX', async () => {
    const { radio, dispatch, isArmed } = await goOnAir();
    dispatch(cqPressed());
    expect(isArmed()).toBe(true);
    await radio.setDialHz(14_074_500);
    await pass(1500);
    expect(isArmed()).toBe(false);
  });

  test('a request to tune is refused while transmitting, and SWR is read meanwhile', async () => {
    const { radio, select, dispatch, phase } = await goOnAir();
    radio.swr = 1.4;
    await pass(1500);
    expect(select(selectSwr)).toBeNull();
    dispatch(tunePressed());
    await pass(1000);
    dispatch(dialRequested({ dialHz: 7_074_000, mode: 'FT8' }));
    expect([phase(), select(selectMoveProblem), select(selectSwr)]).toEqual(['onAir', 'transmitting', 1.4]);
    dispatch(haltPressed());
    await pass(2000);
    expect(await radio.readDialHz()).toBe(14_074_000);
  });

  test('the wrong mode can be put right from the app, and split remains', async () => {
    const { radio, select, dispatch } = await goOnAir();
    radio.split = true;
    await Promise.all([radio.setMode('LSB'), pass(1500)]);
    expect(select(selectTxRefusal).code).toBe('wrongMode');
    dispatch(rigModeRequested());
    await pass(500);
    expect([await radio.readMode(), select(selectTxRefusal).code]).toEqual(['PKTUSB', 'split']);
  });

  test('the dial goes stale with the link, and is fresh again when the link is back', async () => {
    const { network, select } = await goOnAir();
    network.isCut = true;
    await pass(5000);
    expect([select(selectIsDialStale), select(selectDialHz)]).toEqual([true, 14_074_000]);
    network.isCut = false;
    await pass(10_000);
    expect([select(selectIsDialStale), select(selectCanMoveDial)]).toEqual([false, true]);
  });

  test('a radio on a bare PTT line may transmit, and its dial is stated by hand', async () => {
    const { radio, select, dispatch } = await goOnAir();
    Object.assign(radio, { readDialHz: () => Promise.reject(new CatError('unsupported')), readMode: async () => null });
    await pass(1500);
    dispatch(dialRequested({ dialHz: 7_074_000 }));
    await pass(2000);
    expect([select(selectDialHz), select(selectTxRefusal)]).toEqual([7_074_000, null]);
  });

  test('a listener sees the dial that the station announces, and cannot tune', async () => {
    const app = await startApp();
    await app.dispatch(sessionStarted('relay'));
    await app.dispatch(linkOpened({ role: 'listen', source: { kind: 'companion', live: true, hasRadio: true } }));
    await app.dispatch(linkReported({ rig: { online: true, dialHz: 7_074_000, mode: 'PKTUSB', onAir: false } }));
    expect([app.select(selectDialHz), app.select(selectCanMoveDial), app.live.rig]).toEqual([7_074_000, false, null]);
  });
});

describe('without CAT', () => {
  test('switching mode says where to tune, and the dial is unknown until the operator has done so', async () => {
    const app = await startApp();
    await app.dispatch(dialRequested({ dialHz: 7_074_000 }));
    await app.dispatch(modeChosen('FT4'));
    expect([app.select(selectDialHint), app.select(selectDialHz)]).toEqual([7_047_500, null]);
    await app.dispatch(dialStated(7_047_500));
    expect([app.select(selectDialHint), app.select(selectDialHz)]).toEqual([null, 7_047_500]);
  });

  test('declining the hint keeps the dial that was stated', async () => {
    const app = await startApp();
    await app.dispatch(dialRequested({ dialHz: 7_074_000 }));
    await app.dispatch(modeChosen('FT2'));
    await app.dispatch(wishDropped());
    expect(app.select(selectDialHz)).toBe(7_074_000);
  });
});

describe('USB-OTG', () => {
  const USB = { catKind: 'usb', usbDeviceId: 'cable', usbRadioId: 'ic7300', usbCivAddress: 0x76 };
  const REPLIES = { 0x03: [3, 0, 0x40, 0x07, 0x21, 0], 0x26: [0x26, 0, 1, 1, 1], 0x0f: [0x0f, 0], 0x1c: [0xfb] };

  async function connectByUsb(settings, openError = null) {
    const app = await startApp({ settings: { ...USB, ...settings } });
    const frames = [];
    app.services.usbSerial.openError = openError;
    app.services.usbSerial.plug({ id: 'cable' }, peer => {
      peer.onData = frame => {
        frames.push([...frame]);
        peer.write(Uint8Array.of(0xfe, 0xfe, 0xe0, 0x76, ...REPLIES[frame[4]], 0xfd));
      };
    });
    await app.dispatch(catConnectPressed());
    return { app, frames };
  }

  test('the radio is unkeyed and read at its address, and found again after the cable was pulled', async () => {
    const { app, frames } = await connectByUsb();
    const unkey = [0xfe, 0xfe, 0x76, 0xe0, 0x1c, 0, 0, 0xfd];
    expect([frames[0], app.select(selectDialHz)]).toEqual([unkey, 21_074_000]);
    app.services.usbSerial.peers.forEach(peer => peer.close('failed'));
    frames.length = 0;
    await pass();
    expect(app.select(selectRig).problem).toBe('usbUnplugged');
    await pass(1000);
    expect([frames[0], app.select(selectRig).cat]).toEqual([unkey, 'connected']);
  });

  test('a refused permission is not asked for again until Connect', async () => {
    const { app } = await connectByUsb({}, 'permissionDenied');
    app.services.usbSerial.openError = null;
    await pass(60_000);
    expect(app.select(selectRig).problem).toBe('usbDenied');
    await app.dispatch(catConnectPressed());
    expect(app.select(selectRig).cat).toBe('connected');
  });

  test.each([
    ['a radio that cannot be keyed by command', { usbRadioId: 'ic718' }, null],
    ['a chip that the driver does not know', {}, 'unsupported'],
  ])('%s is not supported over USB', async (_, settings, openError) => {
    const { app, frames } = await connectByUsb(settings, openError);
    expect(app.i18n.t(`rig.error.${app.select(selectRig).problem}`)).toBe('Radio not supported over USB');
    expect(frames).toEqual([]);
  });
});

test.each([{ connectionType: 'relay' }, { stationId: 'another' }])(
  'a typed dial is forgotten on changing %j',
  async change => {
    const app = await startApp();
    await app.dispatch(dialStated(7_074_000));
    expect(app.select(selectDialHz)).toBe(7_074_000);
    await app.dispatch(settingsChanged(change));
    expect(app.select(selectDialHz)).toBeNull();
  },
);
