// The patched Java of the two socket libraries, compiled and run on a desktop JVM. It needs a JDK, and no Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

const LIBRARIES = ['react-native-udp', 'react-native-tcp-socket'].map(name =>
  join(import.meta.dirname, '../../app/node_modules', name, 'android/src/main/java'),
);
const BRIDGE = 'com.facebook.react.bridge';
const EMITTER = 'com.facebook.react.modules.core.DeviceEventManagerModule.RCTDeviceEventEmitter';

/** Stand-ins of our own for just what that Java calls. `_` is the class's name. */
const STAND_INS = {
  'android.content.Context': `class _ { public static String WIFI_SERVICE;
    public _ getApplicationContext() { return this; } public Object getSystemService(String n) { return null; } }`,
  'android.net.Network': 'interface _ { void bindSocket(java.net.Socket s); }',
  'android.net.wifi.WifiManager': `interface _ { MulticastLock createMulticastLock(String tag);
    interface MulticastLock { boolean isHeld(); void acquire(); void release(); void setReferenceCounted(boolean b); } }`,
  'android.util.Base64': `class _ { public static int NO_WRAP;
    public static byte[] decode(String s, int f) { return java.util.Base64.getDecoder().decode(s); }
    public static String encodeToString(byte[] b, int f) { return encodeToString(b, 0, b.length, f); }
    public static String encodeToString(byte[] b, int at, int n, int f) {
      return java.util.Base64.getEncoder().encodeToString(java.util.Arrays.copyOfRange(b, at, at + n)); } }`,
  'android.util.Log': 'class _ { public static void e(Object... parts) {} }',
  'android.util.SparseArray': `class _<T> extends java.util.TreeMap<Integer, T> {
    public int keyAt(int i) { return (int) keySet().toArray()[i]; } public T valueAt(int i) { return get(keyAt(i)); } }`,
  'com.facebook.common.logging.FLog': 'class _ extends android.util.Log {}',
  [`${BRIDGE}.Arguments`]: 'class _ { public static WritableMap createMap() { return new WritableMap(); } }',
  [`${BRIDGE}.Callback`]: 'interface _ { void invoke(Object... args); }',
  [`${BRIDGE}.ReactContext`]: `class _ extends android.content.Context { Object emitter;
    public <T> T getJSModule(Class<T> c) { return c.cast(emitter); } public void handleException(Exception e) {} }`,
  [`${BRIDGE}.ReactApplicationContext`]: `class _ extends ReactContext { public _(${EMITTER} e) { emitter = e; } }`,
  [`${BRIDGE}.ReactContextBaseJavaModule`]: `abstract class _ { ReactApplicationContext context;
    public _(ReactApplicationContext c) { context = c; } public abstract String getName();
    public ReactApplicationContext getReactApplicationContext() { return context; }
    public void onCatalystInstanceDestroy() {} }`,
  [`${BRIDGE}.ReactMethod`]: '@interface _ {}',
  [`${BRIDGE}.ReadableArray`]: 'interface _ { int size(); String getString(int i); }',
  [`${BRIDGE}.ReadableMap`]: `class _ extends java.util.HashMap<String, Object> {
    public boolean hasKey(String k) { return containsKey(k); } public String getString(String k) { return null; }
    public int getInt(String k) { return 0; } public boolean getBoolean(String k) { return false; }
    public ReadableArray getArray(String k) { return null; } }`,
  [`${BRIDGE}.WritableMap`]: `class _ extends ReadableMap { ${['String', 'Int', 'Boolean', 'Map']
    .map(kind => `public void put${kind}(String k, Object v) { put(k, v); }`)
    .join('')} }`,
  'com.facebook.react.modules.core.DeviceEventManagerModule':
    'class _ { public interface RCTDeviceEventEmitter { void emit(String name, Object body); } }',
  'com.asterinet.react.tcpsocket.SSLCertificateHelper': `class _ { static <T> T createBlindSocketFactory() { return null; }
    static <T> T createCustomTrustedSocketFactory(Object... a) { return null; }
    static <T> T getCertificateInfo(Object... a) { return null; } }`,
  'com.asterinet.react.tcpsocket.TcpSocketModule': 'class _ { static String TAG; }',
  'com.asterinet.react.tcpsocket.TcpSocketServer': `interface _ { java.net.ServerSocket getServerSocket(); }`,
  'javax.annotation.Nonnull': '@interface _ {}',
  'javax.annotation.Nullable': '@interface _ {}',
};

const out = mkdtempSync(join(tmpdir(), 'hamdigi-java-'));
const run = async (command, ...args) => (await promisify(execFile)(command, args, { cwd: out })).stdout;
const check = name =>
  run('java', '-cp', 'classes', '-Djdk.net.hosts.file=hosts', 'com.asterinet.react.tcpsocket.Sockets', name);

after(() => rmSync(out, { recursive: true }));
before(async () => {
  for (const [name, body] of Object.entries(STAND_INS)) {
    const [, inPackage, className] = name.match(/(.*)\.(\w+)/);
    const path = join(out, `${name.replaceAll('.', '/')}.java`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, `package ${inPackage}; public ${body.replace(/\b_\b/g, className)}`);
  }
  const checks = join(import.meta.dirname, 'phone-builds/Sockets.java');
  await run('javac', '-d', 'classes', '-sourcepath', ['.', ...LIBRARIES].join(':'), checks);
  await run('mkfifo', 'hosts');
});

test('a TCP connection that is reset says so', async () => assert.match(await check('tcpReset'), /reset/));

test('a closed TCP connection leaves no thread', async () => assert.equal(await check('tcpThreadsLeft'), '0'));

test('the app chooses a TCP socket’s network before it connects', async () =>
  assert.equal(await check('tcpRouting'), '[127.0.0.1 connected=false]'));

test('datagrams go and come in order while two name look-ups hang', async () =>
  assert.equal(await check('udpInOrderDuringLookUps'), '100'));

test('the app chooses a UDP socket’s network once, and again after a failed send', async () =>
  assert.equal(await check('udpRouting'), '[route, sent, sent, failed, route, sent]'));
