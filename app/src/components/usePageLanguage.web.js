import { useEffect } from 'react';

/** The browser picks Japanese or Chinese character shapes, and a screen reader's voice, by this. @param {string} language */
export function usePageLanguage(language) {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
