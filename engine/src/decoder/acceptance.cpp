#include "acceptance.h"

#include <algorithm>

namespace hamdigi {

namespace {

// Lower margins always gain decodes, and a sweep is too short to show what they cost. These stand where false decodes
// stay rare in long runs: with `kAcceptLogOdds` at 1.5, a thousand slots of misplaced signals gave three.

/// The search tries about this many places (ln of their number) for each one that holds a signal.
constexpr float kSearchCost = 17.0f;  // At 34: FT4 contact -13.
/// Likewise the wrong places at which a signal that is not yet subtracted can be read.
constexpr float kMisplacementCost = 10.0f;  // At 20: FT4 contact -7.

constexpr float kAcceptLogOdds = 4.5f;  // At 2.25: FT4 contact +10. At 9: FT4 contact -16.
/// A disturbed candidate is read in several ways, and each is one more chance of being wrong.
constexpr float kRereadMargin = 2.0f;  // At 3: off-air -9.
/// Under interference the odds come out too high, by about this much for each unit of `disturbance`.
constexpr float kDisturbanceMargin = 25.0f;    // Flat.
constexpr float kMaxDisturbanceMargin = 3.5f;  // Flat.
/// A word that the priors all but spell out would be believed if it were wrong.
constexpr float kPredictedMargin = 2.0f;      // At 3: FT4 contact -4.
constexpr float kPredictedLogPrior = -20.0f;  // At -40: fading -8.

/// A signal that lies one Costas array away matches two arrays, and the 87 bits between them are nearly enough for a
/// word. Only the frame's other end tells it apart. With less support than this there, a word must pass by a further
/// margin, on the soft symbols alone.
constexpr float kMinEndSupport = 10.0f;  // Flat.
constexpr float kOneEndedMargin = 7.5f;  // At 15: off-air -20.
/// A strong signal shows its outer arrays. Where it does not, the data symbols beside them may be another signal's,
/// and count for no more than this.
constexpr float kStrongEvidence = 100.0f;  // Flat.
constexpr float kMaxDataSupport = 8.0f;    // Flat.

/// The soft symbols settle it if they pass by this much, or by a little where the cells are not clean.
constexpr float kClearPass = 6.0f;          // Flat.
constexpr float kDisturbedPass = 1.0f;      // Flat.
constexpr float kCleanDisturbance = 0.02f;  // Flat.
/// Known tones sharpen a right word's odds, most of all in fading.
constexpr float kMaxTrackingGain = 20.0f;  // Flat.
/// They also rescue a tracker that was lost, and then favour any word with the right calls, whatever its ending.
constexpr float kMaxPredictedTrackingGain = 5.5f;  // Flat.

/// The log-odds for the word's tones against random ones, at whichever end of the frame they are lower. An end is an
/// outer Costas array and the data symbols up to the next.
float weaker_end_support(const ModeSpec& mode, const Demodulator& signal, const Codeword& word) {
  const int count = mode.data_symbols() / (mode.sync_blocks - 1), last = mode.data_symbols() - count;
  const auto support = [&](int block, int first) {
    const float fit = log_fit(mode, signal.symbols(), word, first, count);
    const float array = signal.array_log_odds()[block];
    return signal.evidence() > kStrongEvidence ? std::max(array, 0.0f) + std::min(fit, kMaxDataSupport) : array + fit;
  };
  return std::min(support(0, 0), support(mode.sync_blocks - 1, last));
}

}  // namespace

float placement_penalty(const Demodulator& signal, float log_gain) {
  const float for_noise = kSearchCost - signal.evidence() - log_gain;
  const float for_elsewhere = kMisplacementCost - signal.sync_log_odds() - log_gain;
  return log_of_sum(0, log_of_sum(for_noise, for_elsewhere));
}

bool is_convincing(const ModeSpec& mode, const Demodulator& signal, const Expectation& expected, const Codeword& word) {
  if (word == Codeword{}) return false;  // A steady carrier reads as this word, whose CRC is right.
  const auto [log_prior, log_gain] = expected.standing_of(word);
  const bool is_predicted = log_prior > kPredictedLogPrior, is_tracked = signal.reading() == Reading::gaussian;
  const float required = kAcceptLogOdds + (signal.is_reread() ? kRereadMargin : 0) +
                         std::min(kDisturbanceMargin * signal.disturbance(), kMaxDisturbanceMargin) +
                         (is_predicted ? kPredictedMargin + expected.caution(word) : 0);
  const float fit_needed = required - log_prior + log_gain + placement_penalty(signal, log_gain);

  // The soft symbols give odds that hold under any interference. Tracking with the word's tones known gives sharper
  // ones where the channel model holds.
  const float surplus = log_fit(mode, signal.symbols(), word) - fit_needed;
  const float support = weaker_end_support(mode, signal, word);
  if (support < kMinEndSupport && surplus + log_gain + std::max(support, 0.0f) < kOneEndedMargin) return false;
  if (surplus > (is_tracked && signal.disturbance() < kCleanDisturbance ? kClearPass : kDisturbedPass)) return true;
  return is_tracked && -surplus < (is_predicted ? kMaxPredictedTrackingGain : kMaxTrackingGain) &&
         signal.evidence_of(tones_of(mode, word)) - signal.evidence() > fit_needed;
}

}  // namespace hamdigi
