// The build faults of a native library that can be found by reading it, against the installed React Native.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const APP = join(import.meta.dirname, '../../../app');
const REACT_NATIVE = join(APP, 'node_modules/react-native');

/** Tests, examples, other platforms and the old architecture are not compiled. */
const NOT_BUILT = /(^|\/)(node_modules|test|androidTest|__tests__|examples?|paper\w*|oldarch|macos|windows)\//i;
/** Classes that the build writes. */
const GENERATED = /^com\.facebook\.react\.(viewmanagers|R|PackageList|ReactNativeApplicationEntryPoint)\b/;

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(path => pattern.test(path) && !NOT_BUILT.test(path))
    .map(path => join(folder, path));
const readCode = path => readFileSync(path, 'utf8').replace(/^\s*\/\*[^]*?\*\/|^\s*\/\/.*/gm, '');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

const appGradle = readCode(join(APP, 'android/build.gradle'));
const [, minCompileSdk] = readCode(join(REACT_NATIVE, 'ReactAndroid/build.gradle.kts')).match(/minCompileSdk = (\d+)/);
const reactHeaders = new Set(filesIn(REACT_NATIVE, /\.h$/).map(path => basename(path)));

/** By full name, the source of each thing that React Native declares at the top of a file, and whether it is internal. */
const reactDeclarations = new Map();
for (const code of filesIn(join(REACT_NATIVE, 'ReactAndroid/src/main/java'), /\.(java|kt)$/).map(readCode)) {
  const [, inPackage] = code.match(/^package ([\w.]+)/m);
  const declaration =
    /^((?:[\w@]+ )*)(?:class|interface|object|enum|typealias|fun|val|@interface) (?:<.*?> )?(?:\S+\.)?(\w+)/gm;
  for (const [, modifiers, name] of code.matchAll(declaration)) {
    if (modifiers.includes('private')) continue;
    reactDeclarations.set(`${inPackage}.${name}`, { code, isInternal: modifiers.includes('internal') });
  }
}

/** Java can see what Kotlin calls internal. */
function reactNativeHas(name, isKotlin) {
  const parts = name.replace('.Companion', '').split('.');
  return parts.some((_, index) => {
    const found = reactDeclarations.get(parts.slice(0, index + 1).join('.'));
    return found && !(isKotlin && found.isInternal) && parts.slice(index + 1).every(part => found.code.includes(part));
  });
}

/** What Gradle 9 or version 9 of its Android plugin no longer has. */
const REMOVED = ['jcenter()', 'proguard-android.txt', 'dexOptions', 'project.exec', 'project.convention'];

function* gradleFaults(gradle, folder) {
  for (const gone of REMOVED) if (gradle.includes(gone)) yield `uses ${gone}`;
  for (const file of captures(gradle, /consumerProguardFiles\W+([\w./-]+)/g)) {
    if (!existsSync(join(folder, file))) yield `lacks ${file}`;
  }
  if (/^\s*(compile|provided)[ (]["']/m.test(gradle)) yield 'uses the compile or provided configuration';

  const [, setting = ''] = gradle.match(/^\s*compileSdk(?:Version)?\b(.*)/m) ?? [];
  const isTheApps = captures(setting, /["'](\w+)["']/g).some(name => appGradle.includes(` ${name} = `));
  const [ownSdk] = setting.match(/\b\d+\b/) ?? [];
  if (!isTheApps && Number(ownSdk) < Number(minCompileSdk)) yield `compiles against SDK ${ownSdk}`;
}

/** React Native's Gradle plugin takes a missing namespace from the manifest. */
function* manifestFaults(gradle, folder) {
  const [, manifest = 'src/main/AndroidManifest.xml'] = gradle.match(/manifest\.srcFile\W+([\w/.]+)/) ?? [];
  const [, namespace] = gradle.match(/^\s*namespace\b[ =(]*["']([\w.]+)/m) ?? [];
  const xml = existsSync(join(folder, manifest)) ? readFileSync(join(folder, manifest), 'utf8') : '';
  const [, inManifest] = xml.match(/\spackage="([\w.]+)"/) ?? [];
  if (!namespace && !inManifest) yield 'has no namespace';
  if (namespace && inManifest && namespace !== inManifest) yield 'has a manifest package that is not its namespace';
  if (/<uses-sdk[^>]*android:\w+SdkVersion/.test(xml)) yield 'sets an SDK version in its manifest';
}

function* sourceFaults(gradle, path) {
  const code = readCode(path);
  const hasBuildConfig = /buildConfig[ =]+true|(plugin: *|id[ (])["']com\.facebook\.react["']/.test(gradle);
  if (/(?<![\w.])BuildConfig\./.test(code) && !hasBuildConfig) yield 'uses BuildConfig without enabling it';
  for (const name of captures(code, /^import (?:static )?(com\.facebook\.react\.[\w.]*\w)(?![\w.])/gm)) {
    if (!GENERATED.test(name) && !reactNativeHas(name, path.endsWith('.kt'))) yield `imports ${name}`;
  }
}

/** @param {string} folder The one with the library's Gradle file. */
export function androidFaults(folder) {
  const gradle = readdirSync(folder)
    .filter(file => /^build\.gradle(\.kts)?$/.test(file))
    .map(file => readCode(join(folder, file)))
    .join('\n');
  return [
    ...gradleFaults(gradle, folder),
    ...manifestFaults(gradle, folder),
    ...filesIn(join(folder, 'src'), /\.(java|kt)$/).flatMap(path => [...sourceFaults(gradle, path)]),
    ...filesIn(folder, /\.(so|aar)$/).map(path => `ships ${basename(path)}, which may not suit 16 KB pages`),
  ];
}

const ON_IOS = { TARGET_OS_OSX: false, TARGET_OS_IOS: true, TARGET_OS_IPHONE: true, RCT_NEW_ARCH_ENABLED: true };

/** Whether iOS takes a preprocessor branch. Undefined where it may. */
function isTaken(directive, condition) {
  const [, negation, name] = condition.match(/^\s*(!?)(\w+)\s*(\/\/.*)?$/) ?? [];
  const [, header] = condition.match(/^\s*__has_include\(<React\/(\w+\.h)>\)\s*$/) ?? [];
  if (header) return reactHeaders.has(header);
  return name in ON_IOS ? ON_IOS[name] !== (negation === '!' || directive === 'ifndef') : undefined;
}

function* reactImports(code) {
  const branches = [];
  for (const [, directive, rest] of code.matchAll(/^\s*#\s*(\w+)(.*)/gm)) {
    const [, header] = rest.match(/^ <React(?:Common)?\/(\w+\.h)>/) ?? [];
    if (directive.startsWith('if')) branches.push(isTaken(directive, rest));
    else if (directive === 'else' && branches.at(-1) !== undefined) branches.push(!branches.pop());
    else if (directive === 'endif') branches.pop();
    else if (header && !branches.includes(false)) yield header;
  }
}

/** @param {string} folder The library's root. */
export const iosFaults = folder =>
  filesIn(folder, /\.(h|m|mm)$/)
    .flatMap(path => [...reactImports(readCode(path))])
    .filter(header => !reactHeaders.has(header))
    .map(header => `imports ${header}`);
