import { MODES } from '../../core/modes.js';
import { isVisitor } from './band.js';

/** Someone who sits up all night: keeps TX going, answers callers, and now and then hunts a CQ or presses Halt. */
export function createNightOperator({ app, store, live, random, trace }) {
  const select = selector => selector(store.getState());

  function freshCq() {
    const row = select(app.selectListRows).find(({ isCq, decode }) => isCq && isVisitor(decode.call));
    return row && Math.abs(live.utcNow() - row.decode.slotStartMs) < 3 * MODES[row.decode.mode].slotMs && row.decode;
  }

  function nextAction() {
    const { attempt, armed, waiting } = select(app.selectSequencer);
    const isWorking = attempt?.step && attempt.state !== 'abandoned';
    if (armed && random.chance(0.002)) return app.haltPressed();
    if (!isWorking && waiting.length > 0 && random.chance(0.3)) return app.decodeTapped(random.pick(waiting));
    const cq = !isWorking && !select(app.selectIsKeyed) && random.chance(0.1) && freshCq();
    // Calling a station that is in the log would be a second contact, not a doubled one.
    if (cq && select(app.selectNewFlags)({ ...cq, freqHz: cq.dialHz }).newCall) return app.decodeTapped(cq);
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
