#pragma once

#include <cmath>
#include <cstdint>
#include <vector>

#include "field_model.h"

namespace hamdigi {

struct Place {
  float offset_hz = 0, dt_s = 0;
  float reach_hz = 0, reach_s = 0;  // 0 for everywhere.

  [[nodiscard]] bool is_everywhere() const { return reach_hz == 0; }
  [[nodiscard]] bool contains(float at_hz, float at_dt_s) const {
    return is_everywhere() || (std::abs(at_hz - offset_hz) <= reach_hz && std::abs(at_dt_s - dt_s) <= reach_s);
  }
  /// A partner's reply is expected at an offset, but at any time.
  [[nodiscard]] bool has_time(const ModeSpec& mode) const { return reach_s < mode.slot_s; }
};

/// A family of payloads: some bits are fixed, some follow fields, and the rest are equally likely either way.
struct Form {
  /// For a form that applies everywhere, its share of the traffic. For one that is tied to a place, the odds that
  /// a signal there is of this form rather than an unknown station's.
  float weight = 1;
  /// Log-odds demanded beyond the usual, of a word of this form that the priors all but spell out.
  float caution = 0;
  Place place;
  Payload mask{}, bits{};
  std::uint32_t fields = 0;  // A bit per index into `Priors::fields`.
};

/// A signal that an earlier request has decoded already.
struct KnownSignal {
  Payload payload;
  float offset_hz, dt_s;
};

/// One way in which a transmission follows an earlier one from the same place: a run of the codeword's bits stays.
struct Sequel {
  std::uint32_t slots_later;
  int first_bit, width;
  float weight;  // As for a form that is tied to a place.
};

/// How this slot may continue signals that earlier slots could not decode.
struct Sequels {
  std::uint32_t slot = 0;  // Its number, which may wrap around.
  float reach_hz = 0, reach_s = 0;
  std::vector<Sequel> kinds;
};

/// What is likely to be on the air. core/decoding/priorsCodec.js writes it and documents the bytes.
struct Priors {
  std::vector<Field> fields;
  std::vector<FieldTable> tables;  // One for each field.
  std::vector<Form> forms;
  std::vector<KnownSignal> known;
  Sequels sequels;
  std::vector<Place> places;  // Of the forms that have one, without repeats.
};

/// Bytes that are empty or malformed give priors under which all payloads are equally likely.
[[nodiscard]] Priors parse_priors(const std::vector<std::uint8_t>& bytes);

}  // namespace hamdigi
