#include "fine_sync.h"

#include <algorithm>
#include <cmath>

#include "phase_steps.h"

namespace hamdigi {

namespace {

/// In widths of one Costas array's spectral peak.
constexpr float kReach = 0.7f;  // Flat.
/// Drifts are tried in steps that bend the phase at the frame's ends by this many cycles.
constexpr float kDriftStepTurns = 0.25f;  // At 0.5: drift -8.
/// Offsets are judged for a signal near the limit of decoding, since a strong one shows its own anyway.
constexpr float kAssumedSymbolSnr = 2.0f;  // Flat.
/// As far as the transform leaves room beside the greatest offset.
constexpr int kSmoothingBins = 32;

/// A gross error is at least this large, and its fit this many times stronger than chance.
constexpr float kGrossTones = 0.07f;        // Flat.
constexpr float kGrossSymbols = 0.04f;      // Flat.
constexpr float kGrossSignificance = 3.0f;  // Flat.

void keep_strongest(std::array<Track, 2>& best, const Track& track) {
  if (track.power > best[1].power) best[1] = track;
  if (best[1].power > best[0].power) std::swap(best[0], best[1]);
}

}  // namespace

std::optional<Position> gross_error(const ModeSpec& mode, const Cells& cells, const ToneTable& tone_probability) {
  PhaseSteps steps;
  std::array<Complex, kMaxTones> before{}, now{};
  float power_before = 0, chance_power = 0;
  for (int n = 0; n < mode.symbol_count; n++, before = now) {
    Vec power{};
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
      const ComplexVec y = cells.from(n, tone) * (load(&tone_probability[n][tone]) * load(&cells.weight[n][tone]));
      store(&now[tone], y);
      power += norm(y);
    }
    for (int from = 0; from < mode.tone_count; from++) {
      for (int to = 0; to < mode.tone_count; to++) steps.add(to - from, times(now[to], std::conj(before[from])));
    }
    chance_power += sum_of(power) * power_before;
    power_before = sum_of(power);
  }
  const auto [error, power] = steps.best_fit();
  const bool is_gross = std::abs(error.tone0) > kGrossTones || std::abs(error.start) > kGrossSymbols;
  return is_gross && power > kGrossSignificance * chance_power ? std::optional(error) : std::nullopt;
}

FineSync::FineSync(const ModeSpec& mode, FftPlans& plans, const Cells& cells, const ToneTable& tone_probability)
    : mode_(mode), plans_(plans), reach_bins_(static_cast<int>(kReach * kBins / mode.sync_length)) {
  for (int n = 0; n < mode.symbol_count; n++) {
    ComplexVec sum{};
    for (int tone = 0; tone < mode.tone_count; tone += kLanes) {
      sum = sum + cells.from(n, tone) * (load(&tone_probability[n][tone]) * load(&cells.weight[n][tone]));
    }
    carrier_[n] = sum_of(sum);
  }
  alignas(Vec) Complex buffer[kBins] = {};
  std::copy_n(carrier_.begin(), mode.symbol_count, buffer);
  plans.complex(kBins).forward(buffer, buffer);
  for (int bin = 0; bin < kBins; bin += kLanes) store(&steady_[bin ^ kBins / 2], norm(load(buffer + bin)));
}

Vec FineSync::offsets(const Fading& fading) const {
  // The likelihood of an offset is the periodogram weighted by S / (S + 1), S being the model's Doppler spectrum.
  // That of a damped oscillator has this shape, about its natural frequency. A steady model's is a single line.
  const float shape = 4 * Fading::kDamping * Fading::kDamping - 2;
  const Vec width_bins = vmax(fading.spread_tones * (Fading::kRadiansPerSpread / kTwoPi * kBins), splat(0.05f));
  const Vec peak_snr = kAssumedSymbolSnr * kBins / (2.0f * width_bins);
  Vec kernel[kSmoothingBins + 1];
  for (int i = 0; i <= kSmoothingBins; i++) {
    const Vec x = static_cast<float>(i) / width_bins, spectrum = peak_snr / (1.0f + x * x * (shape + x * x));
    kernel[i] = spectrum / (spectrum + 1.0f);
  }

  const int first = kBins / 2 - reach_bins_, last = kBins / 2 + reach_bins_;
  Vec score[kBins];
  for (int bin = first - 1; bin <= last + 1; bin++) {
    Vec sum = kernel[0] * steady_[bin];
    for (int i = 1; i <= kSmoothingBins; i++) sum += kernel[i] * (steady_[bin - i] + steady_[bin + i]);
    score[bin] = sum;
  }
  Vec offset{};
  for (int lane = 0; lane < kLanes; lane++) {
    int best = first;
    for (int bin = first; bin <= last; bin++) best = score[bin][lane] > score[best][lane] ? bin : best;
    offset[lane] =
        (best - kBins / 2 + peak_shift(score[best - 1][lane], score[best][lane], score[best + 1][lane])) / kBins;
  }
  return offset;
}

