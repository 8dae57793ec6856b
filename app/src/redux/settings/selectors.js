/** @typedef {import('../store').RootState} RootState */

export const selectSettings = (/** @type {RootState} */ state) => state.settings.values;
export const selectSettingsLoaded = (/** @type {RootState} */ state) => state.settings.loaded;
export const selectSettingsProblem = (/** @type {RootState} */ state) => state.settings.problem;
export const selectDevice = (/** @type {RootState} */ state) => state.settings.device;
