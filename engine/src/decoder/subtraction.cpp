#include "subtraction.h"

#include <algorithm>
#include <cmath>

#include "level.h"
#include "waveform.h"

namespace hamdigi {

namespace {

constexpr int kSamplesPerSymbol = 32;
/// Keeps the filters within what single precision can resolve.
constexpr float kMaxSnr = 3000.0f;
/// A typical delay between two ionospheric paths, and the SNR below which its effect is not worth fitting.
constexpr float kEchoDelayS = 0.0007f;
constexpr float kMinEchoSnr = 0.05f;
/// A symbol counts for less once the cells beside it hold twice the usual noise.
constexpr float kLocalNoiseShare = 0.5f;
/// So does one that is this many times louder than most: another signal shares its cell.
constexpr float kUsualShare = 0.65f;
constexpr float kLoudFactor = 8.0f;
constexpr float kGrossErrorMargin = 1.3f;
constexpr int kGrossErrorSteps = 14;

using PerSymbol = std::array<Complex, kMaxSymbols>;
using Weights = std::array<float, kMaxSymbols>;

/// The signal's waveform at a gain of 1, on the samples of a baseband.
struct Reference {
  int first_sample = 0;  // Of the first ramp; may lie outside the window.
  std::vector<Complex> samples;
  std::vector<float> tone;  // Instantaneous frequency, from the middle tone.
};

Reference make_reference(const Window& window, const Baseband& band, const Signal& signal) {
  const ModeSpec& mode = window.mode();
  const float start = (signal.at.start - mode.ramp_symbols) * kSamplesPerSymbol;
  const int first_sample = static_cast<int>(std::ceil(start));
  const Waveform wave = make_waveform(mode, signal.tones.data(), kSamplesPerSymbol, first_sample - start);
  const int length = static_cast<int>(wave.phase_turns.size());
  const float offset = signal.at.tone0 - window.zero_tone_of(band);

  Reference reference{first_sample, std::vector<Complex>(length), std::vector<float>(length)};
  for (int i = 0; i < length; i += kLanes) {
    const Vec time = (count_from(i) - 0.5f * length) / static_cast<float>(kSamplesPerSymbol);
    const Vec phase = load(&wave.phase_turns[i]);
    store(&reference.samples[i],
          phasor(phase + time * (offset + 0.5f * signal.drift * time)) * load(&wave.envelope[i]));
    if (i == 0 || i + kLanes == length) continue;
    const Vec advance =
        load(&wave.phase_turns[i + 1]) - load(&wave.phase_turns[i - 1]) - 2 * mode.middle_tone() / kSamplesPerSymbol;
    store(&reference.tone[i], (advance - vround(advance)) * (kSamplesPerSymbol / 2.0f));
  }
  return reference;
}

/// The gain that each symbol shows, and one over its noise.
struct Measured {
  PerSymbol gain{};
  Weights weight{};
  float power = 0;
};

Measured measure(const Window& window, const Baseband& band, const Signal& signal, const Reference& reference) {
  const ModeSpec& mode = window.mode();
  ComplexVec next_tone[kSamplesPerSymbol / kLanes];
  for (int i = 0; i < kSamplesPerSymbol; i += kLanes)
    next_tone[i / kLanes] = phasor(count_from(i) / static_cast<float>(kSamplesPerSymbol));

  // With the signal's own tone steps removed, the cells on either side of it show its noise and interference.
  Measured out;
  Weights beside{};
  std::vector<int> heard;
  for (int n = 0; n < mode.symbol_count; n++) {
    const int own = (n + mode.ramp_symbols) * kSamplesPerSymbol, first = reference.first_sample + own;
    const bool inside = first >= 0 && first + kSamplesPerSymbol <= static_cast<int>(band.samples.size());
    if (!inside || window.heard(signal.at.start + n) < 0.9f) continue;
    ComplexVec centre{}, even{}, odd{};
    for (int i = 0; i < kSamplesPerSymbol; i += kLanes) {
      const ComplexVec x = load(&band.samples[first + i]) * conj(load(&reference.samples[own + i]));
      centre = centre + x;
      even = even + x * next_tone[i / kLanes].re;
      odd = odd + x * next_tone[i / kLanes].im;
    }
    out.gain[n] = sum_of(centre) / static_cast<float>(kSamplesPerSymbol);
    beside[n] = (power_of(sum_of(even)) + power_of(sum_of(odd))) / (kSamplesPerSymbol * kSamplesPerSymbol);
    heard.push_back(n);
  }

  const int count = static_cast<int>(heard.size());
  const float noise = typical_level(count, [&](int i) { return splat(beside[heard[i]]); })[0];
  std::vector<float> powers{0};
  for (const int n : heard) powers.push_back(power_of(out.gain[n]));
  const auto usual = powers.begin() + static_cast<int>(kUsualShare * count);
  std::nth_element(powers.begin(), usual, powers.end());
  float weights = 1e-9f;
  for (const int n : heard) {
    out.weight[n] = 1 / std::max({noise, kLocalNoiseShare * beside[n], power_of(out.gain[n]) - kLoudFactor * *usual});
    out.power += noise * out.weight[n] * (power_of(out.gain[n]) - 1 / out.weight[n]);
    weights += noise * out.weight[n];
  }
  out.power = std::max(out.power / weights, 0.3f * noise);
  for (const int n : heard) out.weight[n] = std::min(out.weight[n], kMaxSnr / out.power);
  return out;
}

/// A smooth gain through noisy values, under the fading model that best predicts each value from the others.
struct Smoothed {
  PerSymbol gain{}, predicted{};
  float error = 1e30f, mean_power = 0;
};

void smooth(const Fading& fading, const PerSymbol& values, const Weights& weight, float power, int count,
            Smoothed& best) {
  const float unit = std::sqrt(power);
  Observations seen{};
  for (int n = 0; n < count; n++) seen[n] = {splat(values[n] * (weight[n] * unit)), splat(weight[n] * power)};
  Gains gains;
  interpolate_gains(fading, splat(1), seen, count, gains);

  Vec error{};
  for (int n = 0; n < count; n++) error += weight[n] * norm(splat(values[n]) - gains[n].mean * splat(unit));
  const int lane = best_lane(-error);
  if (!(error[lane] < best.error)) return;

  best.error = error[lane];
  float energy = 0, heard = 1e-9f;
  for (int n = 0; n < count; n++) {
    const float variance = gains[n].variance[lane] * power, trust = variance * weight[n] / (1 + variance * weight[n]);
    best.predicted[n] = lane_of(gains[n].mean, lane) * unit;
    best.gain[n] = best.predicted[n] + trust * (values[n] - best.predicted[n]);
    if (weight[n] > 0) energy += power_of(best.gain[n]) + variance * (1 - trust), heard++;
  }
  best.mean_power = energy / heard;
}

/// A strong signal can decode from a candidate well off its true place. The steps in phase between neighbouring symbols
/// show that, whatever the fading. Returns whether the signal was moved.
bool correct_gross_error(const ModeSpec& mode, const Measured& measured, Signal& signal) {
  std::array<Complex, 2 * kMaxTones> by_tone_step{};
  for (int n = 1; n < mode.symbol_count; n++) {
    by_tone_step[kMaxTones + signal.tones[n] - signal.tones[n - 1]] +=
        times(measured.gain[n], std::conj(measured.gain[n - 1])) * std::min(measured.weight[n], measured.weight[n - 1]);
  }
  const auto rotation_if_late = [&](float symbols) {
    ComplexVec sum{};
    for (int i = 0; i < 2 * kMaxTones; i += kLanes)
      sum = sum + load(&by_tone_step[i]) * phasor(count_from(i - kMaxTones) * symbols);
    return sum_of(sum);
  };
  float best_late = 0, best_power = kGrossErrorMargin * power_of(rotation_if_late(0));
  for (int step = -kGrossErrorSteps; step <= kGrossErrorSteps; step++) {
    const float late = static_cast<float>(step) / kSamplesPerSymbol, power = power_of(rotation_if_late(late));
    if (power > best_power) best_late = late, best_power = power;
  }
  if (best_late == 0) return false;
  signal.at = {signal.at.tone0 + std::arg(rotation_if_late(best_late)) / kTwoPi, signal.at.start + best_late};
  return true;
}

/// Moves the signal's time and frequency to where the measured gains put them.
void realign(const ModeSpec& mode, const Measured& measured, const Smoothed& smoothed, Signal& signal) {
  float slope = 0, curvature = 1e-20f;
  Complex rotation = 1e-20f;
  for (int n = 0; n < mode.symbol_count; n++) {
    const Complex match = times(measured.gain[n], std::conj(smoothed.predicted[n])) * measured.weight[n];
    const float lever = signal.tones[n] - mode.middle_tone();
    slope += lever * match.imag();
    curvature += lever * lever * match.real();
    if (n > 0) rotation += times(smoothed.gain[n], std::conj(smoothed.gain[n - 1])) * measured.weight[n];
  }
  signal.at.start -= std::clamp(slope / (kTwoPi * std::max(curvature, 1e-20f)), -0.05f, 0.05f);
  signal.at.tone0 += std::arg(rotation) / kTwoPi;
}

/// A cubic through the symbols' middles, for the samples of symbol `n`, four at a time.
class Interpolator {
 public:
  Interpolator() {
    for (int i = 0; i < kSamplesPerSymbol; i += kLanes) {
      const Vec t =
          (count_from(i) + 0.5f) / static_cast<float>(kSamplesPerSymbol) + (2 * i < kSamplesPerSymbol ? 0.5f : -0.5f);
      basis_[i / kLanes] = {t * (-0.5f + t * (1.0f - 0.5f * t)), 1.0f + t * t * (-2.5f + 1.5f * t),
                            t * (0.5f + t * (2.0f - 1.5f * t)), t * t * (-0.5f + 0.5f * t)};
    }
  }

