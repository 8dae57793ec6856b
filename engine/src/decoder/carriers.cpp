#include "carriers.h"

#include <algorithm>
#include <cmath>
#include <numeric>
#include <optional>

#include "gain_filter.h"

namespace hamdigi {

namespace {

constexpr int kSamplesPerSymbol = 16;
/// A carrier has this share of the power within a tone spacing in a twentieth of that width. A steady signal has about
/// a quarter there in FT4, and a third in FT8 if it is a CQ.
constexpr float kCarrierShare = 0.7f;  // At 0.85: carriers -5.
constexpr int kLinesPerTone = 20;      // The narrowest that holds a fading of 1 Hz in FT4.
/// Bounds the work on a band full of them.
constexpr std::size_t kMaxCarriers = 16;

struct Line {
  float tone, power;
};

/// The carrier within half a tone spacing of `tone`, if there is one.
std::optional<Line> carrier_near(const Window& window, int tone) {
  const int bins = window.symbols(), reach = bins / kLinesPerTone / 2;
  const int peak = window.loudest_bin(tone * bins - bins / 2, bins);
  const float power = window.power_of_bins(peak - reach, 2 * reach + 1);
  if (power <= kCarrierShare * window.power_of_bins(peak - bins / 2, bins)) return std::nullopt;
  // Of two neighbouring tones, the one that holds the peak reports it.
  if (window.loudest_bin(peak - bins / 2, bins) != peak) return std::nullopt;
  return Line{static_cast<float>(peak) / bins, power};
}

/// The smooth course of a carrier's gain, by the model that predicts each symbol from the others best.
std::vector<Complex> smooth(const Window& window, const std::vector<Complex>& gains, float power) {
  const int count = window.symbols();
  float noise = 0;
  for (int m = 1; m < count; m++) {
    if (window.is_wholly_heard(m) && window.is_wholly_heard(m - 1))
      noise += power_of(gains[m] - gains[m - 1]) / (2 * count);
  }
  const float unit = std::sqrt(power), snr = std::min(power / (noise + 1e-20f), kMaxFilterSnr);

  std::array<Observation, kMaxWindowSymbols> seen{};
  std::array<Gain, kMaxWindowSymbols> predicted;
  for (int m = 0; m < count; m++) {
    if (window.is_wholly_heard(m)) seen[m] = {splat(gains[m] * (snr / unit)), splat(snr)};
  }
  // Doppler spreads in Hz, from a steady carrier to a disturbed path. Flat.
  interpolate_gains(Fading(window.mode(), Vec{0.02f, 0.1f, 0.3f, 1.0f}), splat(1), seen, count, predicted);
  Vec error{};
  for (int m = 0; m < count; m++) error += seen[m].precision * norm(splat(gains[m] / unit) - predicted[m].mean);
  std::vector<Complex> out;
  for (int m = 0; m < count; m++) out.push_back(lane_of(predicted[m].mean, best_lane(-error)) * unit);
  return out;
}

void subtract(Window& window, Line line) {
  Baseband band;
  window.extract(line.tone, kSamplesPerSymbol / 2, kSamplesPerSymbol, band);
  std::vector<Complex> gains;
  for (auto symbol = band.samples.begin(); symbol != band.samples.end(); symbol += kSamplesPerSymbol) {
    gains.push_back(std::accumulate(symbol, symbol + kSamplesPerSymbol, Complex{}) /
                    static_cast<float>(kSamplesPerSymbol));
  }
  gains = smooth(window, gains, line.power);
  for (std::size_t i = 0; i < band.samples.size(); i++) {
    const float time = static_cast<float>(i) / kSamplesPerSymbol, from_middle = time - 0.5f + 0.5f / kSamplesPerSymbol;
    const int m = std::clamp(static_cast<int>(from_middle), 0, window.symbols() - 2);
    band.samples[i] = window.is_heard_at(time) ? gains[m] + (from_middle - m) * (gains[m + 1] - gains[m]) : 0;
  }
  window.to_spectrum(band);
  window.add(band, -1);
}

}  // namespace

void remove_carriers(Window& window, float low_tone, float high_tone) {
  std::vector<Line> lines;
  for (int tone = static_cast<int>(low_tone); tone <= high_tone; tone++) {
    if (const auto line = carrier_near(window, tone)) lines.push_back(*line);
  }
  std::sort(lines.begin(), lines.end(), [](Line a, Line b) { return a.power > b.power; });
  lines.resize(std::min(lines.size(), kMaxCarriers));
  for (const Line line : lines) subtract(window, line);
}

}  // namespace hamdigi
