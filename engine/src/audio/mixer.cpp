#include "mixer.h"

#include <algorithm>
#include <cmath>

#include "../decoder/simd.h"

namespace hamdigi::audio {
namespace {

/// Divides every mode's symbol. Straight lines between this many points err by less than -60 dB.
constexpr int kPointsPerSymbol = 96;

/// The SplitMix64 finaliser.
std::uint64_t scramble(std::uint64_t x) {
  x = (x ^ (x >> 30)) * 0xbf58476d1ce4e5b9;
  x = (x ^ (x >> 27)) * 0x94d049bb133111eb;
  return x ^ (x >> 31);
}

}  // namespace

BandSignal::BandSignal(const ModeSpec& mode, const std::uint8_t* tones, float offset_hz, std::int64_t position,
                       float amplitude, const Fading& fading)
    : points_(make_waveform(mode, tones, kPointsPerSymbol)),
      point_samples_(mode.symbol_samples / kPointsPerSymbol),
      turns_per_sample_(static_cast<double>(offset_hz) / kSampleRateHz),
      position_(position) {
  const float fade_turns_per_point = fading.rate_hz * mode.symbol_s() / kPointsPerSymbol;
  float gain = amplitude;
  for (std::size_t point = 0; point < points_.envelope.size(); ++point) {
    if (point % 8 == 0) {
      const double fade_turns = fading.phase_turns + fade_turns_per_point * static_cast<float>(point);
      gain = amplitude * static_cast<float>(std::pow(10.0, fading.depth_db * std::sin(2 * M_PI * fade_turns) / 20));
    }
    points_.envelope[point] *= gain;
  }
  points_.envelope.push_back(0);
  points_.phase_turns.push_back(points_.phase_turns.back());
}

std::int64_t BandSignal::end() const {
  return position_ + static_cast<std::int64_t>(points_.envelope.size() - 1) * point_samples_;
}

void BandSignal::add_to(std::vector<float>& audio, std::int64_t position) const {
  const std::int64_t from = std::max(position, position_) - position_;
  const std::int64_t to = std::min(position + static_cast<std::int64_t>(audio.size()), end()) - position_;
  if (from >= to) return;

  // Whole points are rendered, four samples at a time; each overwrites what the one before spilt past its end.
  const std::int64_t first = from / point_samples_ * point_samples_;
  std::vector<float> wave(static_cast<std::size_t>(to - first + point_samples_ + 4));
  const float per_sample = 1.f / static_cast<float>(point_samples_);
  for (std::int64_t start = first; start < to; start += point_samples_) {
    const float* phase = points_.phase_turns.data() + start / point_samples_;
    const float* envelope = points_.envelope.data() + start / point_samples_;
    const double carrier = turns_per_sample_ * static_cast<double>(start);
    const float turns =
        phase[0] + static_cast<float>(carrier - static_cast<double>(static_cast<std::int64_t>(carrier)));
    const float advance = phase[1] - phase[0] - vround(splat(phase[1] - phase[0]))[0];
    const float turns_step = static_cast<float>(turns_per_sample_) + advance * per_sample;
    const float envelope_step = (envelope[1] - envelope[0]) * per_sample;
    Vec steps{0, 1, 2, 3};
    for (int done = 0; done < point_samples_; done += 4, steps += 4.f) {
      store(wave.data() + (start - first) + done,
            (envelope[0] + steps * envelope_step) * phasor(turns + steps * turns_step).im);
    }
  }
  float* target = audio.data() + (position_ + from - position);
  const float* source = wave.data() + (from - first);
  for (std::int64_t index = 0; index < to - from; ++index) target[index] += source[index];
}

void add_noise(std::vector<float>& audio, std::int64_t position, std::uint64_t seed, float rms) {
  std::uint64_t counter = scramble(seed) + static_cast<std::uint64_t>(position);
  for (float& sample : audio) {
    const std::uint64_t bits = scramble(counter++ * 0x9e3779b97f4a7c15);
    // The Box-Muller transform of two 24-bit fractions.
    const float radius = std::sqrt(-2 * std::log(static_cast<float>((bits >> 40) + 1) * 0x1p-24f));
    sample += rms * radius * std::cos(static_cast<float>(2 * M_PI * 0x1p-24) * static_cast<float>(bits & 0xffffff));
  }
}

std::vector<std::int16_t> to_pcm(const std::vector<float>& audio) {
  std::vector<std::int16_t> pcm(audio.size());
  std::transform(audio.begin(), audio.end(), pcm.begin(), [](float sample) {
    return static_cast<std::int16_t>(std::lrint(32767 * std::clamp(sample, -1.f, 1.f)));
  });
  return pcm;
}

}  // namespace hamdigi::audio
