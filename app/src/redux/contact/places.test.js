import { goOnAir, onAir, T0, until, wait } from '../../../test/onAir';
import { selectSlots } from '../decodes/selectors';
import { selectNewFlags } from '../log/selectors';
import { modeChosen } from '../modem/slice';
import { haltPressed } from '../ptt/slice';
import { selectBetterDialHz, selectNeedsBand } from '../rig/selectors';
import { dialRequested, dialStated } from '../rig/slice';
import { settingsChanged } from '../settings/slice';
import { tunePressed } from '../transmit/slice';
import { selectTxNotice } from './notice';
import { selectContactNews } from './selectors';
import { cqPressed, decodeTapped, enablePressed, messageEdited } from './slice';

const newest = app => app.select(selectSlots)[0].decodes.at(-1);

describe('a station heard on another dial', () => {
  test.each([
    [12_000, 7_074_000],
    [14_000, 14_200_000],
    [7500, 7_074_000],
  ])('is not called after a move %i ms into its slot, and the way back is offered', async (atMs, dialHz) => {
    const app = await goOnAir();
    await until(atMs);
    app.dispatch(dialRequested({ dialHz }));
    await until(14_500);
    app.hear('CQ K0ZZB EN34');
    app.dispatch(decodeTapped(newest(app)));
    await until(50_000);
    const { code, params } = app.select(selectTxNotice);
    expect([app.radio.keyings, code, params]).toEqual([
      0,
      'heardOn',
      { dialHz: 14_074_000, mhz: '14.074', mode: 'FT8' },
    ]);

    app.dispatch(dialRequested(params));
    await wait(500);
    expect([await app.radio.readDialHz(), app.isArmed()]).toEqual([14_074_000, false]);
  });

  test('is not called when the knob was turned a moment before a late start', async () => {
    const app = await goOnAir();
    await until(1200);
    const heard = app.decode('CQ K0ZZB EN34', { slotStartMs: T0 - 15_000 });
    await app.radio.setDialHz(14_200_000);
    app.dispatch(decodeTapped(heard));
    await wait(3000);
    expect([app.radio.keyings, app.notice()]).toEqual([0, 'moved']);
  });

  test('is not resumed from a dial on the same band, until the knob is back', async () => {
    const app = await goOnAir();
    app.tap('CQ K0ZZB EN34');
    await until(14_000);
    await app.radio.setDialHz(14_200_000);
    await wait(2000);
    app.dispatch(enablePressed());
    expect([app.isArmed(), app.notice()]).toEqual([false, 'heardOn']);
    await app.radio.setDialHz(14_074_000);
    await wait(2000);
    app.dispatch(enablePressed());
    expect([app.isArmed(), app.notice(), app.attempt().dxCall]).toEqual([true, null, 'K0ZZB']);
  });

  test('is not answered by a CQ run on the new dial', async () => {
    const app = await goOnAir();
    await until(13_500);
    app.dispatch(dialRequested({ dialHz: 14_090_000 }));
    await wait(300);
    app.dispatch(cqPressed());
    app.hear('G9ZZA K0ZZB EN34');
    await until(32_000);
    app.expectSent(['CQ G9ZZA IO91']);
  });
});

describe('a mode that is chosen without CAT', () => {
  test.each([0, 5000])('%i ms after CAT was cut takes the radio along once it is back', async afterMs => {
    const app = await goOnAir({ ptt: 'cat' });
    app.cat.isCut = true;
    await wait(afterMs);
    app.dispatch(modeChosen('FT4'));
    await wait(3000);
    app.cat.isCut = false;
    const dials = [];
    for (let tries = 0; tries < 300 && !app.radio.keyed; tries++) {
      app.dispatch(cqPressed());
      await wait(100);
      if (app.radio.keyed) dials.push(await app.radio.readDialHz());
    }
    expect(dials).toEqual([14_080_000]);
  });

  test('in an earlier run leaves the radio alone, and its own dial is offered', async () => {
    const app = await goOnAir({ settings: { mode: 'FT4' } });
    expect([await app.radio.readDialHz(), app.select(selectBetterDialHz)]).toEqual([14_074_000, 14_080_000]);
  });
});

