#pragma once

#include <array>

#include "mode.h"
#include "simd.h"

namespace hamdigi {

/// Four models of a fading channel, one per lane. The complex gain and its slope wander as a damped oscillator
/// driven by noise; the slope is scaled so that both have the same variance.
struct Fading {
  /// These two make the oscillator's spectrum a fair copy of the ionosphere's Gaussian one.
  static constexpr float kDamping = 0.8f;             // Flat.
  static constexpr float kRadiansPerSpread = 3.456f;  // At 1.728: fading -8. At 6.912: off-air -12.

  Fading(const ModeSpec& mode, Vec spread_hz);

  Vec spread_tones;        // Doppler spread, in tone spacings.
  Vec f00, f01, f10, f11;  // The state's transition over one symbol.
  Vec q00, q01, q11;       // What one symbol adds to its covariance, at a power of 1.
};

/// Keeps the filters within what single precision can resolve.
constexpr float kMaxFilterSnr = 3000.0f;

/// A belief about the gain in one symbol.
struct Gain {
  ComplexVec mean;
  Vec variance;
};

/// What one symbol says about the gain.
struct Observation {
  ComplexVec weighted;  // The observed value times `precision`.
  Vec precision;
};

/// A Kalman filter over the symbols, in either direction.
class GainFilter {
 public:
  GainFilter() = default;
  explicit GainFilter(Vec power) : p00_(power), p11_(power) {}

  [[nodiscard]] Gain gain() const { return {gain_, p00_}; }

  /// Takes in this symbol's observation and moves on to the next symbol.
  void advance(const Observation& seen, const Fading& fading, Vec power) {
    const Vec shrink = 1.0f / (1.0f + seen.precision * p00_);
    const ComplexVec surprise = seen.weighted - gain_ * seen.precision;
    const Vec p00 = p00_ * shrink, p01 = p01_ * shrink, p11 = p11_ - seen.precision * p01_ * p01;
    const ComplexVec gain = gain_ + surprise * p00, slope = slope_ + surprise * p01;

    const Fading& f = fading;
    gain_ = gain * f.f00 + slope * f.f01;
    slope_ = gain * f.f10 + slope * f.f11;
    const Vec a0 = f.f00 * p00 + f.f01 * p01, a1 = f.f00 * p01 + f.f01 * p11;
    const Vec b0 = f.f10 * p00 + f.f11 * p01, b1 = f.f10 * p01 + f.f11 * p11;
    p00_ = a0 * f.f00 + a1 * f.f01 + f.q00 * power;
    p01_ = a0 * f.f10 + a1 * f.f11 + f.q01 * power;
    p11_ = b0 * f.f10 + b1 * f.f11 + f.q11 * power;
  }

  /// The gain given the symbols before and after this one. Leaving the symbol itself out keeps its tone from
  /// confirming itself. Both filters began from the same prior, which must count once; time reversal flips the slope.
  friend Gain gain_between(const GainFilter& before, const GainFilter& after, Vec power) {
    const Vec b = before.inverse_determinant(), a = after.inverse_determinant(), prior = 1.0f / power;
    const Vec j00 = before.p11_ * b + after.p11_ * a - prior;
    const Vec j01 = after.p01_ * a - before.p01_ * b;
    const Vec j11 = before.p00_ * b + after.p00_ * a - prior;
    const ComplexVec h0 = before.gain_information() * b + after.gain_information() * a;
    const ComplexVec h1 = before.slope_information() * b - after.slope_information() * a;
    const Vec inverse = 1.0f / (j00 * j11 - j01 * j01);
    return {(h0 * j11 - h1 * j01) * inverse, j11 * inverse};
  }

 private:
  [[nodiscard]] Vec inverse_determinant() const { return 1.0f / (p00_ * p11_ - p01_ * p01_); }
  [[nodiscard]] ComplexVec gain_information() const { return gain_ * p11_ - slope_ * p01_; }
  [[nodiscard]] ComplexVec slope_information() const { return slope_ * p00_ - gain_ * p01_; }

  ComplexVec gain_{}, slope_{};
  Vec p00_{}, p01_{}, p11_{};
};

/// ln of the likelihood of cell `y` holding the signal over that of its holding noise of power 1 / `weight` alone.
inline Vec cell_evidence(const Gain& gain, ComplexVec y, float weight) {
  const Vec shrink = 1.0f / (1.0f + gain.variance * weight);
  return weight * (norm(y) - norm(y - gain.mean) * shrink) + vlog(shrink);
}

using Observations = std::array<Observation, kMaxSymbols>;
using Gains = std::array<Gain, kMaxSymbols>;

/// The gain in each of `count` symbols, given all the others.
template <std::size_t kSize>
void interpolate_gains(const Fading& fading, Vec power, const std::array<Observation, kSize>& seen, int count,
                       std::array<Gain, kSize>& out) {
  std::array<GainFilter, kSize> before, after;
  GainFilter forward(power), backward(power);
  for (int n = 0, back = count - 1; n < count; n++, back--) {
    before[n] = forward;
    after[back] = backward;
    forward.advance(seen[n], fading, power);
    backward.advance(seen[back], fading, power);
  }
  for (int n = 0; n < count; n++) out[n] = gain_between(before[n], after[n], power);
}

}  // namespace hamdigi
