#include "cells.h"

#include <algorithm>
#include <cmath>

#include "level.h"

namespace hamdigi {

namespace {

constexpr int kSamplesPerSymbol = 16;
/// The rounded corners of the waveform spill into the other tones, which caps the SNR that a cell can show.
constexpr float kMaxSignalPower = 50.0f;
constexpr float kMinSignalPower = 1.6f;
/// The noise's share of the typical level, which a signal in one cell of eight, or of four, raises.
constexpr float kNoiseBias8 = 0.88f;
constexpr float kNoiseBias4 = 0.85f;
/// Tones' levels that differ by less than this factor differ by chance.
constexpr float kToneLevelSpread = 2.2f;
/// With eight tones and with four: what a symbol's weaker cells may add up to before it counts as hit by a burst.
constexpr float kSymbolLevelMargin8 = 10.0f;
constexpr float kSymbolLevelMargin4 = 4.0f;
/// The share of sync symbols that interference may have spoilt.
constexpr float kErrorFloor = 0.1f;
/// A cell is loud by what it has beyond this many times the signal's power, and this much noise.
constexpr float kLoudFactor = 3.0f;
constexpr float kLoudAllowance = 12.0f;

/// One Fourier transform per symbol, with the tones in the lanes.
void transform_symbols(const Window& window, const Baseband& band, Position at, Cells& cells) {
  const ModeSpec& mode = window.mode();
  const int size = static_cast<int>(band.samples.size());
  const int first_sample = static_cast<int>(std::ceil(at.start * kSamplesPerSymbol));
  const float lead = first_sample - at.start * kSamplesPerSymbol;
  const float residual_tones = at.tone0 - window.zero_tone_of(band);

  for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
    // Half a symbol on, odd tones have changed sign, so the halves are added or subtracted first.
    constexpr int kHalf = kSamplesPerSymbol / 2;
    ComplexVec kernel[kHalf];
    for (int i = 0; i < kHalf; i++) kernel[i] = phasor(count_from(tone) * (-(i + lead) / kSamplesPerSymbol));
    const Vec sign{1, -1, 1, -1};
    const Complex step = std::polar(1.0f, -kTwoPi * residual_tones);
    Complex turn = 1.0f / kSamplesPerSymbol;
    for (int n = 0; n < mode.symbol_count; n++, turn = times(turn, step)) {
      const int first = first_sample + n * kSamplesPerSymbol;
      ComplexVec sum{};
      if (first >= 0 && first + kSamplesPerSymbol <= size) {
        const Complex* x = &band.samples[first];
        for (int i = 0; i < kHalf; i++) sum = sum + (splat(x[i]) + splat(x[i + kHalf]) * sign) * kernel[i];
      }
      sum = sum * splat(turn);
      store(&cells.re[n][tone], sum.re);
      store(&cells.im[n][tone], sum.im);
    }
  }
}

/// The noise of each tone over the frame: one figure for all, unless a carrier or a neighbour sits on some.
std::array<float, kMaxTones> tone_levels(const ModeSpec& mode, const ToneTable& power, const std::vector<int>& heard) {
  std::array<float, kMaxTones> level{};
  for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
    store(&level[tone],
          typical_level(static_cast<int>(heard.size()), [&](int i) { return load(&power[heard[i]][tone]); }));
  }
  const auto [lowest, highest] = std::minmax_element(level.begin(), level.begin() + mode.tone_count);
  if (*highest < kToneLevelSpread * *lowest) {
    float mean = 0;
    for (int tone = 0; tone < mode.tone_count; tone++) mean += level[tone] / mode.tone_count;
    level.fill(mean);
  }
  return level;
}

/// How far a burst of noise has raised a symbol, judged by all but its two strongest cells.
float symbol_level(const ModeSpec& mode, const float* power, const float* inverse_level) {
  float sum = 0, first = 0, second = 0;
  for (int tone = 0; tone < mode.tone_count; tone++) {
    const float p = power[tone] * inverse_level[tone];
    sum += p;
    second = std::max(second, std::min(first, p));
    first = std::max(first, p);
  }
  return std::max(1.0f, (sum - first - second) / (mode.tone_count == 8 ? kSymbolLevelMargin8 : kSymbolLevelMargin4));
}

float sync_power(const ModeSpec& mode, const ToneTable& power, const ToneTable& weight, float limit) {
  float sum = 0, weights = 1e-6f;
  for (int i = 0; i < mode.sync_symbols(); i++) {
    const int n = mode.sync_position(i), tone = mode.sync_tones[i];
    const float w = weight[n][tone];
    sum += w * std::min(w * power[n][tone] - 1, limit);
    weights += w * w;
  }
  return std::max(sum / weights, kMinSignalPower);
}

