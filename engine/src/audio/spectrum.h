#pragma once

#include <cstdint>
#include <optional>
#include <vector>

#include "../decoder/fft.h"
#include "../decoder/mode.h"

namespace hamdigi::audio {

/// Makes waterfall rows. Bytes count from the noise floor, so that a row looks the same at any audio level.
class Spectrum {
 public:
  static constexpr int kWindow = 2048;  // Resolves FT8's tones.
  static constexpr int kHop = 800;
  /// Averaging a few windows calms the noise enough for the weakest decodable signals to show.
  static constexpr int kWindows = 3;
  static constexpr int kSamples = kWindow + (kWindows - 1) * kHop;
  static constexpr int kBins = 546;
  static constexpr double kMaxHz = static_cast<double>(kBins) * kSampleRateHz / kWindow;

  Spectrum();

  /// `audio` holds `kSamples`. Successive calls follow the noise floor.
  [[nodiscard]] std::vector<std::uint8_t> row(const std::vector<float>& audio);

 private:
  [[nodiscard]] std::vector<float> power_db(const std::vector<float>& audio);

  std::vector<float> window_;
  Fft fft_{2 * kWindow, Fft::Kind::real};
  std::optional<float> floor_db_;
};

}  // namespace hamdigi::audio
