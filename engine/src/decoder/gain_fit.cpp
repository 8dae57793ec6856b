#include "gain_fit.h"

#include <algorithm>
#include <cmath>

#include "phase_steps.h"

namespace hamdigi {

namespace {

/// A typical delay between two ionospheric paths, and the SNR below which the tilt from it is not worth fitting.
constexpr float kEchoDelayS = 0.0007f;  // Flat.
constexpr float kMinTiltSnr = 0.05f;    // Flat.

/// A gross error must fit this much better than none.
constexpr float kGrossErrorMargin = 1.3f;  // Flat.
/// Drifts are tried in steps that move a frame's end this far from its start. The fine correction reaches further.
constexpr float kDriftStepTones = 0.25f;       // Flat.
constexpr float kMaxFineErrorSymbols = 0.05f;  // Flat.
/// The two halves of a frame show its drift if the weaker has this share of the other's weight.
constexpr float kMinHalfShare = 0.3f;  // Flat.

}  // namespace

struct GainFitter::Smoothed {
  PerSymbol gain{};
  PerSymbol predicted{};  // From the other symbols alone.
  float error = 1e30f;    // Of that prediction.
  float power = 0;
};

GainFitter::GainFitter(const ModeSpec& mode)
    : mode_(mode),
      // Doppler spreads in Hz, in about equal ratios. All halved: off-air -8.
      fadings_{Fading(mode, Vec{0.01f, 0.05f, 0.12f, 0.25f}), Fading(mode, Vec{0.5f, 1.0f, 2.0f, 5.0f})},
      tilt_fading_(mode, Vec{0.05f, 0.2f, 0.5f, 1.2f}) {}

/// Replaces `best` if one of four models predicts each value from the others better. A faster model would always fit
/// more closely, by swallowing noise and neighbours.
void GainFitter::smooth(const Fading& fading, const MeasuredGains& values, Smoothed& best) const {
  const int count = mode_.symbol_count;
  const float unit = std::sqrt(values.power);
  Observations seen{};
  for (int n = 0; n < count; n++) {
    seen[n] = {splat(values.gain[n] * (values.weight[n] * unit)), splat(values.weight[n] * values.power)};
  }
  Gains gains;
  interpolate_gains(fading, splat(1), seen, count, gains);

  Vec error{};
  for (int n = 0; n < count; n++) error += values.weight[n] * norm(splat(values.gain[n]) - gains[n].mean * splat(unit));
  const int lane = best_lane(-error);
  if (!(error[lane] < best.error)) return;

  best.error = error[lane];
  float energy = 0, heard = 1e-9f;
  for (int n = 0; n < count; n++) {
    const float variance = gains[n].variance[lane] * values.power, snr = variance * values.weight[n];
    best.predicted[n] = lane_of(gains[n].mean, lane) * unit;
    best.gain[n] = best.predicted[n] + snr / (1 + snr) * (values.gain[n] - best.predicted[n]);
    if (values.weight[n] == 0) continue;
    energy += power_of(best.gain[n]) + variance / (1 + snr);
    heard++;
  }
  best.power = energy / heard;
}

GainFitter::Smoothed GainFitter::smooth_gain(const MeasuredGains& values) const {
  Smoothed best;
  for (const Fading& fading : fadings_) smooth(fading, values, best);
  return best;
}

std::optional<Correction> GainFitter::gross_error(const Tones& tones, const MeasuredGains& measured) const {
  PhaseSteps steps;
  std::array<Complex, kMaxSymbols + 1> products{};
  for (int n = 1; n < mode_.symbol_count; n++) {
    const float weight = std::min(measured.weight[n], measured.weight[n - 1]);
    products[n] = times(measured.gain[n], std::conj(measured.gain[n - 1])) * weight;
    steps.add(tones[n] - tones[n - 1], products[n]);
  }
  const PhaseSteps::Fit placed = steps.best_fit();
  Correction best{placed.error};
  float best_power = placed.power;
  const float drift_step = kDriftStepTones / mode_.symbol_count;
  const int count = static_cast<int>(mode_.max_drift() / drift_step + 0.5f);
  for (int step = -count; step <= count; step++) {
    ComplexVec sum{};
    for (int n = 0; n < mode_.symbol_count; n += kLanes) {
      sum = sum + load(&products[n]) * phasor((mode_.middle_symbol() - count_from(n)) * (step * drift_step));
    }
    if (power_of(sum_of(sum)) <= best_power) continue;
    best_power = power_of(sum_of(sum));
    best = {{std::arg(sum_of(sum)) / kTwoPi, 0}, step * drift_step};
  }
  return best_power > kGrossErrorMargin * steps.fit_if_late(0).power ? std::optional(best) : std::nullopt;
}

Correction GainFitter::fine_error(const Tones& tones, const MeasuredGains& measured) const {
  const Smoothed smoothed = smooth_gain(measured);
  float slope = 0, curvature = 0;
  Complex rotation[2] = {1e-20f, 1e-20f};  // In each half of the frame.
  for (int n = 0; n < mode_.symbol_count; n++) {
    const Complex match = times(measured.gain[n], std::conj(smoothed.predicted[n])) * measured.weight[n];
    const float lever = tones[n] - mode_.middle_tone();
    slope += lever * match.imag();
    curvature += lever * lever * match.real();
    if (n > 0)
      rotation[n > mode_.middle_symbol()] +=
          times(smoothed.gain[n], std::conj(smoothed.gain[n - 1])) * measured.weight[n];
  }
  const float late = -slope / (kTwoPi * std::max(curvature, 1e-20f));
  const float rise = std::arg(times(rotation[1], std::conj(rotation[0]))) / kTwoPi;
  const auto [weaker, stronger] = std::minmax({std::abs(rotation[0]), std::abs(rotation[1])});
  return {{std::arg(rotation[0] + rotation[1]) / kTwoPi, std::clamp(late, -kMaxFineErrorSymbols, kMaxFineErrorSymbols)},
          weaker > kMinHalfShare * stronger ? rise / mode_.middle_symbol() : 0};
}

FittedGains GainFitter::fit(const Tones& tones, const MeasuredGains& measured) const {
  Smoothed gain = smooth_gain(measured);
  FittedGains out{gain.gain, std::nullopt, gain.power};
  MeasuredGains tilts;
  tilts.power = measured.power * std::pow(kTwoPi * kEchoDelayS * mode_.tone_spacing_hz(), 2.0f);
  if (tilts.power * *std::max_element(measured.weight.begin(), measured.weight.end()) < kMinTiltSnr) return out;

  // Gain and tilt are fitted in turns, for as long as the tilt makes the gain easier to predict.
  const auto lever = [&](int n) { return tones[n] - mode_.middle_tone(); };
  const auto without = [&](const PerSymbol& tilt) {
    MeasuredGains level = measured;
    for (int n = 0; n < mode_.symbol_count; n++) level.gain[n] -= tilt[n] * lever(n);
    return level;
  };
  const float error_without_tilt = gain.error;
  for (int round = 0; round < 2; round++) {
    for (int n = 0; n < mode_.symbol_count; n++) {
      tilts.gain[n] = (measured.gain[n] - gain.predicted[n]) / lever(n);
      tilts.weight[n] = measured.weight[n] * lever(n) * lever(n);
    }
    Smoothed tilt;
    smooth(tilt_fading_, tilts, tilt);
    if (smooth_gain(without(tilt.predicted)).error >= error_without_tilt) break;
    gain = smooth_gain(without(tilt.gain));
    out.gain = gain.gain;
    out.tilt = tilt.gain;
  }
  return out;
}

}  // namespace hamdigi
