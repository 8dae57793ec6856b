#pragma once

#include <optional>
#include <vector>

#include "window.h"

namespace hamdigi {

/// Where a strong signal's tones may lie in each symbol of the window, judged by power alone. It needs neither the
/// Costas arrays nor a steady frequency: whichever tone is sent, it lies on a comb of equally spaced teeth.
struct ToneMap {
  static constexpr int kBinsPerTone = 8;
  /// The comb is looked for this many tone spacings to either side of the signal's loudest place.
  static constexpr int kReachTones = 10;
  static constexpr int kBins = 2 * kReachTones * kBinsPerTone;
  using Row = std::array<float, kBins>;

  /// A row for each symbol, within half a symbol: roughly the log-likelihood of the comb's lying at each bin.
  std::vector<Row> rows;
  float full_score;  // What a comb would add up to that met the loudest cell of every symbol.
};

/// The lowest tones of the loudest places between two frequencies, loudest first, as far as they stand out.
[[nodiscard]] std::vector<float> loud_places(const Window& window, float low_tone, float high_tone, std::size_t count);

/// Nothing for a carrier, which may come from the audio path and then says nothing about the tuning.
[[nodiscard]] std::optional<ToneMap> map_tones(const Window& window, float tone0);

}  // namespace hamdigi
