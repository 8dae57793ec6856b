#pragma once

#include "decoder.h"
#include "search.h"

namespace hamdigi {

/// What one depth spends. Every depth accepts a word by the same test.
struct Effort {
  int passes;
  SearchGrid grid;
  float min_sync;            // For three Costas arrays; each further one adds 1.
  float max_candidates;      // In a pass.
  float min_sync_log_odds;   // Of the cells' powers, before any tracking.
  float min_first_evidence;  // After screening.
  float min_promise;         // The odds, in nats, that the right word is expected to reach, for a form to be tried.
  float max_forms;
  float list_size;
  float list_runs;  // For each form.
  float retry_sync;  // A failed candidate above this is tried again with other weights.
};

[[nodiscard]] inline Effort effort_of(Depth depth) {
  // clang-format off
  switch (depth) {
    case Depth::fast:   return {3, {9, 8},   14.0f, 200, 4, 22, -4,  2, 200,  1, 30};
    case Depth::normal: return {3, {12, 8},  13.0f, 300, 2, 18, -8,  3, 800,  1, 22};
    case Depth::deep:   break;
  }
  return                       {4, {12, 12}, 12.5f, 400, 0, 14, -12, 4, 2000, 2, 18};
  // clang-format on
}

}  // namespace hamdigi
