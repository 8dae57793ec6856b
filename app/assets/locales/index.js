import en from './en.json';

/** Each language under its own name for itself. */
export const LOCALES = {
  en: { name: 'English', texts: en },
};
