#pragma once

#include <map>
#include <vector>

#include "strip.h"

namespace hamdigi {

/// The noise between the signals, across the band, for reporting SNR.
class NoiseFloor {
 public:
  explicit NoiseFloor(const ModeSpec& mode) : mode_(mode) {}

  /// Takes in the patches of the strip that begins at `first_tone`, in place of any earlier ones there.
  void update(int first_tone, const Strip& strip);
  /// Against the noise in 2500 Hz, of a signal with this power in a tone cell.
  [[nodiscard]] float snr_db(float cell_power, float tone0) const;

 private:
  [[nodiscard]] std::vector<float> patches_around(float hz, float reach_hz) const;

  const ModeSpec& mode_;
  std::map<int, std::vector<float>> patches_;  // By column, counted from 0 Hz.
};

}  // namespace hamdigi
