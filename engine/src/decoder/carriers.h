#pragma once

#include "window.h"

namespace hamdigi {

/// Takes steady and slowly fading carriers between two frequencies out of the window. Giving their cells less weight is
/// not enough: one that lies between two tones spills into all of them, and four tones leave little to spare.
void remove_carriers(Window& window, float low_tone, float high_tone);

}  // namespace hamdigi
