#pragma once

#include <array>
#include <vector>

#include "window.h"

namespace hamdigi {

/// The band is searched in strips that fit a core's cache. A strip's spectra have two bins per tone spacing.
constexpr int kStripTones = 64;
constexpr int kStripBins = 2 * kStripTones;
/// Tone spacings below a strip's first searched frequency, which absorb the ringing of its edge.
constexpr int kStripGuardTones = 2;
/// How many of a strip's frequencies can be a signal's lowest tone.
constexpr int kSearchedTones = 52;
constexpr int kSearchedBins = 2 * kSearchedTones;
/// The Costas arrays of a drifting signal lie up to a tone spacing to either side of it.
constexpr int kMappedBins = kSearchedBins + 4;

using StripRow = std::array<float, kStripBins>;
struct StripSpectrum {
  alignas(Vec) Complex bins[kStripBins];
};

/// A patch of the strip, this many bins wide and symbols long, is small enough to fall between signals.
constexpr int kPatchSize = 8;

/// A strip with strong signals, carriers and changes of level pressed down, which would otherwise fill the search.
struct Strip {
  Baseband band;  // Whitened, so that noise has a power of 1 in a symbol's spectrum. Its first searched frequency is at
                  // 0 Hz.
  std::vector<StripRow> power;  // After whitening, a row per symbol. Row m is centred on time m + 1.
  /// Before whitening: for each column of patches, the mean power of a tone cell in those that hold audio.
  std::array<std::vector<float>, kSearchedBins / kPatchSize> patches;
  AlignedVector<StripSpectrum> spectra;  // Working space.
};

/// The noise in each bin of these rows of powers, smoothed over frequency.
[[nodiscard]] StripRow noise_level(const std::vector<const float*>& rows);

/// Transforms one-symbol stretches of a strip's band.
class SymbolTransform {
 public:
  explicit SymbolTransform(const Window& window) : fft_(window.plans().complex(kStripBins)) {}

  void run(const Baseband& band, int first_sample, StripSpectrum& out);

 private:
  Fft& fft_;
  StripSpectrum padded_{};
};

void whiten_strip(const Window& window, int first_tone, Strip& strip);

}  // namespace hamdigi
