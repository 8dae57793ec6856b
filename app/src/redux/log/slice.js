import { createAction, createSlice, nanoid, original } from '@reduxjs/toolkit';
import { findRecord, hasRoom, toChunk } from 'hamdigi-core/log/chunks.js';
import { withBand } from 'hamdigi-core/log/corrections.js';
import { qsoFromCompleted } from 'hamdigi-core/log/record.js';

/**
 * @typedef {import('hamdigi-core/log/record.js').QsoRecord} QsoRecord
 * @typedef {import('hamdigi-core/log/chunks.js').Chunk} Chunk
 * @typedef {import('hamdigi-core/log/chunks.js').Chunks} Chunks
 * @typedef {import('hamdigi-core/log/chunks.js').ChunkFault} ChunkFault
 * @typedef {'tooLarge' | 'notAdif' | 'notRead' | 'notStored'} ImportError
 * @typedef {import('hamdigi-core/adif/importer.js').ImportTally & {addedCount: number, error: ImportError | null, stopped: boolean}} ImportResult
 * @typedef {'shown' | 'since' | 'all'} ExportScope
 * @typedef {{name: string, count: number, respeltCount: number}} ExportResult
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
  /** Ids of the chunks that were read in part, and whose stored text has no copy yet. */
  damaged: /** @type {string[]} */ ([]),
  /** How many contacts those gave, until the operator has seen it. */
  recoveredCount: 0,
  /** The contact that the form saved last. */
  savedId: /** @type {string | null} */ (null),
  /** Every contact saved until then is in an export. 0 before the first. */
  exportedMs: 0,
  /** Contacts that were not real, waiting for the operator's yes or no. */
  unconfirmed: /** @type {QsoRecord[]} */ ([]),
  /** From 0 to 1 while an import runs. */
  importProgress: /** @type {number | null} */ (null),
  /** From a file that is not UTF-8, while the import waits for its code page. */
  importSample: /** @type {string | null} */ (null),
  importResult: /** @type {ImportResult | null} */ (null),
  exporting: /** @type {'no' | 'busy' | 'failed'} */ ('no'),
  exportResult: /** @type {ExportResult | null} */ (null),
};

/** @typedef {import('@reduxjs/toolkit').Draft<typeof initialState>} State */

/** Reading the log through Immer's proxies would take far too long. @param {State} state */
const chunksOf = state => /** @type {typeof initialState} */ (original(state)).chunks;

/** @param {State} state @param {Chunks} chunks */
const setChunks = (state, chunks) => void Object.assign(state, { chunks: Object.freeze(chunks) });

/** @param {State} state @param {string[]} chunkIds */
const markUnsaved = (state, chunkIds) => void (state.unsaved = [...new Set([...state.unsaved, ...chunkIds])]);

/** @param {State} state @param {string[]} chunkIds @param {(records: Chunk) => QsoRecord[]} change */
function changeChunks(state, chunkIds, change) {
  // A spread of hundreds of keys would make more garbage than all the rest of a save.
  const chunks = Object.assign(Object.create(null), chunksOf(state));
  for (const chunkId of chunkIds) chunks[chunkId] = toChunk(change(chunks[chunkId] ?? []));
  setChunks(state, chunks);
  markUnsaved(state, chunkIds);
}

/** A change counts as later than the last export, even if the clock has been set back. @param {State} state @param {number} savedMs */
const afterExport = (state, savedMs) => Math.max(savedMs, state.exportedMs + 1);

/** @template {object} Payload @param {Payload} payload */
const savedNow = payload => ({ payload: { ...payload, savedMs: Date.now() } });

/**
 * A new chunk is named after its first record. So it cannot take the name of one that is unreadable or not read yet.
 * @param {State} state @param {QsoRecord} record
 */
function append(state, record) {
  const chunks = chunksOf(state);
  const { damaged } = /** @type {typeof initialState} */ (original(state));
  const chunkId = Object.keys(chunks).find(id => hasRoom(chunks[id]) && !damaged.includes(id)) ?? record.id;
  changeChunks(state, [chunkId], records => [...records, { ...record, savedMs: afterExport(state, record.savedMs) }]);
}

