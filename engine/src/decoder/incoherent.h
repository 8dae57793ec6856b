#pragma once

#include "cells.h"

namespace hamdigi {

// The path for signals whose phase cannot be followed: polar flutter, a jump in timing, an unsteady transmitter.

/// The place near `at` where the sync cells hold the most power. The coherent search locks on to a chance peak of a
/// fluttering signal's spectrum, which may be a whole tone off its centre.
[[nodiscard]] Position centre_on_sync_power(const Window& window, const Baseband& band, Position at);

/// How likely each tone is from power alone, allowing for as much spill into other tones as the sync symbols show.
void read_incoherently(const ModeSpec& mode, const Cells& cells, ToneTable& probability);

}  // namespace hamdigi
