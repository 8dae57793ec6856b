/**
 * Each language under its own name for itself. A file is required only when its texts are first asked for, so that
 * starting costs two languages at most.
 * @type {Record<string, { name: string, load: () => object }>}
 */
export const LOCALES = {
  en: { name: 'English', load: () => require('./en.json') },
  de: { name: 'Deutsch', load: () => require('./de.json') },
  es: { name: 'Español', load: () => require('./es.json') },
  fr: { name: 'Français', load: () => require('./fr.json') },
  it: { name: 'Italiano', load: () => require('./it.json') },
  nl: { name: 'Nederlands', load: () => require('./nl.json') },
  pl: { name: 'Polski', load: () => require('./pl.json') },
  pt: { name: 'Português', load: () => require('./pt.json') },
  tr: { name: 'Türkçe', load: () => require('./tr.json') },
  ru: { name: 'Русский', load: () => require('./ru.json') },
  uk: { name: 'Українська', load: () => require('./uk.json') },
  ja: { name: '日本語', load: () => require('./ja.json') },
  ko: { name: '한국어', load: () => require('./ko.json') },
  'zh-Hans': { name: '简体中文', load: () => require('./zh-Hans.json') },
  'zh-Hant': { name: '繁體中文', load: () => require('./zh-Hant.json') },
};
