#include "soft_signal.h"

#include <algorithm>
#include <cmath>

#include "waveform.h"

namespace hamdigi {

namespace {
/// Leaving out tones that are less likely than this changes the mean by 40 dB less than the signal.
constexpr float kNegligible = 0.005f;  // Flat.
}  // namespace

void draw_mean(const Window& window, const SoftSignal& signal, Baseband& band) {
  constexpr int kVectors = kCellSamples / kLanes;
  const ModeSpec& mode = window.mode();
  const int first_sample = static_cast<int>(std::ceil(signal.at.start * kCellSamples));
  const std::vector<float> pulse = phase_pulse(mode, kCellSamples, first_sample - signal.at.start * kCellSamples);
  // A symbol turns the phase in the symbol before it, in its own and in the next. Each of those turns is a factor.
  using Factors = std::array<ComplexVec, 3 * kVectors>;
  std::array<Factors, kMaxTones> factors_of_tone;
  for (int tone = 0; tone < mode.tone_count; tone++) {
    for (int v = 0; v < 3 * kVectors; v++) factors_of_tone[tone][v] = phasor(load(&pulse[v * kLanes]) * (1.0f * tone));
  }
  const auto mean_factors = [&](int n) {
    Factors mean{};
    for (int tone = 0; tone < mode.tone_count; tone++) {
      const float probability = signal.probability[std::clamp(n, 0, mode.symbol_count - 1)][tone];
      if (probability < kNegligible) continue;
      for (int v = 0; v < 3 * kVectors; v++) mean[v] = mean[v] + factors_of_tone[tone][v] * splat(probability);
    }
    return mean;
  };

  const float residual_tones = signal.at.tone0 - window.zero_tone_of(band);
  std::fill(band.samples.begin(), band.samples.end(), 0);
  Factors before = mean_factors(0), now = before;
  for (int n = 0; n < mode.symbol_count; n++) {
    const Factors after = mean_factors(n + 1);
    const int first = first_sample + n * kCellSamples;
    const bool is_inside = first >= 0 && first + kCellSamples <= static_cast<int>(band.samples.size());
    const ComplexVec gain = splat(signal.gain[n] * window.heard(signal.at.start + n));
    for (int v = 0; v < kVectors && is_inside; v++) {
      const Vec time = count_from(v * kLanes) / static_cast<float>(kCellSamples);
      const ComplexVec carrier = gain * phasor(residual_tones * (time + 1.0f * n) + signal.offset * (time - 0.5f));
      store(&band.samples[first + v * kLanes], carrier * after[v] * now[kVectors + v] * before[2 * kVectors + v]);
    }
    before = now, now = after;
  }
}

void add_leftover(const ModeSpec& mode, const SoftSignal& signal, Position at, ToneTable& power) {
  // Each of the signal's symbols overlaps two of the other's, and spills into more tones the shorter the overlap.
  const float lag = signal.at.start - at.start;
  const int first = static_cast<int>(std::floor(lag));
  for (int side = 0; side < 2; side++) {
    const float overlap = side ? lag - first : 1 - (lag - first);
    float spill[2 * kMaxTones];
    for (int i = 0; i < 2 * kMaxTones; i++) {
      const float radians = 0.5f * kTwoPi * (i - kMaxTones + at.tone0 - signal.position().tone0);
      const float amplitude = std::abs(radians) < 1e-3f ? overlap : std::sin(overlap * radians) / radians;
      spill[i] = amplitude * amplitude;
    }
    for (int n = std::max(0, -first - side); n < std::min(mode.symbol_count, mode.symbol_count - first - side); n++) {
      for (int sent = 0; sent < mode.tone_count; sent++) {
        const float p = signal.probability[n][sent];
        const float variance = p * ((1 - p) * power_of(signal.gain[n]) + signal.gain_variance[n]);
        for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
          float* cell = &power[n + first + side][tone];
          store(cell, load(cell) + variance * load(spill + kMaxTones + tone - sent));
        }
      }
    }
  }
}

}  // namespace hamdigi
