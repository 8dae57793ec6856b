#include "drift_search.h"

#include <algorithm>

namespace hamdigi {

namespace {

/// What the arrays' cells must hold beyond the noise, all together and in the middle array.
constexpr float kMinExcess = 22.0f;       // At 11: steep +14. At 44: steep -154.
constexpr float kMinMiddleExcess = 5.0f;  // At 2.5: steep +6. At 10: steep -48.
/// Any two arrays lie on a line, so the three count for no more than this many times the weakest.
constexpr float kExcessOverWeakest = 10.0f;  // At 5: steep -6.
constexpr float kSyncOverWeakest = 7.0f;     // At 3.5: steep -40. At 14: steep +4.
/// There are two dozen drifts for each place, and few signals have any.
constexpr float kDriftCost = 8.0f;  // At 4: steep +16. At 16: steep -54.

Vec sum_of_three(Vec a, Vec b, Vec c, float over_weakest) {
  return vmin(a + b + c, vmin(vmin(a, b), c) * over_weakest);
}

}  // namespace

bool drift_parts_arrays(const ModeSpec& mode) {
  return mode.sync_blocks == 3 && mode.max_drift() * mode.sync_starts[1] > 0.5f;
}

IntVec may_drift(const StripRow* excess, int bin) {
  const Vec middle = load(&excess[1][bin]);
  if (max_of(middle) < kMinMiddleExcess) return IntVec{};
  const auto best_near = [&](int block) {
    Vec best = load(&excess[block][bin - kDriftBins]);
    for (int i = 1 - kDriftBins; i <= kDriftBins; i++) best = vmax(best, load(&excess[block][bin + i]));
    return best;
  };
  return sum_of_three(best_near(0), middle, best_near(2), kExcessOverWeakest) >= splat(kMinExcess);
}

std::optional<DriftingArrays> follow_drift(const ModeSpec& mode, const ArrayMap& arrays, int frame, int bin,
                                           float min_sync) {
  constexpr int kReach = kDriftBins * kBinOffsets;
  Vec first[2 * kReach + kBinOffsets], last[2 * kReach + kBinOffsets];
  for (int i = 0; i <= 2 * kDriftBins; i++) {
    std::copy_n(arrays.powers(frame, 0, bin - kDriftBins + i).begin(), kBinOffsets, first + i * kBinOffsets);
    std::copy_n(arrays.powers(frame, 2, bin - kDriftBins + i).begin(), kBinOffsets, last + i * kBinOffsets);
  }
  const ArrayPowers middle = arrays.powers(frame, 1, bin);
  DriftingArrays best{0, 0, 0, min_sync};
  for (int offset = 0; offset < kBinOffsets; offset++) {
    for (int rise = -kReach; rise <= kReach; rise++) {
      const Vec sync =
          sum_of_three(first[kReach + offset - rise], middle[offset], last[kReach + offset + rise], kSyncOverWeakest) -
          kDriftCost;
      if (max_of(sync) <= best.sync) continue;
      best = {best_lane(sync), offset, static_cast<float>(rise) / (2 * kBinOffsets * mode.sync_starts[1]),
              max_of(sync)};
    }
  }
  return best.drift != 0 ? std::optional(best) : std::nullopt;
}

}  // namespace hamdigi
