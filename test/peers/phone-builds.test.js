// Everything about the phone builds that can be checked without Apple's or Google's SDK. Needs `npm ci` in app/.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { ESLint } from 'eslint';
import { androidFaults, iosFaults } from './phone-builds/libraryFaults.js';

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

    // Gradle keeps a stale bundle after a change to a source that is not among its inputs.
    const inputs = [...read('android/app/build.gradle').matchAll(/inputs\.dir\("(.*)"\)/g)];
    const watched = [APP, ...inputs.map(([, folder]) => resolve(APP, 'android/app', folder))];
    assert.deepEqual(
      sources.filter(path => path.startsWith('/') && !watched.some(folder => path.startsWith(`${folder}/`))),
      [],
    );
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

test('neither project nor any linked library has a build fault that reading can find', () => {
  const faults = [
    ['the app', [...androidFaults(join(APP, 'android/app')), ...iosFaults(join(APP, 'ios'))]],
    ...linkedOn('android')
      .filter(({ platforms }) => !platforms.android.isPureCxxDependency)
      .map(({ name, platforms }) => [name, androidFaults(platforms.android.sourceDir)]),
    ...linkedOn('ios').map(({ name, root }) => [name, iosFaults(root)]),
  ];
  assert.deepEqual(
    faults.flatMap(([name, found]) => found.map(fault => `${name} ${fault}`)),
    [],
  );
});

test('the reading finds each kind of fault in a library that has them all', () => {
  const library = join(out, 'library');
  mkdirSync(join(library, 'src/main'), { recursive: true });
  const files = {
    'build.gradle': `jcenter()\ncompileSdkVersion safeExtGet('Own_compileSdkVersion', 30)\ncompile 'a:b:1'\nconsumerProguardFiles 'gone.pro'`,
    'src/Module.kt': `import com.facebook.react.bridge.Promise
import com.facebook.react.bridge.Gone
import com.facebook.react.bridge.Arguments.gone
import com.facebook.react.ReactPackageHelper
val name = BuildConfig.LIBRARY_PACKAGE_NAME`,
    'src/main/AndroidManifest.xml': '<manifest><uses-sdk android:minSdkVersion="16" /></manifest>',
    'src/ready.so': '',
    'Module.m':
      '#import <React/RCTLog.h>\n#if TARGET_OS_OSX\n#import <React/Mac.h>\n#else\n#import <React/Gone.h>\n#endif',
  };
  for (const [path, text] of Object.entries(files)) writeFileSync(join(library, path), text);
  assert.deepEqual(
    [...androidFaults(library), ...iosFaults(library)],
    [
      'uses jcenter()',
      'lacks gone.pro',
      'uses the compile or provided configuration',
      'compiles against SDK 30',
      'has no namespace',
      'sets an SDK version in its manifest',
      'uses BuildConfig without enabling it',
      'imports com.facebook.react.bridge.Gone',
      'imports com.facebook.react.bridge.Arguments.gone',
      'imports com.facebook.react.ReactPackageHelper',
      'ships ready.so, which may not suit 16 KB pages',
      'imports Gone.h',
    ],
  );
});

test('Gradle is given React Native’s own tool versions, which suit 16 KB pages, and a KSP that suits any Kotlin', () => {
  const ours = name => read('android/build.gradle').match(new RegExp(` ${name} = "?([\\d.]+)`))[1];
  const theirs = name =>
    read('node_modules/react-native/gradle/libs.versions.toml').match(new RegExp(`^${name} = "(.*)"`, 'm'))[1];
  const isAtLeast = (version, least) => version.localeCompare(least, 'en', { numeric: true }) >= 0;
  for (const name of ['minSdk', 'compileSdk', 'buildTools', 'kotlin'])
    assert.equal(ours(`${name}Version`), theirs(name));
  assert.equal(ours('ndkVersion'), theirs('ndkVersion'));
  assert.ok(isAtLeast(ours('ndkVersion'), '28'), 'The NDK aligns libraries to 16 KB from release 28');
  assert.ok(isAtLeast(theirs('agp'), '8.5.1'), 'The Android plugin aligns them in the APK from 8.5.1');
  assert.ok(isAtLeast(ours('kspVersion'), '2.3.0'), 'An older KSP is tied to one release of Kotlin');
});

test('lint refuses the typed-array methods that Hermes lacks', async () => {
  const code = 'export const changed = new Uint8Array(2).with(0, 1).toReversed().toSorted();\n';
  const [{ messages }] = await new ESLint({ cwd: join(APP, '..') }).lintText(code, { filePath: 'core/sample.js' });
  assert.deepEqual(
    messages.map(({ ruleId }) => ruleId),
    Array(3).fill('no-restricted-properties'),
  );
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
