#include "subtraction.h"

#include <algorithm>
#include <cmath>

#include "level.h"
#include "waveform.h"

namespace hamdigi {

namespace {

/// Twice what the cells need, so that a strong signal's skirts are subtracted too.
constexpr int kSamplesPerSymbol = 32;
/// A symbol counts for less once the cells beside it hold twice the usual noise.
constexpr float kLocalNoiseShare = 0.5f;  // At 1: off-air -9.
/// So does one that is this many times louder than most: another signal shares its cell.
constexpr float kUsualShare = 0.65f;  // At 0.3: off-air -59.
constexpr float kLoudFactor = 8.0f;   // Flat.
/// A signal that has been decoded has at least this SNR in a symbol, whatever its noisy cells say.
constexpr float kLeastSnr = 0.3f;  // Flat.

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

MeasuredGains measure(const Window& window, const Baseband& band, const Signal& signal, const Reference& reference) {
  const ModeSpec& mode = window.mode();
  ComplexVec next_tone[kSamplesPerSymbol / kLanes];
  for (int i = 0; i < kSamplesPerSymbol; i += kLanes) {
    next_tone[i / kLanes] = phasor(count_from(i) / static_cast<float>(kSamplesPerSymbol));
  }

  // With the signal's own tone steps removed, the cells on either side of it show its noise and interference.
  MeasuredGains out;
  std::array<float, kMaxSymbols> beside{};
  std::vector<int> heard;
  for (int n = 0; n < mode.symbol_count; n++) {
    const int own = (n + mode.ramp_symbols) * kSamplesPerSymbol, first = reference.first_sample + own;
    const bool inside = first >= 0 && first + kSamplesPerSymbol <= static_cast<int>(band.samples.size());
    if (!inside || !window.is_wholly_heard(signal.at.start + n)) continue;
    ComplexVec centre{}, even{}, odd{};
    for (int i = 0; i < kSamplesPerSymbol; i += kLanes) {
      const ComplexVec x = load(&band.samples[first + i]) * conj(load(&reference.samples[own + i]));
      centre = centre + x;
      even = even + x * next_tone[i / kLanes].re;
      odd = odd + x * next_tone[i / kLanes].im;
    }
    out.gain[n] = sum_of(centre) / static_cast<float>(kSamplesPerSymbol);
    const Complex cosine = sum_of(even) / static_cast<float>(kSamplesPerSymbol),
                  sine = times(sum_of(odd), {0, 1.0f / kSamplesPerSymbol});
    out.below[n] = power_of(cosine + sine), out.above[n] = power_of(cosine - sine);
    beside[n] = 0.5f * (out.below[n] + out.above[n]);
    heard.push_back(n);
  }

  const int count = static_cast<int>(heard.size());
  const float noise = typical_level(count, [&](int i) { return splat(beside[heard[i]]); })[0];
  out.beside_power = noise;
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
  out.power = std::max(out.power / weights, kLeastSnr * noise);
  for (const int n : heard) out.weight[n] = std::min(out.weight[n], kMaxFilterSnr / out.power);
  return out;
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
    for (int k = 0; k < 4; k++) {
      sum = sum + splat(points[std::clamp(first + k, 0, count - 1)]) * basis_[sample / kLanes][k];
    }
    return sum;
  }

 private:
  std::array<std::array<Vec, 4>, kSamplesPerSymbol / kLanes> basis_;
};

/// Overwrites `band` with the signal as it arrived.
void rebuild(const Window& window, const Signal& signal, const Reference& reference, const FittedGains& fit,
             Baseband& band) {
  static const Interpolator interpolator;
  const ModeSpec& mode = window.mode();
  std::fill(band.samples.begin(), band.samples.end(), 0);
  for (int n = -mode.ramp_symbols; n < mode.symbol_count + mode.ramp_symbols; n++) {
    const Vec heard = splat(window.heard(signal.at.start + n));
    for (int i = 0; i < kSamplesPerSymbol; i += kLanes) {
      const int own = (n + mode.ramp_symbols) * kSamplesPerSymbol + i, sample = reference.first_sample + own;
      if (sample < 0 || sample + kLanes > static_cast<int>(band.samples.size())) continue;
      ComplexVec here = interpolator.at(fit.gain, mode.symbol_count, n, i);
      if (fit.tilt) here = here + interpolator.at(*fit.tilt, mode.symbol_count, n, i) * load(&reference.tone[own]);
      store(&band.samples[sample], here * load(&reference.samples[own]) * heard);
    }
  }
}

}  // namespace

void Subtractor::put_back(Signal& signal) {
  if (!signal.removed.samples.empty()) window_.add(signal.removed, 1);
  signal.removed.samples.clear();
}

void Subtractor::subtract(Signal& signal) {
  const ModeSpec& mode = window_.mode();
  put_back(signal);
  window_.extract(signal.at.tone0, 0.5f * kSamplesPerSymbol - mode.middle_tone(), kSamplesPerSymbol, band_);

  Reference reference = make_reference(window_, band_, signal);
  MeasuredGains measured = measure(window_, band_, signal, reference);
  const auto move_by = [&](const Correction& error) {
    signal.at = signal.at + error.shift, signal.drift += error.drift;
    reference = make_reference(window_, band_, signal);
    measured = measure(window_, band_, signal, reference);
  };
  if (const auto error = fitter_.gross_error(signal.tones, measured)) move_by(*error);
  move_by(fitter_.fine_error(signal.tones, measured));

  const FittedGains fit = fitter_.fit(signal.tones, measured);
  signal.power = fit.power;
  // Its own cell's noise was taken off `power`, and flutter has spilt into that too.
  signal.spread_power = measured.power + 3 * measured.beside_power;
  signal.measured = measured;
  rebuild(window_, signal, reference, fit, band_);
  window_.to_spectrum(band_);
  window_.add(band_, -1);
  std::swap(signal.removed, band_);
}

}  // namespace hamdigi