  ComplexVec at(const PerSymbol& points, int count, int n, int sample) const {
    const int first = n - (2 * sample < kSamplesPerSymbol ? 2 : 1);
    ComplexVec sum{};
    for (int k = 0; k < 4; k++)
      sum = sum + splat(points[std::clamp(first + k, 0, count - 1)]) * basis_[sample / kLanes][k];
    return sum;
  }

 private:
  std::array<std::array<Vec, 4>, kSamplesPerSymbol / kLanes> basis_;
};

/// Overwrites `band` with the signal as it arrived.
void rebuild(const Window& window, const Signal& signal, const Reference& reference, const PerSymbol& gain,
             const PerSymbol* echo, Baseband& band) {
  static const Interpolator interpolator;
  const ModeSpec& mode = window.mode();
  std::fill(band.samples.begin(), band.samples.end(), 0);
  for (int n = -mode.ramp_symbols; n < mode.symbol_count + mode.ramp_symbols; n++) {
    const Vec heard = splat(window.heard(signal.at.start + n));
    for (int i = 0; i < kSamplesPerSymbol; i += kLanes) {
      const int own = (n + mode.ramp_symbols) * kSamplesPerSymbol + i, sample = reference.first_sample + own;
      if (sample < 0 || sample + kLanes > static_cast<int>(band.samples.size())) continue;
      ComplexVec here = interpolator.at(gain, mode.symbol_count, n, i);
      if (echo) here = here + interpolator.at(*echo, mode.symbol_count, n, i) * load(&reference.tone[own]);
      store(&band.samples[sample], here * load(&reference.samples[own]) * heard);
    }
  }
}

}  // namespace

Subtractor::Subtractor(Window& window)
    : window_(window),
      fadings_{Fading(window.mode(), Vec{0.01f, 0.05f, 0.12f, 0.25f}),
               Fading(window.mode(), Vec{0.5f, 1.0f, 2.0f, 5.0f})},
      echo_fading_(window.mode(), Vec{0.05f, 0.2f, 0.5f, 1.2f}) {}

void Subtractor::subtract(Signal& signal) {
  const ModeSpec& mode = window_.mode();
  const int count = mode.symbol_count;
  const bool is_refit = !signal.removed.samples.empty();
  if (is_refit) window_.add(signal.removed, 1);
  window_.extract(signal.at.tone0, 0.5f * kSamplesPerSymbol - mode.middle_tone(), kSamplesPerSymbol, band_);

  Reference reference;
  Measured measured;
  Smoothed gain;
  const auto smooth_gain = [&](const PerSymbol& values) {
    Smoothed best;
    for (const Fading& fading : fadings_) smooth(fading, values, measured.weight, measured.power, count, best);
    return best;
  };
  const auto remeasure = [&] {
    reference = make_reference(window_, band_, signal);
    measured = measure(window_, band_, signal, reference);
  };
  remeasure();
  if (correct_gross_error(mode, measured, signal)) remeasure();
  realign(mode, measured, smooth_gain(measured.gain), signal);
  remeasure();
  gain = smooth_gain(measured.gain);
  signal.power = gain.mean_power;

  // A second path, a millisecond or two late, makes the gain differ from tone to tone. That tilt fades too.
  const float echo_power = measured.power * std::pow(kTwoPi * kEchoDelayS * mode.tone_spacing_hz(), 2.0f);
  Smoothed echo;
  bool has_echo = false;
  if (echo_power * *std::max_element(measured.weight.begin(), measured.weight.end()) > kMinEchoSnr) {
    PerSymbol tilt, level;
    Weights weight;
    const auto lever = [&](int n) { return signal.tones[n] - mode.middle_tone(); };
    for (int round = 0; round < 2; round++) {
      for (int n = 0; n < count; n++) {
        tilt[n] = (measured.gain[n] - gain.predicted[n]) / lever(n);
        weight[n] = measured.weight[n] * lever(n) * lever(n);
      }
      Smoothed trial;
      smooth(echo_fading_, tilt, weight, echo_power, count, trial);
      for (int n = 0; n < count; n++) level[n] = measured.gain[n] - trial.predicted[n] * lever(n);
      if (smooth_gain(level).error >= gain.error) break;
      for (int n = 0; n < count; n++) level[n] = measured.gain[n] - trial.gain[n] * lever(n);
      const float error = gain.error;
      gain = smooth_gain(level), echo = trial, has_echo = true;
      gain.error = error;
    }
  }

  rebuild(window_, signal, reference, gain.gain, has_echo ? &echo.gain : nullptr, band_);
  window_.to_spectrum(band_);
  window_.add(band_, -1);
  std::swap(signal.removed, band_);
}

}  // namespace hamdigi
