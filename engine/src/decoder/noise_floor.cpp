#include "noise_floor.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

constexpr float kLeastReachHz = 300.0f;
constexpr float kReachTones = 20.0f;
/// Outside this a radio's filter may have removed the noise.
constexpr float kPassbandLowHz = 300.0f, kPassbandHighHz = 2700.0f;
/// On a full band only the quietest frequencies show the noise.
constexpr float kQuietShare = 0.15f;
constexpr float kReferenceBandwidthHz = 2500.0f;
constexpr float kMinSnrDb = -30.0f;
constexpr float kMaxSnrDb = 49.0f;

}  // namespace

void NoiseFloor::update(int first_tone, const StripRow& level) {
  const int count = 2 * kSearchedTones;
  level_.resize(std::max<std::size_t>(level_.size(), 2 * first_tone + count));
  std::copy_n(level.begin(), count, level_.begin() + 2 * first_tone);
}

float NoiseFloor::snr_db(float cell_power, float tone0) const {
  const float reach_hz = std::max(kLeastReachHz, kReachTones * mode_.tone_spacing_hz());
  const auto levels_around = [&](float hz) {
    std::vector<float> levels;
    const float bins_per_hz = 2 / mode_.tone_spacing_hz();
    const int end = std::min(static_cast<int>((hz + reach_hz) * bins_per_hz), static_cast<int>(level_.size()));
    for (int bin = std::max(static_cast<int>((hz - reach_hz) * bins_per_hz), 0); bin < end; bin++) {
      if (level_[bin] > 0) levels.push_back(level_[bin]);
    }
    return levels;
  };
  const float middle_hz = (tone0 + mode_.middle_tone()) * mode_.tone_spacing_hz();
  std::vector<float> near = levels_around(std::clamp(middle_hz, kPassbandLowHz + reach_hz, kPassbandHighHz - reach_hz));
  if (near.empty()) near = levels_around(middle_hz);
  if (near.empty()) return kMaxSnrDb;
  const auto quiet = near.begin() + static_cast<int>(kQuietShare * near.size());
  std::nth_element(near.begin(), quiet, near.end());
  const float snr = cell_power / *quiet * mode_.tone_spacing_hz() / kReferenceBandwidthHz;
  return std::clamp(10 * std::log10(snr + 1e-9f), kMinSnrDb, kMaxSnrDb);
}

}  // namespace hamdigi