/// The log-likelihood ratio of a signal in each of four cells, whatever its phase.
Vec incoherent_metric(const Cells& cells, int n, int tone) {
  const Vec w = load(&cells.weight[n][tone]), snr = w * cells.signal_power;
  return w * norm(cells.from(n, tone)) * snr / (1.0f + snr);
}

void tone_probabilities(const ModeSpec& mode, const Cells& cells, int n, float* probability) {
  float metric[kMaxTones] = {};
  for (int tone = 0; tone < mode.tone_count; tone += kLanes) store(metric + tone, incoherent_metric(cells, n, tone));
  normalise_log_probabilities(metric, mode.tone_count, probability);
}

}  // namespace

void extract_candidate(const Window& window, Position at, Baseband& out) {
  window.extract(at.tone0, 0.5f * kSamplesPerSymbol - window.mode().middle_tone(), kSamplesPerSymbol, out);
}

void measure_cells(const Window& window, const Baseband& band, Position at, LoudCells loud, Cells& cells) {
  const ModeSpec& mode = window.mode();
  transform_symbols(window, band, at, cells);

  ToneTable power;
  std::vector<int> heard;
  heard.reserve(mode.symbol_count);
  for (int n = 0; n < mode.symbol_count; n++) {
    if (window.heard(at.start + n) > 0.6f) heard.push_back(n);
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) store(&power[n][tone], norm(cells.from(n, tone)));
  }

  std::array<float, kMaxTones> level = tone_levels(mode, power, heard), inverse_level{};
  std::array<float, kMaxTones> sorted = level;
  std::nth_element(sorted.begin(), sorted.begin() + mode.tone_count / 2 - 1, sorted.begin() + mode.tone_count);
  const float quiet = sorted[mode.tone_count / 2 - 1];
  const float noise = quiet * (mode.tone_count == 8 ? kNoiseBias8 : kNoiseBias4);
  for (int tone = 0; tone < mode.tone_count; tone++) inverse_level[tone] = quiet / std::max(level[tone], quiet);

  cells.weight = {};
  for (const int n : heard) {
    for (int tone = 0; tone < mode.tone_count; tone++) power[n][tone] *= 1 / noise;
    const float burst = symbol_level(mode, power[n].data(), inverse_level.data());
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
      store(&cells.weight[n][tone], load(&inverse_level[tone]) / burst);
    }
  }
  // A few sync cells may be hit by a neighbour, so none counts for much more than the rest.
  float signal = sync_power(mode, power, cells.weight, 1e9f);
  for (int round = 0; round < 2; round++) signal = sync_power(mode, power, cells.weight, 3 * signal + 4);

  const float extra_noise = std::max(1.0f, signal / kMaxSignalPower);
  cells.signal_power = signal / extra_noise;
  Vec total_weight{};
  const float amplitude_scale = 1 / std::sqrt(noise * extra_noise);
  const float loud_power = loud == LoudCells::interference ? kLoudFactor * cells.signal_power + kLoudAllowance : 1e30f;
  for (int n = 0; n < mode.symbol_count; n++) {
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
      const ComplexVec y = cells.from(n, tone) * splat(amplitude_scale);
      const Vec w = vmin(load(&cells.weight[n][tone]) * extra_noise, 1.0f / vmax(norm(y) - loud_power, splat(1)));
      store(&cells.re[n][tone], y.re);
      store(&cells.im[n][tone], y.im);
      store(&cells.weight[n][tone], w);
      total_weight += w;
    }
  }
  cells.disturbance = 1 - sum_of(total_weight) / std::max<float>(heard.size() * mode.tone_count, 1);
}

void guess_tones(const ModeSpec& mode, const Cells& cells, const Pilots& pilots, ToneTable& probability) {
  for (int n = 0; n < mode.symbol_count; n++) {
    if (pilots[n] == kUnknownTone) {
      tone_probabilities(mode, cells, n, probability[n].data());
    } else {
      probability[n] = {};
      probability[n][pilots[n]] = 1;
    }
  }
}

float sync_log_odds(const ModeSpec& mode, const Cells& cells) {
  float odds = 1;
  for (int i = 0; i < mode.sync_symbols(); i++) {
    float probability[kMaxTones];
    tone_probabilities(mode, cells, mode.sync_position(i), probability);
    odds *= (1 - kErrorFloor) * mode.tone_count * probability[mode.sync_tones[i]] + kErrorFloor;
  }
  return std::log(odds);
}

}  // namespace hamdigi
