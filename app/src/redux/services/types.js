/**
 * Everything that the app asks of the device. A phone, the desktop version and the tests each supply one `Services`.
 *
 * Conventions:
 * - An `open` returns its handle at once, before anything is connected, so a cancelled saga cannot orphan it.
 *   No callback runs during `open`, nor after `close()`. Closing twice, and sending after the end, do nothing.
 * - `onClose` runs at most once, when the other side or a failure ends the thing.
 * - Failures are `ServiceError`s (serviceError.js), whose `code` is one of `ServiceErrorCode`.
 * - A `subscribe` reports changes only, and returns the function that unsubscribes.
 *
 * @typedef {'addressInUse'|'refused'|'unreachable'|'unknownHost'|'timeout'|'certificate'|'permissionDenied'
 *   |'notFound'|'storageFull'|'unsupported'|'failed'} ServiceErrorCode
 * @typedef {import('./serviceError').ServiceError} ServiceError
 * @typedef {{host: string, port: number}} Address
 * @typedef {{close: () => void}} Closable
 */

/**
 * @typedef {object} UdpOptions
 * @property {number} [port] Local port on every IPv4 interface. Left out, any free port.
 * @property {() => void} [onOpen]
 * @property {(bytes: Uint8Array, from: Address) => void} onMessage
 * @property {(error: ServiceError) => void} [onClose]
 *
 * @typedef {object} UdpSocket
 * @property {(bytes: Uint8Array, to: Address) => Promise<ServiceError | null>} send Takes a name or an IPv4 address,
 *   and waits for the port to be bound. Never rejects or hangs, so it can be left unawaited: it resolves with the failure.
 * @property {() => void} close What was sent before is still delivered to the network.
 */

/**
 * A TCP connection or a serial port. Bytes written before `onOpen` wait for it.
 * @typedef {{write: (bytes: Uint8Array) => void, close: () => void}} ByteStream
 *
 * @typedef {object} StreamHandlers
 * @property {() => void} [onOpen]
 * @property {(bytes: Uint8Array) => void} onData
 * @property {(error: ServiceError | null) => void} onClose Null when the other side closed in good order.
 */

/**
 * HTTP and WebSocket to the relay, with the system's certificate checks.
 * @typedef {{url: string, method?: string, headers?: Record<string, string>, body?: string, timeoutMs?: number}} HttpRequest
 *
 * @typedef {object} WebSocketOptions
 * @property {string} url
 * @property {Record<string, string>} [headers]
 * @property {() => void} [onOpen]
 * @property {(data: Uint8Array | string) => void} onMessage
 * @property {(end: {code: number, reason: string, error: ServiceError | null}) => void} onClose A phone cannot see the
 *   HTTP status of a refused upgrade, so a server gives its reasons as close codes.
 *
 * @typedef {object} RelayTransport
 * @property {(request: HttpRequest) => Promise<{status: number, text: string}>} request Rejects only without a reply.
 *   A redirect comes back as its status, and no body is sent to its target.
 * @property {(options: WebSocketOptions) => Closable & {send: (data: Uint8Array | string) => void}} openSocket
 *   Anything sent before `onOpen` is dropped.
 */

/**
 * Each write is atomic and has reached the disk when it resolves. Calls take effect in the order made.
 * Keep a value under 1 MB: Android cannot read back a row of 2 MB.
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} get
 * @property {(key: string, value: string) => Promise<void>} set
 * @property {(key: string) => Promise<void>} remove
 * @property {() => Promise<string[]>} keys
 * @property {() => Promise<void>} clear
 *
 * @typedef {Pick<Storage, 'get' | 'set' | 'remove' | 'clear'>} Secrets The keychain.
 */

/**
 * These timers keep running in a hidden browser tab, where `setTimeout` and redux-saga's `delay` slow to once a second.
 * @typedef {object} Time
 * @property {() => number} now The device's wall clock in Unix ms, without the NTP offset. It can step.
 * @property {() => number} monotonicMs Never steps, but may stand still while a phone sleeps.
 * @property {(ms: number, callback: () => void) => () => void} after Returns the function that cancels it.
 * @property {(ms: number, callback: () => void) => () => void} every Likewise. Missed beats are not made up for.
 * @property {(ms: number) => Promise<true>} sleep For `yield call(time.sleep, ms)`; cancelling the saga ends the timer.
 */

/**
 * @template T
 * @typedef {{current: () => T, subscribe: (listener: (value: T) => void) => () => void}} Watched
 */

