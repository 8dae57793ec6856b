import { createAction, createSlice, nanoid, original } from '@reduxjs/toolkit';
import { findRecord, hasRoom, toChunk } from 'hamdigi-core/log/chunks.js';
import { qsoFromCompleted } from 'hamdigi-core/log/record.js';

/**
 * @typedef {import('hamdigi-core/log/record.js').QsoRecord} QsoRecord
 * @typedef {import('hamdigi-core/log/chunks.js').Chunk} Chunk
 * @typedef {import('hamdigi-core/log/chunks.js').Chunks} Chunks
 * @typedef {import('hamdigi-core/log/chunks.js').ChunkFault} ChunkFault
 * @typedef {'tooLarge' | 'notAdif' | 'notRead' | 'notStored'} ImportError
 * @typedef {import('hamdigi-core/adif/importer.js').ImportTally & {addedCount: number, error: ImportError | null, stopped: boolean}} ImportResult
 */
/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

export const importPressed = createAction('log/importPressed');
export const importStopped = createAction('log/importStopped');
export const saveRetried = createAction('log/saveRetried');

const initialState = {
  loaded: false,
  /** Frozen, so that Immer never walks the records. */
  chunks: /** @type {Chunks} */ ({}),
  /** Ids of the chunks that differ from what is stored. */
  unsaved: /** @type {string[]} */ ([]),
  writeError: /** @type {'storageFull' | 'notSaved' | null} */ (null),
  readFault: /** @type {ChunkFault | null} */ (null),
  /** Contacts that were not real, waiting for the operator's yes or no. */
  unconfirmed: /** @type {QsoRecord[]} */ ([]),
  /** From 0 to 1 while an import runs. */
  importProgress: /** @type {number | null} */ (null),
  importResult: /** @type {ImportResult | null} */ (null),
  exporting: /** @type {'no' | 'busy' | 'failed'} */ ('no'),
};

/** @typedef {import('@reduxjs/toolkit').Draft<typeof initialState>} State */

/** Reading the log through Immer's proxies would take far too long. @param {State} state */
const chunksOf = state => /** @type {typeof initialState} */ (original(state)).chunks;

/** @param {State} state @param {Chunks} chunks */
const setChunks = (state, chunks) => void Object.assign(state, { chunks: Object.freeze(chunks) });

/** @param {State} state @param {string} chunkId @param {(records: Chunk) => QsoRecord[]} change */
function changeChunk(state, chunkId, change) {
  const chunks = chunksOf(state);
  setChunks(state, { ...chunks, [chunkId]: toChunk(change(chunks[chunkId] ?? [])) });
  if (!state.unsaved.includes(chunkId)) state.unsaved.push(chunkId);
}

/**
 * A new chunk is named after its first record. So it cannot take the name of one that is unreadable or not read yet.
 * @param {State} state @param {QsoRecord} record
 */
function append(state, record) {
  const chunks = chunksOf(state);
  changeChunk(state, Object.keys(chunks).find(id => hasRoom(chunks[id])) ?? record.id, records => [...records, record]);
}

const slice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    logLoaded(state, /** @type {Action<{chunks: Chunks, fault: ChunkFault | null}>} */ { payload }) {
      setChunks(state, { ...payload.chunks, ...chunksOf(state) });
      state.loaded = true;
      state.readFault = payload.fault;
      // After a fault the log is loaded again, and whatever was running has ended.
      state.importProgress = null;
      if (state.exporting === 'busy') state.exporting = 'failed';
    },
    logNotListed(state) {
      state.readFault = 'unreadable';
    },
    readFaultDismissed(state) {
      state.readFault = null;
    },
    qsoCompleted: {
      prepare: (/** @type {import('hamdigi-core/log/record.js').CompletedQso} */ completed) => ({
        payload: { id: nanoid(), ...qsoFromCompleted(completed) },
      }),
      reducer(state, /** @type {Action<QsoRecord>} */ { payload }) {
        if (payload.demo) state.unconfirmed.push(payload);
        else append(state, payload);
      },
    },
    demoSaveAnswered(state, /** @type {Action<{id: string, save: boolean}>} */ { payload }) {
      const record = original(state.unconfirmed)?.find(({ id }) => id === payload.id);
      state.unconfirmed = state.unconfirmed.filter(({ id }) => id !== payload.id);
      if (record && payload.save) append(state, record);
    },
    qsoAdded: {
      prepare: (/** @type {import('hamdigi-core/log/record.js').Qso} */ qso) => ({ payload: { ...qso, id: nanoid() } }),
      reducer: (state, /** @type {Action<QsoRecord>} */ { payload }) => append(state, payload),
    },
    qsoEdited(state, /** @type {Action<QsoRecord>} */ { payload }) {
      const found = findRecord(chunksOf(state), payload.id);
      if (found)
        changeChunk(state, found.chunkId, records =>
          records.map(record => (record === found.record ? payload : record)),
        );
    },
    qsoDeleted(state, /** @type {Action<string>} */ { payload: id }) {
      const found = findRecord(chunksOf(state), id);
      if (found) changeChunk(state, found.chunkId, records => records.filter(record => record !== found.record));
    },
    chunkWritten(state, /** @type {Action<{chunkId: string, chunk: Chunk}>} */ { payload: { chunkId, chunk } }) {
      if (chunksOf(state)[chunkId] === chunk) state.unsaved = state.unsaved.filter(id => id !== chunkId);
      if (state.unsaved.length === 0) state.writeError = null;
    },
    writeFailed(state, /** @type {Action<State['writeError']>} */ { payload }) {
      state.writeError = payload;
    },
    importProgressed(state, /** @type {Action<number>} */ { payload }) {
      state.importProgress = payload;
    },
    /** The chunks are in storage already. */
    importEnded(state, /** @type {Action<{chunks: Chunks, result: ImportResult}>} */ { payload }) {
      setChunks(state, { ...chunksOf(state), ...payload.chunks });
      state.importProgress = null;
      state.importResult = payload.result;
    },
    importResultDismissed(state) {
      state.importResult = null;
    },
    exportPressed(state) {
      state.exporting = 'busy';
    },
    exportEnded(state, /** @type {Action<{failed: boolean}>} */ { payload }) {
      state.exporting = payload.failed ? 'failed' : 'no';
    },
    exportFailureDismissed(state) {
      state.exporting = 'no';
    },
  },
});

export const {
  logLoaded,
  logNotListed,
  readFaultDismissed,
  qsoCompleted,
  demoSaveAnswered,
  qsoAdded,
  qsoEdited,
  qsoDeleted,
  chunkWritten,
  writeFailed,
  importProgressed,
  importEnded,
  importResultDismissed,
  exportPressed,
  exportEnded,
  exportFailureDismissed,
} = slice.actions;
export default slice.reducer;
