#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "priors.h"
#include "window.h"

namespace hamdigi {

/// For each symbol, the tone that it is taken to have, or `kUnknownTone`.
using Pilots = std::array<std::int8_t, kMaxSymbols>;
constexpr std::int8_t kUnknownTone = -1;

/// The Costas arrays, which every signal has.
[[nodiscard]] Pilots sync_pilots(const ModeSpec& mode);

/// In a contact both calls of the reply are known, which doubles or trebles the symbols to search and track by.
struct ExpectedReply {
  Pilots pilots;
  Place place;
};

/// From the forms that fix both calls and are expected at `offset_hz` at any time.
[[nodiscard]] std::vector<ExpectedReply> expected_replies(const ModeSpec& mode, const Priors& priors, float offset_hz);

[[nodiscard]] bool has_pilots(const Tones& tones, const Pilots& pilots);

/// The few places within `region` where the pilots add up best, coherently over the whole frame.
[[nodiscard]] std::vector<Position> search_by_pilots(const Window& window, const Pilots& pilots, const Region& region);

}  // namespace hamdigi
