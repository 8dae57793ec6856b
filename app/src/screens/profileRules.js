import { isCallsign, normalizeCallsign } from 'hamdigi-core/callsign.js';
import { isLocator, normalizeLocator } from 'hamdigi-core/locator.js';

/** @param {string} text */
export const parseCallsign = text => (isCallsign(normalizeCallsign(text)) ? normalizeCallsign(text) : null);
/** @param {string} text */
export const parseLocator = text => (isLocator(normalizeLocator(text)) ? normalizeLocator(text) : null);
