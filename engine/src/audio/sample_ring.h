#pragma once

#include <cstdint>
#include <optional>
#include <vector>

namespace hamdigi::audio {

/// The latest stretch of an endless run of samples, addressed by position. Whatever was never written, or is no
/// longer held, reads as zero.
class SampleRing {
 public:
  /// `capacity` is a power of two.
  explicit SampleRing(std::int64_t capacity) : capacity_(capacity) {}

  void write(std::int64_t position, const float* samples, std::int64_t count);
  [[nodiscard]] std::vector<float> read(std::int64_t position, std::int64_t count) const;
  [[nodiscard]] bool is_forgotten(std::int64_t position) const { return end_ && position < *end_ - capacity_; }

 private:
  /// Calls `visit(index, position, count)` for the one or two unbroken runs of storage that hold these positions.
  template <typename Visit>
  void for_each_run(std::int64_t from, std::int64_t to, Visit visit) const;

  std::int64_t capacity_;
  std::vector<float> samples_;  // Allocated by the first write.
  std::optional<std::int64_t> end_;
};

}  // namespace hamdigi::audio
