#include "word_finder.h"

#include <algorithm>
#include <cmath>

#include "belief.h"

namespace hamdigi {

namespace {

constexpr float kLn2 = 0.693147f;
constexpr float kAcceptLogOdds = 6.0f;
/// The search tries about this many places (ln of their number) for each one that holds a signal.
constexpr float kSearchCost = 15.0f;
constexpr float kMinFormLogPosterior = -4.0f;
constexpr float kFirstRounds = 2.0f;
constexpr float kMoreRounds = 2.0f;
constexpr float kLastRounds = 12.0f;
constexpr float kSoftPenalty = 1.0f;

}  // namespace

/// What the chance that there is no signal at all takes off a word's log-odds.
float WordFinder::noise_penalty(const Demodulator& signal) const {
  const float against = kSearchCost - signal.evidence() - source_.log_gain();
  return std::max(against, 0.0f) + std::log1p(std::exp(-std::abs(against)));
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

std::optional<Verdict> WordFinder::find(const Demodulator& signal, float offset_hz, float dt_s) {
  source_.weigh(signal.symbols(), offset_hz, dt_s);
  const float penalty = noise_penalty(signal);
  int tried = 0;
  for (const SourceModel::Fit& fit : source_.fits()) {
    if (tried++ >= effort_.max_forms || fit.log_posterior < kMinFormLogPosterior) break;
    const SymbolTable symbols = source_.symbols_given(*fit.form);
    if (promise_of(symbols) + fit.log_posterior - penalty < effort_.min_promise) continue;
    if (const auto verdict = try_form(signal, symbols)) return verdict;
  }
  return std::nullopt;
}

std::optional<Verdict> WordFinder::try_form(const Demodulator& signal, const SymbolTable& symbols) {
  BeliefPropagation belief(mode_, symbols);
  std::vector<SymbolTable> guides;
  for (int run = 0; run < effort_.list_runs; run++) {
    if (const auto word = belief.run(run ? kMoreRounds : kFirstRounds)) return judge(signal, *word);
    guides.push_back(belief.posterior());
  }
  if (const auto word = belief.run(kLastRounds)) return judge(signal, *word);

  for (const SymbolTable& guide : guides) {
    for (const Codeword& word : lists_.decode(mode_, guide, symbols, effort_.list_size)) {
      if (const auto verdict = judge(signal, word)) return verdict;
    }
  }
  return std::nullopt;
}

/// Sets the word against all that the priors allow, each with random parity, and against noise. The priors count on
/// both sides: otherwise a real but unreadable CQ would lend its evidence to an invented call.
std::optional<Verdict> WordFinder::judge(const Demodulator& signal, const Codeword& word) const {
  if (word == Codeword{}) return std::nullopt;  // A steady carrier reads as this word, whose CRC is right.
  double fit = 1;
  const int bits = mode_.bits_per_symbol;
  for (int n = 0; n < mode_.data_symbols(); n++) fit *= mode_.tone_count * signal.symbols()[n][word.bits(n * bits, bits)];
  const float prior = source_.log_prior(payload_of(mode_, word)) - source_.log_gain() - noise_penalty(signal);

  // The soft symbols give odds that hold under any interference. Tracking with the word's tones known gives sharper
  // ones where the channel model holds.
  float log_odds = prior + static_cast<float>(std::log(fit)) - kSoftPenalty;
  if (log_odds > -15) log_odds = std::max(log_odds, prior + signal.evidence_of(tones_of(mode_, word)) - signal.evidence());
  if (!(log_odds >= kAcceptLogOdds)) return std::nullopt;
  return Verdict{word, log_odds};
}

}  // namespace hamdigi
