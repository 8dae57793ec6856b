#include "phase_steps.h"

namespace hamdigi {

namespace {
constexpr int kSteps = 14;
constexpr float kStepSymbols = 1.0f / 32;
}  // namespace

PhaseSteps::Fit PhaseSteps::fit_if_late(float symbols) const {
  ComplexVec sum{};
  for (int i = 0; i < 2 * kMaxTones; i += kLanes) {
    sum = sum + load(&by_tone_step_[i]) * phasor(count_from(i - kMaxTones) * symbols);
  }
  const Complex rotation = sum_of(sum);
  return {{std::arg(rotation) / kTwoPi, symbols}, power_of(rotation)};
}

PhaseSteps::Fit PhaseSteps::best_fit() const {
  Fit best = fit_if_late(-kSteps * kStepSymbols);
  for (int step = 1 - kSteps; step <= kSteps; step++) {
    const Fit fit = fit_if_late(step * kStepSymbols);
    if (fit.power > best.power) best = fit;
  }
  return best;
}

}  // namespace hamdigi
