// Stand-ins for the native halves of the other phone libraries. `device` is what a test sets and looks at.
import * as fs from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const listenerStubs = { addListener() {}, removeListeners() {} };
const refuse = (code, message = code) => Promise.reject(Object.assign(new Error(message), { code }));

/** The native stores run calls side by side; here each one is quicker than the one before, to bring that out. */
function createRace() {
  let delayMs = 0;
  return work => new Promise(resolve => setTimeout(() => resolve(work()), (delayMs = (delayMs + 6) % 9)));
}

export function storeModules() {
  const values = new Map();
  const passwords = new Map();
  const race = createRace();
  return {
    RNAsyncStorage: {
      getValues: (_, keys) =>
        race(() => keys.filter(key => values.has(key)).map(key => ({ key, value: values.get(key) }))),
      setValues: (_, entries) => race(() => entries.forEach(({ key, value }) => values.set(key, value))),
      removeValues: (_, keys) => race(() => keys.forEach(key => values.delete(key))),
      getKeys: () => race(() => [...values.keys()]),
      clearStorage: () => race(() => values.clear()),
    },
    RNKeychainManager: {
      setGenericPasswordForOptions: ({ service }, username, password) =>
        race(() => passwords.set(service, { service, username, password }) && { service }),
      getGenericPasswordForOptions: ({ service }) => race(() => passwords.get(service) ?? false),
      resetGenericPasswordForOptions: ({ service }) => race(() => passwords.delete(service)),
      getAllGenericPasswordServices: () => race(() => [...passwords.keys()]),
    },
  };
}

export function fileModules(device, folder) {
  return {
    RNFSManager: {
      ...listenerStubs,
      RNFSCachesDirectoryPath: folder,
      mkdir: path => fs.mkdir(path, { recursive: true }),
      exists: path =>
        fs.access(path).then(
          () => true,
          () => false,
        ),
      unlink: path => fs.rm(path, { recursive: true }),
      writeFile: (path, data) => fs.writeFile(path, data, 'base64'),
      appendFile: (path, data) => fs.appendFile(path, data, 'base64'),
      stat: async path => ({ size: (await fs.stat(path)).size, ctime: 0, mtime: 0 }),
      async read(path, length, position) {
        const bytes = (await fs.readFile(path)).subarray(position, position + length);
        return bytes.length ? bytes.toString('base64') : refuse('EUNSPECIFIED', 'length=-1');
      },
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      async open({ url, urls = [url], type }) {
        const path = fileURLToPath(urls[0]);
        device.shared = { name: basename(path), mimeType: type, text: await fs.readFile(path, 'utf8') };
        return { success: false, message: '' }; // The user dismisses the sheet.
      },
    },
    RNDocumentPicker: {
      pick: async () =>
        device.toPick
          ? [{ uri: 'content://documents/7', name: device.toPick.name, size: device.toPick.size ?? null, type: null }]
          : refuse('OPERATION_CANCELED'),
      async keepLocalCopy({ files: [{ uri, fileName }] }) {
        device.copyPath = join(folder, fileName);
        await fs.writeFile(device.copyPath, device.toPick.bytes);
        return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(device.copyPath).href }];
      },
    },
  };
}

export function permissionModules(device) {
  let isPrompting = false;
  /** Android refuses a request at once while another prompt is showing. */
  async function prompt(permission) {
    if (isPrompting) return false;
    isPrompting = true;
    device.prompts.push(permission);
    await new Promise(resolve => setTimeout(resolve, 10));
    isPrompting = false;
    if (device.allows) device.granted.add(permission);
    return device.allows;
  }
  const request = async permission => ((await prompt(permission)) ? 'granted' : 'denied');
  return {
    PermissionsAndroid: { checkPermission: async name => device.granted.has(name), requestPermission: request },
    RNPermissions: {
      check: async name => (device.granted.has(name) ? 'granted' : 'denied'),
      request,
      openSettings: async () => void device.calls.push('openSettings'),
    },
    NotifeeApiModule: {
      ...listenerStubs,
      getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
      requestPermission: async () => ({ authorizationStatus: Number(await prompt('notifications')) }),
      createChannel: async () => {},
      displayNotification: async notification => void (device.notification = notification),
      stopForegroundService: async () => void (device.notification = null),
    },
  };
}

export function usbModule(device) {
  const find = id => device.usb.find(({ deviceId }) => deviceId === id);
  return {
    ...listenerStubs,
    getConstants: () => ({
      CODE_DEVICE_NOT_FOND: 'device_not_found',
      CODE_DRIVER_NOT_FOND: 'driver_not_found',
      CODE_PERMISSION_DENIED: 'permission_denied',
    }),
    list: async () => device.usb.map(({ deviceId, vendorId, productId }) => ({ deviceId, vendorId, productId })),
    async tryRequestPermission(id) {
      find(id).isAllowed = device.allows;
      return 0;
    },
    hasPermission: async id => find(id).isAllowed,
    open: async (id, ...settings) => (find(id).noDriver ? refuse('driver_not_found') : (find(id).settings = settings)),
    send: async (id, hex) => (find(id) ? (find(id).written = (find(id).written ?? '') + hex) : refuse('send_failed')),
    close: async id => void (find(id) && (find(id).settings = null)),
  };
}

export function smallModules(device) {
  const record =
    name =>
    (...args) =>
      void device.calls.push([name, ...args.filter(arg => typeof arg !== 'object')].join(' '));
  return {
    RNCNetInfo: { ...listenerStubs, configure() {}, getCurrentState: async () => device.network },
    LocalNetwork: { addresses: async () => device.addresses },
    RNLiveAudioStream: {
      ...listenerStubs,
      init: options => (device.microphoneOptions = options),
      start: () => (device.isRecording = true),
      stop: () => (device.isRecording = false),
    },
    RNLocalize: { getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'zh-Hant-TW' }] },
    RNHapticFeedback: { trigger: record('haptic') },
    ReactNativeKCKeepAwake: { activate: record('screen on'), deactivate: record('screen free') },
    OrientationDirector: { lockTo: record('lock'), unlock: record('unlock') },
    HeadlessJsTaskSupport: { notifyTaskFinished: record('task ended') },
    ReceiveLocks: { acquire: () => (device.isLocked = true), release: () => (device.isLocked = false) },
  };
}
