import { createSelector } from '@reduxjs/toolkit';
import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { selectConnection, selectIsDemo, selectIsSessionOpen } from '../connection/selectors';
import { selectDialHz, selectIsOwnCat } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';
import { selectIsArmed } from '../contact/selectors';
import { selectIsKeyed, selectIsStuck } from '../ptt/selectors';
import { selectMode } from '../modem/selectors';

/** @typedef {import('../store').RootState} RootState */

/** Without a lease only this app can unkey the radio, so it must stay awake past Stop. @param {RootState} state */
const selectMustUnkey = state => selectIsStuck(state) || (selectIsKeyed(state) && selectIsOwnCat(state));

/** A phone that locks itself suspends the app on iOS. @param {RootState} state */
export const selectNeedsScreen = state => selectIsSessionOpen(state) || selectMustUnkey(state);

/** The demo is for watching, and should not open with a permission prompt. @param {RootState} state */
export const selectNeedsNotice = state =>
  (selectIsSessionOpen(state) && !selectIsDemo(state)) || selectMustUnkey(state);

/** @param {RootState} state */
function selectTitleKey(state) {
  if (selectIsStuck(state)) return 'txBar.unkeying';
  if (selectIsKeyed(state)) return 'txBar.onAir';
  if (selectIsArmed(state)) return 'txBar.armed';
  return `connection.status.${selectConnection(state).conn}`;
}

/** What the notification says. It keeps its identity until that changes, because Android rations updates. */
export const selectNotice = createSelector(
  [selectTitleKey, selectIsStuck, selectMode, selectDialHz, state => selectSettings(state).language],
  (titleKey, isStuck, mode, dialHz, language) => ({
    titleKey,
    isStuck,
    text: dialHz ? `${mode} · ${formatMhz(dialHz)} MHz` : mode,
    language,
  }),
);
