import { formatMhz } from '../core/bands/frequencyText.js';

/** @import { StationState } from './supervisor.js' */

const METER_CELLS = 10;
const METER_FLOOR_DB = -80;

/** @param {StationState} state */
function describePtt({ onAir, holderCall, mayBeKeyed }) {
  if (onAir) return `PTT ON (${[onAir, holderCall].filter(Boolean).join(', ')})`;
  return mayBeKeyed ? 'PTT unconfirmed' : 'PTT off';
}

/** @param {StationState} state */
function describeRadio({ radio, dialHz, radioMode }) {
  if (radio !== 'online') return radio === 'none' ? 'no CAT' : 'radio not answering';
  return dialHz ? `${formatMhz(dialHz)} MHz ${radioMode}`.trim() : 'PTT line';
}

/** @param {StationState} state */
const describeLink = ({ listening }) => (listening ? `${listening} connected` : 'no app');

/** @param {number | null} levelDb */
export function describeLevel(levelDb) {
  if (levelDb === null) return 'no audio';
  const cells = Math.max(0, Math.round(METER_CELLS * (1 - levelDb / METER_FLOOR_DB)));
  return `[${'#'.repeat(cells).padEnd(METER_CELLS, '.')}] ${String(levelDb).padStart(3)} dB`;
}

/**
 * The companion's console. A terminal gets one status line that is redrawn; a log file gets a line at each change.
 * @param {NodeJS.WriteStream} stream
 */
export function createDisplay(stream) {
  let shown = '';
  // A console that has been closed must not stop us before the radio is unkeyed.
  stream.on('error', () => {});
  const redraw = (/** @type {string} */ text) => stream.write(`\r\x1b[K${text}`);

  return {
    /** @param {string} text */
    say(text) {
      if (stream.isTTY) redraw(`${text}\n${shown}`);
      else stream.write(`${text}\n`);
    },

    /** @param {StationState} state */
    show(state) {
      const audio = stream.isTTY || state.levelDb === null ? describeLevel(state.levelDb) : 'audio';
      const line = [describePtt(state), audio, describeLink(state), describeRadio(state)].join(' | ');
      // A line that wraps cannot be redrawn.
      const fitted = stream.isTTY && stream.columns ? line.slice(0, stream.columns - 1) : line;
      if (fitted === shown) return;
      shown = fitted;
      if (stream.isTTY) redraw(shown);
      else stream.write(`${shown}\n`);
    },

    close() {
      if (stream.isTTY) redraw('');
      shown = '';
    },
  };
}
