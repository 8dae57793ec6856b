#include "sample_ring.h"

#include <algorithm>

namespace hamdigi::audio {

template <typename Visit>
void SampleRing::for_each_run(std::int64_t from, std::int64_t to, Visit visit) const {
  from = std::max(from, *end_ - capacity_);
  to = std::min(to, *end_);
  while (from < to) {
    const std::int64_t index = from & (capacity_ - 1);
    const std::int64_t count = std::min(to - from, capacity_ - index);
    visit(index, from, count);
    from += count;
  }
}

void SampleRing::write(std::int64_t position, const float* samples, std::int64_t count) {
  samples_.resize(static_cast<std::size_t>(capacity_));
  const std::int64_t old_end = end_.value_or(position);
  end_ = std::max(old_end, position + count);
  for_each_run(old_end, position, [&](auto index, auto, auto run) { std::fill_n(samples_.data() + index, run, 0.f); });
  for_each_run(position, position + count, [&](auto index, auto from, auto run) {
    std::copy_n(samples + (from - position), run, samples_.data() + index);
  });
}

std::vector<float> SampleRing::read(std::int64_t position, std::int64_t count) const {
  std::vector<float> result(static_cast<std::size_t>(count));
  if (!end_) return result;
  for_each_run(position, position + count, [&](auto index, auto from, auto run) {
    std::copy_n(samples_.data() + index, run, result.data() + (from - position));
  });
  return result;
}

}  // namespace hamdigi::audio
