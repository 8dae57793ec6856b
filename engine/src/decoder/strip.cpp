#include "strip.h"

#include <algorithm>
#include <cmath>

#include "level.h"

namespace hamdigi {

namespace {

/// A cell with more than this many times its frequency's level is scaled down to it.
constexpr float kCellLimit = 4.0f;      // Flat.
constexpr int kLevelHalfWidthBins = 2;  // Flat.
/// The level is held to this share of the strip's mean, or the skirts of a clean signal would be raised to its height.
constexpr float kLeastLevelShare = 0.003f;  // Flat.

/// Two symbols long. Applied before and after the transform, its overlapping squares add up to 1.
const std::array<float, kStripBins>& sine_window() {
  static const auto window = [] {
    std::array<float, kStripBins> values;
    for (int i = 0; i < kStripBins; i++) values[i] = std::sin(kTwoPi / 2 * (i + 0.5f) / kStripBins);
    return values;
  }();
  return window;
}

std::vector<const float*> heard_rows(const Window& window, const Strip& strip) {
  std::vector<const float*> rows;
  for (int m = 0; m < window.symbols(); m++) {
    if (window.is_wholly_heard(m + 0.5f)) rows.push_back(strip.power[m].data());
  }
  return rows;
}

void measure_patches(const std::vector<const float*>& rows, Strip& strip) {
  for (std::size_t column = 0; column < strip.patches.size(); column++) {
    strip.patches[column].clear();
    for (std::size_t first = 0; first + kPatchSize <= rows.size(); first += kPatchSize / 2) {
      Vec sum{};
      for (int m = 0; m < kPatchSize; m++) {
        for (int bin = 0; bin < kPatchSize; bin += kLanes) sum += load(rows[first + m] + column * kPatchSize + bin);
      }
      strip.patches[column].push_back(sum_of(sum) / (kPatchSize * kPatchSize));
    }
  }
}

StripRow measure_level(const std::vector<const float*>& rows) {
  StripRow level;
  for (int bin = 0; bin < kStripBins; bin += kLanes) {
    store(&level[bin], typical_level(static_cast<int>(rows.size()), [&](int m) { return load(rows[m] + bin); }));
  }
  return level;
}

StripRow smooth_over_frequency(const StripRow& level) {
  StripRow smooth{};
  for (int bin = 0; bin < kStripBins; bin++) {
    for (int i = -kLevelHalfWidthBins; i <= kLevelHalfWidthBins; i++) {
      smooth[bin] += level[(bin + i + kStripBins) % kStripBins] / (2 * kLevelHalfWidthBins + 1);
    }
  }
  return smooth;
}

}  // namespace

StripRow noise_level(const std::vector<const float*>& rows) { return smooth_over_frequency(measure_level(rows)); }

void SymbolTransform::run(const Baseband& band, int first_sample, StripSpectrum& out) {
  std::copy_n(&band.samples[first_sample], kStripTones, padded_.bins);
  fft_.forward(padded_.bins, out.bins);
}

void whiten_strip(const Window& window, int first_tone, Strip& strip) {
  window.extract(static_cast<float>(first_tone), kStripGuardTones, kStripTones, strip.band);
  auto& samples = strip.band.samples;
  const int frames = window.symbols();
  Fft& fft = window.plans().complex(kStripBins);
  const auto& taper = sine_window();
  const auto half_frame = [&](int m, int half) { return &samples[(m + half) % frames * kStripTones]; };

  strip.spectra.resize(frames);
  strip.power.resize(frames);
  Vec total_power{};
  for (int m = 0; m < frames; m++) {
    Complex* frame = strip.spectra[m].bins;
    for (int half = 0; half < 2; half++) {
      const Complex* from = half_frame(m, half);
      const int first = half * kStripTones;
      for (int i = 0; i < kStripTones; i++) frame[first + i] = from[i] * (taper[first + i] / kStripTones);
    }
    fft.forward(frame, frame);
    for (int bin = 0; bin < kStripBins; bin += kLanes) {
      const Vec power = norm(load(frame + bin));
      store(&strip.power[m][bin], power);
      total_power += power;
    }
  }

  const auto rows = heard_rows(window, strip);
  measure_patches(rows, strip);
  const StripRow level = noise_level(rows);
  const float least_level = kLeastLevelShare * sum_of(total_power) / (frames * kStripBins);
  std::fill(samples.begin(), samples.end(), 0);
  for (int m = 0; m < frames; m++) {
    Complex* frame = strip.spectra[m].bins;
    for (int bin = 0; bin < kStripBins; bin++) {
      const float power = strip.power[m][bin];
      const float gain_squared = 1 / std::max({level[bin], least_level, power / kCellLimit});
      strip.power[m][bin] = power * gain_squared;
      frame[bin] *= std::sqrt(gain_squared);
    }
    fft.inverse(frame, frame);
    for (int half = 0; half < 2; half++) {
      Complex* to = half_frame(m, half);
      const int first = half * kStripTones;
      for (int i = 0; i < kStripTones; i++) to[i] += frame[first + i] * (taper[first + i] / kStripBins);
    }
  }
}

}  // namespace hamdigi
