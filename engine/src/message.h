#pragma once

#include <cmath>
#include <cstdint>
#include <cstring>
#include <functional>
#include <map>
#include <stdexcept>
#include <string>
#include <vector>

namespace hamdigi {

/// What passes between JavaScript and the engine, either way. The bindings carry it and know nothing of its meaning.
struct Message {
  std::string name;
  std::map<std::string, double> fields;
  std::vector<std::uint8_t> bytes;

  [[nodiscard]] bool has(const std::string& field) const { return fields.count(field) != 0; }

  /// Throws `std::invalid_argument` if the field is absent or outside the limits.
  [[nodiscard]] double number(const std::string& field, double min, double max) const {
    const auto found = fields.find(field);
    if (found == fields.end()) throw std::invalid_argument(name + " lacks " + field);
    if (!(found->second >= min && found->second <= max))
      throw std::invalid_argument(name + ": " + field + " is out of range");
    return found->second;
  }
  [[nodiscard]] float real(const std::string& field, double min, double max) const {
    return static_cast<float>(number(field, min, max));
  }
  /// The default limits leave room to multiply a position by a sample rate.
  [[nodiscard]] std::int64_t whole(const std::string& field, double min = -5e13, double max = 5e13) const {
    return std::llround(number(field, min, max));
  }

  template <typename T>
  [[nodiscard]] std::vector<T> values() const {
    std::vector<T> result(bytes.size() / sizeof(T));
    if (!result.empty()) std::memcpy(result.data(), bytes.data(), result.size() * sizeof(T));
    return result;
  }
};

template <typename Container>
[[nodiscard]] std::vector<std::uint8_t> bytes_of(const Container& values) {
  const auto* first = reinterpret_cast<const std::uint8_t*>(values.data());
  return {first, first + values.size() * sizeof(values[0])};
}

/// Queues a message for JavaScript. Called from any thread; messages arrive in order.
using Post = std::function<void(Message)>;

}  // namespace hamdigi
