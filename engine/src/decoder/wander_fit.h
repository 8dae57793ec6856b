#pragma once

#include <optional>
#include <vector>

#include "subtraction.h"

namespace hamdigi {

/// The error in tuning that decoded signals share, from the steps in phase between their symbols. Nothing, unless what
/// the others show predicts each signal's steps: fading and a transmitter's own drift are not shared.
[[nodiscard]] std::optional<TuningError> fit_wander(const Window& window, const std::vector<Signal>& signals);

}  // namespace hamdigi
