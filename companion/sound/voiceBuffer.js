/** How much later than the first a piece may be and still play. */
const JITTER_MS = 120;
/** This many pieces in a row out of place mean that the delay has changed for good. */
const MISPLACED_LIMIT = 3;
const LONGEST_WAIT_MS = 2000;
const MAX_PIECES = 200;

/**
 * Puts pieces of voice in order, with silence for those that are missing, and raises them to the sound card's rate.
 * Straight lines between samples are good enough: the radio's sideband filter removes the images.
 * @param {{ fromHz: number, toHz: number }} rates
 */
export function createVoiceBuffer({ fromHz, toHz }) {
  /** @type {{ firstSample: number, samples: Int16Array }[]} */
  let pieces = [];
  /** In voice samples; fractional. */
  let position = 0;
  let misplaced = MISPLACED_LIMIT;

  /** @param {number} index */
  function sampleAt(index) {
    const piece = pieces.find(
      ({ firstSample, samples }) => index >= firstSample && index < firstSample + samples.length,
    );
    return piece ? piece.samples[index - piece.firstSample] / 32768 : 0;
  }

  return {
    /** @param {{ firstSample: number, samples: Int16Array }} piece */
    add(piece) {
      const waitMs = (1000 * (piece.firstSample - position)) / fromHz;
      const fits = waitMs >= 0 && waitMs <= LONGEST_WAIT_MS;
      if (misplaced >= MISPLACED_LIMIT) {
        position = piece.firstSample - (JITTER_MS * fromHz) / 1000;
        pieces = [];
        misplaced = 0;
      } else misplaced = fits ? 0 : misplaced + 1;
      if (pieces.length < MAX_PIECES) pieces.push(piece);
    },

    /** @param {number} count */
    read(count) {
      pieces = pieces.filter(({ firstSample, samples }) => firstSample + samples.length > position);
      return Float32Array.from({ length: count }, () => {
        const index = Math.floor(position);
        const share = position - index;
        position += fromHz / toHz;
        return (1 - share) * sampleAt(index) + share * sampleAt(index + 1);
      });
    },
  };
}
