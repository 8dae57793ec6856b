#pragma once

#include <vector>

#include "search.h"

namespace hamdigi {

/// Finds signals whose Costas arrays have faded, by the powers in all their symbols: nearly every symbol of a signal
/// has one loud tone. Other signals look the same, so this is for what is left once they are subtracted. Searches
/// `kSearchedTones` from `first_tone` on. A candidate's `sync` is the evidence of its whole frame.
void search_frames(const Window& window, int first_tone, const Region& region, std::vector<Candidate>& out);

}  // namespace hamdigi
