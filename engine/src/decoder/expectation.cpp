#include "expectation.h"

#include <algorithm>
#include <cmath>

#include "simd.h"

namespace hamdigi {

namespace {
/// A sequel is dropped if the two signals' symbols alone give it lower log-odds than this.
constexpr float kMinSequelLogOdds = -6.0f;  // Flat.
}  // namespace

Expectation::Guess& Expectation::add_guess() {
  if (guess_count_ == guesses_.size()) guesses_.emplace_back(mode_, priors_);
  return guesses_[guess_count_++];
}

void Expectation::weigh(const SymbolTable& symbols, float offset_hz, float dt_s, const Trace* trace) {
  guess_count_ = 0;
  Guess& alone = add_guess();
  alone.joint = symbols;
  alone.source.weigh(symbols, offset_hz, dt_s);
  alone.log_gain = alone.source.log_gain();
  for (const Sequel& kind : priors_.sequels.kinds) {
    if (trace && priors_.sequels.slot - trace->slot == kind.slots_later) {
      add_sequel(symbols, offset_hz, dt_s, *trace, kind);
    }
  }

  log_gain_ = alone.log_gain;
  for (std::size_t i = 1; i < guess_count_; i++) log_gain_ = log_of_sum(log_gain_, guesses_[i].log_gain);
  fits_.clear();
  for (std::size_t i = 0; i < guess_count_; i++) {
    for (const SourceModel::Fit& fit : guesses_[i].source.fits()) {
      fits_.push_back({i, fit.form, fit.log_posterior + guesses_[i].log_gain - log_gain_});
    }
  }
  std::sort(fits_.begin(), fits_.end(), [](const Fit& a, const Fit& b) { return a.log_posterior > b.log_posterior; });
}

void Expectation::add_sequel(const SymbolTable& symbols, float offset_hz, float dt_s, const Trace& trace,
                             const Sequel& kind) {
  Guess& guess = add_guess();
  const int bits = mode_.bits_per_symbol;
  float log_agreement = 0;
  for (int n = 0; n < mode_.data_symbols(); n++) {
    guess.earlier[n].fill(1.0f / mode_.tone_count);
    guess.joint[n] = symbols[n];
    if (n * bits < kind.first_bit || (n + 1) * bits > kind.first_bit + kind.width) continue;
    guess.earlier[n] = trace.symbols[n];
    float total = 0;
    for (int value = 0; value < mode_.tone_count; value++) total += guess.joint[n][value] *= trace.symbols[n][value];
    for (int value = 0; value < mode_.tone_count; value++) guess.joint[n][value] /= total;
    log_agreement += std::log(total * mode_.tone_count);
  }
  guess.log_weight = std::log(kind.weight) + trace.log_presence;
  if (guess.log_weight + log_agreement < kMinSequelLogOdds) {
    guess_count_--;
    return;
  }
  guess.source.weigh(guess.earlier, offset_hz, dt_s);
  guess.earlier_log_gain = guess.source.log_gain();
  guess.source.weigh(guess.joint, offset_hz, dt_s);
  guess.log_gain = guess.log_weight + log_agreement + guess.source.log_gain() - guess.earlier_log_gain;
}

SymbolTable Expectation::symbols_given(const Fit& fit) { return guesses_[fit.guess].source.symbols_given(*fit.form); }

const SymbolTable& Expectation::joint_symbols() const {
  return std::max_element(guesses_.begin(), guesses_.begin() + guess_count_,
                          [](const Guess& a, const Guess& b) { return a.log_gain < b.log_gain; })
      ->joint;
}

Expectation::Standing Expectation::standing_of(const Codeword& word) const {
  const Standing alone{guesses_[0].source.log_prior(payload_of(mode_, word)), guesses_[0].log_gain};
  Standing total = alone;
  for (std::size_t i = 1; i < guess_count_; i++) {
    // The trace was either this word or one of its rivals. However well the word fits there, that becomes no more than
    // certain: whether it is sent again, only this slot's audio can say.
    const Guess& guess = guesses_[i];
    const float log_odds = alone.log_prior + log_fit(mode_, guess.earlier, word) - guess.earlier_log_gain;
    total.log_prior = log_of_sum(total.log_prior, guess.log_weight - log_of_sum(0, -log_odds));
    total.log_gain = log_of_sum(total.log_gain, guess.log_gain - log_of_sum(0, log_odds));
  }
  return total;
}

float Expectation::caution(const Codeword& word) const { return guesses_[0].source.caution(payload_of(mode_, word)); }

}  // namespace hamdigi
