import { resolve } from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';

const APP = import.meta.dirname;

/** Babel is slow, so it sees only those of our files that can hold a worklet. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.js$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, filename) {
      const { transformAsync } = await import('@babel/core');
      const plugins = [['react-native-worklets/plugin', { omitNativeOnlyData: true }]];
      const options = { cwd: APP, filename, configFile: false, parserOpts: { plugins: ['jsx'] }, plugins };
      return { code: (await transformAsync(code, options)).code, map: null };
    },
  },
};

/** React Native code keeps its JSX in .js files. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: /\.js$/, code: /<\/[A-Za-z>]|\/>/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' }, sourcemap: false }),
  },
};

/** "use client" means nothing here, and the stack navigator copes without react-native-web's InteractionManager. */
const isHarmless = ({ code, message }) => code === 'MODULE_LEVEL_DIRECTIVE' || message.includes('`InteractionManager`');

/** A browser parses separate files side by side. All load at the start, so the page stays whole if its host ends. */
const PARTS = [
  { name: 'data', test: /\.(json|generated\.js)$/ },
  { name: 'libraries', test: /node_modules/ },
];

export default defineConfig({
  root: resolve(APP, 'web'),
  base: './',
  logLevel: 'warn',
  plugins: [worklets, jsxInJs],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'],
  },
  build: {
    outDir: process.env.HAMDIGI_WEB_DIR ?? resolve(APP, '../desktop/dist'),
    emptyOutDir: true,
    reportCompressedSize: false,
    // The files come from this computer's own disk.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      output: { keepNames: true, codeSplitting: { groups: PARTS } },
      onLog: (level, log, report) => isHarmless(log) || report(level, log),
    },
  },
});
