/** @typedef {import('../store').RootState} RootState */

export const selectSettings = (/** @type {RootState} */ state) => state.settings.values;
export const selectSettingsLoaded = (/** @type {RootState} */ state) => state.settings.loaded;
export const selectSettingsProblem = (/** @type {RootState} */ state) => state.settings.problem;
export const selectDevice = (/** @type {RootState} */ state) => state.settings.device;
export const selectIsClearing = (/** @type {RootState} */ state) => state.settings.isClearing;
export const selectAreSettingsSaved = (/** @type {RootState} */ state) => state.settings.isSaved;
/** A save that queued behind the clearing would bring the profile back. */
export const selectSettingsToSave = (/** @type {RootState} */ state) =>
  selectAreSettingsSaved(state) || selectIsClearing(state) ? null : selectSettings(state);
