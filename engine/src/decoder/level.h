#pragma once

#include <algorithm>

#include "simd.h"

namespace hamdigi {

/// The least power that a tone cell is taken to have, with the audio at an RMS level of 1: more than 50 dB below
/// white noise of that level, so only the silence in a made-up file is lower.
constexpr float kLeastCellPower = 1e-9f;

/// Per lane, the mean power of the noise among `count` cells, of which some hold signals. It is a mean of clipped
/// powers, as robust as a median and much cheaper.
template <typename PowerAt>
Vec typical_level(int count, PowerAt power_at) {
  constexpr float kClip = 1.5f, kShareKept = 0.7769f;  // Noise keeps 1 - exp(-kClip) of its mean.
  constexpr float kMeanOverGeometricMean = 1.7f;
  const float share = 1.0f / static_cast<float>(std::max(count, 1));

  // A float's bits are nearly its logarithm, so their mean gives a geometric mean to start from.
  Vec mean_bits{};
  for (int i = 0; i < count; i++) mean_bits += __builtin_convertvector(bits_of(power_at(i)), Vec) * share;
  Vec level = from_bits(__builtin_convertvector(mean_bits, IntVec)) * kMeanOverGeometricMean;
  for (int round = 0; round < 4; round++) {
    Vec sum{};
    for (int i = 0; i < count; i++) sum += vmin(power_at(i), level * kClip);
    level = sum * (share / kShareKept);
  }
  return vmax(level, splat(kLeastCellPower));
}

}  // namespace hamdigi
