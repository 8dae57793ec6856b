import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES } from '../assets/locales';

const APP = join(__dirname, '..');
const CODES = 'en de fr es it pt nl pl ru uk tr ja ko zh-Hans zh-Hant'.split(' ').sort();
const PLURAL = /_(zero|one|two|few|many|other)$/;

/** A text that sends the operator to a control, and the keys of the labels that it must quote. */
const MENTIONS = {
  'cluster.tap.noCat': ['tabs.transmit'],
  'contact.noPartner': ['tabs.station'],
  'relay.error.noCredentials': ['tabs.setup'],
  'relay.error.noStation': ['tabs.setup'],
  'settings.depth.hint': ['settings.depth.deep', 'settings.depth.fast'],
  'station.empty.idle.text': ['station.receive', 'station.demo'],
  'station.empty.filtered.text': ['station.filter.all'],
  'transmit.error.notReceiving': ['station.receive'],
  'transmit.error.voiceChosen': ['voice.digital', 'tabs.transmit'],
  'transmit.error.digitalChosen': ['voice.voice', 'tabs.transmit'],
  'transmit.error.catLost': ['tabs.transmit'],
  'transmit.error.wrongMode': ['tabs.transmit'],
};

const read = path => readFileSync(join(APP, path), 'utf8');
const entriesOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[path + name, value]] : entriesOf(value, `${path}${name}.`),
  );
const textsOf = code => Object.fromEntries(entriesOf(LOCALES[code].load()));
const placeholdersOf = text => (text.match(/{+[^{}]*}*|}+/g) ?? []).sort();

const english = textsOf('en');
const keys = [...new Set(Object.keys(english).map(key => key.replace(PLURAL, '')))];

test('the fifteen languages are registered, each with its own file', () => {
  const files = readdirSync(join(APP, 'assets/locales')).filter(name => name.endsWith('.json'));
  expect(files.map(name => name.replace('.json', '')).sort()).toEqual(CODES);
  expect(Object.keys(LOCALES).sort()).toEqual(CODES);
  for (const code of CODES) expect(LOCALES[code].load()).toEqual(JSON.parse(read(`assets/locales/${code}.json`)));
});

describe.each(CODES)('%s', code => {
  const texts = textsOf(code);

  test('has every key and plural form, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const wanted = keys.flatMap(key => (key in english ? [key] : pluralCategories.map(form => `${key}_${form}`)));
    expect({
      missing: wanted.filter(key => !texts[key]?.trim()),
      extra: Object.keys(texts).filter(key => !wanted.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has the placeholders of the English', () => {
    const differs = ([key, text]) =>
      String(placeholdersOf(text)) !== String(placeholdersOf(english[key.replace(PLURAL, '_other')] ?? ''));
    expect(Object.entries(texts).filter(differs)).toEqual([]);
  });

  test('names each control by its label', () => {
    const misquotes = ([key, labels]) => labels.some(label => !texts[key].includes(texts[label]));
    expect(Object.entries(MENTIONS).filter(misquotes)).toEqual([]);
  });

  test('has the reasons that iOS shows when it asks for a permission', () => {
    const { strings } = JSON.parse(read('ios/Hamdigi/InfoPlist.xcstrings'));
    const reasons = read('ios/Hamdigi/Info.plist').match(/NS\w+UsageDescription/g);
    expect(reasons.filter(reason => !strings[reason]?.localizations[code]?.stringUnit.value)).toEqual([]);
  });
});

describe('the code', () => {
  const source = ['src', 'web']
    .flatMap(folder => readdirSync(join(APP, folder), { recursive: true }).map(path => join(folder, path)))
    .filter(path => /(?<!\.test)\.js$/.test(path))
    .map(read)
    .join('\n')
    .replace(/\/\*\*[^]*?\*\//g, '');
  const domains = Object.keys(LOCALES.en.load()).join('|');
  // Any string that starts like a key counts, since some reach t() through a table. `${…}` stands for one name.
  const keyLike = new RegExp(
    `(?<=['\`])(?:${domains}|\\$\\{[\\w.]*domain\\})(?:\\.(?:\\w+|\\$\\{[^}]*\\}))+(?=['\`])`,
    'g',
  );
  const asked = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);
  const uses = [...new Set([...source.match(keyLike), ...asked])].map(text => ({
    text,
    pattern: new RegExp(`^${text.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  }));

  test('uses no key that English lacks', () => {
    expect(uses.filter(({ pattern }) => !keys.some(key => pattern.test(key))).map(({ text }) => text)).toEqual([]);
  });

  test('uses every English key', () => {
    expect(keys.filter(key => !uses.some(({ pattern }) => pattern.test(key)))).toEqual([]);
  });
});
