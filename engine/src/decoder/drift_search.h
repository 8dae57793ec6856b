#pragma once

#include <optional>

#include "array_map.h"

namespace hamdigi {

// A signal that drifts by `kMaxDriftHzPerS` has its outer Costas arrays up to a tone spacing from the middle one in
// FT8. The other modes' frames are too short and their tones too wide for that to show here; `FineSync` finds their
// drift.

/// To either side of the middle array's bin.
constexpr int kDriftBins = 2;

/// Three arrays in a straight line through the middle one's bin.
struct DriftingArrays {
  int timing, offset;  // Of the middle one, as in `ArrayPowers`.
  float drift;         // In tone spacings per symbol.
  float sync;          // Their power, less the cost of having chosen among many drifts.
};

[[nodiscard]] bool drift_parts_arrays(const ModeSpec& mode);

/// For the four bins from `bin` on, all ones where each array has enough `ArrayMap::measure_excess` within reach.
[[nodiscard]] IntVec may_drift(const StripRow* excess, int bin);

[[nodiscard]] std::optional<DriftingArrays> follow_drift(const ModeSpec& mode, const ArrayMap& arrays, int frame,
                                                         int bin, float min_sync);

}  // namespace hamdigi
