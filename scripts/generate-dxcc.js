// Remakes core/dxcc/countries.generated.js from the AD1C "big" country file:
//   npm pack @ham2k/lib-country-files && node scripts/generate-dxcc.js ham2k-lib-country-files-*.tgz
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

/** @typedef {{ name: string, dxccCode: number, continent: string, cqZone: number, lat: number, lon: number }} Area */
/** @typedef {Record<string, { p: string, c?: number }>} Entries The area's label and an overriding CQ zone. */

const [tarball] = process.argv.slice(2);
if (!tarball) throw new Error('Name the tarball that "npm pack @ham2k/lib-country-files" made.');

/** @param {string} path */
const readJson = path =>
  JSON.parse(execFileSync('tar', ['-xzOf', tarball, `package/${path}`], { encoding: 'utf8', maxBuffer: 1 << 24 }));

/** @type {{ entities: Record<string, Area>, exact: Entries, prefix: Entries, exactWAE: Entries, prefixWAE: Entries }} */
const file = readJson('src/data/bigcty.json');

// A starred area counts only for the WAE award, and already has the number of its parent entity.
const entities = Object.entries(file.entities)
  .filter(([label]) => !label.startsWith('*'))
  // The file counts longitude towards the west.
  .map(
    ([, area]) =>
      `  ${area.dxccCode}: ${JSON.stringify([area.name, area.continent, area.cqZone, area.lat, -area.lon])},`,
  );

/** By page, and in it by "entity,zone". @type {Record<string, Record<string, string[]>>} */
const groups = {};

/** @param {string} mark @param {Entries} entries */
function addEntries(mark, entries) {
  for (const key of Object.keys(entries).sort()) {
    if (/^VER(SION|\d{8})$/.test(key)) continue; // The file's edition, disguised as a call.
    const area = file.entities[entries[key].p];
    const page = (groups[key.slice(0, 2)] ??= {});
    (page[`${area.dxccCode},${entries[key].c ?? area.cqZone}`] ??= []).push(mark + key.slice(2));
  }
}
addEntries('', { ...file.prefix, ...file.prefixWAE });
addEntries('=', { ...file.exact, ...file.exactWAE });

const pages = Object.entries(groups).map(([name, page]) => [
  name,
  Object.entries(page)
    .map(([place, rests]) => [place, ...rests].join(' '))
    .join(';'),
]);

writeFileSync(
  new URL('../core/dxcc/countries.generated.js', import.meta.url),
  `// Made by scripts/generate-dxcc.js from @ham2k/lib-country-files ${readJson('package.json').version}. Do not edit.
/*! Country data: MIT licence, copyright Jim Reisert AD1C and Sebastian Delmont. See core/dxcc/LICENSE. */

/** @type {Record<number, [name: string, continent: string, cqZone: number, lat: number, lon: number]>} */
export const ENTITIES = {
${entities.join('\n')}
};

/**
 * Prefixes and exact calls by their first two characters, in groups "entity,zone REST =REST;...". A REST is what
 * follows those two characters, which may be nothing, and "=" marks an exact call.
 * @type {Record<string, string>}
 */
export const PAGES = ${JSON.stringify(Object.fromEntries(pages), null, 2)};
`,
);
