import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { previewOf } from '../../core/adif/codePages.js';
import { exported, imported } from '../../core/adif/fixtures/transfer.js';
import { lookupDxcc } from '../../core/dxcc/lookup.js';
import { decodeChunk, encodeChunk } from '../../core/log/chunks.js';
import { applyDraft, toDraft } from '../../core/log/draft.js';
import { groupBySquare, NO_FILTER, searchLog } from '../../core/log/search.js';
import { totalsOf } from '../../core/log/summary.js';
import { createCallTable, encodeMessage, MessageError, unpackMessage } from '../../core/messages/index.js';
import { createSequencer, messagesOf, stepSequencer } from '../../core/sequencer/sequencer.js';
import { buildWav, chunk, ENCODINGS } from '../../core/wav/fixtures/build.js';
import { readWav, WavError } from '../../core/wav/read.js';
import { assertSound, unlessRefused } from './sound.js';

const NOW_MS = Date.UTC(2027, 0, 5, 12);
const STATION = { myCall: 'K1ABC', myGrid: 'FN42' };
const inCore = path => new URL(`../../core/${path}`, import.meta.url);
const ADIF_FILES = readdirSync(inCore('adif/fixtures'))
  .filter(name => name.endsWith('.adi'))
  .map(name => readFileSync(inCore(`adif/fixtures/${name}`)));
const TEXTS = JSON.parse(readFileSync(inCore('protocol/fixtures/vectors.json')))
  .messages.map(({ text }) => text)
  .filter(text => unlessRefused(MessageError, () => encodeMessage(text)));

function importAdif(bytes) {
  const { sample, chunks } = imported(bytes);
  if (chunks) return chunks;
  assertSound(previewOf(sample, 'shift_jis'));
  return imported(bytes, { codePage: 'shift_jis' }).chunks;
}

/** All that the Log screens, the map and the export do with records. */
function useRecords(records) {
  const chunks = { only: records };
  assertSound([records, totalsOf(chunks), groupBySquare(searchLog(chunks, NO_FILTER))]);
  searchLog(chunks, { ...NO_FILTER, text: 'zz 2024' });
  for (const record of records) assertSound(applyDraft(record, toDraft(record), NOW_MS));
  assert.doesNotMatch(exported(records), /<\w+:(NaN|undefined)/);
}

/** All that follows from a tap on a decode. */
function answer(message) {
  const heard = { ...message, mode: 'FT8', slotStartMs: NOW_MS, snrDb: -10, offsetHz: 1000 };
  const sequencer = ['heard', 'choose'].reduce(
    (before, type) => stepSequencer(before, { type, heard }, STATION),
    createSequencer(),
  );
  assertSound([sequencer, message.call && lookupDxcc(message.call)]);
  for (const text of Object.values(messagesOf(sequencer, STATION)))
    unlessRefused(MessageError, () => encodeMessage(text));
}

export const FILE_TARGETS = {
  ADIF: () => ({
    samples: ADIF_FILES,
    check(bytes) {
      const chunks = importAdif(bytes);
      for (const records of chunks) {
        assert.equal(decodeChunk(encodeChunk(records)).isDamaged, false);
        useRecords(records);
      }
      return chunks.length > 0;
    },
  }),

  'stored log': () => ({
    samples: ADIF_FILES.flatMap(importAdif).map(encodeChunk),
    check(bytes) {
      const { chunk: records } = decodeChunk(Buffer.from(bytes).toString());
      if (records) useRecords(records);
      return records !== undefined;
    },
  }),

  WAV(random) {
    const channel = Array.from({ length: 40 }, () => random.between(-1, 1));
    const layouts = [{ channels: [channel] }, { channels: [channel, channel], extensible: true }];
    layouts.push({ channels: [channel], before: [chunk('LIST', Buffer.from('odd'))] });
    return {
      samples: ENCODINGS.flatMap(encoding => layouts.map(layout => buildWav({ ...layout, encoding }))),
      check(bytes) {
        const wav = unlessRefused(WavError, () => readWav(bytes));
        assertSound(wav);
        return wav !== null;
      },
    };
  },

  'message texts': () => ({
    samples: TEXTS,
    check(bytes) {
      const message = unlessRefused(MessageError, () => encodeMessage(Buffer.from(bytes).toString()));
      if (message) assert.ok(unpackMessage(message.payload, createCallTable()), 'It is sent but cannot be read');
      return message !== null;
    },
  }),

  'message payloads'() {
    const callTable = createCallTable();
    return {
      samples: TEXTS.map(text => encodeMessage(text).payload),
      check(bytes) {
        const payload = Uint8Array.from({ length: 10 }, (_, index) => bytes[index] & (index < 9 ? 0xff : 0xf8));
        const message = unpackMessage(payload, callTable);
        if (message) answer(message);
        return message !== null;
      },
    };
  },
};
