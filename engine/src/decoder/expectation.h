#pragma once

#include <deque>
#include <vector>

#include "source_model.h"
#include "traces.h"

namespace hamdigi {

/// All that a candidate is expected to hold: what the priors say by themselves, and what they say together with a
/// trace, for each way in which the candidate may be that trace's sequel. Each of those is a *guess*.
class Expectation {
 public:
  struct Fit {
    std::size_t guess;
    const Form* form;
    float log_posterior;
  };

  /// A word's prior weight, and `log_gain` for its rivals.
  struct Standing {
    float log_prior, log_gain;
  };

  Expectation(const ModeSpec& mode, const Priors& priors) : mode_(mode), priors_(priors) {}

  /// Takes up a candidate, with the trace at its place if there is one. Everything below refers to the latest one.
  void weigh(const SymbolTable& symbols, float offset_hz, float dt_s, const Trace* trace);

  /// Best first.
  [[nodiscard]] const std::vector<Fit>& fits() const { return fits_; }
  /// Whether the best fit comes from a trace, or from a form that is tied to this place.
  [[nodiscard]] bool leans_on_place() const {
    return !fits_.empty() && (fits_[0].guess > 0 || !fits_[0].form->place.is_everywhere());
  }
  /// ln of how much likelier the symbols are under all guesses than for random bits.
  [[nodiscard]] float log_gain() const { return log_gain_; }
  [[nodiscard]] SymbolTable symbols_given(const Fit& fit);
  /// The symbols with what the trace adds to them under the best guess.
  [[nodiscard]] const SymbolTable& joint_symbols() const;
  [[nodiscard]] Standing standing_of(const Codeword& word) const;
  [[nodiscard]] float caution(const Codeword& word) const;

 private:
  struct Guess {
    Guess(const ModeSpec& mode, const Priors& priors) : source(mode, priors) {}

    SourceModel source;
    SymbolTable earlier;  // The trace's symbols where they stay, and even odds elsewhere.
    SymbolTable joint;
    float log_weight = 0, earlier_log_gain = 0, log_gain = 0;
  };

  Guess& add_guess();
  void add_sequel(const SymbolTable& symbols, float offset_hz, float dt_s, const Trace& trace, const Sequel& kind);

  const ModeSpec& mode_;
  const Priors& priors_;
  std::deque<Guess> guesses_;  // The first `guess_count_` are in use, and the very first leaves the trace out.
  std::size_t guess_count_ = 0;
  std::vector<Fit> fits_;
  float log_gain_ = 0;
};

}  // namespace hamdigi
