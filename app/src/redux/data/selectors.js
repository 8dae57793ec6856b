import { selectLog } from '../log/selectors';
import { selectAreSettingsSaved } from '../settings/selectors';

/** Closing the app now would lose something. @param {import('../store').RootState} state */
export const selectHasUnsaved = state => selectLog(state).unsaved.length > 0 || !selectAreSettingsSaved(state);
