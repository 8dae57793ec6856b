#include "word_finder.h"

#include <algorithm>
#include <limits>

#include "acceptance.h"
#include "belief.h"

namespace hamdigi {

namespace {

constexpr float kLn2 = 0.693147f;

/// Above this promise a candidate is first tried without any form.
constexpr float kClearPromise = 10.0f;         // Flat.
constexpr float kMinFormLogPosterior = -5.5f;  // Flat.
/// Noise that passes for a signal has sharp symbols too, but weak Costas arrays. Their shortfall counts against it.
constexpr float kSureSyncLogOdds = 20.0f;    // At 40: off-air -23.
constexpr float kSyncShortfallShare = 0.7f;  // Flat.
/// Beyond this they speak for it.
constexpr float kCertainSyncLogOdds = 25.0f;  // Flat.

// The handicaps began as a logistic regression of success on 41,000 runs of the lists, on off-air recordings,
// weak and fading signals and pile-ups. Eight points of prospect are a factor of e in the odds of success.
constexpr float kMaxProspect = 15.0f;            // Flat.
constexpr float kFormProspectPerLogOdds = 6.0f;  // At 12: off-air -10.
constexpr float kLaterFormHandicap = 5.0f;       // Flat.
constexpr float kFurtherRunHandicap = 23.0f;     // Flat.
/// Below this prospect the lists shrink, by this share for each point.
constexpr float kFullListProspect = -17.0f;      // Flat.
constexpr float kListShrinkPerProspect = 0.08f;  // Flat.
constexpr int kLeastListSize = 100;              // Flat.

/// With this much evidence a signal that memory has not helped is tried without it.
constexpr float kStrongEvidence = 60.0f;  // Flat.
constexpr int kRoundsPerGuide = 2;        // Flat.
constexpr int kLastRounds = 12;           // Flat.
/// With a greater placement penalty, a candidate is too likely to be noise to leave a trace.
constexpr float kMaxTracePenalty = 3.0f;  // Flat.

/// No form's place reaches this offset.
constexpr float kNowhereHz = -1e6f;

float sync_doubt(const Demodulator& signal) {
  return kSyncShortfallShare * std::max(kSureSyncLogOdds - signal.sync_log_odds(), 0.0f);
}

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

std::optional<Codeword> WordFinder::find_plainly(const Demodulator& signal, float offset_hz, float dt_s) {
  const auto word = promise_of(signal.symbols()) > kClearPromise
                        ? BeliefPropagation(mode_, signal.symbols()).run(kLastRounds)
                        : std::nullopt;
  if (!word) return std::nullopt;
  expected_.weigh(signal.symbols(), offset_hz, dt_s, nullptr);
  return is_convincing(mode_, signal, expected_, *word) ? word : std::nullopt;
}

WordFinder::Finding WordFinder::find(const Demodulator& signal, float offset_hz, float dt_s, float handicap) {
  expected_.weigh(signal.symbols(), offset_hz, dt_s, traces_.continued_at(offset_hz, dt_s));
  const float penalty = placement_penalty(signal, expected_.log_gain());
  // A clear signal needs no priors, and they would mislead where it differs in a symbol or two from an expected one.
  const float plain_promise = promise_of(signal.symbols()) - penalty;
  if (plain_promise > kClearPromise) {
    const float prospect = std::min(plain_promise - sync_doubt(signal), kMaxProspect) - handicap;
    if (const auto word = try_form(signal, signal.symbols(), prospect)) return {word, plain_promise};
  }
  const Finding finding = try_forms(signal, handicap);
  if (finding.word) return finding;
  if (signal.reading() == Reading::gaussian && penalty < kMaxTracePenalty) {
    traces_.keep(offset_hz, dt_s, -penalty, signal.evidence() + signal.sync_log_odds(), expected_.joint_symbols());
  }

  // What was heard here before can crowd out the forms of a stranger's message. A strong signal needs none of it.
  if (signal.evidence() < kStrongEvidence || !expected_.leans_on_place()) return finding;
  expected_.weigh(signal.symbols(), kNowhereHz, dt_s, nullptr);
  return {try_forms(signal, handicap).word, finding.promise};
}

WordFinder::Finding WordFinder::try_forms(const Demodulator& signal, float handicap) {
  const float doubt = placement_penalty(signal, expected_.log_gain()) + sync_doubt(signal);
  const float bonus = kSyncShortfallShare * std::max(signal.sync_log_odds() - kCertainSyncLogOdds, 0.0f);
  float best_promise = -std::numeric_limits<float>::infinity();
  int tried = 0;
  for (const Expectation::Fit& fit : expected_.fits()) {
    if (tried++ >= effort_.max_forms || fit.log_posterior < kMinFormLogPosterior) break;
    const SymbolTable symbols = expected_.symbols_given(fit);
    const float promise = promise_of(symbols) + fit.log_posterior - doubt;
    best_promise = std::max(best_promise, promise);
    const float prospect = std::min(promise + bonus, kMaxProspect) + kFormProspectPerLogOdds * fit.log_posterior -
                           handicap - (tried > 1) * kLaterFormHandicap;
    if (prospect < effort_.min_prospect) continue;
    if (const auto word = try_form(signal, symbols, prospect)) return {word, promise};
  }
  return {std::nullopt, best_promise};
}

std::optional<Codeword> WordFinder::try_form(const Demodulator& signal, const SymbolTable& symbols, float prospect) {
  // Most signals end with belief propagation. Where it fails, its early rounds still sharpen the symbols for the lists.
  BeliefPropagation belief(mode_, symbols);
  std::vector<SymbolTable> guides;
  std::optional<Codeword> settled;
  const int runs = prospect - kFurtherRunHandicap > effort_.min_prospect ? effort_.list_runs : 1;
  for (int run = 0; run < runs && !(settled = belief.run(kRoundsPerGuide)); run++) {
    guides.push_back(belief.posterior());
  }
  if (settled || (settled = belief.run(kLastRounds)))
    return is_convincing(mode_, signal, expected_, *settled) ? settled : std::nullopt;

  for (const SymbolTable& guide : guides) {
    const float size =
        effort_.list_size * std::min(1.0f, std::exp(kListShrinkPerProspect * (prospect - kFullListProspect)));
    prospect -= kFurtherRunHandicap;
    for (const Codeword& word :
         lists_.decode(mode_, guide, symbols, std::max(kLeastListSize, static_cast<int>(size)))) {
      if (is_convincing(mode_, signal, expected_, word)) return word;
    }
  }
  return std::nullopt;
}

}  // namespace hamdigi
