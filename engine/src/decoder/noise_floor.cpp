#include "noise_floor.h"

#include <algorithm>
#include <cmath>

#include "level.h"

namespace hamdigi {

namespace {

constexpr float kReachHz = 300.0f;
/// On a full band only the quietest frequencies show the noise. By chance these read a little low.
constexpr float kQuietShare = 0.15f;
constexpr float kQuietBias = 1.0f;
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
  const int middle = static_cast<int>(2 * (tone0 + mode_.middle_tone()));
  const int reach = static_cast<int>(2 * kReachHz / mode_.tone_spacing_hz());
  std::vector<float> near;
  for (int bin = std::max(middle - reach, 0); bin < std::min(middle + reach, static_cast<int>(level_.size())); bin++) {
    if (level_[bin] > 0) near.push_back(level_[bin]);
  }
  if (near.empty()) near.push_back(kLeastCellPower);
  const auto quiet = near.begin() + static_cast<int>(kQuietShare * near.size());
  std::nth_element(near.begin(), quiet, near.end());
  const float snr = cell_power / (*quiet * kQuietBias) * mode_.tone_spacing_hz() / kReferenceBandwidthHz;
  return std::clamp(10 * std::log10(snr + 1e-9f), kMinSnrDb, kMaxSnrDb);
}

}  // namespace hamdigi
