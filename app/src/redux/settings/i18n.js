import { createInstance } from 'i18next';
import { LOCALES } from '../../../assets/locales';

// Hermes has no Intl.PluralRules, and i18next would then pick wrong plural forms without a word.
// @ts-expect-error The package has no types.
if (!globalThis.Intl?.PluralRules) require('intl-pluralrules');

export const LANGUAGES = Object.entries(LOCALES).map(([value, { name }]) => ({ value, label: name }));

/** i18next reads `translation` for every text, but only of a language that it is asked for. @param {() => object} load */
function onDemand(load) {
  /** @type {object | undefined} */
  let texts;
  return {
    get translation() {
      return (texts ??= load());
    },
  };
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    resources: Object.fromEntries(Object.entries(LOCALES).map(([code, { load }]) => [code, onDemand(load)])),
    // Texts go into <Text>, never into markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** The first of the device's languages that we have, or English. @param {string[]} tags BCP 47 */
export function chooseLanguage(tags) {
  for (const tag of tags) {
    const [language, ...rest] = tag.toLowerCase().split(/[-_]/);
    if (language === 'zh') {
      const traditional = !rest.includes('hans') && rest.some(part => ['hant', 'tw', 'hk', 'mo'].includes(part));
      return traditional ? 'zh-Hant' : 'zh-Hans';
    }
    if (Object.hasOwn(LOCALES, language)) return language;
  }
  return 'en';
}
