#pragma once

#include <vector>

#include "mode.h"

namespace hamdigi {

/// A transmission with tone 0 at 0 Hz. At audio frequency f and rate r, sample n is
/// `envelope[n] * sin(2 pi (phase_turns[n] + f n / r))`.
struct Waveform {
  std::vector<float> phase_turns;  // Within 0..1.
  std::vector<float> envelope;
};

/// How far a symbol's phase advance has come, from 0 to 1, at each sample of the symbol before, its own and the next.
[[nodiscard]] std::vector<float> phase_pulse(const ModeSpec& mode, int samples_per_symbol, float lead_samples);

/// The Gaussian-smoothed FSK waveform of `mode.symbol_count` tones, ramps included, at any number of samples a symbol.
/// Sample n is taken at n + `lead_samples` (0 to 1), for a signal that starts between two samples.
[[nodiscard]] Waveform make_waveform(const ModeSpec& mode, const std::uint8_t* tones, int samples_per_symbol,
                                     float lead_samples = 0);

}  // namespace hamdigi
