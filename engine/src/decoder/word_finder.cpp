#include "word_finder.h"

#include <algorithm>
#include <limits>

#include "acceptance.h"
#include "belief.h"

namespace hamdigi {

namespace {

constexpr float kLn2 = 0.693147f;

/// Above this promise a candidate is first tried without any form.
constexpr float kClearPromise = 10.0f;
constexpr float kMinFormLogPosterior = -5.5f;
/// Noise that passes for a signal has sharp symbols too, but weak Costas arrays. Their shortfall counts against it.
constexpr float kSureSyncLogOdds = 20.0f;
constexpr float kSyncShortfallShare = 0.7f;
/// A further run of the lists seldom finds what the first did not, so it needs this much more than the least promise.
constexpr float kFurtherRunPromise = 10.0f;
constexpr int kRoundsPerGuide = 2;
constexpr int kLastRounds = 12;
/// With a greater placement penalty, a candidate is too likely to be noise to leave a trace.
constexpr float kMaxTracePenalty = 3.0f;

}  // namespace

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

WordFinder::Finding WordFinder::find(const Demodulator& signal, float offset_hz, float dt_s) {
  expected_.weigh(signal.symbols(), offset_hz, dt_s, traces_.continued_at(offset_hz, dt_s));
  const float penalty = placement_penalty(signal, expected_.log_gain());
  const float doubt = kSyncShortfallShare * std::max(kSureSyncLogOdds - signal.sync_log_odds(), 0.0f);
  // A clear signal needs no priors, and they would mislead where it differs in a symbol or two from an expected one.
  const float plain_promise = promise_of(signal.symbols()) - penalty;
  if (plain_promise > kClearPromise) {
    if (const auto word = try_form(signal, signal.symbols(), plain_promise - doubt)) return {word, plain_promise};
  }
  float best_promise = -std::numeric_limits<float>::infinity();
  int tried = 0;
  for (const Expectation::Fit& fit : expected_.fits()) {
    if (tried++ >= effort_.max_forms || fit.log_posterior < kMinFormLogPosterior) break;
    const SymbolTable symbols = expected_.symbols_given(fit);
    const float promise = promise_of(symbols) + fit.log_posterior - penalty - doubt;
    best_promise = std::max(best_promise, promise);
    if (promise < effort_.min_promise) continue;
    if (const auto word = try_form(signal, symbols, promise)) return {word, promise};
  }
  if (signal.reading() == Reading::gaussian && penalty < kMaxTracePenalty) {
    traces_.keep(offset_hz, dt_s, -penalty, signal.evidence() + signal.sync_log_odds(), expected_.joint_symbols());
  }
  return {std::nullopt, best_promise};
}

std::optional<Codeword> WordFinder::try_form(const Demodulator& signal, const SymbolTable& symbols, float promise) {
  // Most signals end with belief propagation. Where it fails, its early rounds still sharpen the symbols for the lists.
  BeliefPropagation belief(mode_, symbols);
  std::vector<SymbolTable> guides;
  std::optional<Codeword> settled;
  const int runs = promise > effort_.min_promise + kFurtherRunPromise ? effort_.list_runs : 1;
  for (int run = 0; run < runs && !(settled = belief.run(kRoundsPerGuide)); run++) {
    guides.push_back(belief.posterior());
  }
  if (settled || (settled = belief.run(kLastRounds)))
    return is_convincing(mode_, signal, expected_, *settled) ? settled : std::nullopt;

  for (const SymbolTable& guide : guides) {
    for (const Codeword& word : lists_.decode(mode_, guide, symbols, effort_.list_size)) {
      if (is_convincing(mode_, signal, expected_, word)) return word;
    }
  }
  return std::nullopt;
}

}  // namespace hamdigi