Track FineSync::line_at(const float* power, int bin) {
  const float shift = peak_shift(power[-1], power[0], power[1]);
  return {(bin + shift) / kBins, 0, power[0] + 0.25f * shift * (power[1] - power[-1])};
}

std::array<Track, 2> FineSync::steady_tracks() const {
  std::array<Track, 2> best;
  for (int bin = -reach_bins_; bin <= reach_bins_; bin++) {
    const float* power = &steady_[kBins / 2 + bin];
    if (*power > best[1].power && *power >= power[-1] && *power >= power[1]) keep_strongest(best, line_at(power, bin));
  }
  return best;
}

template <int kRun>
Track FineSync::strongest_track(const Carrier& straightened) const {
  constexpr int kSize = kBins / kRun;
  alignas(Vec) Complex buffer[kSize] = {};
  for (int n = 0; n < mode_.symbol_count; n += kRun) {
    for (int i = 0; i < kRun; i++) buffer[n / kRun] += straightened[n + i];
  }
  plans_.complex(kSize).forward(buffer, buffer);
  float power[kSize];
  for (int bin = 0; bin < kSize; bin += kLanes) store(&power[bin ^ kSize / 2], norm(load(buffer + bin)));
  // The lowest bits of a power carry its bin.
  Vec top{};
  for (int bin = kSize / 2 - reach_bins_; bin < kSize / 2 + reach_bins_; bin += kLanes) {
    top = vmax(top, from_bits((bits_of(load(power + bin)) & -kSize) | (IntVec{0, 1, 2, 3} + bin)));
  }
  const int bin = bits_of(splat(max_of(top)))[0] & (kSize - 1);
  return bin > 0 ? line_at(power + bin, bin - kSize / 2) : Track{};
}

std::array<Track, 2> FineSync::drifting_tracks(float max_drift) const {
  const float step = 2 * kDriftStepTurns / (mode_.middle_symbol() * mode_.middle_symbol());
  const int steps = static_cast<int>(std::ceil(max_drift / step));
  Carrier straightened{}, turn;
  for (int n = 0; n < mode_.symbol_count; n += kLanes) {
    const Vec time = count_from(n) - mode_.middle_symbol(), turns = -0.5f * step * time * time;
    store(&turn[n], phasor(turns));
    store(&straightened[n], load(&carrier_[n]) * phasor(turns * static_cast<float>(-steps)));
  }
  std::vector<Track> tracks(2 * steps + 1);
  for (int i = 0; i <= 2 * steps; i++) {
    // A run must be short against a cycle of the greatest offset.
    tracks[i] = 8 * reach_bins_ < kBins ? strongest_track<4>(straightened) : strongest_track<2>(straightened);
    tracks[i].drift = (i - steps) * step;
    for (int n = 0; n < mode_.symbol_count; n += kLanes)
      store(&straightened[n], load(&straightened[n]) * load(&turn[n]));
  }

  std::array<Track, 2> best;
  for (int i = 0; i <= 2 * steps; i++) {
    const float before = tracks[std::max(i - 1, 0)].power, after = tracks[std::min(i + 1, 2 * steps)].power;
    if (i == steps || tracks[i].power < before || tracks[i].power < after) continue;
    Track track = tracks[i];
    track.drift += step * peak_shift(before, track.power, after);
    keep_strongest(best, track);
  }
  return best;
}

}  // namespace hamdigi
