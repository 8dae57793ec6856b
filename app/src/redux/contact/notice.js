import { selectConnectionError, selectIsListenOnly, selectIsSessionOpen } from '../connection/selectors';
import { selectIsStuck } from '../ptt/selectors';
import { selectTxRefusal } from '../transmit/refusal';
import { selectRefused, selectTxProblem } from '../transmit/selectors';
import { selectMessages, selectNextMessage } from './selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('../ptt/slice').TxProblem} TxProblem */

/** The relay closes a link for these, and its own notice says so. */
const ACCESS_CHANGES = ['roleChanged', 'notAllowed'];

/** Why the last wish would still be refused, with its message as that would now read. @param {RootState} state */
export function selectStandingRefusal(state) {
  const refused = selectRefused(state);
  if (!refused?.step) return refused && selectTxRefusal(state, refused);
  const due = refused.step === 'cq' ? { text: selectMessages(state).cq } : selectNextMessage(state);
  return selectTxRefusal(state, { kind: 'digital', ...due });
}

/** Why TX stopped, or why it did not start. Compare by value. @param {RootState} state @returns {TxProblem | null} */
export function selectTxNotice(state) {
  if (selectIsStuck(state)) return { code: 'unkeyFailed' };
  const problem = selectTxProblem(state) ?? selectStandingRefusal(state);
  if (problem?.code !== 'linkLost') return problem;
  const isAccess = selectIsListenOnly(state) || ACCESS_CHANGES.includes(selectConnectionError(state)?.code ?? '');
  return isAccess || !selectIsSessionOpen(state) ? null : problem;
}
