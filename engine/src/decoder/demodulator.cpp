#include "demodulator.h"

#include <cmath>
#include <limits>

#include "fine_sync.h"
#include "incoherent.h"

namespace hamdigi {

namespace {

constexpr float kMaxDriftHzPerS = 0.2f;
/// No symbol is trusted further than this: interference that the weights missed must not veto the right word.
constexpr float kSymbolErrorFloor = 0.01f;
/// Beyond this spread the search's frequency is a chance peak, not the signal's centre.
constexpr float kFlutterSpreadTones = 0.3f;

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

  ToneTable guess;
  guess_tones(mode_, cells_, pilots_, guess);
  const FineSync sync(mode_, window_.plans(), cells_, guess);
  trackers_[0].start(mode_, cells_, pilots_, {&screening_, sync.offsets(screening_), Vec{}, Vec{-2, -1, -1, -1}});
  best_ = 0, lane_ = best_lane(trackers_[0].evidence());
  return trackers_[0].evidence()[lane_];
}

float Demodulator::demodulate() {
  at_ = {position().tone0, at_.start + trackers_[best_].timing_error(lane_)};
  measure_cells(window_, band_, at_, loud_, cells_);
  track_all_channels();
  trackers_[best_].refine();
  is_smeared_ = trackers_[best_].channels().fading->spread_tones[lane_] > 1;
  return evidence_;
}

void Demodulator::track_all_channels() {
  ToneTable guess;
  guess_tones(mode_, cells_, pilots_, guess);
  const FineSync sync(mode_, window_.plans(), cells_, guess);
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

void Demodulator::read(Reading reading) {
  reading_ = reading;
  ToneTable probability;
  if (reading == Reading::incoherent) {
    if (trackers_[best_].channels().fading->spread_tones[lane_] > kFlutterSpreadTones) {
      screen(centre_on_sync_power(window_, band_, at_), pilots_, LoudCells::signal,
             -std::numeric_limits<float>::infinity());
    }
    read_incoherently(mode_, cells_, probability);
  } else {
    trackers_[best_].tone_probabilities(lane_, reading == Reading::gaussian ? Noise::gaussian : Noise::heavy_tailed,
                                        probability);
  }
  const auto floored = [&](int n, int tone) {
    return (1 - kSymbolErrorFloor) * probability[n][tone] + kSymbolErrorFloor / mode_.tone_count;
  };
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
