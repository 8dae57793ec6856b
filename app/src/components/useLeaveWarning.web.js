import { useEffect } from 'react';

/** Has the browser ask before a reload or a close would drop what is not stored yet. @param {boolean} hasUnsaved */
export function useLeaveWarning(hasUnsaved) {
  useEffect(() => {
    if (!hasUnsaved) return undefined;
    const ask = (/** @type {Event} */ event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsaved]);
}
