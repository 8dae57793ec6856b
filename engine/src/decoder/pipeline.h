#pragma once

#include <optional>
#include <vector>

#include "candidate_decoder.h"
#include "noise_floor.h"
#include "pileup.h"
#include "subtraction.h"

namespace hamdigi {

/// One request's work: search, decode and subtract, then again wherever that changed the spectrum.
class Pipeline {
 public:
  Pipeline(Window& window, const DecodeRequest& request, Traces& traces, const DecodeHandler& on_decode);

  /// False if the request's `should_stop` cut it short.
  bool run();

 private:
  [[nodiscard]] Region region_of(Range offset_hz) const;
  [[nodiscard]] bool is_within(const Place& place, Position at) const;
  [[nodiscard]] bool is_expected(Position at) const;
  [[nodiscard]] bool should_stop();

  /// Takes the error out of the window, and fits the signals so far again.
  void retune(TuningError error);
  /// Takes out the error in tuning that the signals so far share, if there is one.
  bool follow_tuning();
  void subtract_known();
  void decode_all(const Region& band);
  void decode_region(const Region& region);
  void split_pileups(const Region& region);
  void decode_in_passes(const Region& region, std::vector<Candidate> candidates);
  /// Best first. With `first_change`, only near the signals from that index on.
  [[nodiscard]] std::vector<Candidate> search(const Region& region, std::optional<std::size_t> first_change);
  /// What the Costas arrays do not show: frames whose arrays have faded, and expected stations that are missing.
  [[nodiscard]] std::vector<Candidate> look_again(const Region& region);
  /// Whether a signal from `signals_[first]` on overlaps one whose lowest tone lies between these frequencies.
  [[nodiscard]] bool changed_near(float low_tone, float high_tone, std::size_t first) const;
  [[nodiscard]] float neighbour_reach() const;
  void refit_neighbours(std::size_t first_new);

  void match_replies();
  /// Subtracts and reports the word of the signal that was read last. False for a residue.
  bool take(const Codeword& word);
  [[nodiscard]] bool is_residue(const Signal& signal) const;

  Window& window_;
  const ModeSpec& mode_;
  const DecodeRequest& request_;
  Traces& traces_;
  const DecodeHandler& on_decode_;
  const Axes axes_;
  const Effort effort_;
  const Priors priors_;
  CandidateDecoder decoder_;
  Subtractor subtractor_;
  NoiseFloor noise_;
  Strip strip_;
  Search search_;
  std::vector<Place> expected_places_;
  std::vector<Signal> signals_;
  int fits_left_;
  bool is_retuned_ = false, stopped_ = false;
};

}  // namespace hamdigi
