import { createSelector } from '@reduxjs/toolkit';
import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { selectConnection } from '../connection/selectors';
import { selectDialHz } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';
import { selectIsArmed } from '../contact/selectors';
import { selectIsKeyed } from '../ptt/selectors';
import { selectMode } from '../modem/selectors';

/** @param {import('../store').RootState} state */
function selectTitleKey(state) {
  if (selectIsKeyed(state)) return 'txBar.onAir';
  if (selectIsArmed(state)) return 'txBar.armed';
  return `connection.status.${selectConnection(state).conn}`;
}

/** What the notification says. It keeps its identity until that changes, because Android rations updates. */
export const selectNotice = createSelector(
  [selectTitleKey, selectMode, selectDialHz, state => selectSettings(state).language],
  (titleKey, mode, dialHz, language) => ({
    titleKey,
    text: dialHz ? `${mode} · ${formatMhz(dialHz)} MHz` : mode,
    language,
  }),
);
