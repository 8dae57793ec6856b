#pragma once

#include "gain_fit.h"

namespace hamdigi {

/// A decoded signal, and what was taken out of the window for it.
struct Signal {
  Payload payload;
  Tones tones;
  Position at;
  float drift = 0;  // In tone spacings per symbol.
  float power = 0;  // Of one tone cell, on the scale of `Strip::patches`.
  Baseband removed;
  float spread_power = 0;  // Of that cell and those on either side, over which flutter spreads a signal.
  MeasuredGains measured{};
};

/// Rebuilds decoded signals as they arrived, fading included, and takes them out of the window.
class Subtractor {
 public:
  explicit Subtractor(Window& window) : window_(window), fitter_(window.mode()) {}

  /// Also refines the signal's position and measures its power. A signal that was subtracted before is put back and
  /// fitted afresh, which pays once its neighbours are gone.
  void subtract(Signal& signal);
  void put_back(Signal& signal);

 private:
  Window& window_;
  const GainFitter fitter_;
  Baseband band_;
};

}  // namespace hamdigi
