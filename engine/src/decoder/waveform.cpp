#include "waveform.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {
constexpr double kPi = 3.14159265358979323846;

/// How far a symbol's phase advance has come, from 0 to 1, at `t` symbols after its middle.
double phase_advance(float bt, double t) {
  // The frequency pulse is a difference of two error functions, so its integral has a closed form.
  const double c = kPi * std::sqrt(2 / std::log(2.0)) * bt;
  const auto erf_integral = [c](double x) {
    if (std::abs(c * x) > 4) return std::abs(x);  // To within single precision.
    return x * std::erf(c * x) + std::exp(-c * c * x * x) / (c * std::sqrt(kPi));
  };
  return 0.5 + 0.5 * (erf_integral(t + 0.5) - erf_integral(t - 0.5));
}

}  // namespace

std::vector<float> phase_pulse(const ModeSpec& mode, int samples_per_symbol, float lead_samples) {
  std::vector<float> pulse(3 * samples_per_symbol);
  for (int i = 0; i < 3 * samples_per_symbol; i++) {
    pulse[i] = static_cast<float>(phase_advance(mode.bt, (i + double{lead_samples}) / samples_per_symbol - 1.5));
  }
  return pulse;
}

Waveform make_waveform(const ModeSpec& mode, const std::uint8_t* tones, int samples_per_symbol, float lead_samples) {
  const int per_symbol = samples_per_symbol;
  const std::vector<float> pulse = phase_pulse(mode, per_symbol, lead_samples);

  // Ramp symbols sit at tone 0; without them the first and last tones are held.
  const auto tone_at = [&](int symbol) -> float {
    const int inside = std::clamp(symbol, 0, mode.symbol_count - 1);
    return inside == symbol || mode.ramp_symbols == 0 ? tones[inside] : 0;
  };
  const int length = (mode.symbol_count + 2 * mode.ramp_symbols) * per_symbol;
  Waveform wave{std::vector<float>(length), std::vector<float>(length, 1.0f)};
  float* phase = wave.phase_turns.data();
  for (int symbol = -mode.ramp_symbols; symbol < mode.symbol_count + mode.ramp_symbols; symbol++) {
    // With a modulation index of 1, every earlier symbol has added whole turns.
    const float before = tone_at(symbol - 1), now = tone_at(symbol), after = tone_at(symbol + 1);
    for (int i = 0; i < per_symbol; i++) {
      const float turns = before * pulse[i + 2 * per_symbol] + now * pulse[i + per_symbol] + after * pulse[i];
      *phase++ = turns - static_cast<float>(static_cast<int>(turns));
    }
  }

  const int ramp = mode.ramp_symbols > 0 ? per_symbol : per_symbol / 8;
  for (int i = 0; i < ramp; i++) {
    const float rise = static_cast<float>(0.5 - 0.5 * std::cos(kPi * (i + lead_samples) / ramp));
    wave.envelope[i] = rise;
    wave.envelope[length - ramp + i] = 1 - rise;
  }
  return wave;
}

}  // namespace hamdigi
