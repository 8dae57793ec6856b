import { readFileSync } from 'node:fs';

/** Gives a lookup of a language's texts by key. Placeholders are filled in from `values`. */
export function textsIn(language) {
  const tree = JSON.parse(readFileSync(new URL(`../../app/assets/locales/${language}.json`, import.meta.url), 'utf8'));
  return (key, values = {}) =>
    key
      .split('.')
      .reduce((branch, name) => branch[name], tree)
      .replace(/{{(\w+)}}/g, (_, name) => values[name]);
}
