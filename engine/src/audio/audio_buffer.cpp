#include "audio_buffer.h"

#include <algorithm>

#include "../decoder/mode.h"

namespace hamdigi::audio {

void AudioBuffer::write(const Stream& stream, std::int64_t first_sample, const std::vector<float>& samples) {
  const auto count = static_cast<std::int64_t>(samples.size());
  if (stream.rate_hz == kSampleRateHz) return output_.write(stream.origin + first_sample, samples.data(), count);

  if (stream.rate_hz != stream_.rate_hz) resampler_.emplace(stream.rate_hz);
  if (stream.rate_hz != stream_.rate_hz || stream.origin != stream_.origin) input_ = SampleRing(kCapacity);
  stream_ = stream;
  constexpr std::int64_t kBlock = kCapacity / 16;
  for (std::int64_t done = 0; done < count; done += kBlock) {
    resample(first_sample + done, samples.data() + done, std::min(kBlock, count - done));
  }
}

void AudioBuffer::resample(std::int64_t first_sample, const float* samples, std::int64_t count) {
  const int reach = resampler_->reach();
  // Without its neighbours, a very late piece would spoil the outputs at its edges.
  if (input_.is_forgotten(first_sample - 3 * reach)) return;
  input_.write(first_sample, samples, count);
  const std::int64_t from = std::max<std::int64_t>(0, resampler_->output_at(first_sample - reach));
  const std::int64_t to = resampler_->output_at(first_sample + count + reach) + 1;
  output_.write(stream_.origin + from, resampler_->run(input_, from, to - from).data(), to - from);
}

}  // namespace hamdigi::audio
