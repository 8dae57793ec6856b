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

/// How far a symbol's phase advance has come, from 0 to 1, at `t` symbols after its middle.
[[nodiscard]] double phase_pulse(float bt, double t);

/// The Gaussian-smoothed FSK waveform of `mode.symbol_count` tones, ramps included, at any number of samples a symbol.
[[nodiscard]] Waveform make_waveform(const ModeSpec& mode, const std::uint8_t* tones, int samples_per_symbol);

}  // namespace hamdigi
