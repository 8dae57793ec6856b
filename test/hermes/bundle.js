import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire, isBuiltin } from 'node:module';
import { join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import globals from 'globals';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
const APP = join(ROOT, 'app/');
const ENGINE = join(ROOT, 'engine/node/index.js');
const BUNDLER_RUNTIME = '\0rolldown/runtime.js';
const fromApp = createRequire(APP);

export const guest = (/** @type {string} */ name) => join(ROOT, 'test/hermes/guest', name);

/** @type {Record<string, string>} */
const STAND_INS = {
  'node:assert/strict': guest('assert.js'),
  'node:fs': guest('fs.js'),
  'node:test': guest('test.js'),
  'node:timers/promises': guest('timers.js'),
};

const LENT_METHODS = ['toSorted', 'toReversed', 'with'];

/** Tests may use Node's globals. The code that they test gets only what a phone has. */
const isTestCode = (/** @type {string} */ path) => /\.test\.js$|\/fixtures\/[^/]+$|^test\/support\//.test(path);

/** A module with the exports of `id`, which are those of its stand-in or else unusable. @param {string} id */
async function replacementFor(id) {
  const supplied = STAND_INS[id] ? readFileSync(STAND_INS[id], 'utf8') : '';
  const lines = Object.keys(await import(id === ENGINE ? pathToFileURL(id).href : id)).map((name, index) => {
    const declaration = name === 'default' ? 'default' : `(function|const) ${name}`;
    if (new RegExp(`^export ${declaration}\\b`, 'm').test(supplied)) {
      return `export { ${name} } from ${JSON.stringify(STAND_INS[id])};`;
    }
    const reason = id === ENGINE ? 'needs the native engine' : `needs ${name} of ${id}`;
    return `var part${index} = unavailable(${JSON.stringify(reason)}); export { part${index} as ${name} };`;
  });
  return [`import { unavailable } from ${JSON.stringify(guest('unavailable.js'))};`, ...lines].join('\n');
}

function dataFiles() {
  const paths = readdirSync(join(ROOT, 'core'), { recursive: true, encoding: 'utf8' })
    .map(name => join('core', name))
    .filter(path => !path.endsWith('.js') && statSync(join(ROOT, path)).isFile());
  return Object.fromEntries(['package.json', ...paths].map(path => [path, readFileSync(join(ROOT, path), 'latin1')]));
}

/** A Babel plugin that connects one module to guest/globals.js. @param {any} babel */
const lendFromNode = ({ template, types }) => ({
  visitor: {
    Program(/** @type {any} */ program) {
      for (const name of Object.keys(program.scope.globals).filter(each => each in globals.nodeBuiltin)) {
        program.unshiftContainer('body', template.statement.ast(`var ${name} = fromNode.global('${name}');`));
      }
    },
    CallExpression(/** @type {any} */ { node }) {
      const { object, property } = node.callee;
      if (!LENT_METHODS.includes(property?.name)) return;
      node.callee = template.expression.ast('fromNode.call');
      node.arguments.unshift(object, types.stringLiteral(property.name));
    },
  },
});

/** @type {Map<string, string>} */
const lowered = new Map();

/** Compiles a module as the phone's bundler does, and its classes too. This VM lacks them, and takes `let` for `var`. @param {string} code @param {string} file */
function lower(code, file) {
  const path = relative(ROOT, file);
  const options = {
    unstable_transformProfile: 'default',
    disableImportExportTransform: true,
    enableBabelRuntime: false,
    compact: false,
    dev: false,
  };
  const result =
    lowered.get(file) ??
    fromApp('@babel/core').transformSync(code.replaceAll('import.meta.url', JSON.stringify(path)), {
      filename: file.replace('\0', ''),
      configFile: false,
      babelrc: false,
      sourceType: 'unambiguous',
      presets: [[fromApp.resolve('@react-native/babel-preset'), options]],
      plugins: isTestCode(path) ? [lendFromNode] : [],
    }).code;
  lowered.set(file, result);
  return result;
}

/** A package may name files that the phone's bundler takes in place of others. @param {string} file */
function phoneTwinOf(file) {
  const [, folder, inside] = /^(.*\/node_modules\/(?:@[^/]+\/)?[^/]+)\/(.*)$/.exec(file) ?? [];
  const twin = folder && fromApp(join(folder, 'package.json'))['react-native']?.[`./${inside}`];
  return twin ? join(folder, twin) : null;
}

const forHermes = {
  name: 'hermes',
  enforce: 'pre',
  /** @param {string} id @param {string} [importer] */
  resolveId(id, importer = '') {
    if (id === 'buffer') return fromApp.resolve('buffer/');
    if (id === 'util') return createRequire(import.meta.url).resolve('util/');
    if (id.startsWith('node:') && isBuiltin(id)) return `\0${id}`;
    const file = join(importer, '..', id);
    return file === ENGINE ? `\0${ENGINE}` : id.startsWith('.') ? phoneTwinOf(file) : null;
  },
  /** @param {string} id */
  load(id) {
    if (id === guest('files.js')) return `export default ${JSON.stringify(dataFiles())};`;
    return id.startsWith('\0node:') || id === `\0${ENGINE}` ? replacementFor(id.slice(1)) : null;
  },
  /** @param {string} code @param {string} id */
  transform: (code, id) =>
    id === BUNDLER_RUNTIME || (id.startsWith(ROOT) && /\.[cm]?js$/.test(id)) ? lower(code, id) : null,
};

/**
 * One script for the Hermes VM. What only Node has is replaced by a stand-in from guest/, or fails when it is used.
 * @param {string} entry A file.
 * @returns {Promise<string>}
 */
export async function bundleForHermes(entry) {
  const { build } = await import(pathToFileURL(fromApp.resolve('vite')).href);
  const [{ output }] = await build({
    configFile: false,
    root: APP,
    logLevel: 'silent',
    plugins: [forHermes],
    resolve: { conditions: ['react-native'], mainFields: ['react-native', 'browser', 'module', 'main'] },
    define: { 'process.env.NODE_ENV': '"production"' },
    build: {
      lib: { entry, formats: ['iife'], name: 'script' },
      target: 'es2020',
      write: false,
      minify: false,
    },
  });
  return output[0].code;
}
