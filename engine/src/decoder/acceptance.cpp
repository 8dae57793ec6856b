#include "acceptance.h"

#include <algorithm>

namespace hamdigi {

namespace {

/// The search tries about this many places (ln of their number) for each one that holds a signal.
constexpr float kSearchCost = 17.0f;
/// Likewise the wrong places at which a signal that is not yet subtracted can be read.
constexpr float kMisplacementCost = 10.0f;

constexpr float kAcceptLogOdds = 4.5f;
/// A disturbed candidate is read in several ways, and each is one more chance of being wrong.
constexpr float kRereadMargin = 2.0f;
/// Under interference the odds come out too high, by about this much for each unit of `disturbance`.
constexpr float kDisturbanceMargin = 25.0f;
constexpr float kMaxDisturbanceMargin = 3.5f;
/// A word that the priors all but spell out would be believed if it were wrong.
constexpr float kPredictedMargin = 2.0f;
constexpr float kPredictedLogPrior = -20.0f;

/// The soft symbols settle it if they pass by this much, or by a little where the cells are not clean.
constexpr float kClearPass = 6.0f;
constexpr float kDisturbedPass = 1.0f;
constexpr float kCleanDisturbance = 0.02f;
/// Known tones sharpen a right word's odds, most of all in fading.
constexpr float kMaxTrackingGain = 20.0f;
/// They also rescue a tracker that was lost, and then favour any word with the right calls, whatever its ending.
constexpr float kMaxPredictedTrackingGain = 5.5f;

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
  const float required = kAcceptLogOdds + (is_tracked ? 0 : kRereadMargin) +
                         std::min(kDisturbanceMargin * signal.disturbance(), kMaxDisturbanceMargin) +
                         (is_predicted ? kPredictedMargin + expected.caution(word) : 0);
  const float fit_needed = required - log_prior + log_gain + placement_penalty(signal, log_gain);

  // The soft symbols give odds that hold under any interference. Tracking with the word's tones known gives sharper
  // ones where the channel model holds.
  const float surplus = log_fit(mode, signal.symbols(), word) - fit_needed;
  if (surplus > (is_tracked && signal.disturbance() < kCleanDisturbance ? kClearPass : kDisturbedPass)) return true;
  return is_tracked && -surplus < (is_predicted ? kMaxPredictedTrackingGain : kMaxTrackingGain) &&
         signal.evidence_of(tones_of(mode, word)) - signal.evidence() > fit_needed;
}

}  // namespace hamdigi
