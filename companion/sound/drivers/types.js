/**
 * @typedef {object} SoundDevice As it is saved.
 * @property {string} id
 * @property {string} name
 *
 * @typedef {SoundDevice & { card: string, isDefault: boolean }} ListedDevice An input and an output of one radio have
 *   the same `card`. System sounds go to the default output.
 */

/**
 * @typedef {object} SoundInput
 * @property {() => Int16Array | null} read What has been recorded since the last call, at `BASE_RATE_HZ`. Null says
 *   that samples were lost, and that the recording goes on from now.
 * @property {() => void} close
 *
 * @typedef {object} SoundOutput
 * @property {number} capacityMs
 * @property {() => number} queuedMs What is written and not yet played. 0 once it has run dry.
 * @property {(samples: Int16Array) => void} write At `CARD_RATE_HZ`. Starts the device if need be.
 * @property {() => void} clear Drops what is queued.
 * @property {() => void} close
 */

/**
 * One system's way to its sound cards. No call waits for audio, and a device that has failed makes any but `close`
 * throw.
 * @typedef {object} SoundDriver
 * @property {() => { inputs: ListedDevice[], outputs: ListedDevice[] }} list
 * @property {(device: SoundDevice) => SoundInput} openInput
 * @property {(device: SoundDevice) => SoundOutput} openOutput
 */

export {};
