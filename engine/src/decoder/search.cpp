#include "search.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

/// A bin is half a tone spacing wide and is searched at up to three offsets on either side of its centre.
constexpr int kMaxOffsetPairs = 3;
/// The lowest bits of a score carry the index of the offset that gave it.
constexpr int kOffsetMask = 7;
/// A stretch must be this much louder than its frequency's mean before its own level counts.
constexpr float kLocalLevelMargin = 1.4f;
/// Whitened noise has a power near 1. Less is silence, in which nothing should stand out.
constexpr float kLeastWhitenedPower = 0.6f;
/// One loud array alone is a fragment of another signal: it may count for this much more than twice the others.
constexpr float kLoneArrayAllowance = 6.0f;

struct SpectrumRow {
  StripRow re, im;
};

/// For an array that starts at each symbol and bin, one over the power that noise gives its correlation.
std::vector<StripRow> inverse_noise(const Window& window, const Strip& strip) {
  const ModeSpec& mode = window.mode();
  const int frames = window.symbols(), band_bins = 2 * mode.tone_count - 1;
  std::vector<StripRow> band_power(frames), inverse(frames);
  float heard = 1e-3f;
  for (int m = 0; m < frames; m++) heard += window.heard(m + 0.5f);

  for (int bin = 0; bin < kSearchedBins; bin += kLanes) {
    Vec mean{};
    for (int m = 0; m < frames; m++) {
      Vec sum{};
      for (int i = 0; i < band_bins; i++) sum += load(&strip.power[m][bin + i]);
      store(&band_power[m][bin], sum / static_cast<float>(band_bins));
      mean += sum / (band_bins * heard);
    }
    mean = vmax(mean, splat(kLeastWhitenedPower));
    for (int m = 0; m < frames; m++) {
      Vec local{};
      for (int i = m; i < std::min(m + mode.sync_length, frames); i++) local += load(&band_power[i][bin]);
      store(&inverse[m][bin], 1.0f / vmax(mean * static_cast<float>(mode.sync_length), local / kLocalLevelMargin));
    }
  }
  return inverse;
}

/// The spectrum of every one-symbol stretch that starts `first_sample` into a symbol.
void symbol_spectra(const Window& window, const Strip& strip, int first_sample, const std::vector<bool>& wanted,
                    std::vector<SpectrumRow>& rows) {
  SymbolTransform transform(window);
  for (int m = 0; m + 1 < window.symbols(); m++) {
    if (!wanted[m]) continue;
    const Complex* spectrum = transform.spectrum_at(strip.band, m * kStripTones + first_sample);
    // A signal in an odd bin turns by half a cycle in each symbol.
    const Vec scale = (m % 2 ? Vec{1, -1, 1, -1} : splat(1)) / static_cast<float>(kStripTones);
    for (int bin = 0; bin < kStripBins; bin += kLanes) {
      const ComplexVec value = load(spectrum + bin) * scale;
      store(&rows[m].re[bin], value.re);
      store(&rows[m].im[bin], value.im);
    }
  }
}

/// Scores every bin for one start time. The sizes are template arguments so that the loops unroll.
template <int kLength, int kOffsetPairs>
class Correlator {
 public:
  explicit Correlator(const ModeSpec& mode) : mode_(mode) {
    for (int pair = 0; pair < kOffsetPairs; pair++) {
      for (int i = 0; i < kLength / 2; i++) {
        const float offset_tones = (pair + 0.5f) / (4 * kOffsetPairs);
        turn_[pair][i] = phasor(splat(offset_tones * (0.5f * (kLength - 1) - i)));
      }
    }
  }

  /// `rows` and `inverse` begin at the frame's first symbol.
  void score(const SpectrumRow* const* rows, const StripRow* const* inverse, const std::vector<int>& bins,
             StripRow& out) const {
    for (const int bin : bins) {
      Vec sum[2 * kOffsetPairs] = {}, loudest[2 * kOffsetPairs] = {};
      for (int block = 0; block < mode_.sync_blocks; block++) {
        const int first = mode_.sync_starts[block];
        add_array(rows + first, mode_.sync_tones + block * kLength, bin, load(&(*inverse[first])[bin]), sum, loudest);
      }
      Vec best{};
      for (int offset = 0; offset < 2 * kOffsetPairs; offset++) {
        const Vec limited = vmin(sum[offset], 3.0f * (sum[offset] - loudest[offset]) + kLoneArrayAllowance);
        best = vmax(best, from_bits((bits_of(limited) & ~kOffsetMask) | offset));
      }
      store(&out[bin], best);
    }
  }

 private:
  /// Symbols at equal distances from the array's middle share their products between an offset and its negative.
  void add_array(const SpectrumRow* const* rows, const std::uint8_t* tones, int bin, Vec scale, Vec* sum,
                 Vec* loudest) const {
    const auto cell = [&](int i) {
      return ComplexVec{load(&rows[i]->re[bin + 2 * tones[i]]), load(&rows[i]->im[bin + 2 * tones[i]])};
    };
    ComplexVec even[kLength / 2], odd[kLength / 2];
    for (int i = 0; i < kLength / 2; i++) {
      even[i] = cell(kLength - 1 - i) + cell(i);
      odd[i] = cell(kLength - 1 - i) - cell(i);
    }
    for (int pair = 0; pair < kOffsetPairs; pair++) {
      ComplexVec c = even[0] * turn_[pair][0].re, s = odd[0] * turn_[pair][0].im;
      if (kLength % 2) c = c + cell(kLength / 2);
      for (int i = 1; i < kLength / 2; i++) {
        c = c + even[i] * turn_[pair][i].re;
        s = s + odd[i] * turn_[pair][i].im;
      }
      const Vec powers[] = {norm({c.re - s.im, c.im + s.re}) * scale, norm({c.re + s.im, c.im - s.re}) * scale};
      const int offsets[] = {kOffsetPairs - 1 - pair, kOffsetPairs + pair};
      for (int side = 0; side < 2; side++) {
        sum[offsets[side]] += powers[side];
        loudest[offsets[side]] = vmax(loudest[offsets[side]], powers[side]);
      }
    }
  }

