#include "wander_fit.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

constexpr std::size_t kMaxWitnesses = 10;  // Flat.
/// A step counts in full until its noise is this share of the signal's power above the least.
constexpr float kTrustedNoiseShare = 0.1f;  // Flat.
/// Fading leaves every signal this much variance, so that no single one decides.
constexpr float kLeastVariance = 0.02f;  // Flat.
/// In log-odds: what a drift of its own costs a signal, and the most that it can count against a shared one.
constexpr float kOwnDriftCost = 6.0f;  // Flat.
constexpr float kMaxDissent = 8.0f;    // Flat.

/// In tuning steps. Of these the one is taken that predicts each signal from the others best: a short one
/// for a receiver that steps, a long one for one that slides. They span the useful range in equal ratios.
constexpr float kWidths[] = {1.5f, 4.0f, 10.0f, 25.0f};
/// One round at one width is enough to see that a receiver is steady.
constexpr float kGlanceWidth = 6.0f;         // Flat.
constexpr float kLeastGlanceLogOdds = 3.0f;  // Flat.
constexpr float kLeastLogOdds = 12.0f;       // Flat.
/// Where less than this share of the usual weight is heard, the curve keeps near its mean.
constexpr float kPullToMean = 0.02f;  // Flat.

/// A slip needs this much of one signal's whole vote, over this many steps to either side.
constexpr float kLeastSlipVote = 0.5f;  // Flat.
constexpr float kSlipWidth = 2.0f;      // At 1: wander off-air +9.
/// Fewer slipped steps than this are not worth a correction by themselves.
constexpr int kLeastSlipped = 12;  // Flat.

/// A complex number for each of the window's tuning steps. Its angle is a frequency, and its size a weight.
using Curve = std::vector<Complex>;

struct Witness {
  Curve steps;      // 0 outside its frame.
  float size;       // Their sum, if they all pointed the same way.
  float alone = 0;  // The log-likelihood of its steps with the receiver taken for steady.
  float trust = 1;
};

float coherence_of(const Witness& witness, Complex sum) {
  return std::min(std::abs(sum) / (witness.size + 1e-9f), 1.0f);
}
float variance_of(float coherence) { return 1 - coherence * coherence + kLeastVariance; }

/// Of the witness's steps, if they add up to `sum` once a curve is taken out.
float log_likelihood(const Witness& witness, Complex sum) {
  return -0.5f * witness.size / kTuningSteps * std::log(variance_of(coherence_of(witness, sum)));
}

/// A low-pass filter, forwards and backwards, that reaches about `width` steps to either side.
Curve smooth(Curve curve, float width) {
  const float keep = width / (width + 1);
  for (std::size_t i = 1; i < curve.size(); i++) curve[i] += keep * (curve[i - 1] - curve[i]);
  for (std::size_t i = curve.size() - 1; i > 0; i--) curve[i - 1] += keep * (curve[i] - curve[i - 1]);
  return curve;
}

/// Visits the tuning steps within the symbol's length from `start` on.
template <typename Visit>
void for_each_step(const Window& window, float start, Visit visit) {
  const int first = static_cast<int>(std::lround(start * kTuningSteps));
  for (int i = std::max(first, 0); i < std::min(first + kTuningSteps, window.symbols() * kTuningSteps); i++) visit(i);
}

/// Each step in phase is held over a symbol's length around the border at which it was measured. `drift` is left out.
Witness witness_of(const Window& window, const Signal& signal, float drift) {
  const ModeSpec& mode = window.mode();
  const MeasuredGains& measured = signal.measured;
  const float noise = 1 / std::max(*std::max_element(measured.weight.begin(), measured.weight.end()), 1e-9f);
  Witness witness{Curve(window.symbols() * kTuningSteps), 0};
  Complex steady = 0, drifting = 0;
  for (int n = 1; n < mode.symbol_count; n++) {
    Complex step = times(measured.gain[n], std::conj(measured.gain[n - 1])) / (measured.power + noise);
    const float trust =
        std::min(measured.weight[n], measured.weight[n - 1]) * (measured.power * kTrustedNoiseShare + noise);
    step *= std::min(trust, 1.0f) / std::max(std::sqrt(power_of(step)), 1.0f);
    const ComplexVec turns = phasor(Vec{signal.drift, signal.drift - drift} * (n - 0.5f * mode.symbol_count));
    for_each_step(window, signal.at.start + n - 0.5f, [&](int i) {
      witness.steps[i] = times(step, lane_of(turns, 1));
      drifting += step;
      steady += times(step, lane_of(turns, 0));
      witness.size += std::sqrt(power_of(step));
    });
  }
  witness.alone = std::max(log_likelihood(witness, steady), log_likelihood(witness, drifting) - kOwnDriftCost);
  return witness;
}

