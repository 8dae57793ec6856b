/** A phone has no way to ask before an app is closed. @param {boolean} _hasUnsaved */
export function useLeaveWarning(_hasUnsaved) {}
