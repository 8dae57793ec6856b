#pragma once

#include <array>

#include "pilots.h"

namespace hamdigi {

/// A number for each tone of each symbol of a frame.
using ToneTable = std::array<std::array<float, kMaxTones>, kMaxSymbols>;

/// One candidate's tone cells, with phase continuous from symbol to symbol, so that a cell holds
/// `gain[n] * (tone == sent[n]) + noise`. Powers are in units of the noise in an undisturbed cell.
struct Cells {
  ToneTable re, im;
  ToneTable weight;  // One over each cell's noise and interference; 0 where there is no audio.
  float signal_power;
  float disturbance;  // The share of the cells' weight that interference has taken.

  [[nodiscard]] Complex at(int symbol, int tone) const { return {re[symbol][tone], im[symbol][tone]}; }
  [[nodiscard]] ComplexVec from(int symbol, int tone) const {
    return {load(&re[symbol][tone]), load(&im[symbol][tone])};
  }
};

/// What a cell far above the signal's level is taken for.
enum class LoudCells {
  interference,  // Right under a stronger neighbour.
  signal,        // Right for a signal that fades deeply.
};

/// Cuts out the band around a candidate, for `measure_cells`.
void extract_candidate(const Window& window, Position at, Baseband& out);

void measure_cells(const Window& window, const Baseband& band, Position at, LoudCells loud, Cells& out);

/// How likely each tone is from the cells' powers alone. Pilots get their known tones.
void guess_tones(const ModeSpec& mode, const Cells& cells, const Pilots& pilots, ToneTable& probability);

/// The log-odds, from the cells' powers alone, that the sync symbols hold the Costas arrays and not random tones.
[[nodiscard]] float sync_log_odds(const ModeSpec& mode, const Cells& cells);

}  // namespace hamdigi