/// An error of a whole tone spacing does not show in the phase. It shows where most signals have their power in the
/// cell above or below the one that they sent.
TuningError find_slips(const Window& window, const std::vector<const Signal*>& signals) {
  Curve votes(window.symbols() * kTuningSteps);  // For the cell below as the real part, and for that above.
  for (const Signal* signal : signals) {
    const MeasuredGains& measured = signal->measured;
    for (int n = 0; n < window.mode().symbol_count; n++) {
      const float own = power_of(measured.gain[n]);
      const float total = measured.below[n] + own + measured.above[n] + measured.power + 1e-20f;
      for_each_step(window, signal->at.start + n,
                    [&](int i) { votes[i] += Complex(measured.below[n] - own, measured.above[n] - own) / total; });
    }
  }
  TuningError slips;
  for (const Complex vote : smooth(votes, kSlipWidth)) {
    slips.push_back(std::max(vote.real(), vote.imag()) < kLeastSlipVote ? 0 : vote.real() > vote.imag() ? -1 : 1);
  }
  return slips;
}

/// The sum of the steps, with the frequency of `sum` less `own` taken out.
Complex agreement(const Curve& steps, const Curve& sum, const Curve& own, float own_share) {
  ComplexVec total{};
  for (std::size_t i = 0; i < steps.size(); i += kLanes) {
    const ComplexVec others = load(&sum[i]) - load(&own[i]) * splat(own_share);
    total = total + load(&steps[i]) * conj(others) * vexp(-0.5f * vlog(norm(others) + 1e-12f));
  }
  return sum_of(total);
}

struct Fit {
  Curve sum;
  float log_odds = 0;
};

/// The signals' mean frequencies and their trust are fitted in turn with the curve.
Fit fit_with(std::vector<Witness> witnesses, float width, int rounds) {
  Fit fit;
  std::vector<Curve> smoothed;
  for (const Witness& witness : witnesses) smoothed.push_back(smooth(witness.steps, width));
  for (int round = 0; round < rounds; round++) {
    fit = {Curve(smoothed[0].size()), 0};
    for (std::size_t s = 0; s < witnesses.size(); s++) {
      for (std::size_t i = 0; i < fit.sum.size(); i++) fit.sum[i] += witnesses[s].trust * smoothed[s][i];
    }
    for (std::size_t s = 0; s < witnesses.size(); s++) {
      Witness& witness = witnesses[s];
      const Complex shared = agreement(witness.steps, fit.sum, smoothed[s], witness.trust) + 1e-20f;
      fit.log_odds += std::max(log_likelihood(witness, shared) - witness.alone, -kMaxDissent);
      const float coherence = coherence_of(witness, shared);
      witness.trust = coherence / variance_of(coherence);
      // The others move towards it too, so it goes only a part of the way.
      const Complex turn = std::polar(1.0f, std::arg(shared) * (witnesses.size() > 2 ? -0.75f : -0.5f));
      for (Complex& step : witness.steps) step = times(step, turn);
      for (Complex& step : smoothed[s]) step = times(step, turn);
    }
  }
  return fit;
}

}  // namespace

std::optional<TuningError> fit_wander(const Window& window, const std::vector<Signal>& signals) {
  if (signals.size() < 2) return std::nullopt;
  std::vector<const Signal*> loudest;
  for (const Signal& signal : signals) loudest.push_back(&signal);
  std::sort(loudest.begin(), loudest.end(), [](auto a, auto b) { return a->power > b->power; });
  loudest.resize(std::min(loudest.size(), kMaxWitnesses));
  // The curve must stay within half a tone spacing, so the drift that the signals have in common is kept apart.
  std::vector<float> drifts;
  for (const Signal* signal : loudest) drifts.push_back(signal->drift);
  std::sort(drifts.begin(), drifts.end());
  const float drift = drifts[drifts.size() / 2];
  std::vector<Witness> witnesses;
  for (const Signal* signal : loudest) {
    Witness witness = witness_of(window, *signal, drift);
    if (witness.size > 1) witnesses.push_back(std::move(witness));
  }
  if (witnesses.size() < 2) return std::nullopt;

  TuningError error = find_slips(window, loudest);
  const bool has_slipped =
      std::count(error.begin(), error.end(), 0.0f) + kLeastSlipped <= static_cast<int>(error.size());
  if (!has_slipped && fit_with(witnesses, kGlanceWidth, 1).log_odds < kLeastGlanceLogOdds) return std::nullopt;
  Fit best{{}, -1e30f};
  for (const float width : kWidths) {
    Fit fit = fit_with(witnesses, width, 3);
    if (fit.log_odds > best.log_odds) best = std::move(fit);
  }
  if (best.sum.empty() || (!has_slipped && best.log_odds < kLeastLogOdds)) return std::nullopt;

  Complex mean = 0;
  for (const Complex value : best.sum) mean += value / static_cast<float>(best.sum.size());
  for (std::size_t i = 0; i < error.size(); i++) {
    error[i] += std::arg(times(best.sum[i] + kPullToMean * mean, std::conj(mean))) / kTwoPi + drift * i / kTuningSteps;
  }
  return error;
}

}  // namespace hamdigi
