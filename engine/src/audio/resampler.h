#pragma once

#include <cstdint>
#include <vector>

#include "sample_ring.h"

namespace hamdigi::audio {

/// Brings audio to 12 kHz with a polyphase low-pass filter. It has no state and no delay: output n lies at the time
/// of input n * rate / 12000, so any stretch can be worked out again when a late packet fills a hole.
class Resampler {
 public:
  explicit Resampler(int rate_hz);

  /// An input sample bears on the outputs this many input samples to either side.
  [[nodiscard]] int reach() const { return tap_count_ / 2; }
  [[nodiscard]] std::int64_t output_at(std::int64_t input) const;
  /// `first_output` is not negative.
  [[nodiscard]] std::vector<float> run(const SampleRing& input, std::int64_t first_output, std::int64_t count) const;

 private:
  int rate_hz_;
  int tap_count_;
  int phase_count_;
  std::vector<float> taps_;  // A row for each phase.
};

}  // namespace hamdigi::audio
