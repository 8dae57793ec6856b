#include "tone_map.h"

#include <algorithm>
#include <cmath>
#include <utility>

#include "level.h"

namespace hamdigi {

namespace {

/// Room for eight tones and `ToneMap::kReachTones` on either side.
constexpr int kSamplesPerSymbol = 32;
/// The fewest that give the phase of a cycle without its second harmonic.
constexpr int kTimings = 4;
/// A place stands out if a signal there has this SNR in a symbol, against the quietest quarter of the band.
constexpr float kLeastSymbolSnr = 4.0f;  // At 8: sparse wander -7.
/// However strong a signal is, its neighbours and its rounded corners limit what a symbol can say.
constexpr float kMaxSymbolWeight = 8.0f;  // At 4: sparse wander -6.
/// A signal changes its tone in three symbols of four, or in seven of eight, and a carrier in none.
constexpr float kLeastChangeShare = 0.4f;  // At 0.8: wander off-air -9.

/// Power by frequency for stretches of one symbol, with the band's 0 Hz in the middle.
template <int kSize>
class Spectrogram {
 public:
  using Row = std::array<float, kSize>;
  static constexpr int kBinsPerTone = kSize / kSamplesPerSymbol;

  Spectrogram(const Window& window, const Baseband& band) : band_(band), fft_(window.plans().complex(kSize)) {}

  const Row& at(int first_sample) {
    const int size = static_cast<int>(band_.samples.size());
    for (int i = 0; i < kSamplesPerSymbol; i++) {
      const bool is_inside = first_sample + i >= 0 && first_sample + i < size;
      padded_[i] = is_inside ? band_.samples[first_sample + i] * (i % 2 ? -1.0f : 1.0f) : 0;
    }
    fft_.forward(padded_, spectrum_);
    for (int bin = 0; bin < kSize; bin += kLanes) store(&row_[bin], norm(load(spectrum_ + bin)));
    return row_;
  }

 private:
  const Baseband& band_;
  Fft& fft_;
  alignas(Vec) Complex padded_[kSize] = {}, spectrum_[kSize];
  Row row_;
};

/// The greatest of a row's powers within `reach` bins of its middle.
template <typename Row>
float peak_of(const Row& row, int reach) {
  Vec peak{};
  for (int bin = -reach; bin < reach; bin += kLanes) peak = vmax(peak, load(&row[row.size() / 2 + bin]));
  return max_of(peak);
}

/// Where the symbols begin, in samples, within half a symbol of 0: a stretch that holds one whole symbol peaks highest.
int symbol_timing(const Window& window, const Baseband& band) {
  Spectrogram<2 * kSamplesPerSymbol> spectrogram(window, band);
  Complex sum = 0;
  for (int timing = 0; timing < kTimings; timing++) {
    float peaks = 0;
    for (int m = 0; m < window.symbols(); m++) {
      const auto& row = spectrogram.at((m * kTimings + timing) * kSamplesPerSymbol / kTimings);
      peaks += std::sqrt(peak_of(row, 2 * window.mode().tone_count));
    }
    sum += std::polar(peaks, kTwoPi * timing / kTimings);
  }
  return static_cast<int>(std::lround(std::arg(sum) / kTwoPi * kSamplesPerSymbol));
}

}  // namespace

std::vector<float> loud_places(const Window& window, float low_tone, float high_tone, std::size_t count) {
  const int tones = window.mode().tone_count, first = static_cast<int>(low_tone);
  std::vector<float> power(static_cast<int>(high_tone) - first + tones);
  for (std::size_t i = 0; i < power.size(); i++)
    power[i] =
        window.power_of_bins((first + static_cast<int>(i)) * window.symbols() - window.symbols() / 2, window.symbols());
  for (std::size_t i = 0; i + tones <= power.size(); i++) {
    for (int tone = 1; tone < tones; tone++) power[i] += power[i + tone];
  }
  power.resize(power.size() - tones + 1);
  std::vector<float> sorted = power;
  std::nth_element(sorted.begin(), sorted.begin() + sorted.size() / 4, sorted.end());
  const float least_power = sorted[sorted.size() / 4] * (1 + kLeastSymbolSnr / tones);

  std::vector<float> places;
  while (places.size() < count) {
    const auto loudest = std::max_element(power.begin(), power.end());
    if (*loudest <= least_power) break;
    const int at = static_cast<int>(loudest - power.begin()), reach = 3 * tones / 2;
    places.push_back(static_cast<float>(first + at));
    std::fill(loudest - std::min(at, reach), loudest + std::min<std::ptrdiff_t>(power.end() - loudest, reach + 1),
              0.0f);
  }
  return places;
}

std::optional<ToneMap> map_tones(const Window& window, float tone0) {
  constexpr int kPerTone = ToneMap::kBinsPerTone;
  using Fine = Spectrogram<kPerTone * kSamplesPerSymbol>;
  const int tones = window.mode().tone_count, symbols = window.symbols();
  Baseband band;
  window.extract(tone0 + window.mode().middle_tone(), kSamplesPerSymbol / 2, kSamplesPerSymbol, band);
  const int timing = symbol_timing(window, band);

  Fine spectrogram(window, band);
  ToneMap map{std::vector<ToneMap::Row>(symbols), 0};
  std::vector<float> peaks(symbols), noise;
  int last_peak_bin = 0, changes = 0;
  for (int m = 0; m < symbols; m++) {
    if (!window.is_wholly_heard(m)) continue;
    const Fine::Row& row = spectrogram.at(m * kSamplesPerSymbol + timing);
    const float* lowest = &row[row.size() / 2 - ToneMap::kBins / 2 - (tones - 1) * kPerTone / 2];
    for (int bin = 0; bin < ToneMap::kBins; bin += kLanes) {
      Vec loudest{};
      for (int tone = 0; tone < tones; tone++) loudest = vmax(loudest, load(lowest + bin + tone * kPerTone));
      store(&map.rows[m][bin], loudest);
    }
    peaks[m] = peak_of(row, tones * kPerTone);
    const int peak_bin = static_cast<int>(std::find(row.begin(), row.end(), peaks[m]) - row.begin());
    changes += std::abs(peak_bin - std::exchange(last_peak_bin, peak_bin)) > kPerTone / 2;
    for (int tone = -2; tone < 2; tone++) noise.push_back(row[row.size() / 2 + 2 * tone * kPerTone]);
  }
  const int heard = static_cast<int>(noise.size()) / kLanes;
  if (changes <= kLeastChangeShare * heard) return std::nullopt;

  std::vector<float> sorted = peaks;
  std::nth_element(sorted.begin(), sorted.end() - heard / 2 - 1, sorted.end());
  const float usual = std::max(sorted.end()[-heard / 2 - 1], kLeastCellPower);
  const float level = sum_of(typical_level(heard, [&](int i) { return load(&noise[i * kLanes]); })) / kLanes;
  const float weight = std::min(usual / level, kMaxSymbolWeight);
  for (int m = 0; m < symbols; m++) {
    const float scale = weight / std::max(usual, peaks[m]);
    // A louder neighbour counts for no more than the signal.
    for (float& cell : map.rows[m]) cell = std::min(cell * scale, weight);
    map.full_score += peaks[m] * scale;
  }
  return map;
}

}  // namespace hamdigi
