#include "frame_search.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

/// A cell then loses at most 1.2 dB to its timing.
constexpr int kStepsPerSymbol = 4;
/// The signal that is looked for, in units of a cell's noise, and the most that a cell may count for.
constexpr float kSoughtPower = 1.5f;       // At 3: fading -7.
constexpr float kMaxCellPower = 10.0f;     // At 5: fading -13.
constexpr float kMinEvidence = 6.0f;       // Flat.
constexpr float kMinArrayLogOdds = -1.0f;  // Flat.
/// The data symbols fit nearly as well a few symbols or tones away, so only the best places near a frequency are kept.
constexpr float kRivalReachTones = 3.0f;  // Flat.
constexpr int kMaxRivals = 3;             // Flat.

/// The evidence in a strip's cells, for symbols that begin at one step. Symbols without audio have none.
class EvidenceMap {
 public:
  EvidenceMap(const Window& window, const Baseband& band)
      : window_(window), band_(band), cell_(window.symbols()), before_(window.symbols() + 1) {}

  void measure(int step) {
    std::vector<const float*> heard;
    SymbolTransform transform(window_);
    StripSpectrum spectrum;
    for (int m = 0; m < window_.symbols(); m++) {
      if (!is_heard(m, step)) continue;
      transform.run(band_, (m * kStepsPerSymbol + step) * kStripTones / kStepsPerSymbol, spectrum);
      for (int bin = 0; bin < kStripBins; bin += kLanes) store(&cell_[m][bin], norm(load(spectrum.bins + bin)));
      heard.push_back(cell_[m].data());
    }
    if (step == 0) level_ = noise_level(heard);
    for (int m = 0; m < window_.symbols(); m++) {
      if (is_heard(m, step)) {
        weigh_symbol(m);
      } else {
        cell_[m] = {};
        before_[m + 1] = before_[m];
      }
    }
  }

  /// For four neighbouring bins, the evidence of random tones in `count` symbols from `first` on.
  [[nodiscard]] Vec of_any_tones(int first, int count, int bin) const {
    return load(&before(first + count)[bin]) - load(&before(first)[bin]);
  }

  /// For each bin, the log-odds that a frame's sync symbols hold the Costas arrays and not random tones.
  [[nodiscard]] StripRow array_log_odds(int start) const {
    const ModeSpec& mode = window_.mode();
    StripRow sum{};
    for (int block = 0; block < mode.sync_blocks; block++) {
      const int first = start + mode.sync_starts[block];
      const std::uint8_t* tones = mode.sync_tones + block * mode.sync_length;
      for (int m = std::max(first, 0); m < std::min(first + mode.sync_length, window_.symbols()); m++) {
        const float* cells = &cell_[m][2 * tones[m - first]];
        for (int bin = 0; bin < kSearchedBins; bin++) sum[bin] += cells[bin];
      }
      const StripRow &from = before(first), &to = before(first + mode.sync_length);
      for (int bin = 0; bin < kSearchedBins; bin++) sum[bin] -= to[bin] - from[bin];
    }
    return sum;
  }

 private:
  [[nodiscard]] const StripRow& before(int m) const { return before_[std::clamp(m, 0, window_.symbols())]; }

  [[nodiscard]] bool is_heard(int m, int step) const {
    return m + 1 < window_.symbols() && window_.is_wholly_heard(m + static_cast<float>(step) / kStepsPerSymbol);
  }

  /// Turns a row of powers into evidence.
  void weigh_symbol(int m) {
    // The cells around a loud one are scaled down with it. Cut off, its spill would look like the tone itself.
    constexpr int kReach = 2;  // In vectors: four tone spacings to either side.
    float loudest[kStripBins / kLanes + 2 * kReach] = {};
    for (int bin = 0; bin < kStripBins; bin += kLanes) {
      const Vec power = load(&cell_[m][bin]) / load(&level_[bin]);
      store(&cell_[m][bin], power);
      loudest[kReach + bin / kLanes] = max_of(power);
    }
    StripRow likelihood;
    for (int bin = 0; bin < kStripBins; bin += kLanes) {
      const float* near = &loudest[bin / kLanes];
      const float top = std::max(max_of(load(near)), std::max(near[2 * kReach], kMaxCellPower));
      const Vec power = load(&cell_[m][bin]) * (kMaxCellPower / top);
      const Vec evidence = power * (kSoughtPower / (1 + kSoughtPower)) - std::log(1 + kSoughtPower);
      store(&cell_[m][bin], evidence);
      store(&likelihood[bin], vexp(evidence));
    }
    const int tones = window_.mode().tone_count;
    // The sums over four tones, of which eight tones are two.
    Vec fours[kSearchedBins / kLanes + 2];
    for (int v = 0; v < kSearchedBins / kLanes + 2; v++) {
      const float* from = &likelihood[v * kLanes];
      fours[v] = (load(from) + load(from + 2)) + (load(from + 4) + load(from + 6));
    }
    for (int v = 0; v < kSearchedBins / kLanes; v++) {
      const Vec mean = tones == 8 ? (fours[v] + fours[v + 2]) * 0.125f : fours[v] * 0.25f;
      store(&before_[m + 1][v * kLanes], load(&before_[m][v * kLanes]) + vlog(mean));
    }
  }

  const Window& window_;
  const Baseband& band_;
  StripRow level_{};
  std::vector<StripRow> cell_;    // That a cell holds the signal.
  std::vector<StripRow> before_;  // That all earlier symbols hold one of the tones from this bin up.
};

void keep_best_rivals(std::vector<Candidate>& found, std::vector<Candidate>& out) {
  sort_best_first(found);
  const std::size_t first = out.size();
  for (const Candidate& candidate : found) {
    const auto is_rival = [&](const Candidate& other) {
      return std::abs(other.at.tone0 - candidate.at.tone0) < kRivalReachTones;
    };
    if (std::count_if(out.begin() + first, out.end(), is_rival) < kMaxRivals) out.push_back(candidate);
  }
}

}  // namespace

void search_frames(const Window& window, int first_tone, const Region& region, std::vector<Candidate>& out) {
  Baseband band;
  window.extract(static_cast<float>(first_tone), kStripGuardTones, kStripTones, band);
  EvidenceMap map(window, band);
  std::vector<Candidate> found;
  for (int step = 0; step < kStepsPerSymbol; step++) {
    map.measure(step);
    // A stretch of samples reaches half a sample before its first.
    const float lead = static_cast<float>(step) / kStepsPerSymbol - 0.5f / kStripTones;
    for (int start = static_cast<int>(std::floor(region.low.start)); start <= region.high.start; start++) {
      const StripRow array_odds = map.array_log_odds(start);
      for (int bin = 0; bin < kSearchedBins; bin += kLanes) {
        const Vec odds = load(&array_odds[bin]);
        if (max_of(odds) < kMinArrayLogOdds) continue;
        const Vec evidence = odds + map.of_any_tones(start, window.mode().symbol_count, bin);
        for (int lane = 0; lane < kLanes; lane++) {
          const Position at{window.zero_tone_of(band) + 0.5f * (bin + lane), start + lead};
          if (odds[lane] >= kMinArrayLogOdds && evidence[lane] >= kMinEvidence && region.contains(at)) {
            found.push_back({at, evidence[lane]});
          }
        }
      }
    }
  }
  keep_best_rivals(found, out);
}

}  // namespace hamdigi
