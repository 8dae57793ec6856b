#include "demodulator.h"

#include <cmath>
#include <limits>

#include "fine_sync.h"
#include "incoherent.h"

namespace hamdigi {

namespace {

constexpr float kNoEvidence = -1e30f;
/// In tone spacings per symbol. It is 0.2 Hz a second in FT8, which is about where the search for drift takes over.
constexpr float kMaxDrift = 0.005f;  // Flat.
/// A group of channels is not tracked if the screening's evidence for it is this far behind the best, and not tracked
/// again if its own is this far behind.
constexpr float kScreenedReach = 10.0f;  // At 5: drift -5.
constexpr float kTrackedReach = 8.0f;    // Flat.
/// Beyond this spread the search's frequency is a chance peak, not the signal's centre.
constexpr float kFlutterSpreadTones = 0.3f;  // At 0.6: flutter +4.
/// The timing is corrected a second time, for a signal with this much evidence that is still this far off.
constexpr float kFineTimingEvidence = 20.0f;  // At 40: drift -4.
constexpr float kFineTimingSymbols = 0.005f;  // Flat.
/// A channel that is less likely than this, against the best, has no say in the tones.
constexpr float kMinChannelOdds = 0.05f;  // Flat.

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
      // Doppler spreads in Hz. The last two steady lanes and the last fast one also drift. They run from a steady path
      // to flutter in about equal ratios. All doubled: drift -4.
      screening_(mode_, Vec{0, 0.2f, 0.6f, 2.0f}),
      steady_(mode_, Vec{0, 0, 0.02f, 0.02f}),
      slow_(mode_, Vec{0.08f, 0.2f, 0.4f, 0.75f}),
      fast_(mode_, Vec{1.3f, 2.5f, 7.0f, 0.2f}) {}

float Demodulator::screen(Position at, float drift, const Pilots& pilots, const Surroundings& surroundings,
                          float min_sync_log_odds) {
  drift_ = drift, pilots_ = pilots, surroundings_ = surroundings;
  extract_candidate(window_, at, drift, band_);
  return screen_at(at, min_sync_log_odds);
}

float Demodulator::screen_at(Position at, float min_sync_log_odds) {
  at_ = at;
  measure_cells(window_, band_, at, surroundings_, cells_);
  if (hamdigi::sync_log_odds(mode_, cells_) < min_sync_log_odds) return -std::numeric_limits<float>::infinity();

  guess_tones(mode_, cells_, pilots_, guess_);
  const FineSync sync(mode_, window_.plans(), cells_, guess_);
  trackers_[0].start(mode_, cells_, pilots_, {&screening_, sync.offsets(screening_), Vec{}, Vec{-2, -1, -1, -1}});
  is_tracked_ = {true}, is_smeared_ = false;
  best_ = 0, lane_ = best_lane(trackers_[0].evidence());
  return evidence_ = trackers_[0].evidence()[lane_];
}

float Demodulator::realign() {
  const auto error = gross_error(mode_, cells_, guess_);
  if (!error) return evidence_;
  const Position first = at_;
  const float first_evidence = evidence_;
  return screen_at(first + *error) >= first_evidence ? evidence_ : screen_at(first);
}

float Demodulator::demodulate() {
  // The slow group is always tracked. The others lie between two of the screening's models.
  const IntVec is_near = trackers_[0].evidence() > splat(evidence_ - kScreenedReach);
  is_tracked_ = {is_near[0] || is_near[1], true, is_near[2] || is_near[3]};
  track_channels(at_.start + trackers_[0].timing_error(lane_));
  const float late = trackers_[best_].timing_error(lane_);
  if (evidence_ >= kFineTimingEvidence && std::abs(late) >= kFineTimingSymbols) track_from(at_.start + late);
  return evidence_;
}

void Demodulator::track_from(float start) {
  for (int group = 0; group < kGroups; group++) {
    is_tracked_[group] = is_tracked_[group] && max_of(trackers_[group].evidence()) > evidence_ - kTrackedReach;
  }
  is_tracked_[best_] = true;
  track_channels(start);
}

void Demodulator::track_channels(float start) {
  at_ = {position().tone0, start};
  measure_cells(window_, band_, at_, surroundings_, cells_);
  guess_tones(mode_, cells_, pilots_, guess_);
  const FineSync sync(mode_, window_.plans(), cells_, guess_);

  const auto steady = sync.steady_tracks();
  const auto drifting =
      is_tracked_[0] || is_tracked_[2] ? sync.drifting_tracks(std::min(kMaxDrift, mode_.max_drift())) : steady;
  Vec fast_offsets = is_tracked_[2] ? sync.offsets(fast_) : Vec{};
  fast_offsets[3] = drifting[0].offset;
  // A narrow model had more frequencies and drifts to choose from, and pays for that in its prior. The priors all
  // doubled: drift -7.
  const Channels groups[kGroups] = {
      {&steady_, Vec{steady[0].offset, steady[1].offset, drifting[0].offset, drifting[1].offset},
       Vec{0, 0, drifting[0].drift, drifting[1].drift}, Vec{-3, -3, -6, -6}},
      {&slow_, is_tracked_[1] ? sync.offsets(slow_) : Vec{}, Vec{}, Vec{-2.5f, -2, -1.5f, -1.5f}},
      {&fast_, fast_offsets, Vec{0, 0, 0, drifting[0].drift}, Vec{-1.5f, -2, -2.5f, -5}},
  };
  std::array<Vec, kGroups> evidence;
  best_ = 0;
  for (int group = 0; group < kGroups; group++) {
    if (is_tracked_[group]) trackers_[group].start(mode_, cells_, pilots_, groups[group]);
    evidence[group] = is_tracked_[group] ? trackers_[group].evidence() : splat(kNoEvidence);
    if (max_of(evidence[group]) > max_of(evidence[best_])) best_ = group;
  }
  lane_ = best_lane(evidence[best_]);
  evidence_ = log_sum_exp(evidence);
  trackers_[best_].refine();
  is_smeared_ = trackers_[best_].channels().fading->spread_tones[lane_] > 1;
}

void Demodulator::blend_channels(ToneTable& probability) {
  probability = {};
  float total = 0;
  for (int group = 0; group < kGroups; group++) {
    if (!is_tracked_[group]) continue;
    const Vec odds = vexp(trackers_[group].evidence() - trackers_[best_].evidence()[lane_]);
    if (group != best_ && max_of(odds) >= kMinChannelOdds) trackers_[group].refine();
    for (int lane = 0; lane < kLanes; lane++) {
      if (odds[lane] < kMinChannelOdds) continue;
      ToneTable own;
      trackers_[group].tone_probabilities(lane, Noise::gaussian, own);
      total += odds[lane];
      for (int n = 0; n < mode_.symbol_count; n++) {
        for (int tone = 0; tone < mode_.tone_count; tone += kLanes) {
          const Vec so_far = load(&probability[n][tone]);
          store(&probability[n][tone], so_far + odds[lane] / total * (load(&own[n][tone]) - so_far));
        }
      }
    }
  }
}

void Demodulator::read(Reading reading) {
  reading_ = reading;
  if (reading == Reading::incoherent) {
    if (trackers_[best_].channels().fading->spread_tones[lane_] > kFlutterSpreadTones) {
      screen(centre_on_sync_power(window_, band_, at_), drift_, pilots_, {LoudCells::signal});
      is_smeared_ = true;
    }
    read_incoherently(mode_, cells_, probability_);
  } else if (reading == Reading::heavy_tailed) {
    trackers_[best_].tone_probabilities(lane_, Noise::heavy_tailed, probability_);
  } else {
    blend_channels(probability_);
  }
  const auto floored = [&](int n, int tone) { return with_error_floor(mode_, probability_[n][tone]); };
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
  Vec odds = splat(1);  // An array in each lane.
  for (int i = 0; i < mode_.sync_symbols(); i++) {
    odds[i / mode_.sync_length] *= mode_.tone_count * floored(mode_.sync_position(i), mode_.sync_tones[i]);
  }
  array_log_odds_ = vlog(odds);
}

float Demodulator::evidence_of(const Tones& tones) const {
  std::array<Vec, kGroups> evidence;
  for (int group = 0; group < kGroups; group++) {
    evidence[group] = is_tracked_[group] ? trackers_[group].evidence_of(tones) : splat(kNoEvidence);
  }
  return log_sum_exp(evidence);
}

SoftSignal Demodulator::soft_signal(Baseband& band) const {
  SoftSignal signal{at_, probability_, {}, {}, trackers_[best_].channels().offset[lane_]};
  for (int n = 0; n < mode_.symbol_count; n++) {
    const Gain gain = trackers_[best_].gain(n);
    signal.gain[n] = lane_of(gain.mean, lane_) * cells_.unit;
    signal.gain_variance[n] = gain.variance[lane_] * cells_.unit * cells_.unit;
    if (pilots_[n] == kUnknownTone) continue;
    signal.probability[n] = {};
    signal.probability[n][pilots_[n]] = 1;
  }
  band = band_;
  draw_mean(window_, signal, band);
  return signal;
}

Position Demodulator::position() const { return {at_.tone0 + trackers_[best_].channels().offset[lane_], at_.start}; }

}  // namespace hamdigi
