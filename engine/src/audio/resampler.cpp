#include "resampler.h"

#include <algorithm>
#include <cmath>
#include <numeric>

#include "../decoder/mode.h"
#include "../decoder/simd.h"

namespace hamdigi::audio {
namespace {

constexpr double kStopbandDb = 90;
/// Signals end below this. Letting the rest, up to 6 kHz, take aliases keeps the filter short.
constexpr double kPassbandHz = 4000;
/// Every common rate needs fewer. Others take the nearest, with errors more than 55 dB down.
constexpr int kMaxPhases = 2048;

double bessel_i0(double x) {
  double sum = 1, term = 1;
  for (int k = 1; term > 1e-10 * sum; ++k) {
    term *= x * x / (4.0 * k * k);
    sum += term;
  }
  return sum;
}

}  // namespace

Resampler::Resampler(int rate_hz)
    : rate_hz_(rate_hz), phase_count_(std::min(kMaxPhases, kSampleRateHz / std::gcd(rate_hz, kSampleRateHz))) {
  const double cutoff_hz = std::min(rate_hz, kSampleRateHz) / 2.0;
  const double transition_hz = 2 * (cutoff_hz - std::min(kPassbandHz, 0.85 * cutoff_hz));
  // Kaiser's formulas for the window's length and shape.
  const double length = (kStopbandDb - 8) / (2.285 * 2 * M_PI * transition_hz / rate_hz);
  const double beta = 0.1102 * (kStopbandDb - 8.7);
  tap_count_ = 4 * static_cast<int>(std::ceil(length / 4));

  const double band = 2 * cutoff_hz / rate_hz;
  const double gain = band / bessel_i0(beta);
  taps_.reserve(static_cast<std::size_t>((phase_count_ + 1) * tap_count_));
  for (int phase = 0; phase <= phase_count_; ++phase) {
    for (int tap = 0; tap < tap_count_; ++tap) {
      const double distance = tap + 1 - reach() - static_cast<double>(phase) / phase_count_;
      const double angle = M_PI * band * distance;
      const double window = bessel_i0(beta * std::sqrt(std::max(0.0, 1 - std::pow(distance / reach(), 2))));
      taps_.push_back(static_cast<float>(gain * window * (angle == 0 ? 1 : std::sin(angle) / angle)));
    }
  }
}

std::int64_t Resampler::output_at(std::int64_t input) const { return input * kSampleRateHz / rate_hz_; }

std::vector<float> Resampler::run(const SampleRing& input, std::int64_t first_output, std::int64_t count) const {
  const std::int64_t first_input = first_output * rate_hz_ / kSampleRateHz;
  const auto source = input.read(first_input + 1 - reach(), count * rate_hz_ / kSampleRateHz + tap_count_ + 1);
  std::vector<float> result(static_cast<std::size_t>(count));
  // In 12000ths of an input sample, from the start of `source`.
  std::int64_t time = first_output * rate_hz_ % kSampleRateHz;
  for (float& output : result) {
    const float* samples = source.data() + time / kSampleRateHz;
    const std::int64_t phase = (time % kSampleRateHz * phase_count_ + kSampleRateHz / 2) / kSampleRateHz;
    const float* taps = taps_.data() + phase * tap_count_;
    Vec total{};
    for (int tap = 0; tap < tap_count_; tap += 4) total += load(samples + tap) * load(taps + tap);
    output = sum_of(total);
    time += rate_hz_;
  }
  return result;
}

}  // namespace hamdigi::audio