  const ModeSpec& mode_;
  ComplexVec turn_[kOffsetPairs][kLength / 2];
};

/// The part of a strip that is scored: starts from `first_symbol` on in steps, and bins.
struct ScoreMap {
  int first_symbol, symbol_count, steps_per_symbol, offset_pairs;
  std::vector<int> bins;  // The first of each vector.
  std::vector<StripRow> rows;
};

template <int kLength, int kOffsetPairs>
void fill_scores(const Window& window, const Strip& strip, ScoreMap& map) {
  const ModeSpec& mode = window.mode();
  const Correlator<kLength, kOffsetPairs> correlator(mode);
  const std::vector<StripRow> inverse = inverse_noise(window, strip);
  const int frames = window.symbols();

  // The last row stays zero, and stands for all that lies outside the window.
  std::vector<SpectrumRow> spectra(frames);
  std::vector<const SpectrumRow*> rows;
  std::vector<const StripRow*> inverse_rows;
  for (int m = map.first_symbol; m < map.first_symbol + map.symbol_count + mode.symbol_count; m++) {
    rows.push_back(&spectra[m >= 0 && m < frames ? m : frames - 1]);
    inverse_rows.push_back(&inverse[std::clamp(m, 0, frames - 1)]);
  }
  std::vector<bool> wanted(frames);
  for (int block = 0; block < mode.sync_blocks; block++) {
    const int first = map.first_symbol + mode.sync_starts[block];
    for (int m = std::max(first, 0); m < std::min(first + map.symbol_count + kLength - 1, frames); m++) {
      wanted[m] = true;
    }
  }

  map.rows.assign(map.symbol_count * map.steps_per_symbol, StripRow{});
  for (int step = 0; step < map.steps_per_symbol; step++) {
    symbol_spectra(window, strip, step * kStripTones / map.steps_per_symbol, wanted, spectra);
    for (int m = 0; m < map.symbol_count; m++) {
      correlator.score(&rows[m], &inverse_rows[m], map.bins, map.rows[m * map.steps_per_symbol + step]);
    }
  }
}

bool is_peak(const ScoreMap& map, int row, int bin) {
  for (int r = row - 1; r <= row + 1; r++) {
    for (int b = std::max(bin - 1, 0); b <= bin + 1; b++) {
      if (map.rows[r][b] > map.rows[row][bin]) return false;
    }
  }
  return true;
}

Candidate interpolate_peak(const ScoreMap& map, int row, int bin, float first_tone) {
  const float before = map.rows[row - 1][bin], peak = map.rows[row][bin], after = map.rows[row + 1][bin];
  const float shift = 0.5f * (after - before) / std::max(2 * peak - before - after, 1e-6f);
  const int offset = bits_of(splat(peak))[0] & kOffsetMask;
  const float tone0 = first_tone + 0.5f * bin + (offset + 0.5f - map.offset_pairs) / (4 * map.offset_pairs);
  // A stretch of samples reaches half a sample before its first.
  const float start = map.first_symbol + (row + shift) / map.steps_per_symbol - 0.5f / kStripTones;
  return {{tone0, start}, peak + 0.25f * (after - before) * shift};
}

}  // namespace

void sort_best_first(std::vector<Candidate>& candidates) {
  std::sort(candidates.begin(), candidates.end(), [](const auto& a, const auto& b) { return a.sync > b.sync; });
}

void search_strip(const Window& window, const Strip& strip, const Region& region, WantedTones wanted, SearchGrid grid,
                  float min_sync, std::vector<Candidate>& out) {
  const bool long_arrays = window.mode().sync_length == 7;
  const float first_tone = window.zero_tone_of(strip.band);
  ScoreMap map;
  map.first_symbol = static_cast<int>(std::floor(region.low.start - 0.25f));
  map.symbol_count = static_cast<int>(std::ceil(region.high.start + 0.25f)) - map.first_symbol;
  map.steps_per_symbol = grid.steps_per_symbol;
  map.offset_pairs = long_arrays ? grid.steps_per_tone / 4 : 2;
  // A peak is known by its neighbours, so those are scored too.
  const WantedTones scored = wanted | wanted << 1 | wanted >> 1;
  for (int tone = 0; tone < kSearchedTones; tone += kLanes / 2) {
    if (scored[tone] || scored[tone + 1]) map.bins.push_back(2 * tone);
  }

  if (!long_arrays) {
    fill_scores<4, 2>(window, strip, map);
  } else if (map.offset_pairs == kMaxOffsetPairs) {
    fill_scores<7, kMaxOffsetPairs>(window, strip, map);
  } else {
    fill_scores<7, 2>(window, strip, map);
  }

  for (int row = 1; row + 1 < static_cast<int>(map.rows.size()); row++) {
    for (const int first : map.bins) {
      if (max_of(load(&map.rows[row][first])) < 0.9f * min_sync) continue;
      for (int bin = first; bin < first + kLanes; bin++) {
        if (!wanted[bin / 2] || !is_peak(map, row, bin)) continue;
        const Candidate candidate = interpolate_peak(map, row, bin, first_tone);
        if (candidate.sync >= min_sync && region.contains(candidate.at)) out.push_back(candidate);
      }
    }
  }
}

}  // namespace hamdigi
