/** @import { RadioBase } from './radios.js' */
/** @import { Port, StartTimer } from './rig.js' */

/**
 * Writes to a radio no faster than it can listen. What has been handed over is always written whole and in order,
 * since half a command would spoil the next.
 * @param {Pick<RadioBase, 'byteGapMs' | 'commandGapMs'>} radio @param {Port} port @param {StartTimer} startTimer
 */
export function createPacedWriter({ byteGapMs, commandGapMs }, port, startTimer) {
  const gapMs = byteGapMs ?? commandGapMs;
  /** @type {(() => void)[]} */
  let waiting = [];
  /** @type {(() => void) | null} */
  let stopGap = null;

  function writeNext() {
    const write = waiting.shift();
    stopGap = write && gapMs ? startTimer(gapMs, writeNext) : null;
    write?.();
  }

  /** @param {Uint8Array[]} commands */
  function piecesOf(commands) {
    const bytes = commands.flatMap(command => [...command]);
    if (byteGapMs) return bytes.map(byte => Uint8Array.of(byte));
    return commandGapMs ? commands : [Uint8Array.from(bytes)];
  }

  return {
    /** @param {Uint8Array[]} commands @param {{onStart(): void, onEnd(): void}} listeners Told just before the first and last write. */
    send(commands, { onStart, onEnd }) {
      piecesOf(commands).forEach((piece, index, pieces) =>
        waiting.push(() => {
          if (index === 0) onStart();
          if (index === pieces.length - 1) onEnd();
          port.write(piece);
        }),
      );
      if (!stopGap) writeNext();
    },

    stop() {
      waiting = [];
      stopGap?.();
    },
  };
}
