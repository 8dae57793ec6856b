/** @import { ModeName } from '../modes.js' */

/** @typedef {'owner' | 'full' | 'listen'} Role */
/** @typedef {'digital' | 'tune' | 'voice' | 'cat'} TxKind `cat` is a plain `T 1`. */
/** @typedef {{ address: string, port: number }} Address */
/** @typedef {import('../receiver/receiver.js').AudioChunk} AudioChunk */

/**
 * @typedef {object} DigitalSignal
 * @property {ModeName} mode
 * @property {Uint8Array} tones
 * @property {number} offsetHz
 * @property {number} gain 0 to 1 of full scale.
 * @property {number} startMs When the waveform's first sample is due. What is already past is left out.
 */

/**
 * What the app asks to have sent.
 * @typedef {({ kind: 'digital' } & DigitalSignal)
 *   | { kind: 'tune', offsetHz: number, gain: number }
 *   | { kind: 'voice', gain: number }} TxRequest
 */

/**
 * Why a transmission did not happen or did not run its course.
 * @typedef {'listenOnly' | 'rigHeld' | 'takenOver' | 'tooLate' | 'badRequest' | 'leaseExpired' | 'radioLost'
 *   | 'keyFailed' | 'unkeyFailed' | 'soundCard' | 'stationClosed' | 'linkLost'} TxFailure
 */

/** @typedef {'done' | 'halted' | 'timeLimit' | TxFailure} TxEnding */

/**
 * - `silent`: nothing arrives any more.
 * - `audioStopped`: the companion is there, but its sound card gives nothing.
 * - `noAnswer`: we hear the station, and it does not hear us.
 * - `compressed`: Decolink is set to a compressed profile; the user must choose PCM there.
 * - `version`: the companion speaks another version of the link.
 * @typedef {'silent' | 'audioStopped' | 'noAnswer' | 'compressed' | 'version'} LinkLoss
 */

/**
 * @typedef {object} Source
 * @property {'companion' | 'decolink'} kind
 * @property {boolean} live False for a simulated or replayed band.
 * @property {boolean} hasRadio The station keys the radio under a lease, and `cat()` reaches it. Otherwise the app keys.
 * @property {string} call The station's callsign, or empty.
 * @property {string} grid The antenna's locator, or empty.
 * @property {string | null} address On a LAN.
 */

/** @typedef {{ online: boolean, dialHz: number | null, mode: string, onAir: boolean }} RigReading */
/** @typedef {{ call: string, isMe: boolean }} Holder */

/**
 * @typedef {object} LinkStats
 * @property {number | null} delayMs The round trip. Decolink answers no pings.
 * @property {number} lossPercent Audio packets of the last half minute that stayed lost.
 * @property {number} bytesIn
 * @property {number} bytesOut
 * @property {number} junk Packets that were malformed or came from another source.
 */

/**
 * Each `txId` ends in exactly one `ptt` with `on: false`, or one `txFailed`. With `hasRadio`, `ptt` is what the radio
 * confirmed. Without it, `ptt` says when the app must key and unkey by its own CAT. A second `source` means that another
 * program, or another run of it, has taken the place of the first.
 * @typedef {{ type: 'audio', chunk: AudioChunk }
 *   | { type: 'source', source: Source }
 *   | { type: 'rig', rig: RigReading }
 *   | { type: 'holder', holder: Holder | null }
 *   | { type: 'ptt', txId: number, on: true }
 *   | { type: 'ptt', txId: number, on: false, reason: 'done' | 'halted' | 'timeLimit' }
 *   | { type: 'txFailed', txId: number, code: TxFailure }
 *   | { type: 'stats', stats: LinkStats }
 *   | { type: 'lost', code: LinkLoss }} LinkEvent
 */

/** @typedef {{ id: string | number, role: Role, call: string }} PeerIdentity */

/**
 * Where a station's transmit audio goes: a sound card or a simulated band. Times are on the station's clock.
 * @typedef {object} Output
 * @property {() => boolean} isReady
 * @property {(signal: DigitalSignal) => void} playTones
 * @property {(tone: { offsetHz: number, gain: number, startMs: number }) => void} playCarrier Sounds until `stop`.
 * @property {(voice: { samples: Int16Array, firstSample: number, rateHz: number, gain: number }) => void} playVoice
 * @property {() => void} stop Also drops what is waiting.
 */

export {};
