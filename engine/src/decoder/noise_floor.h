#pragma once

#include <vector>

#include "strip.h"

namespace hamdigi {

/// The noise between the signals, across the band, for reporting SNR.
class NoiseFloor {
 public:
  explicit NoiseFloor(const ModeSpec& mode) : mode_(mode) {}

  /// Takes in the levels of the strip that begins at `first_tone`.
  void update(int first_tone, const StripRow& level);
  /// Against the noise in 2500 Hz, of a signal with this power in a tone cell.
  [[nodiscard]] float snr_db(float cell_power, float tone0) const;

 private:
  const ModeSpec& mode_;
  std::vector<float> level_;  // Two per tone spacing; 0 where nothing was measured.
};

}  // namespace hamdigi
