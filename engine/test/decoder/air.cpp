#include "air.h"

#include <cmath>

#include "../../src/decoder/code.h"
#include "../../src/decoder/simd.h"
#include "../../src/decoder/waveform.h"
#include "check.h"

namespace hamdigi::test {

float penalty_db(Mode mode) { return 10 * std::log10(mode_spec(Mode::ft8).symbol_s() / mode_spec(mode).symbol_s()); }

Air::Air(Mode name, unsigned seed, float noise_rms)
    : mode(mode_spec(name)), audio(static_cast<std::size_t>(mode.slot_s * kSampleRateHz)), random_(seed) {
  request.mode = name;
  for (float& sample : audio) sample = noise_rms * normal();
}

float Air::uniform(float low, float high) {
  return low + (high - low) * static_cast<float>(random_() >> 8) / (1 << 24);
}

float Air::normal() {
  const float radius = std::sqrt(-2 * std::log(uniform(1e-7f, 1)));
  return radius * std::cos(uniform(0, kTwoPi));
}

Payload Air::random_payload() {
  Payload payload;
  for (auto& byte : payload) byte = static_cast<std::uint8_t>(random_());
  payload.back() &= 0xf8;
  return payload;
}

Payload Air::send(const Transmission& transmission) {
  const Payload payload = random_payload();
  send_tones(transmission, tones_of(mode, encode(mode, payload)));
  return payload;
}

void Air::send_tones(const Transmission& transmission, const Tones& tones) {
  const Waveform wave = make_waveform(mode, tones.data(), mode.symbol_samples);
  const int length = static_cast<int>(wave.envelope.size());

  // Fading is a sum of rays with Gaussian Doppler shifts, worked out once a millisecond.
  constexpr int kHop = 12;
  std::vector<Complex> gain(length / kHop + 1);
  for (int ray = 0; ray < (transmission.spread_hz > 0 ? 12 : 1); ray++) {
    const float hz = 0.5f * transmission.spread_hz * normal(), phase = uniform(0, kTwoPi);
    for (std::size_t i = 0; i < gain.size(); i++) {
      gain[i] += std::polar(1.0f, phase + kTwoPi * hz * i * kHop / kSampleRateHz);
    }
  }
  float power = 0;
  for (const Complex value : gain) power += power_of(value) / gain.size();

  const float amplitude = std::sqrt(2 * 2500.0f / 6000 * std::pow(10.0f, transmission.snr_db / 10) / power);
  const int first =
      static_cast<int>((kFirstSyncS + transmission.dt_s) * kSampleRateHz) - mode.ramp_symbols * mode.symbol_samples;
  double mistuned_turns = 0;
  for (int n = std::max(0, -first); n < length && first + n < static_cast<int>(audio.size()); n++) {
    const double s = (n - 0.5 * length) / kSampleRateHz;
    if (tuning_error_hz)
      mistuned_turns += tuning_error_hz(static_cast<float>(first + n) / kSampleRateHz) / kSampleRateHz;
    const double turns =
        wave.phase_turns[n] + mistuned_turns + s * (transmission.offset_hz + 0.5 * transmission.drift_hz_per_s * s);
    const Complex carrier = std::polar(1.0f, kTwoPi * static_cast<float>(turns - std::floor(turns)));
    audio[first + n] += amplitude * wave.envelope[n] * times(carrier, gain[n / kHop]).real();
  }
}

void Air::add_carrier(double hz, float amplitude) {
  for (std::size_t n = 0; n < audio.size(); n++)
    audio[n] += amplitude * std::sin(6.283185307179586 * hz * n / kSampleRateHz);
}

std::vector<Decode> Air::decode() const {
  std::vector<Decode> decodes;
  Decoder().decode(audio.data(), audio.size(), request, [&](const Decode& decode) { decodes.push_back(decode); });
  return decodes;
}

std::size_t count_found(const std::vector<Decode>& decodes, const std::vector<Payload>& payloads) {
  std::size_t count = 0;
  for (const Payload& payload : payloads) count += find(decodes, payload) != nullptr;
  CHECK(count == decodes.size());
  return count;
}

const Decode* find(const std::vector<Decode>& decodes, const Payload& payload) {
  for (const Decode& decode : decodes) {
    if (decode.payload == payload) return &decode;
  }
  return nullptr;
}

}  // namespace hamdigi::test