test('without CAT or a dial, TX waits for the band, and naming it places what was heard before', async () => {
  const app = await goOnAir({ ptt: 'vox', statedDialHz: null });
  await app.untilDecodesOf(1);
  app.hear('CQ K0ZZB EN34');
  const isNew = () => app.select(selectNewFlags)({ ...newest(app), freqHz: newest(app).dialHz }).newCall;
  for (const action of [cqPressed(), tunePressed(), decodeTapped(newest(app))]) {
    app.dispatch(action);
    expect([app.notice(), app.isArmed(), app.phase()]).toEqual(['noDial', false, null]);
  }
  expect([app.select(selectNeedsBand), isNew()]).toEqual([true, false]);

  app.dispatch(dialStated(7_074_000));
  expect([app.select(selectNeedsBand), app.notice(), isNew()]).toEqual([false, null, true]);
  app.dispatch(decodeTapped(newest(app)));
  await app.untilDecodesOf(3);
  app.hear('G9ZZA K0ZZB -05');
  await app.untilDecodesOf(5);
  app.hear('G9ZZA K0ZZB RR73');
  expect(app.log()).toMatchObject([{ call: 'K0ZZB', band: '40m' }]);
});

test.each(['lease', 'cat'])('a late decode changes the message without dropping PTT, by %s', async ptt => {
  const app = await goOnAir({ ptt });
  app.dispatch(cqPressed());
  await until(1500);
  app.hear('G9ZZA K0ZZB EN34', { slotStartMs: T0 - 15_000 });
  await until(5000);
  app.expectSent(['CQ G9ZZA IO91', 'K0ZZB G9ZZA -10']);
  expect([app.radio.keyings, app.radio.keyed, app.phase(), app.attempt().sends]).toEqual([1, true, 'onAir', 1]);
  await until(14_000);
  expect(app.radio.keyed).toBe(false);
});

test('an edited CQ follows a change of locator', async () => {
  const app = await goOnAir({ settings: { callsign: 'DL1ZZA', locator: 'JO62' } });
  app.dispatch(messageEdited({ step: 'cq', text: 'CQ POTA DL1ZZA JO62' }));
  app.dispatch(settingsChanged({ locator: 'JN58TD' }));
  app.dispatch(cqPressed());
  await until(2000);
  app.expectSent(['CQ POTA DL1ZZA JN58']);
});

test.each([
  ['Halt', app => app.dispatch(haltPressed())],
  ['a tap on another CQ', app => app.tap('CQ JA0ZZC PM95')],
  ['a tap on a newer line of his', app => app.tap('CQ K0ZZB EN34')],
  ['running out of repeats', app => app.untilDecodesOf(15)],
  ['a change of band', app => app.dispatch(dialRequested({ dialHz: 7_074_000 }))],
])('after %s, his RR73 is logged where it was made, and nothing is sent for it', async (_, leave) => {
  const app = await goOnAir();
  app.tap('CQ K0ZZB EN34');
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB -05');
  await app.untilDecodesOf(3);
  await leave(app);
  await wait(300);
  app.hear('G9ZZA K0ZZB RR73');
  const sentCount = app.played.length;
  expect(app.log()).toMatchObject([{ call: 'K0ZZB', rstSent: '-10', rstRcvd: '-05', band: '20m' }]);
  expect(app.select(selectContactNews).call).toBe('K0ZZB');
  await wait(20_000);
  app.hear('G9ZZA K0ZZB RR73');
  expect([app.log().length, app.played.length - sentCount]).toEqual([1, app.attempt()?.dxCall === 'JA0ZZC' ? 1 : 0]);
});

test('Halt during a contact of a CQ run leaves it to be resumed', async () => {
  const app = await onAir();
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB EN34');
  await until(34_000);
  app.dispatch(haltPressed());
  await until(50_000);
  app.dispatch(enablePressed());
  await until(62_000);
  app.expectSent(['CQ G9ZZA IO91', 'K0ZZB G9ZZA -10', 'K0ZZB G9ZZA -10']);
});

test('a station that answers someone else is named as the reason for giving up', async () => {
  const app = await goOnAir();
  app.tap('CQ K0ZZB EN34', { offsetHz: 1500 });
  await app.untilDecodesOf(1);
  app.hear('JA0ZZC K0ZZB -03', { offsetHz: 1500 });
  await app.untilDecodesOf(3);
  expect([app.attempt().state, app.attempt().rival, app.played.length]).toEqual(['abandoned', 'JA0ZZC', 1]);
});
