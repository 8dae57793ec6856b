#pragma once

#include <cstdint>
#include <vector>

#include "../decoder/mode.h"
#include "../decoder/waveform.h"

namespace hamdigi::audio {

struct Fading {
  float depth_db = 0;  // Up and down.
  float rate_hz = 0;
  float phase_turns = 0;
};

/// One simulated transmission. Its waveform is kept at a few points a symbol, so that a busy band fits in a phone.
class BandSignal {
 public:
  /// `tones` holds `mode.symbol_count` of them.
  BandSignal(const ModeSpec& mode, const std::uint8_t* tones, float offset_hz, std::int64_t position, float amplitude,
             const Fading& fading);

  [[nodiscard]] std::int64_t end() const;
  /// `audio` begins at `position`.
  void add_to(std::vector<float>& audio, std::int64_t position) const;

 private:
  Waveform points_;  // With the amplitude and the fading in its envelope.
  int point_samples_;
  double turns_per_sample_;
  std::int64_t position_;
};

/// White Gaussian noise that depends only on seed and position, and so not on how the audio is cut into pieces.
void add_noise(std::vector<float>& audio, std::int64_t position, std::uint64_t seed, float rms);

[[nodiscard]] std::vector<std::int16_t> to_pcm(const std::vector<float>& audio);

}  // namespace hamdigi::audio
