#pragma once

#include <vector>

#include "array_correlator.h"

namespace hamdigi {

/// What a strip shows of the Costas arrays of frames that start at one step of a run of symbols. A frame is known by
/// its place in that run and by the bin of its lowest tone. Powers are in units of the noise.
class ArrayMap {
 public:
  explicit ArrayMap(const Window& window) : window_(window), mode_(window.mode()), correlator_(mode_) {}

  /// Takes up a strip, which must last while it is searched.
  void open(const Strip& strip, int first_symbol, int frame_count);
  void measure(int step);

  /// By how much the powers of an array's cells add up to more than noise, for the bins from `first_bin` to before
  /// `end_bin`. This is the cheap test.
  void measure_excess(int frame, int block, int first_bin, int end_bin, StripRow& out) const;

  /// The array's coherent power, which is 1 on average where there is no signal.
  [[nodiscard]] ArrayPowers powers(int frame, int block, int bin) const {
    const int first = frame + mode_.sync_starts[block];
    return correlator_.powers(&spectra_[first], block, bin, inverse_noise_[first][bin]);
  }

 private:
  void measure_noise();

  const Window& window_;
  const ModeSpec& mode_;
  const ArrayCorrelator correlator_;
  const Strip* strip_ = nullptr;
  int first_symbol_ = 0;
  // A row for each symbol from the first on.
  std::vector<bool> holds_sync_;
  AlignedVector<StripSpectrum> spectra_;
  std::vector<StripRow> powers_;
  std::vector<StripRow> inverse_noise_;  // One over the power that noise gives an array that starts there.
  std::vector<StripRow> band_powers_;
};

}  // namespace hamdigi
