#pragma once

#include <vector>

#include "cells.h"

namespace hamdigi {

/// A signal that is not decoded, as far as its demodulator can tell.
struct SoftSignal {
  Position at;
  ToneTable probability;
  PerSymbol gain;  // In the middle of each symbol, as a cell measured at `at` shows it.
  std::array<float, kMaxSymbols> gain_variance;
  float offset;  // Of its carrier from `at`, in tone spacings.

  [[nodiscard]] Position position() const { return {at.tone0 + offset, at.start}; }
};

/// Overwrites `band`, from which the signal's cells were measured, with its mean over all the tones that it may have.
void draw_mean(const Window& window, const SoftSignal& signal, Baseband& band);

/// Adds the power that subtracting that mean is expected to leave in each cell of a signal at `at`.
void add_leftover(const ModeSpec& mode, const SoftSignal& signal, Position at, ToneTable& power);

}  // namespace hamdigi
