#pragma once

#include <array>

#include "strip.h"

namespace hamdigi {

/// The search's spectra lie a quarter of a symbol and half a tone spacing apart. Each such step and bin is divided
/// into four timings and six offsets, between which an array loses at most 2 dB.
constexpr int kSearchSteps = 4;
constexpr int kBinOffsets = 6;

/// By offset, with the timings in the lanes.
using ArrayPowers = std::array<Vec, kBinOffsets>;

/// From the middle of a bin, in tone spacings.
constexpr float offset_tones(float offset) { return (offset + 0.5f - kBinOffsets / 2) / (2 * kBinOffsets); }
/// From the middle of a step, in symbols.
constexpr float timing_symbols(float lane) { return (lane + 0.5f - kLanes / 2) / (kSearchSteps * kLanes); }

/// Adds up the cells of a Costas array coherently. An error in time or frequency only turns each cell, so one set of
/// spectra serves all the timings and offsets around it.
class ArrayCorrelator {
 public:
  explicit ArrayCorrelator(const ModeSpec& mode) : mode_(mode) {
    const Vec late{timing_symbols(0), timing_symbols(1), timing_symbols(2), timing_symbols(3)};
    for (int index = 0; index < mode.sync_symbols(); index++) {
      const float symbol = static_cast<float>(index % mode.sync_length), tone = mode.sync_tones[index];
      for (int pair = 0; pair < kPairs; pair++) {
        turns_[0][index][pair] = phasor(late * tone - offset_tones(pair) * symbol);
        // A signal in an odd bin turns by half a cycle in each symbol.
        turns_[1][index][pair] = turns_[0][index][pair] * splat(index % 2 ? -1.0f : 1.0f);
      }
    }
  }

  /// `rows` are the spectra of the array's symbols, and `bin` is that of tone 0.
  [[nodiscard]] ArrayPowers powers(const StripSpectrum* rows, int block, int bin, float scale) const {
    // Opposite errors turn a cell in opposite directions, so they share their products.
    ComplexVec by_cosine[kPairs] = {}, by_sine[kPairs] = {};
    for (int i = 0, index = block * mode_.sync_length; i < mode_.sync_length; i++, index++) {
      const ComplexVec cell = splat(rows[i].bins[bin + 2 * mode_.sync_tones[index]]);
      for (int pair = 0; pair < kPairs; pair++) {
        by_cosine[pair] = by_cosine[pair] + cell * turns_[bin % 2][index][pair].re;
        by_sine[pair] = by_sine[pair] + cell * turns_[bin % 2][index][pair].im;
      }
    }
    ArrayPowers out;
    for (int pair = 0; pair < kPairs; pair++) {
      const ComplexVec c = by_cosine[pair], s = by_sine[pair];
      const Vec opposite = norm({c.re + s.im, c.im - s.re}) * scale;
      out[pair] = norm({c.re - s.im, c.im + s.re}) * scale;
      out[kBinOffsets - 1 - pair] = shuffle<3, 2, 1, 0>(opposite, opposite);
    }
    return out;
  }

 private:
  static constexpr int kPairs = kBinOffsets / 2;

  const ModeSpec& mode_;
  ComplexVec turns_[2][kMaxSyncSymbols][kPairs];
};

}  // namespace hamdigi