const slice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    logLoaded(
      state,
      /** @type {Action<{chunks: Chunks, fault: ChunkFault | null, damaged: string[], exportedMs: number}>} */ {
        payload,
      },
    ) {
      setChunks(state, { ...payload.chunks, ...chunksOf(state) });
      state.loaded = true;
      state.readFault = payload.fault;
      state.damaged = payload.damaged;
      state.recoveredCount = payload.damaged.reduce((sum, id) => sum + payload.chunks[id].length, 0);
      state.exportedMs = payload.exportedMs;
      // After a fault the log is loaded again, and whatever was running has ended.
      state.importProgress = state.importSample = null;
      if (state.exporting === 'busy') state.exporting = 'failed';
    },
    logNotListed(state) {
      state.readFault = 'unreadable';
    },
    readFaultDismissed(state) {
      state.readFault = null;
    },
    /** Until now the damaged chunks have stayed as they were, so that each start has told of them. */
    recoveryDismissed(state) {
      state.recoveredCount = 0;
      markUnsaved(state, state.damaged);
    },
    originalKept(state, /** @type {Action<string>} */ { payload: chunkId }) {
      state.damaged = state.damaged.filter(id => id !== chunkId);
    },
    qsoCompleted: {
      prepare: (/** @type {import('hamdigi-core/log/record.js').CompletedQso} */ completed) =>
        savedNow({ id: nanoid(), ...qsoFromCompleted(completed) }),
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
      prepare: (/** @type {import('hamdigi-core/log/record.js').Qso} */ qso) => savedNow({ ...qso, id: nanoid() }),
      reducer(state, /** @type {Action<QsoRecord>} */ { payload }) {
        append(state, payload);
        state.savedId = payload.id;
      },
    },
    qsoEdited: {
      prepare: (/** @type {import('hamdigi-core/log/record.js').Qso & {id: string}} */ record) => savedNow(record),
      reducer(state, /** @type {Action<QsoRecord>} */ { payload }) {
        const found = findRecord(chunksOf(state), payload.id);
        if (!found) return;
        const edited = { ...payload, savedMs: afterExport(state, payload.savedMs) };
        changeChunks(state, [found.chunkId], records =>
          records.map(record => (record === found.record ? edited : record)),
        );
        state.savedId = payload.id;
      },
    },
    savedDismissed(state) {
      state.savedId = null;
    },
    /** For contacts that have none. */
    bandGiven: {
      prepare: (/** @type {{ids: string[], band: string}} */ given) => savedNow(given),
      reducer(state, /** @type {Action<{ids: string[], band: string, savedMs: number}>} */ { payload }) {
        const chunks = chunksOf(state);
        const ids = new Set(payload.ids);
        const savedMs = afterExport(state, payload.savedMs);
        const lacksIt = (/** @type {QsoRecord} */ { id, band }) => band === null && ids.has(id);
        changeChunks(
          state,
          Object.keys(chunks).filter(chunkId => chunks[chunkId].some(lacksIt)),
          records => records.map(record => (lacksIt(record) ? { ...withBand(record, payload.band), savedMs } : record)),
        );
        state.savedId = null;
      },
    },
    qsoDeleted(state, /** @type {Action<string>} */ { payload: id }) {
      const found = findRecord(chunksOf(state), id);
      if (found) changeChunks(state, [found.chunkId], records => records.filter(record => record !== found.record));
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
    codePageAsked(state, /** @type {Action<string>} */ { payload }) {
      state.importSample = payload;
    },
    /** Null cancels the import. */
    codePageAnswered(state, /** @type {Action<string | null>} */ _action) {
      state.importSample = null;
    },
    /** The chunks are in storage already. */
    importEnded(state, /** @type {Action<{chunks: Chunks, result: ImportResult | null}>} */ { payload }) {
      setChunks(state, { ...chunksOf(state), ...payload.chunks });
      state.importProgress = null;
      state.importResult = payload.result;
    },
    importResultDismissed(state) {
      state.importResult = null;
    },
    /** The filter is that of the contacts shown. */
    exportPressed(
      state,
      /** @type {Action<{scope: ExportScope, filter?: import('hamdigi-core/log/search.js').LogFilter}>} */ _action,
    ) {
      state.exporting = 'busy';
      state.exportResult = null;
    },
    /** Without a result, the operator has closed the share sheet. */
    exportEnded(state, /** @type {Action<{result: ExportResult | null, exportedMs: number}>} */ { payload }) {
      state.exporting = 'no';
      state.exportResult = payload.result;
      state.exportedMs = payload.exportedMs;
    },
    exportFailed(state) {
      state.exporting = 'failed';
    },
    exportDismissed(state) {
      state.exporting = 'no';
      state.exportResult = null;
    },
  },
});

export const {
  logLoaded,
  logNotListed,
  readFaultDismissed,
  recoveryDismissed,
  originalKept,
  qsoCompleted,
  demoSaveAnswered,
  qsoAdded,
  qsoEdited,
  savedDismissed,
  bandGiven,
  qsoDeleted,
  chunkWritten,
  writeFailed,
  importProgressed,
  codePageAsked,
  codePageAnswered,
  importEnded,
  importResultDismissed,
  exportPressed,
  exportEnded,
  exportFailed,
  exportDismissed,
} = slice.actions;
export default slice.reducer;
