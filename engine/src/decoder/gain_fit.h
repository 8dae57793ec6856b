#pragma once

#include <array>
#include <optional>

#include "gain_filter.h"
#include "window.h"

namespace hamdigi {

using PerSymbol = std::array<Complex, kMaxSymbols>;

/// The complex gain that each symbol of a decoded signal shows.
struct MeasuredGains {
  PerSymbol gain{};
  std::array<float, kMaxSymbols> weight{};  // One over its noise; 0 where there is no audio.
  float power = 0;
  float beside_power = 0;  // Typical of the cell one tone above or below.
};

struct FittedGains {
  PerSymbol gain;
  /// The gain's change per tone spacing, where it shows: a second path, a millisecond or two late, tilts the channel.
  std::optional<PerSymbol> tilt;
  float power;
};

/// Finds the smooth channel behind a decoded signal's noisy gains.
class GainFitter {
 public:
  explicit GainFitter(const ModeSpec& mode);

  /// A strong signal can decode from a candidate well off its true place. If so, what to add to its position.
  [[nodiscard]] std::optional<Position> gross_error(const Tones& tones, const MeasuredGains& measured) const;
  /// What to add to a position that is nearly right.
  [[nodiscard]] Position fine_error(const Tones& tones, const MeasuredGains& measured) const;
  [[nodiscard]] FittedGains fit(const Tones& tones, const MeasuredGains& measured) const;

 private:
  struct Smoothed;
  [[nodiscard]] Smoothed smooth_gain(const MeasuredGains& values) const;
  void smooth(const Fading& fading, const MeasuredGains& values, Smoothed& best) const;

  const ModeSpec& mode_;
  const std::array<Fading, 2> fadings_;
  const Fading tilt_fading_;
};

}  // namespace hamdigi
