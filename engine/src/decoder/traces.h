#pragma once

#include <vector>

#include "code.h"
#include "priors.h"

namespace hamdigi {

/// What is known of a signal that could not be decoded. Its next transmission shares some or all of its bits, and the
/// two together may be enough.
struct Trace {
  std::uint32_t slot;
  Place place;
  float log_presence;  // ln of the probability that it was a signal at all.
  float strength;      // Of several readings of one signal, the strongest is kept.
  SymbolTable symbols;
};

/// The traces of the last few slots: all that the decoder carries from one request to the next.
class Traces {
 public:
  /// Begins a request, and drops the traces of another mode and those too old for any of its sequels.
  void open_slot(Mode mode, const Sequels& sequels);

  /// The places of the traces that this slot may continue.
  [[nodiscard]] std::vector<Place> places() const;
  /// Of those traces at this place the likeliest to go on, or null. Valid until the next change.
  [[nodiscard]] const Trace* continued_at(float offset_hz, float dt_s) const;

  void keep(float offset_hz, float dt_s, float log_presence, float strength, const SymbolTable& symbols);
  /// For a signal that has been decoded after all.
  void forget(float offset_hz, float dt_s);

 private:
  [[nodiscard]] bool is_continued(const Trace& trace) const;

  Mode mode_{};
  Sequels sequels_;
  std::vector<Trace> traces_;
};

}  // namespace hamdigi
