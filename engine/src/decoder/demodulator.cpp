#include "demodulator.h"

#include <cmath>
#include <limits>

#include "fine_sync.h"
#include "incoherent.h"

namespace hamdigi {

namespace {

constexpr float kMaxDriftHzPerS = 0.2f;
/// Beyond this spread the search's frequency is a chance peak, not the signal's centre.
constexpr float kFlutterSpreadTones = 0.3f;
/// The timing is corrected a second time, for a signal with this much evidence that is still this far off.
constexpr float kFineTimingEvidence = 20.0f;
constexpr float kFineTimingSymbols = 0.005f;
/// A channel that is less likely than this, against the best, has no say in the tones.
constexpr float kMinChannelOdds = 0.05f;

template <std::size_t kCount>
float log_sum_exp(const std::array<Vec, kCount>& groups) {
  float top = -std::numeric_limits<float>::infinity(), sum = 0;
  for (const Vec group : groups) top = std::max(top, max_of(group));
  for (const Vec group : groups) sum += sum_of(vexp(group - top));
  return top + std::log(sum);
}

}  // namespace

Demodulator::Demodulator(const Window& window)
    : window_(window),
      mode_(window.mode()),
      // Doppler spreads in Hz. The last two steady lanes and the last fast one also drift.
      screening_(mode_, Vec{0, 0.2f, 0.6f, 2.0f}),
      steady_(mode_, Vec{0, 0, 0.02f, 0.02f}),
      slow_(mode_, Vec{0.08f, 0.2f, 0.4f, 0.75f}),
      fast_(mode_, Vec{1.3f, 2.5f, 7.0f, 0.2f}) {}

float Demodulator::screen(Position at, const Pilots& pilots, LoudCells loud, float min_sync_log_odds) {
  at_ = at, pilots_ = pilots, loud_ = loud;
  extract_candidate(window_, at, band_);
  measure_cells(window_, band_, at, loud, cells_);
  if (hamdigi::sync_log_odds(mode_, cells_) < min_sync_log_odds) return -std::numeric_limits<float>::infinity();

  guess_tones(mode_, cells_, pilots_, guess_);
  const FineSync sync(mode_, window_.plans(), cells_, guess_);
  trackers_[0].start(mode_, cells_, pilots_, {&screening_, sync.offsets(screening_), Vec{}, Vec{-2, -1, -1, -1}});
  best_ = 0, lane_ = best_lane(trackers_[0].evidence());
  return evidence_ = trackers_[0].evidence()[lane_];
}

float Demodulator::realign() {
  const auto error = gross_error(mode_, cells_, guess_);
  if (!error) return evidence_;
  const Position first = at_;
  const float first_evidence = evidence_;
  return screen(first + *error, pilots_, loud_) >= first_evidence ? evidence_ : screen(first, pilots_, loud_);
}

float Demodulator::demodulate() {
  track_from(at_.start + trackers_[best_].timing_error(lane_));
  const float late = trackers_[best_].timing_error(lane_);
  if (evidence_ >= kFineTimingEvidence && std::abs(late) >= kFineTimingSymbols) track_from(at_.start + late);
  return evidence_;
}

void Demodulator::track_from(float start) {
  at_ = {position().tone0, start};
  measure_cells(window_, band_, at_, loud_, cells_);
  track_all_channels();
  trackers_[best_].refine();
  is_smeared_ = trackers_[best_].channels().fading->spread_tones[lane_] > 1;
}

void Demodulator::track_all_channels() {
  guess_tones(mode_, cells_, pilots_, guess_);
  const FineSync sync(mode_, window_.plans(), cells_, guess_);
  const auto steady = sync.steady_tracks();
  const auto drifting = sync.drifting_tracks(kMaxDriftHzPerS * mode_.symbol_s() * mode_.symbol_s());
  Vec fast_offsets = sync.offsets(fast_);
  fast_offsets[3] = drifting[0].offset;

  // A narrow model had more frequencies and drifts to choose from, and pays for that in its prior.
  const Channels groups[kGroups] = {
      {&steady_, Vec{steady[0].offset, steady[1].offset, drifting[0].offset, drifting[1].offset},
       Vec{0, 0, drifting[0].drift, drifting[1].drift}, Vec{-3, -3, -6, -6}},
      {&slow_, sync.offsets(slow_), Vec{}, Vec{-2.5f, -2, -1.5f, -1.5f}},
      {&fast_, fast_offsets, Vec{0, 0, 0, drifting[0].drift}, Vec{-1.5f, -2, -2.5f, -5}},
  };
  std::array<Vec, kGroups> evidence;
  best_ = 0;
  for (int group = 0; group < kGroups; group++) {
    trackers_[group].start(mode_, cells_, pilots_, groups[group]);
    evidence[group] = trackers_[group].evidence();
    if (max_of(evidence[group]) > max_of(evidence[best_])) best_ = group;
  }
  lane_ = best_lane(evidence[best_]);
  evidence_ = log_sum_exp(evidence);
}

void Demodulator::blend_channels(ToneTable& probability) {
  probability = {};
  float total = 0;
  for (int group = 0; group < kGroups; group++) {
    const Vec odds = vexp(trackers_[group].evidence() - trackers_[best_].evidence()[lane_]);
    if (group != best_ && max_of(odds) >= kMinChannelOdds) trackers_[group].refine();
    for (int lane = 0; lane < kLanes; lane++) {
      if (odds[lane] < kMinChannelOdds) continue;
      ToneTable own;
      trackers_[group].tone_probabilities(lane, Noise::gaussian, own);
      total += odds[lane];
      for (int n = 0; n < mode_.symbol_count; n++) {
        for (int tone = 0; tone < mode_.tone_count; tone++) {
          probability[n][tone] += odds[lane] / total * (own[n][tone] - probability[n][tone]);
        }
      }
    }
  }
}

void Demodulator::read(Reading reading) {
  reading_ = reading;
  ToneTable probability;
  if (reading == Reading::incoherent) {
    if (trackers_[best_].channels().fading->spread_tones[lane_] > kFlutterSpreadTones) {
      is_smeared_ = true;
      screen(centre_on_sync_power(window_, band_, at_), pilots_, LoudCells::signal);
    }
    read_incoherently(mode_, cells_, probability);
  } else if (reading == Reading::heavy_tailed) {
    trackers_[best_].tone_probabilities(lane_, Noise::heavy_tailed, probability);
  } else {
    blend_channels(probability);
  }
  const auto floored = [&](int n, int tone) { return with_error_floor(mode_, probability[n][tone]); };
  for (int i = 0; i < mode_.data_symbols(); i++) {
    for (int value = 0; value < mode_.tone_count; value++) {
      symbols_[i][value] = floored(mode_.data_position(i), mode_.gray[value]);
    }
  }
  pilot_fit_ = 0;
  for (int i = 0; i < mode_.data_symbols(); i++) {
    const int n = mode_.data_position(i);
    if (pilots_[n] != kUnknownTone) pilot_fit_ += std::log(mode_.tone_count * floored(n, pilots_[n]));
  }
  double odds = 1;
  for (int i = 0; i < mode_.sync_symbols(); i++) {
    odds *= mode_.tone_count * floored(mode_.sync_position(i), mode_.sync_tones[i]);
  }
  sync_log_odds_ = static_cast<float>(std::log(odds));
}

float Demodulator::evidence_of(const Tones& tones) const {
  std::array<Vec, kGroups> evidence;
  for (int group = 0; group < kGroups; group++) evidence[group] = trackers_[group].evidence_of(tones);
  return log_sum_exp(evidence);
}

Position Demodulator::position() const { return {at_.tone0 + trackers_[best_].channels().offset[lane_], at_.start}; }

}  // namespace hamdigi
