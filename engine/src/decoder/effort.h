#pragma once

#include "decoder.h"
#include "search.h"

namespace hamdigi {

/// What one depth spends. Every depth accepts a word by the same test.
struct Effort {
  int passes;
  SearchGrid grid;
  float min_sync;           // Of a peak in the search.
  int max_candidates;       // In a pass.
  float min_sync_log_odds;  // From the cells' powers, before any tracking.
  float min_evidence;       // After screening.
  float retry_sync;         // A failed candidate above this is tried again with its loud cells taken for signal.
  int faded_frames;         // Tried in the second look; 0 for no second look.
  int timing_steps;         // To either side of a near miss.
  float min_promise;        // The log-odds that the right word must be expected to reach, for a form to be tried.
  int max_forms;            // For each reading of a candidate.
  int list_runs;            // For each form.
  int list_size;
};

[[nodiscard]] inline Effort effort_of(Depth depth) {
  // clang-format off
  static constexpr Effort kEfforts[] = {
      // passes grid   sync   count odds evidence retry faded steps promise forms runs list
      {3,    {9, 8},   14.5f, 150,  5,   24,      40,   0,    0,    -4,     2,    1,   200},
      {4,    {12, 8},  13.0f, 300,  2,   18,      24,   10,   1,    -11,    3,    1,   800},
      {10,   {12, 12}, 12.5f, 400,  0,   14,      22,   20,   2,    -19,    5,    2,   3500},
  };
  // clang-format on
  return kEfforts[static_cast<int>(depth)];
}

}  // namespace hamdigi
