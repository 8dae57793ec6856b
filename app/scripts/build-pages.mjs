// Bundles each offline page, assets/<name>/main.js, into assets/<name>/page.generated.js as one HTML string.
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const assets = fileURLToPath(new URL('../assets', import.meta.url));

for (const name of readdirSync(assets)) {
  const entry = join(assets, name, 'main.js');
  if (!existsSync(entry)) continue;
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'warn',
    build: { write: false, target: 'es2019', lib: { entry, name, formats: ['iife'] } },
  });
  const html = `<body><script>${output[0].code.replaceAll('</script', '<\\/script')}</script></body>`;
  writeFileSync(join(assets, name, 'page.generated.js'), `export const PAGE = ${JSON.stringify(html)};\n`);
}
