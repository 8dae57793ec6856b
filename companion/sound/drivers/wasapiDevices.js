/** @import { ListedDevice, SoundDevice } from './types.js' */

/** The last brackets, which may hold one pair of their own. */
const CARD = /\(((?:[^()]|\([^()]*\))*)\)$/;

/**
 * Windows puts the card's name in brackets, and numbers cards that are alike: "Speakers (2- USB Audio CODEC)".
 * @param {SoundDevice} endpoint @param {string} defaultId @returns {ListedDevice}
 */
export const deviceOfEndpoint = ({ id, name }, defaultId) => ({
  id,
  name,
  card: CARD.exec(name)?.[1] ?? name,
  isDefault: id === defaultId,
});
