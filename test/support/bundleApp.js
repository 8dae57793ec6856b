import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const APP = fileURLToPath(new URL('../../app/', import.meta.url));

/**
 * The app's modules are written for a bundler. This makes one file for Node that exports all that they do.
 * @param {string} folder Where to write it.
 * @param {string[]} modules Paths from app/.
 * @returns {Promise<string>} The file.
 */
export async function bundleApp(folder, modules) {
  const { build } = await import(pathToFileURL(createRequire(APP).resolve('vite')).href);
  const entry = join(folder, 'entry.js');
  await writeFile(entry, modules.map(path => `export * from ${JSON.stringify(APP + path)};`).join('\n'));
  await build({
    configFile: false,
    root: APP,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"' },
    // A phone has the package, which is JavaScript throughout, in place of Node's own.
    resolve: { alias: { buffer: `${APP}node_modules/buffer/index.js` } },
    ssr: { noExternal: true },
    build: {
      ssr: entry,
      outDir: folder,
      emptyOutDir: false,
      rolldownOptions: { output: { entryFileNames: 'app.mjs' } },
    },
  });
  return join(folder, 'app.mjs');
}
