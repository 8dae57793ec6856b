import { TIME_LIMIT_MS } from 'hamdigi-core/link/timing.js';
import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { STEPS } from 'hamdigi-core/sequencer/messages.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { MessageRow } from '../../components/contact/MessageRow';
import { Labelled } from '../../components/Labelled';
import { Section } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Stepper } from '../../components/Stepper';
import { SPACE } from '../../components/theme';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectMessages, selectNextMessage, selectSequencer } from '../../redux/contact/selectors';
import { messageEdited, parityChosen, stepPicked } from '../../redux/contact/slice';
import { selectMyCall } from '../../redux/operator/selectors';
import { selectTransmission } from '../../redux/ptt/selectors';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';
import { findMessageProblem } from '../../redux/transmit/refusal';
import { tunePressed } from '../../redux/transmit/slice';
import { TxGain } from '../setup/TxGain';

/** In FT8 the watchdog ends TX before that. */
const MAX_REPEATS = 20;
const PARITIES = /** @type {const} */ (['even', 'odd']);

/** The six messages, the slots they go in, and Tune with the gain that it serves to set. */
export function SequencerSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { attempt, edits, parity } = useSelector(selectSequencer);
  const messages = useSelector(selectMessages);
  const next = useSelector(selectNextMessage);
  const hasCall = Boolean(useSelector(selectMyCall));
  const readOnly = useSelector(selectIsListenOnly);
  const { repeats } = useSelector(selectSettings);
  const isTuning = useSelector(selectTransmission)?.kind === 'tune';

  /** @param {string} text */
  function explain(text) {
    const problem = findMessageProblem(text);
    return problem && t(`transmit.error.${problem.code}`, problem.params ?? {});
  }

  return (
    <Section title={t('contact.messages')}>
      <Labelled hideLabel label={t('contact.messages')} hint={attempt ? undefined : t('contact.noPartner')}>
        <View role="radiogroup" aria-label={t('contact.messages')} style={{ gap: SPACE.xs }}>
          {STEPS.map((step, index) => (
            <MessageRow
              // A half-typed message is for the partner it was begun for.
              key={step === 'cq' ? step : `${step} ${attempt?.dxCall}`}
              number={index + 1}
              text={messages[step]}
              isNext={step === next?.step && !readOnly}
              isEdited={step in edits}
              disabled={readOnly || !hasCall || (step !== 'cq' && !attempt)}
              explain={explain}
              onPick={() => dispatch(stepPicked(step))}
              onEdit={text => dispatch(messageEdited({ step, text: text && encodeMessage(text).text }))}
            />
          ))}
        </View>
      </Labelled>
      <Segmented
        label={t('contact.parity.label')}
        value={parity}
        options={PARITIES.map(value => ({ value, label: t(`contact.parity.${value}`) }))}
        onChange={value => dispatch(parityChosen(value))}
        disabled={readOnly}
      />
      <Stepper
        label={t('contact.repeats')}
        hint={t('contact.repeatsHint')}
        unit="×"
        min={0}
        max={MAX_REPEATS}
        value={repeats}
        onChange={value => dispatch(settingsChanged({ repeats: value }))}
        disabled={readOnly}
      />
      <Labelled
        hideLabel
        label={t('transmit.tune')}
        hint={t('transmit.tuneHint', { seconds: TIME_LIMIT_MS.tune / 1000 })}
      >
        <Button
          kind={isTuning ? 'tx' : 'txOutline'}
          label={t(isTuning ? 'transmit.stopTune' : 'transmit.tune')}
          onPress={() => dispatch(tunePressed())}
          disabled={readOnly}
        />
      </Labelled>
      <TxGain />
    </Section>
  );
}
