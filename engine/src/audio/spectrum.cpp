#include "spectrum.h"

#include <algorithm>
#include <array>
#include <cmath>

namespace hamdigi::audio {
namespace {

// core/receiver/engine.js tells the waterfall these two.
constexpr float kFloorByte = 48;
constexpr float kStepsPerDb = 4;

constexpr float kSilenceDb = -200;
/// The floor is judged from 300 to 2800 Hz, in stretches.
constexpr int kFirstFloorBin = 51, kStretchBins = 53, kStretches = 8;
/// A stretch's noise is judged by its lowest eighth, which even a crowded band leaves free. The mean lies above that.
constexpr int kQuietBins = kStretchBins / 8;
constexpr float kQuietToMeanDb = 4.7f;
/// The quietest stretches may lie outside the radio's passband.
constexpr int kStretchesOutside = 2;
/// Behind a narrow filter most stretches hold nothing, and the floor is taken from those that do.
constexpr float kMaxBelowLoudestStretchDb = 25;
/// In audio without noise, the floor would otherwise be the rounding error.
constexpr float kMaxBelowPeakDb = 70;
/// The floor moves gently, unless the level has plainly been changed.
constexpr float kFollowShare = 0.15f, kJumpDb = 8;

float estimate_floor_db(std::vector<float> power_db) {
  const float peak_db = *std::max_element(power_db.begin() + kFirstFloorBin, power_db.end());
  std::array<float, kStretches> floors_db;
  auto stretch = power_db.begin() + kFirstFloorBin;
  for (float& floor_db : floors_db) {
    std::nth_element(stretch, stretch + kQuietBins, stretch + kStretchBins);
    floor_db = stretch[kQuietBins] + kQuietToMeanDb;
    stretch += kStretchBins;
  }
  std::sort(floors_db.begin(), floors_db.end());
  return std::max(
      {floors_db[kStretchesOutside], floors_db.back() - kMaxBelowLoudestStretchDb, peak_db - kMaxBelowPeakDb});
}

}  // namespace

Spectrum::Spectrum() {
  for (int index = 0; index < kWindow; ++index) {
    window_.push_back(static_cast<float>(std::pow(std::sin(M_PI * (index + 0.5) / kWindow), 2)));
  }
}

std::vector<float> Spectrum::power_db(const std::vector<float>& audio) {
  std::vector<float> power(kBins);
  // Padded to twice the window: the odd bins of that transform lie at the middles of ours.
  AlignedVector<float> padded(2 * kWindow);
  AlignedVector<Complex> bins(kWindow);
  for (int start = 0; start < kWindows * kHop; start += kHop) {
    for (int index = 0; index < kWindow; ++index) padded[index] = window_[index] * audio[start + index];
    fft_.forward(padded.data(), bins.data());
    for (int bin = 0; bin < kBins; ++bin) power[bin] += power_of(bins[2 * bin + 1]);
  }
  for (float& value : power) value = std::max(kSilenceDb, 10 * std::log10(value));
  return power;
}

std::vector<std::uint8_t> Spectrum::row(const std::vector<float>& audio) {
  std::vector<std::uint8_t> row(kBins);
  const auto power = power_db(audio);
  const float estimate_db = estimate_floor_db(power);
  if (estimate_db <= kSilenceDb + kQuietToMeanDb) return row;

  const bool jumps = !floor_db_ || std::abs(estimate_db - *floor_db_) > kJumpDb;
  floor_db_ = jumps ? estimate_db : *floor_db_ + kFollowShare * (estimate_db - *floor_db_);
  std::transform(power.begin(), power.end(), row.begin(), [this](float db) {
    return static_cast<std::uint8_t>(std::clamp(kFloorByte + kStepsPerDb * (db - *floor_db_) + 0.5f, 0.f, 255.f));
  });
  return row;
}

}  // namespace hamdigi::audio
