import { amendSearch, searchInSteps } from 'hamdigi-core/log/search.js';
import { takeTurn } from 'hamdigi-core/steps.js';
import { startTransition, useLayoutEffect, useRef, useState } from 'react';

/**
 * @typedef {object} Found
 * @property {import('hamdigi-core/log/record.js').QsoRecord[]} records
 * @property {import('hamdigi-core/log/chunks.js').Chunks} chunks
 * @property {import('hamdigi-core/log/search.js').LogFilter} filter
 */

/**
 * Searches in turns, so that a long log holds up neither typing nor a transmission. Until a search is done, the one
 * before it stands. A null filter searches nothing.
 * @param {Found['chunks']} chunks @param {Found['filter'] | null} filter
 */
export function useSearch(chunks, filter) {
  const [found, setFound] = useState(/** @type {Found | null} */ (null));
  const last = useRef(found);
  useLayoutEffect(() => {
    if (!filter) return startTransition(() => setFound(null));
    const show = (/** @type {Found['records']} */ records) => setFound((last.current = { records, chunks, filter }));
    const amended = last.current?.filter === filter && amendSearch(last.current, chunks);
    if (amended) return show(amended);
    const steps = searchInSteps(chunks, filter);
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    const run = () => {
      const step = takeTurn(steps, Date.now);
      if (step.done) show(step.value);
      else timer = setTimeout(run, 0);
    };
    run();
    return () => clearTimeout(timer);
  }, [chunks, filter]);
  return found;
}
