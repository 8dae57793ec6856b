#pragma once

#include <cstdint>
#include <optional>
#include <vector>

#include "resampler.h"
#include "sample_ring.h"

namespace hamdigi::audio {

struct Stream {
  std::int64_t origin;  // The position of its sample 0.
  int rate_hz;
};

/// The last 43 s of received audio at 12 kHz. Pieces come at their stream's rate, in any order and any number of times.
class AudioBuffer {
 public:
  static constexpr std::int64_t kCapacity = 1 << 19;

  void write(const Stream& stream, std::int64_t first_sample, const std::vector<float>& samples);
  [[nodiscard]] std::vector<float> read(std::int64_t position, std::int64_t count) const {
    return output_.read(position, count);
  }

 private:
  void resample(std::int64_t first_sample, const float* samples, std::int64_t count);

  Stream stream_{0, 0};
  std::optional<Resampler> resampler_;
  SampleRing input_{kCapacity};
  SampleRing output_{kCapacity};
};

}  // namespace hamdigi::audio
