#pragma once

#include <array>
#include <limits>

#include "code.h"
#include "soft_signal.h"
#include "tracker.h"

namespace hamdigi {

/// How cells are turned into the probabilities of tones: see `Noise` and incoherent.h.
enum class Reading { gaussian, heavy_tailed, incoherent };

/// Turns a candidate into soft symbols: measures its cells, settles its time and frequency, and tracks its channel
/// under a dozen hypotheses.
class Demodulator {
 public:
  explicit Demodulator(const Window& window);

  /// A cheap first look. Returns the evidence of a signal, or minus infinity if the Costas arrays fall short.
  float screen(Position at, float drift, const Pilots& pilots, const Surroundings& surroundings,
               float min_sync_log_odds = -std::numeric_limits<float>::infinity());
  /// Screens the candidate again where its whole frame says that it lies, and keeps the place with more evidence.
  float realign();
  /// The full treatment of the candidate last screened. Returns the evidence; the rest then describes its result.
  float demodulate();
  /// Tracks the likely channels once more, for a signal that starts at exactly this time.
  void track_from(float start);

  /// Works out `symbols` and `sync_log_odds`. The incoherent reading may move the candidate, so it comes last.
  void read(Reading reading);

  /// ln of p(cells | a signal with random data) / p(cells | noise).
  [[nodiscard]] float evidence() const { return evidence_ - pilot_fit_; }
  /// The same for a signal with these tones.
  [[nodiscard]] float evidence_of(const Tones& tones) const;
  /// The log-odds that the sync symbols hold the Costas arrays and not random tones.
  [[nodiscard]] float sync_log_odds() const { return sum_of(array_log_odds_); }
  /// The same for each array, one in each lane.
  [[nodiscard]] Vec array_log_odds() const { return array_log_odds_; }
  /// The probability of each value of each data symbol.
  [[nodiscard]] const SymbolTable& symbols() const { return symbols_; }
  [[nodiscard]] const Cells& cells() const { return cells_; }
  [[nodiscard]] float disturbance() const { return cells_.disturbance; }
  /// Whether the signal's spectrum spills into the neighbouring tones.
  [[nodiscard]] bool is_smeared() const { return is_smeared_; }
  [[nodiscard]] Reading reading() const { return reading_; }
  /// Whether this is not the way in which a candidate is read first.
  [[nodiscard]] bool is_reread() const {
    return reading_ != Reading::gaussian || surroundings_.loud == LoudCells::signal;
  }
  [[nodiscard]] Position position() const;
  /// In tone spacings per symbol.
  [[nodiscard]] float drift() const { return drift_ + trackers_[best_].channels().drift[lane_]; }
  /// The signal as last read, and in `band` its mean waveform. Only for a candidate that was screened without drift.
  [[nodiscard]] SoftSignal soft_signal(Baseband& band) const;

 private:
  static constexpr int kGroups = 3;

  float screen_at(Position at, float min_sync_log_odds = -std::numeric_limits<float>::infinity());
  void track_channels(float start);
  void blend_channels(ToneTable& probability);

  const Window& window_;
  const ModeSpec& mode_;
  const Fading screening_, steady_, slow_, fast_;

  Position at_{};
  float drift_ = 0;  // What has been taken out of `band_`.
  Pilots pilots_{};
  Surroundings surroundings_;
  Reading reading_{};
  bool is_smeared_ = false;
  Baseband band_;
  Cells cells_;
  ToneTable guess_;  // The tones, from the cells' powers alone.
  std::array<Tracker, kGroups> trackers_;
  std::array<bool, kGroups> is_tracked_{};
  int best_ = 0, lane_ = 0;
  Vec array_log_odds_{};
  float evidence_ = 0;
  float pilot_fit_ = 0;  // What taking data symbols for pilots has added to `evidence_`.
  ToneTable probability_;
  SymbolTable symbols_;
};

}  // namespace hamdigi
