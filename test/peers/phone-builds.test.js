// Everything about the phone builds that can be checked without Apple's or Google's SDK. Needs `npm ci` in app/.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

const APP = join(import.meta.dirname, '../../app');
const HERMESC = join(
  APP,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const out = mkdtempSync(join(tmpdir(), 'hamdigi-phone-'));
after(() => rmSync(out, { recursive: true }));

// React Native's codegen never removes its temporary folders.
const env = { ...process.env, TMPDIR: out };
const run = (command, args) => promisify(execFile)(command, args, { cwd: APP, env, maxBuffer: 1 << 26 });
const reactNative = (...args) => run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
const read = path => readFileSync(join(APP, path), 'utf8');

let config;
before(async () => {
  await run(process.execPath, ['scripts/build-pages.mjs']);
  config = JSON.parse((await reactNative('config')).stdout);
});
const linkedOn = platform => Object.values(config.dependencies).filter(({ platforms }) => platforms[platform]);

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle builds, holds only what is linked there, and compiles to Hermes bytecode`, async t => {
    const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(extension => join(out, `${platform}.${extension}`));
    const flags = ['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js', '--max-workers', '2'];
    await reactNative('bundle', '--platform', platform, ...flags, '--bundle-output', bundle, '--sourcemap-output', map);
    await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
    t.diagnostic(`${platform} bytecode: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);

    const sources = JSON.parse(readFileSync(map, 'utf8')).sections.flatMap(section => section.map.sources);
    const unlinked = Object.values(config.dependencies).filter(({ platforms }) => !platforms[platform]);
    const strays = ['/react-native-web/', '/engine/node/', ...unlinked.map(({ name }) => `/${name}/`)];
    const isStray = path => strays.some(part => path.includes(part)) || /\/app\/src\/.*\.web\.js$/.test(path);
    assert.deepEqual(sources.filter(isStray), []);
    assert.ok(sources.some(path => path.endsWith('/engine/phone/index.js')));
    assert.equal(sources.filter(path => path.endsWith('/react-native/index.js')).length, 1);
  });
}

test('the app starts on both phones’ JavaScript, over stand-ins for the native modules', () =>
  run(process.execPath, [
    'node_modules/jest/bin/jest.js',
    'test/services/launch',
    '--runInBand',
    '--testPathIgnorePatterns=/node_modules/',
  ]));

test('autolinking finds both projects, the engine and every library with a native side', () => {
  assert.equal(config.project.android.packageName, 'org.hamdigi.app');
  assert.equal(config.project.ios.xcodeProject.name, 'Hamdigi.xcodeproj');
  assert.equal(config.dependencies['hamdigi-engine']?.platforms.android.isPureCxxDependency, true);

  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
    name => name !== 'react-native' && readdirSync(join(APP, 'node_modules', name)).includes('android'),
  );
  const missingOn = platform => native.filter(name => !config.dependencies[name]?.platforms[platform]);
  assert.deepEqual(missingOn('android'), []);
  assert.deepEqual(missingOn('ios'), ['react-native-notify-kit', 'react-native-usb-serialport-for-android']);
});

test('codegen makes the engine’s interface for both platforms', async () => {
  await reactNative('codegen', '--platform', 'all', '--outputPath', join(out, 'codegen'));
  const headers = readdirSync(join(out, 'codegen'), { recursive: true }).filter(path =>
    path.endsWith('HamdigiEngineSpecJSI.h'),
  );
  for (const platform of ['android', 'ios'])
    assert.ok(
      headers.some(path => path.includes(platform)),
      platform,
    );
});

test('no linked library uses what Gradle 9 and its Android plugin have removed', () => {
  for (const { name, platforms } of linkedOn('android')) {
    const { sourceDir } = platforms.android;
    for (const file of readdirSync(sourceDir).filter(file => file.startsWith('build.gradle'))) {
      assert.doesNotMatch(readFileSync(join(sourceDir, file), 'utf8'), /jcenter\(|proguard-android\.txt/, name);
    }
  }
});

test('the projects agree with the app on its name, version, fonts and languages', () => {
  const [, name] = read('index.js').match(/registerComponent\('(\w+)'/);
  assert.ok(read('android/app/src/main/java/org/hamdigi/app/MainActivity.kt').includes(`= "${name}"`));
  assert.ok(read('ios/Hamdigi/SceneDelegate.swift').includes(`withModuleName: "${name}"`));
  assert.ok(
    read('ios/Hamdigi.xcodeproj/project.pbxproj').includes(
      `MARKETING_VERSION = ${JSON.parse(read('package.json')).version};`,
    ),
  );

  const plist = read('ios/Hamdigi/Info.plist');
  const fonts = readdirSync(join(APP, 'assets/fonts')).filter(file => file.endsWith('.ttf'));
  const languages = readdirSync(join(APP, 'assets/locales')).filter(file => file.endsWith('.json'));
  for (const entry of [...fonts.map(file => `fonts/${file}`), ...languages.map(file => file.replace('.json', ''))]) {
    assert.ok(plist.includes(`<string>${entry}</string>`), `${entry} is not in Info.plist`);
  }
});

test('every resource that the Android project names exists', () => {
  const main = join(APP, 'android/app/src/main');
  const files = readdirSync(main, { recursive: true }).filter(path => path.endsWith('.xml'));
  const xml = files.map(path => readFileSync(join(main, path), 'utf8')).join('');
  const references = [...xml.matchAll(/[">]@(\w+)\/(\w+)/g)].filter(([, , name]) => !name.startsWith('abc_'));
  const [, icon] = read('src/redux/services/background.android.js').match(/smallIcon: '(\w+)'/);
  for (const [, type, name] of [...references, [null, 'drawable', icon]]) {
    const isFile = files.some(path => new RegExp(`res/${type}[^/]*/${name}\\.xml`).test(path));
    assert.ok(isFile || xml.includes(`<${type} name="${name}"`), `@${type}/${name}`);
  }
});
