#include "incoherent.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

/// With the step, they reach a little over one tone spacing to either side.
constexpr int kOffsetVectors = 3;
constexpr float kOffsetStepTones = 0.2f;  // Flat.
constexpr int kMaxShiftSamples = 4;       // At 2: flutter +4.
/// Cells this many tones or more from the one sent hold noise alone.
constexpr int kSpillTones = 3;
/// The smaller, the more a cell may stray from its expected power.
constexpr float kTailShape = 4.0f;  // At 2: flutter -5.

float offset_of(int vector, int lane) {
  return (vector * kLanes + lane - 0.5f * (kOffsetVectors * kLanes - 1)) * kOffsetStepTones;
}

}  // namespace

Position centre_on_sync_power(const Window& window, const Baseband& band, Position at) {
  const ModeSpec& mode = window.mode();
  const int per_symbol = band.samples_per_symbol, size = static_cast<int>(band.samples.size());
  std::vector<ComplexVec> kernel(mode.tone_count * per_symbol);
  Position best = at;
  float best_score = 0;
  for (int v = 0; v < kOffsetVectors; v++) {
    const Vec offsets = offset_of(v, 0) + count_from(0) * kOffsetStepTones;
    for (int i = 0; i < mode.tone_count * per_symbol; i++) {
      kernel[i] =
          phasor((offsets + static_cast<float>(i / per_symbol)) * (-static_cast<float>(i % per_symbol) / per_symbol));
    }
    for (int shift = -kMaxShiftSamples; shift <= kMaxShiftSamples; shift++) {
      const int first_sample = static_cast<int>(std::lround(at.start * per_symbol)) + shift;
      Vec score{};
      for (int s = 0; s < mode.sync_symbols(); s++) {
        const int first = first_sample + mode.sync_position(s) * per_symbol;
        if (first < 0 || first + per_symbol > size) continue;
        ComplexVec cell{};
        for (int i = 0; i < per_symbol; i++) {
          cell = cell + splat(band.samples[first + i]) * kernel[mode.sync_tones[s] * per_symbol + i];
        }
        score += vexp(0.5f * vlog(norm(cell) + 1e-20f));  // Amplitudes, so that a few loud cells do not decide.
      }
      if (max_of(score) <= best_score) continue;
      best_score = max_of(score);
      best = {window.zero_tone_of(band) + offset_of(v, best_lane(score)), (first_sample - 0.5f) / per_symbol};
    }
  }
  return best;
}

void read_incoherently(const ModeSpec& mode, const Cells& cells, ToneTable& probability) {
  const auto power = [&](int n, int tone) { return cells.weight[n][tone] * power_of(cells.at(n, tone)); };
  const auto distance = [](int a, int b) { return std::min(std::abs(a - b), kSpillTones); };

  // The mean power of a cell by its distance from the tone sent, one distance per lane.
  Vec sum = splat(1), count = splat(1);
  for (int s = 0; s < mode.sync_symbols(); s++) {
    for (int tone = 0; tone < mode.tone_count; tone++) {
      sum[distance(tone, mode.sync_tones[s])] += power(mode.sync_position(s), tone);
      count[distance(tone, mode.sync_tones[s])] += cells.weight[mode.sync_position(s)][tone] > 0;
    }
  }
  Vec level = sum / count;
  for (int d = kSpillTones - 1; d >= 0; d--) level[d] = std::max(level[d], level[d + 1]);

  for (int n = 0; n < mode.symbol_count; n++) {
    std::array<float, kMaxTones> metric{};
    for (int tone = 0; tone < mode.tone_count; tone++) {
      if (cells.weight[n][tone] == 0) continue;
      const Vec fit = -(kTailShape + 1) * vlog(kTailShape + power(n, tone) / level) - vlog(level);
      for (int sent = 0; sent < mode.tone_count; sent++) metric[sent] += fit[distance(tone, sent)];
    }
    normalise_log_probabilities(metric.data(), mode.tone_count, probability[n].data());
  }
}

}  // namespace hamdigi
