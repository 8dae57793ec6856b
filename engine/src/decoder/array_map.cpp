#include "array_map.h"

#include <algorithm>

namespace hamdigi {

namespace {

/// A stretch must be this much louder than its frequency's mean before its own level counts.
constexpr float kLocalLevelMargin = 1.4f;  // Flat.
/// Whitened noise has a power near 1. Less is silence, in which nothing should stand out.
constexpr float kLeastWhitenedPower = 0.6f;  // At 1.2: weak -20, CPU -31 %.

/// The mean of each run of `2 * kTones - 1` bins: those that a signal covers.
template <int kTones>
void average_over_tones(const StripRow& row, StripRow& out) {
  constexpr int kVectors = kMappedBins / kLanes, kRuns = kTones / 2;
  Vec fours[kVectors + kRuns - 1];
  for (int v = 0; v < kVectors + kRuns - 1; v++) {
    const float* from = &row[v * kLanes];
    fours[v] = (load(from) + load(from + 1)) + (load(from + 2) + load(from + 3));
  }
  for (int v = 0; v < kVectors; v++) {
    Vec sum = fours[v] - load(&row[v * kLanes + 2 * kTones - 1]);
    for (int run = 1; run < kRuns; run++) sum += fours[v + run];
    store(&out[v * kLanes], sum * (1.0f / (2 * kTones - 1)));
  }
}

template <int kLength>
void add_cells(const StripRow* rows, const std::uint8_t* tones, const StripRow& inverse_noise, int first_bin,
               int end_bin, StripRow& out) {
  const float* cells[kLength];
  for (int i = 0; i < kLength; i++) cells[i] = &rows[i][2 * tones[i]];
  for (int bin = first_bin; bin < end_bin; bin += kLanes) {
    Vec sum = load(cells[0] + bin);
    for (int i = 1; i < kLength; i++) sum += load(cells[i] + bin);
    store(&out[bin], (sum * load(&inverse_noise[bin]) - 1.0f) * static_cast<float>(kLength));
  }
}

}  // namespace

void ArrayMap::measure_excess(int frame, int block, int first_bin, int end_bin, StripRow& out) const {
  const int row = frame + mode_.sync_starts[block];
  const auto add = mode_.sync_length == 7 ? add_cells<7> : add_cells<4>;
  add(&powers_[row], mode_.sync_tones + block * mode_.sync_length, inverse_noise_[row], first_bin, end_bin, out);
}

void ArrayMap::open(const Strip& strip, int first_symbol, int frame_count) {
  strip_ = &strip, first_symbol_ = first_symbol;
  const int rows = frame_count + mode_.symbol_count;
  spectra_.resize(rows), powers_.resize(rows), inverse_noise_.resize(rows);
  holds_sync_.assign(rows, false);
  for (int block = 0; block < mode_.sync_blocks; block++) {
    std::fill_n(holds_sync_.begin() + mode_.sync_starts[block], frame_count + mode_.sync_length - 1, true);
  }
  measure_noise();
}

void ArrayMap::measure_noise() {
  const int symbols = window_.symbols(), length = mode_.sync_length;
  band_powers_.resize(symbols + length);
  StripRow floor{};
  float heard = 1e-3f;
  for (int m = 0; m < symbols; m++) {
    (mode_.tone_count == 8 ? average_over_tones<8> : average_over_tones<4>)(strip_->power[m], band_powers_[m]);
    for (int bin = 0; bin < kMappedBins; bin++) floor[bin] += band_powers_[m][bin];
    heard += window_.heard(m + 0.5f);
  }
  for (float& level : floor) level = std::max(level / heard, kLeastWhitenedPower) * length;

  for (int row = 0; row < static_cast<int>(holds_sync_.size()); row++) {
    if (!holds_sync_[row]) continue;
    const StripRow* from = &band_powers_[std::clamp(first_symbol_ + row, 0, symbols - 1)];
    for (int bin = 0; bin < kMappedBins; bin += kLanes) {
      Vec local{};
      for (int i = 0; i < length; i++) local += load(&from[i][bin]);
      store(&inverse_noise_[row][bin], 1.0f / vmax(load(&floor[bin]), local * (1 / kLocalLevelMargin)));
    }
  }
}

void ArrayMap::measure(int step) {
  SymbolTransform transform(window_);
  for (int row = 0; row < static_cast<int>(holds_sync_.size()); row++) {
    if (!holds_sync_[row]) continue;
    const int m = first_symbol_ + row;
    const float heard = m >= 0 && m + 1 < window_.symbols() ? window_.heard(m + 1.0f * step / kSearchSteps) : 0;
    if (heard > 0) {
      transform.run(strip_->band, (m * kSearchSteps + step) * kStripTones / kSearchSteps, spectra_[row]);
    } else {
      spectra_[row] = {};
    }
    // Missing audio speaks neither for an array nor against it.
    for (int bin = 0; bin < kStripBins; bin += kLanes) {
      store(&powers_[row][bin], norm(load(spectra_[row].bins + bin)) + (1 - heard));
    }
  }
}

}  // namespace hamdigi
