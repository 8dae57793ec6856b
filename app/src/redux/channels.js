import { buffers, eventChannel } from 'redux-saga';

/**
 * A channel that a saga can take from, fed by a subscription. It drops nothing, and closing it unsubscribes.
 * @template {{}} T
 * @param {(listener: (value: T) => void) => () => void} subscribe
 * @returns {import('redux-saga').EventChannel<T>}
 */
export const channelOf = subscribe => eventChannel(subscribe, buffers.expanding());
