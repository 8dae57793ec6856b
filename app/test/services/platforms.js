import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import WebSocket from 'ws';
import { startDesktopHost } from '../../../test/support/desktopHost';
import { fileModules, permissionModules, smallModules, storeModules, usbModule } from './nativeDevice';
import { tcpModule, udpModule, webSocketModule } from './nativeSockets';

const SERVICES = '../../src/redux/services';
const makeFolder = () => mkdtemp(join(tmpdir(), 'hamdigi services-'));

/** The phone's services, over the libraries' own JavaScript. Only the native modules are stand-ins. */
export async function startPhone() {
  const folder = await makeFolder();
  jest.resetModules();
  const { AppState, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const os = Platform.OS;
  Object.defineProperty(Platform, 'Version', { value: os === 'android' ? 37 : '27.0' });

  const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);
  const device = {
    emit,
    cacheFolder: folder,
    allows: true,
    granted: new Set(),
    prompts: [],
    calls: [],
    crashes: [],
    usb: [],
    network: { type: 'wifi', isConnected: true, details: {} },
    addresses: ['192.0.2.10'],
    setAppState(state) {
      AppState.currentState = state;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    },
  };
  AppState.currentState = 'active';
  Object.assign(
    NativeModules,
    storeModules(),
    fileModules(device, folder),
    permissionModules(device),
    smallModules(device),
    {
      UdpSockets: udpModule(os, emit, device),
      TcpSockets: tcpModule(os, emit, device.crashes),
      WebSocketModule: webSocketModule(os, emit),
      UsbSerialportForAndroid: os === 'android' ? usbModule(device) : undefined,
    },
  );
  globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;

  return {
    services: require(SERVICES).createServices(),
    device,
    async stop() {
      device.setAppState('background');
      await rm(folder, { recursive: true });
      expect(device.crashes).toEqual([]);
    },
  };
}

/** What the desktop version borrows from a real `hamdigi desktop`. The browser's own services are tested in Chromium. */
export async function startDesktop() {
  const dataDir = await makeFolder();
  const root = join(__dirname, '../../..');
  const host = await startDesktopHost({ root, dataDir, env: { HAMDIGI_WEB_DIR: join(root, 'app/web') } });
  globalThis.location = new URL(host.url);
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url, { origin: new URL(host.url).origin });
    }
  };
  const bridge = await require(`${SERVICES}/bridge.web`).connectBridge(() => {});
  return {
    services: require(`${SERVICES}/lent.web`).borrowServices(bridge),
    async stop() {
      await host.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
