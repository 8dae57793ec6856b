#include "noise_floor.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

constexpr int kColumnTones = kPatchSize / 2;
constexpr float kLeastReachHz = 300.0f;  // At 150: SNR error +0.1 dB.
constexpr float kReachTones = 20.0f;     // Flat.
/// Outside this a radio's filter may have removed the noise.
constexpr float kPassbandLowHz = 300.0f, kPassbandHighHz = 2700.0f;
/// On a full band only the quietest patches show the noise. By chance they hold less than its mean.
constexpr float kQuietShare = 0.05f;    // At 0.1: SNR error +0.3 dB.
constexpr float kQuietOverMean = 0.8f;  // At 0.6: SNR error +1.1 dB.

constexpr float kReferenceBandwidthHz = 2500.0f;
/// The range of a report.
constexpr float kMinSnrDb = -30.0f, kMaxSnrDb = 49.0f;

}  // namespace

void NoiseFloor::update(int first_tone, const Strip& strip) {
  int column = (first_tone + kColumnTones / 2) / kColumnTones;
  for (const auto& patches : strip.patches) patches_[column++] = patches;
}

std::vector<float> NoiseFloor::patches_around(float hz, float reach_hz) const {
  std::vector<float> near;
  for (const auto& [column, patches] : patches_) {
    const float column_hz = (column + 0.5f) * kColumnTones * mode_.tone_spacing_hz();
    if (std::abs(column_hz - hz) <= reach_hz) near.insert(near.end(), patches.begin(), patches.end());
  }
  return near;
}

float NoiseFloor::snr_db(float cell_power, float tone0) const {
  const float middle_hz = (tone0 + mode_.middle_tone()) * mode_.tone_spacing_hz();
  const float reach_hz = std::max(kLeastReachHz, kReachTones * mode_.tone_spacing_hz());
  auto near = patches_around(std::clamp(middle_hz, kPassbandLowHz + reach_hz, kPassbandHighHz - reach_hz), reach_hz);
  if (near.empty()) near = patches_around(middle_hz, reach_hz);
  if (near.empty()) return kMinSnrDb;
  const auto quiet = near.begin() + static_cast<int>(kQuietShare * near.size());
  std::nth_element(near.begin(), quiet, near.end());
  const float noise = std::max(*quiet / kQuietOverMean, 1e-20f) * kReferenceBandwidthHz / mode_.tone_spacing_hz();
  return std::clamp(10 * std::log10(cell_power / noise + 1e-9f), kMinSnrDb, kMaxSnrDb);
}

}  // namespace hamdigi
