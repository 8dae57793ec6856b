#pragma once

#include "decoder.h"

namespace hamdigi {

/// What one depth spends. Every depth accepts a word by the same test.
struct Effort {
  int passes;
  float min_excess;         // Of the powers in the sync cells, before they are correlated: see `SearchLimits`.
  float min_sync;           // Of a peak in the search.
  int max_candidates;       // In a pass.
  float prompt_sync;        // Above this a candidate does not wait for the next pass when a neighbour has gone.
  float min_sync_log_odds;  // From the cells' powers, before any tracking.
  float min_evidence;       // After screening.
  float retry_sync;         // A failed candidate above this is tried again as one of a crowd.
  int faded_frames;         // Tried in the second look; 0 for no second look.
  int pileups;              // Tried after that.
  int timing_steps;         // To either side of a near miss.
  float min_prospect;       // For a form to be tried: see word_finder.h.
  int max_forms;            // For each reading of a candidate.
  int list_runs;            // For each form.
  int list_size;
};

/// The last row was swept. A lower `min_evidence`, `retry_sync` or `min_prospect` costs over a fifth more CPU and gains
/// nothing. `min_sync` 14: weak -8. `min_excess` 2: weak -10. 200 candidates: weak -7. `min_evidence` 28: weak -19.
/// `min_prospect` -18: off-air -37. Two forms: off-air -15. Lists of 1750: weak -6. The rest is flat. The first row is
/// cut down until the off-air recordings take a seventieth of the CPU that WSJT-X needs, and the second lies between.
[[nodiscard]] inline Effort effort_of(Depth depth) {
  // clang-format off
  static constexpr Effort kEfforts[] = {
      // passes excess sync   count prompt odds evidence retry faded pileups steps prospect forms runs list
      {2,       2.6f,  16.5f, 150,  35,    5,   24,      40,   0,    0,      0,    -18,     2,    1,   400},
      {4,       1.5f,  13.0f, 300,  999,   2,   18,      24,   10,   4,      2,    -22,     3,    1,   1000},
      {10,      1.0f,  12.5f, 400,  999,   0,   14,      22,   20,   12,     5,    -36,     5,    2,   3500},
  };
  // clang-format on
  return kEfforts[static_cast<int>(depth)];
}

}  // namespace hamdigi
