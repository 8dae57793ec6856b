#include "pilots.h"

#include <algorithm>
#include <cmath>

#include "code.h"
#include "level.h"

namespace hamdigi {

namespace {

constexpr int kCallBits = 58;
constexpr int kSamplesPerSymbol = 16;
constexpr int kBins = 256;
/// Cells are measured at frequencies this many bins apart, a third of a tone; a transform resolves those between.
constexpr int kBinsPerStep = 84;
/// The pilots' spectrum is summed this far to either side, to allow for slow fading.
constexpr float kSpreadHz = 0.1f;  // Flat.
/// A cell counts with at most this many times the noise power.
constexpr float kCellLimit = 5.0f;  // Flat.
constexpr std::size_t kPeaks = 3;   // Flat.
/// Two peaks this close together are one.
constexpr float kSameSymbols = 0.3f;  // Flat.
constexpr float kSameTones = 0.1f;    // Flat.

struct Peak {
  Position at;
  float power;
};

/// The cell of each tone for a symbol that starts at each sample.
std::vector<std::vector<Complex>> sliding_cells(const ModeSpec& mode, const Baseband& band) {
  const int count = static_cast<int>(band.samples.size()) - kSamplesPerSymbol;
  std::vector<std::vector<Complex>> cells(mode.tone_count, std::vector<Complex>(count));
  for (int tone = 0; tone < mode.tone_count; tone++) {
    ComplexVec kernel[kSamplesPerSymbol];
    for (int i = 0; i < kSamplesPerSymbol; i++) kernel[i] = phasor(splat(-tone * (i + 0.5f) / kSamplesPerSymbol));
    for (int first = 0; first < count; first += kLanes) {
      ComplexVec sum{};
      for (int i = 0; i < kSamplesPerSymbol; i++) sum = sum + load(&band.samples[first + i]) * kernel[i];
      store(&cells[tone][first], sum);
    }
  }
  return cells;
}

/// Scales each tone's cells to its own noise and limits the loud ones, or a neighbour would decide the search.
void whiten(const Window& window, std::vector<Complex>& cells) {
  std::vector<float> powers;
  for (int n = 0; n * kSamplesPerSymbol < static_cast<int>(cells.size()); n++) {
    if (window.is_wholly_heard(n)) powers.push_back(power_of(cells[n * kSamplesPerSymbol]));
  }
  const float level = typical_level(static_cast<int>(powers.size()), [&](int i) { return splat(powers[i]); })[0];
  for (Complex& cell : cells) cell /= std::sqrt(std::max(level, power_of(cell) / kCellLimit));
}

/// Keeps the strongest peaks, and of two close ones the stronger.
void offer(std::vector<Peak>& peaks, const Peak& peak) {
  const auto close = std::find_if(peaks.begin(), peaks.end(), [&](const Peak& other) {
    return std::abs(other.at.start - peak.at.start) < kSameSymbols &&
           std::abs(other.at.tone0 - peak.at.tone0) < kSameTones;
  });
  Peak& rival = close != peaks.end() ? *close : peaks.back();
  if (peak.power <= rival.power) return;
  rival = peak;
  std::sort(peaks.begin(), peaks.end(), [](const Peak& a, const Peak& b) { return a.power > b.power; });
}

void search_band(const Window& window, const Baseband& band, const Pilots& pilots, const Region& region,
                 std::vector<Peak>& peaks) {
  const ModeSpec& mode = window.mode();
  auto cells = sliding_cells(mode, band);
  for (auto& tone : cells) whiten(window, tone);
  const int count = static_cast<int>(cells[0].size());
  const int spread_bins = static_cast<int>(kSpreadHz * mode.symbol_s() * kBins);
  Fft& fft = window.plans().complex(kBins);

  const int last = static_cast<int>(region.high.start * kSamplesPerSymbol), step = kMaxTones / mode.tone_count;
  for (int first = static_cast<int>(region.low.start * kSamplesPerSymbol); first <= last; first += step) {
    alignas(Vec) Complex carrier[kBins] = {};
    for (int n = 0; n < mode.symbol_count; n++) {
      const int sample = first + n * kSamplesPerSymbol;
      // Alternating signs move offset 0 to the middle of the transform.
      if (pilots[n] != kUnknownTone && sample >= 0 && sample < count) {
        carrier[n] = cells[pilots[n]][sample] * (n % 2 ? -1.0f : 1.0f);
      }
    }
    fft.forward(carrier, carrier);
    float power[kBins];
    for (int bin = 0; bin < kBins; bin += kLanes) store(power + bin, norm(load(carrier + bin)));
    for (int bin = -kBinsPerStep / 2; bin < kBinsPerStep / 2; bin += kLanes) {
      Vec sum{};
      for (int i = -spread_bins; i <= spread_bins; i++) sum += load(power + kBins / 2 + bin + i);
      if (max_of(sum) <= peaks.back().power) continue;
      const Position at{window.zero_tone_of(band) + static_cast<float>(bin + best_lane(sum)) / kBins,
                        (first - 0.5f) / kSamplesPerSymbol};
      if (region.contains(at)) offer(peaks, {at, max_of(sum)});
    }
  }
}

}  // namespace

Pilots sync_pilots(const ModeSpec& mode) {
  Pilots pilots;
  pilots.fill(kUnknownTone);
  for (int i = 0; i < mode.sync_symbols(); i++) {
    pilots[mode.sync_position(i)] = static_cast<std::int8_t>(mode.sync_tones[i]);
  }
  return pilots;
}

std::vector<ExpectedReply> expected_replies(const ModeSpec& mode, const Priors& priors, float offset_hz) {
  constexpr int kHalf = kCallBits / 2;
  std::vector<ExpectedReply> replies;
  for (const Form& form : priors.forms) {
    const bool fixes_calls =
        (payload_bits(form.mask, 0, kHalf) & payload_bits(form.mask, kHalf, kHalf)) == (1u << kHalf) - 1;
    const bool is_expected =
        !form.place.has_time(mode) && std::abs(form.place.offset_hz - offset_hz) <= form.place.reach_hz;
    if (!fixes_calls || !is_expected) continue;
    const Tones tones = tones_of(mode, encode(mode, form.bits));
    if (std::any_of(replies.begin(), replies.end(),
                    [&](const auto& reply) { return has_pilots(tones, reply.pilots); })) {
      continue;
    }
    Pilots pilots = sync_pilots(mode);
    for (int i = 0; i < kCallBits / mode.bits_per_symbol; i++) {
      pilots[mode.data_position(i)] = static_cast<std::int8_t>(tones[mode.data_position(i)]);
    }
    replies.push_back({pilots, form.place});
  }
  return replies;
}

bool has_pilots(const Tones& tones, const Pilots& pilots) {
  return std::equal(pilots.begin(), pilots.end(), tones.begin(),
                    [](int pilot, int tone) { return pilot == kUnknownTone || pilot == tone; });
}

std::vector<Position> search_by_pilots(const Window& window, const Pilots& pilots, const Region& region) {
  constexpr float kStepTones = static_cast<float>(kBinsPerStep) / kBins;
  std::vector<Peak> peaks(kPeaks, Peak{{-1, 0}, 0});
  Baseband band;
  for (float low = region.low.tone0; low < region.high.tone0; low += kStepTones) {
    window.extract(low + kStepTones / 2, 0.5f * kSamplesPerSymbol - window.mode().middle_tone(), kSamplesPerSymbol,
                   band);
    search_band(window, band, pilots, region, peaks);
  }
  std::vector<Position> places;
  for (const Peak& peak : peaks) {
    if (peak.power > 0) places.push_back(peak.at);
  }
  return places;
}

}  // namespace hamdigi
