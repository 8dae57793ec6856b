#pragma once

#include <algorithm>
#include <cmath>
#include <utility>
#include <vector>

#include "../decoder/simd.h"

namespace hamdigi::audio {

struct Level {
  float rms = 0, peak = 0;
  bool clipped = false;
};

/// Measures audio as it came from the sound card: resampling would round off the flat tops that mark clipping.
class LevelMeter {
 public:
  void add(const std::vector<float>& samples) {
    Vec energy{}, top{};
    for (std::size_t index = 0; index + 4 <= samples.size(); index += 4) {
      const Vec values = load(samples.data() + index);
      energy += values * values;
      top = vmax(top, values * values);
    }
    const float peak = std::sqrt(max_of(top));
    if (peak >= kFullScale) {
      sums_.clipped += std::count_if(samples.begin(), samples.end(), [](float x) { return std::abs(x) >= kFullScale; });
    }
    sums_.peak = std::max(sums_.peak, peak);
    sums_.energy += sum_of(energy);
    sums_.count += samples.size() / 4 * 4;
  }

  /// The level since the last call, or the last one again if no audio has come.
  Level take() {
    if (sums_.count == 0) return last_;
    const Sums sums = std::exchange(sums_, Sums{});
    last_ = {static_cast<float>(std::sqrt(sums.energy / static_cast<double>(sums.count))), sums.peak,
             sums.clipped >= kClippedSamples};
    return last_;
  }

 private:
  static constexpr float kFullScale = 0.999f;
  /// One crash of static may touch the limit without the level being too high.
  static constexpr std::ptrdiff_t kClippedSamples = 3;

  struct Sums {
    double energy = 0;
    float peak = 0;
    std::size_t count = 0;
    std::ptrdiff_t clipped = 0;
  };
  Sums sums_;
  Level last_;
};

}  // namespace hamdigi::audio
