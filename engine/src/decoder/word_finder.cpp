#include "word_finder.h"

#include <algorithm>
#include <cmath>

#include "belief.h"

namespace hamdigi {

namespace {

constexpr float kLn2 = 0.693147f;
/// The search tries about this many places (ln of their number) for each one that holds a signal.
constexpr float kSearchCost = 17.0f;
/// Likewise the wrong places at which a signal that is not yet subtracted can be read.
constexpr float kMisplacementCost = 10.0f;

constexpr float kAcceptLogOdds = 4.5f;
/// A disturbed candidate is read in several ways, and each is one more chance of being wrong.
constexpr float kRereadMargin = 2.0f;
/// Under interference the odds come out too high, by about this much for each unit of `disturbance`.
constexpr float kDisturbanceMargin = 25.0f;
constexpr float kMaxDisturbanceMargin = 3.5f;
/// A word that the priors all but spell out would be believed if it were wrong, and may key the transmitter.
constexpr float kPredictedMargin = 5.0f;
constexpr float kPredictedLogPrior = -20.0f;
/// Known tones sharpen a right word's odds by a few nats. A greater gain means that the blind tracker was lost.
constexpr float kMaxTrackingGain = 5.5f;

/// Above this promise a candidate is first tried without any form.
constexpr float kClearPromise = 10.0f;
constexpr float kMinFormLogPosterior = -5.5f;
constexpr int kRoundsPerGuide = 2;
constexpr int kLastRounds = 12;

}  // namespace

/// What two other explanations of the cells take off a word's log-odds: noise alone, and a signal that lies elsewhere
/// and matches the Costas arrays here by chance.
float WordFinder::placement_penalty(const Demodulator& signal) const {
  const float for_noise = kSearchCost - signal.evidence() - source_.log_gain();
  const float for_elsewhere = kMisplacementCost - signal.sync_log_odds() - source_.log_gain();
  const float top = std::max({0.0f, for_noise, for_elsewhere});
  return top + std::log(std::exp(-top) + std::exp(for_noise - top) + std::exp(for_elsewhere - top));
}

/// The log-odds that the right word is expected to reach: the code's redundancy less the doubt left in the symbols.
float WordFinder::promise_of(const SymbolTable& symbols) const {
  Vec minus_entropy{};
  for (int n = 0; n < mode_.data_symbols(); n++) {
    for (int value = 0; value < mode_.tone_count; value += kLanes) {
      const Vec p = load(&symbols[n][value]);
      minus_entropy += p * vlog(p);
    }
  }
  return (kCodeBits - kPayloadBits) * kLn2 + sum_of(minus_entropy);
}

std::optional<Codeword> WordFinder::find(const Demodulator& signal, float offset_hz, float dt_s) {
  source_.weigh(signal.symbols(), offset_hz, dt_s);
  const float penalty = placement_penalty(signal);
  // A clear signal needs no priors, and they would mislead where it differs in a symbol or two from an expected one.
  const float plain_promise = promise_of(signal.symbols()) - penalty;
  if (plain_promise > kClearPromise) {
    if (const auto word = try_form(signal, signal.symbols())) return word;
  }
  int tried = 0;
  for (const SourceModel::Fit& fit : source_.fits()) {
    if (tried++ >= effort_.max_forms || fit.log_posterior < kMinFormLogPosterior) break;
    const SymbolTable symbols = source_.symbols_given(*fit.form);
    if (promise_of(symbols) + fit.log_posterior - penalty < effort_.min_promise) continue;
    if (const auto word = try_form(signal, symbols)) return word;
  }
  return std::nullopt;
}

std::optional<Codeword> WordFinder::try_form(const Demodulator& signal, const SymbolTable& symbols) {
  // Most signals end with belief propagation. Where it fails, its early rounds still sharpen the symbols for the lists.
  BeliefPropagation belief(mode_, symbols);
  std::vector<SymbolTable> guides;
  std::optional<Codeword> settled;
  for (int run = 0; run < effort_.list_runs && !(settled = belief.run(kRoundsPerGuide)); run++) {
    guides.push_back(belief.posterior());
  }
  if (settled || (settled = belief.run(kLastRounds))) return is_convincing(signal, *settled) ? settled : std::nullopt;

  for (const SymbolTable& guide : guides) {
    for (const Codeword& word : lists_.decode(mode_, guide, symbols, effort_.list_size)) {
      if (is_convincing(signal, word)) return word;
    }
  }
  return std::nullopt;
}

/// Sets the word against all that the priors allow, each with random parity, and against noise. The priors count on
/// both sides: otherwise a real but unreadable CQ would lend its evidence to an invented call.
bool WordFinder::is_convincing(const Demodulator& signal, const Codeword& word) const {
  if (word == Codeword{}) return false;  // A steady carrier reads as this word, whose CRC is right.
  const float log_prior = source_.log_prior(payload_of(mode_, word));
  const float required = kAcceptLogOdds + (signal.reading() == Reading::gaussian ? 0 : kRereadMargin) +
                         std::min(kDisturbanceMargin * signal.disturbance(), kMaxDisturbanceMargin) +
                         (log_prior > kPredictedLogPrior ? kPredictedMargin : 0);
  const float fit_needed = required - log_prior + source_.log_gain() + placement_penalty(signal);

  // The soft symbols give odds that hold under any interference. Tracking with the word's tones known gives sharper
  // ones where the channel model holds.
  double fit = 1;
  const int bits = mode_.bits_per_symbol;
  for (int n = 0; n < mode_.data_symbols(); n++) {
    fit *= mode_.tone_count * signal.symbols()[n][word.bits(n * bits, bits)];
  }
  const float shortfall = fit_needed - static_cast<float>(std::log(fit));
  if (shortfall < -1) return true;
  return signal.reading() == Reading::gaussian && shortfall < kMaxTrackingGain &&
         signal.evidence_of(tones_of(mode_, word)) - signal.evidence() > fit_needed;
}

}  // namespace hamdigi
