import { toBase64 } from './bytes';
import { createGate } from './gate';
import { createWatched } from './watched';

/** Sound is played by a page (components/SpeakerPage.js), which the entry point shows while `isOpen` is true. */
export function createSpeaker() {
  const isOpen = createWatched(false);
  let openCount = 0;
  /** @type {((message: object) => void) | null} */
  let post = null;
  return {
    isOpen,
    /** @param {{post: (message: object) => void} | null} page */
    attach(page) {
      post = page && page.post;
    },
    /** @type {import('./types').Speaker['open']} */
    open() {
      const gate = createGate(() => isOpen.set(--openCount > 0));
      isOpen.set(++openCount > 0);
      return {
        play: gate.pass(({ samples, rateHz }) => post?.({ pcm: toBase64(samples), rateHz })),
        hush: gate.pass(() => post?.({})),
        close: gate.close,
      };
    },
  };
}
