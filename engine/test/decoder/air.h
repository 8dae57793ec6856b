#pragma once

#include <functional>
#include <random>
#include <vector>

#include "../../src/decoder/decoder.h"

namespace hamdigi::test {

constexpr Mode kModes[] = {Mode::ft8, Mode::ft4, Mode::ft2};

/// What a mode needs above FT8 for the same energy in a symbol.
float penalty_db(Mode mode);

struct Transmission {
  float offset_hz, dt_s, snr_db;
  float spread_hz = 0, drift_hz_per_s = 0;
};

/// One slot of seeded audio. Its SNRs refer to noise with an RMS level of 1, whether or not that is added.
class Air {
 public:
  Air(Mode mode, unsigned seed, float noise_rms = 1);

  /// Adds a transmission of 77 random bits, and returns them.
  Payload send(const Transmission& transmission);
  void send_tones(const Transmission& transmission, const Tones& tones);
  void add_carrier(double hz, float amplitude);
  Payload random_payload();
  float uniform(float low, float high);
  float normal();

  [[nodiscard]] std::vector<Decode> decode() const;

  const ModeSpec& mode;
  std::vector<float> audio;
  DecodeRequest request;
  /// What the receiver adds to the frequency of whatever is sent, by the time in the slot.
  std::function<float(float)> tuning_error_hz;

 private:
  std::mt19937 random_;  // Its output is the same everywhere; that of the standard distributions is not.
};

/// How many of these were decoded. Nothing else may be.
std::size_t count_found(const std::vector<Decode>& decodes, const std::vector<Payload>& payloads);

const Decode* find(const std::vector<Decode>& decodes, const Payload& payload);

}  // namespace hamdigi::test
