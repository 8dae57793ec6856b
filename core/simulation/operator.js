import { isSameStation } from '../callsign.js';
import { MessageError, encodeMessage } from '../messages/index.js';
import { createSequencer, dueMessage, stepSequencer } from '../sequencer/sequencer.js';

/** @import { Heard } from '../sequencer/exchange.js' */
/** @import { SequencerEvent } from '../sequencer/sequencer.js' */
/** @typedef {ReturnType<typeof createOperator>} Operator */

/** Someone at a simulated station, using the same sequencer as the app. @param {{myCall: string, myGrid: string}} station */
export function createOperator(station) {
  let sequencer = createSequencer();
  /** @type {string[]} */
  const worked = [];
  let slotsSinceCq = 0;
  /** Kept, because the population asks everyone for it many times in each slot. */
  let due = dueMessage(sequencer, station);

  /** @param {SequencerEvent} event */
  function act(event) {
    sequencer = stepSequencer(sequencer, event, station);
    due = dueMessage(sequencer, station);
    const [exchange] = sequencer.completed;
    if (!exchange) return;
    worked.push(exchange.dxCall);
    act({ type: 'filed', exchange });
  }

  return {
    call: station.myCall,
    /** Whom the next transmission is for; null if the operator is free. */
    partner: () => due?.dxCall ?? null,
    contactCount: () => worked.length,
    /** Counts the operator's own slots. */
    slotsSinceCq: () => slotsSinceCq,
    hasWorked: (/** @type {string} */ call) => worked.some(other => isSameStation(other, call)),
    hear: (/** @type {Heard} */ heard) => act({ type: 'heard', heard }),
    /** Turns to this station, whatever was going on. */
    choose: (/** @type {Heard} */ heard) => act({ type: 'choose', heard }),

    /** With nothing else to send, a CQ. @param {number} slotStartMs */
    send(slotStartMs) {
      if (!due) act({ type: 'cq' });
      if (!due) return null;
      slotsSinceCq = due.step === 'cq' ? 0 : slotsSinceCq + 1;
      try {
        const message = encodeMessage(due.text);
        act({ type: 'sent', due, message, slotStartMs });
        return message;
      } catch (error) {
        if (!(error instanceof MessageError)) throw error;
        act({ type: 'halt' }); // The user's call cannot be put in a reply.
        return null;
      }
    },
  };
}
