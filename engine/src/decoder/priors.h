#pragma once

#include <cstdint>
#include <vector>

#include "mode.h"

namespace hamdigi {

/// A run of payload bits with the values that it can take.
struct Field {
  int first_bit = 0, width = 0;
  std::vector<std::uint32_t> values;  // Ascending.
  std::vector<float> probabilities;
};

/// A family of payloads: some bits are fixed, some follow fields, and the rest are equally likely either way.
struct Form {
  /// For a form that applies everywhere, its share of the traffic. For one that is tied to a place, the odds that
  /// a signal there is of this form rather than an unknown station's.
  float weight = 1;
  float offset_hz = 0, dt_s = 0;
  float reach_hz = 0, reach_s = 0;  // How far from that place it applies; 0 for everywhere.
  Payload mask{}, bits{};
  std::uint32_t fields = 0;  // A bit per index into `Priors::fields`.

  [[nodiscard]] bool is_placed() const { return reach_hz > 0; }
  [[nodiscard]] bool applies_at(float at_hz, float at_dt_s) const;
};

/// A signal that an earlier request has decoded already.
struct KnownSignal {
  Payload payload;
  float offset_hz, dt_s;
};

/// What is likely to be on the air. core/decoding/priorsCodec.js writes it and documents the bytes.
struct Priors {
  std::vector<Field> fields;
  std::vector<Form> forms;
  std::vector<KnownSignal> known;
};

/// Bytes that are empty or malformed give priors under which all payloads are equally likely.
[[nodiscard]] Priors parse_priors(const std::vector<std::uint8_t>& bytes);

}  // namespace hamdigi
