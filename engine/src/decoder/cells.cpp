#include "cells.h"

#include <algorithm>
#include <cmath>

#include "level.h"

namespace hamdigi {

namespace {

constexpr float kMinSignalPower = 1.6f;  // At 3.2: fading +5.
/// The noise's share of the typical level, which a signal in one cell of eight, or of four, raises.
constexpr float kNoiseBias8 = 0.88f;  // At 0.76: off-air -12, CPU +33 %. At 0.94: fading -7.
constexpr float kNoiseBias4 = 0.85f;  // At 0.7: FT4 -6, CPU +25 %. At 0.925: FT4 -9.
/// Tones' levels that differ by less than this factor differ by chance.
constexpr float kToneLevelSpread = 2.2f;  // Flat.
/// With eight tones and with four: what a symbol's weaker cells may add up to before it counts as hit by a burst.
constexpr float kSymbolLevelMargin8 = 10.0f;  // At 5: fading -18, CPU -11 %. At 20: off-air -33.
constexpr float kSymbolLevelMargin4 = 4.0f;   // At 2: FT4 -7.
/// The share of sync symbols that interference may have spoilt.
constexpr float kErrorFloor = 0.1f;  // Flat.
/// A cell is loud by what it has beyond this many times the signal's power, and this much noise.
constexpr float kLoudFactor = 3.0f;      // At 1.5: pile-ups +8. At 6: off-air -18.
constexpr float kLoudAllowance = 12.0f;  // At 6: fading -5. At 24: off-air -15.
/// A few sync cells may be hit by a neighbour, so none counts for more than this many times the signal's power, and
/// this much noise.
constexpr float kSyncCellFactor = 3.0f;     // At 1.5: off-air -9.
constexpr float kSyncCellAllowance = 4.0f;  // Flat.
/// A symbol with less of its audio than this is left out.
constexpr float kLeastHeardShare = 0.6f;  // Flat.
/// A signal must be this loud for each symbol to show whether it is on, which it is at this share of its power.
constexpr float kMinKeyedPower = 10.0f;  // Flat.
constexpr float kKeyedShare = 0.3f;      // At 0.6: off-air -13.
/// A span that comes this near to an end of the frame reaches it.
constexpr int kKeyedEdgeSymbols = 4;  // Flat.

/// The Fourier transform of four values, in each lane.
std::array<ComplexVec, 4> transform_four(ComplexVec a, ComplexVec b, ComplexVec c, ComplexVec d) {
  const ComplexVec even = a - c, odd = b - d, turned{odd.im, -odd.re};
  return {a + c + b + d, even + turned, a + c - b - d, even - turned};
}

/// One Fourier transform per symbol, as four transforms of every fourth sample and four across those.
void transform_symbols(const Window& window, const Baseband& band, Position at, Cells& cells) {
  const ModeSpec& mode = window.mode();
  const int size = static_cast<int>(band.samples.size());
  const int first_sample = static_cast<int>(std::ceil(at.start * kCellSamples));
  const float lead = first_sample - at.start * kCellSamples;
  const float residual_tones = at.tone0 - window.zero_tone_of(band);

  ComplexVec tuning[kLanes], twiddle[kLanes];
  for (int i = 0; i < kLanes; i++) {
    tuning[i] = phasor(count_from(i * kLanes) * (-residual_tones / kCellSamples));
    twiddle[i] = phasor((count_from(0) + lead) * (-1.0f * i / kCellSamples)) * splat(1.0f / kCellSamples);
  }
  const ComplexVec upper_lead = splat(std::polar(1.0f, -kTwoPi * lead * kLanes / kCellSamples));
  const Complex step = std::polar(1.0f, -kTwoPi * residual_tones);
  Complex turn = 1;
  for (int n = 0; n < mode.symbol_count; n++, turn = times(turn, step)) {
    const int first = first_sample + n * kCellSamples;
    std::array<ComplexVec, 4> x{};
    if (first >= 0 && first + kCellSamples <= size) {
      for (int i = 0; i < kLanes; i++) x[i] = load(&band.samples[first + i * kLanes]) * tuning[i];
      x = transform_four(x[0], x[1], x[2], x[3]);
      for (int i = 0; i < kLanes; i++) x[i] = x[i] * twiddle[i];
      transpose(x[0].re, x[1].re, x[2].re, x[3].re);
      transpose(x[0].im, x[1].im, x[2].im, x[3].im);
      x = transform_four(x[0], x[1], x[2], x[3]);
    }
    const ComplexVec lower = x[0] * splat(turn), upper = x[1] * upper_lead * splat(turn);
    store(&cells.re[n][0], lower.re), store(&cells.re[n][kLanes], upper.re);
    store(&cells.im[n][0], lower.im), store(&cells.im[n][kLanes], upper.im);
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
  const float margin = mode.tone_count == 8 ? kSymbolLevelMargin8 : kSymbolLevelMargin4;
  const Vec low = load(power) * load(inverse_level);
  const Vec high = mode.tone_count > kLanes ? load(power + kLanes) * load(inverse_level + kLanes) : Vec{};
  if (sum_of(low + high) - max_of(vmax(low, high)) < margin) return 1;
  float sum = 0, first = 0, second = 0;
  for (int tone = 0; tone < mode.tone_count; tone++) {
    const float p = power[tone] * inverse_level[tone];
    sum += p;
    second = std::max(second, std::min(first, p));
    first = std::max(first, p);
  }
  return std::max(1.0f, (sum - first - second) / margin);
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

void extract_candidate(const Window& window, Position at, float drift, Baseband& out) {
  const ModeSpec& mode = window.mode();
  window.extract(at.tone0, 0.5f * kCellSamples - mode.middle_tone(), kCellSamples, out);
  if (drift == 0) return;
  for (int i = 0; i < static_cast<int>(out.samples.size()); i += kLanes) {
    const Vec time = count_from(i) / static_cast<float>(kCellSamples) - (at.start + 0.5f * mode.symbol_count);
    store(&out.samples[i], load(&out.samples[i]) * phasor(-0.5f * drift * time * time));
  }
}

void measure_cells(const Window& window, const Baseband& band, Position at, const Surroundings& surroundings,
                   Cells& cells) {
  const ModeSpec& mode = window.mode();
  transform_symbols(window, band, at, cells);

  ToneTable power;
  std::vector<int> heard;
  heard.reserve(mode.symbol_count);
  for (int n = 0; n < mode.symbol_count; n++) {
    if (n >= surroundings.span.first && n < surroundings.span.end && window.heard(at.start + n) > kLeastHeardShare)
      heard.push_back(n);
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
    for (int tone = 0; tone < mode.tone_count; tone += kLanes)
      store(&power[n][tone], load(&power[n][tone]) * (1 / noise));
    const float burst = symbol_level(mode, power[n].data(), inverse_level.data());
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
      store(&cells.weight[n][tone], load(&inverse_level[tone]) / burst);
    }
  }
  if (surroundings.leftover) {
    for (const int n : heard) {
      for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
        const Vec leftover = load(&(*surroundings.leftover)[n][tone]) * (1 / noise);
        store(&cells.weight[n][tone], 1.0f / (1.0f + leftover));
      }
    }
  }
  float signal = sync_power(mode, power, cells.weight, 1e9f);
  for (int round = 0; round < 2; round++)
    signal = sync_power(mode, power, cells.weight, kSyncCellFactor * signal + kSyncCellAllowance);

  const float extra_noise = std::max(1.0f, signal / surroundings.max_signal_power);
  cells.signal_power = signal / extra_noise;
  cells.unit = std::sqrt(noise * extra_noise);
  Vec total_weight{};
  const float amplitude_scale = 1 / cells.unit;
  const float loud_power =
      surroundings.loud == LoudCells::interference ? kLoudFactor * cells.signal_power + kLoudAllowance : 1e30f;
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

std::optional<Span> keyed_span(const ModeSpec& mode, const Cells& cells) {
  Vec amplitudes{};  // An array in each lane.
  for (int i = 0; i < mode.sync_symbols(); i++) {
    amplitudes[i / mode.sync_length] +=
        std::abs(cells.at(mode.sync_position(i), mode.sync_tones[i])) / mode.sync_length;
  }
  const float power = max_of(amplitudes * amplitudes);
  if (power < kMinKeyedPower) return std::nullopt;
  Span best{0, 0}, run{0, 0};
  for (int n = 0, lead = 0, best_lead = 0; n < mode.symbol_count; n++) {
    Vec loudest{};
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) loudest = vmax(loudest, norm(cells.from(n, tone)));
    if (lead <= 0) lead = 0, run.first = n;
    lead += max_of(loudest) > kKeyedShare * power ? 1 : -1;
    run.end = n + 1;
    if (lead > best_lead) best_lead = lead, best = run;
  }
  const int length = best.end - best.first;
  const bool is_late = best.first > kKeyedEdgeSymbols, is_halted = best.end < mode.symbol_count - kKeyedEdgeSymbols;
  // Under a third of a frame holds too few bits for any word, and over three quarters decode as they are.
  const bool is_part = 3 * length > mode.symbol_count && 4 * length < 3 * mode.symbol_count;
  return is_late != is_halted && is_part ? std::optional(best) : std::nullopt;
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
