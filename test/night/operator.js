import { MODES } from '../../core/modes.js';
import { isVisitor } from './band.js';

/** Someone who sits up all night: keeps TX going, answers callers, and now and then hunts a CQ, changes his mind, presses Halt or moves the dial. */
export function createNightOperator({ app, store, live, random, trace, shack }) {
  const select = selector => selector(store.getState());

  function freshCq() {
    const row = select(app.selectListRows).find(
      ({ decode }) => decode?.parts[0].kind === 'cq' && isVisitor(decode.call),
    );
    return row && Math.abs(live.utcNow() - row.decode.slotStartMs) < 3 * MODES[row.decode.mode].slotMs && row.decode;
  }

  /** Calling a station that is in the log would be a second contact, not a doubled one. */
  function newCq() {
    const cq = freshCq();
    return cq && select(app.selectNewFlags)({ ...cq, freqHz: cq.dialHz }).newCall && cq;
  }

  const anotherDialHz = () => random.pick([14_074_000, 14_080_000, 14_084_000, 14_090_000]);

  function nextAction() {
    const { attempt, armed, waiting } = select(app.selectSequencer);
    const isWorking = attempt?.step && attempt.state !== 'abandoned';
    // The end of a contact is where a change of mind can lose it.
    const haste = attempt?.sentStep === 'rReport' && !attempt.logged ? 20 : 1;
    if (armed && random.chance(0.004 * haste)) return app.haltPressed();
    if (random.chance(0.004 * haste) && newCq()) return app.decodeTapped(newCq());
    if (random.chance(0.004)) return app.dialRequested({ dialHz: anotherDialHz() });
    if (!armed && random.chance(0.004) && !shack.isKeyed()) shack.turnKnob(anotherDialHz());
    if (['heardOn', 'heardElsewhere'].includes(select(app.selectTxNotice)?.code)) return app.cqPressed();
    if (!isWorking && waiting.length > 0 && random.chance(0.3)) return app.decodeTapped(random.pick(waiting));
    if (!isWorking && !select(app.selectIsKeyed) && random.chance(0.1) && newCq()) return app.decodeTapped(newCq());
    return armed ? app.operatorTouched() : app.enablePressed();
  }

  return {
    look() {
      if (!select(app.selectIsReceiving)) return;
      const action = nextAction();
      if (!app.operatorTouched.match(action))
        trace(`${action.type} ${action.payload?.text ?? ''} (${select(app.selectTxNotice)?.code ?? 'no notice'})`);
      store.dispatch(action);
    },

    /** Stop, another mode or way to the station, and Receive. */
    move({ mode, connectionType }) {
      store.dispatch(app.stopPressed());
      store.dispatch(app.modeChosen(mode));
      store.dispatch(app.settingsChanged({ connectionType }));
      store.dispatch(app.receivePressed());
    },
  };
}
