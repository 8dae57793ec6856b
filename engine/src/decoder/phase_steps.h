#pragma once

#include <array>

#include "window.h"

namespace hamdigi {

/// The steps in phase between neighbouring symbols show how far off a position is, whatever the fading: an error in
/// frequency turns all of them alike, and an error in time turns each by its step in tone.
class PhaseSteps {
 public:
  struct Fit {
    Position error;  // What to add to the position.
    float power;     // Of the steps' sum once the error is taken out.
  };

  /// `product` is a symbol's cell times the conjugate of the one before, which lay `tone_step` tones lower.
  void add(int tone_step, Complex product) { by_tone_step_[kMaxTones + tone_step] += product; }

  [[nodiscard]] Fit fit_if_late(float symbols) const;
  /// Reaches nearly half a symbol and half a tone spacing.
  [[nodiscard]] Fit best_fit() const;

 private:
  std::array<Complex, 2 * kMaxTones> by_tone_step_{};
};

}  // namespace hamdigi
