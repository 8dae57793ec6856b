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

/** @type {Record<string, string>} */
const pages = {};

/** @param {string} mark @param {Entries} entries */
function addEntries(mark, entries) {
  for (const key of Object.keys(entries).sort()) {
    if (/^VER(SION|\d{8})$/.test(key)) continue; // The file's edition, disguised as a call.
    const area = file.entities[entries[key].p];
    const page = key.slice(0, 2);
    pages[page] = `${pages[page] ?? ''} ${mark}${key}:${area.dxccCode},${entries[key].c ?? area.cqZone}`;
  }
}
addEntries('', { ...file.prefix, ...file.prefixWAE });
addEntries('=', { ...file.exact, ...file.exactWAE });

writeFileSync(
  new URL('../core/dxcc/countries.generated.js', import.meta.url),
  `// Made by scripts/generate-dxcc.js from @ham2k/lib-country-files ${readJson('package.json').version}. Do not edit.
/*! Country data: MIT licence, copyright Jim Reisert AD1C and Sebastian Delmont. See core/dxcc/LICENSE. */

/** @type {Record<number, [name: string, continent: string, cqZone: number, lat: number, lon: number]>} */
export const ENTITIES = {
${entities.join('\n')}
};

/** @type {Record<string, string>} Entries " PREFIX:entity,zone" and " =CALL:entity,zone", by their first two characters. */
export const PAGES = ${JSON.stringify(pages, null, 2)};
`,
);
