#include "traces.h"

#include <algorithm>

namespace hamdigi {

namespace {

/// For all slots together. A full band leaves a few dozen in each.
constexpr std::size_t kMaxTraces = 400;
/// A trace that is this likely to be a signal makes its place worth a closer look.
constexpr float kExpectedLogPresence = -1.0f;  // Flat.
/// For each slot. A later trace holds what the earlier ones at its place knew.
constexpr float kAgePenalty = 0.5f;  // Flat.

template <typename Predicate>
void erase_where(std::vector<Trace>& traces, Predicate predicate) {
  traces.erase(std::remove_if(traces.begin(), traces.end(), predicate), traces.end());
}

}  // namespace

void Traces::open_slot(Mode mode, const Sequels& sequels) {
  sequels_ = sequels;
  if (sequels.kinds.empty()) return;  // A request without priors neither uses the traces nor disturbs them.
  if (mode != mode_) traces_.clear();
  mode_ = mode;
  erase_where(traces_, [&](const Trace& trace) {
    return std::none_of(sequels_.kinds.begin(), sequels_.kinds.end(),
                        [&](const Sequel& kind) { return sequels_.slot - trace.slot <= kind.slots_later; });
  });
}

bool Traces::is_continued(const Trace& trace) const {
  return std::any_of(sequels_.kinds.begin(), sequels_.kinds.end(),
                     [&](const Sequel& kind) { return sequels_.slot - trace.slot == kind.slots_later; });
}

std::vector<Place> Traces::places() const {
  std::vector<Place> places;
  for (const Trace& trace : traces_) {
    if (is_continued(trace) && trace.log_presence > kExpectedLogPresence) places.push_back(trace.place);
  }
  return places;
}

const Trace* Traces::continued_at(float offset_hz, float dt_s) const {
  const auto rank = [&](const Trace& trace) { return trace.log_presence - kAgePenalty * (sequels_.slot - trace.slot); };
  const Trace* best = nullptr;
  for (const Trace& trace : traces_) {
    if (is_continued(trace) && trace.place.contains(offset_hz, dt_s) && (!best || rank(trace) > rank(*best))) {
      best = &trace;
    }
  }
  return best;
}

void Traces::keep(float offset_hz, float dt_s, float log_presence, float strength, const SymbolTable& symbols) {
  if (sequels_.kinds.empty()) return;
  const Place place{offset_hz, dt_s, sequels_.reach_hz, sequels_.reach_s};
  Trace trace{sequels_.slot, place, log_presence, strength, symbols};
  for (auto& symbol : trace.symbols) {
    for (float& probability : symbol) probability = with_error_floor(mode_spec(mode_), probability);
  }
  const auto rival = std::find_if(traces_.begin(), traces_.end(), [&](const Trace& other) {
    return other.slot == trace.slot && other.place.contains(offset_hz, dt_s);
  });
  if (rival != traces_.end()) {
    if (strength > rival->strength) *rival = trace;
  } else if (traces_.size() < kMaxTraces) {
    traces_.push_back(trace);
  }
}

void Traces::forget(float offset_hz, float dt_s) {
  erase_where(traces_, [&](const Trace& trace) {
    return (trace.slot == sequels_.slot || is_continued(trace)) && trace.place.contains(offset_hz, dt_s);
  });
}

}  // namespace hamdigi
