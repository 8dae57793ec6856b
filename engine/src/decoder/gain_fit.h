#pragma once

#include <array>
#include <optional>

#include "gain_filter.h"
#include "window.h"

namespace hamdigi {

/// The complex gain that each symbol of a decoded signal shows.
struct MeasuredGains {
  PerSymbol gain{};
  std::array<float, kMaxSymbols> weight{};          // One over its noise; 0 where there is no audio.
  std::array<float, kMaxSymbols> below{}, above{};  // The powers of the cells one tone spacing away.
  float power = 0;
  float beside_power = 0;  // Typical of the cell one tone above or below.
};

struct FittedGains {
  PerSymbol gain;
  /// The gain's change per tone spacing, where it shows: a second path, a millisecond or two late, tilts the channel.
  std::optional<PerSymbol> tilt;
  float power;
};

/// What to add to a signal's position and drift.
struct Correction {
  Position shift;
  float drift = 0;
};

/// Finds the smooth channel behind a decoded signal's noisy gains.
class GainFitter {
 public:
  explicit GainFitter(const ModeSpec& mode);

  /// A strong signal can decode from a candidate well off its true place, and the drift of one that an earlier request
  /// decoded is not known at all. If the gains show either, the correction.
  [[nodiscard]] std::optional<Correction> gross_error(const Tones& tones, const MeasuredGains& measured) const;
  /// For a signal that is nearly in place.
  [[nodiscard]] Correction fine_error(const Tones& tones, const MeasuredGains& measured) const;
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
