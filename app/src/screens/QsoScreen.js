import { usePreventRemove } from '@react-navigation/native';
import { findRecord } from 'hamdigi-core/log/chunks.js';
import { applyDraft, blankQso, editDraft, toDraft } from 'hamdigi-core/log/draft.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useStore } from 'react-redux';
import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { DiscardDialog } from '../components/DiscardDialog';
import { QsoForm } from '../components/log/QsoForm';
import { Screen } from '../components/Screen';
import { useLive } from '../redux/live';
import { selectChunks } from '../redux/log/selectors';
import { qsoAdded, qsoDeleted, qsoEdited } from '../redux/log/slice';
import { selectIsNotLive } from '../redux/connection/selectors';
import { selectDialHz } from '../redux/rig/selectors';
import { selectSettings } from '../redux/settings/selectors';
import { selectMode } from '../redux/modem/selectors';
import { useDiscardQuestion } from './useDiscardQuestion';

/** @typedef {import('hamdigi-core/log/record.js').Qso & {id?: string}} Contact */

/** The contact with this id, or a blank one from the station's state. @param {import('../redux/store').RootState} state @param {string | undefined} id @param {number} nowMs @returns {Contact} */
function contactToEdit(state, id, nowMs) {
  const found = id ? findRecord(selectChunks(state), id) : null;
  const { callsign, locator, park } = selectSettings(state);
  const freqHz = selectIsNotLive(state) ? null : selectDialHz(state);
  return found?.record ?? blankQso({ nowMs, mode: selectMode(state), freqHz, callsign, locator, park });
}

/** @param {import('../navigation/routes').ScreenProps<'Qso'>} props */
export function QsoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = /** @type {import('@reduxjs/toolkit').Store<import('../redux/store').RootState>} */ (useStore());
  const { utcNow } = useLive();
  const [before] = useState(() => contactToEdit(store.getState(), route.params?.id, utcNow()));
  const [draft, setDraft] = useState(() => toDraft(before));
  const [saveTried, setSaveTried] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [askToDiscard, discardQuestion] = useDiscardQuestion();
  const [finished, setFinished] = useState(false);
  const { id } = before;
  const { qso, errors } = applyDraft(before, draft, utcNow());
  const isEdited = !shallowEqual(draft, toDraft(before));

  usePreventRemove(!finished && isEdited, ({ data }) => askToDiscard(data.action));
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  /** The screen is still there while it slides away, and a second tap must not add the contact again. @param {import('@reduxjs/toolkit').UnknownAction} action */
  function finishWith(action) {
    if (!finished) dispatch(action);
    setFinished(true);
  }

  function save() {
    if (!qso) setSaveTried(true);
    else if (!id) finishWith(qsoAdded(qso));
    else if (isEdited) finishWith(qsoEdited({ ...qso, id }));
    else setFinished(true);
  }

  return (
    <Screen
      form
      title={id ? before.call : t('log.form.new')}
      onBack={navigation.goBack}
      actions={
        <>
          {!!id && <IconButton icon="trash" color="bad" label={t('common.delete')} onPress={() => setDeleting(true)} />}
          <Button kind="primary" label={t('common.save')} onPress={save} />
        </>
      }
      banner={
        <>
          {before.demo && <Banner text={t('log.demo.marked')} />}
          {saveTried && !qso && <Banner tone="bad" text={t('log.form.invalid')} />}
        </>
      }
    >
      <QsoForm
        draft={draft}
        errors={saveTried ? errors : {}}
        before={before}
        onEdit={(field, text) => setDraft(last => editDraft(last, field, text))}
      />
      <ConfirmDialog
        visible={deleting && !finished}
        danger
        title={t('log.form.deleteTitle', { call: before.call })}
        text={t('log.form.deleteText')}
        confirmLabel={t('common.delete')}
        onConfirm={() => id && finishWith(qsoDeleted(id))}
        onCancel={() => setDeleting(false)}
      />
      <DiscardDialog {...discardQuestion} />
    </Screen>
  );
}
