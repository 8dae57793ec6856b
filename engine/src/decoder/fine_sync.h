#pragma once

#include <array>
#include <optional>
#include <vector>

#include "cells.h"
#include "gain_filter.h"

namespace hamdigi {

/// A straight track in frequency, as in `Channels`.
struct Track {
  float offset = 0, drift = 0;
  float power = 0;
};

/// Fading bends a Costas array's phase, which moves its peak in the search by up to half a tone. If the whole frame
/// shows that, what to add to the position.
[[nodiscard]] std::optional<Position> gross_error(const ModeSpec& mode, const Cells& cells,
                                                  const ToneTable& tone_probability);

/// Finds a candidate's exact frequency from its carrier: the likely tone of each symbol, with the tone steps taken out.
class FineSync {
 public:
  FineSync(const ModeSpec& mode, FftPlans& plans, const Cells& cells, const ToneTable& tone_probability);

  /// The best offset for each of four fading models.
  [[nodiscard]] Vec offsets(const Fading& fading) const;
  /// The two strongest spectral lines. Costas arrays far apart leave a steady signal's frequency ambiguous.
  [[nodiscard]] std::array<Track, 2> steady_tracks() const;
  /// The two strongest tracks that drift by up to `max_drift`.
  [[nodiscard]] std::array<Track, 2> drifting_tracks(float max_drift) const;

 private:
  static constexpr int kBins = 256;
  /// Power by frequency, with offset 0 in the middle.
  using Periodogram = std::array<float, kBins>;

  using Carrier = std::array<Complex, kMaxSymbols + 1>;

  /// `power` points at a peak that lies `bin` bins from offset 0.
  [[nodiscard]] static Track line_at(const float* power, int bin);
  /// Of the carrier with a drift taken out, of which only the sums over runs of `kRun` symbols are transformed.
  template <int kRun>
  [[nodiscard]] Track strongest_track(const Carrier& straightened) const;

  const ModeSpec& mode_;
  FftPlans& plans_;
  int reach_bins_;  // How far the search can have been off.
  Carrier carrier_{};
  Periodogram steady_;
};

}  // namespace hamdigi
