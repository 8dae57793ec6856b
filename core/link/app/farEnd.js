/** @import { ModeName } from '../../modes.js' */
/** @import { OutgoingPacket, Packet } from '../packets.js' */
/** @import { LinkEvent, TxRequest } from '../types.js' */

/**
 * What the client needs from either kind of program at the station.
 * @typedef {object} FarEnd
 * @property {number | null} nonce Null for Decolink.
 * @property {() => boolean} isReady
 * @property {() => boolean} isUnanswered
 * @property {() => number | null} delayMs
 * @property {(packet: Packet) => void} receive
 * @property {() => void} tick
 * @property {(txId: number, request: TxRequest) => void} start
 * @property {(samples: Int16Array) => void} pushVoice
 * @property {(how: 'halt' | 'drain') => void} stop
 * @property {() => void} abandon Ends every transmission with `linkLost`.
 * @property {(sequence: number, text: string) => void} sendCat
 * @property {() => void} [modeChanged]
 * @property {() => void} [takeOver]
 * @property {() => void} [release]
 */

/**
 * What the client lends it.
 * @typedef {object} FarEndContext
 * @property {() => number} now
 * @property {() => number} monotonic
 * @property {number} session
 * @property {boolean} lean
 * @property {() => ModeName} mode
 * @property {() => string | null} address
 * @property {(packet: OutgoingPacket) => void} send
 * @property {(event: LinkEvent) => void} emit
 * @property {(event: LinkEvent) => void} emitOnChange
 * @property {() => void} countJunk
 * @property {ReturnType<typeof import('./gapTracker.js').createGapTracker>} gaps
 * @property {ReturnType<typeof import('./catRequests.js').createCatRequests>} cat
 */

export {};