/**
 * @typedef {object} NetworkState
 * @property {boolean} online Joined to some network. Nothing is sent to find out whether it reaches the internet.
 * @property {string | null} localIp The IPv4 address on Wi-Fi, Ethernet or the phone's own hotspot.
 * @property {string[]} [otherIps] Where there are several such addresses, the rest.
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} Permission
 *
 * @typedef {object} Microphone
 * @property {() => Promise<Permission>} permission Never prompts.
 * @property {() => Promise<Permission>} requestPermission
 * @property {(options: {rateHz: number, onSamples: (samples: Int16Array) => void,
 *   onClose?: (error: ServiceError) => void}) => Closable} open Mono, in chunks of some tens of ms.
 *
 * @typedef {object} Speaker
 * @property {() => Closable & {play: (chunk: {samples: Int16Array, rateHz: number}) => void, hush: () => void}} open
 *   Plays chunks one after another through a short jitter buffer, and drops a backlog. `hush` drops what is queued.
 *
 * @typedef {{id: string, vendorId: number, productId: number, portIndex: number, portCount: number}} UsbDevice
 *   One port of a device. `id` stays the same after replugging.
 *
 * @typedef {object} UsbSerial
 * @property {boolean} supported True on Android only.
 * @property {() => Promise<UsbDevice[]>} list
 * @property {(options: StreamHandlers & {deviceId: string, baudRate: number, stopBits?: 1 | 2, dtr?: boolean}) => ByteStream} open
 *   Asks for the device permission. Ends with 'permissionDenied', 'notFound', or 'unsupported' for an unknown chip.
 */

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} sizeBytes Known before anything is read.
 * @property {(offsetBytes: number, lengthBytes: number) => Promise<Uint8Array>} read Shorter at the end of the file.
 *   A phone spends about 20 ms of the JS thread on 64 kB.
 * @property {() => void} close
 *
 * @typedef {object} Files
 * @property {(file: {name: string, mimeType: string, parts: Iterable<string> | AsyncIterable<string>}) => Promise<boolean>} share
 *   Writes the parts as UTF-8 and opens the share sheet, or downloads the file. False if the sheet was dismissed.
 * @property {() => Promise<PickedFile | null>} pick Null when the user cancels.
 * @property {() => Promise<void>} clear Removes the app's own copy of what was last shared.
 */

/**
 * @typedef {{title: string, text: string, stopLabel: string, haltLabel: string, channelName: string}} BackgroundNotice
 *
 * @typedef {object} Background
 * @property {boolean} keepsRunning False on iOS, which suspends an app that leaves the screen.
 * @property {(notice: BackgroundNotice, onAction: (action: 'stop' | 'halt') => void) => Closable & {
 *   update: (notice: BackgroundNotice) => void}} open Android's foreground service with its wake and Wi-Fi locks.
 */

/**
 * What `hamdigi desktop` was started with. Empty on a phone. An address here wins over the user's setting.
 * @typedef {object} Launch
 * @property {Address} [ntp]
 * @property {Address} [cluster]
 * @property {Address} [pskReporter]
 * @property {{lanPort: number}} [receive] A simulated band is being sent to this UDP port: start LAN receive on it.
 */

/**
 * @typedef {object} Services
 * @property {{open: (options: UdpOptions) => UdpSocket}} udp
 * @property {{open: (options: Address & StreamHandlers & {lastWords?: string}) => ByteStream}} tcp No Nagle delay.
 *   The desktop host sends `lastWords` if the tab goes with the connection open. A phone has nobody to do that.
 * @property {RelayTransport} relay
 * @property {Storage} storage
 * @property {Secrets} secrets
 * @property {import('hamdigi-core/receiver/engine.js').OpenEngine} openEngine
 * @property {Time} time
 * @property {Watched<NetworkState>} network
 * @property {Watched<'active' | 'background'>} appState 'background' includes iOS's inactive state and a hidden tab.
 * @property {Microphone} microphone
 * @property {Speaker} speaker
 * @property {UsbSerial} usbSerial
 * @property {Files} files
 * @property {{tick: () => void, alert: () => void}} haptics `tick` for keying, `alert` for being called.
 * @property {{set: (on: boolean) => void}} keepAwake Keeps the screen on.
 * @property {{supported: boolean, lock: (to: 'auto' | 'portrait' | 'landscape') => void}} orientation
 * @property {Background} background
 * @property {() => string[]} languages The device's BCP 47 tags, most preferred first.
 * @property {{openUrl: (url: string) => Promise<void>, openSettings: (() => Promise<void>) | null}} links
 *   `openSettings` is null on the desktop, where a page cannot open the browser's settings.
 * @property {Launch} launch
 */

/** How long `relay.request` waits, unless told otherwise. */
export const HTTP_TIMEOUT_MS = 10_000;
