import { createContext } from 'react';

/**
 * Off the screen, Android queues every change of a view and every message to a page, and carries them all out in the
 * first frame after the return. So the four things that drive views stand still meanwhile: the store and `live` (App.js),
 * `useNow` and `PageHost`. It is a handle and not a boolean, so that leaving the screen renders nothing either.
 * @typedef {{ current: () => boolean, subscribe: (listener: (isOnScreen: boolean) => void) => () => void }} OnScreen
 */

/** A browser needs none of this, and a hidden tab must still know of an unsaved contact when it is closed. */
export const OnScreenContext = createContext(
  /** @type {OnScreen} */ ({ current: () => true, subscribe: () => () => {} }),
);
