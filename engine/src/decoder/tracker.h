#pragma once

#include "cells.h"
#include "gain_filter.h"

namespace hamdigi {

/// Four hypotheses about a signal's channel, one per lane.
struct Channels {
  const Fading* fading;
  Vec offset;  // From the cells' frequency, in tone spacings, in the middle of the frame.
  Vec drift;   // In tone spacings per symbol.
  Vec log_prior;
};

enum class Noise {
  gaussian,      // The best where there is only noise, but overconfident under another signal.
  heavy_tailed,  // Any cell may hold another signal, so what counts is how closely a cell matches, not how loud it is.
};

/// Follows a signal's amplitude and phase through a frame whose data tones are unknown. Each symbol's mixture over
/// tones is collapsed into one Gaussian observation of the gain (expectation propagation).
class Tracker {
 public:
  /// Runs the first sweep. `cells` must outlive the tracker's use.
  void start(const ModeSpec& mode, const Cells& cells, const Pilots& pilots, const Channels& channels);
  /// Sweeps back and forth once more, which lets each symbol profit from the data symbols after it.
  void refine();

  [[nodiscard]] const Channels& channels() const { return channels_; }
  /// Per lane, ln of prior times p(cells | the pilots and random other tones) / p(cells | noise).
  [[nodiscard]] Vec evidence() const { return evidence_; }
  /// The same for one known sequence of tones.
  [[nodiscard]] Vec evidence_of(const Tones& tones) const;

  /// In symbol `n`, given the others, as its cells show it.
  [[nodiscard]] Gain gain(int n) const { return {gains_[n].mean * turn_[n], gains_[n].variance}; }
  /// How likely each tone of each symbol is, sync symbols included, judged as if it were unknown.
  void tone_probabilities(int lane, Noise noise, ToneTable& out) const;
  /// By how many symbols the signal starts later than the cells were measured.
  [[nodiscard]] float timing_error(int lane) const;

 private:
  /// Updates the observation of data symbol `n`, and returns its evidence.
  Vec observe_data(int n, const Gain& gain);
  [[nodiscard]] Observation observation_of(int n, int tone) const;
  [[nodiscard]] ComplexVec cell(int n, int tone) const { return splat(cells_->at(n, tone)) * conj(turn_[n]); }

  const ModeSpec* mode_ = nullptr;
  const Cells* cells_ = nullptr;
  Channels channels_{};
  Vec power_{}, evidence_{};
  Pilots known_tone_{};
  std::array<ComplexVec, kMaxSymbols> turn_;  // What offset and drift do to the phase.
  std::array<GainFilter, kMaxSymbols> before_, after_;
  Observations seen_;
  Gains gains_;
};

}  // namespace hamdigi
