#pragma once

#include <optional>

#include "window.h"

namespace hamdigi {

struct Wander {
  TuningError error;
  /// Otherwise so few signals show it that it may be their transmitters' doing.
  bool is_certain;
  std::size_t witnesses;  // How many loud signals there are.
};

/// Finds how a receiver's tuning slides, bends and steps, from the tones of the loudest signals between two
/// frequencies. Nothing has to be decoded for this. It gives up as soon as two of them turn out to be steady.
[[nodiscard]] std::optional<Wander> find_wander(const Window& window, float low_tone, float high_tone);

}  // namespace hamdigi
