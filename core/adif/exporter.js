import { NO_FILTER, searchLog } from '../log/search.js';
import { adifHeader, qsoToAdif } from './writer.js';

const RECORDS_PER_PART = 250;

/**
 * The text of an ADIF file of all real contacts, oldest first, in parts that are quick to make.
 * @param {import('../log/chunks.js').Chunks} chunks
 * @param {Parameters<typeof adifHeader>[0]} about
 */
export function* exportAdif(chunks, about) {
  yield adifHeader(about);
  const records = searchLog(chunks, NO_FILTER)
    .filter(record => !record.demo)
    .reverse();
  for (let at = 0; at < records.length; at += RECORDS_PER_PART) {
    yield records
      .slice(at, at + RECORDS_PER_PART)
      .map(qsoToAdif)
      .join('');
  }
}
