// As on Hermes, there are no plural rules until the app's set-up brings its own.
delete Intl.PluralRules;
const { createI18n, LANGUAGES } = require('./i18n');
const { LOCALES } = require('../../../assets/locales');

test('the plural rules in force are the polyfill’s', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});

test.each([
  ['en', { 0: '0 entities', 1: '1 entity', 2: '2 entities' }],
  ['de', { 0: '0 DXCC-Gebiete', 1: '1 DXCC-Gebiet', 2: '2 DXCC-Gebiete' }],
  ['fr', { 0: '0 entité', 1: '1 entité', 2: '2 entités', 1001: '1001 entités' }],
  ['es', { 0: '0 entidades', 1: '1 entidad', 2: '2 entidades' }],
  [
    'pl',
    {
      1: '1 podmiot',
      2: '2 podmioty',
      5: '5 podmiotów',
      12: '12 podmiotów',
      21: '21 podmiotów',
      22: '22 podmioty',
      1002: '1002 podmioty',
    },
  ],
  [
    'ru',
    { 0: '0 стран', 1: '1 страна', 2: '2 страны', 5: '5 стран', 11: '11 стран', 21: '21 страна', 1001: '1001 страна' },
  ],
  ['uk', { 1: '1 країна', 3: '3 країни', 14: '14 країн', 101: '101 країна' }],
  ['ja', { 1: '1エンティティ', 2: '2エンティティ' }],
  ['zh-Hans', { 1: '1 个实体', 2: '2 个实体' }],
  ['zh-Hant', { 1: '1 個實體', 2: '2 個實體' }],
])('counts take their plural form in %s', (language, expected) => {
  const i18n = createI18n();
  i18n.changeLanguage(language);
  const texts = Object.keys(expected).map(count => i18n.t('log.entities', { count: Number(count) }));
  expect(texts).toEqual(Object.values(expected));
});

test.each(LANGUAGES.map(({ value }) => value))('no count in %s falls back on English', lng => {
  const i18n = createI18n();
  for (const count of [0, 1, 2, 5, 21, 100, 1e6]) {
    expect(i18n.t('log.contacts', { lng, count, returnDetails: true }).usedLng).toBe(lng);
  }
});

test('only English and the language in use are loaded', () => {
  const loads = Object.entries(LOCALES).map(([code, locale]) => [code, jest.spyOn(locale, 'load')]);
  const i18n = createI18n();
  i18n.changeLanguage('ja');
  expect(i18n.t('settings.title')).toBe('設定');
  expect(loads.filter(([, load]) => load.mock.calls.length > 0).map(([code]) => code)).toEqual(['en', 'ja']);
});
