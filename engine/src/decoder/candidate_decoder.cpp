#include "candidate_decoder.h"

#include <algorithm>
#include <cmath>
#include <limits>

namespace hamdigi {

namespace {

constexpr float kLeniency = 4.0f;
constexpr float kMinSyncLogOdds = 3.0f;
/// Below this evidence the data symbols are too faint to say where a candidate lies.
constexpr float kMinRealignEvidence = 8.0f;
/// A candidate with this much evidence that still fails is likelier to be disturbed than weak.
constexpr float kDisturbedEvidence = 60.0f;

/// Two candidates that settle this close together are one.
constexpr float kSameTones = 0.05f;
constexpr float kSameSymbols = 0.02f;

/// A weak signal's timing is uncertain by a step or two of this size, which is enough to hide its word.
constexpr float kTimingStepSymbols = 0.012f;
/// Other timings pay where the word was nearly in reach, and interference is not what hid it.
constexpr float kNearMissPromise = -8.0f;
constexpr float kNearMissDisturbance = 0.05f;

}  // namespace

CandidateDecoder::CandidateDecoder(const Window& window, const Axes& axes, const Priors& priors, const Effort& effort,
                                   Traces& traces)
    : axes_(axes),
      effort_(effort),
      sync_pilots_(sync_pilots(window.mode())),
      demodulator_(window),
      finder_(window.mode(), priors, effort, traces) {}

std::optional<Codeword> CandidateDecoder::decode(const Candidate& candidate, bool is_vouched_for) {
  leniency_ = is_vouched_for ? kLeniency : 0;
  const float evidence = demodulate(candidate.at, LoudCells::interference);
  if (evidence > 0) {
    const WordFinder::Finding first = read(Reading::gaussian);
    if (first.word) return first.word;
    const bool is_near_miss = first.promise > kNearMissPromise && demodulator_.disturbance() < kNearMissDisturbance;
    if (const auto word = is_near_miss ? read_at_other_times() : std::nullopt) return word;
  }
  if (evidence > kDisturbedEvidence) {
    if (const auto word = read(Reading::heavy_tailed).word) return word;
    if (const auto word = read(Reading::incoherent).word) return word;
  }
  if (candidate.sync < effort_.retry_sync || demodulate(candidate.at, LoudCells::signal) <= kDisturbedEvidence) {
    return std::nullopt;
  }
  return read(Reading::heavy_tailed).word;
}

std::optional<Codeword> CandidateDecoder::decode(Position at, const Pilots& pilots) {
  leniency_ = std::numeric_limits<float>::infinity();
  demodulator_.screen(at, pilots, LoudCells::interference);
  demodulator_.demodulate();
  return read(Reading::gaussian).word;
}

void CandidateDecoder::forget_attempts(float low_tone, float high_tone) {
  const auto is_stale = [&](const Attempt& old) { return old.at.tone0 > low_tone && old.at.tone0 < high_tone; };
  attempts_.erase(std::remove_if(attempts_.begin(), attempts_.end(), is_stale), attempts_.end());
}

float CandidateDecoder::demodulate(Position at, LoudCells loud) {
  float evidence = demodulator_.screen(at, sync_pilots_, loud, effort_.min_sync_log_odds - leniency_);
  if (evidence > kMinRealignEvidence) evidence = demodulator_.realign();
  if (evidence < effort_.min_evidence - 2 * leniency_) return 0;
  evidence = demodulator_.demodulate();
  const Attempt attempt{demodulator_.position(), loud};
  if (!is_new(attempt)) return 0;
  attempts_.push_back(attempt);
  return evidence;
}

bool CandidateDecoder::is_new(const Attempt& attempt) const {
  return std::none_of(attempts_.begin(), attempts_.end(), [&](const Attempt& old) {
    return old.loud == attempt.loud && std::abs(old.at.tone0 - attempt.at.tone0) < kSameTones &&
           std::abs(old.at.start - attempt.at.start) < kSameSymbols;
  });
}

WordFinder::Finding CandidateDecoder::read(Reading reading) {
  demodulator_.read(reading);
  if (demodulator_.sync_log_odds() < kMinSyncLogOdds - leniency_) {
    return {std::nullopt, -std::numeric_limits<float>::infinity()};
  }
  const Position at = demodulator_.position();
  return finder_.find(demodulator_, axes_.offset_hz_of(at), axes_.dt_s_of(at));
}

std::optional<Codeword> CandidateDecoder::read_at_other_times() {
  if (effort_.timing_steps == 0) return std::nullopt;
  const float start = demodulator_.position().start;
  for (int steps = 1; steps <= effort_.timing_steps; steps++) {
    for (const int side : {1, -1}) {
      demodulator_.track_from(start + side * steps * kTimingStepSymbols);
      if (const auto word = read(Reading::gaussian).word) return word;
    }
  }
  demodulator_.track_from(start);
  return std::nullopt;
}

}  // namespace hamdigi
