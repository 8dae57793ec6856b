#pragma once

#include <optional>
#include <vector>

#include "axes.h"
#include "search.h"
#include "word_finder.h"

namespace hamdigi {

/// Takes one candidate through the gates, and reads it in as many ways as it is worth.
class CandidateDecoder {
 public:
  CandidateDecoder(const Window& window, const Axes& axes, const Priors& priors, const Effort& effort, Traces& traces);

  /// The gates are lower for a candidate that `is_vouched_for` by something other than its Costas arrays.
  [[nodiscard]] std::optional<Codeword> decode(const Candidate& candidate, bool is_vouched_for);
  /// For a place that a search by these pilots has found. There are no gates.
  [[nodiscard]] std::optional<Codeword> decode(Position at, const Pilots& pilots);
  /// For one signal of a pile-up, with `leftover` as in `Surroundings`.
  [[nodiscard]] std::optional<Codeword> decode_among(Position at, const ToneTable& leftover);

  /// Describes the signal that was read last.
  [[nodiscard]] const Demodulator& signal() const { return demodulator_; }
  /// The clearest place in the region that is surely a signal and gave no word. It and its neighbours are given once.
  [[nodiscard]] std::optional<Position> take_stuck(const Region& region);
  /// A place is tried only once, until the spectrum changes between these frequencies.
  void forget_attempts(float low_tone, float high_tone);

 private:
  struct Attempt {
    Position at;
    LoudCells loud;
    float stuck_log_odds = 0;  // Its sync's, if it is one for `take_stuck`.
  };

  [[nodiscard]] float screen(const Candidate& candidate, const Surroundings& surroundings);
  /// Goes on from the screening. Returns the evidence of a signal, or 0 for a candidate that is not worth reading.
  [[nodiscard]] float demodulate(float screened, LoudCells loud);
  [[nodiscard]] bool is_new(const Attempt& attempt) const;
  [[nodiscard]] std::optional<Codeword> read_plainly();
  [[nodiscard]] WordFinder::Finding read(Reading reading, float handicap = 0);
  [[nodiscard]] std::optional<Codeword> read_at_other_times();
  [[nodiscard]] std::optional<Codeword> read_part(const Candidate& candidate, Span span);

  const ModeSpec& mode_;
  const Axes& axes_;
  const Effort& effort_;
  const Pilots sync_pilots_;
  Demodulator demodulator_;
  WordFinder finder_;
  std::vector<Attempt> attempts_;
  float leniency_ = 0;  // Towards the current candidate, in log-odds.
};

}  // namespace hamdigi
