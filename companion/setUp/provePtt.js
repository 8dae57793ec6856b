import { UserError } from '../../system/userError.js';
import { supervise } from '../supervisor.js';

/** @import { PttOutcome } from '../pttTest.js' */
/** @import { Interview } from '../questions.js' */
/** @import { RadioConfig } from '../radio/index.js' */

/**
 * The test runs in a working process under the supervisor, so whatever unkeys a transmission unkeys this too.
 * @param {Interview} interview @param {RadioConfig} radio
 */
async function keyBriefly({ say }, radio) {
  /** @type {PttOutcome | undefined} */
  let outcome;
  let isAsked = false;
  const supervisor = supervise({ radio }, message => {
    if (message.type === 'report') say(message.text.replace(' Still trying.', ''));
    if (message.type === 'pttTested') outcome = message.outcome;
    if (message.type !== 'ready' && message.type !== 'pttTested') return;
    // A process that takes the place of a dead one has only to unkey.
    if (isAsked) supervisor.stop();
    else supervisor.testPtt();
    isAsked = true;
  });
  await supervisor.finished;
  if (!outcome) throw new UserError('The PTT test was interrupted, so nothing was saved.');
  return outcome;
}

/**
 * Offers to key the radio for a moment. Declining counts as no failure.
 * @param {Interview} interview @param {RadioConfig} radio
 */
export async function provePtt(interview, radio) {
  const { say, confirm } = interview;
  say('\nThe PTT test keys the radio for under a second, with no audio. Connect an antenna or a dummy load first.');
  if (!(await confirm('Key the radio now?'))) {
    say('The PTT was not tested.');
    return true;
  }

  const { refusal, wasKeyed, isUnkeyed } = await keyBriefly(interview, radio);
  // A line reads back only what we set it to.
  const isSeen = async () => (radio.pttLine || wasKeyed === null ? confirm('Did the radio transmit?') : wasKeyed);
  const problem =
    refusal ||
    (!isUnkeyed && 'The radio has not confirmed that it is unkeyed. Check it now') ||
    (!(await isSeen()) && 'The radio did not transmit. Check what keys it');
  say(problem ? `Problem: ${problem}.` : 'OK: the radio keyed and unkeyed.');
  return !problem;
}
