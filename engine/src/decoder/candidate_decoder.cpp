#include "candidate_decoder.h"

#include <algorithm>
#include <cmath>
#include <limits>

namespace hamdigi {

namespace {

/// How much lower the gates are, in log-odds, for a candidate that is vouched for.
constexpr float kLeniency = 4.0f;  // At 8: CPU +10 %.
/// A reading whose Costas arrays are less certain than this is not searched for a word.
constexpr float kMinSyncLogOdds = 3.0f;  // Flat.
/// Below this evidence the data symbols are too faint to say where a candidate lies.
constexpr float kMinRealignEvidence = 8.0f;  // Flat.
/// With this much, the screening's reading is tried as it is, and no other timing. That is the end of most signals.
constexpr float kClearEvidence = 150.0f;  // Flat.
/// A candidate with this much evidence that still fails is likelier to be disturbed than weak.
constexpr float kDisturbedEvidence = 60.0f;  // Flat.

/// Two candidates that settle this close together are one.
constexpr float kSameTones = 0.05f;    // Flat.
constexpr float kSameSymbols = 0.02f;  // Flat.

/// A weak signal's timing is uncertain by several steps of this size, and one is enough to hide its word.
constexpr float kTimingStepSymbols = 0.006f;  // At 0.012, with two steps: weak -20 of 3000.
/// Other timings pay where the word was nearly in reach, and interference is not what hid it.
constexpr float kNearMissPromise = -8.0f;      // Flat.
constexpr float kNearMissDisturbance = 0.01f;  // At 0.02: the same decodes, CPU +3 %.

// Handicaps, as in word_finder.cpp.
constexpr float kRereadHandicap = 15.0f;           // At 30: off-air -14.
constexpr float kHandicapPerDisturbance = 150.0f;  // Flat.
constexpr float kMaxDisturbanceHandicap = 10.0f;   // Flat.

/// Under others of like strength a signal is read as if it stood no further out of the noise than this. The tracker
/// then holds its course when a cell is hit, and does not follow the other signal.
constexpr float kCrowdedSignalPower = 3.0f;   // At 1.5: pile-ups -34. At 6: pile-ups -24.
constexpr float kMinCrowdedEvidence = 30.0f;  // Flat.
/// The same for a part of a transmission, in which one wrong symbol is too many.
constexpr float kKeyedSignalPower = 10.0f;  // At 5: off-air -9.

/// A candidate that fails with this much evidence and certainty may be one of a pile-up.
constexpr float kStuckEvidence = 40.0f;  // Flat.
constexpr float kStuckLogOdds = 10.0f;   // Flat.
/// Those within this many tone spacings belong to the same pile-up.
constexpr float kStuckReachTones = 3.0f;  // Flat.

}  // namespace

CandidateDecoder::CandidateDecoder(const Window& window, const Axes& axes, const Priors& priors, const Effort& effort,
                                   Traces& traces)
    : mode_(window.mode()),
      axes_(axes),
      effort_(effort),
      sync_pilots_(sync_pilots(mode_)),
      demodulator_(window),
      finder_(mode_, priors, effort, traces) {}

std::optional<Codeword> CandidateDecoder::decode(const Candidate& candidate, bool is_vouched_for) {
  leniency_ = is_vouched_for ? kLeniency : 0;
  const float screened = screen(candidate, {});
  if (const auto word = screened > kClearEvidence ? read_plainly() : std::nullopt) return word;
  const float evidence = demodulate(screened, LoudCells::interference);
  if (evidence > 0) {
    const WordFinder::Finding first = read(Reading::gaussian);
    if (first.word) return first.word;
    if (evidence > kStuckEvidence) attempts_.back().stuck_log_odds = demodulator_.sync_log_odds();
    const bool is_near_miss = evidence < kClearEvidence && first.promise > kNearMissPromise &&
                              demodulator_.disturbance() < kNearMissDisturbance;
    if (const auto word = is_near_miss ? read_at_other_times() : std::nullopt) return word;
  }
  // The gates go by all Costas arrays, so a part of a transmission may not have passed them.
  const auto span =
      evidence > kDisturbedEvidence || is_vouched_for ? keyed_span(mode_, demodulator_.cells()) : std::nullopt;
  const Position at = evidence > 0 ? demodulator_.position() : candidate.at;
  for (const Reading reading : {Reading::heavy_tailed, Reading::incoherent}) {
    if (const auto word = evidence > kDisturbedEvidence ? read(reading, kRereadHandicap).word : std::nullopt)
      return word;
  }
  if (const auto word = span ? read_part({at, candidate.sync, candidate.drift}, *span) : std::nullopt) return word;
  if (candidate.sync < effort_.retry_sync) return std::nullopt;
  const float crowded = demodulate(screen(candidate, {LoudCells::signal, kCrowdedSignalPower}), LoudCells::signal);
  return crowded > kMinCrowdedEvidence ? read(Reading::gaussian, kRereadHandicap).word : std::nullopt;
}

std::optional<Codeword> CandidateDecoder::decode(Position at, const Pilots& pilots) {
  leniency_ = std::numeric_limits<float>::infinity();
  demodulator_.screen(at, 0, pilots, {});
  demodulator_.demodulate();
  return read(Reading::gaussian).word;
}

std::optional<Codeword> CandidateDecoder::decode_among(Position at, const ToneTable& leftover) {
  leniency_ = 0;
  demodulator_.screen(at, 0, sync_pilots_, {LoudCells::signal, kCrowdedSignalPower, {}, &leftover});
  demodulator_.demodulate();
  // With the others taken out this is a new view of the signal, not one more of the same, so it has no handicap.
  return read(Reading::gaussian).word;
}

std::optional<Position> CandidateDecoder::take_stuck(const Region& region) {
  const Attempt* best = nullptr;
  for (const Attempt& attempt : attempts_) {
    if (attempt.stuck_log_odds > (best ? best->stuck_log_odds : kStuckLogOdds) && region.contains(attempt.at)) {
      best = &attempt;
    }
  }
  if (!best) return std::nullopt;
  for (Attempt& attempt : attempts_) {
    if (std::abs(attempt.at.tone0 - best->at.tone0) < kStuckReachTones) attempt.stuck_log_odds = 0;
  }
  return best->at;
}

void CandidateDecoder::forget_attempts(float low_tone, float high_tone) {
  const auto is_stale = [&](const Attempt& old) { return old.at.tone0 > low_tone && old.at.tone0 < high_tone; };
  attempts_.erase(std::remove_if(attempts_.begin(), attempts_.end(), is_stale), attempts_.end());
}

float CandidateDecoder::screen(const Candidate& candidate, const Surroundings& surroundings) {
  const float evidence = demodulator_.screen(candidate.at, candidate.drift, sync_pilots_, surroundings,
                                             effort_.min_sync_log_odds - leniency_);
  return evidence > kMinRealignEvidence ? demodulator_.realign() : evidence;
}

float CandidateDecoder::demodulate(float screened, LoudCells loud) {
  if (screened < effort_.min_evidence - 2 * leniency_) return 0;
  const float evidence = demodulator_.demodulate();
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

std::optional<Codeword> CandidateDecoder::read_plainly() {
  demodulator_.read(Reading::gaussian);
  const Position at = demodulator_.position();
  return finder_.find_plainly(demodulator_, axes_.offset_hz_of(at), axes_.dt_s_of(at));
}

WordFinder::Finding CandidateDecoder::read(Reading reading, float handicap) {
  demodulator_.read(reading);
  if (demodulator_.sync_log_odds() < kMinSyncLogOdds - leniency_) {
    return {std::nullopt, -std::numeric_limits<float>::infinity()};
  }
  handicap += std::min(kHandicapPerDisturbance * demodulator_.disturbance(), kMaxDisturbanceHandicap);
  const Position at = demodulator_.position();
  return finder_.find(demodulator_, axes_.offset_hz_of(at), axes_.dt_s_of(at), handicap);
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

std::optional<Codeword> CandidateDecoder::read_part(const Candidate& candidate, Span span) {
  if (screen(candidate, {LoudCells::signal, kKeyedSignalPower, span}) < kDisturbedEvidence) return std::nullopt;
  demodulator_.demodulate();
  return read(Reading::gaussian).word;
}

}  // namespace hamdigi
